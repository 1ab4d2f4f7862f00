import { createChosenLine, createTypedLine } from '@dev/adr-fixtures';
import type { DraftGoodsLine } from '../types';
import { getDraftExemptionPoints, getExemptionError } from './draft';

const getPoints = (...goods: DraftGoodsLine[]) => getDraftExemptionPoints(goods, 'es');
const createLineInKilograms = (unNumber: string, weightKg: string) =>
  createChosenLine(unNumber, { weightKg });
const createLineInLitres = (unNumber: string, amount: string) =>
  createChosenLine(unNumber, { otherQuantity: { amount, unit: 'l' } });

test.each([
  ['UN1689', '1', 500],
  ['UN3480', '2', 30],
  ['UN2794', '3', 10],
  ['UN0337', '4', 0],
])('law 4.9: 10 kg of %s, category %s, count %i points', (unNumber, category, points) => {
  expect(getPoints(createLineInKilograms(unNumber, '10')).categories).toEqual([
    { category, kilograms: 10, litres: 0, points },
  ]);
});

test.each(['0081', '0082', '0084', '0241', '0331', '0332', '0482', '1005', '1017'])(
  'law 4.9: UN %s counts 20 points a kilogram',
  (digits) => expect(getPoints(createLineInKilograms(`UN${digits}`, '10')).totalPoints).toBe(200),
);

test('law 4.9: quantities and points add up per category, without ordinary goods', () => {
  expect(
    getPoints(
      createLineInLitres('UN1202', '400'),
      createLineInLitres('UN1203', '100'),
      createLineInKilograms('UN3480', '50'),
      createTypedLine(''),
    ),
  ).toEqual({
    categories: [
      { category: '2', kilograms: 50, litres: 100, points: 450 },
      { category: '3', kilograms: 0, litres: 400, points: 400 },
    ],
    totalPoints: 850,
    isExempt: true,
  });
});

test('law 4.9: the limit is 1,000 points, inclusive', () => {
  const lines = ['0,1', '333,1'].map((weightKg) => createLineInKilograms('UN3480', weightKg));
  expect(getPoints(...lines, createLineInKilograms('UN2794', '0,4')).isExempt).toBe(true);
  expect(getPoints(...lines, createLineInKilograms('UN2794', '0,5')).refusal).toBe('overLimit');
});

test.each([
  ['category 0', createLineInKilograms('UN3432', '1'), 'categoryZero'],
  [
    'an emptied category 0',
    createChosenLine('UN3432', { adr: { isEmptyUncleaned: true } }),
    'categoryZero',
  ],
  ['a tank', createChosenLine('UN1203', { packagingType: 'tank' }), 'notInPackages'],
  ['bulk', createChosenLine('UN1350', { packagingType: 'bulk' }), 'notInPackages'],
  ['a line without a category', createTypedLine('9999'), 'categoryMissing'],
  ['a liquid without litres', createLineInKilograms('UN1202', '900'), 'litresMissing'],
  ['a compressed gas without litres', createLineInKilograms('UN1072', '60'), 'litresMissing'],
])('law 4.9: %s is not exempt', (_title, line, refusal) => {
  expect(getExemptionError([line], 'es')).toBe(`dangerousGoods.exemption.refusals.${refusal}`);
});

test('a liquefied gas counts by weight even if it has litres', () => {
  expect(getPoints(createLineInLitres('UN1965', '10')).totalPoints).toBe(720 * 3);
});

test('an article counts by weight even if it has a volume', () => {
  const line = createChosenLine('UN3480', {
    weightKg: '400',
    otherQuantity: { amount: '0,3', unit: 'm3' },
  });
  expect(getPoints(line).totalPoints).toBe(1200);
});

test('cubic metres count as litres', () => {
  const line = createChosenLine('UN1202', { otherQuantity: { amount: '0,8', unit: 'm3' } });
  expect(getPoints(line).totalPoints).toBe(800);
});

test('empty uncleaned packages are category 4', () => {
  expect(getPoints(createChosenLine('UN1203', { adr: { isEmptyUncleaned: true } }))).toMatchObject({
    categories: [{ category: '4', points: 0 }],
    isExempt: true,
  });
});
