import { computeDistanceM } from '../../common/geo.js';
import { listPatternStationIndexes } from '../timetables/timetable-queries.js';
import type { Line, TimetableData } from '../timetables/timetable.js';
import { buildTrackGraph, findTrackPath, listHops, type Neighbors } from './track-graph.js';

/** A shorter hop stays straight: another line's stations would only bend it off its own track. */
const MIN_EXPRESS_HOP_LENGTH_M = 10_000;
/** Termini this close share their approach tracks, as Bercy and Gare de Lyon do. */
const MAX_SHARED_TRACK_DISTANCE_M = 1_000;

export function isTrainLine({ mode }: Line): boolean {
  return mode === 'rer' || mode === 'transilien';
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
  return buildTrackGraph([...sequences, ...nearbyPairs], stations);
}

/** Inserts in each long hop of `chain` the stations that its trains pass without stopping. */
export function insertPassedStations(
  { stations }: TimetableData,
  trainTracks: Neighbors,
  chain: number[],
): number[] {
  const followingIndexes = listHops(chain).flatMap(([from, to]) => {
    if (computeDistanceM(stations[from], stations[to]) < MIN_EXPRESS_HOP_LENGTH_M) return [to];
    return findTrackPath(trainTracks, stations, from, to)?.slice(1) ?? [to];
  });
  return [chain[0], ...followingIndexes];
}
