import type { Coordinates } from './types';

export const POINT_SPACING_KM = 50;
export const SEARCH_RADIUS_KM = 5;
/** Half the spacing, so that the circles cover the whole line. */
export const WIDE_SEARCH_RADIUS_KM = 25;
export const AVERAGE_SPEED_KMH = 70;

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** A route shorter than this has one search point. */
const MIN_POINT_GAP_KM = 0.1;

export type Route = { origin: Coordinates; destination: Coordinates; departureAt: string };
export type SearchPoint = Coordinates & { distanceKm: number; eta: Date };

/** Returns the great-circle distance as an angle, and the initial bearing, in radians. */
function measureArc(from: Coordinates, to: Coordinates) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const toScale = Math.cos(toLat) * Math.cos(lngDelta);
  const east = Math.cos(toLat) * Math.sin(lngDelta);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * toScale;
  const up = Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * toScale;
  return { angle: Math.atan2(Math.hypot(east, north), up), bearing: Math.atan2(east, north) };
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return measureArc(from, to).angle * EARTH_RADIUS_KM;
}

function getPointAtDistance({ origin, destination }: Route, distanceKm: number): Coordinates {
  const { bearing } = measureArc(origin, destination);
  const angle = distanceKm / EARTH_RADIUS_KM;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const latSine =
    Math.sin(originLat) * Math.cos(angle) +
    Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing);
  const lngDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lng: ((origin.lng + lngDelta / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}

export function getEta({ departureAt }: Route, distanceKm: number): Date {
  return new Date(Date.parse(departureAt) + (distanceKm / AVERAGE_SPEED_KMH) * 3_600_000);
}

/** Returns a point every 50 km on the straight line, both ends included. */
export function getSearchPoints(route: Route): SearchPoint[] {
  const lengthKm = getDistanceKm(route.origin, route.destination);
  const leadingPointCount = Math.ceil(Math.max(lengthKm - MIN_POINT_GAP_KM, 0) / POINT_SPACING_KM);
  const distances = Array.from(
    { length: leadingPointCount },
    (_, index) => index * POINT_SPACING_KM,
  );
  return [...distances, lengthKm].map((distanceKm) => ({
    ...getPointAtDistance(route, distanceKm),
    distanceKm,
    eta: getEta(route, distanceKm),
  }));
}

/** Returns how far along the route its point nearest to `position` is, and how far off. */
export function projectOntoRoute(route: Route, position: Coordinates) {
  const routeArc = measureArc(route.origin, route.destination);
  const { angle, bearing } = measureArc(route.origin, position);
  const alongAngle = Math.atan2(
    Math.sin(angle) * Math.cos(bearing - routeArc.bearing),
    Math.cos(angle),
  );
  const distanceKm = Math.min(Math.max(alongAngle, 0), routeArc.angle) * EARTH_RADIUS_KM;
  return { distanceKm, offsetKm: getDistanceKm(getPointAtDistance(route, distanceKm), position) };
}
