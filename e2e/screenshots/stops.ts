import type { Page } from '@playwright/test';
import { samples } from '@dev/samples';
import type { IssuedShipment } from '@/domain/types';
import { expect, test } from '../support';

const STOPS_URL = '**/api/stops?*';
const PARKING_NAME = 'Aparcamiento Les Garrigues';
const trip = samples.dangerousGoods;

function createTrip(
  ...ends: [Partial<IssuedShipment['origin']>, Partial<IssuedShipment['origin']>]
) {
  const [origin, destination] = ends;
  return {
    ...trip,
    origin: { ...trip.origin, ...origin },
    destination: { ...trip.destination, ...destination },
  };
}

async function waitForText(page: Page, text: string) {
  await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
}

test('stops: results', async ({ app, page, context, t, capture }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.18, longitude: 1.02 });
  await app.openSignedIn({ shipments: [trip, samples.international], path: '/stops' });
  await waitForText(page, PARKING_NAME);
  await capture('results');

  await page.getByText(PARKING_NAME).click();
  await capture('selected');

  await page.getByRole('button', { name: t('stops.filter.stretch') }).click();
  await capture('distance-filter');
  await page.getByRole('radio', { name: /km 188/ }).click();
  await page.getByRole('radio', { name: t('stops.kinds.restaurant') }).click();
  await capture('no-match');

  await page
    .getByRole('button', { name: /Zaragoza/ })
    .last()
    .click();
  await capture('choose-trip');
});

test('stops: location denied, then signal lost', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [trip], path: '/stops' });
  await waitForText(page, t('stops.locationDenied'));
  await capture('location-denied', { isFullHeight: true });

  await app.setOffline(true);
  await waitForText(page, t('stops.earlierResults'));
  await capture('offline-with-results');
});

test('stops: without a map', async ({ app, page, capture }) => {
  await app.openSignedIn({ shipments: [trip], path: '/stops', hasMap: false });
  await waitForText(page, PARKING_NAME);
  await capture('no-map');
});

test('stops: no trip', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/stops' });
  await waitForText(page, t('stops.noTrip.title'));
  await capture('no-trip');
});

test('stops: loading', async ({ app, page, t, capture }) => {
  await page.route(STOPS_URL, () => undefined);
  await app.openSignedIn({ shipments: [trip], path: '/stops' });
  await waitForText(page, t('stops.searching'));
  await capture('loading');
});

test('stops: needs connection', async ({ app, page, t, capture }) => {
  await page.route(STOPS_URL, (route) => route.abort());
  await app.openSignedIn({ shipments: [trip], path: '/stops' });
  await waitForText(page, t('stops.offline.title'));
  await capture('needs-connection');
});

test('stops: error', async ({ app, page, t, capture }) => {
  const json = { code: 'internal_error', message: 'Internal server error' };
  await page.route(STOPS_URL, (route) => route.fulfill({ status: 500, json }));
  await app.openSignedIn({ shipments: [trip], path: '/stops' });
  await waitForText(page, t('stops.error.title'));
  await capture('error');
});

test('stops: none nearby, then the wider search', async ({ app, page, t, capture }) => {
  const coastalTrip = createTrip(
    { town: 'Barcelona', lat: 41.389, lng: 2.159 },
    { town: 'Valencia', lat: 39.474, lng: -0.38 },
  );
  await app.openSignedIn({ shipments: [coastalTrip], path: '/stops' });
  await waitForText(page, t('stops.noneNearby.title'));
  await capture('none-nearby');

  await page.getByRole('button', { name: t('stops.searchWithin', { radiusKm: 25 }) }).click();
  await waitForText(page, 'Restaurant Costa del Garraf');
  await capture('wider-search');
});

test('stops: area without data', async ({ app, page, t, capture }) => {
  const southernTrip = createTrip(
    { town: 'Sevilla', lat: 37.383, lng: -5.973 },
    { town: 'Huelva', lat: 37.266, lng: -6.94 },
  );
  await app.openSignedIn({ shipments: [southernTrip], path: '/stops' });
  await waitForText(page, t('stops.noData.title'));
  await capture('no-data');
});

test('stops: town without coordinates', async ({ app, page, t, capture }) => {
  const unknownTrip = createTrip({ town: 'Mas del Polígono', lat: undefined, lng: undefined }, {});
  await app.openSignedIn({ shipments: [unknownTrip], path: '/stops' });
  await waitForText(page, t('stops.unknownTown.title'));
  await capture('town-without-coordinates');
});
