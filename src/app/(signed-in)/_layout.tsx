export { SignedInLayout as default } from '@/screens/root/SignedInLayout';

// A deep link opens above the tabs, so that closing it leads to the list.
export const unstable_settings = { anchor: '(tabs)' };
