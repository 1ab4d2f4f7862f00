import { Type, type Static, type TSchema } from 'typebox';
import { MAX_TEXT_LENGTH } from './shared-domain/limits.ts';

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const STORABLE_TEXT_PATTERN = '^[^\\u0000\\p{Surrogate}]*$';

export const Text = Type.String({ maxLength: MAX_TEXT_LENGTH, pattern: STORABLE_TEXT_PATTERN });
export const RequiredText = Type.String({
  minLength: 1,
  maxLength: MAX_TEXT_LENGTH,
  pattern: STORABLE_TEXT_PATTERN,
});
export const Uuid = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
/** The pattern excludes what RFC 3339 allows and Date cannot parse, such as a leap second. */
export const DateTime = Type.String({
  format: 'date-time',
  pattern: '^[12][0-9-]{9}T[0-9:]{6}[0-5][0-9](\\.[0-9]{1,9})?(Z|[+-][0-9]{2}:[0-9]{2})$',
});
export const CalendarDate = Type.String({ format: 'date', pattern: '^[12]' });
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

export const Language = createEnum(['es', 'en']);
export type Language = Static<typeof Language>;

export const NoContent = Type.Null({ description: 'No content' });

/** Describes a binary request or response body. */
export function createFileContent(mediaType: string) {
  return { content: { [mediaType]: { schema: Type.Unknown() } } };
}
