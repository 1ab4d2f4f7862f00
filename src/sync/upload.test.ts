import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { HttpError } from '@dev/memory-server';
import { createSyncFixture } from '@dev/sync-testing/fixture';
import { createDelivery, createTestDraft, createTestId } from '@dev/sync-testing/records';
import { installFakeTimers } from '@dev/testing/fake-timers';

installFakeTimers();

const PUT_SHIPMENT = 'PUT /shipments/{id}';
const PUT_PDF = 'PUT /shipments/{id}/pdf';
const SERVER_ERROR = { type: 'refuse', status: 500 } as const;
const FIVE_MINUTES_MS = 300_000;
const advanceTime = jest.advanceTimersByTimeAsync;

async function createFailedUpload() {
  const fixture = await createSyncFixture();
  fixture.phone.faults.setFault(PUT_SHIPMENT, SERVER_ERROR);
  const { id } = await fixture.phone.issueShipment();
  await advanceTime(2_000 + 10_000 + 60_000 + FIVE_MINUTES_MS);
  return { ...fixture, id };
}

describe('the retry schedule', () => {
  test('is 2 s, 10 s, 60 s and then 5 minutes, with failed after five failures', async () => {
    const { phone } = await createSyncFixture();
    phone.faults.setFault(PUT_SHIPMENT, SERVER_ERROR);
    const { id } = await phone.issueShipment();
    await advanceTime(0);

    const delaysMs = [2_000, 10_000, 60_000, FIVE_MINUTES_MS, FIVE_MINUTES_MS, FIVE_MINUTES_MS];
    for (const [index, delayMs] of delaysMs.entries()) {
      const failureCount = index + 1;
      await advanceTime(delayMs - 1);
      expect(phone.faults.countRequests(PUT_SHIPMENT)).toBe(failureCount);
      expect(phone.getSummary(id)?.syncState).toBe(failureCount < 5 ? 'local' : 'failed');
      await advanceTime(1);
    }
  });

  test('a manual retry uploads a failed shipment at once', async () => {
    const { phone, id } = await createFailedUpload();
    phone.faults.clearFaults();
    await phone.syncNow();
    expect(phone.getSummary(id)?.syncState).toBe('synced');
  });

  test('the queue and the failed state survive a restart', async () => {
    const { phone, id } = await createFailedUpload();
    await phone.restart();
    await advanceTime(0);
    expect(phone.getSummary(id)?.syncState).toBe('failed');
    phone.faults.clearFaults();
    await advanceTime(2_000);
    expect(phone.getSummary(id)?.syncState).toBe('synced');
  });

  test('an hour with no signal is not a failure, and reconnecting uploads at once', async () => {
    const { phone } = await createSyncFixture();
    phone.services.network.setConnected(false);
    const { id } = await phone.issueShipment();
    await advanceTime(3_600_000);
    expect(phone.getSummary(id)?.syncState).toBe('local');
    expect(phone.getState()).toMatchObject({ isServerReachable: false, pendingUploadCount: 1 });

    phone.services.network.setConnected(true);
    await advanceTime(0);
    expect(phone.getSummary(id)?.syncState).toBe('synced');
    expect(phone.getState()).toMatchObject({ isServerReachable: true, pendingUploadCount: 0 });
  });

  test('a request that hangs times out and is retried', async () => {
    const { phone } = await createSyncFixture();
    phone.faults.setFault(PUT_PDF, { type: 'delay', delayMs: FIVE_MINUTES_MS }, 1);
    const { id } = await phone.issueShipment();
    await advanceTime(0);
    expect(phone.getSummary(id)?.syncState).toBe('uploading');
    await advanceTime(REQUEST_TIMEOUT_MS + 3_000);
    expect(phone.getSummary(id)?.syncState).toBe('synced');
  });

  test('reconnecting does not wait for a request that hangs', async () => {
    const { phone } = await createSyncFixture();
    phone.faults.setFault(PUT_PDF, { type: 'delay', delayMs: FIVE_MINUTES_MS }, 1);
    const { id } = await phone.issueShipment();
    await advanceTime(0);
    phone.services.network.setConnected(false);
    phone.services.network.setConnected(true);
    await advanceTime(0);
    expect(phone.getSummary(id)?.syncState).toBe('synced');
  });
});

