import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestUser } from '../test/app.ts';
import { REFUSED_ADDRESS, startTestInbox } from '../test/inbox.ts';
import { setUpApp } from '../test/suite.ts';
import { buildApp, type AppOptions } from './app.ts';
import { createPool, runInTransaction } from './database/pool.ts';

const app = await setUpApp();
const user = await createTestUser(app);

async function buildInstance(options: Partial<AppOptions>) {
  const instance = await buildApp({ config: app.config, pool: app.pool, ...options });
  onTestFinished(() => instance.close());
  return instance;
}

describe('a bad request', () => {
  const email = 'ana@example.com';

  test.each([
    [{ email }, 'code', 'code is required'],
    [{ email, code: 123456 }, 'code', 'code must be string'],
    [{ email, code: '12345' }, 'code', 'code has an invalid format'],
    [{ email: [email], code: '123456' }, 'email', 'email must be string'],
    [{ email, code: '123456', role: 'admin' }, 'role', 'role is not a known field'],
    [[], 'body', 'body must be object'],
  ])('with body %j names the field', async (body, field, message) => {
    const response = await app.inject({ method: 'POST', url: '/auth/verify', body });
    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({ code: 'invalid_request', field, message });
  });

  test.each([
    ['malformed JSON', 'application/json', '{"email":', 400],
    ['an oversized body', 'application/json', 'x'.repeat(2_000_000), 413],
    ['another media type', 'application/xml', '<email/>', 415],
  ])('with %s names the body', async (_name, contentType, body, statusCode) => {
    const headers = { 'content-type': contentType };
    const response = await app.inject({ method: 'POST', url: '/auth/code', headers, body });
    expect([response.statusCode, response.json().field]).toEqual([statusCode, 'body']);
  });

  test.each([
    ['/unknown', 404, 'not_found'],
    ['/deca/%E0%A4%A', 400, 'invalid_request'],
  ])('to %s has the usual error body', async (url, statusCode, code) => {
    const response = await app.inject(url);
    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  });
});

test.each(['/health', '/me', '/unknown'])('%s has the security headers', async (url) => {
  expect((await app.inject(url)).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test('logs name the route and hold no token, code or personal data', async () => {
  const inbox = await startTestInbox();
  onTestFinished(inbox.stop);
  const lines: string[] = [];
  const instance = await buildInstance({
    config: { ...app.config, smtpUrl: inbox.url, logLevel: 'debug' },
    logStream: { write: (line) => lines.push(line) },
  });
  instance.get('/failing-query', () => app.pool.query('SELECT $1::uuid', ['Marta Ibáñez']));

  const code = await inbox.requestCode(instance, user.email);
  const verifyToken = 'k3Jx9QpV2mB7tLw0ZrYc4A';
  const { headers } = user;
  await instance.inject({ method: 'POST', url: '/auth/verify', body: { email: 'a@b.es', code } });
  await instance.inject({ method: 'POST', url: '/auth/code', body: { email: REFUSED_ADDRESS } });
  for (const url of [
    `/deca/${verifyToken}`,
    `/verify/${verifyToken}/extra`,
    `/verify/${verifyToken}%`,
    '/postal?town=Valdepeñas',
    '/failing-query',
  ]) {
    await instance.inject({ url, headers, remoteAddress: '192.0.2.77' });
  }

  const log = lines.join('');
  expect(log).toContain('"route":"/failing-query"');
  expect(log).toContain('invalid input syntax for type uuid');
  const secrets = [
    verifyToken,
    headers.authorization.slice(7),
    `\\b${code}\\b`,
    '@\\w+\\.(com|es)',
  ];
  expect(log).not.toMatch(new RegExp([...secrets, 'Marta', 'Valdep', '192.0.2.77'].join('|')));
});

describe('lost database connections', () => {
  test('the pool replaces idle and checked-out connections', async () => {
    const pool = createPool(app.config.databaseUrl, { application_name: 'interrupted' });
    onTestFinished(() => pool.end());
    const transaction = runInTransaction(pool, async (client) => {
      await pool.query('SELECT 1');
      await app.pool.query(
        `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
         WHERE application_name = 'interrupted' AND datname = current_database()`,
      );
      await vi.waitUntil(() => pool.idleCount === 0, 30_000);
      await client.query('SELECT 1');
    });
    await expect(transaction).rejects.toThrow();
    expect((await (await buildInstance({ pool })).inject('/health')).statusCode).toBe(200);
  });

  test('the health check fails without its database', async () => {
    const pool = createPool(`${app.config.databaseUrl}_absent`);
    const instance = await buildInstance({ pool, config: { ...app.config, logLevel: 'silent' } });
    expect((await instance.inject('/health')).statusCode).toBe(503);
  });
});
