import { HttpError } from '../errors.ts';
import type { AccountTransaction } from './account-lock.ts';
import { isSameJson } from './records.ts';

export type EditableKey = { kind: 'draft' | 'fleet'; id: string };

/** A draft or a fleet record. It is a tombstone when `record` is null. */
type Revision = { updatedAt: Date; record: object | null; isFinal?: boolean };

export async function findRevision(
  { client, accountId }: AccountTransaction,
  { kind, id }: EditableKey,
): Promise<Revision | undefined> {
  const { rows } = await client.query<Revision>({
    name: 'find-revision',
    text: `SELECT updated_at AS "updatedAt", record, is_final AS "isFinal" FROM editable_records
           WHERE id = $1 AND kind = $2 AND account_id = $3`,
    values: [id, kind, accountId],
  });
  return rows[0];
}

async function storeRevision(
  { client, accountId }: AccountTransaction,
  { kind, id }: EditableKey,
  { updatedAt, record, isFinal = false }: Revision,
): Promise<void> {
  await client.query({
    name: 'store-revision',
    text: `INSERT INTO editable_records (id, kind, account_id, updated_at, record, is_final)
           VALUES ($1, $2, $3, $4, $5, $6)
           ON CONFLICT (id, kind, account_id) DO UPDATE SET
             updated_at = excluded.updated_at, record = excluded.record,
             is_final = excluded.is_final, change_number = excluded.change_number`,
    values: [id, kind, accountId, updatedAt.toISOString(), record, isFinal],
  });
}

/** Returns the 409 that carries the stored record or its tombstone. */
export function createRevisionConflict({ kind, id }: EditableKey, stored: Revision): HttpError {
  const updatedAt = stored.updatedAt.toISOString();
  if (!stored.record) {
    return new HttpError(409, 'record_deleted', `Record ${id} was deleted at ${updatedAt}`, {
      tombstone: { id, updatedAt },
    });
  }
  return new HttpError(409, 'stale_write', `Record ${id} is stored with updatedAt ${updatedAt}`, {
    [kind === 'draft' ? 'shipment' : 'record']: stored.record,
  });
}

/** Stores `record`, or a tombstone for null, if it is the last write. Otherwise throws 409. */
export async function writeRevision(
  transaction: AccountTransaction,
  key: EditableKey,
  write: { updatedAt: string; record: object | null },
): Promise<void> {
  const updatedAt = new Date(write.updatedAt);
  const stored = await findRevision(transaction, key);
  if (!stored || (!stored.isFinal && updatedAt > stored.updatedAt)) {
    await storeRevision(transaction, key, { updatedAt, record: write.record });
  } else if (!isSameJson(stored.record, write.record)) {
    throw createRevisionConflict(key, stored);
  }
}

/** Replaces an issued shipment's draft with a tombstone that no later write can undo. */
export async function deleteIssuedDraft(
  transaction: AccountTransaction,
  { draftId, issuedAt }: { draftId: string; issuedAt: string },
): Promise<void> {
  const key: EditableKey = { kind: 'draft', id: draftId };
  const stored = await findRevision(transaction, key);
  if (stored?.isFinal) return;
  // The tombstone must be newer than the stored draft, also if a fast clock wrote that draft.
  const updatedAt = new Date(Math.max(Date.parse(issuedAt), Number(stored?.updatedAt ?? 0) + 1));
  await storeRevision(transaction, key, { updatedAt, record: null, isFinal: true });
}
