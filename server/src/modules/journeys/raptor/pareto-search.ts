import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { mirrorJourney, mirrorTime } from './mirror.js';
import { UNREACHED_SEC, type Journey } from './network.js';
import { runRounds, type SearchResult } from './rounds.js';
import type { SearchSpace, StopTimes } from './search-state.js';

const MAX_RIDE_COUNT = 6;

/**
 * Lower bounds prune only against an arrival limit, so a search starts with a tight limit and
 * widens it when nothing arrives in time. These values affect the speed, never the arrival.
 */
const DURATION_ESTIMATES = [
  { lowerBoundFactor: 2.2, marginSec: 40 * secondsInMinute },
  { lowerBoundFactor: 3, marginSec: 2 * secondsInHour },
];

/** The same origin and destination, seen from both directions of time. */
export interface SearchSpaces {
  main: SearchSpace;
  opposite: SearchSpace;
}

export interface ParetoQuery {
  departureSec: number;
  latestArrivalSec: number;
  /** How long after the fastest journey one with fewer rides may arrive. */
  slackSec: number;
}

/** Returns the best journey for each useful number of rides, the fastest first. */
export function findParetoJourneys(spaces: SearchSpaces, query: ParetoQuery): Journey[] {
  const { departureSec, slackSec } = query;
  const searchUntil = (limitSec: number): SearchResult => {
    const latestArrivalSec = Math.min(limitSec, query.latestArrivalSec);
    return runRounds(spaces.main, { departureSec, latestArrivalSec, maxRideCount: MAX_RIDE_COUNT });
  };

  for (const limitSec of listArrivalLimits(spaces.main, query)) {
    const result = searchUntil(limitSec);
    if (result.journeys.length === 0) {
      continue;
    }
    const usefulLimitSec = result.journeys[0].arrivalSec + slackSec;
    const { journeys, stopTimes } =
      usefulLimitSec <= limitSec ? result : searchUntil(usefulLimitSec);
    return journeys
      .filter((journey) => journey.arrivalSec <= usefulLimitSec)
      .map((journey) => postponeDeparture(spaces.opposite, journey, stopTimes));
  }
  return [];
}

function listArrivalLimits(space: SearchSpace, query: ParetoQuery): number[] {
  const lowerBoundSec = space.accessWalks.reduce(
    (minSec, { stop, durationSec }) => Math.min(minSec, durationSec + space.lowerBoundsSec[stop]),
    UNREACHED_SEC,
  );
  const estimatesSec = DURATION_ESTIMATES.map(
    ({ lowerBoundFactor, marginSec }) =>
      query.departureSec +
      query.slackSec +
      Math.round(lowerBoundSec * lowerBoundFactor + marginSec),
  );
  const limitsSec = estimatesSec.filter((limitSec) => limitSec < query.latestArrivalSec);
  return [...limitsSec, query.latestArrivalSec];
}

/**
 * RAPTOR boards the first vehicle, even if the rider then waits at a transfer. A search back from
 * the arrival finds the latest departure with the same arrival and no more rides.
 */
function postponeDeparture(space: SearchSpace, journey: Journey, stopTimes: StopTimes): Journey {
  const { journeys } = runRounds(space, {
    departureSec: mirrorTime(journey.arrivalSec),
    latestArrivalSec: mirrorTime(journey.departureSec),
    maxRideCount: journey.rides.length,
    oppositeTimes: stopTimes,
  });
  // The mirror of `journey` satisfies these limits, so `journeys` is never empty.
  return mirrorJourney(space.network, journeys[0]);
}
