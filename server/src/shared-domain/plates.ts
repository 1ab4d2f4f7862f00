type Plates = { vehiclePlate: string; trailerPlate?: string };
type PlateEvent =
  ({ type: 'vehicleChanged' } & Plates) | { type: 'issued' | 'delivered' | 'cancelled' };

/** Returns the plates in force after the last change of vehicle. */
export function getCurrentPlates(shipment: Plates & { events: readonly PlateEvent[] }): Plates {
  const { vehiclePlate, trailerPlate } =
    shipment.events.findLast((event) => event.type === 'vehicleChanged') ?? shipment;
  return { vehiclePlate, trailerPlate };
}

/** True for a formatted plate of the current or the provincial Spanish series. */
export function isSpanishPlate(plate: string): boolean {
  return /^((R )?\d{4} [A-Z]{3}|[A-Z]{1,2}[ -]\d{4}[ -][A-Z]{1,2})$/.test(plate);
}
