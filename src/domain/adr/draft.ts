import { getNumberValue } from '../number-parse';
import { cleanText } from '../text';
import type { DraftGoodsLine, GoodsLine, Language } from '../types';
import { getExemptionPoints, type ExemptionPoints, type ExemptionRefusal } from './exemption';
import type { AdrValues } from './line';
import { parseUnNumber } from './un-number';

export type DraftAdr = DraftGoodsLine['adr'];

export type ExemptionErrorKey = `dangerousGoods.exemption.refusals.${ExemptionRefusal}`;

export function createEmptyAdr(): DraftAdr {
  return {
    hazardClass: '',
    packingGroup: '',
    technicalName: '',
    englishName: '',
    classificationCode: '',
    labels: [],
    tunnelCode: '',
    transportCategory: '',
    specialProvision640: '',
    chemicalName: '',
    fillingDegreePercent: '',
    isWaste: false,
    isEnvironmentallyHazardous: false,
    isEmptyUncleaned: false,
    furtherEntries: '',
  };
}

/** Every entry has a class, whether it was chosen from the table or typed. */
export function isEntryChosen(adr: DraftAdr): boolean {
  return adr.hazardClass !== '';
}

function cleanSingleLine(text: string): string {
  return cleanText(text.replace(/\s+/g, ' '));
}

/** The printed line adds the brackets, so a pair typed around the whole name is dropped. */
export function cleanChemicalName(text: string): string {
  return cleanSingleLine(text)
    .replace(/^\(([^()]*)\)$/, '$1')
    .trim();
}

export function cleanClassificationCode(text: string): string {
  return cleanText(text).replace(/\s/g, '').replace(',', '.').toUpperCase();
}

export function hasFillingDegree({ packagingType, adr }: DraftGoodsLine): boolean {
  return packagingType === 'tank' && !adr.isEmptyUncleaned;
}

export function getFillingDegree(line: DraftGoodsLine, language: Language): number | undefined {
  if (!hasFillingDegree(line)) return undefined;
  const percent = getNumberValue(line.adr.fillingDegreePercent, language);
  return percent !== undefined && percent <= 100 ? percent : undefined;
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
    hazardClass: line.hazardClass ?? '',
    packingGroup: line.packingGroup ?? '',
    technicalName: line.technicalName ?? '',
    fillingDegreePercent: line.adr.fillingDegreePercent?.toString() ?? '',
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
