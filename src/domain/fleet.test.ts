import { createFleetItemSchema, getDefaultId, setDefault } from './fleet';
import type { Fleet, Vehicle } from './types';

const createVehicle = (id: string, plate: string): Vehicle => ({
  kind: 'vehicle',
  id,
  plate,
  updatedAt: '2027-01-10T08:00:00.000Z',
});
const fleet: Fleet = {
  vehicles: [createVehicle('first', '4821 LKM'), createVehicle('second', '7305 MBF')],
  trailers: [],
  drivers: [],
  accountDefaults: { vehicleId: 'first' },
  phoneDefaults: {},
};

test('the default of this phone overrides the default of the account', () => {
  expect(getDefaultId({ ...fleet, phoneDefaults: { vehicleId: 'second' } }, 'vehicle')).toBe(
    'second',
  );
});

test('a deleted phone default gives way to the default of the account', () => {
  expect(getDefaultId({ ...fleet, phoneDefaults: { vehicleId: 'deleted' } }, 'vehicle')).toBe(
    'first',
  );
});

test('saving a vehicle that is not the default leaves the default unchanged', () => {
  expect(setDefault({ vehicleId: 'first' }, { kind: 'vehicle', id: 'second' }, false)).toEqual({
    vehicleId: 'first',
  });
});

test('a plate that is already in the fleet is refused however it is typed', async () => {
  await expect(
    createFleetItemSchema('vehicle', fleet.vehicles).validate({ name: '4821-lkm' }),
  ).rejects.toThrow('duplicatePlate');
});
