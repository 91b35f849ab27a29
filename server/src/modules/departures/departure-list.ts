import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { ApiError } from '../../common/api-error.js';
import { readOptionalPoint } from '../../common/geo-schemas.js';
import type { Point } from '../../common/geo.js';
import type { CoreContext } from '../../context.js';
import { type Mode, MODES } from '../networks/network-registry.js';
import { type Call, getExpectedDepartureMs, isCallSkipped } from '../realtime/dated-trip.js';
import { resolveStation } from '../timetables/timetable-queries.js';
import type { Timetable } from '../timetables/timetable.js';
import {
  type DepartureArea,
  filterAreaByLine,
  findFirstAreaCall,
  getNearbyArea,
  getStationArea,
  listAreaCalls,
} from './departure-area.js';
import type { DepartureList, DepartureQuery } from './departure-schemas.js';
import { type DepartureSnapshot, getDepartureSnapshot } from './departure-snapshot.js';
import {
  isCatchable,
  serializeDeparture,
  serializeDepartureStatus,
} from './serialize-departure.js';

const LIST_SPAN_MS = millisecondsInHour;
const INITIAL_SPAN_MS = 4 * millisecondsInMinute;
const SPAN_GROWTH_FACTOR = 4;
/** Timetables are rounded to the minute, so a vehicle that is just due may still be at the platform. */
const DUE_GRACE_MS = 30_000;

function getArea(
  snapshot: DepartureSnapshot,
  { stopId }: DepartureQuery,
  origin?: Point,
): DepartureArea {
  if (stopId !== undefined) {
    return getStationArea(snapshot, resolveStation(snapshot.timetable, stopId));
  }
  if (origin) {
    return getNearbyArea(snapshot, origin);
  }
  throw new ApiError('INVALID_REQUEST', 'query: expected stopId, or lat and lng');
}

function listAreaModes({ lines }: Timetable, area: DepartureArea): Mode[] {
  const modes = new Set(area.points.map((point) => lines[point.lineIndex].mode));
  return MODES.filter((mode) => modes.has(mode));
}

// A cursor is `<expected time>_<number of calls already sent with that time>`. Unlike an offset,
// it stays valid while earlier departures leave the list.
function createCursor(calls: Call[], endIndex: number): string {
  const expectedMs = getExpectedDepartureMs(calls[endIndex]);
  const firstIndex = calls.findIndex((call) => getExpectedDepartureMs(call) === expectedMs);
  return `${expectedMs}_${endIndex - firstIndex}`;
}

function findCursorIndex(calls: Call[], cursor: string): number {
  const [cursorMs, sentCount] = cursor.split('_').map(Number);
  const earlierCount = calls.filter((call) => getExpectedDepartureMs(call) < cursorMs).length;
  const tiedCount = calls.filter((call) => getExpectedDepartureMs(call) === cursorMs).length;
  return earlierCount + Math.min(sentCount, tiedCount);
}

/** Searches a short span first and widens it until the page is full, so cost follows the page size. */
function findPage(
  snapshot: DepartureSnapshot,
  area: DepartureArea,
  isListed: (call: Call) => boolean,
  { cursor, limit }: DepartureQuery,
): { calls: Call[]; nextCursor?: string } {
  const nowMs = snapshot.now.getTime();
  for (let spanMs = INITIAL_SPAN_MS; ; spanMs *= SPAN_GROWTH_FACTOR) {
    const range = { fromMs: nowMs - DUE_GRACE_MS, toMs: nowMs + Math.min(spanMs, LIST_SPAN_MS) };
    const calls = listAreaCalls(snapshot, area, range).filter(isListed);
    const startIndex = cursor === undefined ? 0 : findCursorIndex(calls, cursor);
    const endIndex = startIndex + limit;
    if (endIndex < calls.length) {
      return {
        calls: calls.slice(startIndex, endIndex),
        nextCursor: createCursor(calls, endIndex),
      };
    }
    if (spanMs >= LIST_SPAN_MS) {
      return { calls: calls.slice(startIndex) };
    }
  }
}

export function listDepartures(context: CoreContext, query: DepartureQuery): DepartureList {
  const snapshot = getDepartureSnapshot(context, query.network);
  const { timetable } = snapshot;
  const nowMs = snapshot.now.getTime();
  const origin = readOptionalPoint(query);
  const wholeArea = getArea(snapshot, query, origin);
  const area = filterAreaByLine(
    wholeArea,
    (lineIndex) => query.modes?.includes(timetable.lines[lineIndex].mode) ?? true,
  );

  const isListed = (call: Call): boolean =>
    !query.catchableOnly || !origin || isCatchable(snapshot, call, origin);
  const { calls, nextCursor } = findPage(snapshot, area, isListed, query);
  const isServiceEnded = calls.length === 0 && query.cursor === undefined;
  const firstCall = isServiceEnded
    ? findFirstAreaCall(snapshot, area, nowMs + LIST_SPAN_MS, (call) => !isCallSkipped(call))
    : undefined;

  const stationIndexes = area.platformIndexes.map(
    (index) => timetable.platforms[index].stationIndex,
  );
  return {
    items: calls.map((call) => serializeDeparture(snapshot, call, origin)),
    nextCursor,
    firstDeparture: firstCall ? serializeDeparture(snapshot, firstCall, origin) : null,
    stopCount: new Set(stationIndexes).size,
    modes: listAreaModes(timetable, wholeArea),
    ...serializeDepartureStatus(snapshot),
  };
}
