import { Type, type Static } from 'typebox';
import {
  CountryCode,
  DateTime,
  RequiredText,
  Text,
  Uuid,
  createEnum,
  createObject,
} from '../schemas.ts';

/** An account has one carrier and one record of defaults, so their ids are fixed. */
export const FleetRecord = Type.Union([
  createObject({
    kind: createEnum(['carrier']),
    id: createEnum(['carrier']),
    updatedAt: DateTime,
    name: RequiredText,
    taxId: RequiredText,
    address: RequiredText,
    countryCode: CountryCode,
    licenceNumber: Text,
  }),
  createObject({
    kind: createEnum(['vehicle']),
    id: Uuid,
    updatedAt: DateTime,
    plate: RequiredText,
  }),
  createObject({
    kind: createEnum(['trailer']),
    id: Uuid,
    updatedAt: DateTime,
    plate: RequiredText,
  }),
  createObject({
    kind: createEnum(['driver']),
    id: Uuid,
    updatedAt: DateTime,
    fullName: RequiredText,
    idNumber: Text,
  }),
  createObject({
    kind: createEnum(['defaults']),
    id: createEnum(['defaults']),
    updatedAt: DateTime,
    vehicleId: Type.Optional(Uuid),
    trailerId: Type.Optional(Uuid),
    driverId: Type.Optional(Uuid),
  }),
]);

export type FleetRecord = Static<typeof FleetRecord>;
