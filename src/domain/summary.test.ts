import { samples } from '@dev/samples';
import { createTestDraft, createTestId } from '@dev/sync-testing/records';
import { getCurrentPlates } from './lifecycle';
import { createSummary } from './summary';
import { createSearchMatcher } from './text';

const syncFields = { syncState: 'synced', uploadedVersion: 1, hasConflict: false } as const;
const { national, vehicleChanged } = samples;

test.each([
  national.destination.town.toUpperCase(),
  `${national.destination.town} ${national.origin.town}`,
  national.sender.name,
  national.number,
  national.vehiclePlate,
  national.vehiclePlate.replace(' ', ''),
])('the search "%s" finds the shipment', (query) => {
  expect(createSearchMatcher(query)(createSummary(national, syncFields).searchText)).toBe(true);
});

test('after a change of vehicle, the summary shows the new plate and the old one finds it', () => {
  const summary = createSummary(vehicleChanged, syncFields);
  expect(summary.vehiclePlate).toBe(getCurrentPlates(vehicleChanged).vehiclePlate);
  expect(createSearchMatcher(vehicleChanged.vehiclePlate)(summary.searchText)).toBe(true);
});

test("a draft's summary lists only its complete UN numbers", () => {
  const draft = createTestDraft(createTestId(1));
  const goods = ['onu 1203', '12', ''].flatMap((unNumber) =>
    draft.goods.map((line) => ({ ...line, unNumber })),
  );
  expect(createSummary({ ...draft, goods }, syncFields).unNumbers).toEqual(['UN1203']);
});
