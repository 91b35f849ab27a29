import { listPatternStationIndexes } from '../timetables/timetable-queries.js';
import type { Line, TimetableData } from '../timetables/timetable.js';
import { BASE_TOLERANCE_DEG, type Path, simplifyPath } from './simplify-path.js';
import { buildTrackGraph, listHops, type Neighbors } from './track-graph.js';
import { insertPassedStations, isTrainLine } from './train-tracks.js';

/** Draws a line with its patterns' shapes, and through its stations where shapes are missing. */
export function buildLinePaths(
  timetable: TimetableData,
  line: Line,
  trainTracks: Neighbors,
  findShape: (patternIndex: number) => Path | undefined,
): Path[] {
  const sequences = line.patternIndexes.map((index) => listPatternStationIndexes(timetable, index));
  const neighbors = buildTrackGraph(sequences, timetable.stations);
  const paths: Path[] = [];

  line.patternIndexes.forEach((patternIndex, index) => {
    const shape = findShape(patternIndex);
    if (!shape) {
      return;
    }
    const newHops = listHops(sequences[index]).filter(([from, to]) => takeHop(neighbors, from, to));
    if (newHops.length > 0) {
      paths.push(shape);
    }
  });
  for (const chain of takeChains(neighbors)) {
    const indexes = isTrainLine(line) ? insertPassedStations(timetable, trainTracks, chain) : chain;
    paths.push(
      indexes.map((index) => [timetable.stations[index].lng, timetable.stations[index].lat]),
    );
  }
  return paths.map((path) => simplifyPath(path, BASE_TOLERANCE_DEG));
}

/** Removes a hop from the graph, and returns whether it was there. */
function takeHop(neighbors: Neighbors, from: number, to: number): boolean {
  const fromNeighbors = neighbors.get(from) ?? [];
  const toNeighbors = neighbors.get(to) ?? [];
  if (!fromNeighbors.includes(to)) {
    return false;
  }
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
        if (to !== undefined && takeHop(neighbors, from, to)) {
          chain.push(to);
        }
      }
      chains.push(chain);
    }
  }
  return chains;
}
