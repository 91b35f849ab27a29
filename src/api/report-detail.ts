import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Coordinates } from '@/lib/geo';
import { useNetworkId } from '@/stores/preferences-store';

import { useBlockedReportIds } from './blocks';
import { callApi } from './client';
import { queryClient } from './query-client';
import { removeLiveReport, storeLiveReport } from './reports';
import type { Report, Schemas } from './schemas';

export type ReportDetail = Schemas['ReportDetail'];
export type NewReport = Schemas['NewReport'];

/** The stream announces changes to the current network's active reports; this covers the rest. */
export const DETAIL_REFETCH_INTERVAL_MS = 10_000;
export const MAX_LINE_COUNT = 10;

/** Refetches the report and its thread. */
export function invalidateReport(reportId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['report', reportId] });
}

function invalidateMyReports(): void {
  void queryClient.invalidateQueries({ queryKey: ['my-reports'] });
}

async function storeReport(detail: ReportDetail): Promise<void> {
  const queryKey = ['report', detail.id, 'detail'];
  // A read that started before the change must not overwrite its result.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, detail);
  storeLiveReport(detail);
  invalidateMyReports();
}

export function useReportDetail(id: string): UseQueryResult<ReportDetail> {
  return useQuery({
    queryKey: ['report', id, 'detail'],
    queryFn: () => callApi((client) => client.GET('/reports/{id}', { params: { path: { id } } })),
    refetchInterval: DETAIL_REFETCH_INTERVAL_MS,
    staleTime: 0,
  });
}

/** The reports that the rider could thank instead of sending one, newest first. */
export function useSimilarReports(
  position: Coordinates | null,
  lineIds: string[],
): UseQueryResult<Report[]> {
  const network = useNetworkId();
  const blockedIds = useBlockedReportIds();
  const query = position && {
    network,
    lineIds: lineIds.slice(0, MAX_LINE_COUNT).join(),
    lat: position.lat,
    lng: position.lng,
  };
  return useQuery({
    queryKey: ['similar-reports', query],
    queryFn:
      query && lineIds.length > 0
        ? async () =>
            (await callApi((client) => client.GET('/similar-reports', { params: { query } }))).items
        : skipToken,
    select: (reports) => reports.filter(({ id }) => !blockedIds.has(id)),
    gcTime: 0,
  });
}

export async function sendReport(body: NewReport): Promise<ReportDetail> {
  const detail = await callApi((client) => client.POST('/reports', { body }));
  await storeReport(detail);
  return detail;
}

export function useThankReport(): UseMutationResult<ReportDetail, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((client) => client.POST('/reports/{id}/thank', { params: { path: { id } } })),
    onSuccess: storeReport,
  });
}

export function useVoteResolved(): UseMutationResult<ReportDetail, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((client) =>
        client.POST('/reports/{id}/resolution-votes', { params: { path: { id } } }),
      ),
    onSuccess: storeReport,
  });
}

export function useUpdateNote(id: string): UseMutationResult<ReportDetail, Error, string> {
  return useMutation({
    mutationFn: (note) =>
      callApi((client) =>
        client.PATCH('/reports/{id}', { params: { path: { id } }, body: { note } }),
      ),
    onSuccess: storeReport,
  });
}

export function useDeleteReport({
  id,
  networkId,
}: Pick<Report, 'id' | 'networkId'>): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      callApi((client) => client.DELETE('/reports/{id}', { params: { path: { id } } })),
    onSuccess: () => {
      removeLiveReport(networkId, id);
      invalidateMyReports();
    },
  });
}
