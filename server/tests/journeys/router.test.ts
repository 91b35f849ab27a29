import { describe, expect, it } from 'vitest';

import { buildTestTimetable, type TestFeed } from '../support/gtfs-feed.js';
import { formatJourney, planJourneys, toInstant, type TripUpdate } from '../support/journeys.js';

/** 10 km apart, so that nobody walks between them. */
const STOPS: TestFeed['stops'] = {
  West: [45.75, 4.7],
  Hub: [45.75, 4.83],
  East: [45.75, 4.96],
  North: [45.84, 4.83],
};
/** 200 m north of Hub: a walk of 4 min. */
const ANNEX: [number, number] = [45.7518, 4.83];

interface Scenario {
  stops?: TestFeed['stops'];
  transfers?: TestFeed['transfers'];
  query?: object;
  updates?: TripUpdate[];
}

/** Searches from West to East at 08:00 unless `scenario.query` says otherwise. */
async function listOptions(
  tripsByLine: Record<string, TestFeed['lines'][number]['trips']>,
  { stops, transfers, query, updates }: Scenario = {},
) {
  const lines = Object.entries(tripsByLine).map(([shortName, trips]) => ({ shortName, trips }));
  const timetable = await buildTestTimetable({ stops: { ...STOPS, ...stops }, lines, transfers });
  const defaultQuery = { from: 'lyon-west', to: 'lyon-east', departAt: toInstant('08:00') };
  return planJourneys(timetable, { ...defaultQuery, ...query }, updates);
}

async function formatOptions(...parameters: Parameters<typeof listOptions>) {
  return (await listOptions(...parameters)).map(formatJourney);
}

async function formatBest(...parameters: Parameters<typeof listOptions>) {
  return (await formatOptions(...parameters)).at(0);
}

const arriveBy = (time: string) => ({ query: { departAt: undefined, arriveBy: toInstant(time) } });

describe('rides', () => {
  it('boards a trip that leaves at the requested time', async () => {
    const best = await formatBest({ A: ['West 07:59, East 08:19', 'West 08:00, East 08:20'] });
    expect(best).toBe('A West 08:00 > East 08:20');
  });

  it('takes an express that overtakes the trip before it', async () => {
    const best = await formatBest({
      A: ['West 08:00, Hub 08:20, East 08:40', 'West 08:05, Hub 08:15, East 08:25'],
    });
    expect(best).toBe('A West 08:05 > East 08:25');
  });

  it.each([
    'West 08:00 (no pickup), Hub 08:10, East 08:20, North 08:30',
    'West 08:00, Hub 08:10, East 08:20 (no drop-off), North 08:30',
  ])('finds no journey on "%s"', async (trip) => {
    expect(await formatOptions({ A: [trip] })).toEqual([]);
  });

  it('boards a loop at its second visit to the stop', async () => {
    const best = await formatBest({ A: ['West 07:50, Hub 08:00, West 08:10, East 08:30'] });
    expect(best).toBe('A West 08:10 > East 08:30');
  });

  it('ignores a trip of another date', async () => {
    const best = await formatBest({
      A: [{ calls: 'West 08:00, East 08:20', dates: ['2027-01-11'] }, 'West 09:00, East 09:20'],
    });
    expect(best).toBe('A West 09:00 > East 09:20');
  });
});

