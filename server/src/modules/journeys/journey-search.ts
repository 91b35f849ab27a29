import { waitForTimeSlice } from '../../common/time-slicing.js';
import type { DepartureSnapshot } from '../departures/departure-snapshot.js';
import { resolveLine } from '../timetables/timetable-queries.js';
import type { Timetable } from '../timetables/timetable.js';
import { type DayNetwork, getDayNetwork } from './day-network.js';
import {
  computeDirectWalkSec,
  type Endpoint,
  listStopWalks,
  resolveEndpoint,
} from './endpoints.js';
import type { JourneyQuery } from './journey-schemas.js';
import type { RouterQuery } from './raptor/router.js';

const OPTION_COUNT = 4;

/** A request, translated to the router's indexes and times. */
export interface JourneySearch {
  snapshot: DepartureSnapshot;
  network: DayNetwork;
  origin: Endpoint;
  destination: Endpoint;
  routerQuery: RouterQuery;
}

export async function prepareSearch(
  snapshot: DepartureSnapshot,
  query: JourneyQuery,
): Promise<JourneySearch> {
  const { timetable, realtime, now } = snapshot;
  const origin = resolveEndpoint(timetable, query.from);
  const destination = resolveEndpoint(timetable, query.to);
  const excludedLineIndexes = resolveLineIndexes(timetable, query.excludedLineIds ?? []);
  const instant = query.arriveBy ?? query.departAt ?? now;
  const network = await getDayNetwork(timetable, realtime, instant);

  const isArriveBy = query.arriveBy !== undefined;
  const exactTimeSec = (instant.getTime() - network.originMs) / 1000;
  const routerQuery = {
    accessWalks: listStopWalks(timetable, network.forward.footpaths, origin),
    egressWalks: listStopWalks(timetable, network.backward.footpaths, destination),
    directWalkSec: computeDirectWalkSec(origin, destination),
    timeSec: isArriveBy ? Math.floor(exactTimeSec) : Math.ceil(exactTimeSec),
    isArriveBy,
    excludedLineIndexes,
    optionCount: OPTION_COUNT,
    pause: waitForTimeSlice,
  };
  return { snapshot, network, origin, destination, routerQuery };
}

/** A retired line is valid and has no index. */
function resolveLineIndexes(timetable: Timetable, lineIds: string[]): Set<number> {
  const lines = lineIds.map((lineId) => resolveLine(timetable, lineId));
  return new Set(lines.flatMap((line) => timetable.lineIndexById.get(line.id) ?? []));
}
