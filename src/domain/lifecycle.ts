import type {
  DocumentKind,
  GoodsLine,
  IssuedShipment,
  PrintableShipment,
  ShipmentEvent,
  UnprintedEvent,
} from './types';

type Plates = Pick<IssuedShipment, 'vehiclePlate' | 'trailerPlate'>;

export function getStatus(events: readonly UnprintedEvent[]): IssuedShipment['status'] {
  const lastType = events.at(-1)?.type;
  return lastType === 'delivered' || lastType === 'cancelled' ? lastType : 'issued';
}

/** Returns the plates in force after the last change of vehicle. */
export function getCurrentPlates(shipment: PrintableShipment): Plates {
  const { vehiclePlate, trailerPlate } =
    shipment.events.findLast((event) => event.type === 'vehicleChanged') ?? shipment;
  return { vehiclePlate, trailerPlate };
}

export function getDelivery(shipment: PrintableShipment) {
  return shipment.events.find((event) => event.type === 'delivered');
}

export function getTotalWeightKg(goods: readonly GoodsLine[]): number {
  return goods.reduce((total, line) => total + (line.weightKg ?? 0), 0);
}

export function getPdfKey(event: ShipmentEvent, kind: DocumentKind): string {
  return kind === 'control' ? event.controlPdfKey : event.waybillPdfKey;
}

/** Returns the URL in a document's QR code: the direct download, or the verification page. */
export function getQrUrl(
  shipment: Pick<IssuedShipment, 'publicUrl' | 'verifyToken'>,
  kind: DocumentKind,
): string {
  return `${shipment.publicUrl}/${kind === 'control' ? 'deca' : 'verify'}/${shipment.verifyToken}`;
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
  const waybillName = shipment.scope === 'international' ? 'CMR' : 'Carta de porte';
  const suffix = version < shipment.events.length ? ` v${version}` : '';
  return `${kind === 'control' ? 'DeCA' : waybillName} ${shipment.number}${suffix}.pdf`;
}

/** Returns the document whose QR code an inspector asks for. The DeCA covers only Spain. */
export function getPrimaryDocumentKind(shipment: Pick<IssuedShipment, 'scope'>): DocumentKind {
  return shipment.scope === 'national' ? 'control' : 'waybill';
}

/** Returns when the event took place. A delivery can be recorded later. */
export function getEventTime(event: UnprintedEvent): string {
  return event.type === 'delivered' ? event.deliveredAt : event.occurredAt;
}
