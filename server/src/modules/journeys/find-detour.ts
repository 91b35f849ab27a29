import type { Report } from '../reports/report-schemas.js';
import { listDisruptedLineIndexes } from './disruptions.js';
import type { JourneySearch } from './journey-search.js';
import type { Journey } from './raptor/network.js';
import { findJourneys } from './raptor/router.js';

const MAX_SEARCH_COUNT = 3;

export interface Detour {
  journey: Journey;
  avoidedLineIndexes: Set<number>;
}

/**
 * Returns the best journey without the disrupted lines of `bestJourney`, if it has any. When that
 * one meets another disruption, its line is avoided too, as long as some journey remains.
 */
export async function findDetour(
  { network, routerQuery }: JourneySearch,
  bestJourney: Journey,
  reports: Report[],
): Promise<Detour | undefined> {
  let detour: Detour | undefined;
  for (let searchIndex = 0; searchIndex < MAX_SEARCH_COUNT; searchIndex++) {
    const lineIndexes = listDisruptedLineIndexes(network, detour?.journey ?? bestJourney, reports);
    if (lineIndexes.length === 0) {
      break;
    }
    const avoidedLineIndexes = new Set([...(detour?.avoidedLineIndexes ?? []), ...lineIndexes]);
    const journeys = await findJourneys(network, {
      ...routerQuery,
      excludedLineIndexes: new Set([...routerQuery.excludedLineIndexes, ...avoidedLineIndexes]),
      optionCount: 1,
    });
    if (journeys.length === 0) {
      break;
    }
    detour = { journey: journeys[0], avoidedLineIndexes };
  }
  return detour;
}
