import type { SymbolName } from './symbols';

/** The colours of ADR 5.2.2.2.2, which are the same in both themes. */
export const LABEL_COLORS = {
  black: '#121212',
  white: '#FFFFFF',
  red: '#E2231A',
  orange: '#FF9419',
  yellow: '#FFD900',
  green: '#00874A',
  blue: '#0A5CC2',
};

type LabelColor = keyof typeof LABEL_COLORS;

export type LabelDesign = {
  fill: LabelColor;
  /** The lower half, where it differs. */
  lowerFill?: LabelColor;
  stripes?: 'red' | 'upperBlack';
  /** The colour of the symbol and, unless `numberColor` is set, of the number. */
  ink: LabelColor;
  numberColor?: LabelColor;
  symbol?: SymbolName;
  /** Text in place of a symbol. */
  heading?: string;
  number: string;
};

export const LABEL_DESIGNS: Record<string, LabelDesign> = {
  '1': { fill: 'orange', ink: 'black', symbol: 'explosion', number: '1' },
  '1.4': { fill: 'orange', ink: 'black', heading: '1.4', number: '1' },
  '1.5': { fill: 'orange', ink: 'black', heading: '1.5', number: '1' },
  '1.6': { fill: 'orange', ink: 'black', heading: '1.6', number: '1' },
  '2.1': { fill: 'red', ink: 'white', symbol: 'flame', number: '2' },
  '2.2': { fill: 'green', ink: 'white', symbol: 'cylinder', number: '2' },
  '2.3': { fill: 'white', ink: 'black', symbol: 'skull', number: '2' },
  '3': { fill: 'red', ink: 'white', symbol: 'flame', number: '3' },
  '4.1': { fill: 'white', stripes: 'red', ink: 'black', symbol: 'flame', number: '4' },
  '4.2': { fill: 'white', lowerFill: 'red', ink: 'black', symbol: 'flame', number: '4' },
  '4.3': { fill: 'blue', ink: 'white', symbol: 'flame', number: '4' },
  '5.1': { fill: 'yellow', ink: 'black', symbol: 'flameOverCircle', number: '5.1' },
  '5.2': { fill: 'red', lowerFill: 'yellow', ink: 'black', symbol: 'flame', number: '5.2' },
  '6.1': { fill: 'white', ink: 'black', symbol: 'skull', number: '6' },
  '6.2': { fill: 'white', ink: 'black', symbol: 'biohazard', number: '6' },
  '7X': { fill: 'yellow', lowerFill: 'white', ink: 'black', symbol: 'trefoil', number: '7' },
  '7E': { fill: 'white', ink: 'black', heading: 'FISSILE', number: '7' },
  '8': {
    fill: 'white',
    lowerFill: 'black',
    ink: 'black',
    numberColor: 'white',
    symbol: 'corrosion',
    number: '8',
  },
  '9': { fill: 'white', stripes: 'upperBlack', ink: 'black', number: '9' },
  '9A': { fill: 'white', stripes: 'upperBlack', ink: 'black', symbol: 'batteries', number: '9' },
};

export const HAZARD_LABELS = Object.keys(LABEL_DESIGNS).sort();
