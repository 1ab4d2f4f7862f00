import { createChosenLine, createTypedLine } from '@dev/adr-fixtures';
import { toGoodsLine } from '../draft/content';
import type { DraftGoodsLine } from '../types';
import { toAdrValues, toDraftAdr, type DraftAdr } from './draft';
import { getBundledTable } from './table';
import { getAdrErrors } from './validation';

const context = { adrTable: getBundledTable(), language: 'es', scope: 'national' } as const;

function getErrorCodes(line: DraftGoodsLine, scope: 'national' | 'international' = 'national') {
  return Object.values(getAdrErrors(line, { ...context, scope })).map((key) =>
    key.split('.').at(-1),
  );
}

function createManualLine(adr: Partial<DraftAdr>) {
  const values = { technicalName: 'OCTANOS', hazardClass: '3', labels: ['3'], tunnelCode: 'D/E' };
  return createChosenLine('UN9999', { adr: { ...values, ...adr } });
}

test('an ordinary line has no ADR errors or values', () => {
  expect(getErrorCodes(createTypedLine(' '))).toEqual([]);
  expect(toAdrValues(createTypedLine(' '), 'es')).toEqual({});
});

test.each(['120', '12034'])('case 21: %s gets the format message', (text) => {
  expect(getAdrErrors(createTypedLine(text), context)).toEqual({
    unNumber: 'dangerousGoods.errors.unNumberFormat',
  });
});

test.each([
  ['', ['chemicalNameRequired']],
  [' ( ) ', ['chemicalNameRequired']],
  ['tolueno', []],
])('law 4.3: provision 274 with the chemical name %j gives %j', (chemicalName, expectedCodes) => {
  expect(getErrorCodes(createChosenLine('UN1993', { adr: { chemicalName } }))).toEqual(
    expectedCodes,
  );
});

test('law 4.4, case 22: UN 1993 cannot be issued until a variant is chosen', () => {
  expect(getErrorCodes(createTypedLine('1993'))).toEqual(['variantRequired']);
});

test('case 22: UN 1965 has no packing group', () => {
  const values = toAdrValues(createTypedLine('1965'), 'es');
  expect(values.hazardClass).toBe('2');
  expect(values).not.toHaveProperty('packingGroup');
});

test('law 4.10, case 22: UN 2186 cannot be issued', () => {
  expect(getErrorCodes(createTypedLine('2186'))).toEqual(['prohibited']);
});

test.each([
  ['law 4.10', 'UN2186', ['prohibited']],
  ['law 4.4', 'UN1090', ['mismatch']],
  ['not subject to ADR', 'UN1910', ['notSubject']],
])('%s: values typed before the table had %s give %j', (_name, unNumber, expectedCodes) => {
  expect(getErrorCodes({ ...createManualLine({}), unNumber })).toEqual(expectedCodes);
});

test('law 4.3: a copied line without the chemical name that the table requires is refused', () => {
  const line = createChosenLine('UN1993');
  const adr = toDraftAdr(toGoodsLine(line, 'national', 'es'));
  expect(getErrorCodes({ ...line, adr })).toEqual(['chemicalNameRequired']);
});

test('law 4.5: an issued line keeps its packages, weight and litres', () => {
  const line = createChosenLine('UN1203', { otherQuantity: { amount: '800', unit: 'l' } });
  expect(toGoodsLine(line, 'national', 'es')).toMatchObject({
    packages: 4,
    packagingType: 'drum',
    weightKg: 720,
    otherQuantity: { amount: 800, unit: 'l' },
  });
});

test('law 4.7: an empty uncleaned line is issued without a quantity', () => {
  const line = createChosenLine('UN1203', {
    otherQuantity: { amount: '800', unit: 'l' },
    adr: { isEmptyUncleaned: true },
  });
  const { weightKg, otherQuantity } = toGoodsLine(line, 'national', 'es');
  expect([weightKg, otherQuantity]).toEqual([undefined, undefined]);
});

test('law 4.6: a typed entry needs an English name only for an international document', () => {
  expect(getErrorCodes(createManualLine({}), 'national')).toEqual([]);
  expect(getErrorCodes(createManualLine({}), 'international')).toEqual(['englishNameRequired']);
});

test.each([
  ['UN1203', { fillingDegreePercent: '' }, ['fillingDegreeRequired']],
  ['UN1203', { fillingDegreePercent: '101' }, ['fillingDegreeRange']],
  ['UN1203', { fillingDegreePercent: '0' }, ['fillingDegreeRange']],
  ['UN1203', { fillingDegreePercent: '95 %' }, []],
  ['UN1203', { isEmptyUncleaned: true }, []],
  ['UN1005', { fillingDegreePercent: '' }, []],
])('law 4.8: a tank of %s with %j gives %j', (unNumber, adr, expectedCodes) => {
  const line = createChosenLine(unNumber, { packagingType: 'tank', adr });
  expect(getErrorCodes(line)).toEqual(expectedCodes);
});

test('an unknown number needs a name, a class and a tunnel code', () => {
  expect(getErrorCodes(createTypedLine('9999'))).toEqual([
    'technicalNameRequired',
    'hazardClassRequired',
    'tunnelCodeRequired',
  ]);
});

test.each([
  [{ labels: ['6.1', '3'] }, ['primaryLabelMismatch']],
  [{ hazardClass: '2', labels: [] }, ['primaryLabelMismatch']],
  [{ hazardClass: '1', labels: [], classificationCode: '1.4' }, ['explosiveCodeRequired']],
  [{ hazardClass: '1', labels: [], classificationCode: '1,4 g' }, []],
])('a typed entry with %j gives %j', (adr, expectedCodes) => {
  expect(getErrorCodes(createManualLine(adr))).toEqual(expectedCodes);
});

test('a duplicate has the ADR values of the line that it copies', () => {
  const line = createChosenLine('UN1993', {
    variantIndex: 2,
    packagingType: 'tank',
    adr: { chemicalName: 'tolueno', fillingDegreePercent: '94.5', isWaste: true },
  });
  expect(toDraftAdr(toGoodsLine(line, 'national', 'es'))).toEqual(line.adr);
});
