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

export async function createTwoPhones() {
  const fixture = await createSyncFixture();
  const phones = [fixture.phone, await fixture.addPhone()] as const;

  /** The first phone reaches the server first. */
  async function syncBoth() {
    for (const phone of [...phones, phones[0]]) {
      phone.services.network.setConnected(true);
      await phone.syncNow();
    }
  }
  const disconnectBoth = () =>
    phones.forEach((phone) => phone.services.network.setConnected(false));
  return { ...fixture, first: phones[0], second: phones[1], syncBoth, disconnectBoth };
}

/** Both phones have the same issued shipment, and are offline. */
export async function createSharedShipment() {
  const fixture = await createTwoPhones();
  const { id } = await fixture.first.issueShipment();
  await fixture.syncBoth();
  fixture.disconnectBoth();
  return { ...fixture, id };
}
