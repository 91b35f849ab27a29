import { getItem } from './collections.js';
import type { Line, Station, Timetable, TimetableData } from './timetable.js';

/** Resolves a current, former or retired Stop id. A retired station has no platforms or lines. */
export function findStation(timetable: Timetable, stopId: string): Station | undefined {
  const index = timetable.stationIndexById.get(stopId);
  if (index !== undefined) return timetable.stations[index];
  return timetable.retiredStations.find((station) => hasId(station, stopId));
}

/** Resolves a current, former or retired Line id. A retired line has no patterns. */
export function findLine(timetable: Timetable, lineId: string): Line | undefined {
  const index = timetable.lineIndexById.get(lineId);
  if (index !== undefined) return timetable.lines[index];
  return timetable.retiredLines.find((line) => hasId(line, lineId));
}

function hasId(entity: Station | Line, id: string): boolean {
  return entity.id === id || entity.formerIds.includes(id);
}

export function getPlatformStation(timetable: TimetableData, platformIndex: number): Station {
  return getItem(timetable.stations, getItem(timetable.platforms, platformIndex).stationIndex);
}

export function getStationLines(timetable: TimetableData, station: Station): Line[] {
  return station.lineIndexes.map((lineIndex) => getItem(timetable.lines, lineIndex));
}

/** Returns the scheduled arrival at a call, in seconds from the start of the service day. */
export function getArrivalSec(
  { trips, profiles }: TimetableData,
  tripIndex: number,
  position: number,
): number {
  const profileIndex = getItem(trips.profileOffsets, tripIndex) + position;
  return (
    getItem(trips.startTimesSec, tripIndex) + getItem(profiles.arrivalOffsetsSec, profileIndex)
  );
}

/** Returns the scheduled departure from a call, in seconds from the start of the service day. */
export function getDepartureSec(
  { trips, profiles }: TimetableData,
  tripIndex: number,
  position: number,
): number {
  const profileIndex = getItem(trips.profileOffsets, tripIndex) + position;
  return (
    getItem(trips.startTimesSec, tripIndex) + getItem(profiles.departureOffsetsSec, profileIndex)
  );
}

export function getStopSequence(
  { trips, profiles }: TimetableData,
  tripIndex: number,
  position: number,
): number {
  return getItem(profiles.stopSequences, getItem(trips.profileOffsets, tripIndex) + position);
}
