import { beforeAll, describe, expect, test } from 'vitest';
import { createTestUser } from '../../test/app.ts';
import { setUpApp } from '../../test/suite.ts';
import { loadBundledTowns } from './bundled-towns.ts';
import type { TownCandidate } from './schemas.ts';

const app = await setUpApp();
const user = await createTestUser(app);

beforeAll(async () => {
  await loadBundledTowns(app.pool, ['ES', 'FR', 'PT']);
});

function sendRequest(url: string, query: Record<string, string>) {
  return app.inject({ url, query, headers: user.headers });
}

async function getCandidates(town: string, country = 'ES'): Promise<TownCandidate[]> {
  return (await sendRequest('/postal', { town, country })).json().candidates;
}

async function getExactMatches(town: string, country?: string): Promise<TownCandidate[]> {
  return (await getCandidates(town, country)).filter(({ isExactMatch }) => isExactMatch);
}

describe('GET /postal with no import', () => {
  test.each([
    ['la coruña', '15001'],
    ['Lérida', '25001'],
    ['San Sebastián', '20001'],
    ["l'hospitalet de llobregat", '08901'],
    ['El Ejido', '04700'],
    ['Albelda de Iregua', '26120'],
  ])('case 23: "%s" is %s', async (town, postalCode) => {
    expect(await getExactMatches(town)).toMatchObject([{ postalCode }]);
  });

  test('case 23: "Mieres" is a choice that includes Asturias and Girona', async () => {
    const provinces = (await getExactMatches('Mieres')).map(({ province }) => province);

    expect(provinces).toEqual(['Asturias', 'Girona']);
  });

  test.each([
    ['  ALCALA   DE HENARES ', '28801'],
    ['Ejido, El', '04700'],
    ['Ejido (El)', '04700'],
    ['L’Hospitalet de Llobregat', '08901'],
    ['vila real', '12540'],
    ['Coruña'.normalize('NFD'), '15001'],
    ['Alacant/Alicante', '03001'],
    ['Sta. Pola', '03130'],
    ['Getafe, Madrid', '28901'],
    ['Getafe (Madrid)', '28901'],
    ['12200 Onda', '12200'],
    ['Granada', '18001'],
    ['Salamanca', '37001'],
    ["Vall d'Uixó", '12600'],
  ])('"%s" is %s', async (town, postalCode) => {
    expect(await getExactMatches(town)).toMatchObject([{ postalCode }]);
  });

  test('a prefix is completed, largest town first, and is not an exact match', async () => {
    expect((await getCandidates('zara')).slice(0, 2)).toMatchObject([
      { town: 'Zaragoza', isExactMatch: false },
      { town: 'Zarautz', isExactMatch: false },
    ]);
  });

  test('a town with several codes offers the others', async () => {
    expect(await getExactMatches('Teruel')).toMatchObject([
      { postalCode: '44001', otherPostalCodes: ['44002', '44003'] },
    ]);
  });

  test.each([
    ['Perpiñán', { town: 'Perpignan', postalCode: '66000', province: 'Pyrénées-Orientales' }],
    ['St Etienne', { town: 'Saint-Étienne', postalCode: '42000' }],
    ['Caramany', { postalCode: '66720', lat: expect.closeTo(42.7, 0) }],
  ])('in France, "%s" has its code', async (town, expected) => {
    expect(await getExactMatches(town, 'fr')).toMatchObject([expected]);
  });

  test('elsewhere a town has coordinates and no code', async () => {
    expect(await getExactMatches('Lisboa', 'PT')).toMatchObject([
      { town: 'Lisboa', postalCode: '', lat: expect.closeTo(38.7, 0) },
    ]);
  });

  test.each(['Xyzzyville', '%', "'; DROP TABLE towns; --", '(', 'a'.repeat(2000)])(
    'miss %# has no candidates',
    async (town) => {
      expect(await getCandidates(town)).toEqual([]);
    },
  );

  test.each<Record<string, string>>([
    {},
    { town: '' },
    { town: 'Onda', country: 'Spain' },
    { town: 'On\0da' },
  ])('the malformed query %j gets 400', async (query) => {
    expect((await sendRequest('/postal', query)).statusCode).toBe(400);
  });
});

describe('GET /postal/nearest', () => {
  test.each([
    ['40.45', '-3.68', { town: 'Madrid', postalCode: '28001' }],
    ['40.31', '-3.72', { town: 'Getafe', postalCode: '28901' }],
    ['42.69', '2.88', { town: 'Perpignan', countryCode: 'FR' }],
  ])('%s, %s is in its town', async (lat, lng, candidate) => {
    expect((await sendRequest('/postal/nearest', { lat, lng })).json()).toMatchObject({
      candidate,
    });
  });

  test('a position at sea has no town', async () => {
    expect((await sendRequest('/postal/nearest', { lat: '40', lng: '-20' })).json()).toEqual({});
  });
});

test('loading the bundled towns again stores nothing', async () => {
  expect(await loadBundledTowns(app.pool, ['ES', 'FR', 'PT'])).toBe(0);
});
