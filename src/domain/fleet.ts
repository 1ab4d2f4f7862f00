import { object, string } from 'yup';
import { formatPlate, formatTaxId, isValidPlate, isValidTaxId } from './identifiers';
import { cleanText, toSearchText } from './text';
import type {
  Carrier,
  Driver,
  Fleet,
  FleetDefaults,
  FleetRecordInput,
  Trailer,
  Vehicle,
} from './types';

export type FleetItem = Vehicle | Trailer | Driver;
export type FleetItemKind = FleetItem['kind'];

/** `name` is a plate or a driver's full name. Only a driver has an `idNumber`. */
export type FleetItemValues = { name: string; idNumber: string };
export type CarrierValues = Omit<Carrier, 'kind' | 'id' | 'updatedAt'>;

/** The message of each validation error in this module. */
export type FleetErrorCode =
  | 'companyName'
  | 'taxIdMissing'
  | 'taxIdInvalid'
  | 'address'
  | 'plate'
  | 'duplicatePlate'
  | 'driverName';

export function listFleetItems(fleet: Fleet, kind: FleetItemKind): FleetItem[] {
  return fleet[`${kind}s`];
}

export function getFleetItemName(item: FleetItem): string {
  return item.kind === 'driver' ? item.fullName : item.plate;
}

/** Returns this phone's default, or else the account's. A deleted record is never a default. */
export function getDefaultId(fleet: Fleet, kind: FleetItemKind): string | undefined {
  const items = listFleetItems(fleet, kind);
  return [fleet.phoneDefaults, fleet.accountDefaults]
    .map((defaults) => defaults[`${kind}Id`])
    .find((id) => items.some((item) => item.id === id));
}

/** Returns `defaults` with the item set or unset as the default of its kind. */
export function setDefault(
  defaults: FleetDefaults,
  item: Pick<FleetItem, 'kind' | 'id'>,
  isDefault: boolean,
): FleetDefaults {
  const key = `${item.kind}Id` as const;
  if (isDefault) return { ...defaults, [key]: item.id };
  return defaults[key] === item.id ? { ...defaults, [key]: undefined } : defaults;
}

function requireText(errorCode: FleetErrorCode) {
  return string().test('required', errorCode, (text = '') => cleanText(text) !== '');
}

export const carrierSchema = object({
  name: requireText('companyName'),
  taxId: requireText('taxIdMissing').test(
    'checkDigit',
    'taxIdInvalid',
    (taxId, { parent }) => !taxId || isValidTaxId(taxId, parent.countryCode),
  ),
  address: requireText('address'),
});

export const optionalPlateSchema = string().test(
  'plate',
  'plate',
  (plate = '') => cleanText(plate) === '' || isValidPlate(plate),
);

export function createFleetItemSchema(kind: FleetItemKind, otherItems: readonly FleetItem[]) {
  if (kind === 'driver') return object({ name: requireText('driverName') });
  const toComparable = (plate: string) => toSearchText(plate).replaceAll(' ', '');
  const takenPlates = otherItems.map(getFleetItemName).map(toComparable);
  return object({
    name: requireText('plate')
      .concat(optionalPlateSchema)
      .test('unique', 'duplicatePlate', (plate = '') => !takenPlates.includes(toComparable(plate))),
  });
}

export function toCarrierRecord(values: CarrierValues): FleetRecordInput {
  return {
    kind: 'carrier',
    id: 'carrier',
    name: cleanText(values.name),
    taxId: formatTaxId(values.taxId, values.countryCode),
    address: cleanText(values.address),
    countryCode: values.countryCode,
    licenceNumber: cleanText(values.licenceNumber),
  };
}

export function toFleetItemRecord(
  kind: FleetItemKind,
  id: string,
  values: FleetItemValues,
): FleetRecordInput {
  if (kind !== 'driver') return { kind, id, plate: formatPlate(values.name) };
  return {
    kind,
    id,
    fullName: cleanText(values.name),
    idNumber: cleanText(values.idNumber).toUpperCase(),
  };
}
