import { appendToGroup } from '../../common/collections.js';
import { computeDistanceM } from '../../common/geo.js';
import type { Station } from '../timetables/timetable.js';

/** A hop is an express run when shorter hops link its ends within this multiple of its length. */
const MAX_EXPRESS_STRETCH = 1.8;

/** The adjacent station indexes of each station index. */
export type Neighbors = Map<number, number[]>;

export function listHops(sequence: number[]): [number, number][] {
  return sequence.slice(1).map((to, index) => [sequence[index], to]);
}

/** A greedy spanner of the hops: it leaves out the chords that express trips would draw. */
export function buildTrackGraph(sequences: number[][], stations: Station[]): Neighbors {
  const hops = sequences
    .flatMap(listHops)
    .map(([from, to]) => ({ from, to, lengthM: computeDistanceM(stations[from], stations[to]) }))
    .sort((first, second) => first.lengthM - second.lengthM);

  const neighbors: Neighbors = new Map(sequences.flat().map((stationIndex) => [stationIndex, []]));
  for (const { from, to } of hops) {
    if (findTrackPath(neighbors, stations, from, to)) {
      continue;
    }
    appendToGroup(neighbors, from, to);
    appendToGroup(neighbors, to, from);
  }
  return neighbors;
}

/** Returns the shortest path between two stations, ends included, within `MAX_EXPRESS_STRETCH`. */
export function findTrackPath(
  neighbors: Neighbors,
  stations: Station[],
  origin: number,
  destination: number,
): number[] | undefined {
  if (neighbors.get(origin)?.includes(destination)) {
    return [origin, destination];
  }
  const maxLengthM =
    computeDistanceM(stations[origin], stations[destination]) * MAX_EXPRESS_STRETCH;
  const queue = [{ path: [origin], lengthM: 0 }];
  const shortestByStation = new Map([[origin, queue[0]]]);
  for (const { path, lengthM } of queue) {
    const from = path[path.length - 1];
    for (const to of neighbors.get(from) ?? []) {
      const totalM = lengthM + computeDistanceM(stations[from], stations[to]);
      const shortestM = shortestByStation.get(to)?.lengthM ?? Infinity;
      if (totalM > maxLengthM || totalM >= shortestM) {
        continue;
      }
      const entry = { path: [...path, to], lengthM: totalM };
      shortestByStation.set(to, entry);
      queue.push(entry);
    }
  }
  return shortestByStation.get(destination)?.path;
}
