import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SettingsProvider } from '@/contexts/settings';
import { fonts } from '@/theme';

const fontSources = {
  ...Ionicons.font,
  [fonts.regular]: require('../../../assets/fonts/Inter-Regular.ttf'),
  [fonts.semibold]: require('../../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../../../assets/fonts/Inter-Bold.ttf'),
};

/** What any screen needs to render, the crash screen included. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // Without its fonts the app still runs, in the system's.
  const isReady = areFontsLoaded || fontError !== null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SettingsProvider>{isReady && children}</SettingsProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
