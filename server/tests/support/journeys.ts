import type { JourneyQuery, JourneyResponse } from '../../src/modules/journeys/journey-schemas.js';
import { prepareSearch } from '../../src/modules/journeys/journey-search.js';
import { listOptions } from '../../src/modules/journeys/journey-service.js';
import { EMPTY_REALTIME_STATE } from '../../src/modules/realtime/realtime-state.js';
import { parseServiceDay } from '../../src/modules/timetables/service-days.js';
import type { Timetable } from '../../src/modules/timetables/timetable.js';
import { formatTime } from './departures.js';

/** A Tuesday in winter, when Paris is at UTC+1. */
const TEST_DATE = '2027-01-12';

export interface TripUpdate {
  tripId: string;
  /** By call position. */
  delaysMin?: number[];
  skippedPositions?: number[];
  isCancelled?: boolean;
}

export function toInstant(time: string, date = TEST_DATE) {
  return new Date(`${date}T${time}+01:00`);
}

/** For example `walk 3 min, A Perrache 08:00 > Bellecour 08:02`. */
export function formatJourney({ legs }: JourneyResponse) {
  return legs
    .map(({ from, to, departureAt, arrivalAt, ...leg }) =>
      leg.kind === 'walk'
        ? `walk ${leg.durationMin} min`
        : `${leg.line.shortName} ${from.name} ${formatTime(departureAt)} > ${to.name} ${formatTime(arrivalAt)}`,
    )
    .join(', ');
}

function buildRealtimeState(timetable: Timetable, updates: TripUpdate[]) {
  const states = updates.map(({ tripId, delaysMin = [], skippedPositions = [], isCancelled }) => {
    const [tripIndex] = timetable.tripIndexesByGtfsId.get(tripId) ?? [];
    const calls = timetable.patterns[timetable.trips.patternIndexes[tripIndex]].platformIndexes;
    const delaysSec = calls.map((_, position) => (delaysMin[position] ?? 0) * 60);
    const state = {
      arrivalDelaysSec: delaysSec,
      departureDelaysSec: delaysSec,
      isSkipped: Uint8Array.from(calls, (_, position) =>
        Number(Boolean(isCancelled) || skippedPositions.includes(position)),
      ),
      hasPrediction: new Uint8Array(calls.length).fill(1),
      tracks: [],
      isCancelled: Boolean(isCancelled),
      updatedAt: toInstant('00:00'),
    };
    return [tripIndex, state] as const;
  });
  const tripStatesByDay = new Map([[parseServiceDay(TEST_DATE), new Map(states)]]);
  return { ...EMPTY_REALTIME_STATE, tripStatesByDay };
}

/** Answers a query without a database. `updates` apply to the trips of TEST_DATE. */
export async function planJourneys(
  timetable: Timetable,
  query: Omit<JourneyQuery, 'network'>,
  updates: TripUpdate[] = [],
) {
  const snapshot = {
    timetable,
    realtime: buildRealtimeState(timetable, updates),
    airConditioning: { get: () => null },
    now: toInstant('00:00'),
  };
  return listOptions(await prepareSearch(snapshot, { network: 'lyon', ...query }), []);
}
