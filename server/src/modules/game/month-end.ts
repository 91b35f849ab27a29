import { and, eq, gt, inArray, max } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Db, Transaction } from '../../db/database.js';
import {
  closedMonths,
  monthlyWinners,
  predictions,
  shameEntries,
  stakes,
} from '../../db/schema/game.js';
import { packs } from '../../db/schema/packs.js';
import { users } from '../../db/schema/users.js';
import { splitIntoBatches } from '../../db/split-into-batches.js';
import { runTransaction } from '../../db/transaction.js';
import { awardBadge } from '../badges/badge-awards.js';
import { NETWORK_IDS } from '../networks/network-registry.js';
import { getMonthEndsAt, listDatesOfMonth } from './game-calendar.js';
import { HALL_OF_SHAME_SIZE } from './game-rules.js';
import { computePeriodScores } from './line-scores.js';

type NewShameEntry = typeof shameEntries.$inferInsert;

async function computeShameEntries(db: Db, month: string): Promise<NewShameEntry[]> {
  const dates = listDatesOfMonth(month);
  const entries: NewShameEntry[] = [];
  for (const networkId of NETWORK_IDS) {
    const lineScores = await computePeriodScores(db, networkId, dates);
    for (const [index, { lineId, score }] of lineScores.slice(0, HALL_OF_SHAME_SIZE).entries()) {
      entries.push({ networkId, month, rank: index + 1, lineId, score });
    }
  }
  return entries;
}

/** Returns the rows tied for the most crowns, and none when nobody has a crown. */
async function listLeaders(
  tx: Transaction,
  table: typeof users | typeof packs,
): Promise<{ id: string; name: string; crowns: number }[]> {
  const [{ maxCrowns }] = await tx.select({ maxCrowns: max(table.crownsMonth) }).from(table);
  if (!maxCrowns) {
    return [];
  }
  const name = 'name' in table ? table.name : table.displayName;
  return tx
    .select({ id: table.id, name, crowns: table.crownsMonth })
    .from(table)
    .where(eq(table.crownsMonth, maxCrowns))
    .for('update');
}

/** Joining the leading pack on the last evening earns nothing: a member must have staked for it. */
async function listContributingMemberIds(
  tx: Transaction,
  packId: string,
  month: string,
): Promise<string[]> {
  const members = await tx
    .selectDistinct({ id: users.id })
    .from(users)
    .innerJoin(stakes, and(eq(stakes.userId, users.id), eq(stakes.packId, packId)))
    .innerJoin(predictions, eq(predictions.id, stakes.predictionId))
    .where(and(eq(users.packId, packId), inArray(predictions.date, listDatesOfMonth(month))))
    .for('update');
  return members.map(({ id }) => id);
}

async function recordWinners(tx: Transaction, month: string): Promise<void> {
  const winnerIds: string[] = [];
  for (const { id, crowns } of await listLeaders(tx, users)) {
    await tx.insert(monthlyWinners).values({ month, kind: 'user', userId: id, crowns });
    winnerIds.push(id);
  }
  for (const { id, name, crowns } of await listLeaders(tx, packs)) {
    await tx.insert(monthlyWinners).values({ month, kind: 'pack', packName: name, crowns });
    winnerIds.push(...(await listContributingMemberIds(tx, id, month)));
  }
  const earnedAt = getMonthEndsAt(month);
  for (const userId of winnerIds) {
    await awardBadge(tx, { userId, code: 'monthly_winner', earnedAt });
  }
}

async function resetCrowns(tx: Transaction, table: typeof users | typeof packs): Promise<void> {
  const rows = await tx.select({ id: table.id }).from(table).where(gt(table.crownsMonth, 0));
  for (const ids of splitIntoBatches(rows.map(({ id }) => id))) {
    await tx.update(table).set({ crownsMonth: 0 }).where(inArray(table.id, ids));
  }
}

/** Requires every prediction of `month` to be settled, and none of a later month. */
export async function closeMonth({ db, clock }: CoreContext, month: string): Promise<void> {
  const entries = await computeShameEntries(db, month);
  await runTransaction(db, async (tx) => {
    // The primary key admits one transaction a month; a concurrent one waits, then inserts nothing.
    const [{ affectedRows }] = await tx
      .insert(closedMonths)
      .ignore()
      .values({ month, closedAt: clock.getNow() });
    if (affectedRows === 0) {
      return;
    }
    await recordWinners(tx, month);
    await resetCrowns(tx, users);
    await resetCrowns(tx, packs);
    if (entries.length > 0) {
      await tx.insert(shameEntries).values(entries);
    }
  });
}
