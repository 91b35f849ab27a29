import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns';

import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/geo';
import { useFavorites } from '@/stores/favorites-store';
import { usePositionStore } from '@/stores/position-store';
import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import { createLineDetailQuery } from './lines';
import { TIMETABLE_STALE_TIME_MS } from './query-client';
import type { Schemas, Stop } from './schemas';

const MAIN_STOPS_STALE_TIME_MS = hoursToMilliseconds(12);
const AREA_RADIUS_M = 2_000;
const MAX_AREA_OFFSET_M = 500;
// About 100 m: the saved centre is no finer than the area needs.
const CENTER_DECIMAL_COUNT = 3;
const META = { persist: true, isPublic: true, isEssential: true };

export type SavedStop = Pick<Stop, 'id' | 'name' | 'lat' | 'lng' | 'lineIds' | 'distanceM'>;

export interface SavedStopSet {
  stops: SavedStop[];
  /** On the device's clock. */
  updatedAtMs: number;
}

interface StopArea {
  center: Coordinates;
  stops: Stop[];
}

function useMainStops(): UseQueryResult<Stop[]> {
  const network = useNetworkId();
  return useQuery({
    queryKey: ['main-stops', network],
    queryFn: async () => {
      const params = { query: { network } };
      return (await callApi((client) => client.GET('/main-stops', { params }))).items;
    },
    staleTime: MAIN_STOPS_STALE_TIME_MS,
    meta: META,
  });
}

/** One cache entry for each network: a new area replaces the previous one only once it has loaded. */
export function useStopArea(): UseQueryResult<StopArea> {
  const network = useNetworkId();
  const position = usePositionStore((state) => state.position);
  return useQuery({
    queryKey: ['stop-area', network],
    queryFn: position
      ? async () => {
          const lat = Number(position.lat.toFixed(CENTER_DECIMAL_COUNT));
          const lng = Number(position.lng.toFixed(CENTER_DECIMAL_COUNT));
          const params = { query: { network, lat, lng, radiusM: AREA_RADIUS_M } };
          const { items } = await callApi((client) => client.GET('/stops', { params }));
          return { center: { lat, lng }, stops: items };
        }
      : skipToken,
    staleTime: TIMETABLE_STALE_TIME_MS,
    meta: META,
  });
}

export function hasLeftArea({ center }: StopArea, position: Coordinates): boolean {
  return computeDistanceM(center, position) > MAX_AREA_OFFSET_M;
}

function listLineStops(line: Schemas['LineDetail']): SavedStop[] {
  return line.stops.map(({ connectionLineIds, ...stop }) => ({
    ...stop,
    lineIds: [line.id, ...connectionLineIds],
  }));
}

/** The stops saved to the device: around the rider, the network's main ones, and favourite lines'. */
export function useSavedStopSets(): SavedStopSet[] {
  const area = useStopArea();
  const mainStops = useMainStops();
  const lineQueries = useQueries({ queries: useFavorites().lineIds.map(createLineDetailQuery) });
  return [
    { stops: area.data?.stops ?? [], updatedAtMs: area.dataUpdatedAt },
    { stops: mainStops.data ?? [], updatedAtMs: mainStops.dataUpdatedAt },
    ...lineQueries.map(({ data, dataUpdatedAt }) => ({
      stops: data ? listLineStops(data) : [],
      updatedAtMs: dataUpdatedAt,
    })),
  ];
}
