import { hoursToMilliseconds, subHours } from 'date-fns';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';

import type { RecurringTask } from '../../common/polling.js';
import { runInBatches } from '../../db/run-in-batches.js';
import { reports } from '../../db/schema/reports.js';

const EXACT_POSITION_RETENTION_HOURS = 30 * 24;
/** Longer than the 25-hour day over which the daily limit can count a deleted report. */
const DELETED_ROW_RETENTION_HOURS = 48;
const ROUNDED_DECIMAL_COUNT = 2;

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(ROUNDED_DECIMAL_COUNT));
}

export const applyReportRetentionJob: RecurringTask = {
  name: 'apply-report-retention',
  intervalMs: hoursToMilliseconds(1),
  async run({ db, clock }) {
    const now = clock.getNow();
    const roundingCutoff = subHours(now, EXACT_POSITION_RETENTION_HOURS);
    await runInBatches((batchSize) =>
      db
        .update(reports)
        .set({
          lat: sql`ROUND(${reports.lat}, ${ROUNDED_DECIMAL_COUNT})`,
          lng: sql`ROUND(${reports.lng}, ${ROUNDED_DECIMAL_COUNT})`,
          isPositionRounded: true,
        })
        .where(and(eq(reports.isPositionRounded, false), lt(reports.expiresAt, roundingCutoff)))
        .limit(batchSize),
    );
    const deletionCutoff = subHours(now, DELETED_ROW_RETENTION_HOURS);
    await runInBatches((batchSize) =>
      db
        .delete(reports)
        .where(and(isNotNull(reports.deletedAt), lt(reports.expiresAt, deletionCutoff)))
        .limit(batchSize),
    );
  },
};
