import { and, isNull, lt, min } from 'drizzle-orm';

import type { RecurringTask } from '../../common/polling.js';
import type { CoreContext } from '../../context.js';
import { closedMonths, predictions } from '../../db/schema/game.js';
import { NETWORK_IDS } from '../networks/network-registry.js';
import { addMonthsToMonth, getMonthOfDate, getScoringDate, listMonths } from './game-calendar.js';
import { closeMonth } from './month-end.js';
import { createDuePredictions } from './prediction-creation.js';
import { settlePrediction } from './settlement.js';

async function settlePredictionsBefore(context: CoreContext, date: string): Promise<void> {
  const duePredictions = await context.db
    .select()
    .from(predictions)
    .where(and(isNull(predictions.settledAt), lt(predictions.date, date)))
    .orderBy(predictions.date, predictions.networkId);
  for (const prediction of duePredictions) {
    await settlePrediction(context, prediction);
  }
}

/** Returns the months since the first prediction that ended and are not closed, oldest first. */
async function listDueMonths({ db }: CoreContext, currentMonth: string): Promise<string[]> {
  const [{ firstDate }] = await db.select({ firstDate: min(predictions.date) }).from(predictions);
  if (firstDate === null) {
    return [];
  }
  const closedRows = await db.select().from(closedMonths);
  return listMonths(getMonthOfDate(firstDate), addMonthsToMonth(currentMonth, -1)).filter(
    (month) => !closedRows.some((row) => row.month === month),
  );
}

/**
 * Replays the calendar in order, so that crowns land in their prediction's month however late
 * the job runs. A failure stops the run, which keeps that order for the next one.
 */
export async function settleDueGames(context: CoreContext): Promise<void> {
  const scoringDate = getScoringDate(context.clock.getNow());
  for (const month of await listDueMonths(context, getMonthOfDate(scoringDate))) {
    await settlePredictionsBefore(context, `${addMonthsToMonth(month, 1)}-01`);
    await closeMonth(context, month);
  }
  await settlePredictionsBefore(context, scoringDate);
}

async function openPredictions(context: CoreContext): Promise<void> {
  for (const networkId of NETWORK_IDS) {
    const timetable = context.timetables.find(networkId);
    if (timetable) {
      await createDuePredictions(context, timetable, context.clock.getNow());
    }
  }
}

export const settleGamesJob: RecurringTask = {
  name: 'settle-games',
  intervalMs: 10_000,
  run: settleDueGames,
};

export const openPredictionsJob: RecurringTask = {
  name: 'open-predictions',
  intervalMs: 60_000,
  run: openPredictions,
};
