import { addDays, addMinutes, startOfDay } from 'date-fns';
import { desc, eq } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import { IN_PARIS } from '../../common/calendar-day.js';
import type { Transaction } from '../../db/database.js';
import { reports } from '../../db/schema/reports.js';

const COOLDOWN_MIN = 2;
const MAX_REPORTS_PER_DAY = 30;

/** The caller holds the user's row lock; without it, simultaneous reports would all pass. */
export async function enforceReportLimits(
  tx: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const latestReports = await tx
    .select({ receivedAt: reports.receivedAt })
    .from(reports)
    .where(eq(reports.userId, userId))
    .orderBy(desc(reports.receivedAt))
    .limit(MAX_REPORTS_PER_DAY);

  const dayStart = startOfDay(now, IN_PARIS);
  const todayCount = latestReports.filter((report) => report.receivedAt >= dayStart).length;
  if (todayCount >= MAX_REPORTS_PER_DAY) {
    const delayMs = addDays(dayStart, 1, IN_PARIS).getTime() - now.getTime();
    const message = `The maximum is ${MAX_REPORTS_PER_DAY} reports a day`;
    throw new ApiError('REPORT_DAILY_LIMIT', message, delayMs);
  }

  const previous = latestReports.at(0);
  const cooldownEnd = previous ? addMinutes(previous.receivedAt, COOLDOWN_MIN) : now;
  if (cooldownEnd > now) {
    const message = `The maximum is one report in ${COOLDOWN_MIN} min`;
    throw new ApiError('REPORT_COOLDOWN', message, cooldownEnd.getTime() - now.getTime());
  }
}
