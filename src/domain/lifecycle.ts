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
