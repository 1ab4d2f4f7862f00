import { parseUnNumber } from './un-number';

test.each([
  '1203',
  'un1203',
  'UN 1203',
  'ONU 1203',
  ' UN-1203\u00a0',
  'Nº ONU: 1203',
  'U.N. １２０３',
])('case 21: %j is UN1203', (text) => expect(parseUnNumber(text)).toBe('UN1203'));

test.each(['120', '12034', '', 'UN', '12O3', '1203 1202'])('%j is not a UN number', (text) => {
  expect(parseUnNumber(text)).toBeUndefined();
});
