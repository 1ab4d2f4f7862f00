import { getNumberValue } from '../number-parse';
import { cleanText } from '../text';
import type { DraftGoodsLine, GoodsLine, IssuedShipment, Language } from '../types';
import { getExemptionPoints, type ExemptionPoints, type ExemptionRefusal } from './exemption';
import type { AdrValues } from './line';
import { parseUnNumber } from './un-number';

export type DraftAdr = DraftGoodsLine['adr'];
type Scope = IssuedShipment['scope'];

type AdrErrorCode =
  | 'unNumberFormat'
  | 'prohibited'
  | 'variantRequired'
  | 'technicalNameRequired'
  | 'englishNameRequired'
  | 'chemicalNameRequired'
  | 'hazardClassRequired'
  | 'explosiveCodeRequired'
  | 'primaryLabelMismatch'
  | 'tunnelCodeRequired'
  | 'fillingDegreeRequired'
  | 'fillingDegreeRange';

export type AdrErrorKey = `dangerousGoods.errors.${AdrErrorCode}`;
export type ExemptionErrorKey = `dangerousGoods.exemption.refusals.${ExemptionRefusal}`;

const EXPLOSIVE_CODE_PATTERN = /^1\.[1-6][A-HJKLNS]$/;

export function createEmptyAdr(): DraftAdr {
  return {
    source: 'none',
    hazardClass: '',
    packingGroup: '',
    technicalName: '',
    englishName: '',
    classificationCode: '',
    labels: [],
    tunnelCode: '',
    transportCategory: '',
    specialProvision640: '',
    needsChemicalName: false,
    isProhibited: false,
    chemicalName: '',
    fillingDegreePercent: '',
    isWaste: false,
    isEnvironmentallyHazardous: false,
    isEmptyUncleaned: false,
    furtherEntries: '',
  };
}

function cleanSingleLine(text: string): string {
  return cleanText(text.replace(/\s+/g, ' '));
}

/** The printed line adds the brackets, so a pair typed around the whole name is dropped. */
function cleanChemicalName(text: string): string {
  return cleanSingleLine(text)
    .replace(/^\(([^()]*)\)$/, '$1')
    .trim();
}

function cleanClassificationCode(text: string): string {
  return cleanText(text).replace(/\s/g, '').replace(',', '.').toUpperCase();
}

export function hasFillingDegree({ packagingType, adr }: DraftGoodsLine): boolean {
  return packagingType === 'tank' && !adr.isEmptyUncleaned;
}

function getFillingDegree(line: DraftGoodsLine, language: Language): number | undefined {
  if (!hasFillingDegree(line)) return undefined;
  const percent = getNumberValue(line.adr.fillingDegreePercent, language);
  return percent !== undefined && percent <= 100 ? percent : undefined;
}

function getFillingDegreeError(line: DraftGoodsLine, language: Language): AdrErrorCode | false {
  if (!hasFillingDegree(line)) return false;
  if (!cleanText(line.adr.fillingDegreePercent)) {
    // Gases are filled by mass or by pressure, not to a percentage.
    return line.adr.hazardClass !== '2' && 'fillingDegreeRequired';
  }
  return getFillingDegree(line, language) === undefined && 'fillingDegreeRange';
}

function hasPrimaryLabel({ hazardClass, labels: [label] }: DraftAdr): boolean {
  // Without labels the line prints the class, and "2" does not tell which kind of gas it is.
  return label === undefined ? hazardClass !== '2' : label.startsWith(hazardClass);
}

