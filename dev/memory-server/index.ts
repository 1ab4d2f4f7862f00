import type { Profile } from '@/api/schemas';
import type { Crypto, Receipt } from '@/services';
import { matchRoute, type Route } from '../faults/route-pattern';
import { createMemoryCrypto } from '../memory-services/crypto';
import { SAMPLE_NOW } from '../sample-time';
import { createServerAccount, type ServerAccount } from './account';
import {
  HttpError,
  createPdfResponse,
  readJson,
  runHandler,
  type RouteHandler,
  type Routes,
} from './http';
import { createSyncRoutes } from './sync-routes';

export type { ServerAccount } from './account';
export { HttpError, createJsonResponse } from './http';

const MAX_CODE_ATTEMPTS = 5;

type MemoryServerOptions = { publicUrl?: string; crypto?: Crypto };
type SentCode = { email: string; code: string; attemptCount: number; isUsed: boolean };

const normalizeEmail = (email: string) => email.trim().toLowerCase();

const rejectUnknownRoute: RouteHandler = () => {
  throw new HttpError(404, 'not_found');
};

/** The API in memory, behind a `fetch`. The contract suite holds it to the real server. */
export function createMemoryServer(options: MemoryServerOptions = {}) {
  const { publicUrl = 'https://arriero.example', crypto = createMemoryCrypto() } = options;
  const accountsByEmail = new Map<string, ServerAccount>();
  const accountsByToken = new Map<string, ServerAccount>();
  /** Includes deleted accounts, whose links keep working. */
  const allAccounts: ServerAccount[] = [];
  const outbox: SentCode[] = [];

  /** Finds or creates the account of `email`, applies `changes` to its profile and signs in. */
  function createAccount(email = 'marta@example.com', changes: Partial<Profile> = {}) {
    const account =
      accountsByEmail.get(email) ??
      createServerAccount({
        id: crypto.createUuid(),
        accountId: crypto.createUuid(),
        email,
        plan: 'free',
        freeUsed: 0,
        publicUrl,
        createdAt: SAMPLE_NOW,
      });
    if (!accountsByEmail.has(email)) allAccounts.push(account);
    accountsByEmail.set(email, account);
    Object.assign(account.profile, changes);
    const token = crypto.createUuid();
    accountsByToken.set(token, account);
    return { account, token };
  }

  function getToken(request: Request): string {
    return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  }

  function getAccount(request: Request): ServerAccount {
    const account = accountsByToken.get(getToken(request));
    if (!account) throw new HttpError(401, 'unauthorized');
    return account;
  }

  function revokeTokens(account: ServerAccount, keptToken?: string) {
    for (const [token, owner] of accountsByToken) {
      if (owner === account && token !== keptToken) accountsByToken.delete(token);
    }
  }

  const findLastCode = (email: string) => outbox.findLast((sent) => sent.email === email);

  function consumeCode(email: string, code: string) {
    const sent = findLastCode(email);
    if (!sent || sent.isUsed) throw new HttpError(400, 'invalid_code');
    sent.attemptCount += 1;
    if (sent.attemptCount > MAX_CODE_ATTEMPTS) throw new HttpError(429, 'too_many_attempts');
    if (sent.code !== code.replace(/\D/g, '')) throw new HttpError(400, 'invalid_code');
    sent.isUsed = true;
  }

  function findPublicShipment(verifyToken: string | undefined) {
    for (const account of allAccounts) {
      const shipment = account
        .listIssuedShipments()
        .find((other) => other.verifyToken === verifyToken);
      if (shipment) return { account, shipment };
    }
    throw new HttpError(404, 'not_found');
  }

  const routes: Routes = {
    ...createSyncRoutes(getAccount, crypto),

    async 'POST /auth/code'({ request }) {
      const { email } = await readJson<{ email: string }>(request);
      const code = crypto.getRandomBytes(6).reduce((digits, byte) => digits + (byte % 10), '');
      outbox.push({ email: normalizeEmail(email), code, attemptCount: 0, isUsed: false });
    },

    async 'POST /auth/verify'({ request }) {
      const { email, code } = await readJson<{ email: string; code: string }>(request);
      consumeCode(normalizeEmail(email), code);
      return { token: createAccount(normalizeEmail(email)).token };
    },

    'DELETE /auth/session'({ request }) {
      getAccount(request);
      accountsByToken.delete(getToken(request));
    },

    'DELETE /auth/other-sessions': ({ request }) =>
      revokeTokens(getAccount(request), getToken(request)),

    'GET /me': ({ request }) => getAccount(request).profile,

    async 'DELETE /me'({ request }) {
      const account = getAccount(request);
      consumeCode(account.profile.email, (await readJson<{ code: string }>(request)).code);
      revokeTokens(account);
      accountsByEmail.delete(account.profile.email);
    },

    async 'POST /billing/receipts'({ request }) {
      const { profile } = getAccount(request);
      const { store } = await readJson<Receipt>(request);
      if (store !== 'fake') throw new HttpError(422, 'store_not_configured');
      profile.plan = 'paid';
      return { plan: profile.plan };
    },

    'GET /deca/{token}'({ params }) {
      const { account, shipment } = findPublicShipment(params.token);
      return createPdfResponse(account.pdfs.get(shipment.events.at(-1)?.controlPdfKey ?? ''));
    },

    'GET /verify/{token}'({ params }) {
      const { number, status, events } = findPublicShipment(params.token).shipment;
      return { number, status, version: events.length };
    },
  };

  const handleRequest: typeof fetch = (input, init) => {
    const request = input instanceof Request ? input : new Request(input, init);
    const query = new URL(request.url).searchParams;
    for (const [route, handler] of Object.entries(routes)) {
      const params = matchRoute(route as Route, request);
      if (params) return runHandler(handler, { request, params, query });
    }
    return runHandler(rejectUnknownRoute, { request, params: {}, query });
  };

  return {
    fetch: handleRequest,
    outbox,
    createAccount,
    /** Makes the next request of each of the account's phones fail with 401. */
    revokeTokens,
    getLastCode: (email: string) => findLastCode(email)?.code,

    /** Adds or replaces a route. `handler` returns a JSON body or a Response, or throws HttpError. */
    stubRoute(route: Route, handler: RouteHandler) {
      routes[route] = handler;
    },
  };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
