import { int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn, mediumBlobColumn } from '../columns.js';

/** The current timetable of each imported network. An import locks its row. */
export const timetables = mysqlTable('timetables', {
  networkId: idColumn().primaryKey(),
  version: idColumn().notNull(),
  formatVersion: int().notNull(),
  importedAt: instantColumn().notNull(),
});

/** A compressed timetable, split so that each statement fits in `max_allowed_packet`. */
export const timetableChunks = mysqlTable(
  'timetable_chunks',
  {
    networkId: idColumn().notNull(),
    chunkIndex: int().notNull(),
    content: mediumBlobColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.networkId, table.chunkIndex] })],
);
