import { bigint, int, mysqlTable, varchar } from 'drizzle-orm/mysql-core';

import { idColumn, instantColumn } from '../columns.js';

/** The columns that rate-limiter-flexible expects. */
export const rateLimits = mysqlTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: int().notNull().default(0),
  expire: bigint({ mode: 'number', unsigned: true }),
});

export const jobRuns = mysqlTable('job_runs', {
  name: idColumn().primaryKey(),
  lastSucceededAt: instantColumn().notNull(),
});
