import isEqual from 'lodash/isEqual';
import { ServerUnreachableError } from '@/api/client';
import { ApiError, type SyncApi, type UploadResult } from '@/api/sync-api';
import { isIssuedShipment, isTombstone } from '@/domain/merge';
import type { IssuedShipment, Shipment, ShipmentEvent } from '@/domain/types';
import { getIssuedShipment, type FleetEntry, type ShipmentEntry } from '@/storage/formats';
import { applyIssuedShipment, createSyncedEntry } from './apply-remote';
import { preserveLaterEdit } from './drafts';
import type { Replica } from './replica';
import { applyFreeUsed } from './server-restore';
import { printVersions } from './versions';

/** Returns the first event with a PDF that this phone cannot read, after uploading the others. */
async function uploadPdfs(
  replica: Replica,
  api: SyncApi,
  shipmentId: string,
  events: readonly ShipmentEvent[],
): Promise<ShipmentEvent | undefined> {
  let firstDamagedEvent: ShipmentEvent | undefined;
  for (const event of events) {
    for (const pdfKey of [event.controlPdfKey, event.waybillPdfKey]) {
      const bytes = await replica.pdfs.readPdf(shipmentId, pdfKey);
      if (!bytes) {
        firstDamagedEvent ??= event;
      } else if ((await api.putPdf(shipmentId, bytes)) !== pdfKey) {
        throw new ServerUnreachableError(`The server did not acknowledge pdfKey ${pdfKey}`);
      }
    }
  }
  return firstDamagedEvent;
}

/** Prints `firstEvent` and the later events again. Their versions are not published yet. */
function reprintVersions(replica: Replica, shipmentId: string, firstEvent: ShipmentEvent) {
  return replica.runExclusive(async () => {
    const entry = await replica.loadEntry(shipmentId);
    const shipment = getIssuedShipment(entry);
    if (!entry || !shipment) return;
    const index = shipment.events.findIndex((event) => event.id === firstEvent.id);
    const earlierVersion = { ...shipment, events: shipment.events.slice(0, index) };
    const record = await printVersions(replica, earlierVersion, shipment.events.slice(index));
    await replica.shipments.saveEntry({ ...entry, record });
  });
}

/** Returns undefined if the shipment had to be printed again, and so is still pending. */
async function sendIssuedShipment(
  replica: Replica,
  api: SyncApi,
  shipment: IssuedShipment,
  uploadedVersion: number,
): Promise<UploadResult<Shipment> | undefined> {
  const newEvents = shipment.events.slice(uploadedVersion);
  const damagedEvent = await uploadPdfs(replica, api, shipment.id, newEvents);
  try {
    return await api.putShipment(shipment);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'pdf_missing')) throw error;
  }
  if (damagedEvent) {
    await reprintVersions(replica, shipment.id, damagedEvent);
    return undefined;
  }
  // The server lacks files that it once acknowledged, as after a restore from a backup.
  await uploadPdfs(replica, api, shipment.id, shipment.events.slice(0, uploadedVersion));
  return api.putShipment(shipment);
}

function sendEntry(replica: Replica, api: SyncApi, { record, uploadedVersion }: ShipmentEntry) {
  if (isIssuedShipment(record)) return sendIssuedShipment(replica, api, record, uploadedVersion);
  return 'status' in record ? api.putShipment(record) : api.deleteShipment(record);
}

async function applyUploadResult(
  replica: Replica,
  sentRecord: ShipmentEntry['record'],
  result: UploadResult<Shipment>,
) {
  const { shipments } = replica;
  const entry = shipments.getPendingEntry(sentRecord.id);
  if (!entry) return;
  const remote = result.status === 'stored' ? sentRecord : result.remote;

  if (!isIssuedShipment(entry.record)) {
    // A draft that was edited during the request stays pending.
    if (entry.record !== sentRecord) return;
    // Only the tombstone of an issued draft wins against a later edit.
    if (isTombstone(remote)) await preserveLaterEdit(replica, remote);
    return shipments.saveEntry(createSyncedEntry(remote));
  }
  if (isIssuedShipment(remote)) await applyIssuedShipment(replica, remote, { canPrint: true });
  const mergedEntry = shipments.getPendingEntry(sentRecord.id);
  if (mergedEntry?.isPending && isEqual(mergedEntry.record, sentRecord)) {
    throw new ApiError(409, 'conflict', 'The server holds a different record with this id');
  }
}

/** A correction is published before the cancellation of its original, so that one link is valid. */
export function isAwaitingReplacement(entry: ShipmentEntry, uploads: readonly ShipmentEntry[]) {
  const event = getIssuedShipment(entry)?.events.at(-1);
  const number = event?.type === 'cancelled' ? event.replacedByNumber : undefined;
  return (
    number !== undefined &&
    uploads.some(
      (other) => other.uploadedVersion === 0 && getIssuedShipment(other)?.number === number,
    )
  );
}

/** Uploads the PDFs and then the record. The entry stays pending if there is more to send. */
export async function uploadShipment(replica: Replica, api: SyncApi, entry: ShipmentEntry) {
  const result = await sendEntry(replica, api, entry);
  if (!result) return;
  await replica.runExclusive(async () => {
    await applyUploadResult(replica, entry.record, result);
    if (result.status === 'stored' && result.freeUsed !== undefined) {
      await applyFreeUsed(replica, result.freeUsed);
    }
  });
}

export function markUploadFailed(replica: Replica, id: string, error: unknown) {
  const isRefusal = error instanceof ApiError && error.isPermanent;
  const refusal = isRefusal ? { code: error.code, message: error.message } : undefined;
  return replica.runExclusive(async () => {
    const entry = replica.shipments.getPendingEntry(id);
    if (!entry?.isPending || (entry.hasFailed && isEqual(entry.refusal, refusal))) return;
    await replica.shipments.saveEntry({ ...entry, hasFailed: true, refusal });
  });
}

export async function uploadFleetRecord(replica: Replica, api: SyncApi, entry: FleetEntry) {
  const { record } = entry;
  const result = await ('kind' in record
    ? api.putFleetRecord(record)
    : api.deleteFleetRecord(record));
  await replica.runExclusive(async () => {
    if (replica.fleet.getEntry(record.id) !== entry) return;
    const remote = result.status === 'stored' ? record : result.remote;
    await replica.fleet.saveEntries([{ record: remote, isPending: false }]);
  });
}
