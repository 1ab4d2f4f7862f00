import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Queryable } from '../database/pool.ts';
import { HttpError } from '../errors.ts';

export type Session = { userId: string; accountId: string };

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the signed-in scope only. */
    session: Session;
  }
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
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
  const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  const { rows } = await request.server.pool.query<Session>(
    `SELECT users.id AS "userId", users.account_id AS "accountId"
     FROM sessions JOIN users ON users.id = sessions.user_id WHERE token_hash = $1`,
    [hashToken(token)],
  );
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'The bearer token is missing or expired');
  request.session = rows[0];
}
