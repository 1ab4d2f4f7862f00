import { beforeEach, describe, expect, test } from 'vitest';
import { createTestUser, type TestUser } from '../../test/app.ts';
import {
  createTestAuthenticator,
  registerPasskey,
  type Ceremony,
  type TestAuthenticator,
} from '../../test/authenticator.ts';
import { testEnvironment } from '../../test/config.ts';
import { setUpApp } from '../../test/suite.ts';
import { loadConfig } from '../config.ts';

const FINGERPRINT = Array(32).fill('FB').join(':');
const INVALID_CEREMONIES: Partial<Ceremony>[] = [
  { origin: 'https://other.example' },
  { relyingPartyId: 'other.example' },
  { challenge: 'YW5vdGhlciBjaGFsbGVuZ2U' },
  { isUserVerified: false },
];

const { passkeys, appleAppId, androidApp } = loadConfig({
  ...testEnvironment,
  APPLE_APP_ID: 'ABCDE12345.example.arriero',
  ANDROID_PACKAGE_NAME: 'example.arriero',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
const app = await setUpApp({ passkeys, appleAppId, androidApp });
let user: TestUser;
let authenticator: TestAuthenticator;

beforeEach(async () => {
  user = await createTestUser(app);
  authenticator = createTestAuthenticator();
  await registerPasskey(app, user.headers, authenticator);
});

async function answerChallenge(overrides: Partial<Ceremony> = {}) {
  const started = await app.inject({ method: 'POST', url: '/auth/passkey/options' });
  const { challengeId, options } = started.json();
  const credential = authenticator.getCredential({ challenge: options.challenge, ...overrides });
  return { challengeId, credential };
}

function postAnswer(body: object) {
  return app.inject({ method: 'POST', url: '/auth/passkey/verify', body });
}

async function signIn(overrides: Partial<Ceremony> = {}) {
  return postAnswer(await answerChallenge(overrides));
}

async function listPasskeys() {
  return (await app.inject({ url: '/me/passkeys', headers: user.headers })).json().passkeys;
}

describe('registration', () => {
  test.each(INVALID_CEREMONIES)('is refused with %j', async (overrides) => {
    const response = await registerPasskey(app, user.headers, undefined, overrides);
    expect(response.json().code).toBe('invalid_passkey');
    expect(await listPasskeys()).toHaveLength(1);
  });

  test.each([
    [1023, 204],
    [4000, 400],
  ])('with a credential id of %i bytes gets status %i', async (byteCount, expected) => {
    const response = await registerPasskey(app, user.headers, createTestAuthenticator(byteCount));
    expect(response.statusCode).toBe(expected);
  });

  test("cannot take over another user's credential", async () => {
    const otherUser = await createTestUser(app);
    expect((await registerPasskey(app, otherUser.headers, authenticator)).statusCode).toBe(400);
  });
});

describe('sign-in', () => {
  test("opens the session of the passkey's user", async () => {
    const headers = { authorization: `Bearer ${(await signIn()).json().token}` };
    expect((await app.inject({ url: '/me', headers })).json().email).toBe(user.email);
  });

  test('is recorded in the list', async () => {
    await signIn();
    expect(await listPasskeys()).toMatchObject([{ lastUsedAt: expect.any(String) }]);
  });

  test("accepts the Android app's origin", async () => {
    const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;
    expect((await signIn({ origin })).statusCode).toBe(200);
  });

  test.each(INVALID_CEREMONIES)('is refused with %j', async (overrides) => {
    expect((await signIn(overrides)).json().code).toBe('invalid_passkey');
  });

  test('refuses a counter that does not advance', async () => {
    const statusCodes = [];
    for (const counter of [5, 5, 4, 6]) statusCodes.push((await signIn({ counter })).statusCode);
    expect(statusCodes).toEqual([200, 400, 400, 200]);
  });

  test('refuses a replayed answer', async () => {
    const answer = await answerChallenge();
    await postAnswer(answer);
    expect((await postAnswer(answer)).json().field).toBe('challengeId');
  });

  test('refuses an expired challenge', async () => {
    const answer = await answerChallenge();
    await app.pool.query('UPDATE passkey_challenges SET expires_at = now()');
    expect((await postAnswer(answer)).json().field).toBe('challengeId');
  });

  test("refuses another key's signature", async () => {
    const { id } = authenticator.getCredential({ challenge: '' });
    authenticator = createTestAuthenticator();
    const { challengeId, credential } = await answerChallenge();
    const response = await postAnswer({
      challengeId,
      credential: { ...credential, id, rawId: id },
    });
    expect(response.statusCode).toBe(400);
  });

  test.each([{}, { id: 7 }, { id: '\0' }])(
    'refuses the malformed credential %j',
    async (credential) => {
      const response = await postAnswer({ ...(await answerChallenge()), credential });
      expect([response.statusCode, response.json().field]).toEqual([400, 'credential']);
    },
  );

  test('refuses a removed passkey', async () => {
    const [{ id }] = await listPasskeys();
    await app.inject({ method: 'DELETE', url: `/me/passkeys/${id}`, headers: user.headers });
    expect((await signIn()).statusCode).toBe(400);
  });
});

describe('association files', () => {
  test("Apple's names the app", async () => {
    const response = await app.inject('/.well-known/apple-app-site-association');
    expect(response.json()).toEqual({ webcredentials: { apps: ['ABCDE12345.example.arriero'] } });
  });

  test("Android's names the package and its certificate", async () => {
    const [statement] = (await app.inject('/.well-known/assetlinks.json')).json();
    expect(statement.relation).toContain('delegate_permission/common.get_login_creds');
    expect(statement.target).toEqual({
      namespace: 'android_app',
      package_name: 'example.arriero',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
