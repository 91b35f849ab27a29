import { computeDistanceM } from '../../common/geo.js';
import { isTrainMode } from '../networks/network-registry.js';
import { listPatternStationIndexes } from '../timetables/timetable-queries.js';
import type { Line, Station, TimetableData } from '../timetables/timetable.js';
import { buildTrackGraph, findTrackPath, listHops, type Neighbors } from './track-graph.js';

/** A shorter hop stays straight: another line's stations would only bend it off its own track. */
const MIN_EXPRESS_HOP_LENGTH_M = 10_000;
/** Termini this close share their approach tracks, as Bercy and Gare de Lyon do. */
const MAX_SHARED_TRACK_DISTANCE_M = 1_000;
/** A hop this long is assumed to join another line's track on its way. */
const MIN_JOINING_HOP_LENGTH_M = 35_000;
const MAX_JUNCTION_STRETCH = 1.1;

export function isTrainLine({ mode }: Line): boolean {
  return isTrainMode(mode);
}

/** Approximates the railway from the hops of all train lines, which share their tracks. */
export function buildTrainTracks(timetable: TimetableData): Neighbors {
  const { lines, stations } = timetable;
  const sequences = lines
    .filter(isTrainLine)
    .flatMap((line) => line.patternIndexes)
    .map((patternIndex) => listPatternStationIndexes(timetable, patternIndex));
  const stationIndexes = [...new Set(sequences.flat())];
  const nearbyPairs = stationIndexes.flatMap((from) =>
    stationIndexes
      .filter((to) => computeDistanceM(stations[from], stations[to]) <= MAX_SHARED_TRACK_DISTANCE_M)
      .map((to) => [from, to]),
  );
  const junctionPairs = sequences
    .flatMap(listHops)
    // A hop leaves its larger station on a known track, and branches off near the smaller one.
    .filter(([from, to]) => stations[from].lineIndexes.length <= stations[to].lineIndexes.length)
    .flatMap(([from, to]) => findJunctionPair(stations, stationIndexes, from, to));
  return buildTrackGraph([...sequences, ...nearbyPairs, ...junctionPairs], stations);
}

/** Links the start of a very long hop to the nearest station that lies on its way, if any. */
function findJunctionPair(
  stations: Station[],
  stationIndexes: number[],
  from: number,
  to: number,
): number[][] {
  const getDistanceM = (first: number, second: number): number =>
    computeDistanceM(stations[first], stations[second]);
  const lengthM = getDistanceM(from, to);
  if (lengthM < MIN_JOINING_HOP_LENGTH_M) {
    return [];
  }
  return stationIndexes
    .filter((via) => getDistanceM(via, to) < lengthM - MAX_SHARED_TRACK_DISTANCE_M)
    .filter(
      (via) => getDistanceM(from, via) + getDistanceM(via, to) <= lengthM * MAX_JUNCTION_STRETCH,
    )
    .sort((first, second) => getDistanceM(from, first) - getDistanceM(from, second))
    .slice(0, 1)
    .map((via) => [from, via]);
}

/** Inserts in each long hop of `chain` the stations that its trains pass without stopping. */
export function insertPassedStations(
  { stations }: TimetableData,
  trainTracks: Neighbors,
  chain: number[],
): number[] {
  const followingIndexes = listHops(chain).flatMap(([from, to]) => {
    if (computeDistanceM(stations[from], stations[to]) < MIN_EXPRESS_HOP_LENGTH_M) {
      return [to];
    }
    return findTrackPath(trainTracks, stations, from, to)?.slice(1) ?? [to];
  });
  return [chain[0], ...followingIndexes];
}
