import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import { getStatus } from './lifecycle';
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
  /** A local event lost, and the shipment did not end the way that the user asked. */
  hasNewConflict: boolean;
};

/** Combines two copies of an issued shipment. Every event of either is in the result. */
export function mergeIssuedShipments(local: IssuedShipment, remote: IssuedShipment): ShipmentMerge {
  const rejectedEvents = unionBy(remote.rejectedEvents, local.rejectedEvents, 'id');
  const localOnlyEvents = differenceBy(local.events, remote.events, rejectedEvents, 'id');
  const merge = { eventsToReapply: [], hasNewConflict: false };

  const isRemotePrefix = isEqual(remote.events, local.events.slice(0, remote.events.length));
  if (isRemotePrefix && localOnlyEvents.length > 0) {
    return { ...merge, shipment: { ...local, rejectedEvents } };
  }
  if (getStatus(remote.events) === 'issued') {
    return { ...merge, shipment: { ...remote, rejectedEvents }, eventsToReapply: localOnlyEvents };
  }
  return {
    ...merge,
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
