import type { DraftShipment, Fleet } from '../types';

export type FleetIds = Pick<DraftShipment, 'vehicleId' | 'trailerId' | 'driverIds'>;

/** Returns the records that the draft names. One that is not chosen or was deleted is undefined. */
export function getFleetSelection({ vehicleId, trailerId, driverIds }: FleetIds, fleet: Fleet) {
  return {
    carrier: fleet.carrier,
    vehicle: fleet.vehicles.find(({ id }) => id === vehicleId),
    trailer: fleet.trailers.find(({ id }) => id === trailerId),
    drivers: driverIds.map((driverId) => fleet.drivers.find(({ id }) => id === driverId)),
  };
}
