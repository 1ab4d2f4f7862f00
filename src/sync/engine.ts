import noop from 'lodash/noop';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { ServerUnreachableError, type ApiClientOptions } from '@/api/client';
import { ApiError, createSyncApi, type SyncApi } from '@/api/sync-api';
import { getIssuedShipment, type ShipmentEntry } from '@/storage/formats';
import {
  downloadChangePage,
  downloadCurrentPdfs,
  downloadProfile,
  reserveNumberBlocks,
} from './download';
import type { Replica } from './replica';
import { createScheduler, type Task } from './scheduler';
import {
  isAwaitingReplacement,
  markUploadFailed,
  uploadFleetRecord,
  uploadShipment,
} from './upload';
import { completeCorrection, rejectSignedDelivery } from './versions';

const RETRY_DELAYS_MS = [2_000, 10_000, 60_000];
const MAX_RETRY_DELAY_MS = 300_000;
const MAX_FAILURE_COUNT = 5;
const POLL_INTERVAL_MS = 60_000;
/** While the user types, a draft uploads at most this often. */
const DRAFT_UPLOAD_DELAY_MS = 10_000;
/** Some hauliers never record deliveries, so only the newest count as on the road. */
const MAX_PREFETCHED_SHIPMENTS = 50;

const NUMBER_BLOCKS_KEY = 'number-blocks';
const getShipmentKey = (id: string) => `shipment/${id}`;
const getFleetKey = (id: string) => `fleet/${id}`;

/** Attempts while the phone reports no connection lengthen the delay, but are not failures. */
type RetryState = { attemptCount: number; failureCount: number };

