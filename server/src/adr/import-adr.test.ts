import { gunzipSync, gzipSync } from 'node:zlib';
import { Value } from 'typebox/value';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestUser } from '../../test/app.ts';
import { createCompleteBamText } from '../../test/bam-fixture.ts';
import { writeSourceFile } from '../../test/source-files.ts';
import { setUpApp } from '../../test/suite.ts';
import { importAdrSource } from './import-adr.ts';
import { AdrTable } from './schemas.ts';

const BAM_TEXT = createCompleteBamText([
  { S_UNNR: '1203', S_NAME_E: 'MOTOR SPIRIT' },
  { S_UNNR: '1203', S_NAME_E: 'PETROL' },
  { S_UNNR: '1230', S_NAME_E: 'METHANOL', S_TUNNEL_CODE: 'C/E' },
  { S_UNNR: '1262', S_NAME_E: 'OCTANES', S_SPEZIFIKATION_E: 'at 50 °C' },
  { S_UNNR: '1265', S_NAME_E: 'PENTANES' },
  { S_UNNR: '1265', S_NAME_E: 'ISOPENTANE' },
]);

const app = await setUpApp();
const user = await createTestUser(app);

beforeEach(() => app.pool.query('DELETE FROM adr_imports'));

async function importFile(fileName: string, content: string | Buffer, edition?: string) {
  return importAdrSource(app.pool, await writeSourceFile(fileName, content), { edition });
}

const importBamFile = () => importFile('ADR25_csv.txt', Buffer.from(BAM_TEXT, 'latin1'));
const requestTable = (headers = {}) =>
  app.inject({ url: '/adr', headers: { ...user.headers, ...headers } });
const getTable = async () => (await requestTable()).json<AdrTable>();
const getVariant = async (unNumber: string) =>
  (await getTable()).variants.find((variant) => variant.unNumber === unNumber);

describe('GET /adr', () => {
  test('needs a session', async () => {
    expect((await app.inject('/adr')).statusCode).toBe(401);
  });

  test('serves the bundled table before an import', async () => {
    const table = await getTable();
    expect(table).toMatchObject({ edition: '2025', isBundled: true });
    expect(Value.Check(AdrTable, table)).toBe(true);
  });

  test('compresses only for a client that accepts gzip', async () => {
    const compressed = await requestTable({ 'accept-encoding': 'br, gzip' });
    const plain = await requestTable({ 'accept-encoding': 'gzip;q=0' });
    expect(compressed.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(compressed.rawPayload).toString()).toBe(plain.body);
  });

  test('answers 304 to its ETag until the next import', async () => {
    const headers = { 'if-none-match': (await requestTable()).headers.etag };
    expect(await requestTable(headers)).toMatchObject({ statusCode: 304, body: '' });
    await importBamFile();
    expect((await requestTable(headers)).statusCode).toBe(200);
  });
});

describe("importing BAM's file", () => {
  test('replaces the table, with the edition in the file name', async () => {
    expect(await importBamFile()).toBe('Imported ADR 2025: 2361 UN numbers, 2361 variants.');
    const table = await getTable();
    expect(table).toMatchObject({ edition: '2025', isBundled: false });
    expect(Value.Check(AdrTable, table)).toBe(true);
  });

  test.each([
    ['Windows-1252', Buffer.from(BAM_TEXT, 'latin1')],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${BAM_TEXT}`)],
    ['gzip', gzipSync(BAM_TEXT)],
  ])('reads %s', async (_title, bytes) => {
    await importFile('ADR25_csv.txt', bytes);
    expect(await getVariant('UN1262')).toMatchObject({
      names: [{ es: '', en: 'OCTANES' }],
      description: { en: 'at 50 °C' },
    });
  });

  test('keeps the bundled Spanish name, so UN 1203 still needs no choice', async () => {
    await importBamFile();
    expect((await getVariant('UN1203'))?.names).toEqual([{ es: 'GASOLINA', en: 'MOTOR SPIRIT' }]);
  });

  test("takes the file's values where they differ from the bundled ones", async () => {
    await importBamFile();
    expect(await getVariant('UN1230')).toMatchObject({
      names: [{ es: 'METANOL' }],
      tunnelCode: 'C/E',
    });
  });

  test('needs the edition if the file name lacks it', async () => {
    await expect(importFile('table.txt', BAM_TEXT)).rejects.toThrow('ADR_EDITION');
    expect(await importFile('table.txt', BAM_TEXT, '2027')).toContain('ADR 2027');
  });

  test.each([
    ['ADR27_csv.txt', BAM_TEXT.slice(0, 50_000), /^Line \d+: .*truncated/],
    ['ADR27_csv.txt', '<!doctype html>', /^Line 1: expected the header/],
    ['ADR23_csv.txt', BAM_TEXT, /not "2023"/],
  ])('keeps the old table when it refuses %s (%#)', async (fileName, text, expectedMessage) => {
    await importBamFile();
    const oldTable = await getTable();
    await expect(importFile(fileName, text)).rejects.toThrow(expectedMessage);
    expect(await getTable()).toEqual(oldTable);
  });
});

describe('importing Spanish names', () => {
  const importNames = (...rows: string[]) =>
    importFile('names.csv', ['un_number,spanish_name,english_name', ...rows].join('\n'));

  test("needs BAM's file first", async () => {
    await expect(importNames('1262,OCTANOS,')).rejects.toThrow("Import BAM's ADR file");
  });

  test('adds names, replaces bundled ones, and outlasts the next import of the table', async () => {
    await importBamFile();
    await importNames('1262,OCTANOS,', '1230,ALCOHOL METÍLICO,');
    await importBamFile();
    expect((await getVariant('UN1262'))?.names).toEqual([{ es: 'OCTANOS', en: 'OCTANES' }]);
    expect((await getVariant('UN1230'))?.names[0]?.es).toBe('ALCOHOL METÍLICO');
  });

  test('reports a name that could translate either alternative, and does not guess', async () => {
    await importBamFile();
    expect(await importNames('1265,PENTANOS,', '1265,ISOPENTANO,Isopentane')).toMatch(
      /^Imported 1 Spanish names. Skipped 1 .*\n {2}line 2: UN1265 PENTANOS$/,
    );
    expect((await getVariant('UN1265'))?.names.map(({ es }) => es)).toEqual(['', 'ISOPENTANO']);
  });

  test('keeps the old names if no new one applies', async () => {
    await importBamFile();
    await importNames('1262,OCTANOS,');
    await expect(importNames('9999,NADA,')).rejects.toThrow('line 2: UN9999');
    expect((await getVariant('UN1262'))?.names[0]?.es).toBe('OCTANOS');
  });
});
