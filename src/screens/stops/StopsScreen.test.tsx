import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpError } from '@dev/memory-server';
import { samples } from '@dev/samples';
import { renderApp } from '@dev/testing';
import { getDistanceKm } from '@/domain/route-points';
import type { IssuedShipment } from '@/domain/types';
import type { Poi } from './route-stops';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const trip = samples.dangerousGoods;
const unknownHours = { securityFeatures: [], openingHours: { status: 'unknown' as const } };
const parking: Poi = {
  id: 'parking',
  kind: 'parking',
  name: 'Aparcamiento Les Garrigues',
  lat: 41.272,
  lng: 0.662,
  entranceLat: 41.273,
  entranceLng: 0.66,
  securityFeatures: ['guard', 'fence'],
  openingHours: { status: 'open' },
};
const restaurant: Poi = {
  id: 'restaurant',
  kind: 'restaurant',
  name: 'Venta del Cinca',
  lat: 41.418,
  lng: 0.103,
  securityFeatures: [],
  openingHours: { status: 'open', closesAt: '2027-01-10T15:00:00Z', timeZone: 'Europe/Madrid' },
};
const hotel: Poi = {
  id: 'hotel',
  kind: 'hotel',
  name: 'Hostal Monegros',
  lat: 41.54,
  lng: -0.451,
  ...unknownHours,
};

async function openStops({
  pois = [hotel, restaurant, parking],
  isAreaCovered = true,
  beforeLaunch,
  ...options
}: AppOptions & { pois?: Poi[]; isAreaCovered?: boolean } = {}) {
  const queries: Record<string, string>[] = [];
  const app = await renderApp({
    shipments: [trip],
    initialUrl: '/stops',
    ...options,
    beforeLaunch(context) {
      context.server.stubRoute('GET /stops', ({ query }) => {
        queries.push(Object.fromEntries(query));
        const point = { lat: Number(query.get('lat')), lng: Number(query.get('lng')) };
        const radiusKm = Number(query.get('radiusKm'));
        return {
          stops: pois.filter((poi) => getDistanceKm(point, poi) <= radiusKm),
          isAreaCovered,
        };
      });
      return beforeLaunch?.(context);
    },
  });
  return { app, queries };
}

function getListedNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Navigate to/ })
    .map(({ props }) =>
      String(props['aria-label'] ?? props.accessibilityLabel).replace('Navigate to ', ''),
    );
}

