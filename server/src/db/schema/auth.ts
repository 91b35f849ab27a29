import { boolean, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';
import { users } from './users.js';

export const signInCodes = mysqlTable(
  'sign_in_codes',
  {
    emailHash: idColumn().notNull(),
    /** Counts the codes of one address, so that two simultaneous requests collide on the key. */
    sequenceNumber: int().notNull(),
    salt: idColumn().notNull(),
    codeHash: idColumn().notNull(),
    attemptCount: int().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.sequenceNumber] })],
);

export const sessions = mysqlTable(
  'sessions',
  {
    tokenHash: idColumn().primaryKey(),
    userId: idColumn()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn().notNull(),
  },
  (table) => [index('sessions_last_used').on(table.lastUsedAt)],
);
