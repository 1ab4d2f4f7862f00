import type { Profile } from '@/api/schemas';
import { createMemoryServer } from '../memory-server';
import type { MemoryServicesOptions } from '../memory-services';
import { createTestPhone } from './phone';

/** Returns an in-memory server with one account, a phone, and a way to add more phones. */
export async function createSyncFixture(
  profile: Partial<Profile> = {},
  phoneOptions: MemoryServicesOptions = {},
) {
  const server = createMemoryServer();
  const { account: serverAccount } = server.createAccount(undefined, profile);

  function addPhone(options: MemoryServicesOptions = {}) {
    return createTestPhone({
      ...options,
      fetch: server.fetch,
      token: server.createAccount().token,
    });
  }

  return { server, serverAccount, addPhone, phone: await addPhone(phoneOptions) };
}
