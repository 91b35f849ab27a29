import { useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import { TIMETABLE_STALE_TIME_MS } from './query-client';
import type { Line, NetworkId, Schemas } from './schemas';

const NO_LINES: Line[] = [];

// Every row of a list looks lines up, so the index of up to 2,000 lines is built once and shared.
const lineIndexes = new WeakMap<Line[], ReadonlyMap<string, Line>>();

function getLineIndex(lines: Line[]): ReadonlyMap<string, Line> {
  const index = lineIndexes.get(lines) ?? new Map(lines.map((line) => [line.id, line]));
  lineIndexes.set(lines, index);
  return index;
}

function useNetworkIdOrCurrent(networkId: NetworkId | undefined): NetworkId {
  const currentNetworkId = useNetworkId();
  return networkId ?? currentNetworkId;
}

/** Sorted by mode and short name. In this file, `networkId` defaults to the current network. */
export function useLines(networkId?: NetworkId): UseQueryResult<Line[]> {
  const network = useNetworkIdOrCurrent(networkId);
  return useQuery({
    queryKey: ['lines', network],
    queryFn: async () =>
      (await callApi((client) => client.GET('/lines', { params: { query: { network } } }))).items,
    staleTime: TIMETABLE_STALE_TIME_MS,
    meta: { persist: true, isPublic: true, isEssential: true },
  });
}

/** Empty until the lines have loaded. */
export function useLinesById(networkId?: NetworkId): ReadonlyMap<string, Line> {
  return getLineIndex(useLines(networkId).data ?? NO_LINES);
}

/** The lines with these ids, in the same order, without those that are unknown. */
export function useLinesWithIds(lineIds: readonly string[], networkId?: NetworkId): Line[] {
  const linesById = useLinesById(networkId);
  return lineIds.flatMap((lineId) => linesById.get(lineId) ?? []);
}

export function createLineDetailQuery(id: string): UseQueryOptions<Schemas['LineDetail']> {
  return {
    queryKey: ['line', id],
    queryFn: () => callApi((client) => client.GET('/lines/{id}', { params: { path: { id } } })),
    staleTime: TIMETABLE_STALE_TIME_MS,
    meta: { persist: true, isPublic: true },
  };
}

export function useLineDetail(id: string): UseQueryResult<Schemas['LineDetail']> {
  return useQuery(createLineDetailQuery(id));
}

export function useLineGeometries(
  networkId?: NetworkId,
): UseQueryResult<Schemas['LineGeometry'][]> {
  const network = useNetworkIdOrCurrent(networkId);
  return useQuery({
    queryKey: ['line-geometries', network],
    queryFn: async () => {
      const params = { query: { network } };
      return (await callApi((client) => client.GET('/line-geometries', { params }))).items;
    },
    staleTime: TIMETABLE_STALE_TIME_MS,
    meta: { persist: true, isPublic: true, isEssential: true },
  });
}
