import { countDaysBetween, formatTime, getCalendarDate } from '../time';
import type { DraftShipment } from '../types';
import type { DraftContext } from './types';

type Schedule = Pick<DraftShipment, 'loadingAt' | 'departureAt' | 'expectedDeliveryDate'>;
type ZonedTime = Pick<DraftContext, 'now' | 'timeZone'>;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const LOADING_GRANULARITY_MS = 5 * MINUTE_MS;
const LOADING_DURATION_MS = 30 * MINUTE_MS;

function addCalendarDays(calendarDate: string, dayCount: number): string {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getZoneOffsetMs(instant: Date, timeZone: string): number {
  const wallClock = `${getCalendarDate(instant, timeZone)}T${formatTime(instant, timeZone)}Z`;
  return Date.parse(wallClock) - Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Keeps the time of day in `timeZone`, also across a change to or from summer time. */
function addZonedDays(instant: string, dayCount: number, timeZone: string): string {
  const start = new Date(instant);
  const end = new Date(start.getTime() + dayCount * DAY_MS);
  const offsetChange = getZoneOffsetMs(end, timeZone) - getZoneOffsetMs(start, timeZone);
  return new Date(end.getTime() - offsetChange).toISOString();
}

export function isBeforeToday(instant: string, { now, timeZone }: ZonedTime): boolean {
  return getCalendarDate(instant, timeZone) < getCalendarDate(now, timeZone);
}

export function createSchedule({ now, timeZone }: ZonedTime): Schedule {
  const loadingTime = Math.floor(now.getTime() / LOADING_GRANULARITY_MS) * LOADING_GRANULARITY_MS;
  const departure = new Date(loadingTime + LOADING_DURATION_MS);
  return {
    loadingAt: new Date(loadingTime).toISOString(),
    departureAt: departure.toISOString(),
    expectedDeliveryDate: getCalendarDate(departure, timeZone),
  };
}

/** Moves the loading to today, and the departure and delivery by the same number of days. */
function moveScheduleToToday(schedule: Schedule, { now, timeZone }: ZonedTime): Schedule {
  const dayCount = countDaysBetween(
    getCalendarDate(schedule.loadingAt, timeZone),
    getCalendarDate(now, timeZone),
  );
  return {
    loadingAt: addZonedDays(schedule.loadingAt, dayCount, timeZone),
    departureAt: addZonedDays(schedule.departureAt, dayCount, timeZone),
    expectedDeliveryDate: addCalendarDays(schedule.expectedDeliveryDate, dayCount),
  };
}

/** The delivery moves with the departure's date. */
export function moveDeparture(schedule: Schedule, departure: Date, timeZone: string): Schedule {
  const dayCount = countDaysBetween(
    getCalendarDate(schedule.departureAt, timeZone),
    getCalendarDate(departure, timeZone),
  );
  return {
    loadingAt: schedule.loadingAt,
    departureAt: departure.toISOString(),
    expectedDeliveryDate: addCalendarDays(schedule.expectedDeliveryDate, dayCount),
  };
}

/** The departure and the delivery move with the loading. */
export function moveLoading(schedule: Schedule, loading: Date, timeZone: string): Schedule {
  const durationMs = Math.max(0, Date.parse(schedule.departureAt) - Date.parse(schedule.loadingAt));
  return {
    ...moveDeparture(schedule, new Date(loading.getTime() + durationMs), timeZone),
    loadingAt: loading.toISOString(),
  };
}

/** A repeat loads today at the same time of day, or now if that time has passed. */
export function repeatSchedule(schedule: Schedule, time: ZonedTime): Schedule {
  const movedSchedule = moveScheduleToToday(schedule, time);
  const earliestLoading = new Date(createSchedule(time).loadingAt);
  return new Date(movedSchedule.loadingAt) < earliestLoading
    ? moveLoading(movedSchedule, earliestLoading, time.timeZone)
    : movedSchedule;
}

/** Moves a loading before today to now, and the later dates only as far as they must. */
export function correctSchedule(schedule: Schedule, time: ZonedTime): Schedule {
  const loadingAt = isBeforeToday(schedule.loadingAt, time)
    ? createSchedule(time).loadingAt
    : schedule.loadingAt;
  const departureAt =
    Date.parse(schedule.departureAt) < Date.parse(loadingAt) ? loadingAt : schedule.departureAt;
  const departureDate = getCalendarDate(departureAt, time.timeZone);
  const { expectedDeliveryDate } = schedule;
  return {
    loadingAt,
    departureAt,
    expectedDeliveryDate:
      expectedDeliveryDate < departureDate ? departureDate : expectedDeliveryDate,
  };
}
