import { useSavedStopSets } from '@/api/saved-stops';
import type { SavedStop } from '@/api/saved-stops';
import { useNearbyStops } from '@/api/stops';
import type { Coordinates } from '@/lib/geo';

import { findSavedStops } from './find-saved-stops';

export interface StopsAround {
  stops: SavedStop[];
  stopsStatus: 'pending' | 'error' | 'success';
  /** When the stops were saved, on the device's clock. Null unless the request has failed. */
  stopsSavedAtMs: number | null;
}

/** The server's stops, nearest first; until they load, or if they cannot, the saved ones. */
export function useStopsAround(center: Coordinates | null, radiusM: number): StopsAround {
  const { data, status } = useNearbyStops(center, radiusM);
  const savedSets = useSavedStopSets();
  if (data !== undefined) {
    return { stops: data, stopsStatus: 'success', stopsSavedAtMs: null };
  }
  const saved = center && findSavedStops(savedSets, center, radiusM);
  if (saved === null || saved.stops.length === 0) {
    return { stops: [], stopsStatus: status, stopsSavedAtMs: null };
  }
  const stopsSavedAtMs = status === 'error' ? saved.updatedAtMs : null;
  return { stops: saved.stops, stopsStatus: 'success', stopsSavedAtMs };
}
