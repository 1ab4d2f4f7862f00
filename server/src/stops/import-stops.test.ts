import { beforeEach, describe, expect, test } from 'vitest';
import { writeSourceFile } from '../../test/source-files.ts';
import {
  createDatexFile,
  createDatexPoint,
  createDatexRecord,
  createOsmFile,
} from '../../test/stop-fixtures.ts';
import { setUpApp } from '../../test/suite.ts';
import { importStops } from './import-stops.ts';
import type { OsmElement } from './osm-elements.ts';
import type { Tags } from './osm-tags.ts';
import { searchStops } from './search-stops.ts';

const app = await setUpApp();

beforeEach(() => app.pool.query('DELETE FROM stops'));

async function importFile(fileName: string, content: string | Uint8Array, namePrefix = '') {
  return importStops(app.pool, namePrefix + (await writeSourceFile(fileName, content)));
}

async function findStops() {
  const query = { lat: 41.5, lng: 0.5, radiusKm: 5, eta: '2027-01-12T12:00:00Z' };
  return (await searchStops(app.pool, query)).stops;
}

async function findStopNames(): Promise<string[]> {
  return (await findStops()).map(({ name }) => name).sort();
}

function createNode(id: number, tags?: Tags, lat = 41.5, lon = 0.5): OsmElement {
  return { type: 'node', id, lat, lon, tags };
}

function createHotelFile(name: string, id = 1): Buffer {
  return createOsmFile([createNode(id, { tourism: 'hotel', name })]);
}

describe('OpenStreetMap', () => {
  function createOutline(gateTags: Tags): OsmElement[] {
    return [
      createNode(1, undefined, 41.5, 0.5),
      createNode(2, gateTags, 41.502, 0.5),
      createNode(3, undefined, 41.502, 0.502),
      createNode(4, undefined, 41.5, 0.502),
    ];
  }
  const refs = [1, 2, 3, 4, 1];
  const tags = { amenity: 'parking', hgv: 'designated', supervised: 'yes' };
  const centre = { lat: expect.closeTo(41.501, 5), lng: expect.closeTo(0.501, 5) };

  test('nodes become restaurants and hotels, and a car park is left out', async () => {
    await importFile(
      'a.osm.pbf',
      createOsmFile([
        createNode(1, { amenity: 'restaurant', name: 'Mesón', opening_hours: '08:00-16:00' }),
        createNode(2, { tourism: 'motel', name: 'Motel' }),
        createNode(3, { amenity: 'parking', name: 'Car park' }),
      ]),
    );

    expect(await findStops()).toMatchObject([
      { kind: 'restaurant', name: 'Mesón', openingHours: { closesAt: '2027-01-12T15:00:00.000Z' } },
      { kind: 'hotel', name: 'Motel' },
    ]);
  });

  test('a parking mapped as a way has its centre, its gate and its security', async () => {
    const way: OsmElement = { type: 'way', id: 1, refs, tags };
    await importFile('a.osm.pbf', createOsmFile([...createOutline({ barrier: 'gate' }), way]));

    expect(await findStops()).toMatchObject([
      { ...centre, entranceLat: 41.502, entranceLng: 0.5, securityFeatures: ['guard'] },
    ]);
  });

  test('a multipolygon is located by its outer way', async () => {
    await importFile(
      'a.osm.pbf',
      createOsmFile([
        ...createOutline({}),
        { type: 'way', id: 7, refs },
        { type: 'relation', id: 9, tags, members: [{ type: 'way', ref: 7, role: 'outer' }] },
      ]),
    );

    expect(await findStops()).toMatchObject([{ id: 'relation/9', ...centre }]);
  });

  test('a parking whose only entrance is too low is left out', async () => {
    await importFile(
      'a.osm.pbf',
      createOsmFile([
        ...createOutline({ barrier: 'height_restrictor', maxheight: '2.1' }),
        createNode(5, { tourism: 'hotel', name: 'Hostal' }),
        { type: 'way', id: 1, refs, tags },
      ]),
    );

    expect(await findStopNames()).toEqual(['Hostal']);
  });
});

