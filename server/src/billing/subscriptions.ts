import type { Pool } from 'pg';
import { Type, type Static } from 'typebox';
import { queryRow, runInTransaction, type Queryable } from '../database/pool.ts';
import { HttpError } from '../errors.ts';
import { createEnum, DateTime } from '../schemas.ts';
import type { Purchase } from './receipts.ts';

export const PlanStatus = Type.Object({
  plan: createEnum(['free', 'paid']),
  planExpiresAt: Type.Optional(DateTime),
});

/** The `store` of the plans that the operator records with `npm run set-plan`. */
const INVOICE_STORE = 'invoice';

export async function getPlanStatus(
  database: Queryable,
  accountId: string,
): Promise<Static<typeof PlanStatus>> {
  const { isPaid, expiresAt } = await queryRow<{ isPaid: boolean; expiresAt: Date | null }>(
    database,
    `SELECT count(*) > 0 AS "isPaid", nullif(max(expires_at), 'infinity') AS "expiresAt"
     FROM subscriptions WHERE account_id = $1 AND expires_at > now()`,
    [accountId],
  );
  return { plan: isPaid ? 'paid' : 'free', planExpiresAt: expiresAt?.toISOString() };
}

/** Binds a purchase to its first account. An older receipt never shortens the plan. */
export function recordPurchase(
  pool: Pool,
  { accountId, store, purchase }: { accountId: string; store: string; purchase: Purchase },
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      `INSERT INTO subscriptions AS stored (store, purchase_id, account_id, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (store, purchase_id) DO UPDATE
       SET expires_at = greatest(stored.expires_at, excluded.expires_at)
       WHERE stored.account_id = excluded.account_id`,
      [store, purchase.purchaseId, accountId, purchase.expiresAt],
    );
    if (rowCount === 0) {
      throw new HttpError(409, 'receipt_in_use', 'The purchase belongs to another account', {
        field: 'data',
      });
    }
    if (purchase.replacedPurchaseId) {
      await client.query(
        'UPDATE subscriptions SET expires_at = now() WHERE store = $1 AND purchase_id = $2',
        [store, purchase.replacedPurchaseId],
      );
    }
  });
}

/** `expiresAt` is a PostgreSQL timestamp, or `infinity`, or `-infinity` to end the plan. */
export async function setInvoicedPlan(
  database: Queryable,
  accountId: string,
  expiresAt: string,
): Promise<void> {
  await database.query(
    `INSERT INTO subscriptions (store, purchase_id, account_id, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (store, purchase_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [INVOICE_STORE, accountId, accountId, expiresAt],
  );
}
