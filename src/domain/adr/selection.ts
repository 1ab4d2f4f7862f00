import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { DraftGoodsLine } from '../types';
import { createEmptyAdr, isEntryChosen, type DraftAdr } from './draft';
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
    technicalName: name.es,
    englishName: name.en,
    chemicalName: variant.needsChemicalName ? adr.chemicalName : '',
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
  return selection && selections.length === 1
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
 * Returns the selections that have the values in `adr`. There are several if variants differ only
 * in their description.
 */
export function findSelections(adr: DraftAdr, variants: AdrVariant[]): AdrSelection[] {
  return listSelections(variants).filter(
    ({ variant, name }) =>
      (name.es === '' || name.es === adr.technicalName) &&
      (name.en === '' || name.en === adr.englishName) &&
      VARIANT_FIELDS.every(
        (field) =>
          isEqual(variant[field], adr[field]) ||
          // The user supplies the code of UN 0190, explosive samples.
          (field === 'classificationCode' && variant[field] === ''),
      ),
  );
}

export type EntryMatch = {
  /** unlisted: the table lacks the UN number. mismatch: no variant has the line's values. */
  status: AdrVariant['status'] | 'unlisted' | 'variantRequired' | 'mismatch';
  selections: AdrSelection[];
  needsChemicalName: boolean;
};

function getEntryStatus(
  adr: DraftAdr,
  variants: AdrVariant[],
  selections: AdrSelection[],
): EntryMatch['status'] {
  if (variants.length === 0) return 'unlisted';
  if (variants.every(({ status }) => status === 'notSubject')) return 'notSubject';
  if (variants.every(({ status }) => status === 'prohibited')) return 'prohibited';
  if (!isEntryChosen(adr)) return 'variantRequired';
  return selections[0]?.variant.status ?? 'mismatch';
}

/** Checks `adr`, whether chosen, typed or copied, against the `variants` of its UN number. */
export function matchEntry(adr: DraftAdr, variants: AdrVariant[]): EntryMatch {
  const selections = findSelections(adr, variants);
  return {
    status: getEntryStatus(adr, variants, selections),
    selections,
    needsChemicalName: selections.some(({ variant }) => variant.needsChemicalName),
  };
}
