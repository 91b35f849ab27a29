import { bigint, boolean, index, mysqlEnum, mysqlTable, unique } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';
import { comments } from './comments.js';
import { reports } from './reports.js';
import { users } from './users.js';

export const FLAG_REASONS = [
  'spam',
  'abuse',
  'false_information',
  'personal_data',
  'other',
] as const;

export const MODERATOR_ACTIONS = ['hide', 'restore', 'suspend', 'reinstate'] as const;
export const LOGGED_ACTIONS = [...MODERATOR_ACTIONS, 'auto_hide'] as const;

/** Written under the report's row lock, which keeps one flag per user and item. */
export const flags = mysqlTable(
  'flags',
  {
    id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    reportId: idColumn()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** Null when the report itself is flagged. */
    commentId: idColumn().references(() => comments.id, { onDelete: 'cascade' }),
    /** Null once the user has deleted their account: the flag still counts. */
    userId: idColumn().references(() => users.id, { onDelete: 'set null' }),
    reason: mysqlEnum(FLAG_REASONS).notNull(),
    createdAt: instantColumn().notNull(),
    /** Null while the flag is pending. Only pending flags count towards hiding. */
    reviewedAt: instantColumn(),
  },
  (table) => [index('flags_reviewed_at').on(table.reviewedAt)],
);

/** The item's ids have no foreign key, so that an entry outlives its item. */
export const moderationActions = mysqlTable('moderation_actions', {
  id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
  action: mysqlEnum(LOGGED_ACTIONS).notNull(),
  /** Null for `auto_hide`, for an operator command, and once the moderator has deleted their account. */
  moderatorId: idColumn().references(() => users.id, { onDelete: 'set null' }),
  authorId: idColumn().references(() => users.id, { onDelete: 'set null' }),
  /** Null for an operator command. */
  reportId: idColumn(),
  commentId: idColumn(),
  createdAt: instantColumn().notNull(),
});

export const blocks = mysqlTable(
  'blocks',
  {
    id: idColumn().primaryKey(),
    userId: idColumn()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: idColumn()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /**
     * A block covers either the author's named content or their anonymous reports. One that
     * covered both would show, by what disappears, who wrote an anonymous report.
     */
    isNamed: boolean().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique('blocks_unique').on(table.userId, table.blockedUserId, table.isNamed)],
);

export type FlagRow = typeof flags.$inferSelect;
