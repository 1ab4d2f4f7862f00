import * as fc from 'fast-check';
import { getDistanceKm, getSearchPoints, projectOntoRoute, type Route } from './route-points';

const TARRAGONA = { lat: 41.119, lng: 1.245 };
const ZARAGOZA = { lat: 41.649, lng: -0.889 };
const departureAt = '2027-01-10T09:15:00.000Z';
const route: Route = { origin: TARRAGONA, destination: ZARAGOZA, departureAt };

const europeanPosition = fc.record({
  lat: fc.double({ min: 27, max: 70, noNaN: true }),
  lng: fc.double({ min: -18, max: 40, noNaN: true }),
});

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceKm({ lat: 40, lng: -3 }, { lat: 41, lng: -3 })).toBeCloseTo(111.2, 1);
});

test('search points are every 50 km and include both ends', () => {
  const distances = getSearchPoints(route).map(({ distanceKm }) => Math.round(distanceKm));

  expect(distances).toEqual([0, 50, 100, 150, 188]);
});

test('arrival assumes 70 km/h from the departure', () => {
  const [start, , kilometre100] = getSearchPoints(route);

  expect(start?.eta.toISOString()).toBe(departureAt);
  expect(kilometre100?.eta.toISOString()).toMatch('2027-01-10T10:40:42');
});

test('a trip within one town has one search point', () => {
  const points = getSearchPoints({ ...route, destination: TARRAGONA });

  expect(points).toEqual([
    {
      lat: expect.closeTo(41.119),
      lng: expect.closeTo(1.245),
      distanceKm: 0,
      eta: new Date(departureAt),
    },
  ]);
});

test('on any European route, the points run from end to end with no gap over 50 km', () => {
  fc.assert(
    fc.property(europeanPosition, europeanPosition, (origin, destination) => {
      const points = getSearchPoints({ origin, destination, departureAt });
      const gaps = points.map((point, index) =>
        getDistanceKm(point, points[index + 1] ?? destination),
      );

      expect(getDistanceKm(origin, points[0] ?? destination)).toBeLessThan(0.11);
      expect(gaps.at(-1)).toBeLessThan(0.001);
      expect(Math.max(...gaps)).toBeLessThan(50.11);
    }),
    { seed: 6 },
  );
});

test('a position beside the line gets its distance along it and off it', () => {
  const northbound = { ...route, origin: { lat: 40, lng: 0 }, destination: { lat: 42, lng: 0 } };

  expect(projectOntoRoute(northbound, { lat: 41, lng: 0.1 })).toEqual({
    distanceKm: expect.closeTo(111.2, 0),
    offsetKm: expect.closeTo(8.4, 1),
  });
});

test('a position behind the origin is at km 0', () => {
  expect(projectOntoRoute(route, { lat: 41.11, lng: 1.28 }).distanceKm).toBe(0);
});
