import { computeDistanceM } from '../../common/geo.js';
import { listPatternStationIndexes } from '../timetables/timetable-queries.js';
import type { Line, Station, TimetableData } from '../timetables/timetable.js';

/** A pattern with less than this share of the busiest pattern's trips is occasional. */
const MIN_REGULAR_TRIP_SHARE = 0.1;
/** A longer detour is another route between the same stations, and gets its own branch. */
const MAX_DETOUR_STATION_COUNT = 3;

/**
 * Returns the end-to-end routes of a line as station indexes, the main one first and all in the
 * same direction. Return trips, short turns and express trips fold into the branch they run on.
 */
export function listLineBranches(timetable: TimetableData, line: Line): number[][] {
  let branches: number[][] = [];
  for (const sequence of listSequences(timetable, line)) {
    const mergedBranches = branches.map((branch) =>
      mergeSequence(branch, orientSequence(sequence, branch), timetable.stations),
    );
    branches = mergedBranches.map((mergedBranch, index) => mergedBranch ?? branches[index]);
    const coveredIndexes = new Set(branches.flat());
    if (sequence.some((stationIndex) => !coveredIndexes.has(stationIndex))) {
      branches.push(orientSequence(sequence, findMostSimilar(branches, sequence) ?? []));
    }
  }
  return branches;
}

/** Lists the distinct stations of each pattern: regular patterns first, then the longest. */
function listSequences(timetable: TimetableData, line: Line): number[][] {
  return line.patternIndexes
    .map((patternIndex) => {
      const { tripCount, directionId } = timetable.patterns[patternIndex];
      const busiestTripCount = timetable.patterns[line.patternIndexes[0]].tripCount;
      return {
        isOccasional: tripCount < busiestTripCount * MIN_REGULAR_TRIP_SHARE,
        directionId,
        sequence: [...new Set(listPatternStationIndexes(timetable, patternIndex))],
      };
    })
    .sort(
      (first, second) =>
        Number(first.isOccasional) - Number(second.isOccasional) ||
        second.sequence.length - first.sequence.length ||
        first.directionId - second.directionId,
    )
    .map(({ sequence }) => sequence);
}

function findMostSimilar(branches: number[][], sequence: number[]): number[] | undefined {
  const sharedCounts = branches.map(
    (branch) => branch.filter((stationIndex) => sequence.includes(stationIndex)).length,
  );
  return branches.at(sharedCounts.indexOf(Math.max(...sharedCounts)));
}

function orientSequence(sequence: number[], reference: number[]): number[] {
  const positions = sequence
    .map((stationIndex) => reference.indexOf(stationIndex))
    .filter((position) => position >= 0);
  return positions[0] > positions[positions.length - 1] ? sequence.toReversed() : sequence;
}

/** Returns `branch` with the stations that `sequence` adds, or undefined if it leaves the branch. */
function mergeSequence(
  branch: number[],
  sequence: number[],
  stations: Station[],
): number[] | undefined {
  const sharedIndexes = sequence.filter((stationIndex) => branch.includes(stationIndex));
  if (sharedIndexes.length < 2) {
    return undefined;
  }
  const firstShared = sharedIndexes[0];
  const lastShared = sharedIndexes[sharedIndexes.length - 1];
  const head = sequence.slice(0, sequence.indexOf(firstShared));
  const tail = sequence.slice(sequence.indexOf(lastShared) + 1);
  if (head.length > 0 && firstShared !== branch[0]) {
    return undefined;
  }
  if (tail.length > 0 && lastShared !== branch[branch.length - 1]) {
    return undefined;
  }

  const merged = [...head, ...branch, ...tail];
  for (const [index, to] of sharedIndexes.slice(1).entries()) {
    const from = sharedIndexes[index];
    const addedIndexes = sequence.slice(sequence.indexOf(from) + 1, sequence.indexOf(to));
    const isDetour = merged.indexOf(to) - merged.indexOf(from) !== 1;
    if (isDetour && addedIndexes.length > MAX_DETOUR_STATION_COUNT) {
      return undefined;
    }
    insertBetween(merged, from, to, addedIndexes, stations);
  }
  return merged;
}

/** Inserts `addedIndexes` in order between `from` and `to`, each where it lengthens least. */
function insertBetween(
  branch: number[],
  from: number,
  to: number,
  addedIndexes: number[],
  stations: Station[],
): void {
  const getDistanceM = (first: number, second: number): number =>
    computeDistanceM(stations[first], stations[second]);
  let position = branch.indexOf(from);
  for (const added of addedIndexes) {
    const extraLengthsM = branch.slice(position + 1, branch.indexOf(to) + 1).map((next, offset) => {
      const previous = branch[position + offset];
      const detourM = getDistanceM(previous, added) + getDistanceM(added, next);
      return detourM - getDistanceM(previous, next);
    });
    position += Math.max(0, extraLengthsM.indexOf(Math.min(...extraLengthsM))) + 1;
    branch.splice(position, 0, added);
  }
}
