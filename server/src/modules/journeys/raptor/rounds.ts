// Algorithm 1 of Delling, Pajor and Werneck, "Round-Based Public Transit Routing" (2012).
// docs/routing.md lists the differences from the paper.
import { getTripArrivalSec, getTripDepartureSec, UNREACHED_SEC } from './network.js';
import type { Journey, Network, Ride, Route, StopWalk } from './network.js';

const NO_TRIP = -1;
const NOT_QUEUED = -1;

/** What stays the same across the searches between one origin and one destination. */
export interface SearchSpace {
  network: Network;
  accessWalks: StopWalk[];
  egressWalks: StopWalk[];
  lowerBoundsSec: Int32Array;
  excludedLineIndexes: ReadonlySet<number>;
}

export interface SearchLimits {
  departureSec: number;
  latestArrivalSec: number;
  maxRideCount: number;
}

/** The best ride found to a stop, linked to the ride before it. */
interface Label extends Ride {
  previous: Label | undefined;
  /** The walk from the previous ride or from the origin, and the sum of all walks so far. */
  walkSec: number;
  totalWalkSec: number;
}

interface SearchState extends SearchSpace {
  departureSec: number;
  round: number;
  /** Target pruning: only an arrival at the destination before this time is of use. */
  targetSec: number;
  /** By stop: the earliest arrival on a vehicle (τ* in the paper), and the ride that gives it. */
  arrivalsSec: Int32Array;
  arrivalLabels: (Label | undefined)[];
  /** By stop: the earliest time to board (τ of the previous round), and the ride before it. */
  readyTimesSec: Int32Array;
  readyLabels: (Label | undefined)[];
  /** By stop: the last round that improved each of the two times. */
  arrivalRounds: Int8Array;
  readyRounds: Int8Array;
  /** The stops whose arrival, and whose time to board, the current round improved. */
  reachedStops: number[];
  markedStops: number[];
}

/** Returns the Pareto set: each journey has more rides than the previous one and arrives earlier. */
export function runRounds(space: SearchSpace, limits: SearchLimits): Journey[] {
  const state = createState(space, limits);
  const journeys: Journey[] = [];
  for (const { stop, durationSec } of space.accessWalks) {
    improveReadyTime(state, stop, limits.departureSec + durationSec, undefined);
  }
  while (state.markedStops.length > 0 && state.round < limits.maxRideCount) {
    state.round++;
    for (const [routeIndex, position] of accumulateRoutes(state)) {
      traverseRoute(state, routeIndex, position);
    }
    const journey = reachDestination(state);
    if (journey) journeys.push(journey);
    relaxFootpaths(state);
  }
  return journeys;
}

function createState(space: SearchSpace, limits: SearchLimits): SearchState {
  const { network, accessWalks, egressWalks, lowerBoundsSec, excludedLineIndexes } = space;
  const stopCount = network.stopStations.length;
  return {
    network,
    accessWalks,
    egressWalks,
    lowerBoundsSec,
    excludedLineIndexes,
    departureSec: limits.departureSec,
    round: 0,
    targetSec: limits.latestArrivalSec + 1,
    arrivalsSec: new Int32Array(stopCount).fill(UNREACHED_SEC),
    arrivalLabels: new Array<Label | undefined>(stopCount),
    readyTimesSec: new Int32Array(stopCount).fill(UNREACHED_SEC),
    readyLabels: new Array<Label | undefined>(stopCount),
    arrivalRounds: new Int8Array(stopCount).fill(-1),
    readyRounds: new Int8Array(stopCount).fill(-1),
    reachedStops: [],
    markedStops: [],
  };
}

/** First stage: the routes that serve a marked stop, each with its first marked position (Q). */
function accumulateRoutes(state: SearchState): [routeIndex: number, position: number][] {
  const { routes, stopRoutes } = state.network;
  const firstPositions = new Int32Array(routes.length).fill(NOT_QUEUED);
  const routeIndexes: number[] = [];
  for (const stop of state.markedStops) {
    for (let edge = stopRoutes.offsets[stop]; edge < stopRoutes.offsets[stop + 1]; edge++) {
      const routeIndex = stopRoutes.targets[edge];
      const position = stopRoutes.weights[edge];
      const isNew = firstPositions[routeIndex] === NOT_QUEUED;
      if (isNew) routeIndexes.push(routeIndex);
      if (isNew || position < firstPositions[routeIndex]) firstPositions[routeIndex] = position;
    }
  }
  state.markedStops = [];
  return routeIndexes
    .filter((routeIndex) => !state.excludedLineIndexes.has(routes[routeIndex].lineIndex))
    .map((routeIndex) => [routeIndex, firstPositions[routeIndex]]);
}

