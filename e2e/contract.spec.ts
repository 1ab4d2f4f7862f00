import { createApiClient } from '@/api/client';
import { createSyncApi } from '@/api/sync-api';
import type { EventInput, IssuedShipment } from '@/domain/types';
import { getStatus } from '@/domain/lifecycle';
import { createMemoryServer } from '@dev/memory-server';
import { createBlankPdf, createMemoryServices } from '@dev/memory-services';
import { samples } from '@dev/samples';
import { copyWithNewIds } from '@dev/seed';
import { createTestPhone } from '@dev/sync-testing/phone';
import { createDelivery, createTestDraft, createVehicleChange } from '@dev/sync-testing/records';
import { createEmail, expect, test } from './support';
import type { Stack } from './support/stack';

const EARLIER = '2027-01-10T08:00:00.000Z';
const LATER = '2027-01-10T09:00:00.000Z';

type Server = {
  apiUrl: string;
  fetch: typeof fetch;
  readCode(email: string): Promise<string> | string;
};

const SERVERS: Record<string, (stack: Stack) => Server> = {
  'in-memory server'() {
    const server = createMemoryServer();
    const readCode = (email: string) => server.getLastCode(email) ?? '';
    return { apiUrl: 'https://arriero.example', fetch: server.fetch, readCode };
  },
  'real server': ({ apiUrl, inbox }) => ({ apiUrl, fetch, readCode: inbox.readCode }),
};

async function signIn(server: Server) {
  const email = createEmail();
  const services = createMemoryServices(server);
  const publicClient = createApiClient({ services });
  await publicClient.POST('/auth/code', { body: { email } });
  const body = { email, code: await server.readCode(email) };
  const token = (await publicClient.POST('/auth/verify', { body })).data?.token ?? '';
  const options = { services, getToken: () => token };
  const api = createSyncApi(options);

  async function uploadPdfs(shipmentId: string) {
    const uploadPdf = () => api.putPdf(shipmentId, createBlankPdf(crypto.randomUUID()));
    return { controlPdfKey: await uploadPdf(), waybillPdfKey: await uploadPdf() };
  }

  /** Returns the next version. Its PDFs are uploaded, and its record is not. */
  async function addVersion(shipment: IssuedShipment, input: EventInput | { type: 'issued' }) {
    const fields = {
      id: crypto.randomUUID(),
      occurredAt: LATER,
      ...(await uploadPdfs(shipment.id)),
    };
    const events = [...shipment.events, { ...input, ...fields }];
    return { ...shipment, events, status: getStatus(events) };
  }

  const createShipment = () =>
    addVersion({ ...copyWithNewIds(samples.national), events: [] }, { type: 'issued' });

  const client = createApiClient(options);
  return {
    server,
    token,
    credentials: body,
    publicClient,
    client,
    api,
    addVersion,
    createShipment,
  };
}

