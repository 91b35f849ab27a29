import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import { TIMETABLE_STALE_TIME_MS } from './query-client';
import type { Network } from './schemas';

const networksQuery = queryOptions({
  queryKey: ['networks'],
  queryFn: async () => (await callApi((client) => client.GET('/networks'))).items,
  staleTime: TIMETABLE_STALE_TIME_MS,
  meta: { persist: true, isPublic: true, isEssential: true },
});

export function useNetworks(): UseQueryResult<Network[]> {
  return useQuery(networksQuery);
}

/** Undefined until the list of networks has loaded. */
export function useCurrentNetwork(): Network | undefined {
  const networkId = useNetworkId();
  return useNetworks().data?.find(({ id }) => id === networkId);
}
