import {
  bigint,
  boolean,
  double,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  text,
  varchar,
} from 'drizzle-orm/mysql-core';

import type { NetworkId } from '../../modules/networks/network-registry.js';
import { idColumn, instantColumn } from '../columns.js';
import { users } from './users.js';

export const REPORT_TYPES = [
  'delay',
  'incident',
  'crowding',
  'works',
  'anomaly',
  'lost_item',
] as const;

export const reports = mysqlTable(
  'reports',
  {
    id: idColumn().primaryKey(),
    /** Null once the author has deleted their account. */
    userId: idColumn().references(() => users.id, { onDelete: 'set null' }),
    networkId: idColumn().$type<NetworkId>().notNull(),
    type: mysqlEnum(REPORT_TYPES).notNull(),
    stopId: idColumn(),
    stopName: text(),
    lat: double().notNull(),
    lng: double().notNull(),
    /** Whether the position is so close to the stop that the author's name may be shown. */
    isAtStop: boolean().notNull(),
    isPositionRounded: boolean().notNull().default(false),
    note: varchar({ length: 280 }),
    thankCount: int().notNull().default(0),
    commentCount: int().notNull().default(0),
    flagCount: int().notNull().default(0),
    /** Earlier than `receivedAt` for a report that waited in the offline queue. */
    createdAt: instantColumn().notNull(),
    /** Limits and game scores count from here. */
    receivedAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    resolvedAt: instantColumn(),
    hiddenAt: instantColumn(),
    /** The row outlives a deletion, so that limits still count it and streams can announce it. */
    deletedAt: instantColumn(),
    /** The network's version at the last change of this row. */
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    index('reports_user_received').on(table.userId, table.receivedAt),
    index('reports_network_version').on(table.networkId, table.version),
    index('reports_network_expiry').on(table.networkId, table.expiresAt),
    index('reports_network_received').on(table.networkId, table.receivedAt),
    index('reports_rounding').on(table.isPositionRounded, table.expiresAt),
    index('reports_deleted').on(table.deletedAt),
  ],
);

export const reportLines = mysqlTable(
  'report_lines',
  {
    reportId: idColumn()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    lineId: idColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.lineId] })],
);

/** One counter per network, incremented in the transaction of each change to a report. */
export const reportVersions = mysqlTable('report_versions', {
  networkId: idColumn().$type<NetworkId>().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

export type ReportRow = typeof reports.$inferSelect;
