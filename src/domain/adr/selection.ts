import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { DraftGoodsLine } from '../types';
import { createEmptyAdr, type DraftAdr } from './draft';
import type { AdrTable, AdrVariant, BilingualText } from './table';
import { formatUnNumber, parseUnNumber } from './un-number';

/** A variant and one of its alternative names. */
export type AdrSelection = { variant: AdrVariant; name: BilingualText };

const VARIANT_FIELDS = [
  'hazardClass',
  'classificationCode',
  'packingGroup',
  'labels',
  'tunnelCode',
  'transportCategory',
  'specialProvision640',
] as const;

export function listSelections(variants: AdrVariant[]): AdrSelection[] {
  return variants.flatMap((variant) => variant.names.map((name) => ({ variant, name })));
}

function selectVariant(adr: DraftAdr, { variant, name }: AdrSelection): DraftAdr {
  if (variant.status === 'notSubject') return createEmptyAdr();
  return {
    ...adr,
    ...pick(variant, VARIANT_FIELDS),
    source: 'table',
    technicalName: name.es,
    englishName: name.en,
    needsChemicalName: variant.needsChemicalName,
    chemicalName: variant.needsChemicalName ? adr.chemicalName : '',
    isProhibited: variant.status === 'prohibited',
  };
}

/** Another UN number discards all ADR values. They are refilled only if nothing is left to choose. */
export function changeUnNumber(
  line: DraftGoodsLine,
  text: string,
  table: AdrTable,
): DraftGoodsLine {
  const unNumber = parseUnNumber(text);
  if (unNumber && unNumber === parseUnNumber(line.unNumber)) return { ...line, unNumber: text };

  const clearedLine = { ...line, unNumber: text, adr: createEmptyAdr() };
  if (!unNumber) return clearedLine;
  const selections = listSelections(table.getVariants(unNumber));
  const [selection] = selections;
  if (!selection) return { ...clearedLine, adr: { ...clearedLine.adr, source: 'manual' } };
  const isProhibited = selections.every(({ variant }) => variant.status === 'prohibited');
  return selections.length === 1 || isProhibited
    ? { ...clearedLine, adr: selectVariant(clearedLine.adr, selection) }
    : clearedLine;
}

/** Within one UN number, what the user added (waste, chemical name and so on) is kept. */
export function applySelection(line: DraftGoodsLine, selection: AdrSelection): DraftGoodsLine {
  const { unNumber } = selection.variant;
  const adr = parseUnNumber(line.unNumber) === unNumber ? line.adr : createEmptyAdr();
  return { ...line, unNumber: formatUnNumber(unNumber), adr: selectVariant(adr, selection) };
}

/**
 * Returns the selections that have the values in `adr`. There are none if the values were typed or
 * come from another edition, and several if variants differ only in their description.
 */
export function findSelections(adr: DraftAdr, variants: AdrVariant[]): AdrSelection[] {
  if (adr.source !== 'table') return [];
  return listSelections(variants).filter(
    ({ variant, name }) =>
      (name.es === '' || name.es === adr.technicalName) &&
      (name.en === '' || name.en === adr.englishName) &&
      adr.isProhibited === (variant.status === 'prohibited') &&
      VARIANT_FIELDS.every(
        (field) =>
          isEqual(variant[field], adr[field]) ||
          // The user supplies the code of UN 0190, explosive samples.
          (field === 'classificationCode' && variant[field] === ''),
      ),
  );
}
