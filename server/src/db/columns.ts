import { customType, datetime, type MySqlDateTimeBuilderInitial } from 'drizzle-orm/mysql-core';

/** Compared byte for byte. Holds ids and SHA-256 digests. */
export const idColumn = customType<{ data: string }>({
  dataType: () => 'varchar(64) COLLATE utf8mb4_bin',
});

export const exactTextColumn = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({ dataType: ({ length }) => `varchar(${length}) COLLATE utf8mb4_bin` });

/** Compared without case or accents, so a unique index treats "Zoé" and "zoe" as one name. */
export const nameColumn = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({ dataType: ({ length }) => `varchar(${length}) COLLATE utf8mb4_unicode_520_ci` });

export const mediumBlobColumn = customType<{ data: Buffer }>({ dataType: () => 'mediumblob' });

export function instantColumn(): MySqlDateTimeBuilderInitial<''> {
  return datetime({ mode: 'date', fsp: 3 });
}
