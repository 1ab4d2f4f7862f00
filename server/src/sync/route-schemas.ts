import { Type } from 'typebox';
import { DateTime, ErrorBody, createEnum, createObject } from '../schemas.ts';
import { createRecordRef } from './record-schemas.ts';

export const Shipment = Type.Union([
  createRecordRef('DraftShipment'),
  createRecordRef('IssuedShipment'),
]);

export const Tombstone = Type.Object({ id: Type.String(), updatedAt: DateTime });
export const DeletionQuery = Type.Object({ updatedAt: DateTime });

const Change = Type.Union([
  Type.Object({ type: createEnum(['shipment']), shipment: Shipment }),
  Type.Object({ type: createEnum(['shipmentDeleted']), ...Tombstone.properties }),
  Type.Object({ type: createEnum(['fleetRecord']), record: createRecordRef('FleetRecord') }),
  Type.Object({ type: createEnum(['fleetRecordDeleted']), ...Tombstone.properties }),
]);

export const getChangesSchema = {
  summary: "Page through the account's changes in commit order",
  querystring: Type.Object({
    cursor: Type.Optional(
      Type.String({ pattern: '^[0-9]{0,18}$', description: 'Absent or empty for the first page' }),
    ),
  }),
  response: {
    200: Type.Object({
      changes: Type.Array(Change),
      cursor: Type.String(),
      hasMore: Type.Boolean(),
      freeUsed: Type.Integer(),
    }),
    default: ErrorBody,
  },
};

export const postNumberBlockSchema = {
  summary: 'Reserve a block of shipment numbers',
  body: createObject({
    deviceId: Type.String({ pattern: '^[A-Za-z0-9_-]{1,64}$' }),
    year: Type.Integer({ minimum: 1000, maximum: 2999 }),
    blockIndex: Type.Integer({ minimum: 0, maximum: 100_000 }),
  }),
  response: {
    200: Type.Object({
      year: Type.Integer(),
      firstNumber: Type.Integer(),
      lastNumber: Type.Integer(),
    }),
    default: ErrorBody,
  },
};
