import {
  addDays,
  addMonths,
  eachDayOfInterval,
  eachMonthOfInterval,
  endOfMonth,
  format,
  parseISO,
} from 'date-fns';

import { IN_PARIS } from '../../common/calendar-day.js';

// In this module a date is `YYYY-MM-DD` and a month is `YYYY-MM`, both in Europe/Paris.
const CLOSING_TIME = '09:00';
const SETTLEMENT_TIME = '23:59';

function getInstant(date: string, timeOfDay: string): Date {
  return new Date(parseISO(`${date}T${timeOfDay}`, IN_PARIS).getTime());
}

export function getCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd', IN_PARIS);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getCalendarDate(addDays(parseISO(date, IN_PARIS), dayCount));
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month, IN_PARIS), monthCount), 'yyyy-MM');
}

/** Both bounds are included. The list is empty when `lastMonth` precedes `firstMonth`. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  if (lastMonth < firstMonth) {
    return [];
  }
  const interval = { start: parseISO(firstMonth, IN_PARIS), end: parseISO(lastMonth, IN_PARIS) };
  return eachMonthOfInterval(interval).map((monthStart) => format(monthStart, 'yyyy-MM'));
}

export function listDatesOfMonth(month: string): string[] {
  const start = parseISO(month, IN_PARIS);
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map(getCalendarDate);
}

/** Returns the `dayCount` dates before `date`, oldest first. */
export function listPreviousDates(date: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(date, index - dayCount));
}

export function getOpensAt(date: string): Date {
  return getClosesAt(addDaysToDate(date, -1));
}

export function getClosesAt(date: string): Date {
  return getInstant(date, CLOSING_TIME);
}

export function getSettlesAt(date: string): Date {
  return getInstant(date, SETTLEMENT_TIME);
}

/** Returns the date that a report received at `instant` scores for: from 23:59, the next one. */
export function getScoringDate(instant: Date): string {
  const date = getCalendarDate(instant);
  return instant < getSettlesAt(date) ? date : addDaysToDate(date, 1);
}

/** Returns the month whose crowns are still being won at `instant`. */
export function getScoringMonth(instant: Date): string {
  return getMonthOfDate(getScoringDate(instant));
}

export function getMonthEndsAt(month: string): Date {
  return getSettlesAt(getCalendarDate(endOfMonth(parseISO(month, IN_PARIS))));
}
