import { expect, test } from 'vitest';
import { createBamText, createCompleteBamText, type BamCells } from '../../test/bam-fixture.ts';
import { parseBamFile, parseCompleteBamFile } from './bam-file.ts';

const parseRows = (...rows: BamCells[]) => parseBamFile(createBamText(rows)).variants;

test('rows that differ only in name are one variant, without names that lack English', () => {
  const variants = parseRows({}, { S_VORSILBE_E: 'n-', S_NAME_E: 'OCTANE' }, { S_NAME_E: '' });
  expect(variants.map(({ names }) => names.map(({ en }) => en))).toEqual([['OCTANES', 'n-OCTANE']]);
});

test('rows with other values are variants of their own', () => {
  const variants = parseRows({ S_SV2: '640C' }, { S_SV2: '640D' });
  expect(variants.map((variant) => variant.specialProvision640)).toEqual(['C', 'D']);
});

test.each([
  [{ S_SV1: '274' }, { needsChemicalName: true }],
  [{ SV_11: '318' }, { needsChemicalName: true }],
  [{ S_KENN1: 'keine' }, { labels: [] }],
  [{ S_KENN1: 'siehe 5.2.2.1.12' }, { labels: [] }],
  [{ S_TUNNEL_CODE: '(E)' }, { tunnelCode: 'E' }],
  [{ N_VERBOT: '0' }, { status: 'prohibited' }],
  [{ N_VERBOT: '2' }, { status: 'notSubject' }],
  [{ S_UNNR: '336' }, { unNumber: 'UN0336' }],
])('%j is read as %j', (cells, expectedValues) => {
  expect(parseRows(cells)).toMatchObject([expectedValues]);
});

test('a label in brackets gives one variant without it and one with it', () => {
  expect(parseRows({ S_KENN2: '(8)' }).map(({ labels }) => labels)).toEqual([['3'], ['3', '8']]);
});

test('CRLF line ends and blank lines change nothing', () => {
  const text = createBamText([{}, { S_UNNR: '1263' }]);
  expect(parseBamFile(text.replaceAll('\n', '\r\n\r\n')).variants).toEqual(
    parseBamFile(text).variants,
  );
});

test.each([
  ['S_UNNR', '12x'],
  ['S_KLASSE', '6,1'],
  ['S_VP_GRUPPE', 'IV'],
  ['S_KENN2', '06-ene'],
  ['S_TUNNEL_CODE', 'F'],
  ['S_BEFOERDERUNGSKATEGORIE', '5'],
  ['N_VERBOT', ''],
])('%s "%s" is refused with its line', (column, value) => {
  expect(() => parseRows({}, { [column]: value })).toThrow(
    `Line 3: ${column} has the invalid value "${value}"`,
  );
});

test('the file of another mode of transport is refused with the column that it lacks', () => {
  const text = createBamText([{}]).replace('S_TUNNEL_CODE', 'S_EXPRESSGUT');
  expect(() => parseBamFile(text)).toThrow(/^Line 1: .*S_TUNNEL_CODE$/);
});

test('a file cut within a row is refused with its line', () => {
  expect(() => parseBamFile(createBamText([{}, {}]).slice(0, -40))).toThrow(/^Line 3: .*truncated/);
});

test('a file that lacks only its last row is refused', () => {
  const text = createCompleteBamText().replace(/[^\n]+\n$/, '');
  expect(() => parseCompleteBamFile(text)).toThrow(/^Line 2361: .*truncated: it ends at UN3559/);
});
