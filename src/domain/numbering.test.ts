import range from 'lodash/range';
import { getMissingBlocks, getNextNumber, type NumberingState } from './numbering';

const deviceId = '5d0c2f0e-1111-4222-8333-0123456abcde';
const firstBlock = { year: 2027, firstNumber: 1, lastNumber: 50 };
const TODAY = '2027-03-01';

function createState(usedCount: number, changes: Partial<NumberingState> = {}): NumberingState {
  const usedNumbers = range(1, usedCount + 1).map((n) => `2027-${String(n).padStart(4, '0')}`);
  return { deviceId, blocks: [firstBlock], usedNumbers, ...changes };
}

test('a phone counts from the start of its block', () => {
  expect(getNextNumber(createState(0), TODAY)).toBe('2027-0001');
  expect(getNextNumber(createState(1), TODAY)).toBe('2027-0002');
});

test("another phone's numbers and another year's do not move the count", () => {
  const usedNumbers = ['2027-0001', '2027-0051', '2026-0040', '2027-0009-FFFFFF'];
  expect(getNextNumber(createState(0, { usedNumbers }), TODAY)).toBe('2027-0002');
});

test('the count continues in the next block, with more digits past 9999', () => {
  const blocks = [firstBlock, { year: 2027, firstNumber: 10_001, lastNumber: 10_050 }];
  expect(getNextNumber(createState(50, { blocks }), TODAY)).toBe('2027-10001');
});

test('a phone with no number left adds its suffix and keeps counting', () => {
  const state = createState(50);
  expect(getNextNumber(state, TODAY)).toBe('2027-0051-6ABCDE');
  const usedNumbers = [...state.usedNumbers, '2027-0051-6ABCDE'];
  expect(getNextNumber({ ...state, usedNumbers }, TODAY)).toBe('2027-0052-6ABCDE');
});

test('a phone with no block for the new year adds its suffix', () => {
  expect(getNextNumber(createState(3), '2028-01-01')).toBe('2028-0001-6ABCDE');
});

test('the next block is requested when half of the block is used', () => {
  expect(getMissingBlocks(createState(24), TODAY)).toEqual([]);
  expect(getMissingBlocks(createState(25), TODAY)).toEqual([
    { deviceId, year: 2027, blockIndex: 1 },
  ]);
});

test("next year's block is requested in December", () => {
  expect(getMissingBlocks(createState(0), '2027-11-30')).toEqual([]);
  expect(getMissingBlocks(createState(0), '2027-12-01')).toEqual([
    { deviceId, year: 2028, blockIndex: 0 },
  ]);
});
