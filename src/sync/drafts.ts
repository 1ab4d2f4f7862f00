import { isLaterEdit, type Tombstone } from '@/domain/merge';
import { getShipment } from '@/storage/formats';
import type { Replica } from './replica';

// The id of an issued draft is closed for good. When another phone issued it, this phone's later
// edits go to a copy, while an open wizard keeps using the original id.

/** Returns the id under which the draft that was opened as `id` is stored now. */
export function resolveDraftId(replica: Replica, id: string): string {
  const copyId = replica.draftCopyIds.get(id);
  return copyId ? resolveDraftId(replica, copyId) : id;
}

/** Like `resolveDraftId`, but redirects an issued draft to a new id. */
export function resolveWritableDraftId(replica: Replica, id: string): string {
  const currentId = resolveDraftId(replica, id);
  if (!replica.shipments.getIssuedId(currentId)) return currentId;
  const copyId = replica.services.crypto.createUuid();
  replica.draftCopyIds.set(currentId, copyId);
  return copyId;
}

/** Copies an unsent edit that is later than `issue`, the draft's deletion by another phone's issue. */
export async function preserveLaterEdit(replica: Replica, issue: Tombstone) {
  const draft = getShipment(replica.shipments.getPendingEntry(issue.id));
  if (!draft || !isLaterEdit(draft, issue) || replica.draftCopyIds.has(draft.id)) return;
  const record = { ...draft, id: replica.services.crypto.createUuid() };
  await replica.shipments.saveEntry({ record, isPending: true, uploadedVersion: 0 });
  replica.draftCopyIds.set(draft.id, record.id);
}
