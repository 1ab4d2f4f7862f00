import { millisecondsInDay } from 'date-fns/constants';

export const EXPORT_PRESETS = [
  'all',
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;

export type ExportPreset = (typeof EXPORT_PRESETS)[number];

/** `YYYY-MM-DD` dates, both included. */
export type DateRange = { from: string; to: string };

function toCalendarDate(utcTime: number): string {
  return new Date(utcTime).toISOString().slice(0, 10);
}

export function getPresetRange(
  preset: ExportPreset,
  today: string,
  firstIssueDate = today,
): DateRange {
  const year = Number(today.slice(0, 4));
  const monthIndex = Number(today.slice(5, 7)) - 1;
  const quarterStart = monthIndex - (monthIndex % 3);
  // Date.UTC carries a negative month into the year before, and day 0 is the previous month's last.
  const formatDay = (month: number, day: number) => toCalendarDate(Date.UTC(year, month, day));
  const getMonthsBefore = (month: number, monthCount: number) => ({
    from: formatDay(month - monthCount, 1),
    to: formatDay(month, 0),
  });

  return {
    thisMonth: { from: formatDay(monthIndex, 1), to: today },
    lastMonth: getMonthsBefore(monthIndex, 1),
    lastQuarter: getMonthsBefore(quarterStart, 3),
    thisYear: { from: formatDay(0, 1), to: today },
    lastYear: getMonthsBefore(0, 12),
    // The server dates a shipment in the time zone of its issue, which can be a day behind.
    all: { from: toCalendarDate(Date.parse(firstIssueDate) - millisecondsInDay), to: today },
  }[preset];
}
