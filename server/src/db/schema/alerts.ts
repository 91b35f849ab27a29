import { index, int, mysqlEnum, mysqlTable, text, unique } from 'drizzle-orm/mysql-core';

import { MAX_DEPARTURE_KEY_LENGTH } from '../../modules/departures/departure-key.js';
import type { DepartureStatus } from '../../modules/departures/departure-schemas.js';
import type { Mode, NetworkId } from '../../modules/networks/network-registry.js';
import { exactTextColumn, idColumn, instantColumn } from '../columns.js';
import { users } from './users.js';

export const ALERT_STATUSES = ['scheduled', 'fired', 'cancelled', 'departed'] as const;

export const alerts = mysqlTable(
  'alerts',
  {
    id: idColumn().primaryKey(),
    userId: idColumn()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    networkId: idColumn().$type<NetworkId>().notNull(),
    departureKey: exactTextColumn({ length: MAX_DEPARTURE_KEY_LENGTH }).notNull(),
    walkMin: int().notNull(),
    status: mysqlEnum(ALERT_STATUSES).notNull(),
    createdAt: instantColumn().notNull(),

    // The departure as last seen, which outlives its removal from the feed or the timetable.
    stopId: idColumn().notNull(),
    stopName: text().notNull(),
    lineId: idColumn().notNull(),
    lineShortName: text().notNull(),
    lineMode: idColumn().$type<Mode>().notNull(),
    lineColor: idColumn().notNull(),
    direction: text().notNull(),
    scheduledAt: instantColumn().notNull(),
    expectedAt: instantColumn().notNull(),
    delayMin: int().notNull(),
    track: text(),
    source: idColumn().$type<DepartureStatus['source']>().notNull(),
    updatedAt: instantColumn().notNull(),
    liveUntil: instantColumn(),
  },
  (table) => [
    unique('alerts_user_departure_unique').on(table.userId, table.departureKey),
    index('alerts_expected_at').on(table.expectedAt),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;
