import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { paths } from '@/api/schema.generated';
import { getEta, projectOntoRoute, type Route } from '@/domain/route-points';
import type { Coordinates } from '@/domain/types';

export type Poi =
  paths['/stops']['get']['responses'][200]['content']['application/json']['stops'][number];

export type RouteStop = Poi & { distanceKm: number; offsetKm: number; eta: Date };

/** Orders the stops of all search points along the route, each once and with its own arrival. */
export function placeStopsOnRoute(route: Route, pois: readonly Poi[]): RouteStop[] {
  const stops = pois
    .map((poi) => {
      const projection = projectOntoRoute(route, poi);
      return { ...poi, ...projection, eta: getEta(route, projection.distanceKm) };
    })
    // The server judged the hours at the search point, which can be 25 km before the stop.
    .filter(({ openingHours: { closesAt }, eta }) => !closesAt || new Date(closesAt) > eta);
  return sortBy(uniqBy(stops, 'id'), ['distanceKm', 'offsetKm']);
}

export function getEntrance({ entranceLat: lat, entranceLng: lng }: Poi): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Lighting or a fence alone does not make a park secure. */
export function isSecure({ securityFeatures }: Poi): boolean {
  const features = new Set(securityFeatures);
  const isEnclosed = features.has('fence') || features.has('accessControl');
  return features.has('certified') || features.has('guard') || (features.has('cctv') && isEnclosed);
}
