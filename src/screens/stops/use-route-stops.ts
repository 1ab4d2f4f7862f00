import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import chunk from 'lodash/chunk';
import { useEffect, useEffectEvent } from 'react';
import { ServerUnreachableError, type ApiClient } from '@/api/client';
import { useServices } from '@/contexts/services';
import { useApi } from '@/contexts/session';
import { getSearchPoints, type Route } from '@/domain/route-points';
import type { Coordinates, Place, Shipment } from '@/domain/types';
import { placeStopsOnRoute } from './route-stops';
import { findTownForPlace } from './trips';

const MAX_CONCURRENT_REQUESTS = 6;

async function locatePlace(api: ApiClient, place: Place): Promise<Coordinates | undefined> {
  if (place.lat !== undefined && place.lng !== undefined) return { lat: place.lat, lng: place.lng };
  const query = { town: place.town, country: place.countryCode };
  const { data, error } = await api.GET('/postal', { params: { query } });
  if (!data) throw new Error(`GET /postal failed: ${error?.code}`);
  const town = findTownForPlace(place, data.candidates);
  return town && { lat: town.lat, lng: town.lng };
}

/** Coordinates found here stay in the query cache: an issued shipment never changes. */
async function locateTrip(
  api: ApiClient,
  trip: Shipment,
): Promise<{ route?: Route; unknownTown?: string }> {
  const [origin, destination] = await Promise.all(
    [trip.origin, trip.destination].map((place) => locatePlace(api, place)),
  );
  if (origin && destination)
    return { route: { origin, destination, departureAt: trip.departureAt } };
  return { unknownTown: origin ? trip.destination.town : trip.origin.town };
}

async function fetchRouteStops(
  api: ApiClient,
  route: Route,
  radiusKm: number,
  signal: AbortSignal,
) {
  const results = [];
  for (const points of chunk(getSearchPoints(route), MAX_CONCURRENT_REQUESTS)) {
    const requests = points.map(async ({ lat, lng, eta }) => {
      const query = { lat, lng, radiusKm, eta: eta.toISOString() };
      const { data, error } = await api.GET('/stops', { params: { query }, signal });
      if (!data) throw new Error(`GET /stops failed: ${error?.code}`);
      return data;
    });
    results.push(...(await Promise.all(requests)));
  }
  return {
    stops: placeStopsOnRoute(
      route,
      results.flatMap(({ stops }) => stops),
    ),
    isAreaCovered: results.some(({ isAreaCovered }) => isAreaCovered),
  };
}

/** Searches whenever the tab gains focus, and again when the connection changes. */
export function useRouteStops(trip: Shipment, radiusKm: number) {
  const api = useApi();
  const { network } = useServices();
  // Native tabs mount every screen at launch.
  const isFocused = useIsFocused();

  const routeQuery = useQuery({
    queryKey: ['route', trip.origin, trip.destination, trip.departureAt],
    queryFn: () => locateTrip(api, trip),
    enabled: isFocused,
    staleTime: ({ state }) => (state.data?.route ? Infinity : 0),
    retry: false,
  });
  const { route, unknownTown } = routeQuery.data ?? {};
  const stopsQuery = useQuery({
    queryKey: ['stops', route, radiusKm],
    queryFn: route ? ({ signal }) => fetchRouteStops(api, route, radiusKm, signal) : skipToken,
    enabled: isFocused,
    retry: false,
  });

  const { error, isFetching, refetch } = route ? stopsQuery : routeQuery;
  const retry = () => void refetch({ cancelRefetch: false });
  const onNetworkChange = useEffectEvent(() => isFocused && retry());
  useEffect(() => network.subscribe(() => onNetworkChange()), [network]);

  const errorKind = error instanceof ServerUnreachableError ? 'offline' : 'error';
  return {
    route,
    unknownTown,
    result: stopsQuery.data,
    failure: error ? errorKind : undefined,
    isFetching,
    retry,
  } as const;
}

export type StopSearch = ReturnType<typeof useRouteStops>;
