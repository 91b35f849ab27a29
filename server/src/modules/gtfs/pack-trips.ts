import type { Service, TimetableData } from '../timetables/timetable.js';
import type { FeedPattern, FeedProfile } from './feed.js';
import { listBoundaryDays } from './read-services.js';

type TripTables = Pick<
  TimetableData,
  'trips' | 'profiles' | 'services' | 'firstServiceDay' | 'lastServiceDay' | 'maxTimeSec'
>;

export function getDurationSec({ departureOffsetsSec }: FeedProfile): number {
  return departureOffsetsSec[departureOffsetsSec.length - 1];
}

/** Lays the trips out in typed arrays, pattern after pattern and sorted by start time. */
export function packTrips(patterns: FeedPattern[]): TripTables {
  const trips = patterns.flatMap((pattern) =>
    pattern.trips.toSorted((first, second) => first.startTimeSec - second.startTimeSec),
  );
  const services = [...new Set(trips.map((trip) => trip.service))];
  const profiles = [...new Set(trips.map((trip) => trip.profile))];
  const getServiceIndex = createOffsetLookup<Service>(services, () => 1);
  const getProfileOffset = createOffsetLookup(profiles, (profile) => profile.stopSequences.length);
  const serviceDays = services.flatMap(listBoundaryDays);

  return {
    trips: {
      gtfsIds: trips.map((trip) => trip.gtfsId),
      patternIndexes: Int32Array.from(
        patterns.flatMap((pattern, patternIndex) => pattern.trips.map(() => patternIndex)),
      ),
      serviceIndexes: Int32Array.from(trips, (trip) => getServiceIndex(trip.service)),
      startTimesSec: Int32Array.from(trips, (trip) => trip.startTimeSec),
      profileOffsets: Int32Array.from(trips, (trip) => getProfileOffset(trip.profile)),
    },
    profiles: {
      arrivalOffsetsSec: concatenateArrays(profiles.map((profile) => profile.arrivalOffsetsSec)),
      departureOffsetsSec: concatenateArrays(
        profiles.map((profile) => profile.departureOffsetsSec),
      ),
      stopSequences: concatenateArrays(profiles.map((profile) => profile.stopSequences)),
    },
    services,
    firstServiceDay: serviceDays.reduce((first, day) => Math.min(first, day)),
    lastServiceDay: serviceDays.reduce((last, day) => Math.max(last, day)),
    maxTimeSec: trips.reduce(
      (max, trip) => Math.max(max, trip.startTimeSec + getDurationSec(trip.profile)),
      0,
    ),
  };
}

/** Returns a function that gives an item's offset when `items` are laid end to end. */
function createOffsetLookup<Item>(
  items: Item[],
  getLength: (item: Item) => number,
): (item: Item) => number {
  const offsets = new Map<Item, number>();
  let offset = 0;
  for (const item of items) {
    offsets.set(item, offset);
    offset += getLength(item);
  }
  return (item) => offsets.get(item) ?? -1;
}

function concatenateArrays(arrays: Int32Array[]): Int32Array {
  const result = new Int32Array(arrays.reduce((sum, array) => sum + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}
