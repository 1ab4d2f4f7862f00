import { createEmptyAdr } from '../adr/draft';
import { HOME_COUNTRY_CODE } from '../countries';
import { getDefaultId } from '../fleet';
import type { DraftGoodsLine, DraftShipment } from '../types';
import { createEmptyParty, createEmptyPlace } from './parties';
import { createSchedule } from './schedule';
import { STEPS, type DraftContext } from './types';

export const EMPTY_CMR: DraftShipment['cmr'] = {
  attachedDocuments: '',
  senderInstructions: '',
  cashOnDelivery: '',
  successiveCarriers: '',
  specialAgreements: '',
  otherCharges: '',
};

export function createGoodsLine(id: string): DraftGoodsLine {
  return {
    id,
    description: '',
    packages: '',
    packagingType: null,
    marks: '',
    weightKg: '',
    isWeightEstimated: false,
    otherQuantity: { amount: '', unit: 'l' },
    statisticalNumber: '',
    unNumber: '',
    adr: createEmptyAdr(),
  };
}

function findOnlyId(records: readonly { id: string }[]): string | undefined {
  return records.length === 1 ? records[0]?.id : undefined;
}

export function createDraft(
  context: Pick<DraftContext, 'fleet' | 'now' | 'timeZone'>,
  createId: () => string,
): DraftShipment {
  const { fleet, now } = context;
  const driverId = getDefaultId(fleet, 'driver') ?? findOnlyId(fleet.drivers);
  return {
    id: createId(),
    status: 'draft',
    updatedAt: now.toISOString(),
    draftStep: STEPS.route,
    scope: 'national',
    origin: createEmptyPlace(HOME_COUNTRY_CODE),
    destination: createEmptyPlace(HOME_COUNTRY_CODE),
    ...createSchedule(context),
    vehicleId: getDefaultId(fleet, 'vehicle') ?? findOnlyId(fleet.vehicles) ?? '',
    trailerId: getDefaultId(fleet, 'trailer') ?? '',
    driverIds: driverId ? [driverId] : [],
    companions: [],
    specialPermitNumber: '',
    sender: createEmptyParty(HOME_COUNTRY_CODE),
    recipient: createEmptyParty(HOME_COUNTRY_CODE),
    contractualShipperRole: '',
    contractualShipper: createEmptyParty(HOME_COUNTRY_CODE),
    goods: [createGoodsLine(createId())],
    claimsAdrExemption: false,
    price: { kind: 'separateContract', amountEur: '', payer: 'contractualShipper' },
    observations: '',
    carrierReservations: '',
    cmr: EMPTY_CMR,
    signatures: [],
  };
}
