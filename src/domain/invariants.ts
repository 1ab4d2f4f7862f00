import { isValidTimeZone } from './time-zone';
import type { IssuedShipment } from './types';

/** Describes the first of the server's rules that `shipment` breaks and its schema cannot express. */
export function findInvariantViolation(shipment: IssuedShipment): string | undefined {
  if (!isValidTimeZone(shipment.timeZone)) {
    return `#/timeZone: "${shipment.timeZone}" is not an IANA time zone`;
  }
  const roles = shipment.signatures.map((signature) => signature.role);
  if (!roles.includes('sender') || !roles.includes('driver')) {
    return '#/signatures: must have the roles sender and driver';
  }
  const lineIndex = shipment.goods.findIndex(
    (line) => line.weightKg === undefined && !line.adr?.isEmptyUncleaned,
  );
  if (lineIndex !== -1) {
    return `#/goods/${lineIndex}/weightKg: is required unless adr.isEmptyUncleaned is true`;
  }
  const eventIndex = shipment.events.findIndex(
    (event) => event.type === 'delivered' && event.signature.role !== 'recipient',
  );
  if (eventIndex !== -1) return `#/events/${eventIndex}/signature/role: must be recipient`;
}
