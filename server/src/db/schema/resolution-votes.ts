import { bigint, boolean, int, mysqlTable, unique } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';
import { reports } from './reports.js';
import { users } from './users.js';

export const resolutionVotes = mysqlTable(
  'resolution_votes',
  {
    id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    reportId: idColumn()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** Null once the user has deleted their account: the vote still counts. */
    userId: idColumn().references(() => users.id, { onDelete: 'set null' }),
    isByAuthor: boolean().notNull(),
    /** The report's count at the time of the vote. It orders votes and thanks without a clock. */
    thankCount: int().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique('resolution_votes_report_user_unique').on(table.reportId, table.userId)],
);

export type ResolutionVoteRow = typeof resolutionVotes.$inferSelect;
