import { HttpError } from '../errors.ts';
import type { AccountTransaction } from '../sync/account-lock.ts';
import {
  createRevisionConflict,
  deleteIssuedDraft,
  findRevision,
  writeRevision,
  type EditableKey,
} from '../sync/editable-records.ts';
import { createInvariantError } from '../sync/records.ts';
import { assertInvariants, findConflict, mergeRejectedEvents } from './lifecycle.ts';
import { markPdfsReferenced } from './pdfs.ts';
import {
  assertNotForeign,
  findIssuedShipment,
  insertIssuedShipment,
  updateIssuedShipment,
} from './queries.ts';
import type { DraftShipment, IssuedShipment } from './record-schemas.ts';

const PDF_KEY_FIELDS = ['controlPdfKey', 'waybillPdfKey'] as const;

/** Stores a draft, or its tombstone when `record` is null. */
export async function writeDraft(
  transaction: AccountTransaction,
  id: string,
  write: { updatedAt: string; record: DraftShipment | null },
): Promise<void> {
  await assertNotForeign(transaction, id);
  const shipment = await findIssuedShipment(transaction, id);
  if (shipment) {
    const message = `Shipment ${id} is issued, and only a draft can be replaced or deleted`;
    throw new HttpError(409, 'already_issued', message, { shipment });
  }
  await writeRevision(transaction, { kind: 'draft', id }, write);
}

/** Throws 422 if a version lacks a PDF. A rejected event's PDFs are kept if they were uploaded. */
async function referencePdfs(
  transaction: AccountTransaction,
  { id, events, rejectedEvents }: IssuedShipment,
): Promise<void> {
  const pdfKeys = [...events, ...rejectedEvents].flatMap((event) =>
    PDF_KEY_FIELDS.map((keyField) => event[keyField]),
  );
  const storedKeys = await markPdfsReferenced(transaction, id, pdfKeys);
  for (const [index, event] of events.entries()) {
    const keyField = PDF_KEY_FIELDS.find((keyField) => !storedKeys.has(event[keyField]));
    if (keyField) {
      const message = `Upload the PDF ${event[keyField]} to /shipments/${id}/pdf first`;
      throw new HttpError(422, 'pdf_missing', message, { field: `events.${index}.${keyField}` });
    }
  }
}

async function createIssuedShipment(
  transaction: AccountTransaction,
  shipment: IssuedShipment,
): Promise<number> {
  const draftKey: EditableKey = { kind: 'draft', id: shipment.id };
  const draftWithSameId = await findRevision(transaction, draftKey);
  if (draftWithSameId) throw createRevisionConflict(draftKey, draftWithSameId);
  if (await findIssuedShipment(transaction, shipment.draftId)) {
    throw createInvariantError('draftId', 'must not be the id of an issued shipment');
  }
  await referencePdfs(transaction, shipment);
  const freeUsed = await insertIssuedShipment(transaction, shipment);
  if (freeUsed === undefined) {
    throw new HttpError(409, 'verify_token_taken', 'Another shipment has this verifyToken', {
      field: 'verifyToken',
    });
  }
  await deleteIssuedDraft(transaction, shipment);
  return freeUsed;
}

/** Publishes the versions of `upload` that are new, and returns the account's freeUsed. */
export async function writeIssuedShipment(
  transaction: AccountTransaction,
  upload: IssuedShipment,
): Promise<number> {
  await assertNotForeign(transaction, upload.id);
  const stored = await findIssuedShipment(transaction, upload.id);
  const conflict = findConflict(stored, upload);
  if (conflict) {
    const { code, message, field } = conflict;
    throw new HttpError(409, code, message, { field, shipment: stored });
  }

  const rejectedEvents = mergeRejectedEvents(stored?.rejectedEvents ?? [], upload.rejectedEvents);
  const shipment = { ...upload, rejectedEvents };
  assertInvariants(shipment);
  if (!stored) return createIssuedShipment(transaction, shipment);

  const hasNewEvents =
    shipment.events.length > stored.events.length ||
    rejectedEvents.length > stored.rejectedEvents.length;
  if (hasNewEvents) {
    await referencePdfs(transaction, shipment);
    await updateIssuedShipment(transaction, shipment);
  }
  return transaction.freeUsed;
}
