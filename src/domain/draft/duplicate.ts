import isEqual from 'lodash/isEqual';
import { toDraftAdr } from '../adr/draft';
import { formatUnNumber } from '../adr/un-number';
import { getCurrentPlates } from '../lifecycle';
import { formatNumberInput } from '../number-parse';
import type { DraftGoodsLine, DraftShipment, GoodsLine, IssuedShipment, Language } from '../types';
import { createDraft, EMPTY_CMR } from './create-draft';
import { toDraftParty } from './parties';
import { correctSchedule, repeatSchedule } from './schedule';
import { STEPS, type DraftContext } from './types';

export function toDraftGoodsLine(line: GoodsLine, id: string, language: Language): DraftGoodsLine {
  const formatAmount = (value?: number) =>
    value === undefined ? '' : formatNumberInput(value, language);
  return {
    id,
    description: line.description,
    packages: formatAmount(line.packages),
    packagingType: line.packagingType,
    marks: line.marks ?? '',
    weightKg: formatAmount(line.weightKg),
    isWeightEstimated: line.isWeightEstimated,
    otherQuantity: {
      amount: formatAmount(line.otherQuantity?.amount),
      unit: line.otherQuantity?.unit ?? 'l',
    },
    statisticalNumber: line.statisticalNumber ?? '',
    unNumber: line.unNumber ? formatUnNumber(line.unNumber) : '',
    adr: toDraftAdr(line),
  };
}

function findShipperRole(shipment: IssuedShipment) {
  const roles = ['sender', 'recipient'] as const;
  return roles.find((role) => isEqual(shipment[role], shipment.contractualShipper)) ?? 'other';
}

/** Returns an unsigned draft at the last step with every other value of `shipment`. */
export function toDraft(
  shipment: IssuedShipment,
  context: DraftContext,
  createId: () => string,
): DraftShipment {
  const draft = createDraft(context, createId);
  const { price } = shipment;
  const shipperRole = findShipperRole(shipment);
  return {
    ...draft,
    draftStep: STEPS.signatures,
    scope: shipment.scope,
    origin: shipment.origin,
    destination: shipment.destination,
    ...correctSchedule(shipment, context),
    vehicleId: shipment.vehicleId,
    trailerId: shipment.trailerId ?? null,
    driverIds: shipment.driverIds,
    companions: shipment.companions,
    specialPermitNumber: shipment.specialPermitNumber ?? '',
    sender: toDraftParty(shipment.sender, 'sender', shipment),
    recipient: toDraftParty(shipment.recipient, 'recipient', shipment),
    contractualShipperRole: shipperRole,
    contractualShipper:
      shipperRole === 'other' ? shipment.contractualShipper : draft.contractualShipper,
    goods: shipment.goods.map((line) => toDraftGoodsLine(line, createId(), context.language)),
    claimsAdrExemption: shipment.claimsAdrExemption,
    price:
      price.kind === 'amount'
        ? { ...price, amountEur: formatNumberInput(price.amountEur, context.language) }
        : draft.price,
    observations: shipment.observations ?? '',
    carrierReservations: shipment.carrierReservations ?? '',
    cmr: shipment.cmr ?? EMPTY_CMR,
  };
}

/**
 * Copies a shipment to today, without what belongs to its one trip. Quantities are kept, because
 * the summary shows them for editing.
 */
export function duplicateShipment(
  shipment: IssuedShipment,
  context: DraftContext,
  createId: () => string,
): DraftShipment {
  const draft = toDraft(shipment, context, createId);
  return {
    ...draft,
    ...repeatSchedule(shipment, context),
    goods: draft.goods.map((line) => ({ ...line, marks: '' })),
    carrierReservations: '',
    cmr: { ...draft.cmr, attachedDocuments: '', cashOnDelivery: '' },
  };
}

/** A correction is the same trip: it keeps every value that it can, and a changed vehicle. */
export function createCorrection(
  shipment: IssuedShipment,
  context: DraftContext,
  createId: () => string,
): DraftShipment {
  const { vehicles, trailers } = context.fleet;
  const { vehiclePlate, trailerPlate } = getCurrentPlates(shipment);
  return {
    ...toDraft(shipment, context, createId),
    ...(vehiclePlate !== shipment.vehiclePlate && {
      vehicleId: vehicles.find(({ plate }) => plate === vehiclePlate)?.id ?? '',
    }),
    ...(trailerPlate !== shipment.trailerPlate && {
      trailerId: trailerPlate
        ? (trailers.find(({ plate }) => plate === trailerPlate)?.id ?? '')
        : null,
    }),
    correctsShipmentId: shipment.id,
  };
}

/** Returns the number of the correction that cancelled `shipment`. */
export function getReplacementNumber({ events }: IssuedShipment): string | undefined {
  return events.find((event) => event.type === 'cancelled')?.replacedByNumber;
}

function swapRole<Role extends string>(role: Role): Role | 'sender' | 'recipient' {
  if (role === 'sender') return 'recipient';
  return role === 'recipient' ? 'sender' : role;
}

/** Swaps the ends of the route. The same company still hires and pays, but the sender is another. */
export function toReturnTrip(draft: DraftShipment): DraftShipment {
  return {
    ...draft,
    origin: draft.destination,
    destination: draft.origin,
    sender: draft.recipient,
    recipient: draft.sender,
    contractualShipperRole: swapRole(draft.contractualShipperRole),
    price: { ...draft.price, payer: swapRole(draft.price.payer) },
    cmr: { ...draft.cmr, senderInstructions: '' },
  };
}
