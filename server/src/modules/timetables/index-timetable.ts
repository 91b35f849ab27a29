import { appendToGroup } from './collections.js';
import { buildSpatialIndex } from './spatial-search.js';
import type { PlatformCalls, Timetable, TimetableData } from './timetable.js';

/** Builds the look-up structures, which are cheaper to rebuild than to store. */
export function indexTimetable(data: TimetableData, version: string, importedAt: Date): Timetable {
  return {
    ...data,
    version,
    importedAt,
    platformCalls: indexPlatformCalls(data),
    stationIndexById: indexByEntityId(data.stations),
    lineIndexById: indexByEntityId(data.lines),
    tripIndexesByGtfsId: indexByGtfsId(data.trips.gtfsIds, (gtfsId) => [gtfsId]),
    lineIndexesByGtfsId: indexByGtfsId(data.lines, (line) => line.gtfsRouteIds),
    platformIndexesByGtfsId: indexByGtfsId(data.platforms, (platform) => [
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
    for (const entityId of [id, ...formerIds]) indexById.set(entityId, index);
  });
  return indexById;
}

function indexByGtfsId<Item>(
  items: Item[],
  getGtfsIds: (item: Item) => string[],
): Map<string, number[]> {
  const indexesByGtfsId = new Map<string, number[]>();
  items.forEach((item, index) => {
    for (const gtfsId of getGtfsIds(item)) appendToGroup(indexesByGtfsId, gtfsId, index);
  });
  return indexesByGtfsId;
}

function indexPlatformCalls({ platforms, patterns }: TimetableData): PlatformCalls {
  const callsByPlatform = platforms.map((): { patternIndex: number; position: number }[] => []);
  patterns.forEach((pattern, patternIndex) => {
    pattern.platformIndexes.forEach((platformIndex, position) => {
      callsByPlatform[platformIndex].push({ patternIndex, position });
    });
  });

  const offsets = new Int32Array(platforms.length + 1);
  callsByPlatform.forEach((calls, platformIndex) => {
    offsets[platformIndex + 1] = offsets[platformIndex] + calls.length;
  });
  const calls = callsByPlatform.flat();
  return {
    offsets,
    patternIndexes: Int32Array.from(calls, (call) => call.patternIndex),
    positions: Int32Array.from(calls, (call) => call.position),
  };
}
