import type { DraftShipment, Fleet, Language } from '../types';

export type DraftPlace = DraftShipment['origin'];
export type DraftParty = DraftShipment['sender'];
export type PlaceRole = 'origin' | 'destination';
export type PartyRole = 'sender' | 'recipient' | 'contractualShipper';
export type SignerRole = 'sender' | 'driver';

/** Everything besides the draft that its rules depend on. */
export type DraftContext = {
  fleet: Fleet;
  language: Language;
  now: Date;
  timeZone: string;
};

export const STEPS = { route: 1, passengers: 2, cargo: 3, signatures: 4 } as const;
export const MAX_GOODS_LINES = 200;
export const MAX_COMPANIONS = 8;
