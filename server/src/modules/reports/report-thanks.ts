import { and, eq, inArray } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import type { CoreContext } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { thanks } from '../../db/schema/thanks.js';
import { computeExpiresAt } from './report-lifetime.js';
import { assertReportActive } from './report-queries.js';
import { computeResolvedAt } from './report-resolution.js';
import { changeReport } from './report-writes.js';

const THANK_RATE_LIMIT: RateLimit = { name: 'thanks', maxCount: 120, windowSec: 600 };

/** Returns those of `reportIds` that the user has thanked. */
export async function findThankedReportIds(
  executor: Executor,
  userId: string,
  reportIds: string[],
): Promise<Set<string>> {
  const rows = await executor
    .select({ reportId: thanks.reportId })
    .from(thanks)
    .where(and(eq(thanks.userId, userId), inArray(thanks.reportId, reportIds)));
  return new Set(rows.map((row) => row.reportId));
}

export async function thankReport(
  context: CoreContext,
  userId: string,
  reportId: string,
): Promise<void> {
  await enforceRateLimit(context, THANK_RATE_LIMIT, userId);
  await changeReport(context, { reportId, actorId: userId }, async (tx, report) => {
    if (report.userId === userId) {
      throw new ApiError('OWN_CONTENT', `The author cannot thank report ${reportId}`);
    }
    if ((await findThankedReportIds(tx, userId, [reportId])).has(reportId)) {
      return undefined;
    }
    const now = context.clock.getNow();
    assertReportActive(report, now);
    await tx.insert(thanks).values({ reportId, userId, createdAt: now });
    const thankCount = report.thankCount + 1;
    return {
      thankCount,
      expiresAt: computeExpiresAt(report.type, report.createdAt, thankCount),
      resolvedAt: await computeResolvedAt(tx, { ...report, thankCount }, now),
    };
  });
}
