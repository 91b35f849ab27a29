import { secondsInMinute } from 'date-fns/constants';

import type { Journey } from './network.js';

/** A walk up to this long is an option even when a ride arrives earlier. */
const SHORT_WALK_SEC = 20 * secondsInMinute;

function getDurationSec(journey: Journey): number {
  return journey.arrivalSec - journey.departureSec;
}

function isAtLeastAsGood(first: Journey, second: Journey): boolean {
  return (
    first.departureSec >= second.departureSec &&
    first.arrivalSec <= second.arrivalSec &&
    first.rides.length <= second.rides.length
  );
}

function compareJourneys(first: Journey, second: Journey): number {
  return (
    first.arrivalSec - second.arrivalSec ||
    first.rides.length - second.rides.length ||
    second.departureSec - first.departureSec
  );
}

/** Returns the journeys worth offering, earliest arrival first, with no dominated or equal one. */
export function selectOptions(transitJourneys: Journey[], walk: Journey | undefined): Journey[] {
  const options: Journey[] = [];
  for (const journey of transitJourneys.toSorted(compareJourneys)) {
    // A walk can start at any time, so it dominates every journey that lasts as long.
    const isSlowerThanWalk = walk && getDurationSec(journey) >= getDurationSec(walk);
    const isDominated = options.some((option) => isAtLeastAsGood(option, journey));
    if (!isSlowerThanWalk && !isDominated) {
      options.push(journey);
    }
  }
  if (!walk) {
    return options;
  }

  const isWalkFastest = options.every((option) => walk.arrivalSec <= option.arrivalSec);
  const isWalkUseful = isWalkFastest || getDurationSec(walk) <= SHORT_WALK_SEC;
  return isWalkUseful ? [...options, walk].sort(compareJourneys) : options;
}
