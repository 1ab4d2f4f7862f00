import { getPresetRange, type ExportPreset } from './export-ranges';

test.each<[ExportPreset, string, string, string]>([
  ['thisMonth', '2027-01-10', '2027-01-01', '2027-01-10'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastQuarter', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['lastQuarter', '2027-07-01', '2027-04-01', '2027-06-30'],
  ['thisYear', '2027-07-01', '2027-01-01', '2027-07-01'],
  ['lastYear', '2027-07-01', '2026-01-01', '2026-12-31'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test('everything includes a first shipment issued in a time zone that is a day behind', () => {
  expect(getPresetRange('all', '2027-07-01', '2027-01-01').from).toBe('2026-12-31');
});
