import { cleanText, joinParts, toSearchText } from '../text';
import type { DraftShipment, Party } from '../types';
import type { DraftParty, DraftPlace, PartyRole, PlaceRole } from './types';

export const PARTY_AT_PLACE = { origin: 'sender', destination: 'recipient' } as const;

export function createEmptyPlace(countryCode: string): DraftPlace {
  return { town: '', postalCode: '', address: '', countryCode };
}

export function createEmptyParty(countryCode: string): DraftParty {
  return { name: '', taxId: '', address: createEmptyPlace(countryCode) };
}

export function isEmptyPlace({ town, postalCode, address }: DraftPlace): boolean {
  return !cleanText(town + postalCode + address);
}

/** Compacts a Spanish postal code (`28.906`). Any other country's is kept as typed. */
export function formatPostalCode(typedCode: string, countryCode: string): string {
  const postalCode = cleanText(typedCode);
  return countryCode === 'ES' ? postalCode.replace(/[\s.]/g, '') : postalCode;
}

export function getPlaceKey({ town, postalCode, address, countryCode }: DraftPlace): string {
  return toSearchText(joinParts([address, postalCode, town, countryCode], ' '));
}

function getRoutePlace(draft: Pick<DraftShipment, PlaceRole>, role: PartyRole) {
  if (role === 'contractualShipper') return undefined;
  return role === 'sender' ? draft.origin : draft.destination;
}

/** A sender or recipient with no address of its own has the route's origin or destination. */
export function resolveParty(draft: DraftShipment, role: PartyRole): DraftParty {
  const party = draft[role];
  const routePlace = getRoutePlace(draft, role);
  return routePlace && isEmptyPlace(party.address) ? { ...party, address: routePlace } : party;
}

/** The inverse of resolveParty: an address equal to the route's keeps following the route. */
export function toDraftParty(
  party: Party,
  role: PartyRole,
  route: Pick<DraftShipment, PlaceRole>,
): DraftParty {
  const routePlace = getRoutePlace(route, role);
  const isAtRoutePlace = routePlace && getPlaceKey(routePlace) === getPlaceKey(party.address);
  return isAtRoutePlace ? { ...party, address: createEmptyPlace(routePlace.countryCode) } : party;
}

/** Returns the field of `draft` that holds the contractual shipper. */
export function getShipperRole({ contractualShipperRole }: DraftShipment): PartyRole {
  return contractualShipperRole === 'sender' || contractualShipperRole === 'recipient'
    ? contractualShipperRole
    : 'contractualShipper';
}

export function crossesBorder(draft: Pick<DraftShipment, PlaceRole>): boolean {
  return draft.origin.countryCode !== draft.destination.countryCode;
}

/**
 * Sets the origin or the destination. The scope follows the countries, except that a route that
 * has not crossed a border yet keeps its scope: the user may be about to choose the other country.
 */
export function setRoutePlace(
  draft: DraftShipment,
  role: PlaceRole,
  place: DraftPlace,
): DraftShipment {
  const updatedDraft = { ...draft, [role]: place };
  if (crossesBorder(updatedDraft)) return { ...updatedDraft, scope: 'international' };
  return crossesBorder(draft) ? { ...updatedDraft, scope: 'national' } : updatedDraft;
}
