import type { InjectOptions } from 'fastify';
import { expect, test } from 'vitest';
import openApi from '../openapi.json' with { type: 'json' };
import { createAccountData } from '../test/account-data.ts';
import { createTestUser } from '../test/app.ts';
import { setUpApp } from '../test/suite.ts';
import { createEmailCode } from './auth/email-codes.ts';

const PUBLIC_OPERATIONS = [
  'GET /health',
  'GET /deca/{token}',
  'GET /verify/{token}',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
];
const LATER = '2099-01-01T00:00:00.000Z';

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries<{ security?: object[]; responses: object }>(methods).map(
    ([method, { security = [] }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      isSignedIn: security.length > 0,
    }),
  ),
);
const signedInOperations = operations.filter((it) => it.isSignedIn).map(({ name }) => name);

const app = await setUpApp();
const data = await createAccountData(app);
const owner = data.user;

type Attempt = Pick<InjectOptions, 'url' | 'body' | 'headers'> & { status: number };

/** For each operation, a request that names the owner's data wherever it can. */
async function createAttempts(): Promise<Record<string, Attempt>> {
  const { shipment, driver, pdf, pdfKey, passkeyId, marker } = data;
  const shipmentUrl = `/shipments/${shipment.id}`;
  return {
    'DELETE /auth/session': { status: 204 },
    'DELETE /auth/other-sessions': { status: 204 },
    'GET /me': { status: 200 },
    'DELETE /me': { body: { code: await createEmailCode(app, owner.email) }, status: 400 },
    'GET /me/export': { url: '/me/export?from=2020-01-01&to=2099-01-01', status: 200 },
    'GET /me/passkeys': { status: 200 },
    'POST /me/passkeys/options': { status: 200 },
    'POST /me/passkeys': { body: { challengeId: passkeyId, credential: {} }, status: 400 },
    'DELETE /me/passkeys/{id}': { url: `/me/passkeys/${passkeyId}`, status: 404 },
    'POST /billing/receipts': { body: { store: 'invoice', data: owner.accountId }, status: 422 },
    'PUT /shipments/{id}': { url: shipmentUrl, body: shipment, status: 404 },
    'DELETE /shipments/{id}': { url: `${shipmentUrl}?updatedAt=${LATER}`, status: 404 },
    'PUT /shipments/{id}/pdf': {
      url: `${shipmentUrl}/pdf`,
      headers: { 'content-type': 'application/pdf' },
      body: pdf,
      status: 404,
    },
    'GET /shipments/{id}/pdf/{pdfRemoteKey}': {
      url: `${shipmentUrl}/pdf/${pdfKey}`,
      status: 404,
    },
    'PUT /fleet/{id}': {
      url: `/fleet/${driver.id}`,
      body: { ...driver, fullName: 'Replaced', updatedAt: LATER },
      status: 204,
    },
    'DELETE /fleet/{id}': { url: `/fleet/${driver.id}?updatedAt=${LATER}`, status: 204 },
    'GET /changes': { status: 200 },
    'POST /number-blocks': { body: { deviceId: marker, year: 2027, blockIndex: 0 }, status: 200 },
    'GET /adr': { status: 200 },
    'GET /postal': { url: '/postal?town=Onda&country=ES', status: 200 },
    'GET /postal/nearest': { url: '/postal/nearest?lat=40&lng=-3', status: 200 },
    'GET /stops': { url: `/stops?lat=40&lng=-3&radiusKm=5&eta=${LATER}`, status: 200 },
  };
}

async function sendAttempt(operation: string, authorization: { authorization?: string }) {
  const attempt = (await createAttempts())[operation];
  if (!attempt) throw new Error(`Add ${operation} to createAttempts`);
  const [method, path] = operation.split(' ') as [InjectOptions['method'], string];
  const { url = path, body, headers } = attempt;
  const response = await app.inject({
    method,
    url,
    body,
    headers: { ...headers, ...authorization },
  });
  return { response, expectedStatus: attempt.status };
}

function readOwnerData(): Promise<string[]> {
  const urls = ['/me', '/me/passkeys', '/changes'];
  return Promise.all(
    urls.map(async (url) => (await app.inject({ url, headers: owner.headers })).body),
  );
}

test('only the expected operations are public', () => {
  const names = operations.filter((it) => !it.isSignedIn).map(({ name }) => name);
  expect(names.sort()).toEqual(PUBLIC_OPERATIONS.toSorted());
});

test.each(signedInOperations)('%s refuses a missing or unknown token', async (operation) => {
  for (const headers of [{}, { authorization: 'Bearer unknown' }]) {
    const { response } = await sendAttempt(operation, headers);
    expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
  }
});

test.each(signedInOperations)("%s hides and keeps another account's data", async (operation) => {
  const dataBefore = await readOwnerData();
  const otherUser = await createTestUser(app);
  const { response, expectedStatus } = await sendAttempt(operation, otherUser.headers);

  expect(response.statusCode).toBe(expectedStatus);
  const { marker, passkeyId, shipment } = data;
  for (const value of [owner.email, marker, passkeyId, shipment.verifyToken, shipment.number]) {
    expect(response.body).not.toContain(value);
  }
  expect(await readOwnerData()).toEqual(dataBefore);
});
