import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { createApiClient, createAuthHeaders } from '@/api/client';
import { renderDocuments } from '@/documents/render-documents';
import { parseJson } from '@/domain/json-schema';
import { createAccountStorage } from '@/storage/account-storage';
import { openAccount, type OpenAccount } from './account';
import { createDeletionRequestStore } from './deletion-request';
import { enrollDevice, getDeviceIdKey } from './enrollment';
import type { SyncServices } from './replica';
import type { DeletionResult, SessionState } from './types';

const SESSION_KEY = 'session';

type Credentials = { accountId: string; token: string };
type StoredSession = Partial<Credentials> & Pick<SessionState, 'expiredSession'>;

function createSession(services: SyncServices) {
  const { secureStore, config } = services;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const mutex = new Mutex();
  const deletion = createDeletionRequestStore(secureStore);
  const api = createApiClient({ services, getToken: () => token, onUnauthorized: expireSession });
  let account: OpenAccount | undefined;
  let token: string | undefined;
  let retainCount = 0;

  async function readSession(): Promise<StoredSession> {
    return Object(parseJson((await secureStore.getItem(SESSION_KEY)) ?? ''));
  }

  function writeSession(session: StoredSession) {
    return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }

  async function startAccount(credentials: Credentials) {
    const onUnauthorized = () => expireSession(credentials.token);
    account = await openAccount({ ...credentials, services, renderDocuments, onUnauthorized });
    token = credentials.token;
    store.setState({ status: 'signedIn', account, expiredSession: undefined });
    account.startSync();
  }

  async function stopAccount() {
    token = undefined;
    await account?.stopSync();
  }

  async function eraseDeviceData(accountId: string) {
    await services.sharing.deleteSharedFiles();
    await secureStore.removeItem(getDeviceIdKey(accountId));
    await deletion.removeRequest();
  }

  async function eraseAccount(deletedAccount: OpenAccount) {
    await stopAccount();
    try {
      await deletedAccount.eraseData();
      await eraseDeviceData(deletedAccount.store.getState().accountId);
      await secureStore.removeItem(SESSION_KEY);
    } finally {
      store.setState({ status: 'signedOut', expiredSession: undefined });
    }
  }

  /** A 401 after an unanswered deletion can also be a revoked token, so unsent data must stay. */
  async function eraseIfDeletionRequested(refusedAccount: OpenAccount): Promise<boolean> {
    const { accountId } = await deletion.readRequest();
    if (accountId !== refusedAccount.store.getState().accountId) return false;
    if (await refusedAccount.hasUnsentData()) return false;
    await eraseAccount(refusedAccount);
    return true;
  }

  /** An address gets a new account only after its previous one was deleted. */
  async function settleDeletionRequest(signedInAccount: OpenAccount) {
    const { accountId, email } = signedInAccount.store.getState();
    const request = await deletion.readRequest();
    if (!request.accountId || request.email !== email) return;
    if (request.accountId === accountId) return deletion.removeRequest();
    await createAccountStorage(services, request.accountId).eraseAll();
    await eraseDeviceData(request.accountId);
  }

  function expireSession(refusedToken: string) {
    void mutex.runExclusive(async () => {
      if (!account || refusedToken !== token) return;
      await stopAccount();
      if (await eraseIfDeletionRequested(account).catch(() => false)) return;
      const { email, pendingUploadCount } = account.store.getState();
      const expiredSession = { email, pendingUploadCount };
      // If this write fails, the next launch receives the same 401.
      await writeSession({ expiredSession }).catch(noop);
      store.setState({ status: 'signedOut', expiredSession });
    });
  }

  async function restoreSession() {
    try {
      const { accountId, token: storedToken, expiredSession } = await readSession();
      if (accountId && storedToken) await startAccount({ accountId, token: storedToken });
      else store.setState({ status: 'signedOut', expiredSession });
    } catch {
      // On iOS the token outlives a reinstallation, and the account's data does not.
      store.setState({ status: 'signedOut' });
    }
  }

  return {
    store,
    api,

    /** Returns the URL and headers of a signed-in GET request, for `files.downloadFile`. */
    createDownloadRequest(path: string, query: Record<string, string> = {}) {
      const url = `${config.apiUrl.replace(/\/$/, '')}${path}?${new URLSearchParams(query)}`;
      return { url, headers: createAuthHeaders(token) };
    },

    /** Keeps the stored account open and syncing until the matching `release`. */
    retain() {
      return mutex.runExclusive(async () => {
        retainCount += 1;
        if (retainCount === 1) await restoreSession();
      });
    },

    release() {
      return mutex.runExclusive(async () => {
        retainCount -= 1;
        if (retainCount > 0) return;
        store.setState({ status: 'loading' });
        await stopAccount();
      });
    },

    /** Rejects if the server cannot be reached. It can be called again with the same token. */
    signIn(newToken: string) {
      return mutex.runExclusive(async () => {
        if (token) throw new Error('signIn was called while an account is signed in');
        const credentials = { accountId: await enrollDevice(services, newToken), token: newToken };
        await writeSession(credentials);
        if (retainCount === 0) return;
        await startAccount(credentials);
        if (account) await settleDeletionRequest(account).catch(noop);
      });
    },

    /** Works offline. The account's data and its upload queue stay on the phone. */
    signOut() {
      return mutex.runExclusive(async () => {
        const revokedToken = token;
        await secureStore.removeItem(SESSION_KEY);
        await stopAccount();
        store.setState({ status: 'signedOut', expiredSession: undefined });
        const client = createApiClient({ services, getToken: () => revokedToken });
        if (revokedToken) client.DELETE('/auth/session').catch(noop);
      });
    },

    /** Deletes the account on the server and then on this phone. Rejects if it has no answer. */
    deleteAccount(code: string) {
      return mutex.runExclusive(async (): Promise<DeletionResult> => {
        if (!account) throw new Error('deleteAccount was called while no account is open');
        const { accountId, email } = account.store.getState();
        const isRetry = (await deletion.readRequest()).accountId === accountId;
        await deletion.writeRequest({ accountId, email });
        const { ok, status } = (await api.DELETE('/me', { body: { code } })).response;
        if (ok)
          return eraseAccount(account).then(
            () => 'done',
            () => 'notErased',
          );

        // A 401 to a retry can mean that the earlier request deleted the account.
        if (status < 500 && !(status === 401 && isRetry)) await deletion.removeRequest();
        if (status === 400) return 'invalidCode';
        if (status === 429) return 'tooManyAttempts';
        throw new Error(`DELETE /me returned status ${status}`);
      });
    },
  };
}

export type Session = ReturnType<typeof createSession>;

const sessions = new WeakMap<SyncServices, Session>();

/** The app and the background task share one session, so that an account has a single writer. */
export function getSession(services: SyncServices): Session {
  const session = sessions.get(services) ?? createSession(services);
  sessions.set(services, session);
  return session;
}
