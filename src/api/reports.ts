import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { useNetworkId } from '@/stores/preferences-store';
import { useNow } from '@/stores/server-clock-store';

import { useBlockedReportIds } from './blocks';
import { callApi } from './client';
import { queryClient } from './query-client';
import type { NetworkId, Report, Schemas } from './schemas';

type ReportSnapshot = Schemas['ReportList'];
export type ReportChanges = Schemas['ReportChanges'];

function getQueryKey(networkId: NetworkId): string[] {
  return ['live-reports', networkId];
}

export function getCachedSnapshot(networkId: NetworkId): ReportSnapshot | undefined {
  return queryClient.getQueryData(getQueryKey(networkId));
}

async function fetchSnapshot(network: NetworkId): Promise<ReportSnapshot> {
  const versionBefore = getCachedSnapshot(network)?.version;
  const fetched = await callApi((client) =>
    client.GET('/reports', { params: { query: { network } } }),
  );
  // A stream event may have overtaken this response, and the stream will not repeat it.
  const cached = getCachedSnapshot(network);
  const isOvertaken =
    cached && cached.version !== versionBefore && cached.version > fetched.version;
  return isOvertaken ? cached : replaceEqualDeep(cached, fetched);
}

/** LiveReportsWatcher keeps this query current, so mounting a screen never refetches it. */
export function getLiveReportsQuery(
  networkId: NetworkId,
): Omit<UseQueryOptions<ReportSnapshot>, 'select'> {
  return {
    queryKey: getQueryKey(networkId),
    queryFn: () => fetchSnapshot(networkId),
    staleTime: Infinity,
    // The default compares by index, so one new report would copy, and re-render, all the others.
    structuralSharing: (previous, next) => (shallow(previous, next) ? previous : next),
    meta: { persist: true, isPublic: true },
  };
}

export function compareNewestFirst(left: Report, right: Report): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt);
}

function mergeReports(reports: Report[], upserted: Report[], removedIds: string[]): Report[] {
  const replacedIds = new Set([...removedIds, ...upserted.map(({ id }) => id)]);
  return [...upserted, ...reports.filter(({ id }) => !replacedIds.has(id))].sort(
    compareNewestFirst,
  );
}

export function applyReportChanges(networkId: NetworkId, changes: ReportChanges): void {
  const reports = changes.isSnapshot ? [] : (getCachedSnapshot(networkId)?.items ?? []);
  queryClient.setQueryData<ReportSnapshot>(getQueryKey(networkId), {
    version: changes.version,
    items: mergeReports(reports, changes.items, changes.removedIds),
  });
}

/** Changes the cached reports and keeps their version. With no change, it resets their age. */
export function updateLiveReports(
  networkId: NetworkId,
  upserted: Report[] = [],
  removedIds: string[] = [],
): void {
  queryClient.setQueryData<ReportSnapshot>(
    getQueryKey(networkId),
    (cached) => cached && { ...cached, items: mergeReports(cached.items, upserted, removedIds) },
  );
}

export function removeLiveReport(networkId: NetworkId, reportId: string): void {
  updateLiveReports(networkId, [], [reportId]);
}

/** Shows the result of the rider's own change without waiting for the stream. */
export function storeLiveReport(detail: Schemas['ReportDetail']): void {
  const { lat, lng } = detail;
  if (detail.status !== 'active' || lat === null || lng === null) {
    removeLiveReport(detail.networkId, detail.id);
    return;
  }
  // This cache survives a sign-out, so the fields that depend on the viewer stay out of it.
  const { id, networkId, type, lineIds, stopId, stopName, note, status } = detail;
  const { createdAt, expiresAt, thankCount, commentCount, flagCount, isResolved } = detail;
  const subject = { id, networkId, type, lineIds, stopId, stopName, lat, lng, note, status };
  const activity = { createdAt, expiresAt, thankCount, commentCount, flagCount, isResolved };
  updateLiveReports(networkId, [{ ...subject, ...activity }]);
}

/** The current network's active reports, newest first, without those of blocked authors. */
export function useLiveReports(): UseQueryResult<Report[]> {
  const networkId = useNetworkId();
  const nowMs = useNow().getTime();
  const blockedIds = useBlockedReportIds();
  return useQuery({
    ...getLiveReportsQuery(networkId),
    select: ({ items }) =>
      items.filter(({ id, expiresAt }) => Date.parse(expiresAt) > nowMs && !blockedIds.has(id)),
  });
}
