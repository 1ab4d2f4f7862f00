import type { Pool } from 'pg';
import type { Queryable } from '../database/pool.ts';
import type { IssuedShipment } from './record-schemas.ts';

const PURGE_BATCH_SIZE = 500;

/** Returns the instant one year after the later of the last event and the expected delivery. */
export function getRetentionEnd({ events, expectedDeliveryDate }: IssuedShipment): Date {
  const times = [`${expectedDeliveryDate}T24:00:00Z`, ...events.map((event) => event.occurredAt)];
  const retentionEnd = new Date(Math.max(...times.map(Date.parse)));
  retentionEnd.setUTCFullYear(retentionEnd.getUTCFullYear() + 1);
  return retentionEnd;
}

/**
 * Deletes the account's drafts, fleet, tombstones, number blocks and unreferenced PDFs. Issued
 * documents stay. Call it in the transaction that sets accounts.deleted_at: the row lock then
 * makes each concurrent write either commit before the deletion or fail after it.
 */
export async function deleteAccountContent(client: Queryable, accountId: string): Promise<void> {
  await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
  await client.query('DELETE FROM editable_records WHERE account_id = $1', [accountId]);
  await client.query('DELETE FROM number_blocks WHERE account_id = $1', [accountId]);
  await client.query('DELETE FROM pdfs WHERE account_id = $1 AND NOT is_referenced', [accountId]);
}

async function purgeShipmentBatch(pool: Pool): Promise<number> {
  const { rowCount } = await pool.query(
    `WITH purged AS (
       DELETE FROM shipments WHERE id IN (
         SELECT shipments.id FROM accounts JOIN shipments ON account_id = accounts.id
         WHERE deleted_at IS NOT NULL AND retained_until <= now() LIMIT $1
       ) RETURNING id, account_id
     ), purged_pdfs AS (
       DELETE FROM pdfs USING purged
       WHERE pdfs.account_id = purged.account_id AND shipment_id = purged.id
     )
     SELECT FROM purged`,
    [PURGE_BATCH_SIZE],
  );
  return rowCount ?? 0;
}

/** Deletes deleted accounts' documents past retention, and unreferenced PDFs after 30 days. */
export async function purgeExpiredDocuments(
  pool: Pool,
): Promise<{ shipmentCount: number; unreferencedPdfCount: number }> {
  let shipmentCount = 0;
  let batchCount;
  do {
    batchCount = await purgeShipmentBatch(pool);
    shipmentCount += batchCount;
  } while (batchCount > 0);

  // A locked row is being referenced or uploaded again. Waiting for it could deadlock.
  const { rowCount } = await pool.query(
    `DELETE FROM pdfs WHERE (account_id, shipment_id, sha256) IN (
       SELECT account_id, shipment_id, sha256 FROM pdfs
       WHERE NOT is_referenced AND uploaded_at < now() - interval '30 days'
       FOR UPDATE SKIP LOCKED
     )`,
  );
  return { shipmentCount, unreferencedPdfCount: rowCount ?? 0 };
}
