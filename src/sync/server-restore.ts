import type { Replica } from './replica';

/**
 * Stores the server's `freeUsed`. Call inside `replica.runExclusive`.
 *
 * The count falls only when the server was restored from a backup. Then every record is queued
 * again, which is safe because uploads are idempotent, and the download starts from the beginning.
 */
export async function applyFreeUsed(replica: Replica, freeUsed: number) {
  const { metadata, shipments, fleet } = replica;
  if (freeUsed >= metadata.getValues().freeUsed) return metadata.updateValues({ freeUsed });

  for (const { id } of shipments.getSummaries()) {
    const entry = await replica.loadEntry(id);
    if (entry && !entry.isPending) await shipments.saveEntry({ ...entry, isPending: true });
  }
  await fleet.saveEntries(fleet.getEntries().map((entry) => ({ ...entry, isPending: true })));
  // Written last, so that a crash repeats the detection.
  await metadata.updateValues({ freeUsed, cursor: '' });
}
