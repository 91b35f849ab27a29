import type { Timetable } from '../timetables/timetable.js';

/** A position at which the trips of a pattern take passengers on. */
export interface BoardingPoint {
  patternIndex: number;
  position: number;
  lineIndex: number;
  stationIndex: number;
  /** The range, over the pattern's trips, of the time from the trip's start to this departure. */
  minOffsetSec: number;
  maxOffsetSec: number;
}

/** By platform index, filled on first use. */
const pointCaches = new WeakMap<Timetable, Map<number, BoardingPoint[]>>();

function createBoardingPoint(
  { patterns, platforms, trips, profiles }: Timetable,
  patternIndex: number,
  position: number,
): BoardingPoint {
  const { lineIndex, platformIndexes, firstTripIndex, tripCount } = patterns[patternIndex];
  let minOffsetSec = Infinity;
  let maxOffsetSec = 0;
  for (let tripIndex = firstTripIndex; tripIndex < firstTripIndex + tripCount; tripIndex++) {
    const offsetSec = profiles.departureOffsetsSec[trips.profileOffsets[tripIndex] + position];
    minOffsetSec = Math.min(minOffsetSec, offsetSec);
    maxOffsetSec = Math.max(maxOffsetSec, offsetSec);
  }
  const { stationIndex } = platforms[platformIndexes[position]];
  return { patternIndex, position, lineIndex, stationIndex, minOffsetSec, maxOffsetSec };
}

function getPlatformPoints(timetable: Timetable, platformIndex: number): BoardingPoint[] {
  const cache = pointCaches.get(timetable) ?? new Map<number, BoardingPoint[]>();
  const cachedPoints = cache.get(platformIndex);
  if (cachedPoints) {
    return cachedPoints;
  }

  const { offsets, patternIndexes, positions } = timetable.platformCalls;
  const points: BoardingPoint[] = [];
  for (let index = offsets[platformIndex]; index < offsets[platformIndex + 1]; index++) {
    if (timetable.patterns[patternIndexes[index]].canBoard[positions[index]]) {
      points.push(createBoardingPoint(timetable, patternIndexes[index], positions[index]));
    }
  }
  pointCaches.set(timetable, cache.set(platformIndex, points));
  return points;
}

/** Returns the points at `platformIndexes`, in their order, and only those of `lineIndex` if given. */
export function listBoardingPoints(
  timetable: Timetable,
  platformIndexes: number[],
  lineIndex?: number,
): BoardingPoint[] {
  const points: BoardingPoint[] = [];
  for (const platformIndex of platformIndexes) {
    for (const point of getPlatformPoints(timetable, platformIndex)) {
      if (lineIndex === undefined || point.lineIndex === lineIndex) {
        points.push(point);
      }
    }
  }
  return points;
}
