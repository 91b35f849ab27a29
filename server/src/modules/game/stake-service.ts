import { randomUUID } from 'node:crypto';

import { and, desc, eq, sql } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import type { CoreContext } from '../../context.js';
import type { Executor, Transaction } from '../../db/database.js';
import {
  predictionCandidates,
  type PredictionRow,
  predictions,
  type StakeRow,
  stakes,
} from '../../db/schema/game.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import type { NetworkId } from '../networks/network-registry.js';
import { lockUser } from '../users/user-service.js';
import { getClosesAt } from './game-calendar.js';
import { findLineResponse } from './game-lines.js';
import type { NewStake, PastStake, Prediction, Stake } from './game-schemas.js';

const RECENT_STAKE_COUNT = 30;

interface StakeFilter {
  networkId?: NetworkId;
  maxCount?: number;
}

export function getPredictionStatus(prediction: PredictionRow, now: Date): Prediction['status'] {
  if (prediction.settledAt !== null) {
    return 'settled';
  }
  return now < getClosesAt(prediction.date) ? 'open' : 'closed';
}

function getStakeOutcome(stake: StakeRow, prediction: PredictionRow): Stake['outcome'] {
  if (prediction.settledAt === null) {
    return 'pending';
  }
  if (prediction.winningLineId === null) {
    return 'refunded';
  }
  return prediction.winningLineId === stake.lineId ? 'won' : 'lost';
}

function serializeStake(stake: StakeRow, prediction: PredictionRow, userId: string): Stake {
  return {
    id: stake.id,
    predictionId: stake.predictionId,
    userId,
    packId: stake.packId,
    lineId: stake.lineId,
    amount: stake.amount,
    payoutCrowns: stake.payoutCrowns,
    outcome: getStakeOutcome(stake, prediction),
    date: prediction.date,
    createdAt: stake.createdAt.toISOString(),
  };
}

export async function findStake(
  executor: Executor,
  prediction: PredictionRow,
  userId: string,
): Promise<Stake | undefined> {
  const [stake] = await executor
    .select()
    .from(stakes)
    .where(and(eq(stakes.predictionId, prediction.id), eq(stakes.userId, userId)));
  return stake && serializeStake(stake, prediction, userId);
}

/** Newest first. */
export async function listStakes(
  { db }: CoreContext,
  userId: string,
  { networkId, maxCount = Number.MAX_SAFE_INTEGER }: StakeFilter = {},
): Promise<Stake[]> {
  const rows = await db
    .select({ stake: stakes, prediction: predictions })
    .from(stakes)
    .innerJoin(predictions, eq(predictions.id, stakes.predictionId))
    .where(and(eq(stakes.userId, userId), networkId && eq(predictions.networkId, networkId)))
    .orderBy(desc(stakes.createdAt))
    .limit(maxCount);
  return rows.map(({ stake, prediction }) => serializeStake(stake, prediction, userId));
}

export async function listRecentStakes(
  context: CoreContext,
  userId: string,
  networkId: NetworkId,
): Promise<PastStake[]> {
  const recentStakes = await listStakes(context, userId, {
    networkId,
    maxCount: RECENT_STAKE_COUNT,
  });
  return recentStakes.flatMap((stake) => {
    const line = findLineResponse(context, stake.lineId);
    return line ? [{ ...stake, line }] : [];
  });
}

function requireOpenPrediction(prediction: PredictionRow | undefined, now: Date): PredictionRow {
  if (!prediction) {
    throw new ApiError('NOT_FOUND', 'predictionId matches no prediction');
  }
  const status = getPredictionStatus(prediction, now);
  if (status !== 'open') {
    throw new ApiError('PREDICTION_CLOSED', `Prediction ${prediction.id} is ${status}`);
  }
  return prediction;
}

async function addToPool(
  tx: Transaction,
  { predictionId, lineId, amount }: NewStake,
): Promise<void> {
  const [{ affectedRows }] = await tx
    .update(predictionCandidates)
    .set({
      poolFleez: sql`${predictionCandidates.poolFleez} + ${amount}`,
      stakeCount: sql`${predictionCandidates.stakeCount} + 1`,
    })
    .where(
      and(
        eq(predictionCandidates.predictionId, predictionId),
        eq(predictionCandidates.lineId, lineId),
      ),
    );
  if (affectedRows === 0) {
    throw new ApiError('UNKNOWN_LINE', `lineId ${lineId} is not a candidate of ${predictionId}`);
  }
}

export async function placeStake(
  { db, clock }: CoreContext,
  userId: string,
  request: NewStake,
): Promise<Stake> {
  const { predictionId, amount } = request;
  const hasPredictionId = eq(predictions.id, predictionId);
  // A settlement locks the prediction before its users, so a late stake must take neither lock.
  const [unlockedPrediction] = await db.select().from(predictions).where(hasPredictionId);
  requireOpenPrediction(unlockedPrediction, clock.getNow());

  return runTransaction(db, async (tx) => {
    const { fleezBalance, packId } = await lockUser(tx, userId);
    const [row] = await tx.select().from(predictions).where(hasPredictionId).for('update');
    const now = clock.getNow();
    const prediction = requireOpenPrediction(row, now);
    if (await findStake(tx, prediction, userId)) {
      throw new ApiError('ALREADY_STAKED', `The user already has a stake on ${predictionId}`);
    }
    if (amount > fleezBalance) {
      const message = `amount is ${amount}; fleezBalance is ${fleezBalance}`;
      throw new ApiError('INSUFFICIENT_FLEEZ', message);
    }

    const id = randomUUID();
    const stake = { ...request, id, userId, packId, payoutCrowns: null, createdAt: now };
    await addToPool(tx, request);
    await tx.insert(stakes).values(stake);
    await tx
      .update(users)
      .set({ fleezBalance: fleezBalance - amount })
      .where(eq(users.id, userId));
    return serializeStake(stake, prediction, userId);
  });
}
