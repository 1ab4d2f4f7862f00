import type { GoodsLine } from '../types';
import type { AdrValues } from './line';

export const EXEMPTION_POINT_LIMIT = 1000;

export const TRANSPORT_CATEGORIES = ['0', '1', '2', '3', '4'] as const;
type TransportCategory = (typeof TRANSPORT_CATEGORIES)[number];

/** Category 0 has no factor: it is never exempt. */
const CATEGORY_FACTORS = { 0: 0, 1: 50, 2: 3, 3: 1, 4: 0 };
const REDUCED_FACTOR = 20;
const REDUCED_FACTOR_UN_NUMBERS = /^UN(0081|0082|0084|0241|0331|0332|0482|1005|1017)$/;

/** ADR 1.1.3.6.3 counts liquids, compressed gases and adsorbed gases in litres. */
const LITRE_CLASSIFICATION_CODES: Record<string, RegExp> = {
  '2': /^[19]/,
  '3': /^(?!F3)/,
  '4.2': /^S[TC]?[13]$/,
  '4.3': /^W([FTC]?1|FC)$/,
  '5.1': /^O([TC]?1|TC)$/,
  '6.1': /^T([146]|F[12CW]|[WO]1|C[13])$/,
  '8': /^C([13579]|[FSWOT]1|[FO]T)$/,
  '9': /^M6$/,
};

export type ExemptionLine = AdrValues &
  Pick<GoodsLine, 'weightKg' | 'otherQuantity'> & {
    packagingType: GoodsLine['packagingType'] | null;
  };

export type ExemptionRefusal =
  'notInPackages' | 'categoryZero' | 'categoryMissing' | 'litresMissing' | 'overLimit';

export type CategoryPoints = {
  category: TransportCategory;
  /** Each line adds to either `kilograms` or `litres`. */
  kilograms: number;
  litres: number;
  points: number;
};

export type ExemptionPoints = {
  /** Only the categories on board, in ascending order. */
  categories: CategoryPoints[];
  totalPoints: number;
  isExempt: boolean;
  refusal?: ExemptionRefusal;
};

function getCategory({ adr }: ExemptionLine): TransportCategory | undefined {
  const category = TRANSPORT_CATEGORIES.find((value) => value === adr?.transportCategory);
  return category && category !== '0' && adr?.isEmptyUncleaned ? '4' : category;
}

function isCountedInLitres({ hazardClass = '', adr }: ExemptionLine): boolean {
  return LITRE_CLASSIFICATION_CODES[hazardClass]?.test(adr?.classificationCode ?? '') ?? false;
}

/** Returns the volume if it is the figure that counts. A solid's volume never is. */
function getLitres(line: ExemptionLine): number | undefined {
  const { otherQuantity, weightKg = 0, adr } = line;
  if (!otherQuantity || otherQuantity.unit === 'units') return undefined;
  const litres = otherQuantity.unit === 'm3' ? otherQuantity.amount * 1000 : otherQuantity.amount;
  if (isCountedInLitres(line)) return litres;
  // Without a classification code the physical state is unknown, so the larger figure counts.
  return !adr?.classificationCode && litres > weightKg ? litres : undefined;
}

/** 900 kg of diesel is over 1,000 litres, so the weight must not stand in for the volume. */
function isMissingLitres(line: ExemptionLine): boolean {
  return isCountedInLitres(line) && getCategory(line) !== '4' && getLitres(line) === undefined;
}

/** Removes binary rounding errors, which would put a load of exactly 1,000 points over the limit. */
function roundQuantity(value: number): number {
  return Number(value.toFixed(6));
}

function sumCategory(category: TransportCategory, lines: ExemptionLine[]): CategoryPoints {
  const sum = { kilograms: 0, litres: 0, points: 0 };
  for (const line of lines) {
    if (line.adr?.isEmptyUncleaned) continue;
    const litres = getLitres(line);
    const quantity = litres ?? line.weightKg ?? 0;
    const hasReducedFactor =
      category === '1' && REDUCED_FACTOR_UN_NUMBERS.test(line.unNumber ?? '');
    sum[litres === undefined ? 'kilograms' : 'litres'] += quantity;
    sum.points += quantity * (hasReducedFactor ? REDUCED_FACTOR : CATEGORY_FACTORS[category]);
  }
  return {
    category,
    kilograms: roundQuantity(sum.kilograms),
    litres: roundQuantity(sum.litres),
    points: roundQuantity(sum.points),
  };
}

function getRefusal(lines: ExemptionLine[], totalPoints: number): ExemptionRefusal | undefined {
  if (lines.some(({ packagingType }) => packagingType === 'tank' || packagingType === 'bulk')) {
    return 'notInPackages';
  }
  if (lines.some((line) => getCategory(line) === '0')) return 'categoryZero';
  if (lines.some((line) => getCategory(line) === undefined)) return 'categoryMissing';
  if (lines.some(isMissingLitres)) return 'litresMissing';
  return totalPoints > EXEMPTION_POINT_LIMIT ? 'overLimit' : undefined;
}

/** Computes the points of ADR 1.1.3.6 for the dangerous goods among `goods`. */
export function getExemptionPoints(goods: readonly ExemptionLine[]): ExemptionPoints {
  const dangerousLines = goods.filter((line) => line.unNumber);
  const categories = TRANSPORT_CATEGORIES.flatMap((category) => {
    const lines = dangerousLines.filter((line) => getCategory(line) === category);
    return lines.length > 0 ? [sumCategory(category, lines)] : [];
  });
  const totalPoints = roundQuantity(categories.reduce((sum, { points }) => sum + points, 0));
  const refusal = getRefusal(dangerousLines, totalPoints);
  return { categories, totalPoints, isExempt: refusal === undefined, refusal };
}
