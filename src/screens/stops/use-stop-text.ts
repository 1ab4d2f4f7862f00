import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/components/use-date-format';
import { useServices } from '@/contexts/services';
import { formatTime, getCalendarDate } from '@/domain/time';
import type { Poi } from './route-stops';

const ARRIVAL_PRECISION_MS = 5 * 60_000;

export function useStopText() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone, formatDay } = useDateFormat();

  function getDayAndTime(instant: Date | string) {
    const day = formatDay(getCalendarDate(instant, timeZone)).toLowerCase();
    return { day, time: formatTime(instant, timeZone) };
  }

  function formatArrival(eta: Date): string {
    const arrival = new Date(
      Math.round(eta.getTime() / ARRIVAL_PRECISION_MS) * ARRIVAL_PRECISION_MS,
    );
    const isToday =
      getCalendarDate(arrival, timeZone) === getCalendarDate(clock.getNow(), timeZone);
    return t(isToday ? 'stops.arrival' : 'stops.arrivalOnDay', getDayAndTime(arrival));
  }

  return {
    formatArrival,
    formatDeparture: (departureAt: string) => t('stops.departure', getDayAndTime(departureAt)),
    formatName: (stop: Poi) => stop.name || t(`stops.unnamed.${stop.kind}`),
    /** Says so when the stop's clock differs from the phone's. */
    formatLocalTime(instant: string, stopTimeZone = timeZone): string {
      const time = formatTime(instant, stopTimeZone);
      return time === formatTime(instant, timeZone) ? time : t('stops.hours.localTime', { time });
    },
  };
}
