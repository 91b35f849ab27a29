import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import type { Schemas } from './schemas';

const REFRESH_INTERVAL_MS = 60_000;

export type TrafficMessage = Schemas['TrafficMessage'];

/** The current network's official messages: current before upcoming, most severe first. */
export function useTrafficMessages(): UseQueryResult<Schemas['TrafficMessageList']> {
  const network = useNetworkId();
  return useQuery({
    queryKey: ['traffic-messages', network],
    queryFn: () =>
      callApi((client) => client.GET('/traffic-messages', { params: { query: { network } } })),
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { persist: true, isPublic: true },
  });
}

/** A message with no line is about the whole network. */
export function selectLineMessages(messages: TrafficMessage[], lineId: string): TrafficMessage[] {
  return messages.filter(({ lineIds }) => lineIds.length === 0 || lineIds.includes(lineId));
}
