import { hoursToMilliseconds, subHours } from 'date-fns';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import type { MySqlRawQueryResult } from 'drizzle-orm/mysql2';

import type { RecurringTask } from '../../common/polling.js';
import { reports } from '../../db/schema/reports.js';

const EXACT_POSITION_RETENTION_HOURS = 30 * 24;
/** Longer than the 25-hour day over which the daily limit can count a deleted report. */
const DELETED_ROW_RETENTION_HOURS = 48;
const ROUNDED_DECIMAL_COUNT = 2;
const BATCH_SIZE = 2000;

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(ROUNDED_DECIMAL_COUNT));
}

/** Short statements keep a large backlog from holding row locks or timing out. */
async function runInBatches(runBatch: () => Promise<MySqlRawQueryResult>): Promise<void> {
  let affectedRowCount: number;
  do {
    [{ affectedRows: affectedRowCount }] = await runBatch();
  } while (affectedRowCount === BATCH_SIZE);
}

export const applyReportRetentionJob: RecurringTask = {
  name: 'apply-report-retention',
  intervalMs: hoursToMilliseconds(1),
  async run({ db, clock }) {
    const now = clock.getNow();
    const roundingCutoff = subHours(now, EXACT_POSITION_RETENTION_HOURS);
    await runInBatches(() =>
      db
        .update(reports)
        .set({
          lat: sql`ROUND(${reports.lat}, ${ROUNDED_DECIMAL_COUNT})`,
          lng: sql`ROUND(${reports.lng}, ${ROUNDED_DECIMAL_COUNT})`,
          isPositionRounded: true,
        })
        .where(and(eq(reports.isPositionRounded, false), lt(reports.expiresAt, roundingCutoff)))
        .limit(BATCH_SIZE),
    );
    const deletionCutoff = subHours(now, DELETED_ROW_RETENTION_HOURS);
    await runInBatches(() =>
      db
        .delete(reports)
        .where(and(isNotNull(reports.deletedAt), lt(reports.expiresAt, deletionCutoff)))
        .limit(BATCH_SIZE),
    );
  },
};
