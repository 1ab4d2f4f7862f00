import { getTotalWeightKg, getUnNumbers } from '../shared-domain/goods.ts';
import { getCurrentPlates } from '../shared-domain/plates.ts';
import { createRedactor } from '../shared-domain/redaction.ts';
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
 * Selects what anyone with the link may see, which is never more than the control document shows.
 * The verification page reads nothing else.
 */
export function createPublicSummary(shipment: IssuedShipment) {
  const { events, observations, timeZone } = shipment;
  return {
    number: shipment.number,
    status: shipment.status,
    carrier: summarizeParty(shipment.carrier),
    contractualShipper: summarizeParty(shipment.contractualShipper),
    origin: summarizePlace(shipment.origin),
    destination: summarizePlace(shipment.destination),
    loadingTime: formatDateTime(shipment.loadingAt, timeZone),
    totalWeightKg: getTotalWeightKg(shipment.goods),
    unNumbers: getUnNumbers(shipment.goods),
    observations: observations && createRedactor(shipment)(observations),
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
