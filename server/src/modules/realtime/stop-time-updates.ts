import bindings, { type transit_realtime as GtfsRealtime } from 'gtfs-realtime-bindings';

import { getPlatformStation, getStopSequence } from '../timetables/timetable-queries.js';
import type { Timetable } from '../timetables/timetable.js';
import {
  type Call,
  getScheduledArrivalMs,
  getScheduledDepartureMs,
  type ScheduledTrip,
} from './dated-trip.js';
import { toInstantMs } from './gtfs-realtime.js';
import { isPlausibleDelay } from './realtime-state.js';
import type { CallUpdate } from './trip-state.js';

export type StopTimeUpdate = GtfsRealtime.TripUpdate.IStopTimeUpdate;
type StopTimeEvent = StopTimeUpdate['arrival'];

const { SKIPPED, NO_DATA } =
  bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** Returns a number field only if the feed sent it: the decoder reads an absent one as 0. */
export function readOptionalNumber<Field extends string>(
  message: Partial<Record<Field, number | null>> | null | undefined,
  field: Field,
): number | undefined {
  return message && Object.hasOwn(message, field) ? (message[field] ?? undefined) : undefined;
}

/** Returns the absolute time at which the vehicle is expected to leave the stop, if it stops. */
export function getPredictedMs(update: StopTimeUpdate): number | undefined {
  if (update.scheduleRelationship === SKIPPED || update.scheduleRelationship === NO_DATA) {
    return undefined;
  }
  return toInstantMs(update.departure?.time) ?? toInstantMs(update.arrival?.time);
}

function listPositions(trip: ScheduledTrip, isMatch: (position: number) => boolean): number[] {
  return [...trip.pattern.platformIndexes.keys()].filter(isMatch);
}

function listPositionsAt(trip: ScheduledTrip, platformIndexes: number[]): number[] {
  return listPositions(trip, (position) =>
    platformIndexes.includes(trip.pattern.platformIndexes[position]),
  );
}

/** `stop_id` decides. Among several visits: the sequence, then the update order, then the time. */
export function findCallPosition(
  timetable: Timetable,
  trip: ScheduledTrip,
  update: StopTimeUpdate,
  previousPosition: number,
): number | undefined {
  const stopSequence = readOptionalNumber(update, 'stopSequence');
  const hasStopSequence = (position: number): boolean =>
    getStopSequence(timetable, trip.tripIndex, position) === stopSequence;
  if (!update.stopId) {
    return listPositions(trip, hasStopSequence).at(0);
  }

  const platformIndexes = timetable.platformIndexesByGtfsId.get(update.stopId) ?? [];
  const positions = listPositionsAt(trip, platformIndexes);
  if (positions.length === 0) {
    // The same call at another platform of its station.
    const siblingIndexes = platformIndexes.flatMap(
      (index) => getPlatformStation(timetable, index).platformIndexes,
    );
    return listPositionsAt(trip, siblingIndexes).find(hasStopSequence);
  }
  if (positions.length === 1) {
    return positions[0];
  }
  if (positions.some(hasStopSequence)) {
    return positions.find(hasStopSequence);
  }

  const laterPositions = positions.filter((position) => position > previousPosition);
  const candidates = laterPositions.length > 0 ? laterPositions : positions;
  const predictedMs = getPredictedMs(update);
  if (predictedMs === undefined || previousPosition >= 0) {
    return candidates[0];
  }
  const getGapMs = (position: number): number =>
    Math.abs(getScheduledDepartureMs({ trip, position }) - predictedMs);
  return candidates.sort((first, second) => getGapMs(first) - getGapMs(second))[0];
}

function computeDelaySec(event: StopTimeEvent, scheduledMs: number): number | undefined {
  const timeMs = toInstantMs(event?.time);
  return timeMs === undefined ? readOptionalNumber(event, 'delay') : (timeMs - scheduledMs) / 1000;
}

export function readCallUpdate(call: Call, update: StopTimeUpdate): CallUpdate | 'implausible' {
  if (update.scheduleRelationship === SKIPPED) {
    return { isSkipped: true };
  }
  if (update.scheduleRelationship === NO_DATA) {
    return { hasNoData: true };
  }

  const arrivalSec = computeDelaySec(update.arrival, getScheduledArrivalMs(call));
  const givenDepartureSec = computeDelaySec(update.departure, getScheduledDepartureMs(call));
  const departureSec = givenDepartureSec ?? arrivalSec;
  if (departureSec === undefined) {
    return {};
  }
  if (!isPlausibleDelay(departureSec)) {
    return 'implausible';
  }
  const hasArrival = arrivalSec !== undefined && isPlausibleDelay(arrivalSec);
  return { delays: { arrivalSec: hasArrival ? arrivalSec : departureSec, departureSec } };
}
