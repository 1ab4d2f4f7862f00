import { hash } from 'node:crypto';
import type { Queryable } from '../database/pool.ts';
import type { AccountTransaction } from '../sync/account-lock.ts';

export const MAX_UNREFERENCED_PDF_COUNT = 1000;
export const MAX_UNREFERENCED_PDF_BYTES = 250_000_000;

export function hasPdfHeader(body: unknown): body is Buffer {
  return Buffer.isBuffer(body) && body.toString('latin1', 0, 5) === '%PDF-';
}

/**
 * Keeps the account within its limits by deleting the oldest unreferenced PDFs. Refusing new ones
 * instead would lock out a phone whose earlier uploads were interrupted. A phone still has an
 * evicted file, and uploads it again when its record is refused with pdf_missing.
 */
async function evictUnreferencedPdfs({ client, accountId }: AccountTransaction): Promise<void> {
  await client.query({
    name: 'evict-unreferenced-pdfs',
    text: `DELETE FROM pdfs WHERE account_id = $1 AND NOT is_referenced AND uploaded_at <= (
             SELECT max(uploaded_at) FROM (
               SELECT uploaded_at, count(*) OVER newer_rows AS file_count,
                 sum(octet_length(content)) OVER newer_rows AS byte_count
               FROM pdfs WHERE account_id = $1 AND NOT is_referenced
               WINDOW newer_rows AS (ORDER BY uploaded_at DESC)
             ) AS totals WHERE file_count > $2 OR byte_count > $3
           )`,
    values: [accountId, MAX_UNREFERENCED_PDF_COUNT, MAX_UNREFERENCED_PDF_BYTES],
  });
}

/** Stores the file unless it is stored already, and returns its key. */
export async function storePdf(
  transaction: AccountTransaction,
  shipmentId: string,
  content: Buffer,
): Promise<string> {
  const pdfKey = hash('sha256', content);
  await transaction.client.query({
    name: 'store-pdf',
    text: `INSERT INTO pdfs (account_id, shipment_id, sha256, content)
           VALUES ($1, $2, decode($3, 'hex'), $4)
           ON CONFLICT (account_id, shipment_id, sha256)
           DO UPDATE SET uploaded_at = excluded.uploaded_at WHERE NOT pdfs.is_referenced`,
    values: [transaction.accountId, shipmentId, pdfKey, content],
  });
  await evictUnreferencedPdfs(transaction);
  return pdfKey;
}

/** Exempts the files from eviction and purging, and returns the keys of those that are stored. */
export async function markPdfsReferenced(
  { client, accountId }: AccountTransaction,
  shipmentId: string,
  pdfKeys: string[],
): Promise<Set<string>> {
  const { rows } = await client.query<{ pdfKey: string }>({
    name: 'mark-pdfs-referenced',
    text: `UPDATE pdfs SET is_referenced = true
           WHERE account_id = $1 AND shipment_id = $2 AND encode(sha256, 'hex') = ANY ($3)
           RETURNING encode(sha256, 'hex') AS "pdfKey"`,
    values: [accountId, shipmentId, pdfKeys],
  });
  return new Set(rows.map((row) => row.pdfKey));
}

export async function findPdf(
  database: Queryable,
  { accountId, shipmentId, pdfKey }: { accountId: string; shipmentId: string; pdfKey: string },
): Promise<Buffer | undefined> {
  const { rows } = await database.query<{ content: Buffer }>({
    name: 'find-pdf',
    text: `SELECT content FROM pdfs
           WHERE account_id = $1 AND shipment_id = $2 AND sha256 = decode($3, 'hex')`,
    values: [accountId, shipmentId, pdfKey],
  });
  return rows[0]?.content;
}
