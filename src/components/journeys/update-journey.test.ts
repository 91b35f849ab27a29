import { buildDeparture } from '@jest-support/departure-builders';
import {
  buildJourney,
  buildPlace,
  buildRideLeg,
  buildWalkLeg,
  toInstant,
} from '@jest-support/journey-builders';

import type { Schemas } from '@/api/schemas';
import { formatTimeOfDay } from '@/lib/paris-time';

import { updateJourney } from './update-journey';

const JOURNEY = buildJourney({
  legs: [
    buildWalkLeg(),
    buildRideLeg({ intermediateStops: [] }),
    buildWalkLeg({ departureAt: toInstant('08:11'), arrivalAt: toInstant('08:13') }),
    buildRideLeg({
      departureKey: 'departure-2',
      to: buildPlace('Gerland'),
      departureAt: toInstant('08:15'),
      arrivalAt: toInstant('08:25'),
    }),
  ],
});

function buildFirstRideDetail({
  departure = '08:05',
  arrival = '08:11',
  isCancelled = false,
  isAlightingSkipped = false,
}): Schemas['DepartureDetail'] {
  const call = {
    stopId: 'lyon-foch',
    stopName: 'Foch',
    scheduledAt: toInstant('08:11'),
    expectedAt: toInstant(arrival),
    delayMin: 0,
    cancelled: isAlightingSkipped,
    canAlight: true,
  };
  return {
    departure: buildDeparture({
      departureKey: 'departure-1',
      expectedAt: toInstant(departure),
      cancelled: isCancelled,
    }),
    calls: [call],
    nextDeparture: null,
    source: 'realtime',
    updatedAt: toInstant('08:00'),
    isStale: false,
  };
}

it('moves the walks on both sides of a late ride', () => {
  const detail = buildFirstRideDetail({ departure: '08:07', arrival: '08:12' });

  const { legs, durationMin } = updateJourney(JOURNEY, [detail]).journey;

  expect(legs.map((leg) => formatTimeOfDay(leg.departureAt))).toEqual([
    '08:04',
    '08:07',
    '08:12',
    '08:15',
  ]);
  expect(durationMin).toBe(21);
});

it.each([
  [{ arrival: '08:13' }, null],
  [{ arrival: '08:14' }, 'missedTransfer'],
  [{ isCancelled: true }, 'cancelled'],
  [{ isAlightingSkipped: true }, 'cancelled'],
])('with a first ride of %j, the problem is %s', (state, expected) => {
  expect(updateJourney(JOURNEY, [buildFirstRideDetail(state)]).problem).toBe(expected);
});
