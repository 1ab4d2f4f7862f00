import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { Type } from 'typebox';
import { Value } from 'typebox/value';
import type { GoogleBillingConfig } from '../config.ts';
import { HttpError } from '../errors.ts';
import { refuseReceipt, type Purchase, type ReceiptValidator } from './receipts.ts';

const REQUEST_TIMEOUT_MS = 10_000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription lasts until its expiry time, and an expired one has it in the past. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_EXPIRED',
];

const AccessToken = Type.Object({ access_token: Type.String() });

/** The used part of SubscriptionPurchaseV2. */
const SubscriptionPurchase = Type.Object({
  subscriptionState: Type.String(),
  acknowledgementState: Type.Optional(Type.String()),
  linkedPurchaseToken: Type.Optional(Type.String()),
  lineItems: Type.Array(
    Type.Object({
      productId: Type.String(),
      expiryTime: Type.Optional(Type.String({ format: 'date-time' })),
    }),
  ),
});

function sendRequest(url: string, init: RequestInit): Promise<Response> {
  return fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

function requireSuccess(response: Response, operation: string): Response {
  if (!response.ok) throw new Error(`${operation} returned status ${response.status}`);
  return response;
}

/** OAuth 2.0 for service accounts (RFC 7523). Receipts are rare, so the token is not cached. */
async function fetchAccessToken(account: GoogleBillingConfig['serviceAccount']): Promise<string> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.clientEmail)
    .setAudience(account.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(createPrivateKey(account.privateKey));
  const response = await sendRequest(account.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  const body = await requireSuccess(response, 'The token request').json();
  return Value.Parse(AccessToken, body).access_token;
}

function getExpiryMs({ expiryTime }: { expiryTime?: string }): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

async function fetchPurchase(config: GoogleBillingConfig, token: string): Promise<Purchase> {
  const purchasesUrl = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;
  const headers = { authorization: `Bearer ${await fetchAccessToken(config.serviceAccount)}` };

  const response = await sendRequest(`${purchasesUrl}/subscriptionsv2/tokens/${token}`, {
    headers,
  });
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
    refuseReceipt('Google Play does not know the purchase token');
  }
  const body = await requireSuccess(response, 'subscriptionsv2.get').json();
  const subscription = Value.Parse(SubscriptionPurchase, body);

  // After a deferred change of product, the purchase lists both the old and the new one.
  const [item] = subscription.lineItems
    .filter(({ productId }) => config.productIds.includes(productId))
    .sort((first, second) => getExpiryMs(second) - getExpiryMs(first));
  if (!item) refuseReceipt('productId is unknown');
  if (!item.expiryTime || !PAID_STATES.includes(subscription.subscriptionState)) {
    refuseReceipt(`subscriptionState is ${subscription.subscriptionState}`);
  }
  const expiresAt = new Date(item.expiryTime);

  // Google Play refunds a purchase that is not acknowledged within three days.
  const isPending = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  if (isPending && expiresAt > new Date()) {
    const url = `${purchasesUrl}/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
    const acknowledgement = await sendRequest(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: '{}',
    });
    requireSuccess(acknowledgement, 'subscriptions.acknowledge');
  }
  return { purchaseId: token, expiresAt, replacedPurchaseId: subscription.linkedPurchaseToken };
}

/** Validates a purchase token with the Google Play Developer API. */
export function createGoogleValidator(config: GoogleBillingConfig): ReceiptValidator {
  return async (token) => {
    // The token becomes a path segment and the purchase's identity, so it has one spelling only.
    if (!/^[\w-][\w.-]{0,1999}$/.test(token)) refuseReceipt('it is not a purchase token');
    try {
      return await fetchPurchase(config, token);
    } catch (error) {
      if (error instanceof HttpError) throw error;
      throw new HttpError(503, 'store_unreachable', 'The Google Play look-up failed', {}, error);
    }
  };
}
