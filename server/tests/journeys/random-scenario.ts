import fc from 'fast-check';

import type { TestFeed } from '../support/gtfs-feed.js';
import type { TripUpdate } from '../support/journeys.js';
import type { ReferenceCall, ReferenceNetwork } from './reference-search.js';

const MINUTES_PER_DAY = 1440;
/** Four clusters 5 km apart. Within one, stops are 200, 350 and 550 m apart. */
const STOPS = [4.74, 4.81, 4.88, 4.95].flatMap((lng) =>
  [45.75, 45.7518, 45.75495].map((lat) => ({ lat, lng })),
);

const stopArbitrary = fc.nat(STOPS.length - 1);
const rareArbitrary = fc.nat(11).map((value) => value === 11);

const tripArbitrary = fc.record({
  // Around midnight, so that searches meet the trips of three service days.
  startMin: fc.oneof(fc.nat(120), fc.integer({ min: 1380, max: 1560 })),
  isCancelled: rareArbitrary,
  delayMin: fc.oneof(fc.constant(0), fc.integer({ min: -3, max: 25 })),
  calls: fc.array(
    fc.record({
      hopMin: fc.nat(12),
      dwellMin: fc.nat(1),
      restriction: fc.oneof(
        { weight: 10, arbitrary: fc.constant('') },
        fc.constantFrom(' (no pickup)', ' (no drop-off)'),
      ),
      isSkipped: rareArbitrary,
    }),
    { minLength: 5, maxLength: 5 },
  ),
});

const lineArbitrary = fc.record({
  stops: fc.uniqueArray(stopArbitrary, { minLength: 2, maxLength: 5 }),
  trips: fc.array(tripArbitrary, { minLength: 2, maxLength: 6 }),
});

const descriptionArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 4, maxLength: 9 }),
  feedTransfers: fc.uniqueArray(
    fc.record({ from: stopArbitrary, to: stopArbitrary, durationMin: fc.nat(8) }),
    { maxLength: 5, selector: ({ from, to }) => `${from} ${to}` },
  ),
  clusters: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 2, maxLength: 2 }),
  timeMin: fc.oneof(fc.nat(200), fc.integer({ min: 1340, max: 1439 })),
  excludesFirstLine: rareArbitrary,
});

type Description = typeof descriptionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Trip = Description['lines'][number]['trips'][number];

function formatTime(timeMin: number) {
  return `${Math.floor(timeMin / 60)}:${String(timeMin % 60).padStart(2, '0')}`;
}

function listCalls(stops: number[], trip: Trip) {
  let departureMin = trip.startMin;
  return stops.map((stop, position) => {
    const call = trip.calls[position];
    const arrivalMin = departureMin + call.hopMin;
    departureMin = arrivalMin + call.dwellMin;
    return { ...call, stop, arrivalMin, departureMin };
  });
}

/** Real-time data applies to day 0 alone. */
function listRunCalls(stops: number[], trip: Trip, day: number): ReferenceCall[] {
  const shiftMin = day === 0 ? trip.delayMin : day * MINUTES_PER_DAY;
  return listCalls(stops, trip).map(
    ({ stop, arrivalMin, departureMin, restriction, isSkipped }) => {
      const isServed = day !== 0 || !(trip.isCancelled || isSkipped);
      return {
        stop,
        arrivalMin: arrivalMin + shiftMin,
        departureMin: departureMin + shiftMin,
        canBoard: isServed && restriction !== ' (no pickup)',
        canAlight: isServed && restriction !== ' (no drop-off)',
      };
    },
  );
}

function buildFeed({ lines, feedTransfers }: Description): TestFeed {
  const formatCall = (call: ReturnType<typeof listCalls>[number]) =>
    `S${call.stop} ${formatTime(call.arrivalMin)}-${formatTime(call.departureMin)}${call.restriction}`;
  // A line that nobody can use keeps every stop in the timetable.
  const allStopsTrip = STOPS.map((_, stop) => `S${stop} 12:00 (no pickup)`).join(', ');
  return {
    stops: Object.fromEntries(STOPS.map((stop, index) => [`S${index}`, stop])),
    lines: [
      ...lines.map(({ stops, trips }, index) => ({
        shortName: `L${index}`,
        trips: trips.map((trip) => listCalls(stops, trip).map(formatCall).join(', ')),
      })),
      { shortName: 'Depot', trips: [allStopsTrip] },
    ],
    transfers: feedTransfers.map((row) => [`S${row.from}`, `S${row.to}`, row.durationMin * 60]),
  };
}

function listUpdates({ lines }: Description): TripUpdate[] {
  return lines.flatMap(({ trips }, lineIndex) =>
    trips.map(({ calls, delayMin, isCancelled }, tripIndex) => ({
      tripId: `L${lineIndex}-${tripIndex + 1}`,
      isCancelled,
      delaysMin: calls.map(() => delayMin),
      skippedPositions: calls.flatMap((call, position) => (call.isSkipped ? [position] : [])),
    })),
  );
}

function buildReferenceNetwork(description: Description): ReferenceNetwork {
  const { lines, feedTransfers, excludesFirstLine } = description;
  const runs = lines.flatMap(({ stops, trips }, index) =>
    trips.flatMap((trip) =>
      [-2, -1, 0, 1].map((day) => ({
        lineName: `L${index}`,
        calls: listRunCalls(stops, trip, day),
      })),
    ),
  );
  const allowedRuns = runs.filter(({ lineName }) => !excludesFirstLine || lineName !== 'L0');
  return { stops: STOPS, runs: allowedRuns, feedTransfers };
}

/** One random network, both as the server's input and as the reference search's. */
export const scenarioArbitrary = descriptionArbitrary.map((description) => {
  // 900 m south of a cluster's second stop: the third is out of reach.
  const [origin, destination] = description.clusters.map((cluster) => ({
    lat: 45.7437,
    lng: STOPS[3 * cluster].lng,
  }));
  return {
    feed: buildFeed(description),
    updates: listUpdates(description),
    network: buildReferenceNetwork(description),
    excludedLineIds: description.excludesFirstLine ? ['lyon-metro-l0'] : [],
    timeMin: description.timeMin,
    origin,
    destination,
  };
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