describe('the queue', () => {
  test('a record is not sent before its PDFs', async () => {
    const { phone } = await createSyncFixture();
    phone.faults.setFault(PUT_PDF, { type: 'dropRequest' });
    await phone.issueShipment();
    await phone.syncNow();
    expect(phone.faults.countRequests(PUT_SHIPMENT)).toBe(0);
  });

  test('an issued shipment uploads before an older draft', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    phone.services.network.setConnected(false);
    await phone.account.saveDraft(createTestDraft(createTestId(1)));
    const { id } = await phone.issueShipment();
    await advanceTime(0);
    phone.services.network.setConnected(true);
    await advanceTime(0);
    const ids = [...serverAccount.shipments.keys()];
    expect(ids.indexOf(createTestId(1))).toBeGreaterThan(ids.indexOf(id));
  });

  test('a refused shipment says why, is kept, and does not hold up the next', async () => {
    const { phone } = await createSyncFixture();
    phone.faults.setFault(PUT_SHIPMENT, { type: 'refuse', status: 422, code: 'invalid_record' }, 1);
    const refused = await phone.issueShipment();
    await advanceTime(0);
    const next = await phone.issueShipment();
    await advanceTime(0);
    expect(phone.getSummary(refused.id)).toMatchObject({
      syncState: 'failed',
      refusal: { code: 'invalid_record' },
    });
    expect(phone.getSummary(next.id)?.syncState).toBe('synced');

    await advanceTime(FIVE_MINUTES_MS);
    expect(phone.getSummary(refused.id)).toMatchObject({ syncState: 'synced', refusal: undefined });
  });

  test('a 409 that changes nothing is a refusal and not a loop', async () => {
    const { phone, server } = await createSyncFixture();
    server.stubRoute(PUT_SHIPMENT, ({ params }) => {
      const tombstone = { id: params.id, updatedAt: '2027-01-01T00:00:00Z' };
      throw new HttpError(409, 'record_deleted', { tombstone });
    });
    const { id } = await phone.issueShipment();
    await advanceTime(0);
    expect(phone.getSummary(id)).toMatchObject({ status: 'issued', refusal: { code: 'conflict' } });
  });

  test('a minute of typing uploads the draft six times, the last one complete', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    const id = createTestId(1);
    for (let count = 1; count <= 120; count += 1) {
      await phone.account.saveDraft(createTestDraft(id, { observations: String(count) }));
      await advanceTime(500);
    }
    expect(phone.faults.countRequests(PUT_SHIPMENT)).toBe(6);
    expect(serverAccount.shipments.get(id)).toMatchObject({ observations: '120' });
  });

  test('a delivery recorded during the upload of the issue is uploaded too', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    phone.faults.setFault(PUT_SHIPMENT, { type: 'delay', delayMs: 1000 }, 1);
    const { id } = await phone.issueShipment();
    await advanceTime(0);
    await phone.account.appendEvent(id, createDelivery());
    await advanceTime(1000);
    expect(serverAccount.shipments.get(id)).toMatchObject({ status: 'delivered' });
  });

  test('PDFs lost before their upload are printed again', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    phone.services.network.setConnected(false);
    const { id } = await phone.issueShipment();
    await advanceTime(0);
    phone.services.files.entries.clear();
    phone.services.network.setConnected(true);
    await advanceTime(0);
    expect(phone.getSummary(id)?.syncState).toBe('synced');
    expect(serverAccount.pdfs.size).toBe(2);
  });

  test('earlier PDFs are uploaded again if the server lacks them', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    await phone.syncNow();
    serverAccount.pdfs.clear();
    await phone.account.appendEvent(id, createDelivery());
    await phone.syncNow();
    expect(serverAccount.pdfs.size).toBe(4);
  });
});

test('case 15: a retry after a lost response leaves one record and counts once', async () => {
  const { phone, serverAccount } = await createSyncFixture();
  phone.faults.setFault(PUT_SHIPMENT, { type: 'loseResponse' }, 1);
  const { id } = await phone.issueShipment();
  await advanceTime(2_000);
  expect(phone.faults.countRequests(PUT_SHIPMENT)).toBe(2);
  expect(serverAccount.listIssuedShipments()).toMatchObject([{ id }]);
  expect([serverAccount.profile.freeUsed, phone.getState().usedCount]).toEqual([1, 1]);
});

test('case 16: the phone uploads when the system reports offline but the server answers', async () => {
  const { phone } = await createSyncFixture();
  phone.services.network.setConnected(false);
  // Requests pass again, and no listener is told.
  phone.services.network.isConnected = true;
  const { id } = await phone.issueShipment();
  await advanceTime(0);
  expect(phone.getSummary(id)?.syncState).toBe('synced');
  expect(phone.getState().isServerReachable).toBe(true);
});

test("case 16: a captive portal's 200 is not an acknowledgement", async () => {
  const { phone } = await createSyncFixture();
  phone.faults.setFault(PUT_SHIPMENT, { type: 'captivePortal' });
  phone.faults.setFault('PUT /fleet/{id}', { type: 'captivePortal' });
  await phone.account.saveFleetRecord({ kind: 'vehicle', id: createTestId(1), plate: '4821 LKM' });
  await phone.issueShipment();
  await advanceTime(0);
  expect(phone.getState()).toMatchObject({ pendingUploadCount: 2, isServerReachable: false });
});

test('case 16: a 200 with other JSON is not an acknowledgement', async () => {
  const { phone, server } = await createSyncFixture();
  server.stubRoute(PUT_SHIPMENT, () => ({ captive: true }));
  const { id } = await phone.issueShipment();
  await advanceTime(0);
  expect(phone.getSummary(id)?.syncState).toBe('local');
});

test('case 17: deliveries signed offline keep their own signature and time', async () => {
  const { phone, serverAccount } = await createSyncFixture();
  const { clock, network } = phone.services;
  const deliveries = [
    createDelivery('Lucía Ortega', '2027-01-11T08:10:00.000Z'),
    createDelivery('Iker Sanz', '2027-01-11T09:05:00.000Z'),
  ];
  network.setConnected(false);
  const shipmentIds: string[] = [];
  for (const delivery of deliveries) {
    const { id } = await phone.issueShipment();
    shipmentIds.push(id);
    clock.setNow(delivery.deliveredAt);
    await phone.account.appendEvent(id, delivery);
  }
  clock.setNow('2027-01-11T11:00:00.000Z');
  network.setConnected(true);
  await phone.syncNow();
  expect(shipmentIds.map((id) => serverAccount.shipments.get(id))).toMatchObject(
    deliveries.map((delivery) => ({
      events: [{}, { ...delivery, occurredAt: delivery.deliveredAt }],
    })),
  );
});
