import { addSeconds } from 'date-fns';

import type { Departure } from '@/api/departures';
import type { Schemas } from '@/api/schemas';

export function getInstantIn(seconds: number): string {
  return addSeconds(new Date(), seconds).toISOString();
}

/** Line A from Bellecour towards Perrache, live and on time, in a little under 11 min. */
export function buildDeparture(overrides: Partial<Departure> = {}): Departure {
  return {
    departureKey: 'departure-1',
    networkId: 'lyon',
    stopId: 'lyon-bellecour',
    stopName: 'Bellecour',
    lineId: 'lyon-metro-a',
    line: { id: 'lyon-metro-a', shortName: 'A', mode: 'metro', color: '#e8308a' },
    direction: 'Perrache',
    missionCode: null,
    scheduledAt: getInstantIn(659),
    expectedAt: getInstantIn(659),
    delayMin: 0,
    cancelled: false,
    track: null,
    shortTrain: false,
    airConditioned: null,
    liveUntil: getInstantIn(120),
    walkMin: 3,
    catchable: true,
    catchableUntil: getInstantIn(479),
    ...overrides,
  };
}

export function buildDepartureList(
  overrides: Partial<Schemas['DepartureList']> = {},
): Schemas['DepartureList'] {
  return {
    items: [buildDeparture()],
    source: 'realtime',
    updatedAt: getInstantIn(0),
    isStale: false,
    stopCount: 1,
    modes: ['metro', 'bus'],
    firstDeparture: null,
    ...overrides,
  };
}
