import { Stack } from 'expo-router';
import { useAccountState } from '@/contexts/account';

export function SignedInLayout() {
  // Until the first download ends, a missing carrier may still be on the server.
  const needsProfile = useAccountState((state) => !state.fleet.carrier && !state.isRestoring);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!needsProfile} redirectTo="profile-setup">
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={needsProfile} redirectTo="(tabs)">
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Screen name="wizard/[id]" options={{ presentation: 'fullScreenModal' }} />
      <Stack.Screen name="shipment/[id]" options={{ presentation: 'modal' }} />
      <Stack.Screen name="inspection/[id]" options={{ presentation: 'fullScreenModal' }} />
      <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
    </Stack>
  );
}
