import { appendToGroup } from '../../common/collections.js';
import { forEachInTimeSlices } from '../../common/time-slicing.js';
import { buildSpatialIndex } from './spatial-search.js';
import type { PlatformCalls, Timetable, TimetableData } from './timetable.js';

/**
 * Builds the look-up structures, which are cheaper to rebuild than to store. It works in time
 * slices, because a running server calls it after each import.
 */
export async function indexTimetable(
  data: TimetableData,
  version: string,
  importedAt: Date,
): Promise<Timetable> {
  return {
    ...data,
    version,
    importedAt,
    platformCalls: await indexPlatformCalls(data),
    stationIndexById: indexByEntityId(data.stations),
    lineIndexById: indexByEntityId(data.lines),
    tripIndexesByGtfsId: await indexByGtfsId(data.trips.gtfsIds, (gtfsId) => [gtfsId]),
    lineIndexesByGtfsId: await indexByGtfsId(data.lines, (line) => line.gtfsRouteIds),
    platformIndexesByGtfsId: await indexByGtfsId(data.platforms, (platform) => [
      platform.gtfsId,
      ...data.stations[platform.stationIndex].gtfsIds,
    ]),
    stationSpatialIndex: buildSpatialIndex(data.stations),
    platformSpatialIndex: buildSpatialIndex(data.platforms),
  };
}

function indexByEntityId(entities: { id: string; formerIds: string[] }[]): Map<string, number> {
  const indexById = new Map<string, number>();
  entities.forEach(({ id, formerIds }, index) => {
    for (const entityId of [id, ...formerIds]) {
      indexById.set(entityId, index);
    }
  });
  return indexById;
}

async function indexByGtfsId<Item>(
  items: Item[],
  getGtfsIds: (item: Item) => string[],
): Promise<Map<string, number[]>> {
  const indexesByGtfsId = new Map<string, number[]>();
  await forEachInTimeSlices(items.entries(), ([index, item]) => {
    for (const gtfsId of getGtfsIds(item)) {
      appendToGroup(indexesByGtfsId, gtfsId, index);
    }
  });
  return indexesByGtfsId;
}

async function indexPlatformCalls({ platforms, patterns }: TimetableData): Promise<PlatformCalls> {
  const callsByPlatform = platforms.map((): { patternIndex: number; position: number }[] => []);
  await forEachInTimeSlices(patterns.entries(), ([patternIndex, pattern]) => {
    pattern.platformIndexes.forEach((platformIndex, position) => {
      callsByPlatform[platformIndex].push({ patternIndex, position });
    });
  });

  const callCount = patterns.reduce((total, pattern) => total + pattern.platformIndexes.length, 0);
  const offsets = new Int32Array(platforms.length + 1);
  const patternIndexes = new Int32Array(callCount);
  const positions = new Int32Array(callCount);
  await forEachInTimeSlices(callsByPlatform.entries(), ([platformIndex, calls]) => {
    const offset = offsets[platformIndex];
    offsets[platformIndex + 1] = offset + calls.length;
    calls.forEach(({ patternIndex, position }, callIndex) => {
      patternIndexes[offset + callIndex] = patternIndex;
      positions[offset + callIndex] = position;
    });
  });
  return { offsets, patternIndexes, positions };
}
