import { createMemoryServices } from '@dev/memory-services';
import { launchApp, launchSignedInApp, runPendingTasks } from '@dev/testing/session';
import { installFakeTimers } from '@dev/testing/fake-timers';
import { runBackgroundSync } from './background';

installFakeTimers();
jest.mock('@/documents/render-documents', () => ({
  renderDocuments: jest.requireActual('@dev/sync-testing/documents').renderTestDocuments,
}));

describe('signing in', () => {
  test('a number block is stored before the user can issue', async () => {
    const { session, token, issueOffline } = await launchApp();
    await session.signIn(token);
    expect(await issueOffline()).toBe('2027-0001');
  });

  test('a retry after a lost response gets the same block', async () => {
    const { session, token, faults, issueOffline } = await launchApp();
    faults.setFault('POST /number-blocks', { type: 'loseResponse' }, 1);
    await expect(session.signIn(token)).rejects.toThrow('No API response');
    expect(session.store.getState().status).toBe('signedOut');
    await session.signIn(token);
    expect(await issueOffline()).toBe('2027-0001');
  });

  test('production refuses a publicUrl that is not https', async () => {
    const { session, token, services, serverAccount } = await launchApp();
    services.config.allowsHttpUrls = false;
    serverAccount.profile.publicUrl = 'http://arriero.example';
    await expect(session.signIn(token)).rejects.toThrow('publicUrl must start with https://');
  });

  test('the token is only in secure storage', async () => {
    const { session, token, services } = await launchApp();
    await session.signIn(token);
    await runPendingTasks();
    expect([...services.keyValueStore.entries].join()).not.toContain(token);
  });

  test.each([
    ['a backup restored on another phone', 'secureStore'],
    ['a reinstallation or a restored backup on the same iPhone', 'keyValueStore'],
  ] as const)('%s signs in again and takes a new block', async (_description, lostStore) => {
    const { session, services, signIn, issueOffline } = await launchSignedInApp();
    await session.release();
    services[lostStore].entries.clear();
    await session.retain();
    expect(session.store.getState().status).toBe('signedOut');
    await signIn();
    expect(await issueOffline()).toBe('2027-0051');
  });
});

test('the app starts and issues with no network', async () => {
  const { session, services, issueOffline } = await launchSignedInApp();
  await session.release();
  services.network.setConnected(false);
  await session.retain();
  expect(session.store.getState().status).toBe('signedIn');
  expect(await issueOffline()).toBe('2027-0001');
});

test('a 401 signs out, says what is waiting, and the next sign-in uploads it', async () => {
  const { server, serverAccount, session, services, issueOffline, signIn } =
    await launchSignedInApp();
  await issueOffline();
  server.revokeTokens(serverAccount);
  services.network.setConnected(true);
  await runPendingTasks();
  await session.release();
  await session.retain();
  expect(session.store.getState()).toMatchObject({
    status: 'signedOut',
    expiredSession: { email: serverAccount.profile.email, pendingUploadCount: 1 },
  });

  await signIn();
  expect(serverAccount.listIssuedShipments()).toHaveLength(1);
  expect(session.store.getState().expiredSession).toBeUndefined();
});

test("a 401 to a screen's own request signs out too", async () => {
  const { server, serverAccount, session } = await launchSignedInApp();
  server.revokeTokens(serverAccount);
  await session.api.GET('/me');
  await runPendingTasks();
  expect(session.store.getState().status).toBe('signedOut');
});

test('signing out revokes the token on the server', async () => {
  const { server, session } = await launchSignedInApp();
  const { url, headers } = session.createDownloadRequest('/me');
  expect((await server.fetch(url, { headers })).status).toBe(200);
  await session.signOut();
  await runPendingTasks();
  expect((await server.fetch(url, { headers })).status).toBe(401);
});

test('case 18: only the account that issued offline sees and uploads the shipment', async () => {
  const { server, serverAccount, session, getAccount, issueOffline, signIn } =
    await launchSignedInApp();
  await issueOffline();
  await session.signOut();

  await signIn('other@example.com');
  expect(getAccount().store.getState()).toMatchObject({ summaries: [], pendingUploadCount: 0 });
  expect(server.createAccount('other@example.com').account.shipments.size).toBe(0);
  expect(serverAccount.shipments.size).toBe(0);
  await session.signOut();

  await signIn();
  expect(serverAccount.listIssuedShipments()).toMatchObject([{ number: '2027-0001' }]);
});

describe('the background task', () => {
  test('uploads while the app is closed, and leaves no timer', async () => {
    const { serverAccount, session, services, issueOffline } = await launchSignedInApp();
    await issueOffline();
    await session.release();
    services.network.setConnected(true);
    await runBackgroundSync(services);
    expect(serverAccount.listIssuedShipments()).toHaveLength(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('shares its account with an app that starts meanwhile, and leaves it running', async () => {
    const { session, services, faults, getAccount, issueOffline } = await launchSignedInApp();
    await issueOffline();
    await session.release();
    services.network.setConnected(true);
    faults.setFault('PUT /shipments/{id}', { type: 'delay', delayMs: 1000 });
    const backgroundSync = runBackgroundSync(services);
    await runPendingTasks();
    const backgroundAccount = getAccount();

    await session.retain();
    await jest.advanceTimersByTimeAsync(1000);
    await backgroundSync;
    expect(session.store.getState().status).toBe('signedIn');
    expect(getAccount()).toBe(backgroundAccount);
    expect(faults.countRequests('PUT /shipments/{id}')).toBe(1);
  });

  test('makes no request when signed out', async () => {
    const sendRequest = jest.fn();
    await runBackgroundSync(createMemoryServices({ fetch: sendRequest }));
    expect(sendRequest).not.toHaveBeenCalled();
  });
});
