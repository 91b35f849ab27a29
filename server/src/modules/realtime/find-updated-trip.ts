import { millisecondsInHour } from 'date-fns/constants';
import type { transit_realtime as GtfsRealtime } from 'gtfs-realtime-bindings';

import { parseTimeSec } from '../gtfs/parse-fields.js';
import { getActiveServiceFlags, parseServiceDay } from '../timetables/service-days.js';
import type { Timetable } from '../timetables/timetable.js';
import {
  getDatedTrip,
  getScheduledDepartureMs,
  listServiceDays,
  type ScheduledTrip,
} from './dated-trip.js';
import { EMPTY_REALTIME_STATE } from './realtime-state.js';
import { findCallPosition, getPredictedMs } from './stop-time-updates.js';

/** An update with no `start_date` is not about a run that is further away than this. */
const MAX_RUN_DISTANCE_MS = 12 * millisecondsInHour;

/** Returns the indexes of a GTFS trip id. `start_time` picks one run of a frequency-based trip. */
function listTripIndexes(timetable: Timetable, descriptor: GtfsRealtime.ITripDescriptor): number[] {
  const tripIndexes = timetable.tripIndexesByGtfsId.get(descriptor.tripId ?? '') ?? [];
  if (tripIndexes.length <= 1 || !descriptor.startTime) {
    return tripIndexes;
  }
  const startSec = parseTimeSec(descriptor.startTime);
  return tripIndexes.filter((index) => timetable.trips.startTimesSec[index] === startSec);
}

/** Measures a run against the update's first predicted time, or else against the feed's time. */
function computeRunDistanceMs(
  timetable: Timetable,
  trip: ScheduledTrip,
  update: GtfsRealtime.ITripUpdate,
  feedTimeMs: number,
): number {
  for (const stopTimeUpdate of update.stopTimeUpdate ?? []) {
    const predictedMs = getPredictedMs(stopTimeUpdate);
    const position = findCallPosition(timetable, trip, stopTimeUpdate, -1);
    if (predictedMs !== undefined && position !== undefined) {
      return Math.abs(predictedMs - getScheduledDepartureMs({ trip, position }));
    }
  }
  const endMs = getScheduledDepartureMs({ trip, position: trip.departureOffsetsSec.length - 1 });
  return Math.max(trip.startMs - feedTimeMs, feedTimeMs - endMs, 0);
}

/** Returns the run of the timetable that a GTFS-Realtime trip update is about. */
export function findUpdatedTrip(
  timetable: Timetable,
  update: GtfsRealtime.ITripUpdate,
  feedTimeMs: number,
): ScheduledTrip | undefined {
  const startDay = parseServiceDay(update.trip.startDate ?? '');
  const range = {
    fromMs: feedTimeMs - MAX_RUN_DISTANCE_MS,
    toMs: feedTimeMs + MAX_RUN_DISTANCE_MS,
  };
  const serviceDays = startDay === undefined ? listServiceDays(timetable, range) : [startDay];

  let nearestTrip: ScheduledTrip | undefined;
  let nearestDistanceMs = startDay === undefined ? MAX_RUN_DISTANCE_MS : Infinity;
  for (const serviceDay of serviceDays) {
    const isServiceActive = getActiveServiceFlags(timetable, serviceDay);
    for (const tripIndex of listTripIndexes(timetable, update.trip)) {
      if (!isServiceActive[timetable.trips.serviceIndexes[tripIndex]]) {
        continue;
      }
      const trip = getDatedTrip(timetable, EMPTY_REALTIME_STATE, tripIndex, serviceDay);
      const distanceMs = computeRunDistanceMs(timetable, trip, update, feedTimeMs);
      if (distanceMs < nearestDistanceMs) {
        nearestTrip = trip;
        nearestDistanceMs = distanceMs;
      }
    }
  }
  return nearestTrip;
}
