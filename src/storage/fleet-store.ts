import partition from 'lodash/partition';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import type { Fleet, FleetDefaults, FleetRecord } from '@/domain/types';
import type { AccountStorage } from './account-storage';
import { isFleetEntry, type FleetEntry } from './formats';

const FLEET_NAME = 'fleet';

function createFleet(records: FleetRecord[], phoneDefaults: FleetDefaults): Fleet {
  const ids = new Set(records.map((record) => record.id));
  const omitDeletedIds = ({ vehicleId, trailerId, driverId }: FleetDefaults = {}): FleetDefaults =>
    pickBy({ vehicleId, trailerId, driverId }, (id) => id && ids.has(id));
  const listRecords = <Kind extends FleetRecord['kind']>(kind: Kind) =>
    records.filter(
      (record): record is Extract<FleetRecord, { kind: Kind }> => record.kind === kind,
    );

  return {
    carrier: listRecords('carrier')[0],
    vehicles: sortBy(listRecords('vehicle'), 'plate', 'id'),
    trailers: sortBy(listRecords('trailer'), 'plate', 'id'),
    drivers: sortBy(listRecords('driver'), 'fullName', 'id'),
    accountDefaults: omitDeletedIds(listRecords('defaults')[0]),
    phoneDefaults: omitDeletedIds(phoneDefaults),
  };
}

/** A fleet is small and the first screen needs it, so its entries share one value. */
export async function openFleetStore(storage: AccountStorage) {
  const storedValues: unknown[] = (await storage.readValue(FLEET_NAME, Array.isArray)) ?? [];
  const [validEntries, unreadableValues] = partition(storedValues, isFleetEntry);
  let entries = new Map(validEntries.map((entry) => [entry.record.id, entry]));

  return {
    /** The whole value failed validation, so the fleet has to be downloaded again. */
    isUnreadable: storage.isUnreadable(FLEET_NAME),
    unreadableCount: unreadableValues.length,
    getEntry: (id: string) => entries.get(id),
    getEntries: () => [...entries.values()],
    getPendingEntries: () => [...entries.values()].filter((entry) => entry.isPending),

    getFleet(phoneDefaults: FleetDefaults): Fleet {
      const records = [...entries.values()].flatMap(({ record }) =>
        'kind' in record ? record : [],
      );
      return createFleet(records, phoneDefaults);
    },

    async saveEntries(changedEntries: readonly FleetEntry[]) {
      if (changedEntries.length === 0) return;
      const updatedEntries = new Map(entries);
      for (const entry of changedEntries) updatedEntries.set(entry.record.id, entry);
      await storage.writeValue(FLEET_NAME, [...updatedEntries.values(), ...unreadableValues]);
      entries = updatedEntries;
    },
  };
}
