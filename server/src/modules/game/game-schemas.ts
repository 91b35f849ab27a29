import { z } from '@hono/zod-openapi';

import { IdSchema, InstantSchema } from '../../common/schemas.js';
import { LineSchema } from '../lines/line-schemas.js';
import { NetworkIdSchema } from '../networks/network-registry.js';
import { PlayerSchema, RankedPackSchema } from '../packs/pack-schemas.js';
import { MascotIdSchema } from '../users/user-schemas.js';
import { MAX_STAKE_FLEEZ } from './game-rules.js';

export const MonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const StakeSchema = z
  .object({
    id: IdSchema,
    predictionId: IdSchema,
    userId: IdSchema,
    packId: IdSchema.nullable(),
    lineId: IdSchema,
    amount: z.int(),
    payoutCrowns: z.int().nullable(),
    outcome: z.enum(['pending', 'won', 'lost', 'refunded']),
    date: z.iso.date(),
    createdAt: InstantSchema,
  })
  .openapi('Stake');

export const PastStakeSchema = StakeSchema.extend({ line: LineSchema }).openapi('PastStake');

export const NewStakeSchema = z
  .strictObject({
    predictionId: IdSchema,
    lineId: IdSchema,
    amount: z.int().min(1).max(MAX_STAKE_FLEEZ),
  })
  .openapi('NewStake');

const CandidateSchema = z
  .object({
    lineId: IdSchema,
    line: LineSchema,
    recentScore: z.int(),
    recentWinCount: z.int(),
    poolFleez: z.int(),
    score: z.int().nullable().describe('Null while the prediction is open'),
  })
  .openapi('Candidate');

const PredictionSchema = z
  .object({
    id: IdSchema,
    date: z.iso.date(),
    networkId: NetworkIdSchema,
    status: z.enum(['open', 'closed', 'settled']),
    closesAt: InstantSchema,
    settlesAt: InstantSchema,
    candidateLineIds: z.array(IdSchema),
    candidates: z
      .array(CandidateSchema)
      .describe('In the order of the standings once the prediction is closed'),
    winningLineId: IdSchema.nullable(),
    totalPoolFleez: z.int(),
    stakeCount: z.int(),
    myStake: z.union([StakeSchema, z.null()]),
  })
  .openapi('Prediction');

export const GameSchema = z
  .object({
    yesterdayPrediction: z.union([PredictionSchema, z.null()]),
    todayPrediction: PredictionSchema,
    tomorrowPrediction: z.union([PredictionSchema, z.null()]),
    maxStakeFleez: z.int(),
    dailyBonusFleez: z.int(),
  })
  .openapi('Game');

export const DailyBonusSchema = z
  .object({
    grantedFleez: z.int().describe('0 on the sign-up day and on a repeated call'),
    fleezBalance: z.int(),
    streakDayCount: z.int(),
  })
  .openapi('DailyBonus');

const RankedPlayerSchema = PlayerSchema.extend({ rank: z.int() }).openapi('RankedPlayer');

export const LeaderboardsSchema = z
  .object({
    month: MonthSchema,
    endsAt: InstantSchema,
    users: z.array(RankedPlayerSchema),
    packs: z.array(RankedPackSchema),
    myRank: z.int().nullable().describe('Null without a crown this month'),
  })
  .openapi('Leaderboards');

export const MonthWinnersSchema = z
  .object({
    month: MonthSchema,
    users: z.array(
      z.object({
        displayName: z.string().nullable().describe('Null for a deleted account'),
        mascotId: z.union([MascotIdSchema, z.null()]),
        crowns: z.int(),
      }),
    ),
    packs: z.array(z.object({ name: z.string(), crowns: z.int() })),
  })
  .openapi('MonthWinners');

const ShameEntrySchema = z
  .object({
    month: MonthSchema,
    networkId: NetworkIdSchema,
    lineId: IdSchema,
    line: LineSchema,
    score: z.int(),
    rank: z.int(),
  })
  .openapi('ShameEntry');

export const HallOfShameSchema = z
  .object({
    month: MonthSchema.nullable().describe('Null before the first publication'),
    items: z.array(ShameEntrySchema),
    publishedMonths: z.array(MonthSchema).describe('Newest first'),
  })
  .openapi('HallOfShame');

export type Stake = z.infer<typeof StakeSchema>;
export type PastStake = z.infer<typeof PastStakeSchema>;
export type NewStake = z.infer<typeof NewStakeSchema>;
export type Prediction = z.infer<typeof PredictionSchema>;
export type Game = z.infer<typeof GameSchema>;
export type DailyBonus = z.infer<typeof DailyBonusSchema>;
export type Leaderboards = z.infer<typeof LeaderboardsSchema>;
export type MonthWinners = z.infer<typeof MonthWinnersSchema>;
export type HallOfShame = z.infer<typeof HallOfShameSchema>;