/** Second stage: rides the route, and moves to an earlier trip wherever one can be caught. */
function traverseRoute(state: SearchState, routeIndex: number, firstPosition: number): void {
  const { network } = state;
  const route = network.routes[routeIndex];
  let trip = NO_TRIP;
  let boardPosition = 0;
  let boardStop = 0;

  for (let position = firstPosition; position < route.callCount; position++) {
    const call = route.firstCall + position;
    const stop = network.callStops[call];

    if (trip !== NO_TRIP && network.canAlight[call]) {
      const arrivalSec = getTripArrivalSec(network, trip, position);
      if (arrivalSec < state.arrivalsSec[stop] && canImproveTarget(state, stop, arrivalSec)) {
        const ride = { routeIndex, trip, boardPosition, alightPosition: position };
        improveArrival(state, stop, arrivalSec, createLabel(state, ride, boardStop));
      }
    }

    if (state.readyRounds[stop] === state.round - 1 && network.canBoard[call]) {
      const earliestTrip = findEarliestTrip(network, route, position, state.readyTimesSec[stop], trip);
      if (earliestTrip === NO_TRIP) continue;
      if (earliestTrip !== trip || getTotalWalkSec(state, stop) < getTotalWalkSec(state, boardStop)) {
        trip = earliestTrip;
        boardPosition = position;
        boardStop = stop;
      }
    }
  }
}

/** et(r, p) in the paper: the first trip from `readySec` on, and no later than `currentTrip`. */
function findEarliestTrip(
  network: Network,
  route: Route,
  position: number,
  readySec: number,
  currentTrip: number,
): number {
  if (currentTrip !== NO_TRIP) {
    let trip = currentTrip + 1;
    while (trip > route.firstTrip && getTripDepartureSec(network, trip - 1, position) >= readySec) {
      trip--;
    }
    return trip > currentTrip ? NO_TRIP : trip;
  }

  const endTrip = route.firstTrip + route.tripCount;
  let low = route.firstTrip;
  let high = endTrip;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getTripDepartureSec(network, middle, position) < readySec) low = middle + 1;
    else high = middle;
  }
  return low === endTrip ? NO_TRIP : low;
}

/** Third stage: walks from each stop that a ride of this round reached. */
function relaxFootpaths(state: SearchState): void {
  const { offsets, targets, weights } = state.network.footpaths;
  for (const stop of state.reachedStops) {
    const arrivalSec = state.arrivalsSec[stop];
    if (!canImproveTarget(state, stop, arrivalSec)) continue;
    const label = state.arrivalLabels[stop];
    for (let edge = offsets[stop]; edge < offsets[stop + 1]; edge++) {
      improveReadyTime(state, targets[edge], arrivalSec + weights[edge], label);
    }
  }
  state.reachedStops = [];
}

/** Returns this round's journey if it arrives before those with fewer rides. */
function reachDestination(state: SearchState): Journey | undefined {
  let journey: Journey | undefined;
  for (const { stop, durationSec } of state.egressWalks) {
    const label = state.arrivalLabels[stop];
    const arrivalSec = state.arrivalsSec[stop] + durationSec;
    if (!label || arrivalSec >= state.targetSec) continue;
    state.targetSec = arrivalSec;
    journey = traceJourney(state.network, label, durationSec);
  }
  return journey;
}

function canImproveTarget(state: SearchState, stop: number, timeSec: number): boolean {
  return timeSec + state.lowerBoundsSec[stop] < state.targetSec;
}

function improveArrival(state: SearchState, stop: number, arrivalSec: number, label: Label): void {
  state.arrivalsSec[stop] = arrivalSec;
  state.arrivalLabels[stop] = label;
  if (state.arrivalRounds[stop] !== state.round) state.reachedStops.push(stop);
  state.arrivalRounds[stop] = state.round;
}

function improveReadyTime(
  state: SearchState,
  stop: number,
  readySec: number,
  label: Label | undefined,
): void {
  if (readySec >= state.readyTimesSec[stop] || !canImproveTarget(state, stop, readySec)) return;
  state.readyTimesSec[stop] = readySec;
  state.readyLabels[stop] = label;
  if (state.readyRounds[stop] !== state.round) state.markedStops.push(stop);
  state.readyRounds[stop] = state.round;
}

/** Returns the duration of the walk that ends at `stop`. */
function getWalkSec(state: SearchState, stop: number): number {
  const label = state.readyLabels[stop];
  const startSec = label
    ? getTripArrivalSec(state.network, label.trip, label.alightPosition)
    : state.departureSec;
  return state.readyTimesSec[stop] - startSec;
}

function getTotalWalkSec(state: SearchState, stop: number): number {
  return (state.readyLabels[stop]?.totalWalkSec ?? 0) + getWalkSec(state, stop);
}

function createLabel(state: SearchState, ride: Ride, boardStop: number): Label {
  return {
    routeIndex: ride.routeIndex,
    trip: ride.trip,
    boardPosition: ride.boardPosition,
    alightPosition: ride.alightPosition,
    previous: state.readyLabels[boardStop],
    walkSec: getWalkSec(state, boardStop),
    totalWalkSec: getTotalWalkSec(state, boardStop),
  };
}

function traceJourney(network: Network, lastLabel: Label, egressSec: number): Journey {
  const labels: Label[] = [];
  for (let label: Label | undefined = lastLabel; label; label = label.previous) {
    labels.unshift(label);
  }
  const [{ trip, boardPosition, walkSec }] = labels;
  return {
    departureSec: getTripDepartureSec(network, trip, boardPosition) - walkSec,
    arrivalSec: getTripArrivalSec(network, lastLabel.trip, lastLabel.alightPosition) + egressSec,
    rides: labels,
    walksSec: [...labels.map((label) => label.walkSec), egressSec],
  };
}
