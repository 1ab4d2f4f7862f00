import uniq from 'lodash/uniq';
import { parseUnNumber } from './adr/un-number';
import { getCurrentPlates, getTotalWeightKg, getUnNumbers } from './lifecycle';
import { joinParts, toSearchText } from './text';
import type { DraftShipment, IssuedShipment, Shipment, ShipmentStatus } from './types';

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** What lists and search need of a shipment. It can be rebuilt from the stored record. */
export type ShipmentSummary = {
  id: string;
  status: ShipmentStatus;
  /** `issuedAt`, or a draft's `updatedAt`: the order of the history. */
  listedAt: string;
  updatedAt: string;
  originTown: string;
  destinationTown: string;
  recipientName: string;
  number?: string;
  /** The draft that an issued shipment came from. */
  draftId?: string;
  totalWeightKg?: number;
  /** An issued shipment's current plate. A draft has `vehicleId` instead. */
  vehiclePlate?: string;
  vehicleId?: string;
  unNumbers: string[];
  draftStep?: number;
  /** Towns, parties, plates (spaced and compact), goods and number, through `toSearchText`. */
  searchText: string;
  syncState: SyncState;
  /** The newest version that the server has acknowledged, or 0. */
  uploadedVersion: number;
  /** The server's reason for a permanent refusal. */
  refusal?: { code: string; message: string };
  /** An event from this phone was rejected, and the user has not dismissed the notice. */
  hasConflict: boolean;
};

type SyncFields = Pick<
  ShipmentSummary,
  'syncState' | 'uploadedVersion' | 'refusal' | 'hasConflict'
>;

function getDraftFields(draft: DraftShipment) {
  return {
    listedAt: draft.updatedAt,
    vehicleId: draft.vehicleId || undefined,
    unNumbers: uniq(draft.goods.flatMap((line) => parseUnNumber(line.unNumber) ?? [])),
    draftStep: draft.draftStep,
  };
}

function getIssuedFields(shipment: IssuedShipment) {
  return {
    listedAt: shipment.issuedAt,
    number: shipment.number,
    draftId: shipment.draftId,
    totalWeightKg: getTotalWeightKg(shipment.goods),
    vehiclePlate: getCurrentPlates(shipment).vehiclePlate,
    unNumbers: getUnNumbers(shipment.goods),
  };
}

/** Returns the number and every plate that the shipment has had, spaced and compact. */
function getIssuedSearchTerms(shipment: IssuedShipment): string[] {
  const plates = [shipment, ...shipment.events.filter((event) => event.type === 'vehicleChanged')]
    .flatMap(({ vehiclePlate, trailerPlate }) => [vehiclePlate, trailerPlate ?? ''])
    .flatMap((plate) => [plate, plate.replace(/[ .-]/g, '')]);
  return [shipment.number, ...plates];
}

function createSearchText(shipment: Shipment): string {
  const terms = [
    shipment.origin.town,
    shipment.destination.town,
    shipment.sender.name,
    shipment.recipient.name,
    shipment.contractualShipper.name,
    ...shipment.goods.flatMap((line) => [line.description, line.unNumber]),
    ...(shipment.status === 'draft' ? [] : getIssuedSearchTerms(shipment)),
  ];
  return uniq(toSearchText(joinParts(terms, ' ')).split(' ')).join(' ');
}

export function createSummary(shipment: Shipment, syncFields: SyncFields): ShipmentSummary {
  return {
    id: shipment.id,
    status: shipment.status,
    updatedAt: shipment.updatedAt,
    originTown: shipment.origin.town,
    destinationTown: shipment.destination.town,
    recipientName: shipment.recipient.name,
    searchText: createSearchText(shipment),
    ...(shipment.status === 'draft' ? getDraftFields(shipment) : getIssuedFields(shipment)),
    ...syncFields,
  };
}
