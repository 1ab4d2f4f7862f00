import { ExpoRoot } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import * as rootLayout from '@/app/_layout';
import { ServicesContext } from '@/contexts/services';
import type { Services } from '@/services';

const { default: RootLayout } = rootLayout;

const rootLayoutWithInsets = {
  ...rootLayout,
  default: () => (
    <SafeAreaProvider>
      <RootLayout />
    </SafeAreaProvider>
  ),
};

const routeContext = new Proxy(require.context('../../src/app', true, /\.tsx$/), {
  apply: (loadRoute, _receiver, [key]) =>
    key === './_layout.tsx' ? rootLayoutWithInsets : loadRoute(key),
});

/** `<Root>` with a measured safe area. In a browser, expo-router's own provider reports zero. */
export function PreviewRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
