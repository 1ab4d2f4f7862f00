import englishCountries from 'i18n-iso-countries/langs/en.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';
import type { Language } from './types';

export const HOME_COUNTRY_CODE = 'ES';

const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: englishCountries.countries,
  es: spanishCountries.countries,
};

/** The countries that Spanish hauliers drive to most. */
const FREQUENT_COUNTRY_CODES = ['ES', 'FR', 'PT', 'DE', 'IT', 'NL', 'BE', 'GB', 'PL', 'MA', 'AD'];

export function getCountryName(countryCode: string, language: Language): string {
  return [NAMES[language][countryCode]].flat()[0] ?? countryCode;
}

/** Returns every country code: the frequent ones first, then the rest by name. */
export function listCountryCodes(language: Language): string[] {
  const collator = new Intl.Collator(language);
  const otherCodes = Object.keys(NAMES[language])
    .filter((code) => !FREQUENT_COUNTRY_CODES.includes(code))
    .sort((first, second) =>
      collator.compare(getCountryName(first, language), getCountryName(second, language)),
    );
  return [...FREQUENT_COUNTRY_CODES, ...otherCodes];
}
