import { Type, type Static } from 'typebox';
import { Latitude, Longitude } from '../postal/schemas.ts';
import { DateTime, createEnum } from '../schemas.ts';

export const STOP_KINDS = ['parking', 'restaurant', 'hotel'] as const;

const SecurityFeature = createEnum([
  'certified',
  'guard',
  'cctv',
  'accessControl',
  'fence',
  'lighting',
]);

const OpeningHours = Type.Object({
  status: createEnum(['open', 'unknown']),
  opensAt: Type.Optional(
    Type.String({ format: 'date-time', description: 'Present if it opens shortly after `eta`.' }),
  ),
  closesAt: Type.Optional(
    Type.String({ format: 'date-time', description: 'Present if it closes within 24 hours.' }),
  ),
  timeZone: Type.Optional(Type.String()),
});

export const Poi = Type.Object({
  id: Type.String(),
  kind: createEnum(STOP_KINDS),
  name: Type.String({ description: 'Empty when the source gives none.' }),
  lat: Latitude,
  lng: Longitude,
  entranceLat: Type.Optional(Latitude),
  entranceLng: Type.Optional(Longitude),
  truckAccessible: Type.Optional(Type.Boolean()),
  securityFeatures: Type.Array(SecurityFeature),
  openingHours: OpeningHours,
});

export const StopQuery = Type.Object({
  lat: Latitude,
  lng: Longitude,
  radiusKm: Type.Number({ exclusiveMinimum: 0, maximum: 50 }),
  eta: DateTime,
});

export const StopSearchResult = Type.Object({
  stops: Type.Array(Poi),
  isAreaCovered: Type.Boolean({ description: 'False when no stop is stored within 50 km.' }),
});

export type SecurityFeature = Static<typeof SecurityFeature>;
export type OpeningHours = Static<typeof OpeningHours>;
export type Poi = Static<typeof Poi>;
export type StopQuery = Static<typeof StopQuery>;
export type StopSearchResult = Static<typeof StopSearchResult>;
