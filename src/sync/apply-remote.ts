import isEqual from 'lodash/isEqual';
import {
  hasEventsToUpload,
  isIssuedShipment,
  isLaterEdit,
  isTombstone,
  mergeIssuedShipments,
} from '@/domain/merge';
import type { IssuedShipment } from '@/domain/types';
import { getIssuedShipment, type FleetEntry, type ShipmentEntry } from '@/storage/formats';
import { preserveLaterEdit } from './drafts';
import type { Replica } from './replica';
import { printVersions } from './versions';

// Every function here runs inside `replica.runExclusive`.

type RemoteRecord = ShipmentEntry['record'];

/** Last write wins, and the server's record wins a tie. */
export function isSupersededBy(
  local: ShipmentEntry | FleetEntry | undefined,
  remote: RemoteRecord,
) {
  return !local?.isPending || !isLaterEdit(local.record, remote);
}

export function createSyncedEntry(record: RemoteRecord, previous?: ShipmentEntry): ShipmentEntry {
  return {
    record,
    isPending: false,
    uploadedVersion: isIssuedShipment(record) ? record.events.length : 0,
    hasConflict: previous?.hasConflict,
    isCorrectionPending: previous?.isCorrectionPending,
    signedDelivery: previous?.signedDelivery,
  };
}

/**
 * Combines the server's copy of an issued shipment with the local one. Without `canPrint`, a local
 * event that needs new PDFs is left for its upload, which receives the same copy in a 409.
 */
export async function applyIssuedShipment(
  replica: Replica,
  remote: IssuedShipment,
  { canPrint }: { canPrint: boolean },
) {
  const entry = await replica.loadEntry(remote.id);
  const local = getIssuedShipment(entry);
  if (!entry || !local) {
    await preserveLaterEdit(replica, { id: remote.draftId, updatedAt: remote.issuedAt });
    return replica.shipments.saveEntry(createSyncedEntry(remote));
  }
  if (!entry.isPending && isEqual(local, remote)) return;

  // A synced copy is merged too, since a server restored from a backup can lack its events.
  const { shipment, eventsToReapply, hasNewConflict } = mergeIssuedShipments(local, remote);
  if (eventsToReapply.length > 0 && !canPrint) {
    return replica.shipments.saveEntry({ ...entry, isPending: true });
  }
  const record = await printVersions(replica, shipment, eventsToReapply);
  const hasConflict = entry.hasConflict || hasNewConflict;
  await replica.shipments.saveEntry(
    hasEventsToUpload(record, remote)
      ? { ...entry, record, hasConflict, isPending: true, uploadedVersion: remote.events.length }
      : createSyncedEntry(remote, entry),
  );
}

export async function applyShipmentChange(replica: Replica, remote: RemoteRecord) {
  if (isIssuedShipment(remote)) return applyIssuedShipment(replica, remote, { canPrint: false });
  if (replica.shipments.getIssuedId(remote.id)) return;
  const entry = await replica.loadEntry(remote.id);
  const isUnknownDeletion = !entry && isTombstone(remote);
  const isUnchanged = !entry?.isPending && isEqual(entry?.record, remote);
  if (isUnknownDeletion || isUnchanged || !isSupersededBy(entry, remote)) return;
  await replica.shipments.saveEntry(createSyncedEntry(remote));
}
