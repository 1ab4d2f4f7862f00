// This test runs the app's rules on the served table, so it needs the app's packages too.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { toAdrValues } from '../../../src/domain/adr/draft.ts';
import { formatAdrLines } from '../../../src/domain/adr/line.ts';
import {
  applySelection,
  changeUnNumber,
  findSelections,
  listSelections,
  type AdrSelection,
} from '../../../src/domain/adr/selection.ts';
import { indexTable, type AdrTable } from '../../../src/domain/adr/table.ts';
import { getAdrErrors } from '../../../src/domain/adr/validation.ts';
import { createGoodsLine } from '../../../src/domain/draft/create-draft.ts';
import { createTestApp, createTestUser } from '../../test/app.ts';
import { createBundledTable } from '../shared-domain/adr-table/table.ts';
import { importAdrSource } from './import-adr.ts';

const LABEL = '[1-9](\\.[1-3])?';
const LINE_PATTERN = new RegExp(
  `^UN \\d{4} \\S.*[^,\\s], (${LABEL}|1\\.[1-6][A-S])( \\(${LABEL}(, ${LABEL})*\\))?` +
    '(, I{1,3})?(, \\(([B-E](/[DE])?|B1000C|C5000D|-)\\))?$',
);
const FOREIGN_TEXT_PATTERN = /[äöß]|\b(siehe|keine|und|oder|mit|von|N\.A\.G|undefined|null|NaN)\b/i;

/** What a user types when the app asks for it. */
const TYPED_VALUES = {
  technicalName: 'NOMBRE ESCRITO',
  chemicalName: 'componente',
  classificationCode: '1.1D',
};

const referencePath = join(process.env.REFERENCE_DATA_DIRECTORY ?? '', 'adr/ADR25_csv.txt');
const app = await createTestApp();
let table: AdrTable;

beforeAll(async () => {
  await importAdrSource(app.pool, referencePath);
  const { headers } = await createTestUser(app);
  table = indexTable((await app.inject({ url: '/adr', headers })).json());
});
afterAll(() => app.close());

const getErrors = (line: ReturnType<typeof createGoodsLine>) =>
  getAdrErrors(line, { adrTable: table, language: 'es', scope: 'international' });

function completeLine(selection: AdrSelection) {
  const line = applySelection(createGoodsLine('line'), selection);
  const typedEntries = Object.entries(TYPED_VALUES).filter(
    ([field]) => getErrors(line)[`adr.${field}`],
  );
  return { ...line, adr: { ...line.adr, ...Object.fromEntries(typedEntries) } };
}

test('the table has the edition and every UN number of the file', () => {
  const fileNumbers = new Set(readFileSync(referencePath, 'latin1').match(/^\d{4}(?=\t)/gm));
  expect(table.edition).toBe('2025');
  expect(fileNumbers.size).toBe(2347);
  expect(new Set(table.variants.map(({ unNumber }) => unNumber.slice(2)))).toEqual(fileNumbers);
});

test('every name of every regulated variant yields well-formed lines in both languages', () => {
  const failures = listSelections(table.variants.filter(({ status }) => status === 'regulated'))
    .map(completeLine)
    .map((line) => ({
      errors: Object.values(getErrors(line)),
      isInTable:
        findSelections(line.adr, table.getVariants(line.unNumber.replace(' ', ''))).length > 0,
      texts: formatAdrLines({ ...toAdrValues(line, 'es'), packagingType: 'box' }, 'international'),
    }))
    .filter(
      ({ errors, isInTable, texts }) =>
        errors.length > 0 ||
        !isInTable ||
        texts.length !== 2 ||
        texts.some((text) => !LINE_PATTERN.test(text) || FOREIGN_TEXT_PATTERN.test(text)),
    );
  expect(failures).toEqual([]);
});

test.each([
  ['prohibited', 14],
  ['notSubject', 13],
])('typing any %s number is refused', (status, expectedCount) => {
  const errors = table.variants
    .filter((variant) => variant.status === status)
    .map(({ unNumber }) => getErrors(changeUnNumber(createGoodsLine('line'), unNumber, table)));
  expect(errors).toEqual(
    Array(expectedCount).fill({ 'adr.entry': `dangerousGoods.errors.${status}` }),
  );
});

test('no text of the table is German', () => {
  const texts = table.variants.map((variant) => JSON.stringify(variant));
  expect(texts.filter((text) => FOREIGN_TEXT_PATTERN.test(text))).toEqual([]);
});

test('the variants of a number differ in something that the choice shows', () => {
  const summaries = table.variants.map((variant) =>
    JSON.stringify({ ...variant, needsChemicalName: false }),
  );
  expect(summaries.filter((summary, index) => summaries.indexOf(summary) !== index)).toEqual([]);
});

test('every bundled variant survives the import with its Spanish texts', () => {
  for (const variant of createBundledTable().variants) {
    expect(table.getVariants(variant.unNumber)).toContainEqual(variant);
  }
});
