import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { computeLowerBounds } from './lower-bounds.js';
import { mirrorJourney, mirrorTime } from './mirror.js';
import type { BidirectionalNetwork, Journey, StopWalk } from './network.js';
import { selectOptions } from './options.js';
import { findParetoJourneys, type SearchSpaces } from './pareto-search.js';
import type { SearchSpace } from './search-state.js';

/** How far from the requested time a journey may end: a late evening reaches the next morning. */
export const SEARCH_HORIZON_SEC = 18 * secondsInHour;
const FEWER_RIDES_SLACK_SEC = 15 * secondsInMinute;
const NEXT_DEPARTURE_GAP_SEC = secondsInMinute;

type UnboundedSpace = Omit<SearchSpace, 'lowerBoundsSec'>;

export interface RouterQuery {
  accessWalks: StopWalk[];
  egressWalks: StopWalk[];
  /** The walk from the origin to the destination, if it is short enough to offer. */
  directWalkSec: number | undefined;
  /** The earliest departure, or the latest arrival if `isArriveBy`. */
  timeSec: number;
  isArriveBy: boolean;
  excludedLineIndexes: ReadonlySet<number>;
  /** Later departures are added until there are this many options. With 1, only the best is sought. */
  optionCount: number;
  /** Awaited before each search, so that the caller can run other work in between. */
  pause: () => Promise<void>;
}

/**
 * The router's entry point. Returns journeys of the forward network, best first: by earliest
 * arrival, or by latest departure if `query.isArriveBy`.
 */
export async function findJourneys(
  network: BidirectionalNetwork,
  query: RouterQuery,
): Promise<Journey[]> {
  const { accessWalks, egressWalks, excludedLineIndexes, timeSec } = query;
  const forward = { network: network.forward, accessWalks, egressWalks, excludedLineIndexes };
  const backward = {
    network: network.backward,
    accessWalks: egressWalks,
    egressWalks: accessWalks,
    excludedLineIndexes,
  };
  if (!query.isArriveBy) {
    return findOptions(createSearchSpaces(forward, backward), timeSec, query);
  }

  const options = await findOptions(
    createSearchSpaces(backward, forward),
    mirrorTime(timeSec),
    query,
  );
  return options.map((journey) => mirrorJourney(network.backward, journey));
}

/** The opposite search needs no lower bounds: the times of the main one confine it. */
function createSearchSpaces(main: UnboundedSpace, opposite: UnboundedSpace): SearchSpaces {
  const lowerBoundsSec = computeLowerBounds(main.network, main.egressWalks);
  return {
    main: { ...main, lowerBoundsSec },
    opposite: { ...opposite, lowerBoundsSec: new Int32Array(lowerBoundsSec.length) },
  };
}

/** Finds the fastest journey and those with fewer rides, then the fastest of each next departure. */
async function findOptions(
  spaces: SearchSpaces,
  startSec: number,
  { directWalkSec, optionCount, pause }: RouterQuery,
): Promise<Journey[]> {
  const walk = directWalkSec === undefined ? undefined : createWalk(startSec, directWalkSec);
  const latestArrivalSec = startSec + SEARCH_HORIZON_SEC;
  const candidates: Journey[] = [];
  let departureSec = startSec;

  for (let searchIndex = 0; searchIndex < optionCount; searchIndex++) {
    await pause();
    const slackSec = searchIndex === 0 && optionCount > 1 ? FEWER_RIDES_SLACK_SEC : 0;
    const journeys = findParetoJourneys(spaces, { departureSec, latestArrivalSec, slackSec });
    candidates.push(...journeys);
    if (journeys.length === 0 || selectOptions(candidates, walk).length >= optionCount) {
      break;
    }
    departureSec = journeys[0].departureSec + NEXT_DEPARTURE_GAP_SEC;
  }
  return selectOptions(candidates, walk).slice(0, optionCount);
}

function createWalk(departureSec: number, durationSec: number): Journey {
  const arrivalSec = departureSec + durationSec;
  return { departureSec, arrivalSec, rides: [], walksSec: [durationSec] };
}
