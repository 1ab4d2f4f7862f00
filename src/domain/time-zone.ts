import memoize from 'lodash/memoize';

/** A phone's Intl can accept an offset such as `GMT+01:00`, which the server's refuses. */
const IANA_NAME_PATTERN = /^(UTC|GMT|[A-Za-z]+(\/[\w+-]+)+)$/;
const DEFAULT_TIME_ZONE = 'Europe/Madrid';

export const isValidTimeZone = memoize((timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone }).format(0);
    return IANA_NAME_PATTERN.test(timeZone);
  } catch {
    return false;
  }
});

/** Returns `name` if it is valid, or else the whole-hour zone nearest to `Date.getTimezoneOffset`. */
export function resolveTimeZone(name: string | null, offsetMinutes: number): string {
  // Both the Etc zones and getTimezoneOffset count hours west of Greenwich as positive.
  const offsetHours = Math.round(offsetMinutes / 60);
  const fixedZone = `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
  return [name, fixedZone].find((zone) => zone && isValidTimeZone(zone)) ?? DEFAULT_TIME_ZONE;
}
