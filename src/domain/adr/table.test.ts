import { HAZARD_LABELS } from '@/components/hazard/label-designs';
import { getBundledTable } from './table';

const table = getBundledTable();

test('the bundled table has at least 300 UN numbers', () => {
  expect(new Set(table.variants.map(({ unNumber }) => unNumber)).size).toBeGreaterThanOrEqual(300);
});

test('every bundled text is in both languages', () => {
  const incompleteVariants = table.variants.filter(
    ({ names, description }) =>
      names.some(({ es, en }) => !es || !en) || Boolean(description.es) !== Boolean(description.en),
  );
  expect(incompleteVariants).toEqual([]);
});

test('the variants of a number differ in something that the choice shows', () => {
  const summaries = table.variants.map((variant) =>
    JSON.stringify([
      variant.unNumber,
      variant.names,
      variant.description,
      variant.packingGroup,
      variant.labels,
    ]),
  );
  expect(new Set(summaries).size).toBe(summaries.length);
});

test('every bundled label has a diamond', () => {
  const labels = table.variants.flatMap((variant) => variant.labels);
  expect(labels.filter((label) => !HAZARD_LABELS.includes(label))).toEqual([]);
});