async function press(role: 'button' | 'radio', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test("lists today's stops in route order, with distance, arrival and hours", async () => {
  await openStops();

  expect(await screen.findByText('km 52 · arrive about 11:00')).toBeOnTheScreen();
  expect(getListedNames()).toEqual([parking.name, restaurant.name, hotel.name]);
  for (const text of [
    'Leaving today at 10:15',
    'Secure · truck entrance',
    'Open until 16:00',
    'Hours unknown',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('asks for a 5 km radius every 50 km, each at its own arrival time', async () => {
  const { queries } = await openStops();
  await screen.findByText(parking.name);

  expect(queries.map(({ radiusKm, eta }) => `${radiusKm} ${eta?.slice(11, 16)}`)).toEqual([
    '5 09:15',
    '5 09:57',
    '5 10:40',
    '5 11:23',
    '5 11:55',
  ]);
});

test('Navigate hands over the entrance', async () => {
  const { app } = await openStops();
  await press('button', `Navigate to ${parking.name}`);

  expect(app.services.links.openedDirections).toEqual([{ lat: 41.273, lng: 0.66 }]);
  expect(app.services.dialogs.toasts).toEqual([]);
});

test("Navigate says when only the site's position is known", async () => {
  const { app } = await openStops({
    pois: [{ ...parking, entranceLat: undefined, entranceLng: undefined }],
  });
  await press('button', `Navigate to ${parking.name}`);

  expect(app.services.links.openedDirections).toEqual([{ lat: 41.272, lng: 0.662 }]);
  expect(app.services.dialogs.toasts).toEqual([app.t('stops.leadsToSite')]);
  expect(screen.getByText('Entrance unknown')).toBeOnTheScreen();
});

test('a marker selects its row', async () => {
  await openStops();
  await fireEvent.press(await screen.findByTestId('map-marker-parking'));

  expect(screen.getByRole('button', { name: /Les Garrigues/, expanded: true })).toBeOnTheScreen();
  expect(screen.getByText('Guard · Fenced')).toBeOnTheScreen();
});

test('the kind filter applies to the list and the map', async () => {
  await openStops();
  await press('radio', 'Hotels');

  expect(getListedNames()).toEqual([hotel.name]);
  expect(screen.getAllByTestId(/^map-marker/)).toHaveLength(1);
});

test('the distance and arrival filter leaves out earlier stops', async () => {
  await openStops();
  await press('button', 'Distance and arrival time');
  await press('radio', /From km 100.*arrive about 11:40/);

  expect(getListedNames()).toEqual([restaurant.name, hotel.name]);
});

test('a stop that closes before its own arrival time is left out', async () => {
  const openingHours = { status: 'open' as const, closesAt: '2027-01-10T10:41:00Z' };
  await openStops({ pois: [parking, { ...restaurant, openingHours }] });
  await screen.findByText(parking.name);

  expect(getListedNames()).toEqual([parking.name]);
});

test('a closing time in another time zone is marked as local', async () => {
  const openingHours = { ...restaurant.openingHours, timeZone: 'Europe/Lisbon' };
  await openStops({ pois: [{ ...restaurant, openingHours }] });

  expect(await screen.findByText('Open until 15:00 local time')).toBeOnTheScreen();
});

test('case 24: from Barcelona to Valencia, the wider search finds a stop on the coast', async () => {
  const coastalTrip: IssuedShipment = {
    ...trip,
    origin: { ...trip.origin, town: 'Barcelona', lat: 41.389, lng: 2.159 },
    destination: { ...trip.destination, town: 'Valencia', lat: 39.474, lng: -0.38 },
  };
  await openStops({ shipments: [coastalTrip], pois: [{ ...hotel, lat: 40.25, lng: 0.37 }] });

  expect(await screen.findByText('No stops nearby')).toBeOnTheScreen();
  await press('button', 'Search within 25 km');
  expect(await screen.findByText(hotel.name)).toBeOnTheScreen();
});

test('an area without data says so', async () => {
  await openStops({ pois: [], isAreaCovered: false });

  expect(await screen.findByText('No data for this area')).toBeOnTheScreen();
});

test('without a shipment it offers to create one', async () => {
  await openStops({ shipments: [] });

  expect(await screen.findByText('No trip today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New shipment' })).toBeOnTheScreen();
});

test('the user can pick another trip', async () => {
  await openStops({ shipments: [trip, samples.international] });
  await press('button', /Tarragona.*Zaragoza.*Leaving/);
  await press('radio', /Lleida → Perpignan/);

  expect(await screen.findByText('Leaving today at 12:15')).toBeOnTheScreen();
});

describe('a shipment written offline', () => {
  const { lat, lng, ...origin } = trip.origin;
  const offlineTrip = { ...trip, origin };

  function openWithCandidates(candidates: object[]) {
    return openStops({
      shipments: [offlineTrip],
      beforeLaunch: ({ server }) => server.stubRoute('GET /postal', () => ({ candidates })),
    });
  }

  test('gets its coordinates, and the issued record stays as it was', async () => {
    const { app } = await openWithCandidates([
      { ...origin, province: 'Tarragona', otherPostalCodes: [], lat, lng, isExactMatch: true },
    ]);

    expect(await screen.findByText(parking.name)).toBeOnTheScreen();
    expect((await app.getAccount().loadShipment(trip.id))?.origin).toEqual(origin);
  });

  test('names the town that has no coordinates', async () => {
    await openWithCandidates([]);

    expect(await screen.findByText(/We could not find “Tarragona”/)).toBeOnTheScreen();
  });
});

test('offline it shows "Needs connection", and loads when signal returns', async () => {
  const { app } = await openStops({ initialUrl: '/' });
  await app.setOffline(true);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Stops' }));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  await app.setOffline(false);
  expect(await screen.findByText(parking.name)).toBeOnTheScreen();
});

test('stops already found stay listed when signal is lost', async () => {
  const { app } = await openStops();
  await screen.findByText(parking.name);
  await app.setOffline(true);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(getListedNames()).toHaveLength(3);
});

test('a server error can be retried', async () => {
  const { app } = await openStops({
    beforeLaunch: ({ server }) =>
      server.stubRoute('GET /stops', () => {
        throw new HttpError(500, 'internal_error');
      }),
  });
  await screen.findByText('Stops did not load');
  app.server.stubRoute('GET /stops', () => ({ stops: [parking], isAreaCovered: true }));
  await press('button', 'Try again');

  await waitFor(() => expect(getListedNames()).toEqual([parking.name]));
});

test("the map shows the user's position", async () => {
  await openStops();

  expect(await screen.findByTestId('user-position')).toBeOnTheScreen();
});

test('with location denied, only the position marker is missing', async () => {
  const { app } = await openStops({
    beforeLaunch({ services }) {
      services.location.result = 'denied';
    },
  });

  expect(await screen.findByText(app.t('stops.locationDenied'))).toBeOnTheScreen();
  expect(screen.queryByTestId('user-position')).toBeNull();
  expect(getListedNames()).toHaveLength(3);
});

test('without a Mapbox token the list works and says that there is no map', async () => {
  const { app } = await openStops({ views: { RouteMap: undefined } });

  expect(await screen.findByText(app.t('stops.noMap'))).toBeOnTheScreen();
  expect(screen.queryByTestId('route-map')).toBeNull();
  expect(getListedNames()).toHaveLength(3);
});
