import { computeDistanceM } from '../../common/geo.js';
import { appendToGroup } from '../timetables/collections.js';
import { listPatternStationIndexes } from '../timetables/timetable-queries.js';
import type { Line, Station, TimetableData } from '../timetables/timetable.js';
import { BASE_TOLERANCE_DEG, type Path, simplifyPath } from './simplify-path.js';

/** A hop is an express run when shorter hops link its ends within this multiple of its length. */
const MAX_EXPRESS_STRETCH = 1.8;

type Neighbors = Map<number, number[]>;

/** Draws a line with its patterns' shapes, and through its stations where shapes are missing. */
export function buildLinePaths(
  timetable: TimetableData,
  line: Line,
  findShape: (patternIndex: number) => Path | undefined,
): Path[] {
  const sequences = line.patternIndexes.map((index) => listPatternStationIndexes(timetable, index));
  const neighbors = buildTrackGraph(sequences, timetable.stations);
  const paths: Path[] = [];

  line.patternIndexes.forEach((patternIndex, index) => {
    const shape = findShape(patternIndex);
    if (!shape) return;
    const newHops = listHops(sequences[index]).filter(([from, to]) => takeHop(neighbors, from, to));
    if (newHops.length > 0) paths.push(shape);
  });
  for (const chain of takeChains(neighbors)) {
    paths.push(
      chain.map((index) => [timetable.stations[index].lng, timetable.stations[index].lat]),
    );
  }
  return paths.map((path) => simplifyPath(path, BASE_TOLERANCE_DEG));
}

function listHops(sequence: number[]): [number, number][] {
  return sequence.slice(1).map((to, index) => [sequence[index], to]);
}

/** A greedy spanner of the hops: it leaves out the chords that express trips would draw. */
function buildTrackGraph(sequences: number[][], stations: Station[]): Neighbors {
  const hops = sequences
    .flatMap(listHops)
    .map(([from, to]) => ({ from, to, lengthM: computeDistanceM(stations[from], stations[to]) }))
    .sort((first, second) => first.lengthM - second.lengthM);

  const neighbors: Neighbors = new Map(sequences.flat().map((stationIndex) => [stationIndex, []]));
  for (const { from, to, lengthM } of hops) {
    if (neighbors.get(from)?.includes(to)) continue;
    if (listReachable(neighbors, stations, from, lengthM * MAX_EXPRESS_STRETCH).has(to)) continue;
    appendToGroup(neighbors, from, to);
    appendToGroup(neighbors, to, from);
  }
  return neighbors;
}

/** Maps each station within `maxLengthM` of `origin`, along the graph, to its distance. */
function listReachable(
  neighbors: Neighbors,
  stations: Station[],
  origin: number,
  maxLengthM: number,
): Map<number, number> {
  const lengthsM = new Map([[origin, 0]]);
  const queue = [{ from: origin, lengthM: 0 }];
  for (const { from, lengthM } of queue) {
    for (const to of neighbors.get(from) ?? []) {
      const totalM = lengthM + computeDistanceM(stations[from], stations[to]);
      if (totalM > maxLengthM || totalM >= (lengthsM.get(to) ?? Infinity)) continue;
      lengthsM.set(to, totalM);
      queue.push({ from: to, lengthM: totalM });
    }
  }
  return lengthsM;
}

/** Removes a hop from the graph, and returns whether it was there. */
function takeHop(neighbors: Neighbors, from: number, to: number): boolean {
  const fromNeighbors = neighbors.get(from) ?? [];
  const toNeighbors = neighbors.get(to) ?? [];
  if (!fromNeighbors.includes(to)) return false;
  fromNeighbors.splice(fromNeighbors.indexOf(to), 1);
  toNeighbors.splice(toNeighbors.indexOf(from), 1);
  return true;
}

/** Empties the graph into few long chains, by starting from the termini. */
function takeChains(neighbors: Neighbors): number[][] {
  const chains: number[][] = [];
  const terminiFirst = [...neighbors].sort(([, first], [, second]) => first.length - second.length);
  for (const [origin, originNeighbors] of terminiFirst) {
    while (originNeighbors.length > 0) {
      const chain = [origin];
      for (const from of chain) {
        const to = neighbors.get(from)?.at(0);
        if (to !== undefined && takeHop(neighbors, from, to)) chain.push(to);
      }
      chains.push(chain);
    }
  }
  return chains;
}
