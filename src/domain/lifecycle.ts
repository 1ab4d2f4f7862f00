import { formatPdfFileName, getPdfKey } from '../../server/src/shared-domain/documents';
import type { DocumentKind, IssuedShipment, PrintableShipment, UnprintedEvent } from './types';

export { getQrUrl } from '../../server/src/shared-domain/documents';
export { getTotalWeightKg, getUnNumbers } from '../../server/src/shared-domain/goods';
export { getCurrentPlates } from '../../server/src/shared-domain/plates';
export { getStatus } from '../../server/src/shared-domain/status';

export function getDelivery(shipment: PrintableShipment) {
  return shipment.events.find((event) => event.type === 'delivered');
}

export function getVersionPdfKey(
  shipment: IssuedShipment,
  kind: DocumentKind,
  version: number,
): string {
  const event = shipment.events[version - 1];
  if (!event) throw new RangeError(`Shipment ${shipment.id} has no version ${version}`);
  return getPdfKey(event, kind);
}

/** Returns the name under which a PDF is shared. Only an earlier version carries its number. */
export function getPdfFileName(
  shipment: IssuedShipment,
  kind: DocumentKind,
  version: number,
): string {
  return formatPdfFileName({
    kind,
    number: shipment.number,
    isInternational: shipment.scope === 'international',
    supersededVersion: version < shipment.events.length ? version : undefined,
  });
}

/** Returns the document whose QR code an inspector asks for. The DeCA covers only Spain. */
export function getPrimaryDocumentKind(shipment: Pick<IssuedShipment, 'scope'>): DocumentKind {
  return shipment.scope === 'national' ? 'control' : 'waybill';
}

/** Returns when the event took place. A delivery can be recorded later. */
export function getEventTime(event: UnprintedEvent): string {
  return event.type === 'delivered' ? event.deliveredAt : event.occurredAt;
}
