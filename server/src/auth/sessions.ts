import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Queryable } from '../database/pool.ts';
import { HttpError } from '../errors.ts';

type Session = { userId: string; accountId: string };

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the signed-in scope only. */
    session: Session;
  }
}

export const SESSION_IDLE_TIMEOUT = '90 days';

/** `last_used_at` is rewritten at most this often, so that most requests only read. */
const LAST_USE_RESOLUTION = '1 day';

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function getTokenHash(request: FastifyRequest): Buffer {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError(401, 'unauthorized', 'The bearer token is missing');
  return hashToken(token);
}

export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    hashToken(token),
    userId,
  ]);
  return token;
}

export async function requireSession(request: FastifyRequest): Promise<void> {
  const { pool } = request.server;
  const tokenHash = getTokenHash(request);
  const { rows } = await pool.query<Session & { isLastUseStale: boolean }>({
    name: 'find-session',
    text: `SELECT users.id AS "userId", users.account_id AS "accountId",
             last_used_at < now() - interval '${LAST_USE_RESOLUTION}' AS "isLastUseStale"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND last_used_at > now() - interval '${SESSION_IDLE_TIMEOUT}'`,
    values: [tokenHash],
  });
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'The bearer token is unknown or expired');
  const { isLastUseStale, ...session } = rows[0];
  if (isLastUseStale) {
    await pool.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [tokenHash]);
  }
  request.session = session;
}

export async function deleteCurrentSession(request: FastifyRequest): Promise<void> {
  await request.server.pool.query('DELETE FROM sessions WHERE token_hash = $1', [
    getTokenHash(request),
  ]);
}

export async function deleteOtherSessions(request: FastifyRequest): Promise<void> {
  await request.server.pool.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [
    request.session.userId,
    getTokenHash(request),
  ]);
}
