import { launchSignedInApp, runPendingTasks } from '@dev/testing/session';
import { createTestDraft, createTestId } from '@dev/sync-testing/records';
import { installFakeTimers } from '@dev/testing/fake-timers';

installFakeTimers();
jest.mock('@/documents/render-documents', () => ({
  renderDocuments: jest.requireActual('@dev/sync-testing/documents').renderTestDocuments,
}));

async function launchAppForDeletion() {
  const app = await launchSignedInApp();
  const { session, server, services } = app;
  await services.sharing.shareFile({
    path: 'export.zip',
    fileName: 'a.zip',
    mimeType: 'application/zip',
  });

  async function deleteAccount(email = 'marta@example.com') {
    await server.fetch(`${services.config.apiUrl}/auth/code`, {
      method: 'POST',
      body: JSON.stringify({ email }),
    });
    return session.deleteAccount(server.getLastCode(email)!);
  }

  const countStoredItems = () =>
    services.keyValueStore.entries.size +
    services.secureStore.entries.size +
    services.files.entries.size +
    services.sharing.sharedFiles.length;
  return { ...app, deleteAccount, countStoredItems };
}

/** The account has a shipment that never reaches the server. */
async function launchAppWithUnsentShipment() {
  const app = await launchAppForDeletion();
  app.faults.setFault('PUT /shipments/{id}', { type: 'dropRequest' });
  await app.issueOffline();
  app.services.network.setConnected(true);
  await runPendingTasks();
  return app;
}

test('a deletion leaves nothing on the phone, even if a screen saves while it unmounts', async () => {
  const { session, getAccount, deleteAccount, countStoredItems } =
    await launchAppWithUnsentShipment();
  expect(await deleteAccount()).toBe('done');
  await getAccount().saveDraft(createTestDraft(createTestId(1)));
  expect(countStoredItems()).toBe(0);
  expect(session.store.getState().status).toBe('signedOut');
});

test('after a lost response, the 401 of the next launch erases the phone', async () => {
  const { session, faults, deleteAccount, countStoredItems } = await launchAppForDeletion();
  faults.setFault('DELETE /me', { type: 'loseResponse' });
  await expect(deleteAccount()).rejects.toThrow('No API response');
  await session.release();
  await session.retain();
  await runPendingTasks();
  expect(countStoredItems()).toBe(0);
});

test('after a lost response, the 401 of a retry erases the phone', async () => {
  const { faults, deleteAccount, countStoredItems } = await launchAppForDeletion();
  faults.setFault('DELETE /me', { type: 'loseResponse' }, 1);
  await expect(deleteAccount()).rejects.toThrow('No API response');
  await expect(deleteAccount()).rejects.toThrow('401');
  await runPendingTasks();
  expect(countStoredItems()).toBe(0);
});

test('a 401 to the first request is an expired session', async () => {
  const { server, serverAccount, session, deleteAccount } = await launchAppForDeletion();
  server.revokeTokens(serverAccount);
  await expect(deleteAccount()).rejects.toThrow('401');
  await runPendingTasks();
  expect(session.store.getState().expiredSession).toBeDefined();
});

test('a dropped request and then a revoked token keep an unsent shipment', async () => {
  const { server, serverAccount, faults, getAccount, deleteAccount, signIn } =
    await launchAppWithUnsentShipment();
  faults.setFault('DELETE /me', { type: 'dropRequest' });
  await expect(deleteAccount()).rejects.toThrow('No API response');
  server.revokeTokens(serverAccount);
  await getAccount().syncNow();
  faults.clearFaults();
  await signIn();
  expect(serverAccount.listIssuedShipments()).toHaveLength(1);
});

test('after a lost response, a new account with the same address erases unsent data', async () => {
  const { serverAccount, services, faults, getAccount, deleteAccount, signIn } =
    await launchAppWithUnsentShipment();
  faults.setFault('DELETE /me', { type: 'loseResponse' });
  await expect(deleteAccount()).rejects.toThrow('No API response');
  await getAccount().syncNow();
  await signIn();
  const { keyValueStore, secureStore, files } = services;
  const keys = [keyValueStore, secureStore, files].flatMap(({ entries }) => [...entries.keys()]);
  expect(keys.join()).not.toContain(serverAccount.profile.accountId);
});

test("a deletion leaves another account's waiting uploads", async () => {
  const { serverAccount, session, issueOffline, signIn, deleteAccount } =
    await launchAppForDeletion();
  await issueOffline();
  await session.signOut();
  await signIn('other@example.com');
  await deleteAccount('other@example.com');
  await signIn();
  expect(serverAccount.listIssuedShipments()).toHaveLength(1);
});
