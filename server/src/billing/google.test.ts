import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { createGoogleValidator } from './google.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/example.arriero/purchases';
const CLIENT_EMAIL = 'billing@project.example';
const TOKEN = 'abcdef.AO-J1Ox_token';
const EXPIRY_TIME = '2100-01-01T00:00:00.123456789Z';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Starts a loopback mock of the token endpoint and of the Play Developer API. */
async function startGooglePlay(overrides: object = {}, lookUpStatusCode = 200) {
  const acknowledgedPaths: string[] = [];
  const google = Fastify();
  google.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  google.post<{ Body: { grant_type: string; assertion: string } }>('/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${google.listeningOrigin}/token`,
      maxTokenAge: '1 hour',
    });
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return { access_token: isGranted ? 'granted' : 'denied', token_type: 'Bearer' };
  });
  google.addHook('onRequest', async ({ url, headers }, reply) => {
    if (url !== '/token' && headers.authorization !== 'Bearer granted')
      await reply.code(401).send();
  });
  google.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/${TOKEN}`, (_request, reply) =>
    reply.code(lookUpStatusCode).send({
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      lineItems: [{ productId: 'monthly', expiryTime: EXPIRY_TIME }],
      ...overrides,
    }),
  );
  google.post(`${PURCHASES_PATH}/*`, (request, reply) => {
    acknowledgedPaths.push(request.url);
    return reply.code(204).send();
  });
  const apiUrl = await google.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => google.close());

  const validateReceipt = createGoogleValidator({
    apiUrl,
    packageName: 'example.arriero',
    productIds: ['monthly', 'yearly'],
    serviceAccount: {
      clientEmail: CLIENT_EMAIL,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      tokenUrl: `${apiUrl}/token`,
    },
  });
  return { validateReceipt, acknowledgedPaths };
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'a subscription in state %s lasts until its expiry time',
  async (state) => {
    const google = await startGooglePlay({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    expect(await google.validateReceipt(TOKEN)).toEqual({
      purchaseId: TOKEN,
      expiresAt: new Date(EXPIRY_TIME),
    });
  },
);

test.each(['PENDING', 'ON_HOLD', 'PAUSED'])(
  'a subscription in state %s is refused',
  async (state) => {
    const google = await startGooglePlay({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    await expect(google.validateReceipt(TOKEN)).rejects.toThrow(state);
  },
);

test('a new purchase is acknowledged', async () => {
  const google = await startGooglePlay({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
  await google.validateReceipt(TOKEN);
  expect(google.acknowledgedPaths).toEqual([
    `${PURCHASES_PATH}/subscriptions/monthly/tokens/${TOKEN}:acknowledge`,
  ]);
});

test('an upgrade names the purchase that it replaces', async () => {
  const google = await startGooglePlay({ linkedPurchaseToken: 'earlier' });
  expect((await google.validateReceipt(TOKEN)).replacedPurchaseId).toBe('earlier');
});

test.each([undefined, '2020-01-01T00:00:00Z'])(
  'a line item that ends at %s does not hide the current one',
  async (expiryTime) => {
    const google = await startGooglePlay({
      lineItems: [
        { productId: 'yearly', expiryTime },
        { productId: 'monthly', expiryTime: EXPIRY_TIME },
      ],
    });
    expect((await google.validateReceipt(TOKEN)).expiresAt).toEqual(new Date(EXPIRY_TIME));
  },
);

test('another product is refused', async () => {
  const google = await startGooglePlay({
    lineItems: [{ productId: 'x', expiryTime: EXPIRY_TIME }],
  });
  await expect(google.validateReceipt(TOKEN)).rejects.toThrow('productId');
});

test.each(['unknown', `${TOKEN}?x`, `./${TOKEN}`, '..'])(
  'the token %s is refused',
  async (token) => {
    const google = await startGooglePlay();
    await expect(google.validateReceipt(token)).rejects.toMatchObject({ code: 'invalid_receipt' });
  },
);

test.each([401, 500])('status %i from Google does not blame the receipt', async (statusCode) => {
  const google = await startGooglePlay({}, statusCode);
  await expect(google.validateReceipt(TOKEN)).rejects.toMatchObject({ code: 'store_unreachable' });
});
