import type { SyncServices } from './replica';
import { getSession } from './session';

/** Syncs the signed-in account once. If the app is running, its own account does the work. */
export async function runBackgroundSync(services: SyncServices): Promise<void> {
  const session = getSession(services);
  await session.retain();
  try {
    const { status, account } = session.store.getState();
    if (status === 'signedIn') await account?.syncNow();
  } finally {
    await session.release();
  }
}
