import { OrientationLock, lockAsync } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Display } from '@/services';
import { holdFullBrightness } from './brightness';

// PORTRAIT includes upside down, which iPhones without a home button reject.
const ORIENTATION_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
};

export const display: Display = {
  lockOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
  holdFullBrightness,
  applyTheme({ preference, backgroundColor }) {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: SplashScreen.hide,
};
