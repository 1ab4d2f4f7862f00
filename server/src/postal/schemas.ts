import { Type, type Static } from 'typebox';

export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });

export const TownCandidate = Type.Object({
  town: Type.String(),
  province: Type.String({ description: 'Empty when unknown.' }),
  countryCode: Type.String(),
  postalCode: Type.String({ description: 'The main code. Empty when unknown.' }),
  otherPostalCodes: Type.Array(Type.String()),
  lat: Latitude,
  lng: Longitude,
  isExactMatch: Type.Boolean({
    description:
      'The query is a whole name of this town. False for a completed prefix, and for a hamlet ' +
      'that shares the name of a much larger town. A single exact match is unambiguous.',
  }),
});

export type TownCandidate = Static<typeof TownCandidate>;
