import { bigint, mysqlTable, unique } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';
import { reports } from './reports.js';
import { users } from './users.js';

export const thanks = mysqlTable(
  'thanks',
  {
    id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    reportId: idColumn()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** Null once the user has deleted their account: the thank still counts. */
    userId: idColumn().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique('thanks_report_user_unique').on(table.reportId, table.userId)],
);
