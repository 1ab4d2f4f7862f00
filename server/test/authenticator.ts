import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { FastifyInstance } from 'fastify';
import { testConfig } from './config.ts';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };

export type Ceremony = {
  challenge: string;
  origin?: string;
  relyingPartyId?: string;
  counter?: number;
  isUserVerified?: boolean;
};

export type TestAuthenticator = ReturnType<typeof createTestAuthenticator>;

function encodeClientData(type: string, { challenge, origin = testConfig.publicUrl }: Ceremony) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeAuthenticatorData(ceremony: Ceremony, extraFlags = 0): Buffer {
  const { relyingPartyId = testConfig.passkeys.relyingPartyId, isUserVerified = true } = ceremony;
  const flagsAndCounter = Buffer.alloc(5);
  flagsAndCounter[0] = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
  flagsAndCounter.writeUInt32BE(ceremony.counter ?? 0, 1);
  return Buffer.concat([hash('sha256', relyingPartyId, 'buffer'), flagsAndCounter]);
}

/** A software WebAuthn authenticator with one ES256 credential. */
export function createTestAuthenticator(credentialIdLength = 16) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  const coseKey = new Map<number, number | Uint8Array>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, 'base64url')],
    [-3, Buffer.from(y, 'base64url')],
  ]);
  const credentialId = randomBytes(credentialIdLength);

  function wrapResponse(fields: Record<string, Uint8Array>) {
    const id = credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(fields).map(([key, bytes]) => [key, Buffer.from(bytes).toString('base64url')]),
    );
    return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
  }

  return {
    createCredential(ceremony: Ceremony) {
      const authData = Buffer.concat([
        encodeAuthenticatorData(ceremony, FLAGS.hasCredentialData),
        Buffer.alloc(16),
        Buffer.of(credentialIdLength >> 8, credentialIdLength & 0xff),
        credentialId,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = { fmt: 'none', attStmt: new Map<string, string>(), authData };
      return wrapResponse({
        clientDataJSON: encodeClientData('webauthn.create', ceremony),
        attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
      });
    },
    getCredential(ceremony: Ceremony) {
      const clientDataJSON = encodeClientData('webauthn.get', ceremony);
      const authenticatorData = encodeAuthenticatorData(ceremony);
      const signed = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
      return wrapResponse({
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signed, privateKey),
      });
    },
  };
}

export async function registerPasskey(
  app: FastifyInstance,
  headers: { authorization: string },
  authenticator = createTestAuthenticator(),
  overrides: Partial<Ceremony> = {},
) {
  const started = await app.inject({ method: 'POST', url: '/me/passkeys/options', headers });
  const { challengeId, options } = started.json();
  const credential = authenticator.createCredential({ challenge: options.challenge, ...overrides });
  return app.inject({
    method: 'POST',
    url: '/me/passkeys',
    headers,
    body: { challengeId, credential },
  });
}
