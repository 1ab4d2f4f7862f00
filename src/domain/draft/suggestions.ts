import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import { isEntryChosen } from '../adr/draft';
import { parseUnNumber } from '../adr/un-number';
import { getDelivery } from '../lifecycle';
import { cleanText, createSearchMatcher, joinParts, toSearchText } from '../text';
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
import { getReplacementNumber, toDraftGoodsLine } from './duplicate';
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

export function createSuggestions(history: readonly IssuedShipment[]): Suggestions {
  // A corrected shipment holds a mistake, and its correction holds everything else.
  const shipments = history.filter((shipment) => !getReplacementNumber(shipment));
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

function hasQuantity({ packages, weightKg, otherQuantity }: DraftGoodsLine): boolean {
  return cleanText(packages + weightKg + otherQuantity.amount) !== '';
}

/**
 * Fills the line with what describes `goods`, but not with what belonged to their trip. Quantities
 * are copied together or not at all. A typed UN number stays unless `goods` have another, since
 * their description would then be paired with the wrong one.
 */
export function applyEarlierGoods(
  line: DraftGoodsLine,
  goods: GoodsLine,
  language: Language,
): DraftGoodsLine {
  const earlierLine = toDraftGoodsLine(goods, line.id, language);
  const isSameEntry = goods.unNumber === parseUnNumber(line.unNumber) && isEntryChosen(line.adr);
  return {
    ...line,
    description: earlierLine.description,
    statisticalNumber: line.statisticalNumber || earlierLine.statisticalNumber,
    packagingType: line.packagingType ?? earlierLine.packagingType,
    ...(!hasQuantity(line) &&
      pick(
        earlierLine,
        'packages',
        'packagingType',
        'weightKg',
        'isWeightEstimated',
        'otherQuantity',
      )),
    ...(goods.unNumber &&
      !isSameEntry && {
        unNumber: earlierLine.unNumber,
        adr: {
          ...earlierLine.adr,
          fillingDegreePercent: '',
          isEmptyUncleaned: false,
          furtherEntries: '',
        },
      }),
  };
}
