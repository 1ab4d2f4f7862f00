import minBy from 'lodash/minBy';
import type { TownCandidate } from '@/domain/draft/postal-code';
import { getCalendarDate } from '@/domain/time';
import type { IssuedShipment, Place } from '@/domain/types';

/** Returns the trip under way today that leaves nearest to `now`, or else the next to leave. */
export function findCurrentTrip(
  shipments: readonly IssuedShipment[],
  now: Date,
  timeZone: string,
): IssuedShipment | undefined {
  const today = getCalendarDate(now, timeZone);
  const pendingTrips = shipments.filter(
    ({ status, expectedDeliveryDate }) => status === 'issued' && expectedDeliveryDate >= today,
  );
  const todaysTrips = pendingTrips.filter(
    ({ departureAt }) => getCalendarDate(departureAt, timeZone) <= today,
  );
  return minBy(todaysTrips.length > 0 ? todaysTrips : pendingTrips, ({ departureAt }) =>
    Math.abs(Date.parse(departureAt) - now.getTime()),
  );
}

/** Picks the candidate that a place means. Its postal code decides between towns of one name. */
export function findTownForPlace(
  { postalCode }: Pick<Place, 'postalCode'>,
  candidates: readonly TownCandidate[],
): TownCandidate | undefined {
  const namesakes = candidates.filter(({ isExactMatch }) => isExactMatch);
  const provinceDigits = postalCode.slice(0, 2);
  return (
    candidates.find(
      (town) => postalCode && [town.postalCode, ...town.otherPostalCodes].includes(postalCode),
    ) ??
    namesakes.find((town) => town.postalCode && town.postalCode.startsWith(provinceDigits)) ??
    namesakes.find((town) => !town.postalCode) ??
    namesakes[0]
  );
}
