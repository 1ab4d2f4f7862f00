import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { toUploadableRecord } from '@/api/schemas';
import { getNextTimestamp, isIssuedShipment } from '@/domain/merge';
import type { DraftShipment } from '@/domain/types';
import { getIssuedShipment, getShipment, type FleetEntry } from '@/storage/formats';
import { ensurePdf } from './download';
import { resolveDraftId, resolveWritableDraftId } from './drafts';
import { createSyncEngine } from './engine';
import { openReplica, type ReplicaOptions } from './replica';
import type { Account } from './types';
import { appendEvent, issueShipment } from './versions';

export type AccountOptions = ReplicaOptions & { token: string; onUnauthorized(): void };

export type OpenAccount = Account & {
  /** Loads the rest of the history and starts the uploads and downloads. */
  startSync(): void;
  /** Stops the network activity and waits for the writes in progress. */
  stopSync(): Promise<void>;
  /** Whether erasing the data could lose something that the server does not have. */
  hasUnsentData(): Promise<boolean>;
  eraseData(): Promise<void>;
};

/** Opens an account that `enrollDevice` has stored. It makes no request. */
export async function openAccount(options: AccountOptions): Promise<OpenAccount> {
  const { services, token, onUnauthorized } = options;
  const replica = await openReplica(options);
  const { shipments, fleet, runExclusive } = replica;
  const engine = createSyncEngine(replica, { services, getToken: () => token, onUnauthorized });
  /** A wizard can still autosave while it unmounts, after its draft was issued. */
  const submittedDraftIds = new Set<string>();

  function getEditTime(previous: { record: { updatedAt: string } } | undefined): string {
    return getNextTimestamp(services.clock.getNow(), previous?.record.updatedAt);
  }

  async function loadShipment(id: string) {
    // An issued shipment opens without waiting for the history or for a print in progress.
    const issuedShipment = getIssuedShipment(await shipments.readEntry(id));
    return issuedShipment ?? getShipment(await runExclusive(() => replica.loadEntry(id)));
  }

  /** Stores `draft`, or its tombstone if it is undefined. */
  function writeDraft(openedId: string, draft: DraftShipment | undefined) {
    return runExclusive(async () => {
      if (draft && submittedDraftIds.has(openedId)) return;
      const id = (draft ? resolveWritableDraftId : resolveDraftId)(replica, openedId);
      const entry = await replica.loadEntry(id);
      if (getIssuedShipment(entry)) throw new Error(`The shipment with id ${id} is not a draft`);
      const updatedAt = getEditTime(entry);
      const record = draft
        ? toUploadableRecord('DraftShipment', { ...draft, id, updatedAt })
        : { id, updatedAt };
      const isUnchanged = entry ? isEqual({ ...entry.record, updatedAt }, record) : !draft;
      if (isUnchanged) return;
      engine.queueDraft(id);
      await shipments.saveEntry({ ...entry, record, isPending: true, uploadedVersion: 0 });
    });
  }

  async function writeFleetRecord(
    id: string,
    createRecord: (updatedAt: string) => FleetEntry['record'],
  ) {
    await runExclusive(() => {
      const record = createRecord(getEditTime(fleet.getEntry(id)));
      return fleet.saveEntries([{ record, isPending: true }]);
    });
    engine.queueFleetRecord(id);
  }

  return {
    store: replica.store,
    loadShipment,
    saveDraft: (draft) => writeDraft(draft.id, draft),
    deleteDraft: (id) => writeDraft(id, undefined),
    syncNow: engine.syncNow,
    startSync: engine.start,
    eraseData: replica.eraseData,

    async loadRecentShipments(limit) {
      const summaries = await runExclusive(shipments.getSummaries);
      const newestSummaries = summaries.filter(({ status }) => status !== 'draft').slice(0, limit);
      const records = await Promise.all(newestSummaries.map(({ id }) => loadShipment(id)));
      return records.filter(isIssuedShipment);
    },

    async issueShipment(content) {
      const result = await runExclusive(async () => {
        const issue = await issueShipment(replica, content);
        if (issue.status === 'issued') submittedDraftIds.add(content.draftId);
        return issue;
      });
      if (result.status !== 'issued') return result;
      engine.queueIssuedShipment(result.shipment.id);
      // An earlier issue of the same content makes this phone's copy of the draft redundant.
      if (replica.draftCopyIds.has(content.draftId))
        await writeDraft(content.draftId, undefined).catch(noop);
      return result;
    },

    async appendEvent(shipmentId, event) {
      await runExclusive(() => appendEvent(replica, shipmentId, event));
      engine.queueIssuedShipment(shipmentId);
    },

    loadSignedDelivery: (shipmentId) =>
      runExclusive(() => shipments.getPendingEntry(shipmentId)?.signedDelivery),

    saveSignedDelivery(shipmentId, signedDelivery) {
      return runExclusive(async () => {
        const entry = await replica.loadEntry(shipmentId);
        if (entry) await shipments.saveEntry({ ...entry, signedDelivery });
      });
    },

    getPdfPath: (shipmentId, pdfKey) => ensurePdf(replica, engine.createApi(), shipmentId, pdfKey),

    dismissConflict(shipmentId) {
      return runExclusive(async () => {
        const entry = await replica.loadEntry(shipmentId);
        if (entry?.hasConflict) await shipments.saveEntry({ ...entry, hasConflict: false });
      });
    },

    saveFleetRecord(record) {
      return writeFleetRecord(record.id, (updatedAt) =>
        toUploadableRecord('FleetRecord', { ...record, updatedAt }),
      );
    },

    deleteFleetRecord: (id) => writeFleetRecord(id, (updatedAt) => ({ id, updatedAt })),

    savePhoneDefaults(phoneDefaults) {
      return runExclusive(() => replica.metadata.updateValues({ phoneDefaults }));
    },

    hasUnsentData() {
      return runExclusive(() => {
        const { pendingUploadCount, unreadableRecordCount } = replica.createState();
        return (
          pendingUploadCount + unreadableRecordCount + shipments.getPendingEntries().length > 0
        );
      });
    },

    async stopSync() {
      await engine.stop();
      await replica.waitForWrites();
    },
  };
}
