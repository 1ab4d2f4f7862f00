import { useQuery } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { createSearchItems, type SearchItem } from '@/domain/adr/search';
import type { AdrTable } from '@/domain/adr/table';

const UN_NUMBERS_PER_TASK = 80;

/** Indexing a full table takes several frames, so it is split into tasks that input can interleave. */
async function indexInChunks(table: AdrTable): Promise<SearchItem[]> {
  const unNumbers = uniq(table.variants.map(({ unNumber }) => unNumber));
  const items: SearchItem[] = [];
  for (const unNumberChunk of chunk(unNumbers, UN_NUMBERS_PER_TASK)) {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    items.push(...createSearchItems(unNumberChunk.flatMap(table.getVariants)));
  }
  return items;
}

/** Returns undefined until `table` is indexed, which happens once per table. */
export function useSearchItems(table: AdrTable): SearchItem[] | undefined {
  return useQuery({
    queryKey: ['adrSearchItems', table.id],
    queryFn: () => indexInChunks(table),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
