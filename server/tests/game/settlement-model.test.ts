import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  getGame,
  getLineId,
  getMe,
  LINE_NAMES,
  postStake,
  resetGame,
  settleAt,
  storeReport,
  useGameServer,
} from '../support/game.js';

const server = useGameServer();

const CANDIDATE_NAMES = ['A', 'B', 'C', 'D', 'E'];
const MORNING = '2027-01-12T08:00+01:00';
const WINDOW_START_MS = Date.parse('2027-01-11T23:59+01:00');
const WINDOW_END_MS = Date.parse('2027-01-12T23:59+01:00');
const REPORTER_COUNT = 3;

const instantArbitrary = fc.oneof(
  fc.constantFrom(WINDOW_START_MS - 1, WINDOW_START_MS, WINDOW_END_MS - 1, WINDOW_END_MS),
  fc.integer({ min: WINDOW_START_MS, max: WINDOW_END_MS }),
);

const dayArbitrary = fc.record({
  players: fc.array(
    fc.record({
      balance: fc.integer({ min: 0, max: 1500 }),
      lineName: fc.constantFrom(...CANDIDATE_NAMES),
      amount: fc.integer({ min: 1, max: 500 }),
    }),
    { minLength: REPORTER_COUNT, maxLength: 7 },
  ),
  reports: fc.array(
    fc.record({
      lineNames: fc.subarray(LINE_NAMES, { maxLength: 2 }),
      reporterIndex: fc.nat(REPORTER_COUNT - 1),
      receivedAtMs: instantArbitrary,
      thankedAtMs: fc.array(instantArbitrary, { maxLength: 2 }),
      isHidden: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 10 },
  ),
});

type Day = typeof dayArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function sumNumbers(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

function findModelWinner({ reports }: Day) {
  const standings = CANDIDATE_NAMES.map((name) => {
    const counted = reports.filter(
      ({ lineNames, isHidden, receivedAtMs }) =>
        lineNames.includes(name) &&
        !isHidden &&
        receivedAtMs >= WINDOW_START_MS &&
        receivedAtMs < WINDOW_END_MS,
    );
    const thankedAtMs = counted.flatMap((report) => report.thankedAtMs);
    return {
      name,
      score: counted.length + thankedAtMs.filter((instant) => instant < WINDOW_END_MS).length,
      reporterCount: new Set(counted.map((report) => report.reporterIndex)).size,
      firstMs: Math.min(...counted.map((report) => report.receivedAtMs)),
    };
  });
  return standings
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.reporterCount - a.reporterCount || a.firstMs - b.firstMs)
    .at(0)?.name;
}

function playModel(day: Day) {
  const winnerName = findModelWinner(day);
  const debits = day.players.map(({ amount, balance }) => (amount <= balance ? amount : 0));
  const winningDebits = debits.map((debit, index) =>
    day.players[index].lineName === winnerName ? debit : 0,
  );
  const totalPool = sumNumbers(debits);
  return {
    winningLineId: winnerName ? getLineId(winnerName) : null,
    totalPool,
    balances: day.players.map(({ balance }, index) => balance - (winnerName ? debits[index] : 0)),
    payouts: winningDebits.map(
      (debit) => debit && Math.floor((debit * totalPool) / sumNumbers(winningDebits)),
    ),
  };
}

async function playServer({ players, reports }: Day) {
  await resetGame(server);
  server.clock.setNow(MORNING);
  const clients = await Promise.all(
    players.map(({ balance }) => server.createUser({ fleezBalance: balance })),
  );
  await Promise.all(
    players.map(({ lineName, amount }, index) => postStake(clients[index], lineName, amount)),
  );
  for (const { lineNames, reporterIndex, receivedAtMs, thankedAtMs, isHidden } of reports) {
    await storeReport(server, lineNames, {
      userId: clients[reporterIndex].id,
      receivedAt: new Date(receivedAtMs),
      thankedAt: thankedAtMs.map((instant) => new Date(instant)),
      hiddenAt: isHidden ? new Date(receivedAtMs) : undefined,
    });
  }
  await settleAt(server);
  const { todayPrediction } = await getGame(server.api);
  const accounts = await Promise.all(clients.map(getMe));
  return {
    winningLineId: todayPrediction.winningLineId,
    totalPool: todayPrediction.totalPoolFleez,
    balances: accounts.map((account) => account.fleezBalance),
    payouts: accounts.map((account) => account.crownsTotal),
  };
}

it('settles random days like the reference model', { timeout: 180_000 }, async () => {
  const property = fc.asyncProperty(dayArbitrary, async (day) => {
    const result = await playServer(day);

    expect(result).toEqual(playModel(day));
    expect(Math.min(...result.balances)).toBeGreaterThanOrEqual(0);
    expect(sumNumbers(result.payouts)).toBeLessThanOrEqual(result.totalPool);
  });

  await fc.assert(property, { seed: 20270112, numRuns: 30 });
});
