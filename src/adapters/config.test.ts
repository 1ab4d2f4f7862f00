import { getLocales } from 'expo-localization';
import { buildSettings, clock, createConfig } from './config';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: {} } }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => []),
  getCalendars: () => [{ timeZone: 'GMT+01:00' }],
}));

test.each([undefined, 'http://arriero.example'])('a release refuses the API URL %s', (apiUrl) => {
  buildSettings.apiUrl = apiUrl;
  expect(() => createConfig({ allowsHttpUrls: false })).toThrow('must start with https://');
});

test.each([
  [['es'], 'es'],
  [['ca', 'en'], 'es'],
  [['ro', 'es'], 'es'],
  [['en', 'es'], 'en'],
  [['fr'], 'en'],
])('a phone with the languages %j gets "%s"', (languageCodes, expectedLanguage) => {
  buildSettings.apiUrl = 'https://arriero.example';
  (getLocales as jest.Mock).mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode })),
  );
  expect(createConfig({ allowsHttpUrls: false }).deviceLanguage).toBe(expectedLanguage);
});

test('a time zone that is an offset gets an IANA name', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-60);
  expect(clock.getTimeZone()).toBe('Etc/GMT-1');
});
