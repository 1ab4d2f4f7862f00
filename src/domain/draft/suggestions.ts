import uniqBy from 'lodash/uniqBy';
import { getDelivery } from '../lifecycle';
import { createSearchMatcher, joinParts, toSearchText } from '../text';
import type {
  DraftGoodsLine,
  DraftShipment,
  GoodsLine,
  IssuedShipment,
  Language,
  Party,
  Person,
  Place,
} from '../types';
import { toDraftGoodsLine } from './duplicate';
import { PARTY_AT_PLACE, setRoutePlace, toDraftParty } from './parties';
import type { PlaceRole } from './types';

export type Suggestion<Value> = { value: Value; searchText: string };
export type VisitedPlace = { place: Place; party: Party };

/** What was typed in earlier shipments, most recent first and without repeats. */
export type Suggestions = {
  places: Record<PlaceRole, Suggestion<VisitedPlace>[]>;
  parties: Suggestion<Party>[];
  goods: Suggestion<GoodsLine>[];
  companions: Suggestion<Person>[];
};

const MAX_MATCH_COUNT = 3;

function indexValues<Value>(
  values: Value[],
  getTexts: (value: Value) => (string | undefined)[],
): Suggestion<Value>[] {
  const entries = values.map((value) => ({ value, text: joinParts(getTexts(value), ' ') }));
  // Most values are exact repeats, which need no normalising.
  const suggestions = uniqBy(entries, 'text').map(({ value, text }) => ({
    value,
    searchText: toSearchText(text),
  }));
  return uniqBy(suggestions, 'searchText');
}

/** A corrected shipment holds a mistake, and its correction holds everything else. */
function isCorrected({ events }: IssuedShipment): boolean {
  return events.some((event) => event.type === 'cancelled' && event.replacedByNumber);
}

export function createSuggestions(history: readonly IssuedShipment[]): Suggestions {
  const shipments = history.filter((shipment) => !isCorrected(shipment));
  const indexPlaces = (...roles: PlaceRole[]) =>
    indexValues(
      roles.flatMap((role) =>
        shipments.map((shipment) => ({
          place: shipment[role],
          party: shipment[PARTY_AT_PLACE[role]],
        })),
      ),
      ({ place, party }) => [place.town, place.postalCode, place.address, party.name],
    );
  return {
    places: {
      origin: indexPlaces('origin', 'destination'),
      destination: indexPlaces('destination', 'origin'),
    },
    parties: indexValues(
      shipments.flatMap((shipment) => [
        shipment.sender,
        shipment.recipient,
        shipment.contractualShipper,
      ]),
      ({ name, taxId, address }) => [name, taxId, address.town, address.address],
    ),
    goods: indexValues(
      shipments.flatMap(({ goods }) => goods),
      ({ description, unNumber }) => [description, unNumber],
    ),
    companions: indexValues(
      shipments.flatMap(({ companions }) => companions),
      ({ name, idNumber }) => [name, idNumber],
    ),
  };
}

/** An empty `query` returns the most recent values. */
export function findSuggestions<Value>(
  suggestions: readonly Suggestion<Value>[],
  query: string,
): Value[] {
  const matchesQuery = createSearchMatcher(query);
  return suggestions
    .filter(({ searchText }) => matchesQuery(searchText))
    .slice(0, MAX_MATCH_COUNT)
    .map(({ value }) => value);
}

/** Returns who signed for the party named `partyName`, as sender or recipient, newest first. */
export function getSignerNames(shipments: readonly IssuedShipment[], partyName: string): string[] {
  const isParty = ({ name }: Party) => toSearchText(name) === toSearchText(partyName);
  const names = shipments
    .flatMap((shipment) => [
      isParty(shipment.sender) && shipment.signatures.find(({ role }) => role === 'sender'),
      isParty(shipment.recipient) && getDelivery(shipment)?.signature,
    ])
    .flatMap((signature) => (signature && !signature.onBehalfOfReason ? signature.signerName : []));
  return uniqBy(names, toSearchText);
}

/** Fills the place and the company that was there, both of which the suggestion shows. */
export function applyVisitedPlace(
  draft: DraftShipment,
  role: PlaceRole,
  { place, party }: VisitedPlace,
): DraftShipment {
  const updatedDraft = setRoutePlace(draft, role, place);
  const partyRole = PARTY_AT_PLACE[role];
  return { ...updatedDraft, [partyRole]: toDraftParty(party, partyRole, updatedDraft) };
}

/** Fills the line from earlier goods, and keeps the quantities already typed. */
export function applyEarlierGoods(
  line: DraftGoodsLine,
  goods: GoodsLine,
  language: Language,
): DraftGoodsLine {
  const earlierLine = toDraftGoodsLine(goods, line.id, language);
  return {
    ...earlierLine,
    packages: line.packages || earlierLine.packages,
    weightKg: line.weightKg || earlierLine.weightKg,
    otherQuantity: line.otherQuantity.amount ? line.otherQuantity : earlierLine.otherQuantity,
  };
}
