import type { ShipmentStatus } from './types';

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
