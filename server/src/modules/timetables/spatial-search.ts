import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { computeDistanceM, type Point } from '../../common/geo.js';
import type { Timetable } from './timetable.js';

const METERS_PER_KM = 1000;

interface SpatialMatch {
  index: number;
  distanceM: number;
}

export function buildSpatialIndex(positions: Point[]): KDBush {
  const spatialIndex = new KDBush(positions.length);
  for (const { lat, lng } of positions) {
    spatialIndex.add(lng, lat);
  }
  return spatialIndex.finish();
}

/** Returns the indexes of `positions` within `radiusM` of `center`, nearest first. */
export function findWithinRadius(
  spatialIndex: KDBush,
  positions: Point[],
  center: Point,
  radiusM: number,
): SpatialMatch[] {
  const indexes = around(spatialIndex, center.lng, center.lat, Infinity, radiusM / METERS_PER_KM);
  return indexes.map((index) => ({ index, distanceM: computeDistanceM(center, positions[index]) }));
}

export function findNearbyPlatforms(
  timetable: Timetable,
  center: Point,
  radiusM: number,
): SpatialMatch[] {
  return findWithinRadius(timetable.platformSpatialIndex, timetable.platforms, center, radiusM);
}

/** Returns the stations with a platform within `radiusM`, nearest first, measured to that platform. */
export function findNearbyStations(
  timetable: Timetable,
  center: Point,
  radiusM: number,
): SpatialMatch[] {
  const matches = new Map<number, SpatialMatch>();
  for (const platformMatch of findNearbyPlatforms(timetable, center, radiusM)) {
    const index = timetable.platforms[platformMatch.index].stationIndex;
    if (!matches.has(index)) {
      matches.set(index, { index, distanceM: platformMatch.distanceM });
    }
  }
  return [...matches.values()];
}
