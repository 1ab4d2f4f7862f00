import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { createSummary, type ShipmentSummary } from '@/domain/summary';
import type { AccountStorage } from './account-storage';
import { getShipment, isShipmentEntry, isSummary, type ShipmentEntry } from './formats';
import { createSummaryIndex } from './summary-index';

const RECORD_PREFIX = 'shipments/';
const SUMMARY_PREFIX = 'summaries/';
const FIRST_PAGE_NAME = 'first-page';
const FIRST_PAGE_SIZE = 30;
/** Each batch is a native call, and the UI renders between two. */
const SUMMARY_BATCH_SIZE = 250;

function isSummaryList(value: unknown): value is ShipmentSummary[] {
  return Array.isArray(value) && value.every(isSummary);
}

function hasPendingWork(entry: ShipmentEntry): boolean {
  return (
    entry.isPending || entry.isCorrectionPending === true || entry.signedDelivery !== undefined
  );
}

function toSummary(entry: ShipmentEntry): ShipmentSummary | undefined {
  const shipment = getShipment(entry);
  const pendingState = entry.hasFailed ? 'failed' : 'local';
  return (
    shipment &&
    createSummary(shipment, {
      syncState: entry.isPending ? pendingState : 'synced',
      uploadedVersion: entry.uploadedVersion,
      refusal: entry.refusal,
      hasConflict: entry.hasConflict === true,
    })
  );
}

/**
 * One value per shipment. A summary is stored only while its entry has no pending work, and is
 * removed before the entry is written. So after any crash a stored summary is current, and the
 * entries without one include the whole upload queue.
 */
export async function openShipmentStore(storage: AccountStorage) {
  let [firstPage = []] = await storage.readCachedValues([FIRST_PAGE_NAME], isSummaryList);
  let index = createSummaryIndex(firstPage);
  let isHistoryLoaded = false;
  const pendingEntries = new Map<string, ShipmentEntry>();

  function readEntry(id: string) {
    return storage.readValue(RECORD_PREFIX + id, isShipmentEntry);
  }

  function forgetEntry(id: string) {
    pendingEntries.delete(id);
    index.removeSummary(id);
  }

  async function removeStoredSummary(id: string) {
    const canHaveSummary = index.getSummary(id) && !pendingEntries.has(id);
    if (canHaveSummary) await storage.removeValue(SUMMARY_PREFIX + id);
  }

  async function indexEntry(entry: ShipmentEntry) {
    const { id } = entry.record;
    const summary = toSummary(entry);
    forgetEntry(id);
    if (summary) index.setSummary(summary);
    if (hasPendingWork(entry)) pendingEntries.set(id, entry);
    else if (summary) await storage.writeCachedValue(SUMMARY_PREFIX + id, summary);
  }

  /** The draft of an issued shipment counts as deleted, so a failed removal can wait. */
  async function removeIssuedDraft(draftId: string) {
    if (!index.getSummary(draftId) && !pendingEntries.has(draftId)) return;
    await removeStoredSummary(draftId)
      .then(() => storage.removeValue(RECORD_PREFIX + draftId))
      .catch(noop);
    forgetEntry(draftId);
  }

  return {
    readEntry,
    isHistoryLoaded: () => isHistoryLoaded,
    getSummary: (id: string) => index.getSummary(id),
    getSummaries: () => index.getSummaries(),
    getIssuedId: (draftId: string) => index.getIssuedId(draftId),
    getPendingEntry: (id: string) => pendingEntries.get(id),
    getPendingEntries: () => [...pendingEntries.values()],

    async loadHistory() {
      const recordIds = await storage.listNames(RECORD_PREFIX);

      const summaries: ShipmentSummary[] = [];
      for (const ids of chunk(recordIds, SUMMARY_BATCH_SIZE)) {
        const summaryNames = ids.map((id) => SUMMARY_PREFIX + id);
        summaries.push(...(await storage.readCachedValues(summaryNames, isSummary)));
      }
      index = createSummaryIndex(summaries);

      for (const id of recordIds.filter((recordId) => !index.getSummary(recordId))) {
        const entry = await readEntry(id).catch(noop);
        if (entry) await indexEntry(entry);
      }
      for (const id of recordIds) if (index.getIssuedId(id)) await removeIssuedDraft(id);
      isHistoryLoaded = true;
    },

    async loadEntry(id: string): Promise<ShipmentEntry | undefined> {
      if (index.getIssuedId(id)) return undefined;
      return pendingEntries.get(id) ?? readEntry(id);
    },

    /** Takes an entry that cannot be read out of the history. Its value stays in storage. */
    async unlistEntry(id: string) {
      await removeStoredSummary(id);
      forgetEntry(id);
    },

    async saveEntry(entry: ShipmentEntry) {
      const { record } = entry;
      await removeStoredSummary(record.id);
      await storage.writeValue(RECORD_PREFIX + record.id, entry);
      await indexEntry(entry);
      if ('draftId' in record) await removeIssuedDraft(record.draftId);
    },

    /** Stores what the next launch shows until the history is loaded. */
    async cacheFirstPage() {
      const newestSummaries = index.getSummaries().slice(0, FIRST_PAGE_SIZE);
      if (isEqual(newestSummaries, firstPage)) return;
      firstPage = newestSummaries;
      await storage.writeCachedValue(FIRST_PAGE_NAME, firstPage);
    },
  };
}
