import type { Queryable } from '../database/pool.ts';
import { formatBoundingBox, formatPoint, getDistanceKm } from '../postal/coordinates.ts';
import { getOpeningHours } from './opening-hours.ts';
import { STOP_KINDS, type Poi, type StopQuery, type StopSearchResult } from './schemas.ts';

/** A city has thousands of restaurants within the radius, so only the nearest are returned. */
const MAX_RESULT_COUNTS: Record<Poi['kind'], number> = { parking: 20, restaurant: 10, hotel: 10 };
/** Per kind. It leaves room for the stops that turn out to be closed. */
const MAX_CANDIDATE_COUNT = 100;
const COVERAGE_RADIUS_KM = 50;

type StopRow = Pick<Poi, 'id' | 'kind' | 'name' | 'lat' | 'lng' | 'securityFeatures'> & {
  entrance: { x: number; y: number } | null;
  truckAccessible: boolean | null;
  openingHours: string | null;
  timeZone: string | null;
};

/** Each condition matches a partial index, which returns its rows nearest first. */
const NEAREST_STOPS_STATEMENT = STOP_KINDS.map(
  (kind) => `(
    SELECT id, kind, name, position[1] AS lat, position[0] AS lng, entrance,
      truck_accessible AS "truckAccessible", security_features AS "securityFeatures",
      opening_hours AS "openingHours", time_zone AS "timeZone"
    FROM stops
    WHERE kind = '${kind}' ${kind === 'parking' ? 'AND truck_accessible' : ''} AND position <@ $1::box
    ORDER BY position <-> $2::point LIMIT $3)`,
).join(' UNION ALL ');

async function findNearestStops(database: Queryable, query: StopQuery, limit: number) {
  const { rows } = await database.query<StopRow>(NEAREST_STOPS_STATEMENT, [
    formatBoundingBox(query, query.radiusKm),
    formatPoint(query),
    limit,
  ]);
  return rows;
}

function selectOpenStops(rows: readonly StopRow[], eta: Date): Poi[] {
  const stops = new Map<string, Poi>();
  const resultCounts = { parking: 0, restaurant: 0, hotel: 0 };
  for (const { entrance, truckAccessible, timeZone, ...row } of rows) {
    if (stops.has(row.id) || resultCounts[row.kind] === MAX_RESULT_COUNTS[row.kind]) continue;
    const openingHours = getOpeningHours(row.openingHours, timeZone, eta);
    if (!openingHours) continue;
    resultCounts[row.kind] += 1;
    stops.set(row.id, {
      ...row,
      openingHours,
      entranceLat: entrance?.y,
      entranceLng: entrance?.x,
      truckAccessible: truckAccessible ?? undefined,
    });
  }
  return [...stops.values()];
}

/** Returns the stops nearest first. */
export async function searchStops(
  database: Queryable,
  query: StopQuery,
): Promise<StopSearchResult> {
  const candidates = await findNearestStops(database, query, MAX_CANDIDATE_COUNT);
  const rowsInRadius = candidates
    .map((row) => ({ row, distanceKm: getDistanceKm(query, row) }))
    .filter(({ distanceKm }) => distanceKm <= query.radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ row }) => row);
  const isAreaCovered =
    candidates.length > 0 ||
    (await findNearestStops(database, { ...query, radiusKm: COVERAGE_RADIUS_KM }, 1)).length > 0;
  return { stops: selectOpenStops(rowsInRadius, new Date(query.eta)), isAreaCovered };
}
