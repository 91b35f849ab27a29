import { differenceInMinutes, differenceInSeconds } from 'date-fns';
import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import type { Departure } from '@/api/departures';

export const COUNTDOWN_INTERVAL_MS = 5_000;
/** A vehicle that is just due may still be at the platform. */
const DUE_GRACE_MS = 30_000;
const MIN_COLLAPSED_COUNT = 4;

export interface DepartureTiming {
  /** Whole minutes, rounded down. Null when the time of day says more than a countdown. */
  minutesLeft: number | null;
  hasDeparted: boolean;
  isLive: boolean;
  /** Null without a walking time. */
  isCatchable: boolean | null;
}

export function hasDeparted({ expectedAt }: Departure, now: Date): boolean {
  return now.getTime() - Date.parse(expectedAt) > DUE_GRACE_MS;
}

function isBefore(now: Date, deadline: string | null): boolean {
  return deadline !== null && now.getTime() <= Date.parse(deadline);
}

/**
 * The number of departures before the first one that the rider can reach, when they are enough to
 * push it off the screen, and otherwise 0. A cancelled one counts as reachable: it must be seen.
 */
export function countLeadingMissedDepartures(departures: Departure[], now: Date): number {
  const firstReachableIndex = departures.findIndex(
    ({ expectedAt, walkMin }) =>
      differenceInSeconds(expectedAt, now) >= (walkMin ?? 0) * secondsInMinute,
  );
  const hasWalkingTimes = departures.every(({ walkMin }) => walkMin !== null);
  return hasWalkingTimes && firstReachableIndex >= MIN_COLLAPSED_COUNT ? firstReachableIndex : 0;
}

/** Counts down the server's deadlines between two refreshes. */
export function getDepartureTiming(departure: Departure, now: Date): DepartureTiming {
  const { expectedAt, liveUntil, catchable, catchableUntil } = departure;
  const minutesLeft = Math.max(differenceInMinutes(expectedAt, now), 0);
  return {
    minutesLeft: minutesLeft <= minutesInHour ? minutesLeft : null,
    hasDeparted: hasDeparted(departure, now),
    isLive: isBefore(now, liveUntil),
    isCatchable: catchable && isBefore(now, catchableUntil),
  };
}
