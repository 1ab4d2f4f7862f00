import { getCurrentPlates, getTotalWeightKg, getUnNumbers } from './lifecycle.ts';
import type { IssuedShipment, Party, Place } from './record-schemas.ts';
import { formatDateTime } from './time.ts';

function summarizeParty({ name, taxId }: Pick<Party, 'name' | 'taxId'>) {
  return { name, taxId };
}

function summarizePlace({ town, countryCode }: Place) {
  return { town, countryCode };
}

function listPlates(shipment: IssuedShipment, version: number): string[] {
  const plates = getCurrentPlates({ ...shipment, events: shipment.events.slice(0, version) });
  return Object.values(plates).filter((plate) => plate !== undefined);
}

function listReplacedPlates(shipment: IssuedShipment, eventIndex: number): string[] {
  const newPlates = listPlates(shipment, eventIndex + 1);
  return listPlates(shipment, eventIndex).filter((plate) => !newPlates.includes(plate));
}

/**
 * Selects what anyone with the link may see. The verification page reads nothing else, so it
 * cannot show a signature, the price or the name of a driver or a companion.
 */
export function createPublicSummary(shipment: IssuedShipment) {
  const { events, timeZone } = shipment;
  return {
    number: shipment.number,
    status: shipment.status,
    carrier: summarizeParty(shipment.carrier),
    contractualShipper: summarizeParty(shipment.contractualShipper),
    sender: shipment.sender.name,
    recipient: shipment.recipient.name,
    origin: summarizePlace(shipment.origin),
    destination: summarizePlace(shipment.destination),
    loadingTime: formatDateTime(shipment.loadingAt, timeZone),
    totalWeightKg: getTotalWeightKg(shipment),
    unNumbers: getUnNumbers(shipment),
    observations: shipment.observations,
    plates: getCurrentPlates(shipment),
    replacedByNumber: events.find((event) => event.type === 'cancelled')?.replacedByNumber,
    versions: events.map((event, index) => ({
      type: event.type,
      time: formatDateTime(event.occurredAt, timeZone),
      replacedPlates: listReplacedPlates(shipment, index),
    })),
  };
}

export type PublicSummary = ReturnType<typeof createPublicSummary>;
