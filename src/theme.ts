import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F4F5F8',
  surfaceRaised: '#E9EBF0',
  /** The selected segment of a segmented control. */
  thumb: '#FFFFFF',
  text: '#121212',
  textSecondary: '#5F6470',
  border: '#E0E3E9',
  neutral: '#5F6470',
  neutralFill: '#E9EBF0',
  info: '#0A58C7',
  infoFill: '#E6EFFD',
  success: '#06734F',
  successFill: '#E1F5EC',
  error: '#BF241B',
  errorFill: '#FDEAE8',
  warning: '#8A5200',
  warningFill: '#FFF2D4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

/** Saturated colour is reserved for a verdict: status, sync and hazard. */
export type Tone = 'neutral' | 'info' | 'success' | 'error' | 'warning';

export const palettes: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    background: '#000000',
    surface: '#1C1C1E',
    surfaceRaised: '#2C2C2E',
    thumb: '#4A4B50',
    text: '#FFFFFF',
    textSecondary: '#A6AAB4',
    border: '#34363B',
    neutral: '#A6AAB4',
    neutralFill: '#2C2C2E',
    info: '#7DB2FF',
    infoFill: '#12284A',
    success: '#4FD6A2',
    successFill: '#0D3024',
    error: '#FF8A80',
    errorFill: '#401613',
    warning: '#FFC55C',
    warningFill: '#3A2A08',
  },
};

/** The colours of physical objects, which are the same in both schemes. */
export const fixedColors = {
  paper: '#FFFFFF',
  paperLine: '#C9CDD6',
  print: '#121212',
  qrModule: '#000000',
  signatureInk: '#14306E',
  unPanel: '#FF9419',
  trailerPlate: '#F0483C',
  plateBand: '#1642B8',
};

/** Each weight is a static font, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -1.1 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.4 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.35 },
  labelStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19, letterSpacing: -0.15 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.15 },
  caption: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 32 };
export const radius = { inset: 14, card: 20, pill: 999 };
export const sizes = { touchTarget: 48, button: 56 };
export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.18)';
export const TRANSITION_MS = 180;

/** The largest factors by which the system's text size setting scales text. */
export const maxFontScale = { text: 2, title: 1.4 };
