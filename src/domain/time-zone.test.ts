import { formatTime } from './time';
import { resolveTimeZone } from './time-zone';

test.each(['Europe/Madrid', 'Atlantic/Canary', 'America/Argentina/Salta', 'UTC'])(
  '%s is kept',
  (name) => expect(resolveTimeZone(name, 300)).toBe(name),
);

test.each([
  ['GMT+1', -60, '13:00'],
  ['GMT+01:00', -60, '13:00'],
  ['GMT+0100', -60, '13:00'],
  ['+01:00', -60, '13:00'],
  ['GMT-03:00', 180, '09:00'],
  ['GMT+05:45', -345, '18:00'],
  ['Europe/Unknown', 0, '12:00'],
  [null, -120, '14:00'],
])('%s at offset %d becomes a zone where noon UTC is %s', (name, offsetMinutes, expectedTime) => {
  const timeZone = resolveTimeZone(name, offsetMinutes);
  expect(timeZone).toMatch(/^Etc\/GMT/);
  expect(formatTime('2027-01-10T12:00:00Z', timeZone)).toBe(expectedTime);
});

test('an offset that has no zone gives Madrid', () => {
  expect(resolveTimeZone('GMT+18:00', -1080)).toBe('Europe/Madrid');
});
