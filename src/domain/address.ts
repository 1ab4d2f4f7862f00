import { getCountryName, HOME_COUNTRY_CODE } from './countries';
import { joinParts } from './text';
import type { Language, Place } from './types';

/** Returns the address on one line, without a country. */
export function formatLocalAddress({ address, postalCode, town }: Place): string {
  return joinParts([address, joinParts([postalCode, town], ' ')], ', ');
}

/** Returns the address on one line, with its country unless that is Spain. */
export function formatAddress(place: Place, language: Language): string {
  const isAbroad = place.countryCode !== HOME_COUNTRY_CODE;
  return joinParts(
    [formatLocalAddress(place), isAbroad && getCountryName(place.countryCode, language)],
    ', ',
  );
}
