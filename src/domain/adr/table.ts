import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import uniqueId from 'lodash/uniqueId';
import type { paths } from '@/api/schema.generated';
import { createBundledTable } from '../../../server/src/shared-domain/adr-table/table';
import type { Language } from '../types';

export type AdrTableData = paths['/adr']['get']['responses'][200]['content']['application/json'];
export type AdrVariant = AdrTableData['variants'][number];
export type BilingualText = AdrVariant['description'];

export type AdrTable = AdrTableData & {
  /** Identifies this instance in a cache key. */
  id: string;
  /** Returns no variants for a UN number that the table lacks. */
  getVariants(unNumber: string): AdrVariant[];
};

export function indexTable(data: AdrTableData): AdrTable {
  const variantsByUnNumber = groupBy(data.variants, (variant) => variant.unNumber);
  return { ...data, id: uniqueId(), getVariants: (unNumber) => variantsByUnNumber[unNumber] ?? [] };
}

export const getBundledTable = once(() => indexTable(createBundledTable()));

/** Falls back to the other language: most imported entries have no Spanish text. */
export function getDisplayText(text: BilingualText, language: Language): string {
  return (text[language] || text.en || text.es).replace(/ (?=°C|%|kPa)/g, '\u00a0');
}