describe('DATEX II', () => {
  function createAccess(category: string, lat: number): string {
    return `<parkingAccess><accessCategory>${category}</accessCategory>
      <location>${createDatexPoint(lat, 0.51)}</location></parkingAccess>`;
  }
  function createAssignment(name: string, vehicleType: string): string {
    return `<${name}><vehicleCharacteristics><vehicleType>${vehicleType}</vehicleType></vehicleCharacteristics></${name}>`;
  }

  test('a record keeps its first vehicle entrance and its security', async () => {
    const content = [
      createAccess('vehicleExit', 41.51),
      createAccess('vehicleEntrance', 41.52),
      createAccess('vehicleEntrance', 41.53),
      '<parkingSecurity>cctv</parkingSecurity><parkingSecurity/><parkingSecurity>fences</parkingSecurity>',
    ].join('');
    await importFile('a.xml', createDatexFile(createDatexRecord('Pérez &amp; Hijos', content)));

    expect(await findStops()).toMatchObject([
      { name: 'Pérez & Hijos', lat: 41.5, entranceLat: 41.52, securityFeatures: ['cctv', 'fence'] },
    ]);
  });

  test('only truck records are offered, each one even under the same id', async () => {
    const lorrySpaces = createAssignment('assignedParkingAmongOthers', 'lorry');
    await importFile(
      'a.xml',
      createDatexFile(
        createDatexRecord('Truck park'),
        createDatexRecord('Urban with lorries', lorrySpaces, 'UrbanParkingSite'),
        createDatexRecord('Urban', '', 'UrbanParkingSite'),
        createDatexRecord('Cars only', createAssignment('onlyAssignedParking', 'car')),
        createDatexRecord('No lorries', createAssignment('prohibitedParking', 'lorry')),
        createDatexRecord('Underground', '<parkingLayout>underground</parkingLayout>'),
      ),
    );

    expect(await findStopNames()).toEqual(['Truck park', 'Urban with lorries']);
  });

  const document = createDatexFile(createDatexRecord('Área'));
  test.each([
    ['namespace prefixes', document.replace(/<(\/?)(?=\w)/g, '<$1d2:')],
    ['Latin-1', Buffer.from(document.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${document}`, 'utf16le')],
  ])('a file with %s is read', async (_, content) => {
    await importFile('a.xml', content);

    expect(await findStopNames()).toEqual(['Área']);
  });
});

describe('sources', () => {
  test("importing a source again replaces that source's stops and no others", async () => {
    await importFile('aragon-260101.osm.pbf', createHotelFile('Old'));
    await importFile('cataluna-latest.osm.pbf', createHotelFile('Other', 2));
    await importFile('aragon-latest.osm.pbf', createHotelFile('New', 3));

    expect(await findStopNames()).toEqual(['New', 'Other']);
  });

  test('name= keeps two files of one name apart', async () => {
    await importFile('parking.xml', createDatexFile(createDatexRecord('A')), 'north=');
    await importFile('parking.xml', createDatexFile(createDatexRecord('B')), 'south=');

    expect(await findStopNames()).toEqual(['A', 'B']);
  });

  test('a stop in two overlapping extracts is offered once', async () => {
    await importFile('aragon.osm.pbf', createHotelFile('Border'));
    await importFile('cataluna.osm.pbf', createHotelFile('Border'));

    expect(await findStopNames()).toEqual(['Border']);
  });

  const datexFile = createDatexFile(createDatexRecord('A'), createDatexRecord('B'));
  test.each([
    ['a truncated extract', createHotelFile('New').subarray(0, -5), 'corrupt or truncated'],
    ['a corrupt extract', createHotelFile('New').fill(7, 70), 'corrupt or truncated'],
    ['truncated XML', datexFile.slice(0, -200), 'XML is malformed'],
    ['a bad coordinate', datexFile.replace('41.5', 'north'), '"north", "0.5" are not a latitude'],
    ['a web page', '<html><body>Not found</body></html>', 'found no parkingRecord'],
    ['another format', 'name,lat,lng', 'Expected an OpenStreetMap .osm.pbf file'],
    ['an extract without stops', createOsmFile([createNode(1)]), 'has no truck parking'],
  ])('%s gets a clear error and changes nothing', async (_, content, message) => {
    await importFile('source', createHotelFile('Old'));

    await expect(importFile('source', content)).rejects.toThrow(message);
    expect(await findStopNames()).toEqual(['Old']);
  });
});
