import type { FastifyRequest } from 'fastify';
import { runInTransaction, type Queryable } from '../database/pool.ts';
import { HttpError } from '../errors.ts';

/** A transaction that holds the account's row lock. `freeUsed` is the value at its start. */
export type AccountTransaction = { client: Queryable; accountId: string; freeUsed: number };

/**
 * Runs one write of the signed-in account at a time, across all server processes. That makes each
 * read-then-write atomic, orders change numbers by commit, and excludes account deletion.
 */
export function runWithAccountLock<Result>(
  request: FastifyRequest,
  runQueries: (transaction: AccountTransaction) => Promise<Result>,
): Promise<Result> {
  const { accountId } = request.session;
  return runInTransaction(request.server.pool, async (client) => {
    const { rows } = await client.query<{ freeUsed: number }>({
      name: 'lock-account',
      text: `SELECT free_used AS "freeUsed" FROM accounts
             WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
      values: [accountId],
    });
    if (!rows[0]) throw new HttpError(401, 'unauthorized', 'The account was deleted');
    return runQueries({ client, accountId, freeUsed: rows[0].freeUsed });
  });
}
