import type { SavedStop, SavedStopSet } from '@/api/saved-stops';
import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/geo';

/** The stops within `radiusM`, nearest first, with the age of the oldest one. The first set wins. */
export function findSavedStops(
  sets: SavedStopSet[],
  center: Coordinates,
  radiusM: number,
): SavedStopSet {
  const stopsById = new Map<string, SavedStop & { distanceM: number }>();
  let updatedAtMs = Infinity;
  for (const set of sets) {
    for (const stop of set.stops) {
      const distanceM = Math.round(computeDistanceM(center, stop));
      if (distanceM <= radiusM && !stopsById.has(stop.id)) {
        stopsById.set(stop.id, { ...stop, distanceM });
        updatedAtMs = Math.min(updatedAtMs, set.updatedAtMs);
      }
    }
  }
  const stops = [...stopsById.values()].sort((left, right) => left.distanceM - right.distanceM);
  return { stops, updatedAtMs };
}
