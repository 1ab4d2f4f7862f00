import type { Pool } from 'pg';
import { queryRow, runInTransaction } from '../database/pool.ts';

/** Returns the id of the address's user. A new address gets a user and an account of its own. */
export function findOrCreateUser(pool: Pool, email: string): Promise<string> {
  return runInTransaction(pool, async (client) => {
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    const { rows } = await client.query<{ id: string }>('SELECT id FROM users WHERE email = $1', [
      email,
    ]);
    const user =
      rows[0] ??
      (await queryRow<{ id: string }>(
        client,
        `WITH account AS (INSERT INTO accounts DEFAULT VALUES RETURNING id)
         INSERT INTO users (account_id, email) SELECT id, $1 FROM account RETURNING id`,
        [email],
      ));
    return user.id;
  });
}

export async function getUserEmail(pool: Pool, userId: string): Promise<string> {
  const user = await queryRow<{ email: string }>(pool, 'SELECT email FROM users WHERE id = $1', [
    userId,
  ]);
  return user.email;
}
