import { FREE_SHIPMENT_COUNT } from './quota';
import type { ShipmentSummary } from './summary';
import { createSearchMatcher } from './text';
import type { ShipmentStatus } from './types';

export type StatusFilter = ShipmentStatus | 'all';

export function filterSummaries(
  summaries: readonly ShipmentSummary[],
  status: StatusFilter,
  query: string,
): ShipmentSummary[] {
  const matchesQuery = createSearchMatcher(query);
  return summaries.filter(
    (summary) =>
      (status === 'all' || summary.status === status) && matchesQuery(summary.searchText),
  );
}

/** Maps each id to the free shipments used up to and including it. `summaries` is newest first. */
export function getQuotaCounts(
  summaries: readonly ShipmentSummary[],
  usedCount: number,
): Map<string, number> {
  const counts = new Map<string, number>();
  let count = usedCount;
  for (const { id, status } of summaries) {
    counts.set(id, Math.min(status === 'draft' ? usedCount : count--, FREE_SHIPMENT_COUNT));
  }
  return counts;
}

export function formatRoute(originTown: string, destinationTown: string): string {
  return `${originTown || '…'} → ${destinationTown || '…'}`;
}
