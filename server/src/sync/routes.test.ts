import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { type ChangesPage } from '../../test/shipment-client.ts';
import {
  GOODS_LINE,
  ISSUED_AT,
  YEAR,
  createDraft,
  createShipment,
} from '../../test/shipment-fixtures.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';
import { MAX_PAGE_CHANGES } from './changes.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

function createVehicle() {
  return { kind: 'vehicle', id: randomUUID(), updatedAt: ISSUED_AT, plate: '4821 LKM' };
}

async function readAllPages(cursor = ''): Promise<ChangesPage[]> {
  const page = await client.getChanges(cursor);
  return page.hasMore ? [page, ...(await readAllPages(page.cursor))] : [page];
}

function listIds(pages: ChangesPage[]) {
  return pages.flatMap((page) =>
    page.changes.map((change) => (change.shipment ?? change.record ?? change).id),
  );
}

describe('GET /changes', () => {
  test('is empty for a new account', async () => {
    const response = await client.sendRequest({ url: '/changes' });
    expect(response.json()).toEqual({ changes: [], cursor: '0', hasMore: false, freeUsed: 0 });
  });

  test('lists every kind in commit order, an edited record at its last position', async () => {
    const [draft, vehicle] = [createDraft(), createVehicle()];
    await client.putShipment(draft);
    await client.putFleetRecord(vehicle);
    const shipment = await client.storeShipment(createShipment());
    await client.putShipment({ ...draft, updatedAt: `${YEAR}-02-01T00:00:00Z` });
    expect(listIds(await readAllPages())).toEqual([
      vehicle.id,
      shipment.id,
      shipment.draftId,
      draft.id,
    ]);
  });

  test('keeps the cursor when nothing changed', async () => {
    await client.putShipment(createDraft());
    const { cursor } = await client.getChanges();
    expect(await client.getChanges(cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
  });

  test('bounds a page by its number of changes', async () => {
    const vehicles = Array.from({ length: MAX_PAGE_CHANGES + 1 }, createVehicle);
    for (const vehicle of vehicles) await client.putFleetRecord(vehicle);
    const pages = await readAllPages();
    expect(pages.map((page) => page.changes.length)).toEqual([MAX_PAGE_CHANGES, 1]);
    expect(listIds(pages)).toEqual(vehicles.map((vehicle) => vehicle.id));
  });

  test('bounds a page by its bytes', async () => {
    const goods = Array(200).fill({ ...GOODS_LINE, description: 'a'.repeat(2000) });
    await Promise.all(
      Array.from({ length: 5 }, () => client.storeShipment(createShipment({ goods }))),
    );
    expect((await readAllPages()).map((page) => page.changes.length)).toEqual([4, 4, 2]);
  });

  test('skips no change that commits while a phone is paging', async () => {
    const writtenIds: string[] = [];
    async function writeRecords() {
      for (let index = 0; index < 8; index++) {
        const [draft, vehicle, shipment] = [createDraft(), createVehicle(), createShipment()];
        await Promise.all([
          client.putShipment(draft),
          client.putFleetRecord(vehicle),
          client.storeShipment(shipment),
        ]);
        writtenIds.push(draft.id, vehicle.id, shipment.id, shipment.draftId);
      }
    }
    let isWriting = true;
    const writers = Promise.all([writeRecords(), writeRecords(), writeRecords()]).finally(
      () => (isWriting = false),
    );
    const pages: ChangesPage[] = [];
    while (isWriting) pages.push(await client.getChanges(pages.at(-1)?.cursor));
    await writers;
    pages.push(...(await readAllPages(pages.at(-1)?.cursor)));
    expect(listIds(pages).sort()).toEqual(writtenIds.sort());
  });

  test('refuses a malformed cursor', async () => {
    const response = await client.sendRequest({ url: '/changes?cursor=abc' });
    expect([response.statusCode, response.json().field]).toEqual([400, 'cursor']);
  });
});

describe('POST /number-blocks', () => {
  const firstRequest = { deviceId: 'phone', year: 2027, blockIndex: 0 };

  async function getFirstNumber(overrides: Partial<typeof firstRequest> = {}): Promise<number> {
    return (await client.requestNumberBlock({ ...firstRequest, ...overrides })).json().firstNumber;
  }

  test('gives one phone consecutive blocks of 50', async () => {
    const response = await client.requestNumberBlock(firstRequest);
    expect(response.json()).toEqual({ year: 2027, firstNumber: 1, lastNumber: 50 });
    expect(await getFirstNumber({ blockIndex: 1 })).toBe(51);
  });

  test('starts at 1 in a new year', async () => {
    await getFirstNumber();
    expect(await getFirstNumber({ year: 2028 })).toBe(1);
  });

  test('answers repeated requests with the same block, and uses up no other', async () => {
    expect(await Promise.all([getFirstNumber(), getFirstNumber(), getFirstNumber()])).toEqual([
      1, 1, 1,
    ]);
    expect(await getFirstNumber({ deviceId: 'office' })).toBe(51);
  });

  test('case 14: concurrent phones get disjoint blocks', async () => {
    const requests = ['a', 'b', 'c', 'd'].map((deviceId) => getFirstNumber({ deviceId }));
    expect(new Set(await Promise.all(requests))).toEqual(new Set([1, 51, 101, 151]));
  });
});
