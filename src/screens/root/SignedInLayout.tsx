import { Stack } from 'expo-router';
import { useNeedsProfile } from './use-needs-profile';

export function SignedInLayout() {
  const needsProfile = useNeedsProfile();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* An anchor cannot be guarded, so TabsLayout redirects to the profile setup. */}
      <Stack.Screen name="(tabs)" />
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
