import { ApiError } from '../../common/api-error.js';
import type { Line, Station, Timetable, TimetableData } from './timetable.js';

/** Resolves a current, former or retired Stop id. A retired station has no platforms or lines. */
export function findStation(timetable: Timetable, stopId: string): Station | undefined {
  const index = timetable.stationIndexById.get(stopId);
  if (index !== undefined) {
    return timetable.stations[index];
  }
  return timetable.retiredStations.find((station) => hasId(station, stopId));
}

/** Resolves a current, former or retired Line id. A retired line has no patterns. */
export function findLine(timetable: Timetable, lineId: string): Line | undefined {
  const index = timetable.lineIndexById.get(lineId);
  if (index !== undefined) {
    return timetable.lines[index];
  }
  return timetable.retiredLines.find((line) => hasId(line, lineId));
}

/** Like `findStation`, for an id that a request sent. */
export function resolveStation(timetable: Timetable, stopId: string): Station {
  const station = findStation(timetable, stopId);
  if (!station) {
    throw new ApiError('UNKNOWN_STOP', `Stop ${stopId} is not in network ${timetable.networkId}`);
  }
  return station;
}

/** Like `findLine`, for an id that a request sent. */
export function resolveLine(timetable: Timetable, lineId: string): Line {
  const line = findLine(timetable, lineId);
  if (!line) {
    throw new ApiError('UNKNOWN_LINE', `Line ${lineId} is not in network ${timetable.networkId}`);
  }
  return line;
}

function hasId(entity: Station | Line, id: string): boolean {
  return entity.id === id || entity.formerIds.includes(id);
}

export function getPlatformStation(timetable: TimetableData, platformIndex: number): Station {
  return timetable.stations[timetable.platforms[platformIndex].stationIndex];
}

export function getStationLines(timetable: TimetableData, station: Station): Line[] {
  return station.lineIndexes.map((lineIndex) => timetable.lines[lineIndex]);
}

/** Returns the scheduled arrival at a call, in seconds from the start of the service day. */
export function getArrivalSec(
  { trips, profiles }: TimetableData,
  tripIndex: number,
  position: number,
): number {
  const profileIndex = trips.profileOffsets[tripIndex] + position;
  return trips.startTimesSec[tripIndex] + profiles.arrivalOffsetsSec[profileIndex];
}

/** Returns the scheduled departure from a call, in seconds from the start of the service day. */
export function getDepartureSec(
  { trips, profiles }: TimetableData,
  tripIndex: number,
  position: number,
): number {
  const profileIndex = trips.profileOffsets[tripIndex] + position;
  return trips.startTimesSec[tripIndex] + profiles.departureOffsetsSec[profileIndex];
}

export function getStopSequence(
  { trips, profiles }: TimetableData,
  tripIndex: number,
  position: number,
): number {
  return profiles.stopSequences[trips.profileOffsets[tripIndex] + position];
}

/** Returns the station of each call of a pattern. */
export function listPatternStationIndexes(
  timetable: TimetableData,
  patternIndex: number,
): number[] {
  return Array.from(
    timetable.patterns[patternIndex].platformIndexes,
    (platformIndex) => timetable.platforms[platformIndex].stationIndex,
  );
}

export function listLineStationIndexes(timetable: TimetableData, line: Line): Set<number> {
  return new Set(
    line.patternIndexes.flatMap((index) => listPatternStationIndexes(timetable, index)),
  );
}
