import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestApp, createTestUser, type TestUser } from '../../test/app.ts';
import { runEntryPoint } from '../../test/commands.ts';
import { buildApp } from '../app.ts';
import { refuseReceipt, type Purchase } from './receipts.ts';

const JANUARY = '2100-01-01T00:00:00.000Z';
const FEBRUARY = '2100-02-01T00:00:00.000Z';
const purchasesByReceipt = new Map<string, Purchase>();

let productionApp: FastifyInstance;
let app: FastifyInstance;
let user: TestUser;
let purchaseId: string;

beforeAll(async () => {
  productionApp = await createTestApp();
  const findPurchase = async (data: string) => purchasesByReceipt.get(data) ?? refuseReceipt('');
  app = await buildApp({
    config: productionApp.config,
    pool: productionApp.pool,
    receiptValidators: new Map([['apple', findPurchase]]),
  });
});
afterAll(async () => {
  await app.close();
  await productionApp.close();
});
beforeEach(async () => {
  user = await createTestUser(app);
  purchaseId = randomUUID();
});

function postReceipt(body: object, { headers } = user, instance = app) {
  return instance.inject({ method: 'POST', url: '/billing/receipts', headers, body });
}

function postPurchase(expiresAt: string, buyer = user, overrides: Partial<Purchase> = {}) {
  const data = randomUUID();
  purchasesByReceipt.set(data, { purchaseId, expiresAt: new Date(expiresAt), ...overrides });
  return postReceipt({ store: 'apple', data }, buyer);
}

async function getPlan({ headers } = user) {
  const { plan, planExpiresAt } = (await app.inject({ url: '/me', headers })).json();
  return [plan, planExpiresAt].filter(Boolean).join(' until ');
}

describe('POST /billing/receipts', () => {
  test('records a valid receipt', async () => {
    expect((await postPurchase(JANUARY)).json()).toEqual({ plan: 'paid', planExpiresAt: JANUARY });
    expect(await getPlan()).toBe(`paid until ${JANUARY}`);
  });

  test('records nothing for an invalid receipt', async () => {
    expect((await postReceipt({ store: 'apple', data: 'invalid' })).statusCode).toBe(422);
    expect(await getPlan()).toBe('free');
  });

  test('refuses an expired receipt', async () => {
    expect((await postPurchase('2020-01-01')).json().code).toBe('receipt_expired');
  });

  test('a renewal extends the plan, and the older receipt does not undo it', async () => {
    for (const expiresAt of [JANUARY, FEBRUARY, JANUARY]) await postPurchase(expiresAt);
    expect(await getPlan()).toBe(`paid until ${FEBRUARY}`);
  });

  test('expiry ends the plan', async () => {
    await postPurchase(JANUARY);
    await app.pool.query('UPDATE subscriptions SET expires_at = now()');
    expect(await getPlan()).toBe('free');
  });

  test('one purchase serves one of two accounts that send it together', async () => {
    const buyers = [user, await createTestUser(app)];
    const responses = await Promise.all(buyers.map((buyer) => postPurchase(JANUARY, buyer)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    const plans = await Promise.all(buyers.map((buyer) => getPlan(buyer)));
    expect(plans.sort()).toEqual(['free', `paid until ${JANUARY}`]);
  });

  test('a replaced purchase stops serving its account', async () => {
    await postPurchase(JANUARY);
    const replacement = { purchaseId: randomUUID(), replacedPurchaseId: purchaseId };
    await postPurchase(FEBRUARY, await createTestUser(app), replacement);
    expect(await getPlan()).toBe('free');
  });

  test.each(['apple', 'google', 'fake', 'invoice', 'constructor'])(
    'a server without store settings refuses store %s',
    async (store) => {
      const response = await postReceipt({ store, data: 'receipt' }, user, productionApp);
      expect(response.json()).toMatchObject({ code: 'store_not_configured', field: 'store' });
    },
  );
});

describe('npm run set-plan', () => {
  function runSetPlan(...args: string[]) {
    const environment = { DATABASE_URL: app.config.databaseUrl };
    return runEntryPoint('billing/set-plan-command.ts', environment, args);
  }

  test('starts and ends a plan without an end date', async () => {
    await runSetPlan(user.email.toUpperCase(), 'paid');
    expect(await getPlan()).toBe('paid');
    await runSetPlan(user.email, 'free');
    expect(await getPlan()).toBe('free');
  });

  test('--until includes the last day', async () => {
    await runSetPlan(user.email, 'paid', '--until', '2100-01-31');
    expect(await getPlan()).toBe(`paid until ${FEBRUARY}`);
  });

  test.each([
    [['nobody@example.com', 'paid'], 'No account has the address'],
    [['nobody@example.com', 'gold'], 'Usage'],
    [['nobody@example.com', 'paid', '--until', '31/01/2100'], '--until must be a date'],
  ])('explains why %j fails', async (args, message) => {
    const result = await runSetPlan(...args);
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });
});
