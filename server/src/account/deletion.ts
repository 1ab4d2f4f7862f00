import type { Pool } from 'pg';
import { SESSION_IDLE_TIMEOUT } from '../auth/sessions.ts';
import { runInTransaction } from '../database/pool.ts';
import { deleteAccountContent, purgeExpiredDocuments } from '../shipments/retention.ts';

/**
 * Deletes everything but the issued documents and the account row that they refer to. With its
 * users gone nobody can sign in to that account, and their addresses are free for new ones.
 */
export function deleteAccount(pool: Pool, accountId: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await client.query('UPDATE accounts SET deleted_at = now() WHERE id = $1', [accountId]);
    await deleteAccountContent(client, accountId);
    await client.query('DELETE FROM subscriptions WHERE account_id = $1', [accountId]);
    await client.query('DELETE FROM users WHERE account_id = $1', [accountId]);
  });
}

/** Returns the number of deleted rows of each kind. */
export async function purgeExpiredData(pool: Pool) {
  async function deleteRows(tableAndCondition: string): Promise<number> {
    return (await pool.query(`DELETE FROM ${tableAndCondition}`)).rowCount ?? 0;
  }
  return {
    ...(await purgeExpiredDocuments(pool)),
    accountCount: await deleteRows(
      `accounts WHERE deleted_at IS NOT NULL
       AND NOT EXISTS (SELECT FROM shipments WHERE account_id = accounts.id)`,
    ),
    sessionCount: await deleteRows(
      `sessions WHERE last_used_at <= now() - interval '${SESSION_IDLE_TIMEOUT}'`,
    ),
    emailCodeCount: await deleteRows('email_codes WHERE expires_at <= now()'),
    passkeyChallengeCount: await deleteRows('passkey_challenges WHERE expires_at <= now()'),
    rateLimitCount: await deleteRows('auth_rate_limits WHERE expires_at <= now()'),
  };
}
