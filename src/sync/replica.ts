import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import type { renderDocuments } from '@/documents/render-documents';
import type { NumberingState } from '@/domain/numbering';
import type { ShipmentSummary } from '@/domain/summary';
import { getCalendarDate } from '@/domain/time';
import type { Services } from '@/services';
import { createAccountStorage } from '@/storage/account-storage';
import { openFleetStore } from '@/storage/fleet-store';
import { getIssuedShipment } from '@/storage/formats';
import { createMetadataStore, readMetadata } from '@/storage/metadata-store';
import { createPdfStore } from '@/storage/pdf-store';
import { openShipmentStore } from '@/storage/shipment-store';
import type { AccountState } from './types';

export type SyncServices = Pick<
  Services,
  | 'config'
  | 'fetch'
  | 'clock'
  | 'keyValueStore'
  | 'secureStore'
  | 'files'
  | 'printer'
  | 'sharing'
  | 'crypto'
  | 'network'
>;

export type ReplicaOptions = {
  services: SyncServices;
  accountId: string;
  renderDocuments: typeof renderDocuments;
};

type Activity = { isServerReachable: boolean; uploadingId?: string };

export function getToday({ clock }: Pick<Services, 'clock'>): string {
  return getCalendarDate(clock.getNow(), clock.getTimeZone());
}

/** Opens this phone's copy of an account. It reads three values, whatever the history's size. */
export async function openReplica({ services, accountId, renderDocuments }: ReplicaOptions) {
  const storage = createAccountStorage(services, accountId);
  const [storedMetadata, fleet, shipments] = await Promise.all([
    readMetadata(storage),
    openFleetStore(storage),
    openShipmentStore(storage),
  ]);
  if (!storedMetadata) throw new Error(`No readable metadata for accountId ${accountId}`);
  const metadata = createMetadataStore(storage, storedMetadata);
  const mutex = new Mutex();
  let activity: Activity = { isServerReachable: true };
  let needsFullDownload = fleet.isUnreadable;

  function listSummaries(): ShipmentSummary[] {
    const { uploadingId } = activity;
    if (!uploadingId) return shipments.getSummaries();
    return shipments
      .getSummaries()
      .map((summary) =>
        summary.id === uploadingId && summary.syncState !== 'synced'
          ? { ...summary, syncState: 'uploading' }
          : summary,
      );
  }

  function createState(previousState?: AccountState): AccountState {
    const { email, plan, freeUsed, isRestored, phoneDefaults } = metadata.getValues();
    const uploads = shipments.getPendingEntries().filter((entry) => entry.isPending);
    const newIssues = uploads.filter((entry) => getIssuedShipment(entry) && !entry.uploadedVersion);
    const currentFleet = fleet.getFleet(phoneDefaults);
    return {
      accountId,
      email,
      plan,
      usedCount: freeUsed + newIssues.length,
      fleet:
        previousState && isEqual(previousState.fleet, currentFleet)
          ? previousState.fleet
          : currentFleet,
      summaries: listSummaries(),
      isHistoryLoaded: shipments.isHistoryLoaded(),
      isRestoring: !isRestored,
      isServerReachable: activity.isServerReachable,
      pendingUploadCount: uploads.length + fleet.getPendingEntries().length,
      unreadableRecordCount: storage.getUnreadableCount() + fleet.unreadableCount,
      hasStorageFailure: storage.hasWriteFailure(),
    };
  }

  const store = createStore<AccountState>(() => createState());

  function publishState() {
    const previousState = store.getState();
    const state = createState(previousState);
    const keys = Object.keys(state) as (keyof AccountState)[];
    if (keys.some((key) => state[key] !== previousState[key])) store.setState(state, true);
  }

  return {
    services,
    renderDocuments,
    createState,
    store,
    metadata,
    fleet,
    shipments,
    pdfs: createPdfStore(services, storage),
    /** The id of each draft's copy, by the draft's id. Only an open wizard needs it. */
    draftCopyIds: new Map<string, string>(),

    /** Runs `operation` alone, on the whole history, and then publishes the state. */
    runExclusive<Result>(operation: () => Promise<Result> | Result): Promise<Result> {
      return mutex.runExclusive(async () => {
        try {
          if (!shipments.isHistoryLoaded()) await shipments.loadHistory();
          const result = await operation();
          await shipments.cacheFirstPage();
          return result;
        } finally {
          publishState();
        }
      });
    },

    /** Call inside `runExclusive`. A listed entry that cannot be read is downloaded again. */
    async loadEntry(id: string) {
      const entry = await shipments.loadEntry(id);
      if (!entry && shipments.getSummary(id)) {
        needsFullDownload = true;
        await shipments.unlistEntry(id);
      }
      return entry;
    },

    /** Rewinds the download cursor if a synced record was found unreadable. */
    async rewindCursorIfNeeded() {
      if (!needsFullDownload) return;
      await metadata.updateValues({ cursor: '' });
      needsFullDownload = false;
    },

    getNumberingState(): NumberingState {
      const { deviceId, numberBlocks, lastNumber } = metadata.getValues();
      const numbers = [lastNumber, ...shipments.getSummaries().map((summary) => summary.number)];
      const usedNumbers = numbers.filter((number) => number !== undefined);
      return { deviceId, blocks: numberBlocks, usedNumbers };
    },

    isServerReachable: () => activity.isServerReachable,

    setActivity(changes: Partial<Activity>) {
      activity = { ...activity, ...changes };
      publishState();
    },

    waitForWrites: () => mutex.runExclusive(publishState),
    eraseData: () => mutex.runExclusive(storage.eraseAll),
  };
}

export type Replica = Awaited<ReturnType<typeof openReplica>>;
