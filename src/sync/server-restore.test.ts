import { createServerAccount } from '@dev/memory-server/account';
import { createSyncFixture } from '@dev/sync-testing/fixture';
import {
  createDelivery,
  createTestDraft,
  createTestId,
  createVehicleChange,
} from '@dev/sync-testing/records';
import { installFakeTimers } from '@dev/testing/fake-timers';

installFakeTimers();

const vehicle = { kind: 'vehicle', id: createTestId(2), plate: '4821 LKM' } as const;

/** The server returns to an empty account, so the phone's cursor is ahead of its changes. */
async function createRestoredServer() {
  const fixture = await createSyncFixture();
  const { phone, serverAccount } = fixture;
  const backup = createServerAccount({ ...serverAccount.profile });
  const { id } = await phone.issueShipment();
  await phone.account.appendEvent(id, createDelivery());
  await phone.account.saveFleetRecord(vehicle);
  await phone.syncNow();
  Object.assign(serverAccount, backup);
  return { ...fixture, id };
}

test('a phone uploads again what the restored server lost', async () => {
  const { phone, serverAccount, id } = await createRestoredServer();
  await phone.syncNow();
  expect(serverAccount.listIssuedShipments()).toMatchObject([{ id, status: 'delivered' }]);
  expect(serverAccount.pdfs.size).toBe(4);
  expect(serverAccount.fleet.get(vehicle.id)).toMatchObject(vehicle);
  expect(phone.getState()).toMatchObject({ pendingUploadCount: 0, usedCount: 1 });
});

test('a phone downloads a change whose number is below its old cursor', async () => {
  const { phone, serverAccount } = await createRestoredServer();
  const draft = createTestDraft(createTestId(1));
  serverAccount.writeDraft(draft);
  await phone.syncNow();
  await phone.syncNow();
  expect(await phone.account.loadShipment(draft.id)).toEqual(draft);
});

test("a download of an older copy does not erase the phone's acknowledged events", async () => {
  const { phone, serverAccount } = await createSyncFixture();
  const firstVersion = await phone.issueShipment();
  await phone.account.appendEvent(firstVersion.id, createVehicleChange());
  await phone.syncNow();
  serverAccount.setShipment(firstVersion);
  await phone.syncNow();
  expect(serverAccount.shipments.get(firstVersion.id)).toHaveProperty('events.length', 2);
});
