import { addMinutes } from 'date-fns';
import { millisecondsInDay, minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatTimeOfDay } from '@/lib/paris-time';
import type { Instant } from '@/lib/paris-time';

const NOON_MIN = 12 * minutesInHour;

/** The minutes since midnight on a clock in Paris. */
export function getClockMinutes(instant: Instant): number {
  const [hours = 0, minutes = 0] = formatTimeOfDay(instant).split(':').map(Number);
  return hours * minutesInHour + minutes;
}

/** The same day at `clockMin`. The second step corrects for a change of the clocks in between. */
export function setClockMinutes(instant: Instant, clockMin: number): Date {
  const estimate = addMinutes(instant, clockMin - getClockMinutes(instant));
  const errorMin = clockMin - getClockMinutes(estimate);
  // The modulo covers an estimate that crosses midnight.
  return addMinutes(estimate, errorMin - Math.round(errorMin / minutesInDay) * minutesInDay);
}

/** Noon in Paris, `dayCount` days after the day of `instant`. */
export function getNoonAfter(instant: Instant, dayCount: number): Date {
  const noon = setClockMinutes(instant, NOON_MIN);
  return setClockMinutes(addMinutes(noon, dayCount * minutesInDay), NOON_MIN);
}

/** The number of midnights in Paris from `from` to `to`. */
export function countDaysBetween(from: Instant, to: Instant): number {
  const noonGapMs = getNoonAfter(to, 0).getTime() - getNoonAfter(from, 0).getTime();
  return Math.round(noonGapMs / millisecondsInDay);
}