for (const [serverName, createServer] of Object.entries(SERVERS)) {
  const contractTest = test.extend<{ user: Awaited<ReturnType<typeof signIn>> }>({
    user: async ({ stack }, use) => use(await signIn(createServer(stack))),
  });

  contractTest.describe(serverName, () => {
    contractTest('a new account is free and empty', async ({ user: { api } }) => {
      expect(await api.getProfile()).toMatchObject({ plan: 'free', freeUsed: 0 });
      expect(await api.getChanges('')).toMatchObject({ changes: [], hasMore: false });
    });

    contractTest('a code works once', async ({ user: { publicClient, credentials } }) => {
      const { error } = await publicClient.POST('/auth/verify', { body: credentials });
      expect(error?.code).toBe('invalid_code');
    });

    contractTest('a signed-out token gets 401', async ({ user: { api, client } }) => {
      await client.DELETE('/auth/session');
      await expect(api.getChanges('')).rejects.toMatchObject({ status: 401 });
    });

    contractTest('a fake receipt buys the plan', async ({ user: { api, client } }) => {
      await client.POST('/billing/receipts', {
        body: { store: 'fake', data: crypto.randomUUID() },
      });
      expect(await api.getProfile()).toMatchObject({ plan: 'paid' });
    });

    contractTest('number blocks are idempotent, disjoint and per year', async ({ user }) => {
      const getRange = async (deviceId: string, year: number) => {
        const block = await user.api.reserveNumberBlock({ deviceId, year, blockIndex: 0 });
        return [block.firstNumber, block.lastNumber];
      };
      expect(await getRange('a', 2027)).toEqual([1, 50]);
      expect(await getRange('b', 2027)).toEqual([51, 100]);
      expect(await getRange('a', 2027)).toEqual([1, 50]);
      expect(await getRange('b', 2028)).toEqual([1, 50]);
    });

    contractTest('a record whose PDFs are not stored gets 422', async ({ user: { api } }) => {
      const upload = api.putShipment(copyWithNewIds(samples.national));
      await expect(upload).rejects.toMatchObject({ status: 422, code: 'pdf_missing' });
    });

    contractTest('an invalid record gets 400', async ({ user: { api } }) => {
      const upload = api.putShipment(createTestDraft(crypto.randomUUID(), { draftStep: 9 }));
      await expect(upload).rejects.toMatchObject({ status: 400 });
    });

    contractTest('concurrent identical uploads count once', async ({ user }) => {
      const shipment = await user.createShipment();
      const results = await Promise.all([1, 2, 3].map(() => user.api.putShipment(shipment)));
      expect(results).toEqual(Array(3).fill({ status: 'stored', freeUsed: 1 }));
    });

    contractTest('storing a record publishes its version', async ({ user }) => {
      const { api, server } = user;
      const shipment = await user.addVersion(await user.createShipment(), createDelivery());
      const requestPublic = (route: string) =>
        server.fetch(`${server.apiUrl}/${route}/${shipment.verifyToken}`, {
          headers: { Accept: 'application/json' },
        });
      expect((await requestPublic('deca')).status).toBe(404);

      await api.putShipment(shipment);
      const verification = await (await requestPublic('verify')).json();
      expect(verification).toEqual({ number: shipment.number, status: 'delivered', version: 2 });
      const publicBytes = new Uint8Array(await (await requestPublic('deca')).arrayBuffer());
      expect(publicBytes).toEqual(await api.getPdf(shipment.id, shipment.events[1]!.controlPdfKey));
    });

    contractTest('altered content or events get 409 with the stored record', async ({ user }) => {
      const issued = await user.createShipment();
      const stored = await user.addVersion(issued, createVehicleChange());
      await user.api.putShipment(stored);
      const divergent = await user.addVersion(issued, createDelivery());
      for (const upload of [{ ...stored, observations: 'Altered' }, divergent, issued]) {
        expect(await user.api.putShipment(upload)).toEqual({ status: 'conflict', remote: stored });
      }
    });

    contractTest('rejected events are merged and never removed', async ({ user }) => {
      const issued = await user.createShipment();
      const rejectedEvents = (await user.addVersion(issued, createDelivery())).events.slice(1);
      const cancelled = await user.addVersion(issued, { type: 'cancelled' });
      await user.api.putShipment({ ...cancelled, rejectedEvents });
      await user.api.putShipment(cancelled);
      expect((await user.api.getChanges('')).changes).toContainEqual({
        type: 'shipment',
        shipment: { ...cancelled, rejectedEvents },
      });
    });

    contractTest("a draft's last write wins, and the stored one wins a tie", async ({ user }) => {
      const draft = createTestDraft(crypto.randomUUID(), { updatedAt: LATER });
      await user.api.putShipment(draft);
      expect(await user.api.putShipment(draft)).toMatchObject({ status: 'stored' });
      for (const updatedAt of [EARLIER, LATER]) {
        const result = await user.api.putShipment({ ...draft, updatedAt, observations: 'Other' });
        expect(result).toEqual({ status: 'conflict', remote: draft });
      }
    });

    contractTest('an issued draft stays deleted, whatever its clock says', async ({ user }) => {
      const shipment = await user.createShipment();
      await user.api.putShipment(shipment);
      const draft = createTestDraft(shipment.draftId, { updatedAt: '2030-01-01T00:00:00.000Z' });
      expect(await user.api.putShipment(draft)).toEqual({
        status: 'conflict',
        remote: { id: draft.id, updatedAt: shipment.issuedAt },
      });
    });

    contractTest('an issued shipment cannot be deleted', async ({ user }) => {
      const shipment = await user.createShipment();
      await user.api.putShipment(shipment);
      const result = await user.api.deleteShipment({ id: shipment.id, updatedAt: LATER });
      expect(result).toEqual({ status: 'conflict', remote: shipment });
    });

    contractTest('a deleted fleet record leaves a tombstone', async ({ user: { api } }) => {
      const tombstone = { id: crypto.randomUUID(), updatedAt: LATER };
      const record = {
        kind: 'vehicle',
        id: tombstone.id,
        updatedAt: EARLIER,
        plate: 'A1',
      } as const;
      await api.putFleetRecord(record);
      const { cursor } = await api.getChanges('');
      await api.deleteFleetRecord(tombstone);
      expect(await api.deleteFleetRecord(tombstone)).toEqual({ status: 'stored' });
      expect(await api.putFleetRecord(record)).toEqual({ status: 'conflict', remote: tombstone });
      const { changes } = await api.getChanges(cursor);
      expect(changes).toEqual([{ type: 'fleetRecordDeleted', ...tombstone }]);
    });

    contractTest('changes come in pages, in commit order', async ({ user: { api } }) => {
      const ids = Array.from({ length: 201 }, () => crypto.randomUUID());
      for (const id of ids) await api.deleteFleetRecord({ id, updatedAt: LATER });
      const firstPage = await api.getChanges('');
      const secondPage = await api.getChanges(firstPage.cursor);
      expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
      expect([...firstPage.changes, ...secondPage.changes]).toMatchObject(
        ids.map((id) => ({ id })),
      );
    });

    contractTest('two phones settle a lost response and a conflict', async ({ user }) => {
      const createPhone = () => createTestPhone({ ...user.server, token: user.token });
      const phones = [await createPhone(), await createPhone()] as const;
      const [first, second] = phones;
      first.faults.setFault('PUT /shipments/{id}', { type: 'loseResponse' }, 1);
      const { id } = await first.issueShipment();
      for (const phone of phones) await phone.syncNow();

      second.services.network.setConnected(false);
      await first.account.appendEvent(id, { type: 'cancelled' });
      await second.account.appendEvent(id, createDelivery());
      await first.syncNow();
      second.services.network.setConnected(true);
      for (const phone of [second, first]) await phone.syncNow();

      for (const { account } of phones) {
        await account.stopSync();
        expect(account.store.getState()).toMatchObject({ usedCount: 1, pendingUploadCount: 0 });
        expect(await account.loadShipment(id)).toMatchObject({
          status: 'cancelled',
          rejectedEvents: [createDelivery()],
        });
      }
    });
  });
}
