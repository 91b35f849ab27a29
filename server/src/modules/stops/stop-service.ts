import { ApiError } from '../../common/api-error.js';
import type { Bounds, Point } from '../../common/geo.js';
import { findNearbyStations } from '../timetables/spatial-search.js';
import { getStationLines } from '../timetables/timetable-queries.js';
import type { Station, Timetable } from '../timetables/timetable.js';
import type { Stop, StopQuery } from './stop-schemas.js';

export const MAX_STOP_COUNT = 150;
/** Covers every rail and tram station of Île-de-France, and fits in a phone's offline cache. */
export const MAX_MAIN_STOP_COUNT = 1200;

export function serializeStop(timetable: Timetable, station: Station): Stop {
  const { id, name, lat, lng } = station;
  const lines = getStationLines(timetable, station);
  return {
    id,
    networkId: timetable.networkId,
    name,
    lat,
    lng,
    lineIds: lines.map((line) => line.id),
    modes: [...new Set(lines.map((line) => line.mode))],
  };
}

export function listStops(timetable: Timetable, { lat, lng, radiusM, bbox }: StopQuery): Stop[] {
  if (bbox && lat === undefined && lng === undefined) {
    return listStopsInBox(timetable, bbox);
  }
  if (!bbox && lat !== undefined && lng !== undefined) {
    return listNearbyStops(timetable, { lat, lng }, radiusM);
  }
  throw new ApiError('INVALID_REQUEST', 'Send either lat and lng, or bbox');
}

function listNearbyStops(timetable: Timetable, center: Point, radiusM: number): Stop[] {
  return findNearbyStations(timetable, center, radiusM)
    .slice(0, MAX_STOP_COUNT)
    .map(({ index, distanceM }) => ({
      ...serializeStop(timetable, timetable.stations[index]),
      distanceM: Math.round(distanceM),
    }));
}

function listStopsInBox(timetable: Timetable, { west, south, east, north }: Bounds): Stop[] {
  const stations = timetable.stationSpatialIndex
    .range(west, south, east, north)
    .map((index) => timetable.stations[index]);
  return listLargestStops(timetable, stations, MAX_STOP_COUNT);
}

export function listMainStops(timetable: Timetable): Stop[] {
  return listLargestStops(timetable, timetable.stations, MAX_MAIN_STOP_COUNT);
}

/** Rail stations come before bus stops, then interchanges before simple stops. */
function listLargestStops(timetable: Timetable, stations: Station[], maxCount: number): Stop[] {
  const isBusOnly = (station: Station): boolean =>
    timetable.lines[station.lineIndexes[0]].mode === 'bus';
  return stations
    .toSorted(
      (first, second) =>
        Number(isBusOnly(first)) - Number(isBusOnly(second)) ||
        second.lineIndexes.length - first.lineIndexes.length,
    )
    .slice(0, maxCount)
    .map((station) => serializeStop(timetable, station));
}
