import type { AdrTable } from '../adr/table';
import type { DraftShipment, Fleet, Language } from '../types';

export type DraftPlace = DraftShipment['origin'];
export type DraftParty = DraftShipment['sender'];
export type PlaceRole = 'origin' | 'destination';
export type PartyRole = 'sender' | 'recipient' | 'contractualShipper';
export type SignerRole = 'sender' | 'driver';

/** Everything besides the draft that its rules depend on. */
export type DraftContext = {
  adrTable: AdrTable;
  fleet: Fleet;
  language: Language;
  now: Date;
  timeZone: string;
};

export const STEPS = { route: 1, passengers: 2, cargo: 3, signatures: 4 } as const;
export { MAX_COMPANIONS, MAX_GOODS_LINES } from '../limits';
