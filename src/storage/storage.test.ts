import range from 'lodash/range';
import sum from 'lodash/sum';
import { samples } from '@dev/samples';
import { createSyncFixture } from '@dev/sync-testing/fixture';
import type { TestPhone } from '@dev/sync-testing/phone';
import {
  createDelivery,
  createHistory,
  createTestDraft,
  createTestId,
} from '@dev/sync-testing/records';
import { installFakeTimers } from '@dev/testing/fake-timers';
import { FORMAT_VERSION, StorageError, getKeyPrefix } from './account-storage';

installFakeTimers();

const draftId = createTestId(1);

const getKey = (phone: TestPhone, name: string) => getKeyPrefix(phone.accountId) + name;

function rejectWrite(): never {
  throw new Error('No space left on device');
}

/** Replaces a stored value while the app is closed, and returns the new text. */
async function damageValue(phone: TestPhone, name: string, damage: (text: string) => string) {
  const { entries } = phone.services.keyValueStore;
  const key = getKey(phone, name);
  await phone.restart(() => entries.set(key, damage(entries.get(key) ?? '')));
  const damagedText = entries.get(key);
  await phone.syncNow();
  return damagedText;
}

describe('a history of 5,000 delivered shipments', () => {
  const history = createHistory(5000);
  let phone: TestPhone;

  beforeAll(async () => {
    const fixture = await createSyncFixture({ plan: 'paid' });
    history.forEach(fixture.serverAccount.setShipment);
    phone = await fixture.addPhone();
  });

  test('case 19: is readable, in small values that fit the configured 512 MB', async () => {
    await phone.restart();
    const shipments = await phone.account.loadRecentShipments(Infinity);
    expect(shipments.map(({ id }) => id)).toEqual(history.map(({ id }) => id).reverse());

    const values = [...phone.services.keyValueStore.entries.values()];
    const byteCounts = values.map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(100_000);
    expect(sum(byteCounts)).toBeLessThan(100_000_000);
  });

  test('opens with its newest rows before the rest is loaded', async () => {
    await phone.restart();
    expect(phone.getState().isHistoryLoaded).toBe(false);
    expect(phone.getState().summaries[0]?.id).toBe(history.at(-1)?.id);
    await phone.syncNow();
    expect(phone.getState().summaries).toHaveLength(history.length);
  });

  test('a draft save writes the draft and the first page only', async () => {
    const writtenKeys: string[] = [];
    phone.services.keyValueStore.beforeWrite = (key) => writtenKeys.push(key);
    await phone.account.saveDraft(createTestDraft(draftId));
    expect(writtenKeys).toEqual([
      getKey(phone, `shipments/${draftId}`),
      getKey(phone, 'first-page'),
    ]);
  });
});

