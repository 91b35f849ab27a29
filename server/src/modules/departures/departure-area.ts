import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Point } from '../../common/geo.js';
import { type BoardingPoint, listBoardingPoints } from '../realtime/boarding-points.js';
import {
  type AddedTrip,
  type Call,
  getCallPlatformIndex,
  getExpectedDepartureMs,
  type TimeRange,
} from '../realtime/dated-trip.js';
import { findExpectedCalls, isExpectedIn, listAddedCalls } from '../realtime/find-calls.js';
import { findNearbyPlatforms } from '../timetables/spatial-search.js';
import type { Station } from '../timetables/timetable.js';
import type { DepartureSnapshot } from './departure-snapshot.js';

const NEARBY_RADIUS_M = 800;
/** Covers a line that runs one day a week. */
const MAX_LOOKAHEAD_MS = 8 * millisecondsInDay;

/** Where a rider can board: at one station, or around a position. */
export interface DepartureArea {
  /** Nearest first around a position. */
  platformIndexes: number[];
  points: BoardingPoint[];
  addedCalls: Call<AddedTrip>[];
  /** Whether a trip that passes twice is listed only at its next visit. */
  isOneCallPerTrip: boolean;
}

export function getStationArea(
  { timetable, realtime }: DepartureSnapshot,
  { platformIndexes }: Station,
): DepartureArea {
  return {
    platformIndexes,
    points: listBoardingPoints(timetable, platformIndexes),
    addedCalls: listAddedCalls(realtime, platformIndexes),
    isOneCallPerTrip: false,
  };
}

/** Keeps, of each group's items, those at the same station as its first one. */
function keepFirstStations<Item>(
  items: Item[],
  getGroupKey: (item: Item) => unknown,
  getStationIndex: (item: Item) => number,
): Item[] {
  const stationIndexesByGroup = new Map<unknown, number>();
  return items.filter((item) => {
    const groupKey = getGroupKey(item);
    if (!stationIndexesByGroup.has(groupKey)) {
      stationIndexesByGroup.set(groupKey, getStationIndex(item));
    }
    return stationIndexesByGroup.get(groupKey) === getStationIndex(item);
  });
}

/** Each trip is boarded at the closest station that it serves. */
export function getNearbyArea(
  { timetable, realtime }: DepartureSnapshot,
  origin: Point,
): DepartureArea {
  const matches = findNearbyPlatforms(timetable, origin, NEARBY_RADIUS_M);
  const platformIndexes = matches.map(({ index }) => index);
  return {
    platformIndexes,
    points: keepFirstStations(
      listBoardingPoints(timetable, platformIndexes),
      (point) => point.patternIndex,
      (point) => point.stationIndex,
    ),
    addedCalls: keepFirstStations(
      listAddedCalls(realtime, platformIndexes),
      (call) => call.trip,
      (call) => timetable.platforms[getCallPlatformIndex(call)].stationIndex,
    ),
    isOneCallPerTrip: true,
  };
}

export function filterAreaByLine(
  area: DepartureArea,
  isLineKept: (lineIndex: number) => boolean,
): DepartureArea {
  return {
    ...area,
    points: area.points.filter((point) => isLineKept(point.lineIndex)),
    addedCalls: area.addedCalls.filter(({ trip }) => isLineKept(trip.pattern.lineIndex)),
  };
}

function keepFirstCallOfEachTrip(calls: Call[]): Call[] {
  const tripKeys = new Set<string>();
  return calls.filter(({ trip }) => {
    const tripKey =
      'addedTripId' in trip ? trip.addedTripId : `${trip.serviceDay}/${trip.tripIndex}`;
    return !tripKeys.has(tripKey) && tripKeys.add(tripKey);
  });
}

/** Returns the area's calls that are expected in `range`, by time, then nearest first. */
export function listAreaCalls(
  { timetable, realtime }: DepartureSnapshot,
  area: DepartureArea,
  range: TimeRange,
): Call[] {
  const calls = [
    ...findExpectedCalls(timetable, realtime, area.points, range),
    ...area.addedCalls.filter((call) => isExpectedIn(call, range)),
  ].sort((first, second) => getExpectedDepartureMs(first) - getExpectedDepartureMs(second));
  return area.isOneCallPerTrip ? keepFirstCallOfEachTrip(calls) : calls;
}

/** Returns the earliest accepted call from `fromMs` on. The range doubles, so the usual case is cheap. */
export function findFirstAreaCall(
  snapshot: DepartureSnapshot,
  area: DepartureArea,
  fromMs: number,
  isAccepted: (call: Call) => boolean,
): Call | undefined {
  for (let spanMs = millisecondsInHour; spanMs < 2 * MAX_LOOKAHEAD_MS; spanMs *= 2) {
    const toMs = fromMs + Math.min(spanMs, MAX_LOOKAHEAD_MS);
    const call = listAreaCalls(snapshot, area, { fromMs, toMs }).find(isAccepted);
    if (call) {
      return call;
    }
  }
  return undefined;
}
