import { Stack } from 'expo-router';

export function SignedInLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="profile-setup" options={{ gestureEnabled: false }} />
      <Stack.Screen name="wizard/[id]" options={{ presentation: 'fullScreenModal' }} />
      <Stack.Screen name="shipment/[id]" options={{ presentation: 'modal' }} />
      <Stack.Screen name="inspection/[id]" options={{ presentation: 'fullScreenModal' }} />
      <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
    </Stack>
  );
}
