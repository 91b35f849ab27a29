import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { getItem } from './collections.js';
import type { Timetable } from './timetable.js';

const METERS_PER_KM = 1000;

interface Position {
  lat: number;
  lng: number;
}

export interface SpatialMatch {
  index: number;
  distanceM: number;
}

export function buildSpatialIndex(positions: Position[]): KDBush {
  const spatialIndex = new KDBush(positions.length);
  for (const { lat, lng } of positions) spatialIndex.add(lng, lat);
  return spatialIndex.finish();
}

/** Returns the indexes of `positions` within `radiusM` of `center`, nearest first. */
export function findWithinRadius(
  spatialIndex: KDBush,
  positions: Position[],
  center: Position,
  radiusM: number,
): SpatialMatch[] {
  const indexes = around(spatialIndex, center.lng, center.lat, Infinity, radiusM / METERS_PER_KM);
  return indexes.map((index) => {
    const { lat, lng } = getItem(positions, index);
    return { index, distanceM: distance(center.lng, center.lat, lng, lat) * METERS_PER_KM };
  });
}

export function findNearbyPlatforms(
  timetable: Timetable,
  center: Position,
  radiusM: number,
): SpatialMatch[] {
  return findWithinRadius(timetable.platformSpatialIndex, timetable.platforms, center, radiusM);
}

/** Returns the stations with a platform within `radiusM`, nearest first, measured to that platform. */
export function findNearbyStations(
  timetable: Timetable,
  center: Position,
  radiusM: number,
): SpatialMatch[] {
  const matches = new Map<number, SpatialMatch>();
  for (const platformMatch of findNearbyPlatforms(timetable, center, radiusM)) {
    const index = getItem(timetable.platforms, platformMatch.index).stationIndex;
    if (!matches.has(index)) matches.set(index, { index, distanceM: platformMatch.distanceM });
  }
  return [...matches.values()];
}
