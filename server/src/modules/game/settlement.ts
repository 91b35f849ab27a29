import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import {
  type CandidateRow,
  predictionCandidates,
  type PredictionRow,
  predictions,
  stakes,
} from '../../db/schema/game.js';
import { packs } from '../../db/schema/packs.js';
import { users } from '../../db/schema/users.js';
import { splitIntoBatches } from '../../db/split-into-batches.js';
import { runTransaction } from '../../db/transaction.js';
import type { LineScore } from './game-rules.js';
import { computeDayScores } from './line-scores.js';
import { listCandidates, sumPoolFleez } from './prediction-candidates.js';

/** stake × total pool ÷ winning pool, rounded down. DIV is exact integer division. */
function buildPayoutExpression(candidates: CandidateRow[], winner: CandidateRow | undefined): SQL {
  if (!winner || winner.poolFleez === 0) {
    return sql`0`;
  }
  const payout = sql`${stakes.amount} * ${sumPoolFleez(candidates)} div ${winner.poolFleez}`;
  return sql`if(${stakes.lineId} = ${winner.lineId}, ${payout}, 0)`;
}

/** A user has one stake a prediction, so the join updates each user at most once. */
async function updateStakeOwners(tx: Transaction, assignments: SQL, filter: SQL): Promise<void> {
  await tx.execute(
    sql`update ${stakes} straight_join ${users} on ${users.id} = ${stakes.userId}
        set ${assignments} where ${filter}`,
  );
}

async function payStakes(
  tx: Transaction,
  predictionId: string,
  candidates: CandidateRow[],
  winner: CandidateRow | undefined,
): Promise<void> {
  const payout = buildPayoutExpression(candidates, winner);
  const refund = sql`${users.fleezBalance} = ${users.fleezBalance} + ${stakes.amount}`;
  const credit = sql`${users.crownsMonth} = ${users.crownsMonth} + ${payout},
                     ${users.crownsTotal} = ${users.crownsTotal} + ${payout}`;
  const stakeRows = await tx
    .select({ id: stakes.id })
    .from(stakes)
    .where(eq(stakes.predictionId, predictionId))
    .orderBy(stakes.id);

  for (const stakeIds of splitIntoBatches(stakeRows.map(({ id }) => id))) {
    const isInBatch = inArray(stakes.id, stakeIds);
    if (winner) {
      await updateStakeOwners(
        tx,
        credit,
        sql`${isInBatch} and ${eq(stakes.lineId, winner.lineId)}`,
      );
    } else {
      await updateStakeOwners(tx, refund, isInBatch);
    }
    await tx.update(stakes).set({ payoutCrowns: payout }).where(isInBatch);
  }
}

async function creditPacks(tx: Transaction, predictionId: string): Promise<void> {
  await tx.execute(
    sql`update ${packs} join (
          select ${stakes.packId} as pack_id, sum(${stakes.payoutCrowns}) as crowns from ${stakes}
          where ${stakes.predictionId} = ${predictionId} and ${stakes.payoutCrowns} > 0
          group by ${stakes.packId}
        ) as payouts on payouts.pack_id = ${packs.id}
        set ${packs.crownsMonth} = ${packs.crownsMonth} + payouts.crowns`,
  );
}

async function storeFinalScores(
  tx: Transaction,
  candidates: CandidateRow[],
  lineScores: LineScore[],
): Promise<void> {
  for (const { predictionId, lineId } of candidates) {
    await tx
      .update(predictionCandidates)
      .set({ finalScore: lineScores.find((entry) => entry.lineId === lineId)?.score ?? 0 })
      .where(
        and(
          eq(predictionCandidates.predictionId, predictionId),
          eq(predictionCandidates.lineId, lineId),
        ),
      );
  }
}

/** One transaction: an interrupted settlement leaves nothing, and a repeated one does nothing. */
export function settlePrediction(
  { db, clock }: CoreContext,
  { id, networkId, date }: PredictionRow,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const hasId = eq(predictions.id, id);
    const [{ settledAt }] = await tx.select().from(predictions).where(hasId).for('update');
    if (settledAt !== null) {
      return;
    }
    const candidates = await listCandidates(tx, id);
    const lineScores = await computeDayScores(tx, networkId, date);
    const winner = lineScores
      .flatMap(({ lineId }) => candidates.filter((candidate) => candidate.lineId === lineId))
      .at(0);

    await payStakes(tx, id, candidates, winner);
    await creditPacks(tx, id);
    await storeFinalScores(tx, candidates, lineScores);
    await tx
      .update(predictions)
      .set({ winningLineId: winner?.lineId ?? null, settledAt: clock.getNow() })
      .where(hasId);
  });
}