describe('unreadable values', () => {
  const truncate = (text: string) => text.slice(0, 200);

  test.each([
    ['truncated', truncate],
    ['without a required field', (text: string) => text.replace('"origin"', '"other"')],
    ['without its status', (text: string) => text.replace('"status"', '"other"')],
    ['in a newer format', (text: string) => text.replace(`${FORMAT_VERSION}`, '99')],
  ])('case 20: a record %s is kept and reported, and the others load', async (_name, damage) => {
    const { phone } = await createSyncFixture();
    phone.services.network.setConnected(false);
    const [readable, damaged] = [await phone.issueShipment(), await phone.issueShipment()];
    const name = `shipments/${damaged.id}`;
    const damagedText = await damageValue(phone, name, damage);

    expect(phone.getState()).toMatchObject({
      summaries: [{ id: readable.id }],
      unreadableRecordCount: 1,
    });
    expect(phone.services.keyValueStore.entries.get(getKey(phone, name))).toBe(damagedText);
    expect((await phone.issueShipment()).number).toBe('2027-0003');
  });

  test('a record that the system cannot read does not block the others', async () => {
    const { phone } = await createSyncFixture();
    const { keyValueStore, network } = phone.services;
    network.setConnected(false);
    const [readable, damaged] = [await phone.issueShipment(), await phone.issueShipment()];
    const { getItem } = keyValueStore;
    keyValueStore.getItem = (key) =>
      key.endsWith(damaged.id) ? Promise.reject(new Error('I/O error')) : getItem(key);
    await phone.restart();
    await phone.syncNow();
    expect(phone.getState()).toMatchObject({
      summaries: [{ id: readable.id }],
      unreadableRecordCount: 1,
    });
  });

  test('a synced record is downloaded again, and its damaged text is set aside', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    const { id } = samples.delivered;
    serverAccount.setShipment(samples.delivered);
    await phone.syncNow();
    const damagedText = await damageValue(phone, `shipments/${id}`, truncate);
    expect(await phone.account.loadShipment(id)).toBeUndefined();
    expect(phone.getState().unreadableRecordCount).toBe(1);

    await phone.syncNow();
    expect(await phone.account.loadShipment(id)).toEqual(samples.delivered);
    const { entries } = phone.services.keyValueStore;
    expect(entries.get(getKey(phone, `unreadable/shipments/${id}`))).toBe(damagedText);
  });

  test('a summary is rebuilt from its record', async () => {
    const { phone } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    await phone.syncNow();
    const { summaries } = phone.getState();
    await damageValue(phone, `summaries/${id}`, truncate);
    expect(phone.getState()).toMatchObject({ summaries, unreadableRecordCount: 0 });
  });

  test('one fleet record is kept and reported, and the others load', async () => {
    const { phone } = await createSyncFixture();
    phone.services.network.setConnected(false);
    const saveVehicle = (index: number) =>
      phone.account.saveFleetRecord({
        kind: 'vehicle',
        id: createTestId(index),
        plate: `P${index}`,
      });
    await Promise.all([1, 2].map(saveVehicle));
    await damageValue(phone, 'fleet', (text) => text.replace('"P1"', '1111'));
    await saveVehicle(3);
    await phone.restart();
    expect(phone.getState()).toMatchObject({
      fleet: { vehicles: [{ plate: 'P2' }, { plate: 'P3' }] },
      unreadableRecordCount: 1,
    });
  });

  test('the whole fleet is downloaded again', async () => {
    const { phone } = await createSyncFixture();
    await phone.account.saveFleetRecord({ kind: 'vehicle', id: draftId, plate: '4821 LKM' });
    await phone.syncNow();
    await damageValue(phone, 'fleet', () => '{');
    expect(phone.getState().fleet.vehicles).toMatchObject([{ plate: '4821 LKM' }]);
  });

  test('a field from a newer server does not make a record unreadable', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    const shipment = { ...samples.delivered, newField: true };
    serverAccount.setShipment(shipment);
    await phone.syncNow();
    expect(await phone.account.loadShipment(shipment.id)).toEqual(shipment);
  });
});

describe('failed writes', () => {
  test('a full disk is reported and leaves the previous state readable', async () => {
    const { phone } = await createSyncFixture();
    const { keyValueStore } = phone.services;
    const { id } = await phone.issueShipment();
    await phone.syncNow();
    keyValueStore.beforeWrite = rejectWrite;
    await expect(phone.account.appendEvent(id, createDelivery())).rejects.toThrow(StorageError);
    expect(phone.getState()).toMatchObject({
      hasStorageFailure: true,
      summaries: [{ status: 'issued' }],
    });

    keyValueStore.beforeWrite = undefined;
    await phone.account.appendEvent(id, createDelivery());
    expect(phone.getState().hasStorageFailure).toBe(false);
  });

  test.each(range(7))(
    'a crash after %i writes of an issue leaves either the draft or the document',
    async (writeCount) => {
      const { phone } = await createSyncFixture();
      const { keyValueStore, files, network } = phone.services;
      await phone.account.saveDraft(createTestDraft(draftId));
      await phone.syncNow();
      network.setConnected(false);
      let attemptCount = 0;
      keyValueStore.beforeWrite = files.beforeWrite = () => {
        attemptCount += 1;
        if (attemptCount > writeCount) rejectWrite();
      };
      const expectedStatus = await phone.issueShipment({ draftId }).then(
        () => 'issued',
        () => 'draft',
      );

      await phone.restart(() => (keyValueStore.beforeWrite = files.beforeWrite = undefined));
      await phone.syncNow();
      expect(phone.getState().summaries).toMatchObject([{ status: expectedStatus }]);
      expect((await phone.issueShipment({ draftId })).number).toBe('2027-0001');
    },
  );
});
