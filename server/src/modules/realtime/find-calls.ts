import { getActiveServiceFlags, getServiceDayStartMs } from '../timetables/service-days.js';
import { getDepartureSec } from '../timetables/timetable-queries.js';
import type { Pattern, Timetable } from '../timetables/timetable.js';
import type { BoardingPoint } from './boarding-points.js';
import {
  type AddedTrip,
  type Call,
  getDatedTrip,
  getExpectedDepartureMs,
  listServiceDays,
  type ScheduledTrip,
  type TimeRange,
} from './dated-trip.js';
import {
  EMPTY_REALTIME_STATE,
  PLAUSIBLE_DELAY_RANGE,
  type RealtimeState,
} from './realtime-state.js';

/** Returns the index of the pattern's first trip that starts at or after `startSec`. */
function findFirstTripIndex({ trips }: Timetable, pattern: Pattern, startSec: number): number {
  let low = pattern.firstTripIndex;
  let high = low + pattern.tripCount;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (trips.startTimesSec[middle] < startSec) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function findCallsOfDay(
  timetable: Timetable,
  realtime: RealtimeState,
  points: BoardingPoint[],
  range: TimeRange,
  serviceDay: number,
): Call<ScheduledTrip>[] {
  const { startTimesSec, serviceIndexes } = timetable.trips;
  const isServiceActive = getActiveServiceFlags(timetable, serviceDay);
  const tripStates = realtime.tripStatesByDay.get(serviceDay);
  const dayStartMs = getServiceDayStartMs(serviceDay);
  const fromSec = (range.fromMs - dayStartMs) / 1000;
  const toSec = (range.toMs - dayStartMs) / 1000;

  const calls: Call<ScheduledTrip>[] = [];
  for (const { patternIndex, position, minOffsetSec, maxOffsetSec } of points) {
    const pattern = timetable.patterns[patternIndex];
    const delayRange = realtime.delayRangesByPattern.get(patternIndex);
    const earliestStartSec = fromSec - maxOffsetSec - (delayRange?.maxSec ?? 0);
    const latestStartSec = toSec - minOffsetSec - (delayRange?.minSec ?? 0);
    const firstIndex = findFirstTripIndex(timetable, pattern, earliestStartSec);
    const endIndex = pattern.firstTripIndex + pattern.tripCount;
    for (let tripIndex = firstIndex; tripIndex < endIndex; tripIndex++) {
      if (startTimesSec[tripIndex] > latestStartSec) {
        break;
      }
      if (!isServiceActive[serviceIndexes[tripIndex]]) {
        continue;
      }
      const delaySec = tripStates?.get(tripIndex)?.departureDelaysSec[position] ?? 0;
      const expectedSec = getDepartureSec(timetable, tripIndex, position) + delaySec;
      if (expectedSec >= fromSec && expectedSec <= toSec) {
        calls.push({ trip: getDatedTrip(timetable, realtime, tripIndex, serviceDay), position });
      }
    }
  }
  return calls;
}

/** Returns the timetable's calls at `points` whose expected departure is in `range`, unsorted. */
export function findExpectedCalls(
  timetable: Timetable,
  realtime: RealtimeState,
  points: BoardingPoint[],
  range: TimeRange,
): Call<ScheduledTrip>[] {
  const serviceDays = listServiceDays(timetable, {
    fromMs: range.fromMs - PLAUSIBLE_DELAY_RANGE.maxSec * 1000,
    toMs: range.toMs - PLAUSIBLE_DELAY_RANGE.minSec * 1000,
  });
  return serviceDays.flatMap((day) => findCallsOfDay(timetable, realtime, points, range, day));
}

/** Returns the calls at `points` that are scheduled to leave at `scheduledMs`, with no trip state. */
export function findCallsScheduledAt(
  timetable: Timetable,
  points: BoardingPoint[],
  scheduledMs: number,
): Call<ScheduledTrip>[] {
  const range = { fromMs: scheduledMs, toMs: scheduledMs };
  return findExpectedCalls(timetable, EMPTY_REALTIME_STATE, points, range);
}

/** Returns the boardable calls of added trips at `platformIndexes`, in the order of those platforms. */
export function listAddedCalls(
  realtime: RealtimeState,
  platformIndexes: number[],
): Call<AddedTrip>[] {
  const calls: Call<AddedTrip>[] = [];
  for (const platformIndex of platformIndexes) {
    for (const trip of realtime.addedTripsByPlatform.get(platformIndex) ?? []) {
      trip.pattern.platformIndexes.forEach((callPlatformIndex, position) => {
        if (callPlatformIndex === platformIndex && trip.pattern.canBoard[position]) {
          calls.push({ trip, position });
        }
      });
    }
  }
  return calls;
}

export function isExpectedIn(call: Call, { fromMs, toMs }: TimeRange): boolean {
  const expectedMs = getExpectedDepartureMs(call);
  return expectedMs >= fromMs && expectedMs <= toMs;
}
