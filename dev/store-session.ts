import { runBackgroundSync } from '@/sync/background';
import type { SyncServices } from '@/sync/replica';
import { getSession } from '@/sync/session';

/** Leaves the storage as a sign-in would. With `isRestored`, the account is downloaded too. */
export async function storeSession(
  services: SyncServices,
  { token, isRestored = true }: { token: string; isRestored?: boolean },
): Promise<void> {
  await getSession(services).signIn(token);
  if (isRestored) await runBackgroundSync(services);
}
