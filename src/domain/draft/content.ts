import { hasDangerousGoods, toAdrValues } from '../adr/draft';
import { formatTaxId } from '../identifiers';
import { getNumberValue } from '../number-parse';
import type {
  DraftGoodsLine,
  DraftShipment,
  GoodsLine,
  Language,
  Party,
  Place,
  ShipmentContent,
} from '../types';
import { getFleetSelection } from './fleet-selection';
import { formatPostalCode, getShipperRole, resolveParty } from './parties';
import { toCleanDraft } from './stored-text';
import type { DraftContext, DraftPlace, PartyRole } from './types';

/** Law 4.7: an empty, uncleaned line states no quantity. */
export function needsQuantity(line: DraftGoodsLine): boolean {
  return !(line.adr.isEmptyUncleaned && hasDangerousGoods([line]));
}

/** A vehicle usually carries exactly one package of these types. */
export function isWholeLoad(packagingType: DraftGoodsLine['packagingType']): boolean {
  return packagingType === 'bulk' || packagingType === 'tank' || packagingType === 'container';
}

function toPlace(place: DraftPlace): Place {
  return { ...place, postalCode: formatPostalCode(place.postalCode, place.countryCode) };
}

function toParty(draft: DraftShipment, role: PartyRole): Party {
  const { name, taxId, address } = resolveParty(draft, role);
  const { lat, lng, ...postalAddress } = toPlace(address);
  return { name, taxId: formatTaxId(taxId, address.countryCode), address: postalAddress };
}

export function toGoodsLine(
  line: DraftGoodsLine,
  scope: DraftShipment['scope'],
  language: Language,
): GoodsLine {
  const getQuantity = (text: string) =>
    needsQuantity(line) ? getNumberValue(text, language) : undefined;
  const weightKg = getQuantity(line.weightKg);
  const amount = getQuantity(line.otherQuantity.amount);
  const statisticalNumber = scope === 'international' && line.statisticalNumber;
  return {
    description: line.description,
    packages: getNumberValue(line.packages, language) ?? 0,
    packagingType: line.packagingType ?? 'unpackaged',
    ...(line.marks && { marks: line.marks }),
    ...(weightKg && { weightKg }),
    isWeightEstimated: weightKg !== undefined && line.isWeightEstimated,
    ...(amount && { otherQuantity: { amount, unit: line.otherQuantity.unit } }),
    ...(statisticalNumber && { statisticalNumber }),
    ...toAdrValues(line, language),
  };
}

/**
 * Returns what the documents will say. It is valid for issuing only if getDraftErrors finds none;
 * until then a missing value is empty or 0, which is enough for a summary or a comparison.
 */
export function toShipmentContent(
  typedDraft: DraftShipment,
  { fleet, language }: Pick<DraftContext, 'fleet' | 'language'>,
): ShipmentContent {
  const draft = toCleanDraft(typedDraft);
  const { carrier, vehicle, trailer, drivers } = getFleetSelection(draft, fleet);
  const { specialPermitNumber, observations, carrierReservations, correctsShipmentId } = draft;
  const { price } = draft;
  return {
    draftId: draft.id,
    scope: draft.scope,
    origin: toPlace(draft.origin),
    destination: toPlace(draft.destination),
    loadingAt: draft.loadingAt,
    departureAt: draft.departureAt,
    expectedDeliveryDate: draft.expectedDeliveryDate,
    carrier: {
      name: carrier?.name ?? '',
      taxId: carrier?.taxId ?? '',
      address: carrier?.address ?? '',
      countryCode: carrier?.countryCode ?? '',
      licenceNumber: carrier?.licenceNumber ?? '',
    },
    vehicleId: draft.vehicleId,
    vehiclePlate: vehicle?.plate ?? '',
    ...(trailer && { trailerId: trailer.id, trailerPlate: trailer.plate }),
    driverIds: draft.driverIds,
    drivers: drivers.map((driver) => ({
      name: driver?.fullName ?? '',
      idNumber: driver?.idNumber ?? '',
    })),
    companions: draft.companions.filter(({ name, idNumber }) => name || idNumber),
    ...(specialPermitNumber && { specialPermitNumber }),
    sender: toParty(draft, 'sender'),
    recipient: toParty(draft, 'recipient'),
    contractualShipper: toParty(draft, getShipperRole(draft)),
    goods: draft.goods.map((line) => toGoodsLine(line, draft.scope, language)),
    claimsAdrExemption: draft.claimsAdrExemption && hasDangerousGoods(draft.goods),
    price:
      price.kind === 'amount'
        ? {
            kind: 'amount',
            amountEur: getNumberValue(price.amountEur, language) ?? 0,
            payer: price.payer,
          }
        : { kind: 'separateContract' },
    ...(observations && { observations }),
    ...(carrierReservations && { carrierReservations }),
    ...(draft.scope === 'international' && { cmr: draft.cmr }),
    signatures: draft.signatures,
    ...(correctsShipmentId && { correctsShipmentId }),
  };
}
