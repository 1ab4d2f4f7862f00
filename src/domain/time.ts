import memoize from 'lodash/memoize';

// Constructing a formatter is slow on Hermes, and a phone meets few time zones.
const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

function getZonedFields(instant: Date | string, timeZone: string) {
  const [day, month, year, hour, minute] =
    getFormatter(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  return { day, month, year, hour, minute };
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date | string, timeZone: string): string {
  const { year, month, day } = getZonedFields(instant, timeZone);
  return `${year}-${month}-${day}`;
}

/** Returns the number of days from one `YYYY-MM-DD` date to another. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / 86_400_000);
}

/** Formats a `YYYY-MM-DD` date as `DD/MM/YYYY`. */
export function formatCalendarDate(calendarDate: string): string {
  return calendarDate.split('-').reverse().join('/');
}

export function formatDate(instant: Date | string, timeZone: string): string {
  return formatCalendarDate(getCalendarDate(instant, timeZone));
}

export function formatTime(instant: Date | string, timeZone: string): string {
  const { hour, minute } = getZonedFields(instant, timeZone);
  return `${hour}:${minute}`;
}

export function formatDateTime(instant: Date | string, timeZone: string): string {
  return `${formatDate(instant, timeZone)} ${formatTime(instant, timeZone)}`;
}
