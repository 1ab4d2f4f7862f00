import noop from 'lodash/noop';
import type { IssuedShipment, ShipmentContent } from '@/domain/types';
import { openAccount, type OpenAccount } from '@/sync/account';
import { enrollDevice } from '@/sync/enrollment';
import { createFaultInjector } from '../faults';
import { createMemoryServices, type MemoryServicesOptions } from '../memory-services';
import { renderTestDocuments } from './documents';
import { createContent } from './records';

type PhoneOptions = MemoryServicesOptions & {
  fetch: typeof fetch;
  token: string;
  onUnauthorized?(): void;
};

/** Signs a phone in on in-memory services, with fault injection, and waits for its first sync. */
export async function createTestPhone(options: PhoneOptions) {
  const faults = createFaultInjector(options.fetch);
  const services = createMemoryServices({ ...options, fetch: faults.fetch });
  const accountId = await enrollDevice(services, options.token);

  async function startAccount(token: string): Promise<OpenAccount> {
    const account = await openAccount({
      services,
      accountId,
      token,
      renderDocuments: renderTestDocuments,
      onUnauthorized: options.onUnauthorized ?? noop,
    });
    account.startSync();
    return account;
  }

  const phone = {
    services,
    faults,
    accountId,
    token: options.token,
    account: await startAccount(options.token),
    getState: () => phone.account.store.getState(),
    getSummary: (id: string) => phone.getState().summaries.find((summary) => summary.id === id),
    syncNow: () => phone.account.syncNow(),

    /** Opens the account again from storage. `whileStopped` runs between the two processes. */
    async restart(whileStopped?: () => unknown) {
      await phone.account.stopSync();
      await whileStopped?.();
      phone.account = await startAccount(phone.token);
    },

    async issueShipment(changes: Partial<ShipmentContent> = {}): Promise<IssuedShipment> {
      const content = createContent({ draftId: services.crypto.createUuid(), ...changes });
      const result = await phone.account.issueShipment(content);
      if (result.status !== 'issued') throw new Error(`issueShipment returned ${result.status}`);
      return result.shipment;
    },
  };
  await phone.syncNow();
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
