import { listRideLegs } from '@/api/journeys';
import type { Journey } from '@/api/journeys';

import { countDaysBetween } from './paris-clock';

export interface JourneyGroup {
  best: Journey;
  /** The same route at other times. */
  alternatives: Journey[];
}

/** Everything that an option's card says about its route, other than times. */
function getRouteKey(journey: Journey): string {
  const rides = listRideLegs(journey).map(({ lineId, from, to, disruptionSeverity }) => [
    lineId,
    from.stopId,
    to.stopId,
    disruptionSeverity,
  ]);
  return JSON.stringify([rides, journey.avoidedLineIds]);
}

/** Merges the options that take the same route on the same day. `journeys` is best first. */
export function groupJourneys(journeys: Journey[]): JourneyGroup[] {
  const groups: JourneyGroup[] = [];
  for (const journey of journeys) {
    const group = groups.find(
      ({ best }) =>
        getRouteKey(best) === getRouteKey(journey) &&
        countDaysBetween(best.departureAt, journey.departureAt) === 0,
    );
    if (group) {
      group.alternatives.push(journey);
    } else {
      groups.push({ best: journey, alternatives: [] });
    }
  }
  return groups;
}
