import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createWrongCode, REFUSED_ADDRESS, startTestInbox } from '../../test/inbox.ts';
import { setUpApp, setUpInbox } from '../../test/suite.ts';
import { buildApp } from '../app.ts';
import type { Config } from '../config.ts';
import { MAX_CODE_ATTEMPTS } from './email-codes.ts';

const inbox = await setUpInbox();
const app = await setUpApp({ smtpUrl: inbox.url });
let email: string;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await app.pool.query('TRUNCATE auth_rate_limits');
});

async function buildSecondInstance(overrides: Partial<Config> = {}) {
  const instance = await buildApp({ config: { ...app.config, ...overrides }, pool: app.pool });
  onTestFinished(() => instance.close());
  return instance;
}

function postCodeRequest(body: object, instance = app, options: InjectOptions = {}) {
  return instance.inject({ method: 'POST', url: '/auth/code', body, ...options });
}

function verifyCode(code: unknown, instance = app) {
  return instance.inject({ method: 'POST', url: '/auth/verify', body: { email, code } });
}

async function getProfile(headers: { authorization: string }) {
  return (await app.inject({ url: '/me', headers })).json();
}

describe('signing in', () => {
  test('the first code creates an account on the free plan', async () => {
    expect(await getProfile(await inbox.signIn(app, email))).toMatchObject({
      email,
      plan: 'free',
      freeUsed: 0,
      publicUrl: 'https://arriero.example',
    });
  });

  test('case and surrounding spaces in the address lead to the same account', async () => {
    const first = await getProfile(await inbox.signIn(app, email));
    const second = await getProfile(await inbox.signIn(app, ` ${email.toUpperCase()} `));
    expect(second.accountId).toBe(first.accountId);
  });

  test('a code pasted with a space is accepted', async () => {
    const code = await inbox.requestCode(app, email);
    expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).statusCode).toBe(200);
  });

  test('the mail is in the requested language', async () => {
    await postCodeRequest({ email, language: 'en' });
    expect(inbox.messages.at(-1)?.source).toMatch(/Subject: \d{6} is your Arriero code/);
  });

  test.each(['', 'ana', 'ana@gmail', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b'])(
    'the address %j is refused by name',
    async (address) => {
      const response = await postCodeRequest({ email: address });
      expect([response.statusCode, response.json().field]).toEqual([400, 'email']);
    },
  );

  test('an address that the mail server refuses is reported at the field', async () => {
    const response = await postCodeRequest({ email: REFUSED_ADDRESS });
    expect(response.json()).toMatchObject({ code: 'invalid_email', field: 'email' });
  });

  test('a stopped mail server gives 503', async () => {
    const stoppedInbox = await startTestInbox();
    await stoppedInbox.stop();
    const instance = await buildSecondInstance({ smtpUrl: stoppedInbox.url, logLevel: 'silent' });
    const response = await postCodeRequest({ email }, instance);
    expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
  });

  test('the answers do not reveal whether an address has an account', async () => {
    async function collectAnswers() {
      const withoutCode = await verifyCode('000000');
      const codeRequest = await postCodeRequest({ email });
      const wrongCode = await verifyCode(createWrongCode(await inbox.requestCode(app, email)));
      return [withoutCode, codeRequest, wrongCode].map(({ statusCode, body }) => [
        statusCode,
        body,
      ]);
    }
    const withoutAccount = await collectAnswers();
    await inbox.signIn(app, email);
    expect(await collectAnswers()).toEqual(withoutAccount);
  });
});

