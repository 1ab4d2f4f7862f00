import type { DraftAdr } from '@/domain/adr/draft';
import { applySelection, changeUnNumber, listSelections } from '@/domain/adr/selection';
import { getBundledTable, type AdrTableData, type AdrVariant } from '@/domain/adr/table';
import { createGoodsLine } from '@/domain/draft/create-draft';
import { STEPS } from '@/domain/draft/types';
import type { DraftGoodsLine, DraftShipment } from '@/domain/types';
import { createSampleDraft } from './sample-draft';

const LINE_ID = '00000000-0000-4000-8000-000000000a01';

type LineChanges = Partial<Omit<DraftGoodsLine, 'adr'>> & { adr?: Partial<DraftAdr> };

/** Returns a line of four drums after `unNumberText` was typed into it. */
export function createTypedLine(unNumberText: string): DraftGoodsLine {
  const line: DraftGoodsLine = {
    ...createGoodsLine(LINE_ID),
    description: 'Producto químico',
    packages: '4',
    packagingType: 'drum',
    weightKg: '720',
  };
  return changeUnNumber(line, unNumberText, getBundledTable());
}

/** Like `createTypedLine`, with the first name of the variant at `variantIndex` chosen. */
export function createChosenLine(
  unNumber: string,
  { variantIndex = 0, ...changes }: LineChanges & { variantIndex?: number } = {},
): DraftGoodsLine {
  const variants = getBundledTable().getVariants(unNumber);
  const [selection] = listSelections(variants.slice(variantIndex));
  const typedLine = createTypedLine(unNumber);
  const line = selection ? applySelection(typedLine, selection) : typedLine;
  return { ...line, ...changes, adr: { ...line.adr, ...changes.adr } };
}

/** Returns a draft that is open at the cargo step and complete apart from `goods`. */
export function createCargoDraft(
  goods = [createTypedLine('')],
  changes: Partial<DraftShipment> = {},
): DraftShipment {
  return createSampleDraft({ draftStep: STEPS.cargo, goods, ...changes });
}

/** An entry that the bundled table lacks. Like most imported ones, it has no Spanish name. */
export const untranslatedVariant: AdrVariant = {
  unNumber: 'UN1262',
  names: [{ es: '', en: 'OCTANES' }],
  description: { es: '', en: '' },
  keywords: '',
  status: 'regulated',
  hazardClass: '3',
  classificationCode: 'F1',
  packingGroup: 'II',
  labels: ['3'],
  tunnelCode: 'D/E',
  transportCategory: '2',
  specialProvision640: '',
  needsChemicalName: false,
};

/** Returns a body for `GET /adr` as it is after an import. */
export function createImportedTable(edition = '2025'): AdrTableData {
  const variants = [...getBundledTable().variants, untranslatedVariant];
  return { edition, isBundled: false, variants };
}
