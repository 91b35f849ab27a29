import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach } from 'vitest';

import {
  closedMonths,
  monthlyWinners,
  predictions,
  shameEntries,
} from '../../src/db/schema/game.js';
import { packs } from '../../src/db/schema/packs.js';
import { reports } from '../../src/db/schema/reports.js';
import { thanks } from '../../src/db/schema/thanks.js';
import { users } from '../../src/db/schema/users.js';
import { settleDueGames } from '../../src/modules/game/game-jobs.js';
import { incrementReportVersion, insertReport } from '../../src/modules/reports/report-writes.js';
import type { ApiClient } from './api-client.js';
import { importTestFeed } from './gtfs-feed.js';
import { type TestServer, useTestServer } from './test-server.js';

export const LINE_NAMES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

/** The settlement of the default test day, Tuesday 2027-01-12. */
export const SETTLEMENT_INSTANT = '2027-01-12T23:59:00+01:00';

export function getLineId(shortName: string) {
  return `lyon-metro-${shortName.toLowerCase()}`;
}

export async function resetGame({ context: { db } }: TestServer) {
  const tables = [predictions, closedMonths, monthlyWinners, shameEntries, reports, users, packs];
  for (const table of tables) {
    await db.delete(table);
  }
  await db.transaction((tx) => incrementReportVersion(tx, 'lyon'));
}

/** Lyon with metro lines A to G, and no user, report or prediction at the start of each test. */
export function useGameServer(options = {}) {
  const server = useTestServer(options);
  const lines = LINE_NAMES.map((shortName) => ({
    shortName,
    trips: ['Perrache 08:00, Foch 08:05'],
  }));
  beforeAll(async () => {
    await importTestFeed(server.context, { lines });
  });
  beforeEach(() => resetGame(server));
  return server;
}

export async function getGame(client: ApiClient) {
  return (await client.get('/game?network=lyon')).body;
}

export async function getMe(client: ApiClient) {
  return (await client.get('/me')).body;
}

/** Stakes on today's prediction. */
export async function postStake(user: ApiClient, lineName: string, amount: unknown) {
  const { todayPrediction } = await getGame(user);
  const stake = { predictionId: todayPrediction.id, lineId: getLineId(lineName), amount };
  return user.post('/game/stakes', stake);
}

export async function createStaker(server: TestServer, lineName: string, amount: number) {
  const user = await server.createUser();
  await postStake(user, lineName, amount);
  return user;
}

interface StoredReport {
  receivedAt?: string | Date;
  thankedAt?: (string | Date)[];
  userId?: string;
  hiddenAt?: Date;
  deletedAt?: Date;
}

/** Stores a report directly: the API's limits allow too few reports a user for these tests. */
export async function storeReport(
  { context, clock }: TestServer,
  lineNames: string[],
  { receivedAt = clock.getNow(), thankedAt = [], ...overrides }: StoredReport = {},
) {
  const report = {
    id: randomUUID(),
    networkId: 'lyon',
    type: 'delay',
    lat: 45.7578,
    lng: 4.832,
    isAtStop: false,
    thankCount: thankedAt.length,
    createdAt: new Date(receivedAt),
    receivedAt: new Date(receivedAt),
    ...overrides,
  } as const;
  await context.db.transaction(async (tx) => {
    await insertReport(tx, report, lineNames.map(getLineId));
    for (const instant of thankedAt) {
      await tx.insert(thanks).values({ reportId: report.id, createdAt: new Date(instant) });
    }
  });
}

/** Stores one report for each character of `lineNames`, as in `'AAB'`. */
export async function storeReports(
  server: TestServer,
  lineNames: string,
  overrides?: StoredReport,
) {
  for (const lineName of lineNames) {
    await storeReport(server, [lineName], overrides);
  }
}

export function settleAt(server: TestServer, now = SETTLEMENT_INSTANT) {
  server.clock.setNow(now);
  return settleDueGames(server.context);
}

/** For example `'B 3, A 1, C 0, D 0, E 0'`. */
export function formatScores(entries: { line: { shortName: string }; score: number }[]) {
  return entries.map(({ line, score }) => `${line.shortName} ${score}`).join(', ');
}

export async function listEarnedBadgeCodes(user: ApiClient) {
  const { items } = (await user.get('/me/badges')).body;
  return items.filter((badge) => badge.earnedAt !== null).map((badge) => badge.code);
}
