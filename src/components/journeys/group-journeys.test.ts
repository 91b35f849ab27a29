import { buildJourney, buildRideLeg } from '@jest-support/journey-builders';
import { addDays } from 'date-fns';

import { groupJourneys } from './group-journeys';

const BEST = buildJourney({ id: 'best', legs: [buildRideLeg()] });

it('merges a later departure of the same route', () => {
  const later = { ...BEST, id: 'later' };

  expect(groupJourneys([BEST, later])).toEqual([{ best: BEST, alternatives: [later] }]);
});

it('keeps the way round a disruption above the later departures of the disrupted route', () => {
  const detour = { ...BEST, id: 'detour', avoidedLineIds: ['lyon-metro-a'] };

  const groups = groupJourneys([BEST, detour, { ...BEST, id: 'later' }]);

  expect(groups.map(({ best }) => best.id)).toEqual(['best', 'detour', 'later']);
});

it.each([
  ['takes another line', { legs: [buildRideLeg({ lineId: 'lyon-metro-d' })] }],
  ['meets planned works', { legs: [buildRideLeg({ disruptionSeverity: 'blocking' })] }],
  ['leaves the next day', { departureAt: addDays(BEST.departureAt, 1).toISOString() }],
])('keeps apart an option that %s', (_title, overrides) => {
  expect(groupJourneys([BEST, { ...BEST, ...overrides }])).toHaveLength(2);
});
