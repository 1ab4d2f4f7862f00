import type { Queryable } from '../database/pool.ts';
import type { PublicSummary } from '../shipments/public-summary.ts';
import { VERIFY_TOKEN_PATTERN } from '../shipments/record-schemas.ts';

type ControlDocumentRow = {
  isExpired: boolean;
  number: string;
  etag: string;
  /** Null when the document has expired or `ifNoneMatch` lists its ETag. */
  content: Buffer | null;
};

type SummaryRow = { isExpired: boolean; summary: PublicSummary };

export async function findControlDocument(
  database: Queryable,
  token: string,
  ifNoneMatch: string,
): Promise<ControlDocumentRow | undefined> {
  if (!VERIFY_TOKEN_PATTERN.test(token)) return undefined;
  const { rows } = await database.query<ControlDocumentRow>({
    name: 'find-control-document',
    text: `SELECT retained_until <= now() AS "isExpired", number, etag, (
             SELECT content FROM pdfs
             WHERE pdfs.account_id = shipments.account_id AND shipment_id = shipments.id
               AND sha256 = control_pdf_sha256 AND retained_until > now() AND strpos($2, etag) = 0
           )
           FROM shipments, LATERAL (SELECT '"' || encode(control_pdf_sha256, 'hex') || '"') AS etags (etag)
           WHERE verify_token = $1`,
    values: [token, ifNoneMatch],
  });
  return rows[0];
}

export async function findPublicSummary(
  database: Queryable,
  token: string,
): Promise<SummaryRow | undefined> {
  if (!VERIFY_TOKEN_PATTERN.test(token)) return undefined;
  const { rows } = await database.query<SummaryRow>({
    name: 'find-public-summary',
    text: `SELECT retained_until <= now() AS "isExpired", public_summary AS summary
           FROM shipments WHERE verify_token = $1`,
    values: [token],
  });
  return rows[0];
}
