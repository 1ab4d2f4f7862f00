import { getCurrentPlates } from './lifecycle';
import { cleanText } from './text';
import type { EventInput, Fleet, IssuedShipment, Signature } from './types';

/** Allows for a picker that shows whole minutes, and for clocks that differ between phones. */
const DELIVERY_TIME_TOLERANCE_MS = 5 * 60_000;

export type DeliveryValues = {
  deliveredAt: string;
  hasReservations: boolean;
  note: string;
  signature?: Signature;
};

export function getDeliveryErrors(values: DeliveryValues, shipment: IssuedShipment, now: Date) {
  const deliveredTime = Date.parse(values.deliveredAt);
  // The issuing phone's clock can be ahead of this one's. The present is always a valid time.
  const earliestTime = Math.min(Date.parse(shipment.issuedAt), now.getTime());
  const errors: {
    deliveredAt?: 'beforeIssue' | 'inFuture';
    note?: 'reservations';
    signature?: 'signature';
  } = {};
  if (deliveredTime < earliestTime - DELIVERY_TIME_TOLERANCE_MS) errors.deliveredAt = 'beforeIssue';
  if (deliveredTime > now.getTime() + DELIVERY_TIME_TOLERANCE_MS) errors.deliveredAt = 'inFuture';
  if (values.hasReservations && cleanText(values.note) === '') errors.note = 'reservations';
  if (!values.signature) errors.signature = 'signature';
  return errors;
}

export function createDeliveryEvent({ note, ...values }: Required<DeliveryValues>): EventInput {
  return { type: 'delivered', ...values, deliveryNote: cleanText(note) || undefined };
}

/** An empty id keeps the current plate. A null `trailerId` means no trailer. */
export type VehicleChangeValues = {
  vehicleId: string | null;
  trailerId: string | null;
  reason: string;
};

export function createVehicleChangeValues(
  shipment: IssuedShipment,
  fleet: Fleet,
): VehicleChangeValues {
  const { vehiclePlate, trailerPlate } = getCurrentPlates(shipment);
  const trailer = fleet.trailers.find(({ plate }) => plate === trailerPlate);
  return {
    vehicleId: fleet.vehicles.find(({ plate }) => plate === vehiclePlate)?.id ?? '',
    trailerId: trailerPlate ? (trailer?.id ?? '') : null,
    reason: '',
  };
}

export function createVehicleChangeEvent(
  values: VehicleChangeValues,
  shipment: IssuedShipment,
  fleet: Fleet,
) {
  const current = getCurrentPlates(shipment);
  const trailerPlate =
    fleet.trailers.find(({ id }) => id === values.trailerId)?.plate ?? current.trailerPlate;
  return {
    type: 'vehicleChanged',
    vehiclePlate:
      fleet.vehicles.find(({ id }) => id === values.vehicleId)?.plate ?? current.vehiclePlate,
    trailerPlate: values.trailerId === null ? undefined : trailerPlate,
    reason: cleanText(values.reason),
  } satisfies EventInput;
}

export function getVehicleChangeErrors(
  event: ReturnType<typeof createVehicleChangeEvent>,
  shipment: IssuedShipment,
) {
  const current = getCurrentPlates(shipment);
  return {
    isUnchanged:
      event.vehiclePlate === current.vehiclePlate && event.trailerPlate === current.trailerPlate,
    isReasonMissing: event.reason === '',
  };
}
