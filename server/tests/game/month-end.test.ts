import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { users } from '../../src/db/schema/users.js';
import { exportGameData } from '../../src/modules/game/game-export.js';
import { settleDueGames } from '../../src/modules/game/game-jobs.js';
import {
  createStaker,
  formatScores,
  getGame,
  getMe,
  listEarnedBadgeCodes,
  postStake,
  settleAt,
  storeReports,
  useGameServer,
} from '../support/game.js';

const MONTH_END = '2027-01-31T23:59+01:00';

const server = useGameServer({ now: '2027-01-31T08:00+01:00' });

async function getHallOfShame(query = '') {
  return (await server.api.get(`/game/hall-of-shame?network=lyon${query}`)).body;
}

async function listWinners() {
  return (await server.api.get('/game/winners')).body.items;
}

/** The user founds a pack and wins 100 crowns on the last day. */
async function createWinner() {
  const user = await server.createUser({ displayName: 'Strapontin' });
  const pack = (await user.post('/packs', { name: 'Les Retards' })).body;
  await postStake(user, 'A', 100);
  await storeReports(server, 'A');
  return { user, pack };
}

describe('month end', () => {
  it('resets crownsMonth after the last settlement, and keeps crownsTotal and Fleez', async () => {
    const { user, pack } = await createWinner();

    await settleAt(server, MONTH_END);

    expect(await getMe(user)).toMatchObject({
      crownsMonth: 0,
      crownsTotal: 100,
      fleezBalance: 900,
    });
    expect((await user.get(`/packs/${pack.id}`)).body.crownsMonth).toBe(0);
  });

  it('does not run before 23:59', async () => {
    await createWinner();

    await settleAt(server, '2027-01-31T23:58:59.999+01:00');

    expect(await getHallOfShame()).toEqual({ month: null, items: [], publishedMonths: [] });
  });

  it('crowns the top user and the top pack', async () => {
    await createWinner();
    await createStaker(server, 'A', 99);

    await settleAt(server, MONTH_END);

    expect(await listWinners()).toEqual([
      {
        month: '2027-01',
        users: [{ displayName: 'Strapontin', mascotId: 'pigeon', crowns: 100 }],
        packs: [{ name: 'Les Retards', crowns: 100 }],
      },
    ]);
  });

  it('crowns every tied leader', async () => {
    await createWinner();
    const tiedUser = await createStaker(server, 'A', 100);

    await settleAt(server, MONTH_END);

    expect((await listWinners())[0].users).toHaveLength(2);
    expect(await listEarnedBadgeCodes(tiedUser)).toEqual(['monthly_winner']);
  });

  it('crowns nobody with 0 crowns', async () => {
    await createStaker(server, 'A', 100);

    await settleAt(server, MONTH_END);

    expect(await listWinners()).toEqual([]);
  });

  it('awards the badge only to members of the top pack who staked for it', async () => {
    const { pack } = await createWinner();
    const [contributor, newcomer] = await server.createUsers(2);
    await contributor.post(`/packs/${pack.id}/join`);
    await postStake(contributor, 'B', 10);
    await newcomer.post(`/packs/${pack.id}/join`);

    await settleAt(server, MONTH_END);

    expect(await listEarnedBadgeCodes(contributor)).toEqual(['monthly_winner']);
    expect(await listEarnedBadgeCodes(newcomer)).toEqual([]);
  });

  it('keeps a past win without the name of a deleted account', async () => {
    const { user } = await createWinner();
    await settleAt(server, MONTH_END);

    await server.context.db.delete(users).where(eq(users.id, user.id));

    expect((await listWinners())[0].users).toEqual([
      { displayName: null, mascotId: null, crowns: 100 },
    ]);
  });

  it("keeps each prediction's crowns in its month after downtime across the month end", async () => {
    const { user } = await createWinner();
    server.clock.setNow('2027-01-31T20:00+01:00');
    const { tomorrowPrediction } = await getGame(user);
    const stake = { predictionId: tomorrowPrediction.id, lineId: 'lyon-metro-a', amount: 30 };
    await user.post('/game/stakes', stake);
    await storeReports(server, 'A', { receivedAt: '2027-02-01T07:00+01:00' });

    await settleAt(server, '2027-02-05T12:00+01:00');

    expect(await getMe(user)).toMatchObject({ crownsMonth: 30, crownsTotal: 130 });
    expect(await listWinners()).toMatchObject([{ month: '2027-01', users: [{ crowns: 100 }] }]);
  });

  it('closes October at 23:59 on its 25-hour last day', async () => {
    server.clock.setNow('2027-10-31T08:00+01:00');
    await createWinner();

    await settleAt(server, '2027-10-31T22:58:59.999Z');
    const earlyWinners = await listWinners();
    await settleAt(server, '2027-10-31T22:59Z');

    expect(earlyWinners).toEqual([]);
    expect(await listWinners()).toMatchObject([{ month: '2027-10' }]);
  });

  it('runs once when two instances run the job without its lock', async () => {
    await createWinner();
    const sibling = await server.startSibling();
    onTestFinished(sibling.stop);
    server.clock.setNow(MONTH_END);

    await Promise.all([server, sibling].map(({ context }) => settleDueGames(context)));

    expect(await listWinners()).toMatchObject([{ users: [{ crowns: 100 }] }]);
  });
});

