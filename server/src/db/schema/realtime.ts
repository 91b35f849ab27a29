import { boolean, mysqlEnum, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';

import { FEED_KINDS } from '../../modules/realtime/transit-feed.js';
import { idColumn, instantColumn, mediumBlobColumn } from '../columns.js';

/** The last good document of each kind. Each instance matches it to its own timetable. */
export const realtimeDocuments = mysqlTable(
  'realtime_documents',
  {
    networkId: idColumn().notNull(),
    kind: mysqlEnum(FEED_KINDS).notNull(),
    /** As received, then gzipped. */
    content: mediumBlobColumn().notNull(),
    contentSha256: idColumn().notNull(),
    /** Whether it was stored for a demo timetable. It then never applies to a real one. */
    isDemo: boolean().notNull(),
    updatedAt: instantColumn().notNull(),
    failedAt: instantColumn(),
  },
  (table) => [primaryKey({ columns: [table.networkId, table.kind] })],
);

/** The lines whose vehicles all have air conditioning, or all lack it. */
export const lineAirConditioning = mysqlTable('line_air_conditioning', {
  lineId: idColumn().primaryKey(),
  isAirConditioned: boolean().notNull(),
});
