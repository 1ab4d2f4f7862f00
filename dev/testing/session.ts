import { getSession } from '@/sync/session';
import { createFaultInjector } from '../faults';
import { createMemoryServer } from '../memory-server';
import { createMemoryServices } from '../memory-services';
import { createContent } from '../sync-testing/records';

export const runPendingTasks = () => jest.advanceTimersByTimeAsync(0);

/** Starts a signed-out session on in-memory services. Needs fake timers. */
export async function launchApp() {
  const server = createMemoryServer();
  const faults = createFaultInjector(server.fetch);
  const services = createMemoryServices({ fetch: faults.fetch });
  const session = getSession(services);
  const { account: serverAccount, token } = server.createAccount();
  await session.retain();
  const getAccount = () => session.store.getState().account!;

  /** Returns the shipment's number. */
  async function issueOffline(): Promise<string | undefined> {
    services.network.setConnected(false);
    const content = createContent({ draftId: services.crypto.createUuid() });
    const result = await getAccount().issueShipment(content);
    return result.status === 'issued' ? result.shipment.number : undefined;
  }

  async function signIn(email?: string) {
    services.network.setConnected(true);
    await session.signIn(server.createAccount(email).token);
    await runPendingTasks();
  }

  return {
    server,
    faults,
    services,
    session,
    serverAccount,
    token,
    getAccount,
    issueOffline,
    signIn,
  };
}

export async function launchSignedInApp() {
  const app = await launchApp();
  await app.signIn();
  return app;
}
