import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns';

import type { Bounds, Coordinates } from '@/lib/geo';
import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import { TIMETABLE_STALE_TIME_MS } from './query-client';
import type { paths } from './schema.generated';
import type { Stop } from './schemas';

// About 10 m, so that GPS jitter sends no new request.
const POSITION_DECIMAL_COUNT = 4;
const STOPS_GC_TIME_MS = minutesToMilliseconds(10);

type StopsArea = Omit<paths['/stops']['get']['parameters']['query'], 'network'>;

function useStops(area: StopsArea | null): UseQueryResult<Stop[]> {
  const network = useNetworkId();
  const query = area && { network, ...area };
  return useQuery({
    queryKey: ['stops', query],
    queryFn: query
      ? async () => (await callApi((client) => client.GET('/stops', { params: { query } }))).items
      : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
    staleTime: TIMETABLE_STALE_TIME_MS,
    gcTime: STOPS_GC_TIME_MS,
    meta: { isPublic: true },
  });
}

/** Nearest first. The query is disabled while `center` is null. */
export function useNearbyStops(
  center: Coordinates | null,
  radiusM: number,
): UseQueryResult<Stop[]> {
  return useStops(
    center && {
      lat: Number(center.lat.toFixed(POSITION_DECIMAL_COUNT)),
      lng: Number(center.lng.toFixed(POSITION_DECIMAL_COUNT)),
      radiusM,
    },
  );
}

/** Largest first. The query is disabled while `bounds` is null. */
export function useStopsInBounds(bounds: Bounds | null): UseQueryResult<Stop[]> {
  return useStops(
    bounds && { bbox: [bounds.west, bounds.south, bounds.east, bounds.north].join() },
  );
}

export function useStop(id: string): UseQueryResult<Stop> {
  return useQuery({
    queryKey: ['stop', id],
    queryFn: () => callApi((client) => client.GET('/stops/{id}', { params: { path: { id } } })),
    staleTime: TIMETABLE_STALE_TIME_MS,
    meta: { persist: true, isPublic: true },
  });
}
