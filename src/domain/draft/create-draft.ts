import { createEmptyAdr } from '../adr/draft';
import { HOME_COUNTRY_CODE } from '../countries';
import type { DraftGoodsLine, DraftShipment, Fleet } from '../types';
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

/** Returns this phone's default, else the account's, skipping one that was deleted. */
function findDefaultId(
  fleet: Fleet,
  key: keyof Fleet['accountDefaults'],
  records: readonly { id: string }[],
): string | undefined {
  return [fleet.phoneDefaults[key], fleet.accountDefaults[key]].find((defaultId) =>
    records.some(({ id }) => id === defaultId),
  );
}

function findOnlyId(records: readonly { id: string }[]): string | undefined {
  return records.length === 1 ? records[0]?.id : undefined;
}

export function createDraft(context: DraftContext, createId: () => string): DraftShipment {
  const { fleet, now } = context;
  const driverId = findDefaultId(fleet, 'driverId', fleet.drivers) ?? findOnlyId(fleet.drivers);
  return {
    id: createId(),
    status: 'draft',
    updatedAt: now.toISOString(),
    draftStep: STEPS.route,
    scope: 'national',
    origin: createEmptyPlace(HOME_COUNTRY_CODE),
    destination: createEmptyPlace(HOME_COUNTRY_CODE),
    ...createSchedule(context),
    vehicleId:
      findDefaultId(fleet, 'vehicleId', fleet.vehicles) ?? findOnlyId(fleet.vehicles) ?? '',
    trailerId: findDefaultId(fleet, 'trailerId', fleet.trailers) ?? '',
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