describe('transfers', () => {
  const ANNEX_LINES = {
    A: ['West 08:00, Hub 08:10'],
    B: ['Annex 08:13, East 08:23', 'Annex 08:14, East 08:24', 'Annex 08:17, East 08:27'],
  };

  it('needs 1 minute to change vehicles at one platform', async () => {
    const best = await formatBest({
      A: ['West 08:00, Hub 08:10'],
      B: ['Hub 08:10, East 08:20', 'Hub 08:11, East 08:21'],
    });
    expect(best).toBe('A West 08:00 > Hub 08:10, walk 1 min, B Hub 08:11 > East 08:21');
  });

  it('walks between close stops that the feed does not link', async () => {
    const best = await formatBest(ANNEX_LINES, { stops: { Annex: ANNEX } });
    expect(best).toBe('A West 08:00 > Hub 08:10, walk 4 min, B Annex 08:14 > East 08:24');
  });

  it.each([
    [300, 'A West 08:00 > Hub 08:10, walk 5 min, B Annex 08:17 > East 08:27'],
    [225, 'A West 08:00 > Hub 08:10, walk 3 min, B Annex 08:13 > East 08:23'],
    [226, 'A West 08:00 > Hub 08:10, walk 4 min, B Annex 08:14 > East 08:24'],
  ])('applies a feed transfer of %i s with a tolerance of 45 s', async (durationSec, expected) => {
    const best = await formatBest(ANNEX_LINES, {
      stops: { Annex: ANNEX },
      transfers: [['Hub', 'Annex', durationSec]],
    });
    expect(best).toBe(expected);
  });

  it('leaves as late as the connection allows', async () => {
    const best = await formatBest({
      A: ['West 08:00, Hub 08:10', 'West 08:20, Hub 08:30', 'West 08:40, Hub 08:50'],
      B: ['Hub 08:35, East 08:45'],
    });
    expect(best).toBe('A West 08:20 > Hub 08:30, walk 1 min, B Hub 08:35 > East 08:45');
  });
});

describe('walking', () => {
  it('walks to and from the stops near coordinates', async () => {
    const query = { from: { lat: 45.7518, lng: 4.7 }, to: { lat: 45.7545, lng: 4.96 } };
    const best = await formatBest(
      { A: ['West 08:03, East 08:23', 'West 08:04, East 08:24'] },
      { query },
    );
    expect(best).toBe('walk 4 min, A West 08:04 > East 08:24, walk 9 min');
  });

  it('walks to a neighbouring stop that has a faster line', async () => {
    const best = await formatBest(
      { A: ['Hub 08:00, East 08:40'], B: ['Annex 08:05, East 08:15'] },
      { stops: { Annex: ANNEX }, query: { from: 'lyon-hub' } },
    );
    expect(best).toBe('walk 4 min, B Annex 08:05 > East 08:15');
  });

  it('offers only the walk when every ride lasts longer', async () => {
    const options = await formatOptions(
      { A: ['Hub 08:00, North 08:05, Annex 08:10'] },
      { stops: { Annex: ANNEX }, query: { from: 'lyon-hub', to: 'lyon-annex' } },
    );
    expect(options).toEqual(['walk 4 min']);
  });

  it('finds nothing from a point with no stop in reach', async () => {
    const query = { from: { lat: 45.6, lng: 4.7 } };
    expect(await formatOptions({ A: ['West 08:00, East 08:20'] }, { query })).toEqual([]);
  });
});

describe('times', () => {
  it("boards yesterday's trip after midnight", async () => {
    const [best] = await listOptions(
      { A: [{ calls: 'West 24:30, East 24:50', dates: ['2027-01-11'] }] },
      { query: { departAt: toInstant('00:15') } },
    );
    expect(best.arrivalAt).toBe('2027-01-11T23:50:00.000Z');
  });

  it('reaches into the next morning', async () => {
    const [best] = await listOptions(
      { A: ['West 05:30, East 05:50'] },
      { query: { departAt: toInstant('23:00') } },
    );
    expect(best.departureAt).toBe('2027-01-13T04:30:00.000Z');
  });

  it.each([
    ['2027-03-27T22:00:00Z', '2027-03-28T04:30:00.000Z'],
    ['2027-10-30T22:00:00Z', '2027-10-31T05:30:00.000Z'],
  ])('from %s, across a change of the clocks, finds 06:30 at %s', async (departAt, expected) => {
    const query = { departAt: new Date(departAt) };
    const [best] = await listOptions({ A: ['West 06:30, East 06:50'] }, { query });
    expect(best.departureAt).toBe(expected);
  });

  it('lists the latest departures first when arriving by a time', async () => {
    const options = await formatOptions(
      { A: ['West 08:00, East 08:20', 'West 08:10, East 08:30', 'West 08:11, East 08:31'] },
      arriveBy('08:30'),
    );
    expect(options).toEqual(['A West 08:10 > East 08:30', 'A West 08:00 > East 08:20']);
  });

  it('arrives as early as the latest departure allows', async () => {
    const best = await formatBest(
      { A: ['West 08:00, Hub 08:10'], B: ['Hub 08:15, East 08:25', 'Hub 08:45, East 08:55'] },
      arriveBy('09:00'),
    );
    expect(best).toBe('A West 08:00 > Hub 08:10, walk 1 min, B Hub 08:15 > East 08:25');
  });

  it('leaves the evening before to arrive early in the morning', async () => {
    const [best] = await listOptions({ A: ['West 23:00, East 23:20'] }, arriveBy('05:00'));
    expect(best.departureAt).toBe('2027-01-11T22:00:00.000Z');
  });
});

