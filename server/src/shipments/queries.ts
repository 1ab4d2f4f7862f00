import { HttpError } from '../errors.ts';
import type { AccountTransaction } from '../sync/account-lock.ts';
import { createPublicSummary } from './public-summary.ts';
import type { IssuedShipment } from './record-schemas.ts';
import { getRetentionEnd } from './retention.ts';
import { getCalendarDate } from './time.ts';

/** Throws 404 if `id` is another account's shipment, draft or tombstone. */
export async function assertNotForeign(
  { client, accountId }: AccountTransaction,
  id: string,
): Promise<void> {
  const { rows } = await client.query<{ accountId: string }>({
    name: 'find-shipment-owners',
    text: `SELECT account_id AS "accountId" FROM shipments WHERE id = $1
           UNION ALL
           SELECT account_id FROM editable_records WHERE id = $1::text AND kind = 'draft'`,
    values: [id],
  });
  // An account can hold a tombstone for any id by naming it as a draftId. That must not lock the
  // owner out, so one row of its own is enough.
  if (rows.length > 0 && rows.every((row) => row.accountId !== accountId)) {
    throw new HttpError(404, 'not_found', `The account has no shipment ${id}`);
  }
}

export async function findIssuedShipment(
  { client, accountId }: AccountTransaction,
  id: string,
): Promise<IssuedShipment | undefined> {
  const { rows } = await client.query<{ record: IssuedShipment }>({
    name: 'find-issued-shipment',
    text: 'SELECT record FROM shipments WHERE id = $1 AND account_id = $2',
    values: [id, accountId],
  });
  return rows[0]?.record;
}

/** Returns the values of the columns that change with each version. */
function getVersionValues(shipment: IssuedShipment) {
  return [
    shipment,
    shipment.events.at(-1)?.controlPdfKey,
    createPublicSummary(shipment),
    getRetentionEnd(shipment),
  ];
}

/** Inserts and counts the shipment. Returns freeUsed, or undefined if its token or id is taken. */
export async function insertIssuedShipment(
  { client, accountId }: AccountTransaction,
  shipment: IssuedShipment,
): Promise<number | undefined> {
  const { id, verifyToken, number, issuedAt, timeZone } = shipment;
  const issuedOn = getCalendarDate(issuedAt, timeZone);
  const { rows } = await client.query<{ freeUsed: number }>({
    name: 'insert-issued-shipment',
    text: `WITH inserted AS (
             INSERT INTO shipments (id, account_id, verify_token, number, issued_on,
               record, control_pdf_sha256, public_summary, retained_until)
             VALUES ($1, $2, $3, $4, $5, $6, decode($7, 'hex'), $8, $9)
             ON CONFLICT DO NOTHING RETURNING id
           )
           UPDATE accounts SET free_used = free_used + 1
           WHERE id = $2 AND EXISTS (SELECT FROM inserted) RETURNING free_used AS "freeUsed"`,
    values: [id, accountId, verifyToken, number, issuedOn, ...getVersionValues(shipment)],
  });
  return rows[0]?.freeUsed;
}

export async function updateIssuedShipment(
  { client }: AccountTransaction,
  shipment: IssuedShipment,
): Promise<void> {
  await client.query({
    name: 'update-issued-shipment',
    text: `UPDATE shipments SET record = $2, control_pdf_sha256 = decode($3, 'hex'),
             public_summary = $4, retained_until = $5, change_number = DEFAULT
           WHERE id = $1`,
    values: [shipment.id, ...getVersionValues(shipment)],
  });
}
