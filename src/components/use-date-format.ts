import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { countDaysBetween, formatCalendarDate, formatTime, getCalendarDate } from '@/domain/time';

const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Formats dates in the phone's time zone, with "Today" and the like for the nearest days. */
export function useDateFormat() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const timeZone = clock.getTimeZone();

  function formatDay(calendarDate: string): string {
    const today = getCalendarDate(clock.getNow(), timeZone);
    const relativeDay = RELATIVE_DAYS[countDaysBetween(today, calendarDate) + 1];
    return relativeDay ? t(`common.${relativeDay}`) : formatCalendarDate(calendarDate);
  }

  function formatDayAndTime(instant: Date | string): string {
    return `${formatDay(getCalendarDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
  }

  return { timeZone, formatDay, formatDayAndTime };
}
