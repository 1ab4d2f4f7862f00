import type { Language } from '@/domain/types';
import type { ColorScheme } from '@/theme';

export type Variant = {
  language: Language;
  colorScheme: ColorScheme;
  viewport: { width: number; height: number };
  /** The safe area in portrait. */
  insets: { top: number; bottom: number };
  hasLongNames: boolean;
  /** The system's text size setting. */
  fontScale: number;
};

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  hasLongNames: false,
  fontScale: 1,
};

export const VARIANTS = {
  'light-en': { ...PHONE, language: 'en', colorScheme: 'light' },
  'light-es': { ...PHONE, language: 'es', colorScheme: 'light' },
  'dark-en': { ...PHONE, language: 'en', colorScheme: 'dark' },
  'dark-es': { ...PHONE, language: 'es', colorScheme: 'dark' },
  narrow: {
    language: 'es',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
    insets: { top: 24, bottom: 16 },
    hasLongNames: true,
    fontScale: 1,
  },
  'large-text': { ...PHONE, language: 'es', colorScheme: 'light', fontScale: 2 },
} satisfies Record<string, Variant>;
