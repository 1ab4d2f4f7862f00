import { samples } from '@dev/samples';
import { createIssuedShipments } from '@dev/seed/transform-samples';
import {
  createSharedShipment,
  createSyncFixture,
  createTwoPhones,
} from '@dev/sync-testing/fixture';
import type { TestPhone } from '@dev/sync-testing/phone';
import {
  createDelivery,
  createTestDraft,
  createTestId,
  createVehicleChange,
} from '@dev/sync-testing/records';
import { installFakeTimers } from '@dev/testing/fake-timers';

installFakeTimers();

const draftId = createTestId(1);
const vehicle = { kind: 'vehicle', id: createTestId(2), plate: '4821 LKM' } as const;

function saveDraft(phone: TestPhone, observations: string) {
  return phone.account.saveDraft(createTestDraft(draftId, { observations }));
}

test('case 14: two offline phones issue different numbers, which sync does not change', async () => {
  const { first, second, syncBoth, disconnectBoth } = await createTwoPhones();
  disconnectBoth();
  const shipments = [await first.issueShipment(), await second.issueShipment()];
  expect(shipments.map(({ number }) => number)).toEqual(['2027-0001', '2027-0051']);
  await syncBoth();
  for (const shipment of shipments) {
    expect(await first.account.loadShipment(shipment.id)).toEqual(shipment);
    expect(await second.account.loadShipment(shipment.id)).toEqual(shipment);
  }
});

describe('conflicting events', () => {
  test("a delivery is printed again on top of the other phone's change of vehicle", async () => {
    const { first, second, syncBoth, id, serverAccount } = await createSharedShipment();
    const [vehicleChange, delivery] = [createVehicleChange(), createDelivery()];
    await first.account.appendEvent(id, vehicleChange);
    await second.account.appendEvent(id, delivery);
    await syncBoth();
    const [shipment] = serverAccount.listIssuedShipments();
    expect(shipment).toMatchObject({ events: [{}, vehicleChange, delivery], rejectedEvents: [] });
    expect(second.services.printer.printedHtml.at(-1)).toContain(shipment?.events[1]?.id);
    expect(second.getSummary(id)).toMatchObject({ syncState: 'synced', hasConflict: false });
  });

  test('a delivery that loses to a cancellation is kept with its signature and reported', async () => {
    const { first, second, syncBoth, id, serverAccount } = await createSharedShipment();
    await first.account.appendEvent(id, { type: 'cancelled' });
    await second.account.appendEvent(id, createDelivery());
    await syncBoth();
    expect(serverAccount.shipments.get(id)).toMatchObject({
      status: 'cancelled',
      rejectedEvents: [createDelivery()],
    });
    expect(second.getSummary(id)).toMatchObject({ status: 'cancelled', hasConflict: true });
    expect(first.getSummary(id)?.hasConflict).toBe(false);
  });

  test('the conflict notice stays until it is dismissed', async () => {
    const { first, second, syncBoth, id } = await createSharedShipment();
    await first.account.appendEvent(id, createDelivery());
    await second.account.appendEvent(id, { type: 'cancelled' });
    await syncBoth();
    await second.restart();
    expect(second.getSummary(id)?.hasConflict).toBe(true);
    await second.account.dismissConflict(id);
    expect(second.getSummary(id)?.hasConflict).toBe(false);
  });

  test('two cancellations are no conflict', async () => {
    const { first, second, syncBoth, id } = await createSharedShipment();
    await first.account.appendEvent(id, { type: 'cancelled' });
    await second.account.appendEvent(id, { type: 'cancelled' });
    await syncBoth();
    expect(second.getSummary(id)).toMatchObject({ syncState: 'synced', hasConflict: false });
  });

  test('a download does not overwrite an event that has not been uploaded', async () => {
    const { first, second, syncBoth, id } = await createSharedShipment();
    await first.account.appendEvent(id, createVehicleChange());
    await second.account.appendEvent(id, createDelivery());
    second.faults.setFault('PUT /shipments/{id}', { type: 'dropRequest' });
    await syncBoth();
    expect(second.getSummary(id)).toMatchObject({ status: 'delivered', syncState: 'local' });
  });
});

