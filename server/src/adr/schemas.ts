import { Type, type Static } from 'typebox';
import { createEnum, createObject } from '../schemas.ts';

/** A language is empty where no source has the text. */
const BilingualText = createObject({ es: Type.String(), en: Type.String() });

/** One row of ADR's Table A. A column that the row leaves blank is an empty string. */
const AdrVariant = createObject({
  unNumber: Type.String({ pattern: '^UN[0-9]{4}$' }),
  /** The alternative proper shipping names. */
  names: Type.Array(BilingualText, { minItems: 1 }),
  description: BilingualText,
  /** Trade and common names, for search only. */
  keywords: Type.String(),
  status: createEnum(['regulated', 'prohibited', 'notSubject']),
  hazardClass: Type.String(),
  classificationCode: Type.String(),
  packingGroup: createEnum(['', 'I', 'II', 'III']),
  labels: Type.Array(Type.String()),
  tunnelCode: Type.String(),
  transportCategory: Type.String(),
  /** The letter of special provision 640. */
  specialProvision640: Type.String(),
  /** Special provision 274 or 318 applies. */
  needsChemicalName: Type.Boolean(),
});

export const AdrTable = createObject({
  edition: Type.String(),
  /** True for the short table of common goods, false for an imported Table A. */
  isBundled: Type.Boolean(),
  variants: Type.Array(AdrVariant),
});

export type AdrVariant = Static<typeof AdrVariant>;
export type AdrTable = Static<typeof AdrTable>;
