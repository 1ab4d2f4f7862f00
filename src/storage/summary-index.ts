import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import type { ShipmentSummary } from '@/domain/summary';

/** Newest first. The id breaks ties, so that every phone lists in the same order. */
function getSortKey({ listedAt, id }: ShipmentSummary): string {
  return `${String(Number.MAX_SAFE_INTEGER - Date.parse(listedAt))}${id}`;
}

/** The summaries in memory. An update is a binary search, never a sort. */
export function createSummaryIndex(initialSummaries: readonly ShipmentSummary[]) {
  const sortedSummaries = sortBy(initialSummaries, getSortKey);
  const summariesById = new Map(sortedSummaries.map((summary) => [summary.id, summary]));
  const shipmentIdsByDraftId = new Map(sortedSummaries.map(({ draftId, id }) => [draftId, id]));
  let snapshot: ShipmentSummary[] | undefined;

  function removeSummary(id: string) {
    const summary = summariesById.get(id);
    if (!summary) return;
    sortedSummaries.splice(sortedIndexBy(sortedSummaries, summary, getSortKey), 1);
    summariesById.delete(id);
    snapshot = undefined;
  }

  return {
    removeSummary,
    getSummary: (id: string) => summariesById.get(id),
    /** Returns the id of the shipment that was issued from a draft. */
    getIssuedId: (draftId: string) => shipmentIdsByDraftId.get(draftId),
    /** Returns the same array until a summary changes. */
    getSummaries: () => (snapshot ??= [...sortedSummaries]),

    setSummary(summary: ShipmentSummary) {
      removeSummary(summary.id);
      sortedSummaries.splice(sortedIndexBy(sortedSummaries, summary, getSortKey), 0, summary);
      summariesById.set(summary.id, summary);
      shipmentIdsByDraftId.set(summary.draftId, summary.id);
      snapshot = undefined;
    },
  };
}
