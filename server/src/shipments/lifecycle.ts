import { getStatus } from '../shared-domain/status.ts';
import { createInvariantError, isSameJson } from '../sync/records.ts';
import { MAX_EVENTS, type IssuedShipment, type ShipmentEvent } from './record-schemas.ts';
import { isKnownTimeZone } from './time.ts';

const MUTABLE_FIELDS = new Set(['status', 'updatedAt', 'events', 'rejectedEvents']);

type Conflict = { code: string; message: string; field: string };

function isFinalEvent(event: ShipmentEvent) {
  return event.type === 'delivered' || event.type === 'cancelled';
}

function findHistoryConflict(stored: IssuedShipment, upload: IssuedShipment): Conflict | undefined {
  const fields = Object.keys({ ...stored, ...upload }) as (keyof IssuedShipment)[];
  const field = fields.find(
    (key) => !MUTABLE_FIELDS.has(key) && !isSameJson(stored[key], upload[key]),
  );
  if (field) {
    return { code: 'content_changed', message: `${field} differs from the issued value`, field };
  }
  const index = stored.events.findIndex((event, index) => !isSameJson(event, upload.events[index]));
  if (index === -1) return undefined;
  return {
    code: 'events_diverged',
    message: `The stored events must be a prefix of events, and differ at index ${index}`,
    field: `events.${index}`,
  };
}

function findStatusConflict({ events, status }: IssuedShipment): Conflict | undefined {
  const finalEvent = events.find(isFinalEvent);
  if (finalEvent && finalEvent !== events.at(-1)) {
    return {
      code: 'shipment_closed',
      message: `No event can follow a ${finalEvent.type} event`,
      field: `events.${events.indexOf(finalEvent) + 1}`,
    };
  }
  const expectedStatus = getStatus(events);
  if (status === expectedStatus) return undefined;
  return {
    code: 'status_mismatch',
    message: `status is ${status}, but the events give ${expectedStatus}`,
    field: 'status',
  };
}

/** Returns the lifecycle rule that `upload` breaks, given the stored record if there is one. */
export function findConflict(
  stored: IssuedShipment | undefined,
  upload: IssuedShipment,
): Conflict | undefined {
  return (stored && findHistoryConflict(stored, upload)) ?? findStatusConflict(upload);
}

/** Returns the stored events followed by the uploaded ones whose id is new. */
export function mergeRejectedEvents(
  storedEvents: ShipmentEvent[],
  uploadedEvents: ShipmentEvent[],
): ShipmentEvent[] {
  return [...storedEvents, ...uploadedEvents].filter(
    (event, index, events) => events.findIndex(({ id }) => id === event.id) === index,
  );
}

function assertValidEvents(events: ShipmentEvent[]): void {
  for (const [index, event] of events.entries()) {
    if ((event.type === 'issued') !== (index === 0)) {
      throw createInvariantError(
        `events.${index}.type`,
        'must be issued at index 0, and only there',
      );
    }
    if (events.findIndex(({ id }) => id === event.id) < index) {
      throw createInvariantError(`events.${index}.id`, 'must be unique');
    }
    if (event.type === 'delivered' && event.signature.role !== 'recipient') {
      throw createInvariantError(`events.${index}.signature.role`, 'must be recipient');
    }
  }
}

/** Throws 422 if the record breaks a rule that its schema cannot express. */
export function assertInvariants(shipment: IssuedShipment): void {
  if (shipment.draftId === shipment.id) {
    throw createInvariantError('draftId', 'must differ from id');
  }
  if (!isKnownTimeZone(shipment.timeZone)) {
    throw createInvariantError('timeZone', 'must be an IANA time zone, such as Europe/Madrid');
  }
  const roles = shipment.signatures.map((signature) => signature.role);
  if (!roles.includes('sender') || !roles.includes('driver')) {
    throw createInvariantError('signatures', 'must have the roles sender and driver');
  }
  const lineIndex = shipment.goods.findIndex(
    (line) => line.weightKg === undefined && !line.adr?.isEmptyUncleaned,
  );
  if (lineIndex !== -1) {
    throw createInvariantError(
      `goods.${lineIndex}.weightKg`,
      'is required unless adr.isEmptyUncleaned is true',
    );
  }
  if (shipment.rejectedEvents.length > MAX_EVENTS) {
    throw createInvariantError(
      'rejectedEvents',
      `must have at most ${MAX_EVENTS} items once merged`,
    );
  }
  assertValidEvents(shipment.events);
}
