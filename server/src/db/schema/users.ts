import { boolean, index, int, mysqlEnum, mysqlTable } from 'drizzle-orm/mysql-core';

import type { NetworkId } from '../../modules/networks/network-registry.js';
import type { MascotId } from '../../modules/users/mascots.js';
import { exactTextColumn, idColumn, instantColumn, nameColumn } from '../columns.js';
import { packs } from './packs.js';

export const USER_ROLES = ['user', 'moderator'] as const;

export const users = mysqlTable(
  'users',
  {
    id: idColumn().primaryKey(),
    email: exactTextColumn({ length: 254 }).notNull().unique('users_email_unique'),
    displayName: nameColumn({ length: 20 }).notNull().unique('users_display_name_unique'),
    networkId: idColumn().$type<NetworkId>().notNull(),
    mascotId: idColumn().$type<MascotId>().notNull(),
    role: mysqlEnum(USER_ROLES).notNull().default('user'),
    isPremium: boolean().notNull().default(false),
    fleezBalance: int().notNull(),
    crownsMonth: int().notNull().default(0),
    crownsTotal: int().notNull().default(0),
    packId: idColumn().references(() => packs.id, { onDelete: 'set null' }),
    termsAcceptedAt: instantColumn(),
    suspendedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('users_pack').on(table.packId),
    index('users_crowns_month').on(table.crownsMonth),
  ],
);

export type UserRow = typeof users.$inferSelect;
