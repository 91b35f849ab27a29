import { index, int, mysqlTable } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn, nameColumn } from '../columns.js';

/** Membership is `users.packId`. */
export const packs = mysqlTable(
  'packs',
  {
    id: idColumn().primaryKey(),
    name: nameColumn({ length: 24 }).notNull().unique('packs_name_unique'),
    crownsMonth: int().notNull().default(0),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('packs_crowns_month').on(table.crownsMonth)],
);
