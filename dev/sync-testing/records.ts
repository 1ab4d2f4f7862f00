import omit from 'lodash/omit';
import { createDraft } from '@/domain/draft/create-draft';
import type {
  DraftShipment,
  EventInput,
  Fleet,
  IssuedShipment,
  ShipmentContent,
} from '@/domain/types';
import { SAMPLE_NOW } from '../sample-time';
import { samples } from '../samples';
import { copyWithNewIds } from '../seed/transform-samples';

const HOUR_MS = 3_600_000;

const EMPTY_FLEET: Fleet = {
  vehicles: [],
  trailers: [],
  drivers: [],
  accountDefaults: {},
  phoneDefaults: {},
};

const sampleContent = omit(samples.national, [
  'id',
  'status',
  'updatedAt',
  'number',
  'verifyToken',
  'publicUrl',
  'timeZone',
  'issuedAt',
  'events',
  'rejectedEvents',
]);

export function createTestId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createContent(changes: Partial<ShipmentContent> = {}): ShipmentContent {
  return { ...sampleContent, ...changes };
}

export function createTestDraft(id: string, changes: Partial<DraftShipment> = {}): DraftShipment {
  const context = { now: new Date(SAMPLE_NOW), timeZone: 'Europe/Madrid', language: 'es' } as const;
  return { ...createDraft({ ...context, fleet: EMPTY_FLEET }, () => id), ...changes };
}

export function createDelivery(signerName = 'Lucía Ortega', signedAt = SAMPLE_NOW) {
  return {
    type: 'delivered',
    deliveredAt: signedAt,
    signature: { role: 'recipient', signerName, svgPath: 'M10 10 L200 90', signedAt },
    hasReservations: false,
  } satisfies EventInput;
}

export function createVehicleChange(vehiclePlate = '7730 MBC', reason = 'Avería') {
  return { type: 'vehicleChanged', vehiclePlate, reason } satisfies EventInput;
}

/** Returns delivered shipments with three signatures, one an hour until SAMPLE_NOW, oldest first. */
export function createHistory(shipmentCount: number): IssuedShipment[] {
  return Array.from({ length: shipmentCount }, (_, index) => ({
    ...copyWithNewIds(samples.delivered),
    number: `2026-${String(index + 1).padStart(4, '0')}`,
    issuedAt: new Date(Date.parse(SAMPLE_NOW) - (shipmentCount - index) * HOUR_MS).toISOString(),
  }));
}