function getErrorCodes(
  line: DraftGoodsLine,
  language: Language,
  scope: Scope,
): Record<string, AdrErrorCode | false> {
  const { adr } = line;
  if (!cleanText(line.unNumber)) return {};
  if (!parseUnNumber(line.unNumber)) return { unNumber: 'unNumberFormat' };
  if (adr.isProhibited) return { 'adr.source': 'prohibited' };
  if (adr.source === 'none') return { 'adr.source': 'variantRequired' };

  const isManual = adr.source === 'manual';
  return {
    'adr.technicalName': !cleanText(adr.technicalName) && 'technicalNameRequired',
    'adr.englishName':
      scope === 'international' && !cleanText(adr.englishName) && 'englishNameRequired',
    'adr.hazardClass': !adr.hazardClass && 'hazardClassRequired',
    'adr.classificationCode':
      adr.hazardClass === '1' &&
      !EXPLOSIVE_CODE_PATTERN.test(cleanClassificationCode(adr.classificationCode)) &&
      'explosiveCodeRequired',
    'adr.labels': isManual && !hasPrimaryLabel(adr) && 'primaryLabelMismatch',
    'adr.tunnelCode': isManual && !adr.tunnelCode && 'tunnelCodeRequired',
    'adr.chemicalName':
      adr.needsChemicalName && !cleanChemicalName(adr.chemicalName) && 'chemicalNameRequired',
    'adr.fillingDegreePercent': getFillingDegreeError(line, language),
  };
}

/**
 * Maps each invalid field's path within `line` to a translation key, in the order of the form.
 * `adr.source` stands for the choice of table entry.
 */
export function getAdrErrors(
  line: DraftGoodsLine,
  language: Language,
  scope: Scope,
): Record<string, AdrErrorKey> {
  const errors: Record<string, AdrErrorKey> = {};
  for (const [path, code] of Object.entries(getErrorCodes(line, language, scope))) {
    if (code) errors[path] = `dangerousGoods.errors.${code}`;
  }
  return errors;
}

export function toAdrValues(line: DraftGoodsLine, language: Language): AdrValues {
  const unNumber = parseUnNumber(line.unNumber);
  if (!unNumber) return {};
  const { adr } = line;
  const fillingDegreePercent = getFillingDegree(line, language);
  return {
    unNumber,
    hazardClass: adr.hazardClass,
    ...(adr.packingGroup && { packingGroup: adr.packingGroup }),
    technicalName: cleanSingleLine(adr.technicalName),
    adr: {
      englishName: cleanSingleLine(adr.englishName),
      classificationCode: cleanClassificationCode(adr.classificationCode),
      labels: adr.labels,
      tunnelCode: adr.tunnelCode,
      transportCategory: adr.transportCategory,
      specialProvision640: adr.specialProvision640,
      chemicalName: cleanChemicalName(adr.chemicalName),
      ...(fillingDegreePercent !== undefined && { fillingDegreePercent }),
      isWaste: adr.isWaste,
      isEnvironmentallyHazardous: adr.isEnvironmentallyHazardous,
      isEmptyUncleaned: adr.isEmptyUncleaned,
      furtherEntries: cleanSingleLine(adr.furtherEntries),
    },
  };
}

export function toDraftAdr(line: GoodsLine): DraftAdr {
  if (!line.adr) return createEmptyAdr();
  return {
    ...line.adr,
    source: 'table',
    hazardClass: line.hazardClass ?? '',
    packingGroup: line.packingGroup ?? '',
    technicalName: line.technicalName ?? '',
    fillingDegreePercent: line.adr.fillingDegreePercent?.toString() ?? '',
    needsChemicalName: line.adr.chemicalName !== '',
    isProhibited: false,
  };
}

export function hasDangerousGoods(goods: readonly DraftGoodsLine[]): boolean {
  return goods.some((line) => parseUnNumber(line.unNumber));
}

export function getDraftExemptionPoints(
  goods: readonly DraftGoodsLine[],
  language: Language,
): ExemptionPoints {
  return getExemptionPoints(
    goods.map((line) => {
      const amount = getNumberValue(line.otherQuantity.amount, language);
      return {
        ...toAdrValues(line, language),
        packagingType: line.packagingType,
        weightKg: getNumberValue(line.weightKg, language),
        otherQuantity: amount === undefined ? undefined : { ...line.otherQuantity, amount },
      };
    }),
  );
}

/** Returns the translation key of the reason why `goods` cannot claim exemption 1.1.3.6. */
export function getExemptionError(
  goods: readonly DraftGoodsLine[],
  language: Language,
): ExemptionErrorKey | undefined {
  const { refusal } = getDraftExemptionPoints(goods, language);
  return refusal && `dangerousGoods.exemption.refusals.${refusal}`;
}
