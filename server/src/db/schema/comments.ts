import { int, mysqlTable, unique, varchar } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';
import { reports } from './reports.js';
import { users } from './users.js';

export const comments = mysqlTable(
  'comments',
  {
    id: idColumn().primaryKey(),
    reportId: idColumn()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** Null once the author has deleted their account. */
    userId: idColumn().references(() => users.id, { onDelete: 'set null' }),
    /** An earlier comment of the same report. Rows are removed only with their report. */
    parentId: idColumn(),
    /** The order of arrival within the report, from 0. */
    sequenceNumber: int().notNull(),
    /** Null once the comment or its author's account is deleted. */
    text: varchar({ length: 280 }),
    flagCount: int().notNull().default(0),
    createdAt: instantColumn().notNull(),
    hiddenAt: instantColumn(),
  },
  (table) => [unique('comments_report_sequence_unique').on(table.reportId, table.sequenceNumber)],
);

export type CommentRow = typeof comments.$inferSelect;
