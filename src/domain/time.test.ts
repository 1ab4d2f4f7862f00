import { countDaysBetween, formatDateTime, getCalendarDate } from './time';

test('case 12: 00:30 on 1 January in Madrid is in the new year', () => {
  expect(getCalendarDate('2026-12-31T23:30:00Z', 'Europe/Madrid')).toBe('2027-01-01');
});

test('case 12: the same instant in Las Palmas is in the old year', () => {
  expect(getCalendarDate('2026-12-31T23:30:00Z', 'Atlantic/Canary')).toBe('2026-12-31');
});

test('the hour after midnight prints as 00', () => {
  expect(formatDateTime('2027-07-09T22:05:00Z', 'Europe/Madrid')).toBe('10/07/2027 00:05');
});

test('days are counted across the change to summer time', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
