import type { Journey, RideLeg, WalkLeg } from '@/api/journeys';

/** An instant of 2027-01-12 in Paris. */
export function toInstant(time: string): string {
  return new Date(`2027-01-12T${time}+01:00`).toISOString();
}

export function buildPlace(name: string): RideLeg['from'] {
  return { name, stopId: `lyon-${name.toLowerCase()}`, lat: 45.75, lng: 4.83 };
}

export function buildRideLeg(overrides: Partial<RideLeg> = {}): RideLeg {
  return {
    kind: 'ride',
    from: buildPlace('Bellecour'),
    to: buildPlace('Foch'),
    departureAt: toInstant('08:05'),
    scheduledAt: toInstant('08:05'),
    arrivalAt: toInstant('08:11'),
    durationMin: 6,
    path: [buildPlace('Bellecour'), buildPlace('Foch')],
    departureKey: 'departure-1',
    lineId: 'lyon-metro-a',
    line: { id: 'lyon-metro-a', shortName: 'A', mode: 'metro', color: '#E8308A' },
    direction: 'Vaulx',
    missionCode: null,
    delayMin: 0,
    liveUntil: null,
    track: null,
    intermediateStops: [{ name: 'Cordeliers', arrivalAt: toInstant('08:07') }],
    disruptionSeverity: null,
    ...overrides,
  };
}

export function buildWalkLeg(overrides: Partial<WalkLeg> = {}): WalkLeg {
  return {
    kind: 'walk',
    from: { name: null, stopId: null, lat: 45.75, lng: 4.83 },
    to: buildPlace('Bellecour'),
    departureAt: toInstant('08:02'),
    arrivalAt: toInstant('08:05'),
    durationMin: 3,
    path: [buildPlace('Bellecour'), buildPlace('Bellecour')],
    ...overrides,
  };
}

export function buildJourney(overrides: Partial<Journey> = {}): Journey {
  return {
    id: 'journey-1',
    departureAt: toInstant('08:02'),
    arrivalAt: toInstant('08:11'),
    durationMin: 9,
    walkMin: 3,
    transferCount: 0,
    legs: [buildWalkLeg(), buildRideLeg()],
    avoidedLineIds: [],
    extraMin: null,
    ...overrides,
  };
}
