// Algorithm 1 of Delling, Pajor and Werneck, "Round-Based Public Transit Routing" (2012).
// docs/routing.md lists the differences from the paper.
import { getTripArrivalSec, getTripDepartureSec } from './network.js';
import type { Journey, Network, Route, StopWalk } from './network.js';
import { SearchState } from './search-state.js';
import type { SearchLimits, SearchSpace, StopTimes } from './search-state.js';

const NOT_QUEUED = 2 ** 30;
const NO_TRIP = -1;

export interface SearchResult {
  /** The Pareto set, the fastest first: each journey has fewer rides than the one before. */
  journeys: Journey[];
  stopTimes: StopTimes;
}

/**
 * Round k finds the earliest arrivals with k rides. Each stage visits stops or routes in index
 * order rather than from a list, so that it reads the network's arrays sequentially.
 */
export function runRounds(space: SearchSpace, limits: SearchLimits): SearchResult {
  const state = new SearchState(space, limits);
  const journeys: Journey[] = [];
  for (const { stop, durationSec } of space.accessWalks) {
    state.relaxWalk(stop, limits.departureSec, stop, durationSec);
  }
  while (state.hasMarkedStops) {
    state.round++;
    state.hasMarkedStops = false;
    traverseRoutes(state, accumulateRoutes(state));
    const journey = reachDestination(state);
    if (journey) {
      journeys.unshift(journey);
    }
    if (state.round < limits.maxRideCount) {
      relaxFootpaths(state);
    }
  }
  return { journeys, stopTimes: state };
}

/** First stage: returns Q, which gives each route the position of its first marked stop. */
function accumulateRoutes(state: SearchState): Int32Array {
  const { routes, stopRoutes, stopStations } = state.space.network;
  const { offsets, targets: routeIndexes, weights: positions } = stopRoutes;
  const firstPositions = new Int32Array(routes.length).fill(NOT_QUEUED);
  for (let stop = 0; stop < stopStations.length; stop++) {
    if (!state.isMarkedByPreviousRound(stop)) {
      continue;
    }
    for (let edge = offsets[stop]; edge < offsets[stop + 1]; edge++) {
      const routeIndex = routeIndexes[edge];
      firstPositions[routeIndex] = Math.min(firstPositions[routeIndex], positions[edge]);
    }
  }
  return firstPositions;
}

/** Second stage: traverses each queued route. */
function traverseRoutes(state: SearchState, firstPositions: Int32Array): void {
  const { network, excludedLineIndexes } = state.space;
  for (let routeIndex = 0; routeIndex < firstPositions.length; routeIndex++) {
    if (firstPositions[routeIndex] === NOT_QUEUED) {
      continue;
    }
    if (excludedLineIndexes.has(network.routes[routeIndex].lineIndex)) {
      continue;
    }
    traverseRoute(state, routeIndex, firstPositions[routeIndex]);
  }
}

/** Rides the route, and boards again where that catches an earlier trip or saves some walking. */
function traverseRoute(state: SearchState, routeIndex: number, firstPosition: number): void {
  const { network } = state.space;
  const { callStops, canBoard, canAlight } = network;
  const { arrivalsSec, readyTimesSec, walksSec } = state;
  const route = network.routes[routeIndex];
  let trip = NO_TRIP;
  let boardPosition = 0;
  let boardStop = 0;

  for (let position = firstPosition; position < route.callCount; position++) {
    const call = route.firstCall + position;
    const stop = callStops[call];
    if (trip !== NO_TRIP && canAlight[call]) {
      const arrivalSec = getTripArrivalSec(network, trip, position);
      if (arrivalSec < arrivalsSec[stop] && state.canImproveTarget(stop, arrivalSec)) {
        const ride = { routeIndex, trip, boardPosition, alightPosition: position };
        state.recordArrival(stop, arrivalSec, ride, boardStop);
      }
    }

    if (!state.isMarkedByPreviousRound(stop) || !canBoard[call]) {
      continue;
    }
    const earliestTrip = findEarliestTrip(network, route, position, readyTimesSec[stop], trip);
    if (
      earliestTrip !== NO_TRIP &&
      (earliestTrip !== trip || walksSec[stop] < walksSec[boardStop])
    ) {
      trip = earliestTrip;
      boardPosition = position;
      boardStop = stop;
    }
  }
}

/** et(r, p) in the paper: the first trip that leaves from `readySec` on, up to `currentTrip`. */
function findEarliestTrip(
  network: Network,
  route: Route,
  position: number,
  readySec: number,
  currentTrip: number,
): number {
  const endTrip = currentTrip === NO_TRIP ? route.firstTrip + route.tripCount : currentTrip + 1;
  let trip = currentTrip === NO_TRIP ? estimateTrip(network, route, position, readySec) : endTrip;
  while (trip < endTrip && getTripDepartureSec(network, trip, position) < readySec) {
    trip++;
  }
  while (trip > route.firstTrip && getTripDepartureSec(network, trip - 1, position) >= readySec) {
    trip--;
  }
  return trip < endTrip ? trip : NO_TRIP;
}

/** Bisects as if all trips ran like the first: start times are contiguous in memory, profiles not. */
function estimateTrip(network: Network, route: Route, position: number, readySec: number): number {
  const { tripStartsSec, tripProfiles, departureOffsetsSec } = network;
  const startSec = readySec - departureOffsetsSec[tripProfiles[route.firstTrip] + position];
  let low = route.firstTrip;
  let high = route.firstTrip + route.tripCount;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (tripStartsSec[middle] < startSec) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Third stage: walks from each stop that a ride of this round reached, and marks where it leads. */
function relaxFootpaths(state: SearchState): void {
  const { footpaths, stopStations } = state.space.network;
  const { offsets, targets, weights: durationsSec } = footpaths;
  for (let stop = 0; stop < stopStations.length; stop++) {
    if (!state.isReachedInThisRound(stop)) {
      continue;
    }
    const arrivalSec = state.arrivalsSec[stop];
    if (!state.canImproveTarget(stop, arrivalSec)) {
      continue;
    }
    for (let edge = offsets[stop]; edge < offsets[stop + 1]; edge++) {
      state.relaxWalk(stop, arrivalSec, targets[edge], durationsSec[edge]);
    }
  }
}

/** Returns this round's journey if it arrives before those with fewer rides. */
function reachDestination(state: SearchState): Journey | undefined {
  let bestWalk: StopWalk | undefined;
  for (const walk of state.space.egressWalks) {
    const arrivalSec = state.arrivalsSec[walk.stop] + walk.durationSec;
    if (!state.isReachedInThisRound(walk.stop) || arrivalSec >= state.targetSec) {
      continue;
    }
    state.targetSec = arrivalSec;
    bestWalk = walk;
  }
  return bestWalk && state.traceJourney(bestWalk);
}
