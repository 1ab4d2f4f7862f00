import { LRUCache } from 'lru-cache';

// Constructing a formatter takes far longer than using one.
const formatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
});

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    formatters.memo(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Formats an instant as `DD/MM/YYYY HH:mm` in `timeZone`. */
export function formatDateTime(instant: string, timeZone: string): string {
  return formatters.memo(timeZone).format(Date.parse(instant)).replace(',', '');
}

/** Returns the `YYYY-MM-DD` date of an instant in `timeZone`. */
export function getCalendarDate(instant: string, timeZone: string): string {
  return formatDateTime(instant, timeZone).slice(0, -6).split('/').reverse().join('-');
}

/** Formats a `YYYY-MM-DD` date as `DD/MM/YYYY`. */
export function formatCalendarDate(calendarDate: string): string {
  return calendarDate.split('-').reverse().join('/');
}
