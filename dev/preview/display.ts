import noop from 'lodash/noop';
import { create } from 'zustand';
import type { Display } from '@/services';
import { palettes, type ColorScheme } from '@/theme';

export const useDisplayState = create<{ colorScheme: ColorScheme }>(() => ({
  colorScheme: 'light',
}));

export const display: Display = {
  // A page cannot rotate its window. Playwright can.
  lockOrientation: async (orientation) => window.rotateViewport?.(orientation),
  holdFullBrightness: () => noop,
  hideSplashScreen: noop,
  applyTheme({ backgroundColor }) {
    const colorScheme = backgroundColor === palettes.dark.background ? 'dark' : 'light';
    Object.assign(document.documentElement.style, { backgroundColor, colorScheme });
    useDisplayState.setState({ colorScheme });
  },
};
