import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestApp } from '../../test/app.ts';
import { buildBundledTowns } from './bundled-towns.ts';
import { readGazetteer } from './gazetteer.ts';
import { importPostal } from './import-postal.ts';
import { getSearchKeys } from './names.ts';
import { searchTowns } from './queries.ts';

type IneRow = { codigo_postal: string; municipio_id: string; municipio_nombre: string };

const dataDirectory = join(process.env.REFERENCE_DATA_DIRECTORY ?? '', 'postal');
const ineFile = await readFile(join(dataDirectory, 'ine_codigos_postales_municipios.csv'));
const ineRows = parse<IneRow>(ineFile, { columns: true });
const ineRowsByMunicipality = Map.groupBy(ineRows, (row) => row.municipio_id);

test('the bundled table has at least 300 towns and no code that INE does not give them', async () => {
  const towns = await buildBundledTowns(await readGazetteer(['ES']), 'ES');
  const townsWithCodes = towns.filter((town) => town.postalCodes.length > 0);
  const ineRowsByCode = Map.groupBy(ineRows, (row) => row.codigo_postal);
  const wrongCodes = townsWithCodes.flatMap((town) => {
    const keys = [town.name, ...town.otherNames].flatMap(getSearchKeys);
    const isSameTown = (row: IneRow) =>
      row.municipio_id === town.municipalityCode ||
      getSearchKeys(row.municipio_nombre).some((key) => keys.includes(key));
    return town.postalCodes
      .filter((code) => !ineRowsByCode.get(code)?.some(isSameTown))
      .map((code) => `${town.name} ${code}`);
  });

  console.log(`Bundled table: ${townsWithCodes.length} towns, ${wrongCodes.length} wrong codes`);
  expect(wrongCodes).toEqual([]);
  expect(townsWithCodes.length).toBeGreaterThanOrEqual(300);
});

describe('after importing ES.txt, AD.txt and IT.txt', () => {
  let app: FastifyInstance;

  beforeAll(async () => {
    app = await createTestApp();
    for (const fileName of ['ES.txt', 'AD.txt', 'IT.txt']) {
      await importPostal(app.pool, join(dataDirectory, fileName), { downloadBaseUrl: '' });
    }
  });
  afterAll(() => app.close());

  test("at least 97% of INE's municipalities return one of their codes", async () => {
    let matchCount = 0;
    let mainCodeMatchCount = 0;
    for (const rows of ineRowsByMunicipality.values()) {
      const isExpected = (code: string) => rows.some((row) => row.codigo_postal === code);
      const candidates = await searchTowns(app.pool, 'ES', rows[0]?.municipio_nombre ?? '');
      const mainCodes = candidates.map((candidate) => candidate.postalCode);
      const otherCodes = candidates.flatMap((candidate) => candidate.otherPostalCodes);
      if (mainCodes.some(isExpected)) mainCodeMatchCount += 1;
      if ([...mainCodes, ...otherCodes].some(isExpected)) matchCount += 1;
    }

    const total = ineRowsByMunicipality.size;
    console.log(
      `Of ${total} municipalities, ${matchCount} match, ${mainCodeMatchCount} by main code`,
    );
    expect(matchCount / total).toBeGreaterThanOrEqual(0.97);
  });

  test.each([
    ['ES', 'la coruña', '15001'],
    ['ES', 'Lérida', '25001'],
    ['ES', 'San Sebastián', '20001'],
    ['ES', "l'hospitalet de llobregat", '08901'],
    ['ES', 'El Ejido', '04700'],
    ['ES', 'Albelda de Iregua', '26120'],
    ['ES', 'Getafe', '28901'],
    ['AD', 'Encamp', 'AD200'],
    ['IT', 'Sassuolo', '41049'],
  ])('case 23: in %s, "%s" has the single exact match %s', async (country, town, postalCode) => {
    const candidates = await searchTowns(app.pool, country, town);

    expect(candidates.filter((candidate) => candidate.isExactMatch)).toMatchObject([
      { postalCode },
    ]);
  });

  test('case 23: "Mieres" offers Asturias and Girona', async () => {
    const candidates = await searchTowns(app.pool, 'ES', 'Mieres');

    expect(candidates.slice(0, 2)).toMatchObject([
      { province: 'Asturias', postalCode: '33600', isExactMatch: true },
      { province: 'Girona', postalCode: '17830', isExactMatch: true },
    ]);
  });
});
