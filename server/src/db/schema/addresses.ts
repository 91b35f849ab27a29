import {
  boolean,
  double,
  int,
  mediumtext,
  mysqlTable,
  primaryKey,
  varchar,
} from 'drizzle-orm/mysql-core';

import { idColumn } from '../columns.js';

export const MAX_STREET_TEXT_LENGTH = 255;

/** One row per network. Each import changes `version`, which tells instances to reload. */
export const addressImports = mysqlTable('address_imports', {
  networkId: idColumn().primaryKey(),
  version: idColumn().notNull(),
  isDemo: boolean().notNull(),
});

export const streets = mysqlTable(
  'streets',
  {
    networkId: idColumn().notNull(),
    streetIndex: int().notNull(),
    name: varchar({ length: MAX_STREET_TEXT_LENGTH }).notNull(),
    postcode: varchar({ length: MAX_STREET_TEXT_LENGTH }).notNull(),
    city: varchar({ length: MAX_STREET_TEXT_LENGTH }).notNull(),
    lat: double().notNull(),
    lng: double().notNull(),
    packedHouseNumbers: mediumtext().notNull(),
  },
  (table) => [primaryKey({ columns: [table.networkId, table.streetIndex] })],
);
