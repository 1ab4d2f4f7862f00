import type { paths } from '@/api/schema.generated';
import { cleanText, toSearchText } from '../text';
import type { DraftPlace } from './types';

export type TownCandidate =
  paths['/postal']['get']['responses'][200]['content']['application/json']['candidates'][number];

// A place has coordinates only while its postal code comes from a lookup or a suggestion. That is
// how a code that the user typed is recognised, also after the draft is reopened.

export function isLookedUp(place: DraftPlace): boolean {
  return place.lat !== undefined;
}

function hasTypedCode(place: DraftPlace): boolean {
  return !isLookedUp(place) && cleanText(place.postalCode) !== '';
}

export function setTypedCode({ lat, lng, ...place }: DraftPlace, postalCode: string): DraftPlace {
  return { ...place, postalCode };
}

function clearLookup(place: DraftPlace): DraftPlace {
  return isLookedUp(place) ? setTypedCode(place, '') : place;
}

export function setTown(place: DraftPlace, town: string): DraftPlace {
  const isSameTown = toSearchText(town) === toSearchText(place.town);
  return { ...(isSameTown ? place : clearLookup(place)), town };
}

export function setCountry(place: DraftPlace, countryCode: string): DraftPlace {
  return countryCode === place.countryCode ? place : { ...clearLookup(place), countryCode };
}

/** Fills the code and the coordinates, unless the user typed a code. */
export function fillFromTown(
  place: DraftPlace,
  { postalCode, lat, lng }: TownCandidate,
): DraftPlace {
  return hasTypedCode(place) ? place : { ...place, postalCode, lat, lng };
}

export function chooseTown(place: DraftPlace, candidate: TownCandidate): DraftPlace {
  return fillFromTown(
    { ...place, town: candidate.town, countryCode: candidate.countryCode },
    candidate,
  );
}

export function findUnambiguousTown(
  candidates: readonly TownCandidate[],
): TownCandidate | undefined {
  const exactMatches = candidates.filter(({ isExactMatch }) => isExactMatch);
  return exactMatches.length === 1 ? exactMatches[0] : undefined;
}

/** Returns the candidate that `place` is in: the one it was filled from, or the only match. */
export function findTownOfPlace(place: DraftPlace, candidates: readonly TownCandidate[]) {
  const filledTown = candidates.find(({ lat, lng }) => lat === place.lat && lng === place.lng);
  return filledTown ?? findUnambiguousTown(candidates);
}
