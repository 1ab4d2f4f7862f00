import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createZip, serveFiles, writeSourceFile } from '../../test/source-files.ts';
import { openSource } from './open-source.ts';

async function readSource(source: string, onProgress?: (message: string) => void) {
  await using file = await openSource(source, onProgress);
  return { fileName: file.fileName, content: await text(file.createStream()) };
}

const expected = { fileName: 'ES.txt', content: 'rows' };

test.each([
  ['ES.txt', 'rows'],
  ['ES.txt.gz', gzipSync('rows')],
  ['ES.zip', await createZip({ 'readme.txt': 'notes', 'data/ES.txt': 'rows', '__MACOSX/x': '' })],
])('reads %s from a path and from a URL', async (fileName, content) => {
  const baseUrl = await serveFiles({ [`/${fileName}`]: content });

  expect(await readSource(await writeSourceFile(fileName, content))).toEqual(expected);
  expect(await readSource(`${baseUrl}/${fileName}`)).toEqual(expected);
});

test('reports progress', async () => {
  const messages: string[] = [];
  await readSource(await writeSourceFile('ES.txt', 'rows'), (message) => messages.push(message));

  expect(messages).toEqual(['Reading ES.txt: 100%']);
});

test('names the status of a failed download', async () => {
  await expect(readSource(`${await serveFiles({})}/ES.zip`)).rejects.toThrow('HTTP status 404');
});

test('refuses an empty file', async () => {
  await expect(readSource(await writeSourceFile('ES.txt', ''))).rejects.toThrow('empty');
});

test('refuses an archive with several data files, and names them', async () => {
  const path = await writeSourceFile('all.zip', await createZip({ 'ES.txt': 'a', 'PT.txt': 'b' }));

  await expect(readSource(path)).rejects.toThrow('found: ES.txt, PT.txt');
});

test('refuses an archive whose content is corrupt', async () => {
  const archive = await createZip({ 'ES.txt': 'rows' });
  archive.write('cows', archive.indexOf('rows'));

  await expect(readSource(await writeSourceFile('ES.zip', archive))).rejects.toThrow('CRC-32');
});
