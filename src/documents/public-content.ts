import { createRedactor } from '@/domain/redaction';
import type { PrintableShipment } from '@/domain/types';

/**
 * Prepares the free texts for the control document, which anyone with the link can open (law 1.18).
 * The two that the law requires lose the names and ID numbers of the shipment's people. Marks and
 * further ADR entries, which name a responsible person in class 6.2, are left to the waybill.
 */
export function getPublicContent(shipment: PrintableShipment): PrintableShipment {
  const redactText = createRedactor(shipment);
  return {
    ...shipment,
    observations: shipment.observations && redactText(shipment.observations),
    goods: shipment.goods.map((line) => ({
      ...line,
      marks: undefined,
      adr: line.adr && { ...line.adr, furtherEntries: '' },
    })),
    events: shipment.events.map((event) =>
      event.type === 'vehicleChanged' ? { ...event, reason: redactText(event.reason) } : event,
    ),
  };
}
