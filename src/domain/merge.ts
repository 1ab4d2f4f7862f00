import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import { getCurrentPlates, getStatus } from './lifecycle';
import type { IssuedShipment, ShipmentEvent } from './types';

/** What remains of a deleted draft or fleet record. */
export type Tombstone = { id: string; updatedAt: string };

export function isTombstone(value: Tombstone): boolean {
  return !('status' in value || 'kind' in value);
}

export function isIssuedShipment(value: Tombstone | undefined): value is IssuedShipment {
  return value !== undefined && 'events' in value;
}

export function isLaterEdit(edit: Tombstone, other: Tombstone): boolean {
  return Date.parse(edit.updatedAt) > Date.parse(other.updatedAt);
}

/** Returns `now`, or the instant after `previous` if another phone's clock is ahead of this one. */
export function getNextTimestamp(now: Date, previous: string | undefined): string {
  const minimumTime = previous ? Date.parse(previous) + 1 : 0;
  return new Date(Math.max(now.getTime(), minimumTime)).toISOString();
}

export type ShipmentMerge = {
  shipment: IssuedShipment;
  /** Local events to append to `shipment` again, with new PDFs. */
  eventsToReapply: ShipmentEvent[];
  /** The shipment did not end as the user asked, or both phones changed one plate differently. */
  hasNewConflict: boolean;
};

const PLATE_FIELDS = ['vehiclePlate', 'trailerPlate'] as const;

/**
 * Adapts `events` of `local` to follow those of `remote`. A change of vehicle holds both plates, so
 * it keeps only those that it changed, and is rejected if `remote` has them already.
 */
function rebaseEvents(
  events: readonly ShipmentEvent[],
  local: IssuedShipment,
  remote: IssuedShipment,
): ShipmentMerge {
  const eventsToReapply: ShipmentEvent[] = [];
  const rejectedEvents = [...remote.rejectedEvents];
  let currentPlates = getCurrentPlates(remote);
  let hasNewConflict = false;

  for (const event of events) {
    if (event.type !== 'vehicleChanged') {
      eventsToReapply.push(event);
      continue;
    }
    const earlierEvents = local.events.slice(0, local.events.indexOf(event));
    const basePlates = getCurrentPlates({ ...local, events: earlierEvents });
    const changedFields = PLATE_FIELDS.filter(
      (field) => event[field] !== basePlates[field] && event[field] !== currentPlates[field],
    );
    if (changedFields.length === 0) {
      rejectedEvents.push(event);
      continue;
    }
    hasNewConflict ||= changedFields.some((field) => currentPlates[field] !== basePlates[field]);
    currentPlates = {
      vehiclePlate: (changedFields.includes('vehiclePlate') ? event : currentPlates).vehiclePlate,
      trailerPlate: (changedFields.includes('trailerPlate') ? event : currentPlates).trailerPlate,
    };
    eventsToReapply.push({ ...event, ...currentPlates });
  }
  return { shipment: { ...remote, rejectedEvents }, eventsToReapply, hasNewConflict };
}

/** Combines two copies of an issued shipment. Every event of either is in the result. */
export function mergeIssuedShipments(local: IssuedShipment, remote: IssuedShipment): ShipmentMerge {
  const rejectedEvents = unionBy(remote.rejectedEvents, local.rejectedEvents, 'id');
  const localOnlyEvents = differenceBy(local.events, remote.events, rejectedEvents, 'id');

  const isRemotePrefix = isEqual(remote.events, local.events.slice(0, remote.events.length));
  if (isRemotePrefix && localOnlyEvents.length > 0) {
    return { shipment: { ...local, rejectedEvents }, eventsToReapply: [], hasNewConflict: false };
  }
  if (getStatus(remote.events) === 'issued') {
    return rebaseEvents(localOnlyEvents, local, { ...remote, rejectedEvents });
  }
  return {
    eventsToReapply: [],
    shipment: { ...remote, rejectedEvents: [...rejectedEvents, ...localOnlyEvents] },
    hasNewConflict: localOnlyEvents.some(
      (event) => event.type !== 'cancelled' || remote.status !== 'cancelled',
    ),
  };
}

export function hasEventsToUpload(local: IssuedShipment, remote: IssuedShipment): boolean {
  return (
    local.events.length > remote.events.length ||
    local.rejectedEvents.length > remote.rejectedEvents.length
  );
}
