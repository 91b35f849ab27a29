import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns';

import type { Coordinates } from '@/lib/geo';
import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import type { Schemas } from './schemas';

export const MAX_QUERY_LENGTH = 100;
const CACHE_TIME_MS = minutesToMilliseconds(5);
/** About 1 km: enough to rank namesakes, and stable while the rider walks. */
const ORIGIN_DECIMAL_COUNT = 2;

export type Location = Schemas['Location'];
export type StopLocation = Schemas['StopLocation'];
export type AddressLocation = Schemas['AddressLocation'];
export type PositionLocation = Coordinates & { kind: 'position'; name: string };
export type PickedLocation = StopLocation | AddressLocation | PositionLocation;

/** Keeps the previous results while the next ones load. Disabled when `text` is empty. */
export function useLocations(
  text: string,
  kinds: Location['kind'][],
  origin: Coordinates | null,
): UseQueryResult<Location[]> {
  const query = {
    network: useNetworkId(),
    q: text,
    kinds: kinds.join(','),
    ...(origin && {
      lat: Number(origin.lat.toFixed(ORIGIN_DECIMAL_COUNT)),
      lng: Number(origin.lng.toFixed(ORIGIN_DECIMAL_COUNT)),
    }),
  };
  return useQuery({
    queryKey: ['locations', query],
    queryFn: async () =>
      (await callApi((client) => client.GET('/locations', { params: { query } }))).items,
    enabled: text !== '',
    placeholderData: text === '' ? undefined : keepPreviousData,
    staleTime: CACHE_TIME_MS,
    gcTime: CACHE_TIME_MS,
    meta: { isPublic: true },
  });
}
