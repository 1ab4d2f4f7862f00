import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccountData, type AccountData } from '../../test/account-data.ts';
import { type TestUser } from '../../test/app.ts';
import { runEntryPoint } from '../../test/commands.ts';
import { createWrongCode } from '../../test/inbox.ts';
import { setUpApp, setUpInbox } from '../../test/suite.ts';
import { setInvoicedPlan } from '../billing/subscriptions.ts';
import { purgeExpiredData } from './deletion.ts';

const inbox = await setUpInbox();
const app = await setUpApp({ smtpUrl: inbox.url });
let user: TestUser;
let data: AccountData;

beforeEach(async () => {
  data = await createAccountData(app);
  user = data.user;
  await setInvoicedPlan(app.pool, user.accountId, 'infinity');
});

async function deleteAccount(code?: string) {
  const body = { code: code ?? (await inbox.requestCode(app, user.email)) };
  return app.inject({ method: 'DELETE', url: '/me', headers: user.headers, body });
}

/** Searches every column of every table, as text and as bytes. */
async function findTablesContaining(text: string): Promise<string[]> {
  const { rows: tables } = await app.pool.query<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const names = [];
  for (const { name } of tables) {
    const { rowCount } = await app.pool.query(
      `SELECT FROM ${name} AS row WHERE strpos(row::text, $1) > 0 OR strpos(row::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount) names.push(name);
  }
  return names;
}

async function getStatusCode(url: string, headers = {}): Promise<number> {
  return (await app.inject({ url, headers })).statusCode;
}

describe('DELETE /me', () => {
  test('a wrong code deletes nothing', async () => {
    const response = await deleteAccount(createWrongCode(await inbox.requestCode(app, user.email)));
    expect(response.json()).toMatchObject({ code: 'invalid_code', field: 'code' });
    expect(await getStatusCode('/me', user.headers)).toBe(200);
  });

  test('the code that signed in cannot be used again', async () => {
    const code = await inbox.requestCode(app, user.email);
    await app.inject({ method: 'POST', url: '/auth/verify', body: { email: user.email, code } });
    expect((await deleteAccount(code)).statusCode).toBe(400);
  });

  test('no table keeps the address or the fleet', async () => {
    const findTraces = () => Promise.all([user.email, data.marker].map(findTablesContaining));
    expect(await findTraces()).toEqual([['users'], ['editable_records', 'number_blocks', 'pdfs']]);
    await deleteAccount();
    expect(await findTraces()).toEqual([[], []]);
  });

  test('only the issued documents still refer to the account', async () => {
    await deleteAccount();
    expect(await findTablesContaining(user.userId)).toEqual([]);
    expect(await findTablesContaining(user.accountId)).toEqual(['accounts', 'pdfs', 'shipments']);
  });

  test('the session ends', async () => {
    await deleteAccount();
    expect(await getStatusCode('/me', user.headers)).toBe(401);
  });

  test("law 1.16: an issued document's links keep working", async () => {
    await deleteAccount();
    expect((await app.inject(`/deca/${data.shipment.verifyToken}`)).rawPayload).toEqual(data.pdf);
    expect(await getStatusCode(`/verify/${data.shipment.verifyToken}`)).toBe(200);
  });

  test('signing up again with the address starts empty', async () => {
    await deleteAccount();
    const headers = await inbox.signIn(app, user.email);
    expect((await app.inject({ url: '/me', headers })).json()).toMatchObject({
      plan: 'free',
      freeUsed: 0,
    });
    expect((await app.inject({ url: '/changes', headers })).json().changes).toEqual([]);
  });
});

describe('purge-expired', () => {
  async function expireDocuments() {
    await app.pool.query('UPDATE shipments SET retained_until = now() WHERE account_id = $1', [
      user.accountId,
    ]);
  }

  test("the command removes the rest of a deleted account after its documents' year", async () => {
    await deleteAccount();
    await expireDocuments();
    const environment = { DATABASE_URL: app.config.databaseUrl };
    const result = await runEntryPoint('account/purge-expired-command.ts', environment);
    expect(result.stdout).toContain('"shipmentCount":1');
    expect(await findTablesContaining(user.accountId)).toEqual([]);
  });

  test("keeps a deleted account's documents during their year", async () => {
    await deleteAccount();
    await purgeExpiredData(app.pool);
    expect(await getStatusCode(`/deca/${data.shipment.verifyToken}`)).toBe(200);
  });

  test("never removes an existing account's documents", async () => {
    await expireDocuments();
    await purgeExpiredData(app.pool);
    const url = `/shipments/${data.shipment.id}/pdf/${data.pdfKey}`;
    expect(await getStatusCode(url, user.headers)).toBe(200);
  });

  test('removes codes, challenges, limits and sessions only once they have expired', async () => {
    await inbox.requestCode(app, `${randomUUID()}@example.com`);
    await app.inject({ method: 'POST', url: '/auth/passkey/options' });
    async function countPurgedRows() {
      const counts = await purgeExpiredData(app.pool);
      const { emailCodeCount, passkeyChallengeCount, rateLimitCount, sessionCount } = counts;
      return [emailCodeCount, passkeyChallengeCount, rateLimitCount, sessionCount];
    }
    expect(await countPurgedRows()).toEqual([0, 0, 0, 0]);

    for (const table of ['email_codes', 'passkey_challenges', 'auth_rate_limits']) {
      await app.pool.query(`UPDATE ${table} SET expires_at = now()`);
    }
    await app.pool.query(`UPDATE sessions SET last_used_at = now() - interval '90 days'`);
    expect(await countPurgedRows()).not.toContain(0);
  });
});
