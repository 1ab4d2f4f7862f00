import memoize from 'lodash/memoize';
import { mixed, object, string, ValidationError, type Schema } from 'yup';
import type { ExemptionErrorKey } from '../adr/draft';
import type { AdrErrorKey } from '../adr/validation';
import { formatTaxId, isValidTaxId } from '../identifiers';
import { parseNumber } from '../number-parse';
import { cleanText } from '../text';
import type { Language } from '../types';
import { formatPostalCode } from './parties';

export type ErrorCode =
  | `${'town' | 'address' | 'name' | 'taxId' | 'shipper' | 'companionName'}Required`
  | `${'description' | 'packages' | 'packaging' | 'weight' | 'price' | 'goods'}Required`
  | `${'vehicle' | 'trailer' | 'driver'}${'Required' | 'Deleted'}`
  | `number${'Ambiguous' | 'Malformed' | 'NotPositive' | 'TooLarge' | 'NotWhole'}`
  | 'postalCodeInvalid'
  | 'taxIdInvalid'
  | 'loadingInPast'
  | 'departureBeforeLoading'
  | 'deliveryBeforeDeparture'
  | `scope${'CrossesBorder' | 'WithinCountry'}`
  | 'driverRepeated'
  | 'carrierRequired'
  | 'tooMuchText';

/** A translation key. */
export type ErrorKey = `wizard.errors.${ErrorCode}` | AdrErrorKey | ExemptionErrorKey;

/** Maps the path of each invalid field, such as `goods.0.weightKg`, to its error. */
export type FieldErrors = Record<string, ErrorKey>;

const SPANISH_POSTAL_CODE_PATTERN = /^(0[1-9]|[1-4]\d|5[0-2])\d{3}$/;
const NUMBER_ERROR_CODES = {
  ambiguous: 'numberAmbiguous',
  malformed: 'numberMalformed',
  notPositive: 'numberNotPositive',
  tooLarge: 'numberTooLarge',
} as const;

export function toErrorKey(code: ErrorCode): ErrorKey {
  return `wizard.errors.${code}`;
}

/** A field that `getErrorCode` checks. It receives the cleaned text and the enclosing object. */
function createTextSchema<Parent>(
  getErrorCode: (text: string, parent: Parent) => ErrorCode | false | undefined,
) {
  return string().test((text, { parent, createError }) => {
    const code = getErrorCode(cleanText(text ?? ''), parent);
    return !code || createError({ message: toErrorKey(code) });
  });
}

function createRequiredSchema(code: ErrorCode) {
  return createTextSchema((text) => !text && code);
}

function createNumberSchema(
  language: Language,
  { emptyCode, isWhole }: { emptyCode?: ErrorCode; isWhole?: boolean } = {},
) {
  return createTextSchema((text) => {
    const parsed = parseNumber(text, language);
    if (parsed.status === 'empty') return emptyCode;
    if (parsed.status !== 'valid') return NUMBER_ERROR_CODES[parsed.status];
    return isWhole && !Number.isInteger(parsed.value) && 'numberNotWhole';
  });
}

export const placeSchema = object({
  town: createRequiredSchema('townRequired'),
  postalCode: createTextSchema(
    (text, { countryCode }: { countryCode: string }) =>
      countryCode === 'ES' &&
      text !== '' &&
      !SPANISH_POSTAL_CODE_PATTERN.test(formatPostalCode(text, countryCode)) &&
      'postalCodeInvalid',
  ),
  address: createRequiredSchema('addressRequired'),
});

/** Law 1.1 requires the contractual shipper's tax ID. Another party's is checked when given. */
export const getPartySchema = memoize((isShipper: boolean) =>
  object({
    name: createRequiredSchema('nameRequired'),
    taxId: createTextSchema((text, { address }: { address: { countryCode: string } }) => {
      if (!formatTaxId(text, address.countryCode)) return isShipper && 'taxIdRequired';
      return !isValidTaxId(text, address.countryCode) && 'taxIdInvalid';
    }),
    address: placeSchema,
  }),
);

/** A companion left wholly empty is dropped, not refused. */
export const companionSchema = object({
  name: createTextSchema(
    (text, { idNumber }: { idNumber: string }) =>
      !text && cleanText(idNumber) !== '' && 'companionNameRequired',
  ),
});

export const getPackagesSchema = memoize((language: Language) =>
  object({
    description: createRequiredSchema('descriptionRequired'),
    packages: createNumberSchema(language, { emptyCode: 'packagesRequired', isWhole: true }),
    packagingType: mixed().required(toErrorKey('packagingRequired')),
  }),
);

export const getQuantitySchema = memoize((language: Language) =>
  object({
    weightKg: createNumberSchema(language, { emptyCode: 'weightRequired' }),
    otherQuantity: object({ amount: createNumberSchema(language) }),
  }),
);

export const getPriceSchema = memoize((language: Language) =>
  object({ amountEur: createNumberSchema(language, { emptyCode: 'priceRequired' }) }),
);

export function getSchemaErrors(schema: Schema, value: object): FieldErrors {
  try {
    schema.validateSync(value, { abortEarly: false, strict: true, disableStackTrace: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
