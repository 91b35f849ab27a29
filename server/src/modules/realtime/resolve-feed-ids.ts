import type { Timetable } from '../timetables/timetable.js';

/** Resolves a Line id or a GTFS `route_id`. */
export function resolveLineIndexes(timetable: Timetable, id: string): number[] {
  const lineIndex = timetable.lineIndexById.get(id);
  return lineIndex === undefined ? (timetable.lineIndexesByGtfsId.get(id) ?? []) : [lineIndex];
}

/** Resolves a Stop id or a GTFS `stop_id`. */
export function resolvePlatformIndexes(timetable: Timetable, id: string): number[] {
  const stationIndex = timetable.stationIndexById.get(id);
  if (stationIndex === undefined) {
    return timetable.platformIndexesByGtfsId.get(id) ?? [];
  }
  return timetable.stations[stationIndex].platformIndexes;
}
