import { join } from 'node:path';
import { expect, test } from 'vitest';
import { setUpApp } from '../../test/suite.ts';
import { openSource } from '../imports/open-source.ts';
import { importStops } from './import-stops.ts';
import { readOsmBlocks } from './osm-elements.ts';
import { searchStops } from './search-stops.ts';

const dataDirectory = join(process.env.REFERENCE_DATA_DIRECTORY ?? '', 'stops');
const eta = '2027-01-12T13:00:00Z';
const app = await setUpApp();

async function importAndCount(fileName: string) {
  const { sourceName } = await importStops(app.pool, join(dataDirectory, fileName));
  const { rows } = await app.pool.query(
    `SELECT kind, count(*)::int AS "stopCount", count(entrance)::int AS "entranceCount"
     FROM stops WHERE source = $1 AND truck_accessible IS NOT false GROUP BY kind ORDER BY kind`,
    [sourceName],
  );
  console.log(fileName, JSON.stringify(rows));
  return rows;
}

test('Flanders yields 73 truck parks with their entrances', async () => {
  expect(await importAndCount('datex2_be_flanders_2022.xml')).toEqual([
    { kind: 'parking', stopCount: 73, entranceCount: 73 },
  ]);
});

test('Luxembourg yields 3 fenced truck parks without entrances', async () => {
  expect(await importAndCount('datex2_lu_cita_2026.xml')).toEqual([
    { kind: 'parking', stopCount: 3, entranceCount: 0 },
  ]);
  const { stops } = await searchStops(app.pool, { lat: 49.54, lng: 6.12, radiusKm: 5, eta });
  expect(stops[0]?.securityFeatures).toEqual(['fence', 'lighting']);
});

test('Andorra yields restaurants and hotels, and no car park', async () => {
  const counts = await importAndCount('andorra.osm.pbf');
  const carParkIds: string[] = [];
  await using file = await openSource(join(dataDirectory, 'andorra.osm.pbf'));
  for await (const block of readOsmBlocks(file, { node: true, way: true, relation: true })) {
    const carParks = block.filter(({ tags }) => tags?.amenity === 'parking');
    carParkIds.push(...carParks.map(({ type, id }) => `${type}/${id}`));
  }
  const { rows } = await app.pool.query('SELECT id FROM stops WHERE id = ANY($1)', [carParkIds]);

  expect(counts.find(({ kind }) => kind === 'restaurant').stopCount).toBeGreaterThan(170);
  expect(counts.find(({ kind }) => kind === 'hotel').stopCount).toBeGreaterThanOrEqual(133);
  expect(carParkIds).toHaveLength(265);
  expect(rows).toEqual([]);
});
