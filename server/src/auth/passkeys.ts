import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Static } from 'typebox';
import { queryRow } from '../database/pool.ts';
import { HttpError } from '../errors.ts';
import type { Passkey, PasskeyResponse, PasskeyChallenge } from './schemas.ts';
import { getUserEmail } from './users.ts';

type ChallengeResponse = Static<typeof PasskeyResponse>;
type Challenge = Static<typeof PasskeyChallenge>;

const CHALLENGE_LIFETIME = '5 minutes';
/** WebAuthn allows 1,023 bytes, here in base64url. A far longer id would not fit the index. */
const CREDENTIAL_ID_PATTERN = /^[\w-]{1,1364}$/;

function refusePasskey(cause?: unknown): never {
  const message = 'The credential failed verification';
  throw new HttpError(400, 'invalid_passkey', message, { field: 'credential' }, cause);
}

async function storeChallenge(
  pool: Pool,
  options: { challenge: string },
  userId: string | null,
): Promise<Challenge> {
  const { id } = await queryRow<{ id: string }>(
    pool,
    `INSERT INTO passkey_challenges (user_id, challenge, expires_at)
     VALUES ($1, $2, now() + $3::interval) RETURNING id`,
    [userId, options.challenge, CHALLENGE_LIFETIME],
  );
  return { challengeId: id, options };
}

/** Deletes the challenge and returns the values that the credential must match. */
async function consumeChallenge(app: FastifyInstance, challengeId: string, userId: string | null) {
  const { rows } = await app.pool.query<{ challenge: string }>(
    `DELETE FROM passkey_challenges
     WHERE id = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > now() RETURNING challenge`,
    [challengeId, userId],
  );
  if (!rows[0]) {
    throw new HttpError(400, 'invalid_passkey', 'challengeId is unknown, used or expired', {
      field: 'challengeId',
    });
  }
  return {
    expectedChallenge: rows[0].challenge,
    expectedOrigin: app.config.passkeys.origins,
    expectedRPID: app.config.passkeys.relyingPartyId,
  };
}

export async function startRegistration(app: FastifyInstance, userId: string): Promise<Challenge> {
  const email = await getUserEmail(app.pool, userId);
  const { rows: excludeCredentials } = await app.pool.query<{ id: string }>(
    'SELECT credential_id AS id FROM passkeys WHERE user_id = $1',
    [userId],
  );
  const options = await generateRegistrationOptions({
    rpName: 'Arriero',
    rpID: app.config.passkeys.relyingPartyId,
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    excludeCredentials,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(app.pool, options, userId);
}

export async function finishRegistration(
  app: FastifyInstance,
  userId: string,
  body: ChallengeResponse,
): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...(await consumeChallenge(app, body.challengeId, userId)),
    response: body.credential as RegistrationResponseJSON,
  }).catch(refusePasskey);
  if (!registrationInfo) refusePasskey();
  const { credential } = registrationInfo;
  if (!CREDENTIAL_ID_PATTERN.test(credential.id)) refusePasskey();
  const { rowCount } = await app.pool.query(
    `INSERT INTO passkeys (user_id, credential_id, public_key, counter)
     VALUES ($1, $2, $3, $4) ON CONFLICT (credential_id) DO NOTHING`,
    [userId, credential.id, credential.publicKey, credential.counter],
  );
  if (rowCount === 0) refusePasskey();
}

export async function startAuthentication(app: FastifyInstance): Promise<Challenge> {
  const options = await generateAuthenticationOptions({
    rpID: app.config.passkeys.relyingPartyId,
    userVerification: 'required',
  });
  return storeChallenge(app.pool, options, null);
}

/** Returns the id of the passkey's user. */
export async function finishAuthentication(
  app: FastifyInstance,
  body: ChallengeResponse,
): Promise<string> {
  const expectations = await consumeChallenge(app, body.challengeId, null);
  const response = body.credential as AuthenticationResponseJSON;
  if (typeof response.id !== 'string' || !CREDENTIAL_ID_PATTERN.test(response.id)) refusePasskey();
  const { rows } = await app.pool.query<{ userId: string; publicKey: Buffer; counter: string }>(
    `SELECT user_id AS "userId", public_key AS "publicKey", counter
     FROM passkeys WHERE credential_id = $1`,
    [response.id],
  );
  const passkey = rows[0] ?? refusePasskey();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations,
    response,
    credential: {
      id: response.id,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: Number(passkey.counter),
    },
  }).catch(refusePasskey);
  if (!verified) refusePasskey();
  // Matching the old counter keeps a cloned authenticator from passing in a concurrent request.
  const { rowCount } = await app.pool.query(
    `UPDATE passkeys SET counter = $3, last_used_at = now()
     WHERE credential_id = $1 AND counter = $2`,
    [response.id, passkey.counter, authenticationInfo.newCounter],
  );
  if (rowCount === 0) refusePasskey();
  return passkey.userId;
}

export async function listPasskeys(pool: Pool, userId: string): Promise<Static<typeof Passkey>[]> {
  const { rows } = await pool.query<{
    id: string;
    created_at: Date;
    last_used_at: Date | null;
  }>(
    `SELECT id, created_at, last_used_at FROM passkeys
     WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return rows.map((row) => ({
    id: row.id,
    createdAt: row.created_at.toISOString(),
    lastUsedAt: row.last_used_at?.toISOString(),
  }));
}

export async function deletePasskey(pool: Pool, userId: string, id: string): Promise<void> {
  const { rowCount } = await pool.query('DELETE FROM passkeys WHERE id = $1 AND user_id = $2', [
    id,
    userId,
  ]);
  if (rowCount === 0) throw new HttpError(404, 'not_found', 'The user has no passkey with this id');
}
