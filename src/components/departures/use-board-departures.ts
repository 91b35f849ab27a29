import { useIsFocused } from 'expo-router';

import { useCachedDepartures, useDepartures } from '@/api/departures';
import type { Departure, DepartureFilters, DeparturePage, DeparturesQuery } from '@/api/departures';

import { getDepartureTiming } from './departure-timing';
import { useWalkingTimes } from './use-walking-times';

interface BoardDepartures {
  query: DeparturesQuery;
  /** The query whose data is on screen: `query`, or a cached one until `query` has data. */
  shownQuery: DeparturesQuery;
  departures: Departure[];
  firstDeparture: Departure | null;
  refetch: () => void;
}

/** A departure that slips between two page requests comes back in the later page. */
function listUniqueDepartures(pages: DeparturePage[]): Departure[] {
  const departures = pages.flatMap(({ items }) => items);
  return [...new Map(departures.map((item) => [item.departureKey, item])).values()];
}

function isListed(departure: Departure, filters: DepartureFilters, now: Date): boolean {
  const { hasDeparted, isCatchable } = getDepartureTiming(departure, now);
  const hasMode = filters.modes.length === 0 || filters.modes.includes(departure.line.mode);
  return !hasDeparted && hasMode && !(filters.isCatchableOnly && isCatchable === false);
}

/** A filter applies to the cached rows at once, offline too, while the server's list loads. */
export function useBoardDepartures(
  stopId: string | undefined,
  filters: DepartureFilters,
  now: Date,
): BoardDepartures {
  const query = useDepartures({ stopId, filters, isEnabled: useIsFocused() });
  const cachedQuery = useCachedDepartures(stopId);
  const shownQuery = query.data ? query : cachedQuery;
  const pages = shownQuery.data?.pages ?? [];
  const firstPage = pages.at(0);

  function refetch(): void {
    if (query.isEnabled) {
      void query.refetch();
    }
  }

  const applyWalkingTime = useWalkingTimes(firstPage?.origin, refetch);
  return {
    query,
    shownQuery,
    departures: listUniqueDepartures(pages)
      .map(applyWalkingTime)
      .filter((departure) => isListed(departure, filters, now)),
    firstDeparture: firstPage?.firstDeparture ? applyWalkingTime(firstPage.firstDeparture) : null,
    refetch,
  };
}
