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
  // The way round a disrupted best option stays right under it, above that option's later times.
  const [firstJourney, secondJourney] = journeys;
  const hasDetour =
    (secondJourney?.avoidedLineIds.length ?? 0) > (firstJourney?.avoidedLineIds.length ?? 0);
  for (const journey of journeys) {
    const group = groups
      .slice(hasDetour ? 1 : 0)
      .find(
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
