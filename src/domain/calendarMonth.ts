import dayjs from 'dayjs';

import type { LocalDate } from '../types/calendar';
import { addDays, toLocalDate } from './dates';

const DAYS_PER_WEEK = 7;

export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(dayjs(date).startOf('month').add(monthOffset, 'month').toDate());
}

/** Returns the month of `date` as whole weeks, with null for the days of other months. */
export function getMonthWeeks(date: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
  const monthStart = getMonthStart(date);
  const dayCount = dayjs(monthStart).daysInMonth();
  const leadingCount = (dayjs(monthStart).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(monthStart, dayIndex) : null;
    }),
  );
}

/** "Mon" to "Sun", starting at `firstWeekday`. */
export function getWeekdayLabels(firstWeekday: number): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    dayjs(0)
      .day(firstWeekday + index)
      .format('ddd'),
  );
}

/** "January 2027" */
export function formatMonth(date: LocalDate): string {
  return dayjs(date).format('MMMM YYYY');
}
