import { expect, test } from 'vitest';
import { runEntryPoint } from '../../test/commands.ts';
import { createZip, serveFiles, writeSourceFile } from '../../test/source-files.ts';
import { setUpApp } from '../../test/suite.ts';
import { importPostal } from './import-postal.ts';
import { searchTowns } from './queries.ts';

const app = await setUpApp();

function createRow(
  country: string,
  code: string,
  name: string,
  position = '42.5\t1.5',
  municipality = '\t',
) {
  return `${country}\t${code}\t${name}\tRegión\t01\tProvincia\tP\t${municipality}\t${position}\t4\n`;
}

async function importText(content: string | Uint8Array) {
  return importPostal(app.pool, await writeSourceFile('postal.txt', content), {
    downloadBaseUrl: '',
  });
}

async function findTown(countryCode: string, town: string) {
  return (await searchTowns(app.pool, countryCode, town))[0];
}

test('a Spanish import adds codes and places, and the bundled main code survives', async () => {
  const getafe = 'Getafe\t28065';
  await importText(
    createRow('ES', '28900', 'Getafe', '40.4\t-3.7', getafe) +
      createRow('ES', '28999', 'Venta Del Arriero, La (Casco)', '40.3\t-3.6', getafe),
  );

  expect(await findTown('ES', 'Getafe')).toMatchObject({
    postalCode: '28901',
    otherPostalCodes: expect.arrayContaining(['28900', '28999']),
    lat: expect.closeTo(40.306),
  });
  expect(await findTown('ES', 'venta del arriero')).toMatchObject({
    town: 'La Venta del Arriero',
    province: 'Madrid',
    postalCode: '28999',
  });
});

test('importing a country again replaces its rows and no others', async () => {
  await importText(
    createRow('AD', 'AD901', 'Borda Vella') + createRow('SM', '47890', 'Borgo Finto'),
  );
  await importText(createRow('AD', 'AD902', 'Borda Nova'));

  expect(await findTown('AD', 'Borda Vella')).toBeUndefined();
  expect(await findTown('AD', 'Borda Nova')).toMatchObject({ postalCode: 'AD902' });
  expect(await findTown('SM', 'Borgo Finto')).toMatchObject({ postalCode: '47890' });
});

test('French CEDEX rows are not town codes', async () => {
  const position = '42.7\t2.9';
  await importText(
    createRow('FR', '66962 CEDEX 9', 'Perpignan', position) +
      createRow('FR', '66000', 'Perpignan', position),
  );

  expect(await findTown('FR', 'Perpignan')).toMatchObject({
    postalCode: '66000',
    otherPostalCodes: ['66100'],
  });
});

test('a Portuguese town gets only the first four digits', async () => {
  await importText(createRow('PT', '4470-177', 'Maia', '41.23\t-8.62'));

  expect(await findTown('PT', 'Maia')).toMatchObject({ postalCode: '4470', province: 'Porto' });
});

test('a byte order mark, CRLF and blank lines change nothing', async () => {
  await importText(`\uFEFF${createRow('AD', 'AD903', 'Cortal Àlt')}\n`.replaceAll('\n', '\r\n'));

  expect(await findTown('AD', 'cortal alt')).toMatchObject({
    town: 'Cortal Àlt',
    postalCode: 'AD903',
  });
});

test.each([
  ['commas', 'AD,AD100,Canillo\n', 'expected 12 tab-separated columns, found 1'],
  [
    'a bad latitude',
    createRow('AD', 'AD100', 'Canillo', '142\t1'),
    'not a latitude and a longitude',
  ],
  ['a lost leading zero', createRow('ES', '4700', 'El Ejido'), '"4700" is not a postal code of ES'],
  ['Latin-1 text', createRow('AD', 'AD100', 'Sant Julià'), 'not UTF-8'],
])('a file with %s names the line and changes nothing', async (description, badRow, message) => {
  await importText(createRow('AD', 'AD904', 'Mas Antic'));
  const encoding = description === 'Latin-1 text' ? 'latin1' : 'utf8';
  const content = Buffer.concat([
    Buffer.from(createRow('AD', 'AD905', 'Mas Nou')),
    Buffer.from(badRow, encoding),
  ]);

  await expect(importText(content)).rejects.toMatchObject({
    message: expect.stringContaining('Line 2'),
    cause: { message: expect.stringContaining(message) },
  });
  expect(await findTown('AD', 'Mas Antic')).toMatchObject({ postalCode: 'AD904' });
});

test('the command downloads a country code, and exits with 1 when a later source fails', async () => {
  const archive = await createZip({
    'readme.txt': 'notes',
    'AD.txt': createRow('AD', 'AD906', 'Pla Llarg'),
  });
  const environment = {
    DATABASE_URL: app.config.databaseUrl,
    GEONAMES_POSTAL_URL: await serveFiles({ '/AD.zip': archive }),
  };

  expect(await runEntryPoint('postal/import-command.ts', environment, ['ad', 'LI'])).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('towns in AD'),
    stderr: expect.stringContaining('Cannot import LI: The download failed with HTTP status 404'),
  });
  expect(await findTown('AD', 'Pla Llarg')).toMatchObject({ postalCode: 'AD906' });
});

test('the command prints its usage without a source', async () => {
  expect(await runEntryPoint('postal/import-command.ts', {})).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('Usage: npm run import:postal'),
  });
});
