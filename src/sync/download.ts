import type { Change } from '@/api/schemas';
import type { SyncApi } from '@/api/sync-api';
import { getMissingBlocks } from '@/domain/numbering';
import { getIssuedShipment, type FleetEntry } from '@/storage/formats';
import { applyShipmentChange, isSupersededBy } from './apply-remote';
import { getToday, type Replica } from './replica';
import { applyFreeUsed } from './server-restore';

async function applyChanges(replica: Replica, changes: readonly Change[]) {
  const fleetEntries: FleetEntry[] = [];
  for (const change of changes) {
    if (change.type === 'shipment') {
      await applyShipmentChange(replica, change.shipment);
    } else if (change.type === 'fleetRecord') {
      fleetEntries.push({ record: change.record, isPending: false });
    } else {
      const tombstone = { id: change.id, updatedAt: change.updatedAt };
      if (change.type === 'shipmentDeleted') await applyShipmentChange(replica, tombstone);
      else fleetEntries.push({ record: tombstone, isPending: false });
    }
  }
  await replica.fleet.saveEntries(
    fleetEntries.filter(({ record }) => isSupersededBy(replica.fleet.getEntry(record.id), record)),
  );
}

/** Applies one page and then advances the cursor, so a crash only repeats the page. */
export async function downloadChangePage(replica: Replica, api: SyncApi) {
  const { metadata } = replica;
  await replica.runExclusive(replica.rewindCursorIfNeeded);
  const { changes, cursor, freeUsed, hasMore } = await api.getChanges(metadata.getValues().cursor);
  await replica.runExclusive(async () => {
    await applyChanges(replica, changes);
    const isRestored = metadata.getValues().isRestored || !hasMore;
    await metadata.updateValues({ cursor, isRestored });
    await applyFreeUsed(replica, freeUsed);
  });
  return { hasMore };
}

export async function downloadProfile(replica: Replica, api: SyncApi) {
  const { email, plan, publicUrl } = await api.getProfile();
  await replica.runExclusive(() => replica.metadata.updateValues({ email, plan, publicUrl }));
}

export async function reserveNumberBlocks(replica: Replica, api: SyncApi) {
  const { metadata } = replica;
  for (const request of getMissingBlocks(replica.getNumberingState(), getToday(replica.services))) {
    const block = await api.reserveNumberBlock(request);
    await replica.runExclusive(() =>
      metadata.updateValues({ numberBlocks: [...metadata.getValues().numberBlocks, block] }),
    );
  }
}

/** Returns the PDF's path, downloading the file if it is absent or damaged. */
export async function ensurePdf(
  replica: Replica,
  api: SyncApi,
  shipmentId: string,
  pdfKey: string,
) {
  const { pdfs } = replica;
  if (!(await pdfs.readPdf(shipmentId, pdfKey))) {
    const bytes = await api.getPdf(shipmentId, pdfKey);
    await replica.runExclusive(() => pdfs.writePdf(shipmentId, bytes, pdfKey));
  }
  return pdfs.getPath(shipmentId, pdfKey);
}

export async function downloadCurrentPdfs(replica: Replica, api: SyncApi, shipmentId: string) {
  const entry = await replica.runExclusive(() => replica.loadEntry(shipmentId));
  const event = getIssuedShipment(entry)?.events.at(-1);
  for (const pdfKey of event ? [event.controlPdfKey, event.waybillPdfKey] : []) {
    if (await replica.pdfs.hasPdf(shipmentId, pdfKey)) continue;
    await ensurePdf(replica, api, shipmentId, pdfKey);
  }
}
