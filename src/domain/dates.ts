import dayjs from 'dayjs';

import type { LocalDate } from '../types/calendar';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export function toLocalDate(time: Date | string): LocalDate {
  return dayjs(time).format('YYYY-MM-DD');
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Both dates parse as UTC midnight, so daylight-saving changes do not affect the count. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns the instant of `time` (`HH:mm`) on `date` in the phone's time zone. */
export function combineDateAndTime(date: LocalDate, time: string): Date {
  return dayjs(`${date}T${time}`).toDate();
}

/** "Tue 12 Jan" */
export function formatShortDate(date: LocalDate): string {
  return dayjs(date).format('ddd D MMM');
}

/** "12 January 2027" */
export function formatLongDate(date: LocalDate): string {
  return dayjs(date).format('D MMMM YYYY');
}

/** "07:30" or "7:30 am" */
export function formatClockTime(time: Date | string, uses24HourClock: boolean): string {
  return dayjs(time).format(uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "14" or "2pm" */
export function formatHour(time: Date | string, uses24HourClock: boolean): string {
  return dayjs(time).format(uses24HourClock ? 'H' : 'ha');
}
