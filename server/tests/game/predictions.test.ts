import { describe, expect, it } from 'vitest';

import { countStatuses, runConcurrently } from '../support/api-client.js';
import {
  createStaker,
  formatScores,
  getGame,
  getLineId,
  settleAt,
  storeReport,
  storeReports,
  useGameServer,
} from '../support/game.js';

const server = useGameServer();

describe('GET /game', () => {
  it('offers the five main lines when nothing was reported', async () => {
    const { todayPrediction } = await getGame(server.api);

    expect(todayPrediction).toMatchObject({
      date: '2027-01-12',
      status: 'open',
      closesAt: '2027-01-12T08:00:00.000Z',
      settlesAt: '2027-01-12T22:59:00.000Z',
      candidateLineIds: ['A', 'B', 'C', 'D', 'E'].map(getLineId),
      myStake: null,
    });
  });

  it('puts the highest scores of the previous 7 days first', async () => {
    await storeReports(server, 'GG', { receivedAt: '2027-01-05T08:00+01:00' });
    await storeReports(server, 'C', { receivedAt: '2027-01-11T08:00+01:00' });
    await storeReports(server, 'FFF', { receivedAt: '2027-01-04T08:00+01:00' });

    const { todayPrediction } = await getGame(server.api);

    expect(todayPrediction.candidateLineIds).toEqual(['G', 'C', 'A', 'B', 'D'].map(getLineId));
    expect(todayPrediction.candidates[0].recentScore).toBe(2);
  });

  it('keeps the candidates once the prediction exists', async () => {
    await getGame(server.api);

    await storeReports(server, 'G', { receivedAt: '2027-01-11T08:00+01:00' });

    expect((await getGame(server.api)).todayPrediction.candidateLineIds).not.toContain(
      'lyon-metro-g',
    );
  });

  it("counts a line's wins of the previous 7 days", async () => {
    await getGame(server.api);
    await storeReports(server, 'B');

    await settleAt(server);

    const { tomorrowPrediction } = await getGame(server.api);
    expect(tomorrowPrediction.candidates[0]).toMatchObject({
      lineId: 'lyon-metro-b',
      recentWinCount: 1,
    });
  });

  it.each([
    ['08:59:59.999', 'open', undefined],
    ['09:00:00.000', 'closed', 'open'],
  ])('at %s, today is %s and tomorrow is %s', async (time, todayStatus, tomorrowStatus) => {
    server.clock.setNow(`2027-01-12T${time}+01:00`);

    const game = await getGame(server.api);

    expect(game.todayPrediction.status).toBe(todayStatus);
    expect(game.tomorrowPrediction?.status).toBe(tomorrowStatus);
  });

  it('shows the pool of each candidate', async () => {
    await createStaker(server, 'A', 100);
    await createStaker(server, 'A', 50);
    await createStaker(server, 'C', 20);

    const { todayPrediction } = await getGame(server.api);

    expect(todayPrediction).toMatchObject({ totalPoolFleez: 170, stakeCount: 3 });
    expect(todayPrediction.candidates.map(({ poolFleez }) => poolFleez)).toEqual([
      150, 0, 20, 0, 0,
    ]);
  });

  it('updates the standings with each report after 09:00', async () => {
    server.clock.setNow('2027-01-12T12:00+01:00');
    await storeReports(server, 'B');
    await getGame(server.api);

    await storeReports(server, 'DD');

    const { todayPrediction } = await getGame(server.api);
    expect(formatScores(todayPrediction.candidates)).toBe('D 2, B 1, A 0, C 0, E 0');
  });

  it.each([
    [9, '13:00', 'B 1000, A 0, C 0, D 0, E 0'],
    [10, '14:00', 'B 1000, D 1, A 0, C 0, E 0'],
  ])(
    'on a day of 1,000 points, has %i s after %s the standings %s',
    async (seconds, time, expected) => {
      server.clock.setNow(`2027-01-12T${time}+01:00`);
      await storeReport(server, ['B'], { thankedAt: Array(999).fill(server.clock.getNow()) });
      await getGame(server.api);
      await storeReports(server, 'D');

      server.clock.advance({ seconds });

      const { todayPrediction } = await getGame(server.api);
      expect(formatScores(todayPrediction.candidates)).toBe(expected);
    },
  );

  it("shows yesterday's result with the user's stake", async () => {
    const user = await createStaker(server, 'A', 100);
    await storeReports(server, 'A');

    await settleAt(server, '2027-01-13T08:00+01:00');

    expect((await getGame(user)).yesterdayPrediction).toMatchObject({
      status: 'settled',
      winningLineId: 'lyon-metro-a',
      myStake: { outcome: 'won', payoutCrowns: 100 },
    });
  });

  it('answers 20 simultaneous first requests', async () => {
    const responses = await runConcurrently(20, () => server.api.get('/game?network=lyon'));

    expect(countStatuses(responses)).toEqual({ 200: 20 });
  });

  it('has no game on a network without a timetable', async () => {
    const response = await server.api.get('/game?network=nice');

    expect(response.errorCode).toBe('NETWORK_UNAVAILABLE');
  });
});

describe('the scheduled jobs', () => {
  it('open and settle a prediction that nobody requested', async () => {
    await server.runJobs();
    await storeReports(server, 'C');

    server.clock.setNow('2027-01-13T08:00+01:00');
    await server.runJobs();

    expect((await getGame(server.api)).yesterdayPrediction.winningLineId).toBe('lyon-metro-c');
  });
});
