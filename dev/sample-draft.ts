import { randomUUID } from 'node:crypto';
import { getBundledTable } from '@/domain/adr/table';
import { toDraft } from '@/domain/draft/duplicate';
import { addSignature } from '@/domain/draft/signatures';
import type { DraftContext } from '@/domain/draft/types';
import type { DraftShipment, Fleet, IssuedShipment } from '@/domain/types';
import { SAMPLE_NOW } from './sample-time';
import { samples } from './samples';
import { sampleFleet } from './seed/sample-fleet';

const fleet: Fleet = {
  carrier: sampleFleet.find((record) => record.kind === 'carrier'),
  vehicles: sampleFleet.filter((record) => record.kind === 'vehicle'),
  trailers: sampleFleet.filter((record) => record.kind === 'trailer'),
  drivers: sampleFleet.filter((record) => record.kind === 'driver'),
  accountDefaults: sampleFleet.find((record) => record.kind === 'defaults') ?? {},
  phoneDefaults: {},
};

export const sampleContext: DraftContext = {
  adrTable: getBundledTable(),
  fleet,
  language: 'en',
  now: new Date(SAMPLE_NOW),
  timeZone: 'Europe/Madrid',
};

/** Returns a complete, unsigned draft of `shipment` at step 4. */
export function createSampleDraft(
  overrides: Partial<DraftShipment> = {},
  shipment: IssuedShipment = samples.national,
): DraftShipment {
  // Without group separators the numbers read the same in both languages.
  const draft = toDraft(shipment, sampleContext, randomUUID);
  const goods = draft.goods.map((line) => ({
    ...line,
    weightKg: line.weightKg.replaceAll(',', ''),
    otherQuantity: { ...line.otherQuantity, amount: line.otherQuantity.amount.replaceAll(',', '') },
  }));
  return { ...draft, goods, ...overrides };
}

/** Returns the draft of the national sample with both signatures, given on the sample fleet. */
export function createSignedDraft(): DraftShipment {
  return samples.national.signatures.reduce(
    (draft, signature) => addSignature(draft, signature, sampleContext),
    createSampleDraft(),
  );
}
