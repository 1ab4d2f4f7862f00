import { TZDate } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import OpeningHoursParser from 'opening_hours';
import { BUNDLED_COUNTRY_CODES } from '../postal/countries.ts';
import type { OpeningHours } from './schemas.ts';

/** A stop that opens this soon after the estimated arrival is worth the wait. */
const MAX_WAIT_MS = 30 * 60_000;
const LOOKAHEAD_MS = 24 * 3_600_000;
const UNKNOWN_HOURS: OpeningHours = { status: 'unknown' };

const countryCodeByTimeZone = new Map(
  BUNDLED_COUNTRY_CODES.flatMap((region) =>
    (new Intl.Locale('und', { region }).getTimeZones() ?? []).map(
      (timeZone) => [timeZone, region.toLowerCase()] as const,
    ),
  ),
);

const schedules = new LRUCache<string, OpeningHoursParser>({ max: 300 });

function parseSchedule(expression: string, timeZone: string): OpeningHoursParser {
  const key = `${timeZone} ${expression}`;
  // The country selects the public holidays. Numeric coordinates are ignored by the parser, so
  // "sunrise" and "sunset" mean 06:00 and 18:00.
  const address = { country_code: countryCodeByTimeZone.get(timeZone) ?? '', state: '' };
  const schedule =
    schedules.get(key) ?? new OpeningHoursParser(expression, { lat: 0, lon: 0, address });
  schedules.set(key, schedule);
  return schedule;
}

function getClockFields(date: Date) {
  return [
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  ] as const;
}

/** Returns undefined when the stop is closed from `eta` until MAX_WAIT_MS later. */
export function getOpeningHours(
  expression: string | null,
  timeZone: string | null,
  eta: Date,
): OpeningHours | undefined {
  if (!expression || !timeZone) return UNKNOWN_HOURS;
  // Without a country the parser has no holidays, and would write to the console on each call.
  if (/\b[PS]H\b/.test(expression) && !countryCodeByTimeZone.has(timeZone)) return UNKNOWN_HOURS;
  // The parser reads dates in the process's time zone, so it is given the stop's clock time.
  const arrival = new Date(...getClockFields(new TZDate(eta, timeZone)));
  const toInstant = (clockTime: Date) =>
    new Date(new TZDate(...getClockFields(clockTime), timeZone).getTime()).toISOString();
  const lookaheadEnd = new Date(arrival.getTime() + LOOKAHEAD_MS);

  let intervals;
  try {
    intervals = parseSchedule(expression, timeZone).getOpenIntervals(arrival, lookaheadEnd);
  } catch {
    // The tag is free text in OpenStreetMap.
    return UNKNOWN_HOURS;
  }
  if (!intervals[0]) return undefined;
  const [opensAt, closesAt, isUncertain] = intervals[0];
  if (opensAt.getTime() - arrival.getTime() > MAX_WAIT_MS) return undefined;
  if (isUncertain) return UNKNOWN_HOURS;
  return {
    status: 'open',
    timeZone,
    opensAt: opensAt > arrival ? toInstant(opensAt) : undefined,
    closesAt: closesAt < lookaheadEnd ? toInstant(closesAt) : undefined,
  };
}
