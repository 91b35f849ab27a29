import { millisecondsInDay } from 'date-fns/constants';

import { getServiceDayStartMs } from '../timetables/service-days.js';
import type { Pattern, Timetable } from '../timetables/timetable.js';
import type { RealtimeState, TripState } from './realtime-state.js';

export type TripPattern = Omit<Pattern, 'firstTripIndex' | 'tripCount' | 'maxDurationSec'>;

interface TripSchedule {
  pattern: TripPattern;
  /** The instant from which the offsets count. */
  startMs: number;
  arrivalOffsetsSec: Int32Array;
  departureOffsetsSec: Int32Array;
  state: TripState | undefined;
}

/** A trip of the timetable on one service day. */
export interface ScheduledTrip extends TripSchedule {
  tripIndex: number;
  serviceDay: number;
}

/** A trip that only the real-time feed knows. */
export interface AddedTrip extends TripSchedule {
  addedTripId: string;
}

export type DatedTrip = ScheduledTrip | AddedTrip;

export interface Call<Trip extends DatedTrip = DatedTrip> {
  trip: Trip;
  position: number;
}

/** Both bounds are inclusive. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}

export function getDatedTrip(
  { trips, patterns, profiles }: Timetable,
  realtime: RealtimeState,
  tripIndex: number,
  serviceDay: number,
): ScheduledTrip {
  const pattern = patterns[trips.patternIndexes[tripIndex]];
  const profileStart = trips.profileOffsets[tripIndex];
  const profileEnd = profileStart + pattern.platformIndexes.length;
  return {
    tripIndex,
    serviceDay,
    pattern,
    startMs: getServiceDayStartMs(serviceDay) + trips.startTimesSec[tripIndex] * 1000,
    arrivalOffsetsSec: profiles.arrivalOffsetsSec.subarray(profileStart, profileEnd),
    departureOffsetsSec: profiles.departureOffsetsSec.subarray(profileStart, profileEnd),
    state: realtime.tripStatesByDay.get(serviceDay)?.get(tripIndex),
  };
}

/** Returns the service days that have a scheduled time in `range`. */
export function listServiceDays(timetable: Timetable, { fromMs, toMs }: TimeRange): number[] {
  const earliestStartMs = fromMs - timetable.maxTimeSec * 1000;
  const firstDay = Math.max(
    Math.floor(earliestStartMs / millisecondsInDay),
    timetable.firstServiceDay,
  );
  const lastDay = Math.min(Math.ceil(toMs / millisecondsInDay), timetable.lastServiceDay);
  const serviceDays: number[] = [];
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    const startMs = getServiceDayStartMs(serviceDay);
    if (startMs >= earliestStartMs && startMs <= toMs) {
      serviceDays.push(serviceDay);
    }
  }
  return serviceDays;
}

export function getScheduledArrivalMs({ trip, position }: Call): number {
  return trip.startMs + trip.arrivalOffsetsSec[position] * 1000;
}

export function getScheduledDepartureMs({ trip, position }: Call): number {
  return trip.startMs + trip.departureOffsetsSec[position] * 1000;
}

export function getExpectedArrivalMs(call: Call): number {
  const delaySec = call.trip.state?.arrivalDelaysSec[call.position] ?? 0;
  return getScheduledArrivalMs(call) + delaySec * 1000;
}

export function getExpectedDepartureMs(call: Call): number {
  const delaySec = call.trip.state?.departureDelaysSec[call.position] ?? 0;
  return getScheduledDepartureMs(call) + delaySec * 1000;
}

export function isCallSkipped({ trip, position }: Call): boolean {
  return trip.state?.isSkipped[position] === 1;
}

export function getCallPlatformIndex({ trip, position }: Call): number {
  return trip.pattern.platformIndexes[position];
}

/** Returns the call at `position` and every later call of the trip. */
export function listRemainingCalls({ trip, position }: Call): Call[] {
  const length = trip.pattern.platformIndexes.length - position;
  return Array.from({ length }, (_, offset) => ({ trip, position: position + offset }));
}
