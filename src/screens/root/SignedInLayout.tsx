import { Stack } from 'expo-router';
import { useDeferredValue } from 'react';
import { useAccountState } from '@/contexts/account';

export function SignedInLayout() {
  // Until the first download ends, a missing carrier may still be on the server.
  const lacksCarrier = useAccountState((state) => !state.fleet.carrier && !state.isRestoring);
  // The tabs are this stack's anchor, whose guard must be true on the first render.
  const needsProfile = useDeferredValue(lacksCarrier, false);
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
