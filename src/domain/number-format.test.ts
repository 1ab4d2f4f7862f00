import { formatNumber } from './number-format';

test.each([
  [1250.75, 'es', '1.250,75'],
  [1250.75, 'en', '1,250.75'],
  [0.1 + 0.2, 'es', '0,3'],
  [1_000_000, 'es', '1.000.000'],
] as const)('%d in %s is %s', (value, language, expectedText) => {
  expect(formatNumber(value, language)).toBe(expectedText);
});

test('a price keeps two decimals', () => {
  expect(formatNumber(640, 'es', 2)).toBe('640,00');
});
