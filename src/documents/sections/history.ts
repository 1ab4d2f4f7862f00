import { getCurrentPlates } from '@/domain/lifecycle';
import { joinParts } from '@/domain/text';
import { formatDateTime } from '@/domain/time';
import type { PrintableShipment, UnprintedEvent } from '@/domain/types';
import { endSentence } from '../format';
import { html, type Html } from '../html';

type PlateField = 'vehiclePlate' | 'trailerPlate';
type VehicleChange = Extract<UnprintedEvent, { type: 'vehicleChanged' }>;
type Plates = Pick<VehicleChange, PlateField>;

const EVENT_NAMES = {
  issued: 'Emisión',
  vehicleChanged: 'Cambio de vehículo',
  delivered: 'Entrega',
  cancelled: 'Anulación',
};

function getPreviousPlates(shipment: PrintableShipment, eventIndex: number): Plates {
  return getCurrentPlates({ ...shipment, events: shipment.events.slice(0, eventIndex) });
}

/** Prints the plate in force, then each earlier one struck out (law 1.14). */
export function renderPlate(shipment: PrintableShipment, field: PlateField): Html {
  const replacedPlates = shipment.events.map((event, index) => {
    if (event.type !== 'vehicleChanged') return false;
    const previousPlate = getPreviousPlates(shipment, index)[field];
    if (!previousPlate || previousPlate === event[field]) return false;
    const replacedAt = formatDateTime(event.occurredAt, shipment.timeZone);
    return html`<p><s>${previousPlate}</s> · no válida desde el ${replacedAt}</p>`;
  });
  const plate = getCurrentPlates(shipment)[field];
  return html`<p class="${plate ? 'plate' : 'lead'}">${plate ?? 'Sin remolque'}</p>
    ${replacedPlates}`;
}

function describePlateChange(subject: string, previousPlate?: string, plate?: string): string {
  if (previousPlate === plate) return '';
  if (!previousPlate) return `${subject}: se añade ${plate}.`;
  const outcome = plate ? `se sustituye por ${plate}` : 'se retira';
  return `${subject}: ${previousPlate} (no válida) ${outcome}.`;
}

function describeVehicleChange(previous: Plates, change: VehicleChange): string {
  return joinParts(
    [
      describePlateChange('Vehículo', previous.vehiclePlate, change.vehiclePlate),
      describePlateChange('Remolque', previous.trailerPlate, change.trailerPlate),
      `Motivo: ${endSentence(change.reason)}`,
    ],
    ' ',
  );
}

function describeReplacement(replacedByNumber?: string): string {
  return replacedByNumber ? `Lo sustituye el documento ${replacedByNumber}.` : '';
}

/** The control document prints this too, so a delivery names neither its signer nor its note. */
function describeEvent(shipment: PrintableShipment, event: UnprintedEvent, index: number) {
  switch (event.type) {
    case 'issued':
      return '';
    case 'vehicleChanged':
      return describeVehicleChange(getPreviousPlates(shipment, index), event);
    case 'delivered':
      return `Mercancía entregada el ${formatDateTime(event.deliveredAt, shipment.timeZone)}.`;
    case 'cancelled':
      return describeReplacement(event.replacedByNumber);
  }
}

function renderEvents(shipment: PrintableShipment, types: UnprintedEvent['type'][]): Html[] {
  return shipment.events.flatMap((event, index) => {
    if (!types.includes(event.type)) return [];
    const occurredAt = formatDateTime(event.occurredAt, shipment.timeZone);
    return html`<p class="event keep">
      <b>v${index + 1} · ${occurredAt} · ${EVENT_NAMES[event.type]}.</b>
      ${describeEvent(shipment, event, index)}
    </p>`;
  });
}

/** Returns one paragraph for each version after the first. */
export function renderChanges(shipment: PrintableShipment): Html[] {
  return renderEvents(shipment, ['vehicleChanged', 'delivered', 'cancelled']);
}

/** A waybill lists only these, since it has its own places for the delivery and the cancellation. */
export function renderVehicleChanges(shipment: PrintableShipment): Html[] {
  return renderEvents(shipment, ['vehicleChanged']);
}

export function renderCancellation(shipment: PrintableShipment, heading: string): Html | undefined {
  const cancellation = shipment.events.find((event) => event.type === 'cancelled');
  if (!cancellation) return undefined;
  return html`<div class="cancellation alert keep">
    <h2>${heading}</h2>
    <b>
      Anulado el ${formatDateTime(cancellation.occurredAt, shipment.timeZone)}. No ampara ningún
      transporte. ${describeReplacement(cancellation.replacedByNumber)}
    </b>
  </div>`;
}
