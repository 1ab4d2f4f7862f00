import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import type { paths } from '@/api/schema.generated';
// eslint-disable-next-line import/no-restricted-paths -- The app and the server share this data.
import { createBundledTable } from '../../../server/src/adr/bundled/table';
import type { Language } from '../types';

export type AdrTableData = paths['/adr']['get']['responses'][200]['content']['application/json'];
export type AdrVariant = AdrTableData['variants'][number];
export type BilingualText = AdrVariant['description'];

export type AdrTable = AdrTableData & {
  /** Returns no variants for a UN number that the table lacks. */
  getVariants(unNumber: string): AdrVariant[];
};

export function indexTable(data: AdrTableData): AdrTable {
  const variantsByUnNumber = groupBy(data.variants, (variant) => variant.unNumber);
  return { ...data, getVariants: (unNumber) => variantsByUnNumber[unNumber] ?? [] };
}

export const getBundledTable = once(() => indexTable(createBundledTable()));

/** Falls back to the other language: most imported entries have no Spanish text. */
export function getDisplayText(text: BilingualText, language: Language): string {
  return (text[language] || text.en || text.es).replace(/ (?=°C|%|kPa)/g, '\u00a0');
}
