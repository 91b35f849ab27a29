import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';

import type { Coordinates } from '@/lib/geo';
import { usePositionStore } from '@/stores/position-store';
import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import { queryClient } from './query-client';
import type { NetworkId, Schemas } from './schemas';

const REFRESH_INTERVAL_MS = 30_000;
// Around a large hub, 50 vehicles can leave before the first one that the rider can reach.
const NEARBY_PAGE_SIZE = 100;

export type Departure = Schemas['Departure'];
export type DepartureStatus = Pick<Schemas['DepartureList'], 'source' | 'updatedAt' | 'isStale'>;

/** `origin` is the position that the walking times were measured from. */
type WithOrigin<Body> = Body & { origin: Coordinates | null };
export type DeparturePage = WithOrigin<Schemas['DepartureList']>;
export type DepartureDetail = WithOrigin<Schemas['DepartureDetail']>;
type DeparturePages = InfiniteData<DeparturePage>;
export type DeparturesQuery = UseInfiniteQueryResult<DeparturePages>;

export interface DepartureFilters {
  /** Empty keeps every mode. */
  modes: Schemas['Mode'][];
  isCatchableOnly: boolean;
}

export const NO_DEPARTURE_FILTERS: DepartureFilters = { modes: [], isCatchableOnly: false };
const CATCHABLE_FILTERS: DepartureFilters = { modes: [], isCatchableOnly: true };

export function hasDepartureFilters({ modes, isCatchableOnly }: DepartureFilters): boolean {
  return modes.length > 0 || isCatchableOnly;
}

// The position is read at each fetch and stays out of the query keys: a rider who walks, or who
// starts the app in a tunnel, keeps the same cached list.
function getOrigin(): Coordinates | null {
  const { position } = usePositionStore.getState();
  return position && { lat: position.lat, lng: position.lng };
}

async function fetchDeparturePage(
  network: NetworkId,
  stopId: string | undefined,
  { modes, isCatchableOnly }: DepartureFilters,
  cursor: string | null,
): Promise<DeparturePage> {
  const origin = getOrigin();
  const query = {
    network,
    stopId,
    ...origin,
    modes: modes.length > 0 ? modes.join() : undefined,
    catchableOnly: isCatchableOnly ? 'true' : undefined,
    limit: stopId === undefined && !isCatchableOnly ? NEARBY_PAGE_SIZE : undefined,
    cursor: cursor ?? undefined,
  };
  const list = await callApi((client) => client.GET('/departures', { params: { query } }));
  return { ...list, origin };
}

interface DeparturesOptions {
  /** Without it, the departures are those around the rider's position. */
  stopId?: string;
  filters?: DepartureFilters;
  /** While false, the cached list is returned and nothing is fetched. */
  isEnabled?: boolean;
  refreshIntervalMs?: number;
}

export function useDepartures({
  stopId,
  filters = NO_DEPARTURE_FILTERS,
  isEnabled = true,
  refreshIntervalMs = REFRESH_INTERVAL_MS,
}: DeparturesOptions): DeparturesQuery {
  const network = useNetworkId();
  const hasPosition = usePositionStore((state) => state.position !== null);
  return useInfiniteQuery({
    queryKey: ['departures', network, stopId ?? null, filters],
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      fetchDeparturePage(network, stopId, filters, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled && (stopId !== undefined || hasPosition),
    refetchInterval: refreshIntervalMs,
    meta: { persist: filters.modes.length === 0, isPublic: true },
  });
}

/** The newest cached list of all modes, with or without the catchable filter. It never fetches. */
export function useCachedDepartures(stopId?: string): DeparturesQuery {
  const all = useDepartures({ stopId, isEnabled: false });
  const catchable = useDepartures({ stopId, filters: CATCHABLE_FILTERS, isEnabled: false });
  return catchable.dataUpdatedAt > all.dataUpdatedAt ? catchable : all;
}

/** Each refresh requests every cached page again, so the pages left behind by a scroll are dropped. */
export function dropLaterDeparturePages(networkId: NetworkId, stopId?: string): void {
  const queryKey = ['departures', networkId, stopId ?? null];
  for (const { queryKey: key } of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, error } = queryClient.getQueryState<DeparturePages>(key) ?? {};
    if (data && data.pages.length > 1 && !error) {
      const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
      queryClient.setQueryData(key, firstPage, { updatedAt: dataUpdatedAt });
    }
  }
}

function createDepartureQuery(departureKey: string): UseQueryOptions<DepartureDetail> {
  return {
    queryKey: ['departure', departureKey],
    queryFn: async () => {
      const origin = getOrigin();
      const params = { path: { departureKey }, query: { ...origin } };
      const detail = await callApi((client) =>
        client.GET('/departures/{departureKey}', { params }),
      );
      return { ...detail, origin };
    },
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { persist: true, isPublic: true },
  };
}

export function useDeparture(departureKey: string): UseQueryResult<DepartureDetail> {
  return useQuery(createDepartureQuery(departureKey));
}

export function useDepartureDetails(departureKeys: string[]): UseQueryResult<DepartureDetail>[] {
  return useQueries({ queries: departureKeys.map(createDepartureQuery) });
}
