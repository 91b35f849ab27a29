import { mirrorTime } from './mirror.js';
import { getTripDepartureSec, UNREACHED_SEC } from './network.js';
import type { Journey, Network, Ride, StopWalk } from './network.js';

const NO_ROUND = -1;
const NO_LABEL = -1;

/** What stays the same across the searches from one origin to one destination. */
export interface SearchSpace {
  network: Network;
  accessWalks: StopWalk[];
  egressWalks: StopWalk[];
  /** By stop: a duration that no journey to the destination can beat. */
  lowerBoundsSec: Int32Array;
  excludedLineIndexes: ReadonlySet<number>;
}

/** The two best times of each stop. */
export interface StopTimes {
  /** The earliest arrival on a vehicle: τ* in the paper. */
  arrivalsSec: Int32Array;
  /** The earliest time to board: τ of the previous round in the paper. */
  readyTimesSec: Int32Array;
}

export interface SearchLimits {
  departureSec: number;
  latestArrivalSec: number;
  maxRideCount: number;
  /** The result of a search in the other direction. Only stops that it reaches in time are used. */
  oppositeTimes?: StopTimes;
}

/** A ride to a stop, and how the rider gets to its first stop. */
interface Label extends Ride {
  previousLabelIndex: number;
  walkSec: number;
}

export class SearchState implements StopTimes {
  round = 0;
  /** Target pruning: only an arrival at the destination before this time is of use. */
  targetSec: number;
  hasMarkedStops = false;
  readonly arrivalsSec: Int32Array;
  readonly readyTimesSec: Int32Array;
  /** By stop: the duration of the walk that gives its ready time. */
  readonly walksSec: Int32Array;

  private readonly lowerBoundsSec: Int32Array;
  /** By stop: the last round that improved each of its two times. */
  private readonly arrivalRounds: Int8Array;
  private readonly readyRounds: Int8Array;
  /** By stop, as indexes in `labels`: the ride that arrives, and the ride before the walk there. */
  private readonly arrivalLabelIndexes: Int32Array;
  private readonly readyLabelIndexes: Int32Array;
  private readonly labels: Label[] = [];

  constructor(
    readonly space: SearchSpace,
    limits: SearchLimits,
  ) {
    const stopCount = space.network.stopStations.length;
    this.targetSec = limits.latestArrivalSec + 1;
    this.lowerBoundsSec = space.lowerBoundsSec;
    this.arrivalsSec = createInitialTimes(stopCount, limits.oppositeTimes?.readyTimesSec);
    this.readyTimesSec = createInitialTimes(stopCount, limits.oppositeTimes?.arrivalsSec);
    this.walksSec = new Int32Array(stopCount);
    this.arrivalRounds = new Int8Array(stopCount).fill(NO_ROUND);
    this.readyRounds = new Int8Array(stopCount).fill(NO_ROUND);
    this.arrivalLabelIndexes = new Int32Array(stopCount).fill(NO_LABEL);
    this.readyLabelIndexes = new Int32Array(stopCount);
  }

  canImproveTarget(stop: number, timeSec: number): boolean {
    return timeSec + this.lowerBoundsSec[stop] < this.targetSec;
  }

  isReachedInThisRound(stop: number): boolean {
    return this.arrivalRounds[stop] === this.round;
  }

  isMarkedByPreviousRound(stop: number): boolean {
    return this.readyRounds[stop] === this.round - 1;
  }

  recordArrival(stop: number, arrivalSec: number, ride: Ride, boardStop: number): void {
    this.arrivalsSec[stop] = arrivalSec;
    this.arrivalRounds[stop] = this.round;
    this.arrivalLabelIndexes[stop] = this.labels.length;
    this.labels.push({
      routeIndex: ride.routeIndex,
      trip: ride.trip,
      boardPosition: ride.boardPosition,
      alightPosition: ride.alightPosition,
      previousLabelIndex: this.readyLabelIndexes[boardStop],
      walkSec: this.walksSec[boardStop],
    });
  }

  /** Marks `stop` if the walk improves its ready time. In round 0, `fromStop` has no label yet. */
  relaxWalk(fromStop: number, startSec: number, stop: number, walkSec: number): void {
    const readySec = startSec + walkSec;
    if (readySec >= this.readyTimesSec[stop] || !this.canImproveTarget(stop, readySec)) {
      return;
    }
    this.hasMarkedStops = true;
    this.readyRounds[stop] = this.round;
    this.readyTimesSec[stop] = readySec;
    this.walksSec[stop] = walkSec;
    this.readyLabelIndexes[stop] = this.arrivalLabelIndexes[fromStop];
  }

  /** Follows the labels back from the stop at which `egressWalk` starts. */
  traceJourney(egressWalk: StopWalk): Journey {
    const rides: Label[] = [];
    let labelIndex = this.arrivalLabelIndexes[egressWalk.stop];
    for (; labelIndex !== NO_LABEL; labelIndex = rides[0].previousLabelIndex) {
      rides.unshift(this.labels[labelIndex]);
    }
    const [{ trip, boardPosition, walkSec }] = rides;
    return {
      departureSec: getTripDepartureSec(this.space.network, trip, boardPosition) - walkSec,
      arrivalSec: this.arrivalsSec[egressWalk.stop] + egressWalk.durationSec,
      rides,
      walksSec: [...rides.map((ride) => ride.walkSec), egressWalk.durationSec],
    };
  }
}

/** A time is recorded only if it is lower than the initial one. */
function createInitialTimes(stopCount: number, oppositeTimesSec?: Int32Array): Int32Array {
  const timesSec = new Int32Array(stopCount);
  if (!oppositeTimesSec) {
    return timesSec.fill(UNREACHED_SEC);
  }
  for (let stop = 0; stop < stopCount; stop++) {
    timesSec[stop] = mirrorTime(oppositeTimesSec[stop]) + 1;
  }
  return timesSec;
}
