import { randomInt, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../errors.ts';
import { createKeyedHash } from './keyed-hash.ts';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export function normalizeEmail(email: string): string {
  return email.trim().normalize('NFC').toLowerCase();
}

function hashEmail(app: FastifyInstance, email: string): Buffer {
  return createKeyedHash(app.config.authSecret, 'email', email);
}

function hashCode(app: FastifyInstance, email: string, code: string): Buffer {
  return createKeyedHash(app.config.authSecret, 'code', email, code.replace(/\D/g, ''));
}

/** Replaces the address's previous code. */
export async function createEmailCode(app: FastifyInstance, email: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await app.pool.query(
    `INSERT INTO email_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [hashEmail(app, email), hashCode(app, email, code), CODE_LIFETIME_MINUTES],
  );
  return code;
}

/**
 * Throws unless `code` is the address's current code. The attempt is counted before the comparison
 * and only one DELETE can succeed, so concurrent requests gain neither guesses nor a second use.
 */
export async function consumeEmailCode(
  app: FastifyInstance,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = hashEmail(app, email);
  const { rows } = await app.pool.query<{ codeHash: Buffer; attemptCount: number }>(
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > now()
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [emailHash],
  );
  const stored = rows[0];
  if (stored && stored.attemptCount > MAX_CODE_ATTEMPTS) {
    throw new HttpError(
      429,
      'too_many_attempts',
      `The code is locked after ${MAX_CODE_ATTEMPTS} attempts; request a new one`,
    );
  }
  if (stored && timingSafeEqual(stored.codeHash, hashCode(app, email, code))) {
    const { rowCount } = await app.pool.query(
      'DELETE FROM email_codes WHERE email_hash = $1 AND code_hash = $2',
      [emailHash, stored.codeHash],
    );
    if (rowCount === 1) return;
  }
  throw new HttpError(400, 'invalid_code', 'Code invalid or expired', { field: 'code' });
}
