import isBoolean from 'lodash/isBoolean';
import isNumber from 'lodash/isNumber';
import isString from 'lodash/isString';
import { matchesSchema } from '@/api/schemas';
import { createTypeGuard } from '@/domain/json-schema';
import { isIssuedShipment, isTombstone, type Tombstone } from '@/domain/merge';
import type { NumberBlock } from '@/domain/numbering';
import type { DeliveryValues } from '@/domain/shipment-events';
import type { ShipmentSummary } from '@/domain/summary';
import type { FleetDefaults, FleetRecord, Plan, Shipment } from '@/domain/types';

/** A shipment with its upload state. Storing both in one value makes each write atomic. */
export type ShipmentEntry = {
  record: Shipment | Tombstone;
  /** The server has not acknowledged `record`. The pending entries are the upload queue. */
  isPending: boolean;
  uploadedVersion: number;
  hasFailed?: boolean;
  refusal?: { code: string; message: string };
  hasConflict?: boolean;
  /** This phone has yet to cancel the shipment that `record` corrects. */
  isCorrectionPending?: boolean;
  /** A delivery form that the recipient has signed and the user has not confirmed or discarded. */
  signedDelivery?: Required<DeliveryValues>;
};

export type FleetEntry = { record: FleetRecord | Tombstone; isPending: boolean };

export type AccountMetadata = {
  email: string;
  plan: Plan;
  publicUrl: string;
  freeUsed: number;
  cursor: string;
  isRestored: boolean;
  deviceId: string;
  numberBlocks: NumberBlock[];
  /** Keeps the last number used even if its record becomes unreadable. */
  lastNumber?: string;
  phoneDefaults: FleetDefaults;
};

const STRING = { type: 'string' };
const BOOLEAN = { type: 'boolean' };
const NUMBER = { type: 'number' };
const INSTANT = { type: 'string', format: 'date-time' };

function createObjectSchema(required: object, optional: object = {}) {
  return {
    type: 'object',
    required: Object.keys(required),
    properties: { ...required, ...optional },
  };
}

const createRecordSchema = () => createObjectSchema({ id: STRING, updatedAt: INSTANT });

const hasShipmentEntryFields = createTypeGuard<ShipmentEntry>(() =>
  createObjectSchema(
    { record: createRecordSchema(), isPending: BOOLEAN, uploadedVersion: NUMBER },
    {
      refusal: createObjectSchema({ code: STRING, message: STRING }),
      signedDelivery: createObjectSchema({
        deliveredAt: INSTANT,
        hasReservations: BOOLEAN,
        note: STRING,
        signature: createObjectSchema({ signerName: STRING, svgPath: STRING, signedAt: INSTANT }),
      }),
    },
  ),
);

const hasFleetEntryFields = createTypeGuard<FleetEntry>(() =>
  createObjectSchema({ record: createRecordSchema(), isPending: BOOLEAN }),
);

export function isShipmentEntry(value: unknown): value is ShipmentEntry {
  if (!hasShipmentEntryFields(value)) return false;
  const shipment = getShipment(value);
  if (!shipment) return Object.keys(value.record).length === 2;
  return matchesSchema(shipment.status === 'draft' ? 'DraftShipment' : 'IssuedShipment', shipment);
}

export function isFleetEntry(value: unknown): value is FleetEntry {
  if (!hasFleetEntryFields(value)) return false;
  return isTombstone(value.record) || matchesSchema('FleetRecord', value.record);
}

const isOptional = (isType: (value: unknown) => boolean) => (value: unknown) =>
  value === undefined || isType(value);

const SUMMARY_CHECKS = Object.entries({
  id: isString,
  status: (value: string) => ['draft', 'issued', 'delivered', 'cancelled'].includes(value),
  listedAt: (value: unknown) => isString(value) && !Number.isNaN(Date.parse(value)),
  updatedAt: isString,
  originTown: isString,
  destinationTown: isString,
  recipientName: isString,
  unNumbers: (value: unknown) => Array.isArray(value) && value.every(isString),
  searchText: isString,
  syncState: (value: string) => ['local', 'synced', 'failed'].includes(value),
  uploadedVersion: isNumber,
  hasConflict: isBoolean,
  number: isOptional(isString),
  totalWeightKg: isOptional(isNumber),
  vehiclePlate: isOptional(isString),
});

/** Runs on the whole history at each launch, where the JSON Schema validator would delay frames. */
export function isSummary(value: unknown): value is ShipmentSummary {
  const fields = Object(value);
  return SUMMARY_CHECKS.every(([name, isValid]) => isValid(fields[name]));
}

export const isAccountMetadata = createTypeGuard<AccountMetadata>(() =>
  createObjectSchema(
    {
      email: STRING,
      plan: { enum: ['free', 'paid'] },
      publicUrl: STRING,
      freeUsed: NUMBER,
      cursor: STRING,
      isRestored: BOOLEAN,
      deviceId: STRING,
      numberBlocks: {
        type: 'array',
        items: createObjectSchema({ year: NUMBER, firstNumber: NUMBER, lastNumber: NUMBER }),
      },
      phoneDefaults: createObjectSchema({}),
    },
    { lastNumber: STRING },
  ),
);

/** Returns undefined for a tombstone. */
export function getShipment(entry: ShipmentEntry | undefined): Shipment | undefined {
  return entry && 'status' in entry.record ? entry.record : undefined;
}

export function getIssuedShipment(entry: ShipmentEntry | undefined) {
  return isIssuedShipment(entry?.record) ? entry.record : undefined;
}
