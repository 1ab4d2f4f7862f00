import { createChosenLine, createTypedLine } from '@dev/adr-fixtures';
import { createEmptyAdr, isEntryChosen } from './draft';
import { applySelection, changeUnNumber, findSelections, listSelections } from './selection';
import { getBundledTable } from './table';

const table = getBundledTable();
const completedLine = createChosenLine('UN1993', {
  variantIndex: 1,
  adr: { chemicalName: 'tolueno', isWaste: true, furtherEntries: 'Lote 7' },
});

test('law 4.4: typing a number fills values only where the table leaves no choice', () => {
  const guessedNumbers = table.variants
    .map(({ unNumber }) => unNumber)
    .filter((unNumber) => listSelections(table.getVariants(unNumber)).length > 1)
    .filter((unNumber) => isEntryChosen(createTypedLine(unNumber).adr));
  expect(guessedNumbers).toEqual([]);
});

test.each(['', '199', '19930', '1203', '1263', '9999', '2186'])(
  'changing the number to %j leaves no old value',
  (text) =>
    expect(changeUnNumber(completedLine, text, table).adr).toEqual(createTypedLine(text).adr),
);

test('retyping the same number keeps the values', () => {
  expect(changeUnNumber(completedLine, 'onu 1993', table).adr).toEqual(completedLine.adr);
});

test('another variant replaces the values of the table and keeps those of the user', () => {
  const lines = listSelections(table.getVariants('UN1993')).map((selection) =>
    applySelection(completedLine, selection),
  );
  expect(lines[3]?.adr).toEqual({
    ...completedLine.adr,
    packingGroup: 'III',
    transportCategory: '3',
    specialProvision640: '',
  });
});

test('a selection of another number leaves no old value', () => {
  const lines = listSelections(table.getVariants('UN1203')).map((selection) =>
    applySelection(completedLine, selection),
  );
  expect(lines).toEqual([createTypedLine('UN 1203')]);
});

test('goods that are not subject to ADR get no values', () => {
  expect(createTypedLine('1910').adr).toEqual(createEmptyAdr());
});

test('every applied selection is found again', () => {
  const lostSelections = listSelections(table.variants)
    .filter(({ variant }) => variant.status !== 'notSubject')
    .filter((selection) => {
      const { adr } = applySelection(createTypedLine(''), selection);
      const matches = findSelections(adr, table.getVariants(selection.variant.unNumber));
      return !matches.some(({ variant }) => variant === selection.variant);
    });
  expect(lostSelections).toEqual([]);
});

test('values from another edition match no selection', () => {
  const { adr } = createChosenLine('UN1203', { adr: { tunnelCode: 'E' } });
  expect(findSelections(adr, table.getVariants('UN1203'))).toEqual([]);
});
