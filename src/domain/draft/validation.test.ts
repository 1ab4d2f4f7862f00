import { createChosenLine, createImportedTable } from '@dev/adr-fixtures';
import { createSampleDraft, sampleContext } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { setIn } from 'formik';
import { indexTable } from '../adr/table';
import type { DraftShipment } from '../types';
import { createDraft, createGoodsLine } from './create-draft';
import type { DraftContext } from './types';
import { getDraftErrors, getInvalidSteps } from './validation';

const DELETED_ID = '5d1c1f0e-7a44-4d0b-8c10-0000000000ff';

/** Returns the error codes of the sample draft with `changes`, a map from path to value. */
function getErrorCodes(
  changes: Record<string, unknown>,
  context: Partial<DraftContext> = {},
  base = createSampleDraft(),
) {
  const draft = Object.entries(changes).reduce<DraftShipment>(
    (current, [path, value]) => setIn(current, path, value),
    base,
  );
  const errors = Object.values(getDraftErrors(draft, { ...sampleContext, ...context }));
  return Object.fromEntries(
    errors.flatMap(Object.entries).map(([path, key]) => [path, key.split('.').at(-1)]),
  );
}

describe('getDraftErrors', () => {
  it.each(Object.entries(samples))('accepts a duplicate of the %s sample', (_name, shipment) => {
    expect(getErrorCodes({}, {}, createSampleDraft({}, shipment))).toEqual({});
  });

  it('asks a new draft for the route and the cargo, but not for the default fleet', () => {
    const draft = createDraft(sampleContext, () => DELETED_ID);

    expect(getInvalidSteps(getDraftErrors(draft, sampleContext))).toEqual([1, 3]);
  });

  it.each([
    ['origin.town', ' \u200b ', 'townRequired'],
    ['destination.address', '', 'addressRequired'],
    ['origin.postalCode', '8040', 'postalCodeInvalid'],
    ['origin.postalCode', '53001', 'postalCodeInvalid'],
    ['scope', 'international', 'scopeWithinCountry'],
    ['departureAt', '2027-01-10T08:00:00.000Z', 'departureBeforeLoading'],
    ['expectedDeliveryDate', '2027-01-09', 'deliveryBeforeDeparture'],
    ['vehicleId', '', 'vehicleRequired'],
    ['vehicleId', DELETED_ID, 'vehicleDeleted'],
    ['trailerId', '', 'trailerRequired'],
    ['trailerId', DELETED_ID, 'trailerDeleted'],
    ['driverIds.0', DELETED_ID, 'driverDeleted'],
    ['driverIds.1', samples.national.driverIds[0], 'driverRepeated'],
    ['contractualShipperRole', '', 'shipperRequired'],
    ['sender.taxId', '', 'taxIdRequired'],
    ['goods.0.packages', '2.5', 'numberNotWhole'],
    ['goods.0.packagingType', null, 'packagingRequired'],
    ['goods.0.weightKg', '', 'weightRequired'],
    ['goods.0.weightKg', '0', 'numberNotPositive'],
    ['goods.0.weightKg', '24.500', 'numberAmbiguous'],
    ['goods.0.otherQuantity.amount', '12,34,5', 'numberMalformed'],
    ['goods.0.unNumber', '120', 'unNumberFormat'],
    ['price.amountEur', '', 'priceRequired'],
  ])('refuses %s = "%s" as %s', (path, value, code) => {
    expect(getErrorCodes({ [path]: value })).toEqual({ [path]: code });
  });

  it.each([
    ['trailerId', null],
    ['origin.postalCode', ''],
    ['origin.postalCode', '12.200'],
    ['recipient.taxId', ''],
    ['companions', [{ name: '', idNumber: '' }]],
    ['loadingAt', '2027-01-09T23:05:00.000Z'],
  ])('accepts %s = %j', (path, value) => {
    expect(getErrorCodes({ [path]: value })).toEqual({});
  });

  it.each(['M2345678T', 'B12345674', 'Q1234567D', 'X1234567L', 'es b-12.345.674'])(
    'case 2: accepts the tax ID %s',
    (taxId) => {
      expect(getErrorCodes({ 'sender.taxId': taxId })).toEqual({});
    },
  );

  it('case 2: refuses a wrong check digit, also where the tax ID is optional', () => {
    expect(getErrorCodes({ 'recipient.taxId': 'B12345675' })).toEqual({
      'recipient.taxId': 'taxIdInvalid',
    });
  });

  it('law 1.1: requires the name, tax ID and address of a contractual shipper that is neither party', () => {
    expect(Object.keys(getErrorCodes({ contractualShipperRole: 'other' })).sort()).toEqual([
      'contractualShipper.address.address',
      'contractualShipper.address.town',
      'contractualShipper.name',
      'contractualShipper.taxId',
    ]);
  });

  it('refuses a national trip between two countries', () => {
    expect(getErrorCodes({ 'destination.countryCode': 'PT' })).toEqual({
      scope: 'scopeCrossesBorder',
    });
  });

  it.each([
    ['Europe/Madrid', '2026-12-31T23:30:00Z', { loadingAt: 'loadingInPast' }],
    ['Atlantic/Canary', '2026-12-31T23:30:00Z', {}],
  ])('case 12: "today" follows the calendar of %s', (timeZone, now, expectedCodes) => {
    const changes = { loadingAt: '2026-12-31T20:00:00.000Z' };

    expect(getErrorCodes(changes, { timeZone, now: new Date(now) })).toEqual(expectedCodes);
  });

  it('law 4.7: waives the weight of an empty, uncleaned line', () => {
    const changes = { 'goods.0.weightKg': '', 'goods.0.adr.isEmptyUncleaned': true };

    expect(getErrorCodes(changes, {}, createSampleDraft({}, samples.dangerousGoods))).toEqual({});
  });

  it('checks an unchanged line again when another ADR table arrives', () => {
    const adr = { technicalName: 'OCTANOS', hazardClass: '3', labels: ['3'], tunnelCode: 'E' };
    const goods = [createChosenLine('UN1262', { adr })];
    expect(getErrorCodes({ goods })).toEqual({});

    expect(getErrorCodes({ goods }, { adrTable: indexTable(createImportedTable()) })).toEqual({
      'goods.0.adr.entry': 'mismatch',
    });
  });

  it('reports each of 12 lines at its own index', () => {
    const goods = Array.from({ length: 12 }, () => createGoodsLine(DELETED_ID));

    expect(getErrorCodes({ goods })).toMatchObject({ 'goods.11.weightKg': 'weightRequired' });
  });

  it('refuses more text than a record can hold', () => {
    const [line] = createSampleDraft().goods;
    const goods = Array(200).fill({ ...line, description: '€'.repeat(2000) });

    expect(getErrorCodes({ goods })).toEqual({ goodsList: 'tooMuchText' });
  });
});