describe('the Hall of Shame', () => {
  it("ranks the month's top 5 of all lines", async () => {
    await getGame(server.api);
    await storeReports(server, 'GGGGBBA', { receivedAt: '2027-01-01T08:00+01:00' });
    await storeReports(server, 'GGBBBCCCCDDDEE');
    await storeReports(server, 'FFFFFFF', { receivedAt: '2026-12-31T23:58+01:00' });

    await settleAt(server, MONTH_END);

    const { month, items } = await getHallOfShame();
    expect(month).toBe('2027-01');
    expect(formatScores(items)).toBe('G 6, B 5, C 4, D 3, E 2');
    expect(items.map(({ rank }) => rank)).toEqual([1, 2, 3, 4, 5]);
  });

  it('keeps earlier months, without their unreported lines', async () => {
    await createWinner();
    await storeReports(server, 'B', { receivedAt: '2027-02-10T08:00+01:00' });

    await settleAt(server, '2027-03-02T08:00+01:00');

    const { publishedMonths, items } = await getHallOfShame('&month=2027-01');
    expect(publishedMonths).toEqual(['2027-02', '2027-01']);
    expect(formatScores(items)).toBe('A 1');
  });

  it('refuses a month that does not exist', async () => {
    expect((await getHallOfShame('&month=2027-13')).error.code).toBe('INVALID_REQUEST');
  });
});

describe('GET /game/leaderboards', () => {
  it('gives tied users one rank and omits users without a crown', async () => {
    const [user] = await Promise.all(
      [20, 50, 50, 0].map((crownsMonth) => server.createUser({ crownsMonth })),
    );

    const { body } = await user.get('/game/leaderboards');

    expect(body.users.map(({ rank }) => rank)).toEqual([1, 1, 3]);
    expect(body).toMatchObject({ month: '2027-01', endsAt: '2027-01-31T22:59:00.000Z', myRank: 3 });
  });

  it('shows no email or balance', async () => {
    await server.createUser({ crownsMonth: 1 });

    const { body } = await server.api.get('/game/leaderboards');

    expect(Object.keys(body.users[0]).join()).toBe('id,displayName,mascotId,crownsMonth,rank');
  });
});

describe('exportGameData', () => {
  it("returns the user's stakes, badges, pack, streak and wins, and nobody else's", async () => {
    const { user, pack } = await createWinner();
    await createStaker(server, 'A', 10);
    await settleAt(server, MONTH_END);
    const [row] = await server.context.db.select().from(users).where(eq(users.id, user.id));

    expect(await exportGameData(server.context, row)).toMatchObject({
      stakes: [{ amount: 100, payoutCrowns: 100 }],
      badges: [{ code: 'monthly_winner' }],
      pack: { id: pack.id, name: 'Les Retards' },
      streak: { lastOpenDate: '2027-01-31', dayCount: 1 },
      monthlyWins: [{ month: '2027-01', crowns: 100 }],
    });
  });
});
