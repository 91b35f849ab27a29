import { secondsInMinute } from 'date-fns/constants';

import { computeDistanceM, type Point } from '../../common/geo.js';
import { computeWalkMin } from '../../common/walking.js';
import { findNearbyPlatforms } from '../timetables/spatial-search.js';
import { resolveStation } from '../timetables/timetable-queries.js';
import type { Station, Timetable } from '../timetables/timetable.js';
import type { Graph } from './raptor/graph.js';
import type { StopWalk } from './raptor/network.js';

const ACCESS_RADIUS_M = 1000;
/** Used when no platform lies within ACCESS_RADIUS_M. */
const EXTENDED_ACCESS_RADIUS_M = 2500;
const MAX_DIRECT_WALK_SEC = 60 * secondsInMinute;

/** The origin or the destination of a journey. */
export interface Endpoint extends Point {
  station: Station | undefined;
}

export function resolveEndpoint(timetable: Timetable, location: string | Point): Endpoint {
  if (typeof location !== 'string') {
    return { ...location, station: undefined };
  }
  const station = resolveStation(timetable, location);
  return { lat: station.lat, lng: station.lng, station };
}

/**
 * Lists the platforms within walking distance. Those of the endpoint's own station take no time,
 * and those that one of its `footpaths` leads to take no longer than that transfer.
 */
export function listStopWalks(
  timetable: Timetable,
  footpaths: Graph,
  endpoint: Endpoint,
): StopWalk[] {
  const closeMatches = findNearbyPlatforms(timetable, endpoint, ACCESS_RADIUS_M);
  const matches =
    closeMatches.length > 0
      ? closeMatches
      : findNearbyPlatforms(timetable, endpoint, EXTENDED_ACCESS_RADIUS_M);
  const durationsSec = new Map(
    matches.map((match) => [match.index, computeWalkSec(match.distanceM)]),
  );

  for (const ownStop of endpoint.station?.platformIndexes ?? []) {
    durationsSec.set(ownStop, 0);
    for (let edge = footpaths.offsets[ownStop]; edge < footpaths.offsets[ownStop + 1]; edge++) {
      const stop = footpaths.targets[edge];
      const transferSec = Math.ceil(footpaths.weights[edge] / secondsInMinute) * secondsInMinute;
      durationsSec.set(stop, Math.min(transferSec, durationsSec.get(stop) ?? Infinity));
    }
  }
  return [...durationsSec].map(([stop, durationSec]) => ({ stop, durationSec }));
}

/** Returns undefined when the walk is too long to offer. */
export function computeDirectWalkSec(origin: Endpoint, destination: Endpoint): number | undefined {
  const walkSec = computeWalkSec(computeDistanceM(origin, destination));
  return walkSec <= MAX_DIRECT_WALK_SEC ? walkSec : undefined;
}

function computeWalkSec(distanceM: number): number {
  return computeWalkMin(distanceM) * secondsInMinute;
}
