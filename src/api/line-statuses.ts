import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import type { Schemas } from './schemas';

// Official messages have no stream, so they reach the statuses at this interval.
export const STATUS_REFRESH_INTERVAL_MS = 60_000;

export type LineStatus = Schemas['LineStatus'];
export type StatusLevel = LineStatus['status'];

/** Worst first. */
export const STATUS_LEVELS: StatusLevel[] = ['severe', 'disrupted', 'no_reports'];

/**
 * The disrupted and severe lines of the current network; any other line is `no_reports`.
 * LineStatusWatcher keeps this query current.
 */
export function useLineStatuses(): UseQueryResult<LineStatus[]> {
  const network = useNetworkId();
  return useQuery({
    queryKey: ['line-statuses', network],
    queryFn: async () => {
      const params = { query: { network, disruptedOnly: 'true' } };
      return (await callApi((client) => client.GET('/line-statuses', { params }))).items;
    },
    staleTime: STATUS_REFRESH_INTERVAL_MS,
    meta: { persist: true, isPublic: true, isEssential: true },
  });
}

/** Indexes `statuses` and returns a function that gives the status of any line. */
export function createStatusLookup(statuses: LineStatus[]): (lineId: string) => LineStatus {
  const statusesByLineId = new Map(statuses.map((status) => [status.lineId, status]));
  return (lineId) =>
    statusesByLineId.get(lineId) ?? {
      lineId,
      status: 'no_reports',
      activeReportCount: 0,
      hasOfficialMessage: false,
    };
}
