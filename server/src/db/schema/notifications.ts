import { bigint, index, mysqlTable } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';
import { comments } from './comments.js';
import { users } from './users.js';

/** Holds no text or name: each read takes them from the comment, if it is still visible. */
export const notifications = mysqlTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    userId: idColumn()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    commentId: idColumn()
      .notNull()
      .references(() => comments.id, { onDelete: 'cascade' }),
    readAt: instantColumn(),
  },
  (table) => [index('notifications_user').on(table.userId, table.id)],
);
