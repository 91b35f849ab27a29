import { and, eq, inArray } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import { isDuplicateKeyError } from '../../db/database-errors.js';
import { predictionCandidates, type PredictionRow, predictions } from '../../db/schema/game.js';
import { runTransaction } from '../../db/transaction.js';
import { MODES, type NetworkId } from '../networks/network-registry.js';
import type { Line, Timetable } from '../timetables/timetable.js';
import { addDaysToDate, getCalendarDate, getOpensAt, listPreviousDates } from './game-calendar.js';
import { CANDIDATE_COUNT, RECENT_DAY_COUNT } from './game-rules.js';
import { computePeriodScores } from './line-scores.js';

export function buildPredictionId(networkId: NetworkId, date: string): string {
  return `${networkId}-${date}`;
}

function countTrips({ patterns }: Timetable, line: Line): number {
  return line.patternIndexes.reduce((total, index) => total + patterns[index].tripCount, 0);
}

/** Picks the highest recent scores, then the main lines: by mode, and by trip count within one. */
export function selectCandidateLineIds(
  timetable: Timetable,
  recentScores: { lineId: string }[],
): string[] {
  const mainLineIds = timetable.lines
    .map((line) => ({ line, tripCount: countTrips(timetable, line) }))
    .sort(
      (first, second) =>
        MODES.indexOf(first.line.mode) - MODES.indexOf(second.line.mode) ||
        second.tripCount - first.tripCount,
    )
    .map(({ line }) => line.id);
  const reportedLineIds = recentScores
    .map(({ lineId }) => lineId)
    .filter((lineId) => mainLineIds.includes(lineId));
  return [...new Set([...reportedLineIds, ...mainLineIds])].slice(0, CANDIDATE_COUNT);
}

async function createPrediction(
  { db }: CoreContext,
  timetable: Timetable,
  date: string,
): Promise<void> {
  const { networkId } = timetable;
  const recentDates = listPreviousDates(date, RECENT_DAY_COUNT);
  const recentScores = await computePeriodScores(db, networkId, recentDates);
  const recentPredictions = await db
    .select()
    .from(predictions)
    .where(and(inArray(predictions.date, recentDates), eq(predictions.networkId, networkId)));
  const predictionId = buildPredictionId(networkId, date);
  const candidates = selectCandidateLineIds(timetable, recentScores).map((lineId, index) => ({
    predictionId,
    lineId,
    displayIndex: index,
    recentScore: recentScores.find((lineScore) => lineScore.lineId === lineId)?.score ?? 0,
    recentWinCount: recentPredictions.filter((row) => row.winningLineId === lineId).length,
  }));

  try {
    await runTransaction(db, async (tx) => {
      await tx.insert(predictions).values({ id: predictionId, networkId, date });
      await tx.insert(predictionCandidates).values(candidates);
    });
  } catch (error) {
    // A duplicate means that a concurrent request or job created the prediction first.
    if (!isDuplicateKeyError(error)) {
      throw error;
    }
  }
}

export async function findPrediction(
  { db }: CoreContext,
  networkId: NetworkId,
  date: string,
): Promise<PredictionRow | undefined> {
  const predictionId = buildPredictionId(networkId, date);
  const [prediction] = await db.select().from(predictions).where(eq(predictions.id, predictionId));
  return prediction;
}

/** Creates today's prediction and, from 09:00, tomorrow's, unless they exist. */
export async function createDuePredictions(
  context: CoreContext,
  timetable: Timetable,
  now: Date,
): Promise<void> {
  const today = getCalendarDate(now);
  const openedDates = [today, addDaysToDate(today, 1)].filter((date) => now >= getOpensAt(date));
  for (const date of openedDates) {
    if (!(await findPrediction(context, timetable.networkId, date))) {
      await createPrediction(context, timetable, date);
    }
  }
}
