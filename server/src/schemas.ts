import { Type, type TSchema } from 'typebox';

export const MAX_TEXT_LENGTH = 2000;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const STORABLE_TEXT_PATTERN = '^[^\\u0000\\p{Surrogate}]*$';

export const Text = Type.String({ maxLength: MAX_TEXT_LENGTH, pattern: STORABLE_TEXT_PATTERN });
export const RequiredText = Type.String({
  minLength: 1,
  maxLength: MAX_TEXT_LENGTH,
  pattern: STORABLE_TEXT_PATTERN,
});
export const Uuid = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
export const DateTime = Type.String({ format: 'date-time' });
export const CalendarDate = Type.String({ format: 'date' });
export const CountryCode = Type.String({ pattern: '^[A-Z]{2}$' });

export function createEnum<const Values extends string[]>(values: readonly [...Values]) {
  return Type.Enum(values, { type: 'string' });
}

/** An object schema that refuses unknown properties. */
export function createObject<Properties extends Record<string, TSchema>>(properties: Properties) {
  return Type.Object(properties, { additionalProperties: false });
}

export const ErrorBody = Type.Object({
  code: Type.String(),
  message: Type.String(),
  field: Type.Optional(Type.String()),
});
