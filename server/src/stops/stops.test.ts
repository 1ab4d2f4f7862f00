import { afterEach, describe, expect, test, vi } from 'vitest';
import { createTestUser } from '../../test/app.ts';
import { setUpApp } from '../../test/suite.ts';
import { replaceStops, type Stop } from './replace-stops.ts';
import type { StopSearchResult } from './schemas.ts';

const ZARAGOZA = { lat: 41.65, lng: -0.89 };
const ELVAS = { lat: 38.88, lng: -7.16 };
const BADAJOZ = { lat: 38.88, lng: -6.97 };
const TUESDAY_NOON = '2027-01-12T12:00:00+01:00';

const app = await setUpApp();
const user = await createTestUser(app);

afterEach(() => vi.unstubAllEnvs());

async function storeStops(...stops: Partial<Stop>[]): Promise<void> {
  const defaults = { kind: 'restaurant', name: '', ...ZARAGOZA } as const;
  await replaceStops(
    app.pool,
    'test',
    stops.map((stop, index) => ({ id: String(index), ...defaults, ...stop })),
  );
}

function sendRequest(overrides: object = {}) {
  const query = { ...ZARAGOZA, radiusKm: 5, eta: TUESDAY_NOON, ...overrides };
  const entries = Object.entries(query).map(([name, value]) => [name, String(value)]);
  return app.inject({ url: '/stops', query: Object.fromEntries(entries), headers: user.headers });
}

async function getStops(overrides?: object) {
  return (await sendRequest(overrides)).json<StopSearchResult>().stops;
}

test('parking that a truck cannot enter is left out', async () => {
  await storeStops(
    { kind: 'parking', name: 'Cars', truckAccessible: false },
    { kind: 'parking', name: 'Trucks', truckAccessible: true },
  );

  expect(await getStops()).toMatchObject([{ name: 'Trucks', truckAccessible: true }]);
});

test('the radius is a circle, and the nearest stop comes first', async () => {
  await storeStops(
    { name: '4.9 km east', lng: -0.831 },
    { name: '5.6 km north-east', lat: 41.686, lng: -0.842 },
    { name: '1 km north', lat: 41.659 },
  );

  expect(await getStops()).toMatchObject([{ name: '1 km north' }, { name: '4.9 km east' }]);
});

test("a city's restaurants do not crowd out its parking", async () => {
  const restaurants = Array.from({ length: 300 }, () => ({}));
  await storeStops(...restaurants, { kind: 'parking', truckAccessible: true, lat: 41.68 });

  expect((await getStops()).map(({ kind }) => kind)).toEqual([
    ...Array(10).fill('restaurant'),
    'parking',
  ]);
});

test.each([
  [41.9, true],
  [43, false],
])('with no stop in the radius at latitude %d, isAreaCovered is %s', async (lat, isAreaCovered) => {
  await storeStops({});

  expect((await sendRequest({ lat })).json()).toEqual({ stops: [], isAreaCovered });
});

describe('opening hours', () => {
  test.each(['UTC', 'Europe/Madrid', 'America/Los_Angeles'])(
    'case 25: open Mo-Fr 20:00-02:00 is open at 01:00 on Saturday by Portuguese time (server in %s)',
    async (serverTimeZone) => {
      vi.stubEnv('TZ', serverTimeZone);
      const openingHours = 'Mo-Fr 20:00-02:00';
      await storeStops(
        { ...ELVAS, name: 'Portugal', openingHours },
        { ...BADAJOZ, name: 'Spain', openingHours },
      );

      expect(await getStops({ ...ELVAS, radiusKm: 25, eta: '2027-01-09T01:00:00Z' })).toMatchObject(
        [
          {
            name: 'Portugal',
            openingHours: {
              status: 'open',
              closesAt: '2027-01-09T02:00:00.000Z',
              timeZone: 'Europe/Lisbon',
            },
          },
        ],
      );
    },
  );

  test.each([
    ['24/7', { status: 'open', timeZone: 'Europe/Madrid' }],
    ['12:20-16:00', expect.objectContaining({ opensAt: '2027-01-12T11:20:00.000Z' })],
    [undefined, { status: 'unknown' }],
    ['abierto casi siempre', { status: 'unknown' }],
    ['"call ahead"', { status: 'unknown' }],
  ])('a stop with the hours %s is kept', async (openingHours, expected) => {
    await storeStops({ openingHours });

    expect((await getStops())[0]?.openingHours).toEqual(expected);
  });

  test.each(['13:00-16:00', '06:00-11:45', 'Sa-Su 00:00-24:00', 'closed'])(
    'a stop with the hours %s is left out at noon on Tuesday',
    async (openingHours) => {
      await storeStops({ openingHours });

      expect(await getStops()).toEqual([]);
    },
  );

  test("public holidays are those of the stop's country", async () => {
    const openingHours = '08:00-22:00; PH off';
    await storeStops(
      { ...ELVAS, name: 'Portugal', openingHours },
      { ...BADAJOZ, name: 'Spain', openingHours },
    );

    expect(await getStops({ ...ELVAS, radiusKm: 25, eta: '2027-10-12T12:00:00Z' })).toMatchObject([
      { name: 'Portugal' },
    ]);
  });
});

test.each([
  { lat: 91 },
  { lng: 'west' },
  { radiusKm: 0 },
  { radiusKm: 5000 },
  { eta: 'soon' },
  { eta: '2027-01-12T12:00:00' },
  { eta: '2016-12-31T23:59:60Z' },
])('the malformed query %j gets 400 and names the field', async (overrides) => {
  const response = await sendRequest(overrides);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(Object.keys(overrides)[0]);
});