/** Decides what to upload and download, and when. */
export function createSyncEngine(replica: Replica, apiOptions: ApiClientOptions) {
  const scheduler = createScheduler(listTasks);
  const retryStates = new Map<string, RetryState>();
  const prefetchedKeys = new Set<string>();
  let isConnected = true;
  let unsubscribeFromNetwork = noop;

  function createApi(signal?: AbortSignal): SyncApi {
    const onResponse = () => replica.setActivity({ isServerReachable: true });
    return createSyncApi({ ...apiOptions, onResponse }, signal);
  }

  /** Returns the delay before the next attempt. */
  async function recordFailure(key: string, error: unknown, shipmentId?: string): Promise<number> {
    const isUnreachable = error instanceof ServerUnreachableError;
    if (isUnreachable) replica.setActivity({ isServerReachable: false });
    const state = retryStates.get(key) ?? { attemptCount: 0, failureCount: 0 };
    retryStates.set(key, state);
    state.attemptCount += 1;
    if (isConnected || !isUnreachable) state.failureCount += 1;

    const isRefusal = error instanceof ApiError && error.isPermanent;
    if (shipmentId && (isRefusal || state.failureCount >= MAX_FAILURE_COUNT)) {
      await markUploadFailed(replica, shipmentId, error).catch(noop);
    }
    const delayMs = isRefusal ? undefined : RETRY_DELAYS_MS[state.attemptCount - 1];
    return delayMs ?? MAX_RETRY_DELAY_MS;
  }

  /** `operation` may resolve to the delay before its next run. */
  function createTask(
    key: string,
    operation: (api: SyncApi) => Promise<number | void>,
    shipmentId?: string,
  ): Task {
    async function run(signal: AbortSignal) {
      if (shipmentId && isConnected) replica.setActivity({ uploadingId: shipmentId });
      try {
        const delayMs = await operation(createApi(signal));
        retryStates.delete(key);
        return delayMs ?? 0;
      } catch (error) {
        return signal.aborted ? 0 : await recordFailure(key, error, shipmentId);
      } finally {
        replica.setActivity({ uploadingId: undefined });
      }
    }
    return { key, run };
  }

  function createShipmentTask(entry: ShipmentEntry): Task {
    const { id } = entry.record;
    return createTask(getShipmentKey(id), (api) => uploadShipment(replica, api, entry), id);
  }

  function listUploadTasks(): Task[] {
    const entries = replica.shipments.getPendingEntries();
    const uploads = entries.filter((entry) => entry.isPending);
    const [issuedEntries, draftEntries] = partition(uploads, getIssuedShipment);
    return [
      ...entries
        .filter((entry) => entry.isCorrectionPending)
        .map(({ record: { id } }) =>
          createTask(`correction/${id}`, () =>
            replica.runExclusive(() => completeCorrection(replica, id)),
          ),
        ),
      ...entries
        .filter((entry) => entry.signedDelivery && getIssuedShipment(entry)?.status !== 'issued')
        .map(({ record: { id } }) =>
          createTask(`delivery/${id}`, () =>
            replica.runExclusive(() => rejectSignedDelivery(replica, id)),
          ),
        ),
      // A first version goes first, since its QR code leads nowhere until then.
      ...sortBy(issuedEntries, 'uploadedVersion')
        .filter((entry) => !isAwaitingReplacement(entry, issuedEntries))
        .map(createShipmentTask),
      ...replica.fleet
        .getPendingEntries()
        .map((entry) =>
          createTask(getFleetKey(entry.record.id), (api) => uploadFleetRecord(replica, api, entry)),
        ),
      ...draftEntries.map(createShipmentTask),
    ];
  }

  const pollingTasks = [
    createTask(NUMBER_BLOCKS_KEY, async (api) => {
      await reserveNumberBlocks(replica, api);
      return POLL_INTERVAL_MS;
    }),
    createTask('changes', async (api) => {
      const { hasMore } = await downloadChangePage(replica, api);
      return hasMore ? 0 : POLL_INTERVAL_MS;
    }),
    createTask('profile', async (api) => {
      await downloadProfile(replica, api);
      return POLL_INTERVAL_MS;
    }),
  ];

  function listPrefetchTasks(): Task[] {
    const { isRestoring, isServerReachable, summaries } = replica.store.getState();
    if (isRestoring || !isServerReachable) return [];
    return summaries
      .filter((summary) => summary.status === 'issued' && summary.syncState === 'synced')
      .slice(0, MAX_PREFETCHED_SHIPMENTS)
      .map(({ id, uploadedVersion }) => ({ id, key: `pdfs/${id}/${uploadedVersion}` }))
      .filter(({ key }) => !prefetchedKeys.has(key))
      .map(({ id, key }) =>
        createTask(key, async (api) => {
          await downloadCurrentPdfs(replica, api, id);
          prefetchedKeys.add(key);
        }),
      );
  }

  function listTasks(): Task[] {
    // Any exclusive operation loads the history first.
    if (!replica.shipments.isHistoryLoaded()) {
      return [createTask('history', () => replica.runExclusive(noop))];
    }
    return [...listUploadTasks(), ...pollingTasks, ...listPrefetchTasks()];
  }

  function syncNow(): Promise<void> {
    scheduler.releaseAllTasks();
    return scheduler.runDueTasks();
  }

  function handleNetworkState(isNowConnected: boolean) {
    const hasReconnected = isNowConnected && !isConnected;
    isConnected = isNowConnected;
    if (!isConnected) replica.setActivity({ isServerReachable: false });
    if (!hasReconnected) return;
    for (const state of retryStates.values()) state.attemptCount = state.failureCount;
    // A request that started without a connection would only wait for its timeout.
    scheduler.abortRunningTask();
    void syncNow();
  }

  function runNow(...keys: string[]) {
    keys.forEach(scheduler.releaseTask);
    void scheduler.runDueTasks();
  }

  return {
    createApi,
    syncNow,
    queueIssuedShipment: (id: string) => runNow(getShipmentKey(id), NUMBER_BLOCKS_KEY),
    queueFleetRecord: (id: string) => runNow(getFleetKey(id)),
    queueDraft: (id: string) => scheduler.delayTask(getShipmentKey(id), DRAFT_UPLOAD_DELAY_MS),

    start() {
      scheduler.start();
      unsubscribeFromNetwork = replica.services.network.subscribe(handleNetworkState);
      void scheduler.runDueTasks();
    },

    stop() {
      unsubscribeFromNetwork();
      return scheduler.stop();
    },
  };
}