describe('real-time data', () => {
  const LINES = { A: ['West 08:00, Hub 08:10, East 08:20', 'West 08:10, Hub 08:20, East 08:30'] };

  it.each([
    ['is cancelled', { isCancelled: true }],
    ['skips the origin', { skippedPositions: [0] }],
    ['skips the destination', { skippedPositions: [2] }],
  ])('never offers a trip that %s', async (_, update) => {
    const options = await formatOptions(LINES, { updates: [{ tripId: 'A-1', ...update }] });
    expect(options).toEqual(['A West 08:10 > East 08:30']);
  });

  it('rides through a skipped stop without listing it', async () => {
    const [best] = await listOptions(LINES, {
      updates: [{ tripId: 'A-1', skippedPositions: [1] }],
    });
    expect(best.legs).toMatchObject([
      { departureAt: '2027-01-12T07:00:00.000Z', intermediateStops: [] },
    ]);
  });

  it('boards a late trip after its scheduled time', async () => {
    const best = await formatBest(LINES, {
      query: { departAt: toInstant('08:02') },
      updates: [{ tripId: 'A-1', delaysMin: [4, 4, 3] }],
    });
    expect(best).toBe('A West 08:04 > East 08:23');
  });

  it.each([
    ['a served stop', [], 'A Hub 08:10 > East 08:30'],
    ['a skipped stop', [0], 'A Hub 08:10 > East 08:20'],
  ])(
    'keeps a predicted departure that is before the time of %s',
    async (_, skippedPositions, expected) => {
      const best = await formatBest(
        { A: ['West 08:00, Hub 08:10, East 08:20'] },
        {
          query: { from: 'lyon-hub' },
          updates: [{ tripId: 'A-1', delaysMin: [30, 0, 0], skippedPositions }],
        },
      );
      expect(best).toBe(expected);
    },
  );

  it('drops a connection that a delay breaks', async () => {
    const best = await formatBest(
      { A: ['West 08:00, Hub 08:10'], B: ['Hub 08:12, East 08:22', 'Hub 08:30, East 08:40'] },
      { updates: [{ tripId: 'A-1', delaysMin: [0, 5] }] },
    );
    expect(best).toBe('A West 08:00 > Hub 08:15, walk 1 min, B Hub 08:30 > East 08:40');
  });
});

describe('options', () => {
  it('offers the fastest, one with fewer transfers and the next departures', async () => {
    const options = await formatOptions({
      A: ['West 08:00, Hub 08:10', 'West 08:20, Hub 08:30', 'West 08:40, Hub 08:50'],
      B: ['Hub 08:12, East 08:22', 'Hub 08:32, East 08:42', 'Hub 08:52, East 09:02'],
      C: ['West 08:00, East 08:30'],
    });
    expect(options).toEqual([
      'A West 08:00 > Hub 08:10, walk 1 min, B Hub 08:12 > East 08:22',
      'C West 08:00 > East 08:30',
      'A West 08:20 > Hub 08:30, walk 1 min, B Hub 08:32 > East 08:42',
      'A West 08:40 > Hub 08:50, walk 1 min, B Hub 08:52 > East 09:02',
    ]);
  });

  it('omits a journey that leaves earlier and arrives later', async () => {
    const options = await formatOptions({
      A: ['West 08:00, East 08:30'],
      B: ['West 08:05, East 08:25'],
    });
    expect(options).toEqual(['B West 08:05 > East 08:25']);
  });
});
