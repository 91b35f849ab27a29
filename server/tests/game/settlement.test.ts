import { eq } from 'drizzle-orm';
import type { RowDataPacket } from 'mysql2/promise';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { users } from '../../src/db/schema/users.js';
import { settleDueGames } from '../../src/modules/game/game-jobs.js';
import {
  createStaker,
  getGame,
  getMe,
  postStake,
  settleAt,
  SETTLEMENT_INSTANT,
  storeReports,
  useGameServer,
} from '../support/game.js';

const server = useGameServer();

/** Line A wins. The pool is 800, of which 100 and 300 are on A. */
async function playWinningDay() {
  const smallWinner = await createStaker(server, 'A', 100);
  const largeWinner = await createStaker(server, 'A', 300);
  const loser = await createStaker(server, 'B', 400);
  await storeReports(server, 'AAB');
  return { smallWinner, largeWinner, loser };
}

/** Blocks a settlement after its payouts, and returns a function that drops its connection. */
async function blockSettlement() {
  const { pool, name } = server.context.database;
  const blocker = await pool.getConnection();
  await blocker.beginTransaction();
  await blocker.query('SELECT * FROM prediction_candidates FOR UPDATE');
  return async function dropSettlementConnection() {
    const connectionId = await vi.waitUntil(
      async () => {
        const [rows] = await pool.query<RowDataPacket[]>(
          'SELECT id FROM information_schema.processlist WHERE db = ? AND info LIKE ?',
          [name, 'update `prediction_candidates`%'],
        );
        return rows.at(0)?.id;
      },
      { timeout: 10_000 },
    );
    await pool.query('KILL CONNECTION ?', [connectionId]);
    await blocker.rollback();
    blocker.release();
  };
}

describe('settlement', () => {
  it('pays 200 and 600 crowns for 100 and 300 of a pool of 800, and no Fleez', async () => {
    const { smallWinner, largeWinner, loser } = await playWinningDay();

    await settleAt(server);

    expect(await Promise.all([smallWinner, largeWinner, loser].map(getMe))).toMatchObject([
      { crownsMonth: 200, crownsTotal: 200, fleezBalance: 900 },
      { crownsMonth: 600, crownsTotal: 600, fleezBalance: 700 },
      { crownsMonth: 0, crownsTotal: 0, fleezBalance: 600 },
    ]);
  });

  it('rounds a payout down', async () => {
    const winner = await createStaker(server, 'A', 2);
    await createStaker(server, 'A', 1);
    await createStaker(server, 'B', 7);
    await storeReports(server, 'A');

    await settleAt(server);

    expect((await getGame(winner)).todayPrediction.myStake.payoutCrowns).toBe(6);
  });

  it('refunds the stakes when no candidate was reported', async () => {
    const user = await createStaker(server, 'A', 100);
    await storeReports(server, 'G');

    await settleAt(server);

    expect(await getMe(user)).toMatchObject({ fleezBalance: 1000, crownsTotal: 0 });
    expect((await getGame(user)).todayPrediction.myStake.outcome).toBe('refunded');
  });

  it('neither pays nor refunds when nobody staked on the winner', async () => {
    const user = await createStaker(server, 'A', 100);
    await storeReports(server, 'B');

    await settleAt(server);

    expect(await getMe(user)).toMatchObject({ fleezBalance: 900, crownsTotal: 0 });
    expect((await getGame(user)).todayPrediction.myStake.payoutCrowns).toBe(0);
  });

  it('pays a premium user like any other', async () => {
    const user = await server.createUser({ isPremium: true });
    await postStake(user, 'A', 100);
    await storeReports(server, 'A');

    await settleAt(server);

    expect(await getMe(user)).toMatchObject({ fleezBalance: 900, crownsTotal: 100 });
  });

  it('keeps the payouts of others when a winner deletes their account', async () => {
    const { smallWinner, largeWinner } = await playWinningDay();
    await server.context.db.delete(users).where(eq(users.id, largeWinner.id));

    await settleAt(server);

    expect((await getMe(smallWinner)).crownsTotal).toBe(200);
  });

  it('credits the pack that the user was in when staking', async () => {
    const [user, founder] = await server.createUsers(2);
    const firstPack = (await founder.post('/packs', { name: 'Les Premiers' })).body;
    await user.post(`/packs/${firstPack.id}/join`);
    await postStake(user, 'A', 100);
    await postStake(founder, 'A', 20);
    await user.post(`/packs/${firstPack.id}/leave`);
    await user.post('/packs', { name: 'Les Seconds' });
    await storeReports(server, 'A');

    await settleAt(server);

    expect((await user.get('/packs')).body.items).toMatchObject([
      { name: 'Les Premiers', crownsMonth: 120 },
      { name: 'Les Seconds', crownsMonth: 0 },
    ]);
  });

  it('changes nothing when the job runs again', async () => {
    const { smallWinner } = await playWinningDay();
    await settleAt(server);

    await settleAt(server);

    expect((await getMe(smallWinner)).crownsTotal).toBe(200);
  });

  it('pays once when two instances run the job without its lock', async () => {
    const { smallWinner } = await playWinningDay();
    const sibling = await server.startSibling();
    onTestFinished(sibling.stop);
    server.clock.setNow(SETTLEMENT_INSTANT);

    await Promise.all([server, sibling].map(({ context }) => settleDueGames(context)));

    expect((await getMe(smallWinner)).crownsTotal).toBe(200);
  });

  it('pays nothing when its connection drops midway, and once on the next run', async () => {
    const { smallWinner } = await playWinningDay();
    const dropSettlementConnection = await blockSettlement();

    const [interrupted] = await Promise.allSettled([settleAt(server), dropSettlementConnection()]);
    const userAfterFailure = await getMe(smallWinner);
    await settleAt(server);

    expect(interrupted.status).toBe('rejected');
    expect(userAfterFailure.crownsTotal).toBe(0);
    expect((await getMe(smallWinner)).crownsTotal).toBe(200);
  });
});
