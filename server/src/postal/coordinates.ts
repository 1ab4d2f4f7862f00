export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** An equirectangular approximation, within 0.1% at the tens of kilometres that searches span. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}

export function getCentroid(points: readonly Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

/** Returns undefined unless both texts are decimal degrees in range. 0, 0 stands for "unknown". */
export function parseCoordinates(latText = '', lngText = ''): Coordinates | undefined {
  const [lat = NaN, lng = NaN] = [latText, lngText].map((text) =>
    text.trim() ? Number(text.replace(',', '.')) : NaN,
  );
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isValid ? { lat, lng } : undefined;
}

/** Formats a PostgreSQL `point`. */
export function formatPoint({ lat, lng }: Coordinates): string {
  return `(${lng},${lat})`;
}

/** Formats the PostgreSQL `box` that contains a circle. */
export function formatBoundingBox({ lat, lng }: Coordinates, radiusKm: number): string {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const lngSpan = Math.min(latSpan / Math.cos(lat * RADIANS_PER_DEGREE), 360);
  return [-1, 1]
    .map((sign) => formatPoint({ lat: lat + sign * latSpan, lng: lng + sign * lngSpan }))
    .join(',');
}
