import {
  char,
  date,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  unique,
} from 'drizzle-orm/mysql-core';

import type { NetworkId } from '../../modules/networks/network-registry.js';
import { idColumn, instantColumn, nameColumn } from '../columns.js';
import { packs } from './packs.js';
import { users } from './users.js';

export const predictions = mysqlTable(
  'predictions',
  {
    id: idColumn().primaryKey(),
    networkId: idColumn().$type<NetworkId>().notNull(),
    date: date({ mode: 'string' }).notNull(),
    /** Stays null after settlement when no candidate was reported. */
    winningLineId: idColumn(),
    settledAt: instantColumn(),
  },
  (table) => [
    unique('predictions_date_network_unique').on(table.date, table.networkId),
    index('predictions_settled_at').on(table.settledAt),
  ],
);

export const predictionCandidates = mysqlTable(
  'prediction_candidates',
  {
    predictionId: idColumn()
      .notNull()
      .references(() => predictions.id, { onDelete: 'cascade' }),
    lineId: idColumn().notNull(),
    displayIndex: int().notNull(),
    /** The line's record over the 7 previous days, frozen at creation. */
    recentScore: int().notNull(),
    recentWinCount: int().notNull(),
    /** Totals of the stakes on the line, updated under the prediction's row lock. */
    poolFleez: int().notNull().default(0),
    stakeCount: int().notNull().default(0),
    finalScore: int(),
  },
  (table) => [primaryKey({ columns: [table.predictionId, table.lineId] })],
);

export const stakes = mysqlTable(
  'stakes',
  {
    id: idColumn().primaryKey(),
    predictionId: idColumn()
      .notNull()
      .references(() => predictions.id, { onDelete: 'cascade' }),
    userId: idColumn().references(() => users.id, { onDelete: 'set null' }),
    /** The user's pack at the time of the stake. */
    packId: idColumn().references(() => packs.id, { onDelete: 'set null' }),
    lineId: idColumn().notNull(),
    amount: int().notNull(),
    /** Null until settlement. */
    payoutCrowns: int(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('stakes_prediction_user_unique').on(table.predictionId, table.userId),
    index('stakes_user').on(table.userId, table.createdAt),
  ],
);

/** A user with no row last opened the app on the sign-up day. */
export const streaks = mysqlTable('streaks', {
  userId: idColumn()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  lastOpenDate: date({ mode: 'string' }).notNull(),
  dayCount: int().notNull(),
});

export const closedMonths = mysqlTable('closed_months', {
  month: char({ length: 7 }).primaryKey(),
  closedAt: instantColumn().notNull(),
});

export const monthlyWinners = mysqlTable(
  'monthly_winners',
  {
    id: int().autoincrement().primaryKey(),
    month: char({ length: 7 }).notNull(),
    kind: mysqlEnum(['user', 'pack']).notNull(),
    userId: idColumn().references(() => users.id, { onDelete: 'set null' }),
    /** A copy, because a pack is deleted when its last member leaves. */
    packName: nameColumn({ length: 24 }),
    crowns: int().notNull(),
  },
  (table) => [index('monthly_winners_month').on(table.month)],
);

export const shameEntries = mysqlTable(
  'shame_entries',
  {
    networkId: idColumn().$type<NetworkId>().notNull(),
    month: char({ length: 7 }).notNull(),
    rank: int().notNull(),
    lineId: idColumn().notNull(),
    score: int().notNull(),
  },
  (table) => [primaryKey({ columns: [table.networkId, table.month, table.rank] })],
);

export type PredictionRow = typeof predictions.$inferSelect;
export type CandidateRow = typeof predictionCandidates.$inferSelect;
export type StakeRow = typeof stakes.$inferSelect;
