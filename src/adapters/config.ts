import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { resolveTimeZone } from '@/domain/time-zone';
import type { Language } from '@/domain/types';
import type { AppConfig, Clock } from '@/services';

/** The values that app.config.ts takes from the environment at build time. */
export const buildSettings: { apiUrl?: string; mapboxAccessToken?: string } =
  Constants.expoConfig?.extra ?? {};

/** Catalan, Galician and Basque speakers in Spain read Spanish. */
const SPANISH_READER_CODES = ['es', 'ca', 'gl', 'eu'];

function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    if (languageCode === 'en') return 'en';
    if (SPANISH_READER_CODES.includes(languageCode ?? '')) return 'es';
  }
  return 'en';
}

export function createConfig({ allowsHttpUrls }: Pick<AppConfig, 'allowsHttpUrls'>): AppConfig {
  const { apiUrl } = buildSettings;
  if (!apiUrl || !(allowsHttpUrls || apiUrl.startsWith('https://'))) {
    throw new Error(
      `The app was built with API_URL "${apiUrl ?? ''}". It must start with https://`,
    );
  }
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    deviceLanguage: getDeviceLanguage(),
    allowsHttpUrls,
  };
}

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => resolveTimeZone(getCalendars()[0].timeZone, new Date().getTimezoneOffset()),
};
