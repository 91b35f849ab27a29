import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { mirrorJourney, mirrorTime } from './mirror.js';
import { UNREACHED_SEC, type Journey } from './network.js';
import { runRounds, type SearchSpace } from './rounds.js';

const MAX_RIDE_COUNT = 6;

/**
 * Lower bounds prune only against an arrival limit, so a search starts with a tight limit and
 * widens it when nothing arrives in time. These values affect speed, never the result.
 */
const DURATION_ESTIMATES = [
  { lowerBoundFactor: 1.5, marginSec: 20 * secondsInMinute },
  { lowerBoundFactor: 2, marginSec: 1.5 * secondsInHour },
];

export interface ParetoQuery {
  departureSec: number;
  latestArrivalSec: number;
  /** How long after the fastest journey one with fewer rides may arrive. */
  slackSec: number;
}

/** Returns the earliest arrival for each useful number of rides, the fastest first. */
export function findParetoJourneys(space: SearchSpace, query: ParetoQuery): Journey[] {
  const { departureSec, slackSec } = query;
  const searchUntil = (limitSec: number): Journey[] => {
    const latestArrivalSec = Math.min(limitSec, query.latestArrivalSec);
    const limits = { departureSec, latestArrivalSec, maxRideCount: MAX_RIDE_COUNT };
    return runRounds(space, limits).reverse();
  };

  for (const limitSec of listArrivalLimits(space, query)) {
    const journeys = searchUntil(limitSec);
    if (journeys.length === 0) continue;
    const usefulLimitSec = journeys[0].arrivalSec + slackSec;
    return usefulLimitSec <= limitSec
      ? journeys.filter((journey) => journey.arrivalSec <= usefulLimitSec)
      : searchUntil(usefulLimitSec);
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
      query.departureSec + query.slackSec + Math.round(lowerBoundSec * lowerBoundFactor + marginSec),
  );
  const limitsSec = estimatesSec.filter((limitSec) => limitSec < query.latestArrivalSec);
  return [...limitsSec, query.latestArrivalSec];
}

/**
 * RAPTOR boards the first vehicle, even if the rider then waits at a transfer. A search back from
 * the arrival finds the latest departure with the same arrival and no more rides.
 */
export function postponeDeparture(oppositeSpace: SearchSpace, journey: Journey): Journey {
  const mirroredJourneys = runRounds(oppositeSpace, {
    departureSec: mirrorTime(journey.arrivalSec),
    latestArrivalSec: mirrorTime(journey.departureSec),
    maxRideCount: journey.rides.length,
  });
  // The mirror of `journey` satisfies these limits, so the result is never empty.
  return mirrorJourney(oppositeSpace.network, mirroredJourneys[mirroredJourneys.length - 1]);
}
