import { cleanText } from '../text';
import type { DraftGoodsLine, IssuedShipment, Language } from '../types';
import {
  cleanChemicalName,
  cleanClassificationCode,
  getFillingDegree,
  hasFillingDegree,
  type DraftAdr,
} from './draft';
import { matchEntry } from './selection';
import type { AdrTable } from './table';
import { parseUnNumber } from './un-number';

export type AdrContext = { adrTable: AdrTable; language: Language; scope: IssuedShipment['scope'] };

type AdrErrorCode =
  | 'unNumberFormat'
  | 'prohibited'
  | 'notSubject'
  | 'mismatch'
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

const EXPLOSIVE_CODE_PATTERN = /^1\.[1-6][A-HJKLNS]$/;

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
  { adrTable, language, scope }: AdrContext,
): Record<string, AdrErrorCode | false> {
  const { adr } = line;
  if (!cleanText(line.unNumber)) return {};
  const unNumber = parseUnNumber(line.unNumber);
  if (!unNumber) return { unNumber: 'unNumberFormat' };
  const { status, needsChemicalName } = matchEntry(adr, adrTable.getVariants(unNumber));
  if (status !== 'regulated' && status !== 'unlisted') return { 'adr.entry': status };

  const isManual = status === 'unlisted';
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
      needsChemicalName && !cleanChemicalName(adr.chemicalName) && 'chemicalNameRequired',
    'adr.fillingDegreePercent': getFillingDegreeError(line, language),
  };
}

/**
 * Maps each invalid field's path within `line` to a translation key, in the order of the form.
 * `adr.entry` stands for the choice of table entry.
 */
export function getAdrErrors(
  line: DraftGoodsLine,
  context: AdrContext,
): Record<string, AdrErrorKey> {
  const errors: Record<string, AdrErrorKey> = {};
  for (const [path, code] of Object.entries(getErrorCodes(line, context))) {
    if (code) errors[path] = `dangerousGoods.errors.${code}`;
  }
  return errors;
}
