import { z } from '@hono/zod-openapi';

import { computeSha256 } from '../../common/hash.js';
import { listBoardingPoints } from '../realtime/boarding-points.js';
import {
  type Call,
  getCallPlatformIndex,
  getDatedTrip,
  getScheduledDepartureMs,
  type ScheduledTrip,
} from '../realtime/dated-trip.js';
import { findCallsScheduledAt, listAddedCalls } from '../realtime/find-calls.js';
import type { RealtimeState } from '../realtime/realtime-state.js';
import { getPlatformStation } from '../timetables/timetable-queries.js';
import type { Station, Timetable } from '../timetables/timetable.js';

// A key is `<stop id>~<line id>~<scheduled Unix time>~<direction digest>~<ordinal>`. It holds what
// a rider sees and no GTFS id, because those change between feed editions. The ordinal separates
// departures that agree on the rest. An added trip has no fixed schedule, so its key holds
// ADDED_TRIP_MARKER and the digest of its trip id instead of the time and direction.
const SEPARATOR = '~';
const ADDED_TRIP_MARKER = 'added';
const DIGEST_LENGTH = 8;

export const MAX_DEPARTURE_KEY_LENGTH = 160;

export const DepartureKeySchema = z
  .string()
  .max(MAX_DEPARTURE_KEY_LENGTH)
  .regex(/^[\w.~-]+$/);

function computeDigest(text: string): string {
  return computeSha256(text).slice(0, DIGEST_LENGTH);
}

function listSimultaneousCalls(
  timetable: Timetable,
  station: Station,
  lineIndex: number,
  scheduledMs: number,
): Call<ScheduledTrip>[] {
  const points = listBoardingPoints(timetable, station.platformIndexes, lineIndex);
  return findCallsScheduledAt(timetable, points, scheduledMs);
}

export function createDepartureKey(timetable: Timetable, call: Call): string {
  const { trip, position } = call;
  const { lineIndex, direction, platformIndexes } = trip.pattern;
  const station = getPlatformStation(timetable, getCallPlatformIndex(call));
  const prefix = [station.id, timetable.lines[lineIndex].id];

  if ('addedTripId' in trip) {
    // Counted from the end of the trip, since feeds drop the calls that are past.
    const laterCallCount = platformIndexes.length - position - 1;
    const digest = computeDigest(trip.addedTripId);
    return [...prefix, ADDED_TRIP_MARKER, digest, laterCallCount].join(SEPARATOR);
  }
  const scheduledMs = getScheduledDepartureMs(call);
  const ordinal = listSimultaneousCalls(timetable, station, lineIndex, scheduledMs)
    .filter((other) => other.trip.pattern.direction === direction)
    .findIndex((other) => other.trip.tripIndex === trip.tripIndex && other.position === position);
  return [...prefix, scheduledMs / 1000, computeDigest(direction), ordinal].join(SEPARATOR);
}

export function findCallByKey(
  timetable: Timetable,
  realtime: RealtimeState,
  departureKey: string,
): Call | undefined {
  const [stopId, lineId, time, digest, ordinal] = departureKey.split(SEPARATOR);
  const stationIndex = timetable.stationIndexById.get(stopId);
  const lineIndex = timetable.lineIndexById.get(lineId);
  if (stationIndex === undefined || lineIndex === undefined) {
    return undefined;
  }
  const station = timetable.stations[stationIndex];

  if (time === ADDED_TRIP_MARKER) {
    return listAddedCalls(realtime, station.platformIndexes).find((call) =>
      createDepartureKey(timetable, call).endsWith([digest, ordinal].join(SEPARATOR)),
    );
  }
  const call = listSimultaneousCalls(timetable, station, lineIndex, Number(time) * 1000)
    .filter(({ trip }) => computeDigest(trip.pattern.direction) === digest)
    .find((_, index) => String(index) === ordinal);
  if (!call) {
    return undefined;
  }
  const { tripIndex, serviceDay } = call.trip;
  return { ...call, trip: getDatedTrip(timetable, realtime, tripIndex, serviceDay) };
}
