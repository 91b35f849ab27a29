import { mysqlEnum, mysqlTable, unique } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';
import { users } from './users.js';

export const BADGE_CODES = [
  'first_report',
  'ten_reports',
  'fifty_thanks',
  'seven_day_streak',
  'monthly_winner',
] as const;

export type BadgeCode = (typeof BADGE_CODES)[number];

export const badges = mysqlTable(
  'badges',
  {
    id: idColumn().primaryKey(),
    userId: idColumn()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    code: mysqlEnum(BADGE_CODES).notNull(),
    earnedAt: instantColumn().notNull(),
    /** When the app showed the celebration. */
    acknowledgedAt: instantColumn(),
  },
  (table) => [unique('badges_user_code_unique').on(table.userId, table.code)],
);

export type BadgeRow = typeof badges.$inferSelect;
