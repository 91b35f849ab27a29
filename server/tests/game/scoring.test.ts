import { beforeEach, describe, expect, it } from 'vitest';

import {
  formatScores,
  getGame,
  settleAt,
  storeReport,
  storeReports,
  useGameServer,
} from '../support/game.js';

const server = useGameServer();

async function getSettledPrediction(now?: string) {
  await settleAt(server, now);
  return (await getGame(server.api)).todayPrediction;
}

describe("a line's score", () => {
  beforeEach(async () => {
    await getGame(server.api);
  });

  it('adds one for each report and one for each thank', async () => {
    await storeReports(server, 'AA');
    await storeReport(server, ['B'], { thankedAt: ['2027-01-12T10:00Z', '2027-01-12T11:00Z'] });

    const { candidates } = await getSettledPrediction();

    expect(formatScores(candidates)).toBe('B 3, A 2, C 0, D 0, E 0');
  });

  it('counts a report for each of its lines', async () => {
    await storeReport(server, ['A', 'C']);

    const { candidates } = await getSettledPrediction();

    expect(formatScores(candidates)).toBe('A 1, C 1, B 0, D 0, E 0');
  });

  it.each([
    ['hidden', { hiddenAt: new Date(0) }],
    ['deleted', { deletedAt: new Date(0) }],
  ])('ignores a %s report', async (_status, overrides) => {
    await storeReport(server, ['A'], overrides);

    expect((await getSettledPrediction()).winningLineId).toBeNull();
  });

  it('ignores thanks from 23:59, also when the job is late', async () => {
    const thankedAt = ['2027-01-12T23:58:59.999+01:00', '2027-01-12T23:59:00+01:00'];
    await storeReport(server, ['A'], { thankedAt });

    const { candidates } = await getSettledPrediction('2027-01-12T23:59:50+01:00');

    expect(candidates[0].score).toBe(2);
  });

  it('never makes a line outside the candidates win', async () => {
    await storeReports(server, 'GGB');

    expect((await getSettledPrediction()).winningLineId).toBe('lyon-metro-b');
  });

  it('breaks a tie by the number of distinct reporters', async () => {
    const [first, second] = await server.createUsers(2);
    await storeReports(server, 'AA', { userId: first.id, receivedAt: '2027-01-12T06:00Z' });
    await storeReports(server, 'B', { userId: first.id });
    await storeReports(server, 'B', { userId: second.id });

    const { winningLineId, candidates } = await getSettledPrediction();

    expect(winningLineId).toBe('lyon-metro-b');
    expect(formatScores(candidates)).toBe('B 2, A 2, C 0, D 0, E 0');
  });

  it('then breaks a tie by the earliest report', async () => {
    await storeReports(server, 'A', { receivedAt: '2027-01-12T06:00:00.001Z' });
    await storeReports(server, 'C', { receivedAt: '2027-01-12T06:00:00.000Z' });

    expect((await getSettledPrediction()).winningLineId).toBe('lyon-metro-c');
  });
});

describe('the scoring window', () => {
  it.each([
    ['an ordinary day', '2027-01-11T22:59Z', '2027-01-12T22:59Z'],
    ['the 23-hour day', '2027-03-27T22:59Z', '2027-03-28T21:59Z'],
    ['the 25-hour day', '2027-10-30T21:59Z', '2027-10-31T22:59Z'],
  ])('of %s runs from %s to just before %s', async (_day, start, end) => {
    const beforeEnd = new Date(Date.parse(end) - 1);
    server.clock.setNow(beforeEnd);
    await getGame(server.api);
    await storeReports(server, 'A', { receivedAt: new Date(Date.parse(start) - 1) });
    await storeReports(server, 'B', { receivedAt: start });
    await storeReports(server, 'C', { receivedAt: beforeEnd });
    await storeReports(server, 'D', { receivedAt: end });

    const { status } = await getSettledPrediction(beforeEnd.toISOString());
    const { candidates } = await getSettledPrediction(end);

    expect(status).toBe('closed');
    expect(formatScores(candidates)).toBe('B 1, C 1, A 0, D 0, E 0');
  });
});
