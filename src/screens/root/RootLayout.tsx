import { QueryClient, QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import { SessionProvider, useSession } from '@/contexts/session';
import { useColors, useSettings } from '@/contexts/settings';
import { AppProviders } from './AppProviders';

/** The system's network state is only a hint, so every request is tried. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  return (
    <AppProviders>
      <SessionProvider>
        <QueryClientProvider client={queryClient}>
          <RootStack />
        </QueryClientProvider>
      </SessionProvider>
    </AppProviders>
  );
}

function RootStack() {
  const { display } = useServices();
  const { status } = useSession();
  const isDark = useSettings().colorScheme === 'dark';
  const colors = useColors();
  const queryClient = useQueryClient();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) display.hideSplashScreen();
  }, [display, isLoading]);

  // The next account must not see this one's cached responses.
  useEffect(() => {
    if (status === 'signedOut') queryClient.clear();
  }, [queryClient, status]);

  if (isLoading) return null;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signedIn'} redirectTo="sign-in">
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'} redirectTo="(signed-in)">
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        {/* iOS would put a pushed screen behind the modal Paywall that links to them. */}
        <Stack.Screen name="legal/terms" options={{ presentation: 'modal' }} />
        <Stack.Screen name="legal/privacy" options={{ presentation: 'modal' }} />
      </Stack>
    </ThemeProvider>
  );
}
