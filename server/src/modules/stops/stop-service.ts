import { ApiError } from '../../common/api-error.js';
import type { Bounds, Point } from '../../common/geo.js';
import { findNearbyStations } from '../timetables/spatial-search.js';
import { getStationLines } from '../timetables/timetable-queries.js';
import type { Station, Timetable } from '../timetables/timetable.js';
import type { Stop, StopsQuery } from './stop-schemas.js';

export const MAX_STOP_COUNT = 150;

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

export function listStops(timetable: Timetable, { lat, lng, radiusM, bbox }: StopsQuery): Stop[] {
  if (bbox && lat === undefined && lng === undefined) return listStopsInBox(timetable, bbox);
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

/** Under the cap, rail stations come before bus stops, then interchanges before simple stops. */
function listStopsInBox(timetable: Timetable, { west, south, east, north }: Bounds): Stop[] {
  const isBusOnly = (station: Station): boolean =>
    timetable.lines[station.lineIndexes[0]].mode === 'bus';
  return timetable.stationSpatialIndex
    .range(west, south, east, north)
    .map((index) => timetable.stations[index])
    .sort(
      (first, second) =>
        Number(isBusOnly(first)) - Number(isBusOnly(second)) ||
        second.lineIndexes.length - first.lineIndexes.length,
    )
    .slice(0, MAX_STOP_COUNT)
    .map((station) => serializeStop(timetable, station));
}
