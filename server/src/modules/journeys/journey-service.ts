import type { CoreContext } from '../../context.js';
import { getDepartureSnapshot } from '../departures/departure-snapshot.js';
import { serializeDepartureStatus } from '../departures/serialize-departure.js';
import type { Report } from '../reports/report-schemas.js';
import { findDetour } from './find-detour.js';
import type { JourneyList, JourneyQuery, JourneyResponse } from './journey-schemas.js';
import { type JourneySearch, prepareSearch } from './journey-search.js';
import type { Journey } from './raptor/network.js';
import { findJourneys } from './raptor/router.js';
import { countClockMinutes, serializeJourney } from './serialize-journey.js';

export async function searchJourneys(
  context: CoreContext,
  query: JourneyQuery,
): Promise<JourneyList> {
  const snapshot = getDepartureSnapshot(context, query.network);
  const search = await prepareSearch(snapshot, query);
  const activeReports = await context.liveReports.listLastKnownActive(query.network);
  const reports = activeReports.map(({ report }) => report);
  return { items: await listOptions(search, reports), ...serializeDepartureStatus(snapshot) };
}

/** Returns the best option, then the way round its disruptions if there is one, then the others. */
export async function listOptions(
  search: JourneySearch,
  reports: Report[],
): Promise<JourneyResponse[]> {
  const { network, routerQuery } = search;
  const journeys = await findJourneys(network, routerQuery);
  if (journeys.length === 0) {
    return [];
  }

  const hasExclusions = routerQuery.excludedLineIndexes.size > 0;
  const baseline = hasExclusions ? await findBestOnAllLines(search) : journeys[0];
  const options = journeys.map((journey) => serializeJourney(search, journey));
  if (hasExclusions) {
    options[0].extraMin = countExtraMinutes(search, journeys[0], baseline);
  }
  const detour = await findDetour(search, journeys[0], reports);
  if (!detour) {
    return options;
  }

  const detourOption = {
    ...serializeJourney(search, detour.journey),
    avoidedLineIds: [...detour.avoidedLineIndexes].map(
      (index) => network.timetable.lines[index].id,
    ),
    extraMin: countExtraMinutes(search, detour.journey, baseline),
  };
  const [bestOption, ...otherOptions] = options;
  return [bestOption, detourOption, ...otherOptions.filter(({ id }) => id !== detourOption.id)];
}

/** Call only after a search with exclusions found a journey: this one then finds one too. */
async function findBestOnAllLines({ network, routerQuery }: JourneySearch): Promise<Journey> {
  const query = { ...routerQuery, excludedLineIndexes: new Set<number>(), optionCount: 1 };
  const [best] = await findJourneys(network, query);
  return best;
}

function countExtraMinutes(search: JourneySearch, journey: Journey, baseline: Journey): number {
  return search.routerQuery.isArriveBy
    ? countClockMinutes(journey.departureSec, baseline.departureSec)
    : countClockMinutes(baseline.arrivalSec, journey.arrivalSec);
}
