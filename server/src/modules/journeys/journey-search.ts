import { ApiError } from '../../common/api-error.js';
import type { DepartureSnapshot } from '../departures/departure-snapshot.js';
import { findLine } from '../timetables/timetable-queries.js';
import type { Timetable } from '../timetables/timetable.js';
import { getDayNetwork, type DayNetwork } from './day-network.js';
import { computeDirectWalkSec, listStopWalks, resolveEndpoint } from './endpoints.js';
import type { Endpoint } from './endpoints.js';
import type { JourneyQuery } from './journey-schemas.js';
import type { RouterQuery } from './raptor/router.js';
import { waitForSlice } from './time-slices.js';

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
    pause: waitForSlice,
  };
  return { snapshot, network, origin, destination, routerQuery };
}

/** A retired line is valid and has no index. */
function resolveLineIndexes(timetable: Timetable, lineIds: string[]): Set<number> {
  const unknownLineId = lineIds.find((lineId) => !findLine(timetable, lineId));
  if (unknownLineId) {
    throw new ApiError('UNKNOWN_LINE', `line ${unknownLineId} is not in ${timetable.networkId}`);
  }
  return new Set(lineIds.flatMap((lineId) => timetable.lineIndexById.get(lineId) ?? []));
}
