import { addHours } from 'date-fns';

import type { Achievements, BadgeProgress } from '@/api/badges';
import type { Candidate, Game, Prediction, Stake } from '@/api/game';
import type { Pack } from '@/api/packs';

import { buildLine } from './builders';

export function buildCandidate(shortName: string, overrides: Partial<Candidate> = {}): Candidate {
  const line = buildLine({ id: `lyon-metro-${shortName.toLowerCase()}`, shortName });
  const figures = { recentScore: 0, recentWinCount: 0, poolFleez: 0, score: null };
  return { lineId: line.id, line, ...figures, ...overrides };
}

/** Open for 2 more hours, with 300 Fleez on line A and 400 on line B. */
export function buildPrediction(overrides: Partial<Prediction> = {}): Prediction {
  return {
    id: 'lyon-2027-01-12',
    date: '2027-01-12',
    networkId: 'lyon',
    status: 'open',
    closesAt: addHours(new Date(), 2).toISOString(),
    settlesAt: '2027-01-12T22:59:00.000Z',
    candidateLineIds: ['lyon-metro-a', 'lyon-metro-b'],
    candidates: [buildCandidate('A', { poolFleez: 300 }), buildCandidate('B', { poolFleez: 400 })],
    winningLineId: null,
    totalPoolFleez: 700,
    stakeCount: 2,
    myStake: null,
    ...overrides,
  };
}

export function buildStake(overrides: Partial<Stake> = {}): Stake {
  return {
    id: 'stake-1',
    predictionId: 'lyon-2027-01-12',
    userId: 'user-1',
    packId: null,
    lineId: 'lyon-metro-a',
    amount: 100,
    payoutCrowns: null,
    outcome: 'pending',
    date: '2027-01-12',
    createdAt: '2027-01-12T07:00:00.000Z',
    ...overrides,
  };
}

export function buildGame(overrides: Partial<Game> = {}): Game {
  return {
    yesterdayPrediction: null,
    todayPrediction: buildPrediction(),
    tomorrowPrediction: null,
    maxStakeFleez: 500,
    dailyBonusFleez: 100,
    ...overrides,
  };
}

export function buildPack(overrides: Partial<Pack> = {}): Pack {
  return {
    id: 'pack-1',
    name: 'Les Sardines',
    crownsMonth: 0,
    rank: null,
    memberCount: 1,
    maxMemberCount: 20,
    memberIds: ['user-2'],
    members: [{ id: 'user-2', displayName: 'Dernier Wagon', mascotId: 'cat', crownsMonth: 0 }],
    ...overrides,
  };
}

export function buildAchievements(badge: Partial<BadgeProgress> = {}): Achievements {
  return {
    reportCount: 3,
    receivedThankCount: 1,
    streakDayCount: 1,
    items: [
      { code: 'ten_reports', progress: 3, target: 10, earnedAt: null, isNew: false, ...badge },
    ],
  };
}