describe('a code', () => {
  test('works once, even for concurrent requests to two instances', async () => {
    const instances = [app, await buildSecondInstance()];
    const code = await inbox.requestCode(app, email);
    const responses = await Promise.all(
      [...instances, ...instances].map((i) => verifyCode(code, i)),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400]);
  });

  test('allows five guesses in all, even for concurrent requests to two instances', async () => {
    const instances = [app, await buildSecondInstance()];
    const code = await inbox.requestCode(app, email);
    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        verifyCode(createWrongCode(code, index + 1), instances[index % 2]),
      ),
    );
    const comparedGuesses = responses.filter((response) => response.json().code === 'invalid_code');
    expect(comparedGuesses).toHaveLength(MAX_CODE_ATTEMPTS);
    expect((await verifyCode(code)).json().code).toBe('too_many_attempts');
  });

  test('is accepted at the fifth attempt', async () => {
    const code = await inbox.requestCode(app, email);
    for (let offset = 1; offset < 5; offset++) await verifyCode(createWrongCode(code, offset));
    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  test('expires after ten minutes', async () => {
    const code = await inbox.requestCode(app, email);
    await app.pool.query(`UPDATE email_codes SET expires_at = expires_at - interval '10 minutes'`);
    expect((await verifyCode(code)).json().code).toBe('invalid_code');
  });

  test('does not work for another address', async () => {
    const code = await inbox.requestCode(app, 'other@example.com');
    expect((await verifyCode(code)).json().code).toBe('invalid_code');
  });

  test('cannot be checked without the secret', async () => {
    const code = await inbox.requestCode(app, email);
    const instance = await buildSecondInstance({ authSecret: 'x'.repeat(32) });
    expect((await verifyCode(code, instance)).statusCode).toBe(400);
  });
});

describe('rate limits', () => {
  const hourlyLimits = { codesPerAddress: 2, codesPerIp: 1, signInsPerIp: 1 };

  async function requestCodesFrom(instance: FastifyInstance, clients: InjectOptions[]) {
    const statusCodes = [];
    for (const [index, client] of clients.entries()) {
      const response = await postCodeRequest({ email: `${index}${email}` }, instance, client);
      statusCodes.push(response.statusCode);
    }
    return statusCodes;
  }

  async function countSentCodes(instances: FastifyInstance[]): Promise<number> {
    const responses = await Promise.all(
      Array.from({ length: 8 }, (_, index) =>
        postCodeRequest({ email }, instances[index % instances.length]),
      ),
    );
    return responses.filter(({ statusCode }) => statusCode === 204).length;
  }

  test('two instances share the hourly limit of an address', async () => {
    expect(await countSentCodes([app, await buildSecondInstance()])).toBe(5);
  });

  test('an address gets three hourly limits in a day', async () => {
    const sentCounts = [];
    for (let hour = 0; hour < 4; hour++) {
      sentCounts.push(await countSentCodes([app]));
      await app.pool.query(`UPDATE auth_rate_limits SET expires_at = expires_at - interval '1 h'`);
    }
    expect(sentCounts).toEqual([5, 5, 5, 0]);
  });

  test('an IPv4 address and an IPv6 /64 prefix each have one limit', async () => {
    const addresses = ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2', '2001:db8::1', '2001:db8::2'];
    const clients = addresses.map((remoteAddress) => ({ remoteAddress }));
    const instance = await buildSecondInstance({ hourlyLimits });
    expect(await requestCodesFrom(instance, clients)).toEqual([204, 429, 204, 204, 429]);
  });

  test.each([
    { trustedProxies: [], expected: [204, 429] },
    { trustedProxies: ['127.0.0.1'], expected: [204, 204] },
  ])('X-Forwarded-For with trusted proxies $trustedProxies', async (row) => {
    const instance = await buildSecondInstance({
      hourlyLimits,
      trustedProxies: row.trustedProxies,
    });
    const clients = ['192.0.2.1', '192.0.2.2'].map((ip) => ({
      headers: { 'x-forwarded-for': ip },
    }));
    expect(await requestCodesFrom(instance, clients)).toEqual(row.expected);
  });

  test('guesses from one IP are limited whatever the address', async () => {
    const instance = await buildSecondInstance({ hourlyLimits });
    await verifyCode('000000', instance);
    expect((await verifyCode('000000', instance)).statusCode).toBe(429);
  });
});
