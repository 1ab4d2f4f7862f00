import { router } from 'expo-router';

export function navigateToTab(name: string): void {
  router.navigate(name === 'index' ? '/' : `/${name}`);
}
