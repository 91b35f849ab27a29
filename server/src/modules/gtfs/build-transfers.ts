import type { Transfers } from '../timetables/timetable.js';
import type { StationTables } from './build-stations.js';
import type { FeedTransfer } from './feed.js';
import { countSkipped, type ImportSummary } from './import-summary.js';

/** Expands transfers between stations to their platforms. A row that names platforms wins. */
export function buildTransfers(
  feedTransfers: FeedTransfer[],
  { platforms, platformIndexesByStop }: StationTables,
  summary: ImportSummary,
): Transfers {
  const durationsByPair = new Map<number, number>();
  const stationsFirst = feedTransfers.toSorted(
    (first, second) => countStationEnds(second) - countStationEnds(first),
  );
  for (const { from, to, durationSec } of stationsFirst) {
    const fromIndexes = platformIndexesByStop.get(from);
    const toIndexes = platformIndexesByStop.get(to);
    if (!fromIndexes || !toIndexes) {
      countSkipped(summary, 'transferWithUnknownStop');
      continue;
    }
    for (const fromIndex of fromIndexes) {
      for (const toIndex of toIndexes) {
        durationsByPair.set(fromIndex * platforms.length + toIndex, durationSec);
      }
    }
  }

  const entries = [...durationsByPair].sort(([firstPair], [secondPair]) => firstPair - secondPair);
  return {
    fromPlatformIndexes: Int32Array.from(entries, ([pair]) => Math.floor(pair / platforms.length)),
    toPlatformIndexes: Int32Array.from(entries, ([pair]) => pair % platforms.length),
    durationsSec: Int32Array.from(entries, ([, durationSec]) => durationSec),
  };
}

function countStationEnds({ from, to }: FeedTransfer): number {
  return Number(from.isStation) + Number(to.isStation);
}
