import { formatServiceDay, isServiceActive } from '../../src/modules/timetables/service-days.js';
import {
  getArrivalSec,
  getDepartureSec,
  getPlatformStation,
} from '../../src/modules/timetables/timetable-queries.js';
import type { TimetableData } from '../../src/modules/timetables/timetable.js';

function formatTime(timeSec: number) {
  const parts = [Math.floor(timeSec / 3600), Math.floor(timeSec / 60) % 60, timeSec % 60];
  return parts
    .map((part) => String(part).padStart(2, '0'))
    .join(':')
    .replace(/:00$/, '');
}

/** Writes each trip back in the notation of `TestTrip.calls`. */
export function formatTrips(timetable: TimetableData) {
  return Array.from(timetable.trips.patternIndexes, (patternIndex, tripIndex) =>
    Array.from(timetable.patterns[patternIndex].platformIndexes, (platformIndex, position) => {
      const times = [getArrivalSec, getDepartureSec].map((getTimeSec) =>
        formatTime(getTimeSec(timetable, tripIndex, position)),
      );
      return `${getPlatformStation(timetable, platformIndex).name} ${[...new Set(times)].join('-')}`;
    }).join(', '),
  );
}

/** Lists the dates on which the timetable's first trip runs. */
export function listServiceDates(timetable: TimetableData) {
  const { firstServiceDay, lastServiceDay, services, trips } = timetable;
  return Array.from(
    { length: lastServiceDay - firstServiceDay + 1 },
    (_, day) => firstServiceDay + day,
  )
    .filter((serviceDay) => isServiceActive(services[trips.serviceIndexes[0]], serviceDay))
    .map(formatServiceDay);
}

/** Lists the GTFS ids of each station's platforms. */
export function listPlatformIds({ stations, platforms }: TimetableData) {
  return stations.map((station) => station.platformIndexes.map((index) => platforms[index].gtfsId));
}
