import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createShipmentClient } from '../../test/shipment-client.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';
import type { FleetRecord } from './record-schemas.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

const updatedAt = '2027-01-10T08:00:00.000Z';
const LATER = '2027-01-10T09:00:00.000Z';

const vehicle: FleetRecord = { kind: 'vehicle', id: randomUUID(), updatedAt, plate: '4821 LKM' };
const defaults: FleetRecord = {
  kind: 'defaults',
  id: 'defaults',
  updatedAt,
  vehicleId: vehicle.id,
};

test.each<FleetRecord>([
  vehicle,
  defaults,
  { kind: 'trailer', id: randomUUID(), updatedAt, plate: 'R 1934 BCT' },
  { kind: 'driver', id: randomUUID(), updatedAt, fullName: 'Ștefan Țîrlea', idNumber: '' },
  {
    kind: 'carrier',
    id: 'carrier',
    updatedAt,
    name: 'Ibáñez SL',
    taxId: 'B12345674',
    address: 'Reus',
    countryCode: 'ES',
    licenceNumber: '',
  },
])('stores a $kind record as sent', async (record) => {
  expect((await client.putFleetRecord(record)).statusCode).toBe(204);
  expect((await client.getChanges()).changes).toEqual([{ type: 'fleetRecord', record }]);
});

test('an earlier write gets 409 with the stored record', async () => {
  const record = { ...vehicle, updatedAt: LATER, plate: '7310 MBC' };
  await client.putFleetRecord(record);
  const response = await client.putFleetRecord(vehicle);
  expect([response.statusCode, response.json().record]).toEqual([409, record]);
});

test('a deletion leaves a tombstone that refuses earlier writes', async () => {
  await client.putFleetRecord(vehicle);
  await client.deleteFleetRecord(vehicle.id, LATER);
  const response = await client.putFleetRecord(vehicle);
  const tombstone = { id: vehicle.id, updatedAt: LATER };
  expect([response.statusCode, response.json().tombstone]).toEqual([409, tombstone]);
  expect((await client.getChanges()).changes).toEqual([
    { type: 'fleetRecordDeleted', ...tombstone },
  ]);
});

test("another account's writes to the same ids do not reach these records", async () => {
  await client.putFleetRecord(vehicle);
  await client.putFleetRecord(defaults);
  const otherClient = await createShipmentClient(app);
  await otherClient.deleteFleetRecord(vehicle.id, LATER);
  await otherClient.putFleetRecord({ ...defaults, updatedAt: LATER });
  const { changes } = await client.getChanges();
  expect(changes.map((change) => change.record)).toEqual([vehicle, defaults]);
});

test.each([
  ['plate', { plate: '' }],
  ['plate', { plate: 4821 }],
  ['kind', { kind: 'boat' }],
  ['fullName', { kind: 'driver' }],
])('an invalid record gets 400 that names %s', async (field, overrides) => {
  const response = await client.putFleetRecord({ ...vehicle, ...overrides });
  expect([response.statusCode, response.json().field]).toEqual([400, field]);
});