describe('drafts and the fleet', () => {
  test('the later edit wins, whichever phone syncs first', async () => {
    const { first, second, syncBoth, disconnectBoth } = await createTwoPhones();
    disconnectBoth();
    await saveDraft(second, 'Earlier');
    await jest.advanceTimersByTimeAsync(1000);
    await saveDraft(first, 'Later');
    await syncBoth();
    expect(await second.account.loadShipment(draftId)).toMatchObject({ observations: 'Later' });
  });

  test('an edit beats the record that it edited, even from a slower clock', async () => {
    const { first, second, syncBoth } = await createTwoPhones();
    first.services.clock.setNow('2027-01-20T00:00:00Z');
    await saveDraft(first, 'Original');
    await first.account.saveFleetRecord(vehicle);
    await syncBoth();
    await saveDraft(second, 'Edited');
    await second.account.saveFleetRecord({ ...vehicle, plate: '7730 MBC' });
    await syncBoth();
    expect(await first.account.loadShipment(draftId)).toMatchObject({ observations: 'Edited' });
    expect(first.getState().fleet.vehicles).toMatchObject([{ plate: '7730 MBC' }]);
  });

  test('a deleted draft leaves the other phone', async () => {
    const { first, second, syncBoth } = await createTwoPhones();
    await saveDraft(first, 'Original');
    await syncBoth();
    await second.account.deleteDraft(draftId);
    await syncBoth();
    expect(first.getState().summaries).toEqual([]);
  });

  test('an earlier edit does not bring back a draft that the other phone issued', async () => {
    const { first, second, syncBoth, disconnectBoth } = await createTwoPhones();
    await saveDraft(first, 'Original');
    await syncBoth();
    disconnectBoth();
    await saveDraft(second, 'Earlier');
    await jest.advanceTimersByTimeAsync(1000);
    const { id } = await first.issueShipment({ draftId });
    await syncBoth();
    expect(second.getState()).toMatchObject({ summaries: [{ id }], pendingUploadCount: 0 });
  });

  test("a deleted vehicle stops being the account's or the phone's default", async () => {
    const { first, second, syncBoth } = await createTwoPhones();
    await first.account.saveFleetRecord(vehicle);
    await first.account.saveFleetRecord({
      kind: 'defaults',
      id: 'defaults',
      vehicleId: vehicle.id,
    });
    await first.account.savePhoneDefaults({ vehicleId: vehicle.id });
    await syncBoth();
    expect(second.getState().fleet.accountDefaults).toEqual({ vehicleId: vehicle.id });
    expect(second.getState().fleet.phoneDefaults).toEqual({});

    await second.account.deleteFleetRecord(vehicle.id);
    await syncBoth();
    const { accountDefaults, phoneDefaults } = first.getState().fleet;
    expect([accountDefaults, phoneDefaults]).toEqual([{}, {}]);
  });
});

describe('downloads', () => {
  test("the other phone's change arrives within a minute", async () => {
    const { first, second } = await createTwoPhones();
    const { id } = await first.issueShipment();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(second.getState()).toMatchObject({ summaries: [{ id }], usedCount: 1 });
  });

  test('a new phone gets the fleet, the drafts and a history of several pages', async () => {
    const { phone, addPhone, serverAccount } = await createSyncFixture();
    await phone.account.saveFleetRecord(vehicle);
    await saveDraft(phone, 'Original');
    await phone.syncNow();
    createIssuedShipments(450).forEach(serverAccount.setShipment);
    const state = (await addPhone()).getState();
    expect(state).toMatchObject({ isRestoring: false, fleet: { vehicles: [vehicle] } });
    expect(state.summaries).toHaveLength(451);
  });

  test('a new phone fetches the PDFs on the road at once, and the others on demand', async () => {
    const { phone, addPhone } = await createSyncFixture();
    const [onTheRoad, delivered] = [await phone.issueShipment(), await phone.issueShipment()];
    await phone.account.appendEvent(delivered.id, createDelivery());
    await phone.syncNow();

    const { account, services } = await addPhone();
    const paths = [...services.files.entries.keys()];
    expect(paths).toEqual(Array(2).fill(expect.stringContaining(onTheRoad.id)));
    const path = await account.getPdfPath(delivered.id, delivered.events[0]!.waybillPdfKey);
    expect(services.files.entries.get(path)).toEqual(phone.services.files.entries.get(path));
  });

  test('a downloaded PDF that does not match its key is not stored', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    const { id, events } = samples.delivered;
    serverAccount.pdfs.set(events[0]!.controlPdfKey, Uint8Array.of(1, 2, 3));
    await expect(phone.account.getPdfPath(id, events[0]!.controlPdfKey)).rejects.toThrow('SHA-256');
    expect(phone.services.files.entries.size).toBe(0);
  });
});
