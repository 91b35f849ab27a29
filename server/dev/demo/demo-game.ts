import { randomUUID } from 'node:crypto';

import { addHours, addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { CoreContext } from '../../src/context.js';
import type { Transaction } from '../../src/db/database.js';
import {
  closedMonths,
  monthlyWinners,
  predictionCandidates,
  predictions,
  shameEntries,
  stakes,
} from '../../src/db/schema/game.js';
import { packs } from '../../src/db/schema/packs.js';
import { reportLines, reports } from '../../src/db/schema/reports.js';
import { type UserRow, users } from '../../src/db/schema/users.js';
import { runTransaction } from '../../src/db/transaction.js';
import {
  addDaysToDate,
  addMonthsToMonth,
  getMonthEndsAt,
  getOpensAt,
  getScoringDate,
  getScoringMonth,
  listDatesOfMonth,
  listMonths,
} from '../../src/modules/game/game-calendar.js';
import { HALL_OF_SHAME_SIZE, RECENT_DAY_COUNT } from '../../src/modules/game/game-rules.js';
import { NETWORK_IDS, NETWORKS } from '../../src/modules/networks/network-registry.js';
import { computeExpiresAt } from '../../src/modules/reports/report-lifetime.js';
import { findUserByEmail } from '../../src/modules/users/user-service.js';
import { TEST_LOGINS } from '../test-logins.js';
import {
  type DemoDate,
  type DemoDay,
  pickInteger,
  rankLines,
  simulateDays,
} from './demo-game-days.js';

const PACK_NAMES = [
  'Les Retardataires',
  'Team Strapontin',
  'Quai des Brumes',
  'Signal d’Alarme',
  'Les Sardines',
];
const CLOSED_MONTH_COUNT = 2;
const STORED_DAY_COUNT = 30;
/** From a day's opening at 09:00 to 06:00 on the day itself. */
const OPENING_TO_FIRST_REPORT_HOURS = 21;
const REPORTING_PERIOD_MIN = 16 * 60;

function listDemoDates(now: Date): DemoDate[] {
  const month = getScoringMonth(now);
  const scoringDate = getScoringDate(now);
  return listMonths(addMonthsToMonth(month, -CLOSED_MONTH_COUNT), month)
    .flatMap(listDatesOfMonth)
    .filter((date) => date <= scoringDate)
    .concat(addDaysToDate(scoringDate, 1))
    .map((date) => ({ date, opensAt: getOpensAt(date), isSettled: date < scoringDate }))
    .filter(({ opensAt }) => opensAt <= now);
}

function sumCrowns(days: DemoDay[], ownerColumn: 'userId' | 'packId', ownerId: string): number {
  return days
    .flatMap((day) => day.stakes.filter((stake) => stake[ownerColumn] === ownerId))
    .reduce((total, stake) => total + (stake.payoutCrowns ?? 0), 0);
}

function filterMonth(days: DemoDay[], month: string): DemoDay[] {
  return days.filter(({ date }) => date.startsWith(month));
}

async function insertPredictions(tx: Transaction, days: DemoDay[], now: Date): Promise<void> {
  await tx.insert(predictions).values(
    days.map(({ id, date, timetable, winningLineId, isSettled }) => ({
      id,
      date,
      networkId: timetable.networkId,
      winningLineId,
      settledAt: isSettled ? now : null,
    })),
  );
  await tx.insert(predictionCandidates).values(days.flatMap((day) => day.candidates));
  await tx.insert(stakes).values(days.flatMap((day) => day.stakes));
}

/** One expired report for each point: the live standings and the next candidates read them. */
async function insertExpiredReports(tx: Transaction, days: DemoDay[], now: Date): Promise<void> {
  const pastReports = days
    .flatMap(({ id, timetable: { networkId, lines }, lineScores, opensAt }) =>
      lines.flatMap((line, lineIndex) =>
        Array.from({ length: lineScores[lineIndex] }, (_, reportIndex) => {
          const offsetMin = pickInteger(`${id}/${line.id}/${reportIndex}`, REPORTING_PERIOD_MIN);
          const createdAt = addMinutes(addHours(opensAt, OPENING_TO_FIRST_REPORT_HOURS), offsetMin);
          const expiresAt = computeExpiresAt('delay', createdAt, 0);
          return { id: randomUUID(), networkId, lineId: line.id, createdAt, expiresAt };
        }),
      ),
    )
    .filter(({ expiresAt }) => expiresAt < now);
  await tx.insert(reports).values(
    pastReports.map((report) => ({
      ...report,
      ...NETWORKS[report.networkId].center,
      type: 'delay' as const,
      receivedAt: report.createdAt,
      isAtStop: false,
      version: 0,
    })),
  );
  await tx
    .insert(reportLines)
    .values(pastReports.map(({ id, lineId }) => ({ reportId: id, lineId })));
}

function findLeader<Entry extends { crowns: number }>(entries: Entry[]): Entry {
  return entries.reduce((leader, entry) => (entry.crowns > leader.crowns ? entry : leader));
}

async function insertClosedMonth(
  tx: Transaction,
  month: string,
  days: DemoDay[],
  riders: UserRow[],
  demoPacks: { id: string; name: string }[],
): Promise<void> {
  const topUser = findLeader(
    riders.map(({ id }) => ({ userId: id, crowns: sumCrowns(days, 'userId', id) })),
  );
  const topPack = findLeader(
    demoPacks.map(({ id, name }) => ({ packName: name, crowns: sumCrowns(days, 'packId', id) })),
  );
  const entries = [...new Set(days.map((day) => day.timetable))].flatMap((timetable) =>
    rankLines(
      timetable,
      days.filter((day) => day.timetable === timetable),
    )
      .slice(0, HALL_OF_SHAME_SIZE)
      .map((line, index) => ({ ...line, networkId: timetable.networkId, month, rank: index + 1 })),
  );
  await tx.insert(closedMonths).values({ month, closedAt: getMonthEndsAt(month) });
  await tx.insert(shameEntries).values(entries);
  await tx.insert(monthlyWinners).values([
    { month, kind: 'user', ...topUser },
    { month, kind: 'pack', ...topPack },
  ]);
}

/** Plays the sample networks' past games once, on a database that has no game yet. */
export async function seedDemoGame(context: CoreContext, demoRiders: UserRow[]): Promise<void> {
  const { db, clock, timetables } = context;
  const demoTimetables = NETWORK_IDS.map((id) => timetables.get(id)).filter(({ isDemo }) => isDemo);
  if (demoTimetables.length === 0 || (await db.$count(predictions)) > 0) {
    return;
  }
  const now = clock.getNow();
  const month = getScoringMonth(now);
  const scoringDate = getScoringDate(now);
  const firstRecentDate = addDaysToDate(scoringDate, -RECENT_DAY_COUNT);
  const firstStoredDate = addDaysToDate(scoringDate, -STORED_DAY_COUNT);
  const demoPacks = PACK_NAMES.map((name) => ({ id: randomUUID(), name, createdAt: now }));
  const riders = demoRiders.map((rider, index) => ({
    ...rider,
    packId: demoPacks[index % demoPacks.length].id,
  }));
  // The first test login has results to look at, and is still free to stake and to join a pack.
  const testUser = await findUserByEmail(context, TEST_LOGINS[0].email);
  const players = testUser ? [...riders, testUser] : riders;
  const demoDates = listDemoDates(now);
  const days = demoTimetables.flatMap((timetable) =>
    simulateDays(timetable, demoDates, ({ date, isSettled }) => {
      const dayRiders = riders.filter(
        ({ email }) => pickInteger(`${email}/${timetable.networkId}/${date}`, 4) > 0,
      );
      return testUser && isSettled && date >= firstRecentDate
        ? [...dayRiders, testUser]
        : dayRiders;
    }),
  );
  const monthDays = filterMonth(days, month);

  await runTransaction(db, async (tx) => {
    for (const pack of demoPacks) {
      await tx
        .insert(packs)
        .values({ ...pack, crownsMonth: sumCrowns(monthDays, 'packId', pack.id) });
    }
    for (const { id, packId } of players) {
      const crownsMonth = sumCrowns(monthDays, 'userId', id);
      const crownsTotal = sumCrowns(days, 'userId', id);
      await tx.update(users).set({ packId, crownsMonth, crownsTotal }).where(eq(users.id, id));
    }
    await insertPredictions(
      tx,
      days.filter(({ date }) => date >= firstStoredDate),
      now,
    );
    await insertExpiredReports(
      tx,
      days.filter(({ date }) => date >= firstRecentDate),
      now,
    );
    for (let offset = -CLOSED_MONTH_COUNT; offset < 0; offset += 1) {
      const closedMonth = addMonthsToMonth(month, offset);
      await insertClosedMonth(tx, closedMonth, filterMonth(days, closedMonth), riders, demoPacks);
    }
  });
}
