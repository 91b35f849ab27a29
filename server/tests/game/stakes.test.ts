import { describe, expect, it, vi } from 'vitest';

import { placeStake } from '../../src/modules/game/stake-service.js';
import { countStatuses, runConcurrently } from '../support/api-client.js';
import {
  createStaker,
  getGame,
  getMe,
  postStake,
  settleAt,
  storeReports,
  useGameServer,
} from '../support/game.js';

const server = useGameServer();

describe('POST /game/stakes', () => {
  it('debits the stake at once', async () => {
    const user = await server.createUser();

    const response = await postStake(user, 'A', 500);

    expect(response.body).toMatchObject({ amount: 500, outcome: 'pending', payoutCrowns: null });
    expect((await getMe(user)).fleezBalance).toBe(500);
  });

  it.each([
    ['A', 0, 'INVALID_REQUEST'],
    ['A', -5, 'INVALID_REQUEST'],
    ['A', 1.5, 'INVALID_REQUEST'],
    ['A', '10', 'INVALID_REQUEST'],
    ['A', 501, 'INVALID_REQUEST'],
    ['A', 301, 'INSUFFICIENT_FLEEZ'],
    ['G', 10, 'UNKNOWN_LINE'],
  ])('refuses line %s with amount %j as %s', async (lineName, amount, errorCode) => {
    const user = await server.createUser({ fleezBalance: 300 });

    const response = await postStake(user, lineName, amount);

    expect(response.errorCode).toBe(errorCode);
    expect((await getMe(user)).fleezBalance).toBe(300);
    expect((await getGame(user)).todayPrediction.totalPoolFleez).toBe(0);
  });

  it('requires a session', async () => {
    expect((await postStake(server.api, 'A', 10)).status).toBe(401);
  });

  it('refuses a prediction that has not opened', async () => {
    const user = await server.createUser();
    const stake = { predictionId: 'lyon-2027-01-13', lineId: 'lyon-metro-a', amount: 10 };

    expect((await user.post('/game/stakes', stake)).errorCode).toBe('NOT_FOUND');
  });

  it.each([
    ['2027-01-12T08:59:59.999+01:00', undefined],
    ['2027-01-12T09:00:00.000+01:00', 'PREDICTION_CLOSED'],
    ['2027-03-28T08:59:59.999+02:00', undefined],
    ['2027-03-28T09:00:00.000+02:00', 'PREDICTION_CLOSED'],
    ['2027-10-31T08:59:59.999+01:00', undefined],
    ['2027-10-31T09:00:00.000+01:00', 'PREDICTION_CLOSED'],
  ])('at %s answers with the error %s', async (now, errorCode) => {
    server.clock.setNow(now);
    const user = await server.createUser();

    expect((await postStake(user, 'A', 10)).errorCode).toBe(errorCode);
  });

  it('refuses a stake that arrives before 09:00 and gets its lock at 09:00', async () => {
    const user = await server.createUser();
    await getGame(user);
    const getNow = vi
      .fn(() => new Date('2027-01-12T09:00:00+01:00'))
      .mockReturnValueOnce(new Date('2027-01-12T08:59:59.999+01:00'));
    const stake = { predictionId: 'lyon-2027-01-12', lineId: 'lyon-metro-a', amount: 10 };

    const result = placeStake({ ...server.context, clock: { getNow } }, user.id, stake);

    await expect(result).rejects.toMatchObject({ code: 'PREDICTION_CLOSED' });
  });

  it('accepts one of 20 simultaneous stakes by one user', async () => {
    const user = await server.createUser();

    const responses = await runConcurrently(20, () => postStake(user, 'A', 100));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 19 });
    expect((await getMe(user)).fleezBalance).toBe(900);
  });

  it('adds the simultaneous stakes of 20 users to the pool', async () => {
    const stakers = await server.createUsers(20);

    await Promise.all(stakers.map((user) => postStake(user, 'A', 10)));

    expect((await getGame(server.api)).todayPrediction.totalPoolFleez).toBe(200);
  });
});

describe('GET /game/stakes', () => {
  it("lists only the user's own stakes, newest first", async () => {
    const user = await createStaker(server, 'A', 100);
    await createStaker(server, 'B', 30);
    await storeReports(server, 'B');
    await settleAt(server, '2027-01-13T08:00+01:00');
    await postStake(user, 'C', 40);

    const { body } = await user.get('/game/stakes?network=lyon');

    expect(body.items).toMatchObject([
      { date: '2027-01-13', line: { shortName: 'C' }, outcome: 'pending' },
      { date: '2027-01-12', line: { shortName: 'A' }, outcome: 'lost' },
    ]);
  });
});
