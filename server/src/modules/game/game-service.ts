import { ApiError } from '../../common/api-error.js';
import type { CoreContext } from '../../context.js';
import type { CandidateRow, PredictionRow } from '../../db/schema/game.js';
import type { NetworkId } from '../networks/network-registry.js';
import { addDaysToDate, getCalendarDate, getClosesAt, getSettlesAt } from './game-calendar.js';
import { findLineResponse } from './game-lines.js';
import { DAILY_BONUS_FLEEZ, MAX_STAKE_FLEEZ } from './game-rules.js';
import type { Game, Prediction } from './game-schemas.js';
import { listCandidates, sumPoolFleez } from './prediction-candidates.js';
import { createDuePredictions, findPrediction } from './prediction-creation.js';
import { findStake, getPredictionStatus } from './stake-service.js';

type ScoredCandidate = CandidateRow & { score: number | null };

async function rankByLiveScore(
  { standings }: CoreContext,
  { networkId, date }: PredictionRow,
  candidates: CandidateRow[],
): Promise<ScoredCandidate[]> {
  const lineScores = await standings.getDayScores(networkId, date);
  const reportedCandidates = lineScores.flatMap(({ lineId, score }) =>
    candidates.filter((row) => row.lineId === lineId).map((row) => ({ ...row, score })),
  );
  const unreportedCandidates = candidates
    .filter((row) => !lineScores.some(({ lineId }) => lineId === row.lineId))
    .map((row) => ({ ...row, score: 0 }));
  return [...reportedCandidates, ...unreportedCandidates];
}

function rankByFinalScore(
  { winningLineId }: PredictionRow,
  candidates: CandidateRow[],
): ScoredCandidate[] {
  return candidates
    .map((row) => ({ ...row, score: row.finalScore ?? 0 }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        Number(second.lineId === winningLineId) - Number(first.lineId === winningLineId),
    );
}

async function scoreCandidates(
  context: CoreContext,
  prediction: PredictionRow,
  status: Prediction['status'],
  candidates: CandidateRow[],
): Promise<ScoredCandidate[]> {
  switch (status) {
    case 'open':
      return candidates.map((row) => ({ ...row, score: null }));
    case 'closed':
      return rankByLiveScore(context, prediction, candidates);
    case 'settled':
      return rankByFinalScore(prediction, candidates);
  }
}

async function serializePrediction(
  context: CoreContext,
  prediction: PredictionRow,
  now: Date,
  userId: string | undefined,
): Promise<Prediction> {
  const status = getPredictionStatus(prediction, now);
  const candidates = await listCandidates(context.db, prediction.id);
  const scoredCandidates = await scoreCandidates(context, prediction, status, candidates);
  const myStake = userId ? await findStake(context.db, prediction, userId) : undefined;
  return {
    id: prediction.id,
    date: prediction.date,
    networkId: prediction.networkId,
    status,
    closesAt: getClosesAt(prediction.date).toISOString(),
    settlesAt: getSettlesAt(prediction.date).toISOString(),
    candidateLineIds: candidates.map(({ lineId }) => lineId),
    candidates: scoredCandidates.flatMap(
      ({ lineId, recentScore, recentWinCount, poolFleez, score }) => {
        const line = findLineResponse(context, lineId);
        return line ? [{ lineId, line, recentScore, recentWinCount, poolFleez, score }] : [];
      },
    ),
    winningLineId: prediction.winningLineId,
    totalPoolFleez: sumPoolFleez(candidates),
    stakeCount: candidates.reduce((total, { stakeCount }) => total + stakeCount, 0),
    myStake: myStake ?? null,
  };
}

export async function getGame(
  context: CoreContext,
  networkId: NetworkId,
  userId: string | undefined,
): Promise<Game> {
  const now = context.clock.getNow();
  await createDuePredictions(context, context.timetables.get(networkId), now);

  async function readPrediction(dayOffset: number): Promise<Prediction | null> {
    const date = addDaysToDate(getCalendarDate(now), dayOffset);
    const prediction = await findPrediction(context, networkId, date);
    return prediction ? serializePrediction(context, prediction, now, userId) : null;
  }

  const todayPrediction = await readPrediction(0);
  if (!todayPrediction) {
    throw new ApiError('NETWORK_UNAVAILABLE', `network ${networkId} has no prediction today`);
  }
  return {
    yesterdayPrediction: await readPrediction(-1),
    todayPrediction,
    tomorrowPrediction: await readPrediction(1),
    maxStakeFleez: MAX_STAKE_FLEEZ,
    dailyBonusFleez: DAILY_BONUS_FLEEZ,
  };
}
