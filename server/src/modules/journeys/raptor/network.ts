import { buildGraph, EdgeList, type Graph } from './graph.js';

/** Later than any time, yet small enough that the sum of two stays a small integer in V8. */
export const UNREACHED_SEC = 2 ** 28;

/**
 * A route in the sense of the RAPTOR paper: trips that make the same calls and never overtake one
 * another. Its calls and its trips, earliest first, are contiguous in `Schedule`.
 */
export interface Route {
  lineIndex: number;
  firstCall: number;
  callCount: number;
  firstTrip: number;
  tripCount: number;
}

/** The trips that run in one period. A stop is what the timetable calls a platform. */
export interface Schedule {
  routes: Route[];
  /** Indexed by `route.firstCall + position`. */
  callStops: Int32Array;
  canBoard: Uint8Array;
  canAlight: Uint8Array;
  /** Indexed by trip. */
  tripStartsSec: Int32Array;
  tripProfiles: Int32Array;
  /** Times from the start of a trip, indexed by `tripProfiles[trip] + position`. */
  arrivalOffsetsSec: Int32Array;
  departureOffsetsSec: Int32Array;
}

/** Everything that a search in one direction of time reads. */
export interface Network extends Schedule {
  /** From a stop to the routes that take passengers there, weighted by call position. */
  stopRoutes: Graph;
  /**
   * From the stop where a ride ends to the stops where the next can start, weighted by seconds.
   * A change of vehicle at one stop is a self-loop. Footpaths are never chained.
   */
  footpaths: Graph;
  stopStations: Int32Array;
  /** From a station to those that precede it on a ride or footpath, weighted by the least seconds. */
  stationPredecessors: Graph;
}

/** `backward` is `forward` with time reversed. See mirror.ts. */
export interface BidirectionalNetwork {
  forward: Network;
  backward: Network;
}

/** The walk between a stop and the origin or destination. */
export interface StopWalk {
  stop: number;
  durationSec: number;
}

export interface Ride {
  routeIndex: number;
  trip: number;
  boardPosition: number;
  alightPosition: number;
}

/** `walksSec[i]` precedes `rides[i]`, and the last walk leads to the destination. */
export interface Journey {
  departureSec: number;
  arrivalSec: number;
  rides: Ride[];
  walksSec: number[];
}

export function getTripArrivalSec(schedule: Schedule, trip: number, position: number): number {
  const profileIndex = schedule.tripProfiles[trip] + position;
  return schedule.tripStartsSec[trip] + schedule.arrivalOffsetsSec[profileIndex];
}

export function getTripDepartureSec(schedule: Schedule, trip: number, position: number): number {
  const profileIndex = schedule.tripProfiles[trip] + position;
  return schedule.tripStartsSec[trip] + schedule.departureOffsetsSec[profileIndex];
}

export function indexStopRoutes(schedule: Schedule, stopCount: number): Graph {
  const edges = new EdgeList();
  schedule.routes.forEach(({ firstCall, callCount }, routeIndex) => {
    for (let position = 0; position < callCount; position++) {
      const call = firstCall + position;
      if (schedule.canBoard[call]) {
        edges.add(schedule.callStops[call], routeIndex, position);
      }
    }
  });
  return buildGraph(stopCount, edges);
}
