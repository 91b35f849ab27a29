import { and, eq, or } from 'drizzle-orm';

import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import type { CoreContext } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { ReportRow } from '../../db/schema/reports.js';
import { type ResolutionVoteRow, resolutionVotes } from '../../db/schema/resolution-votes.js';
import { assertReportActive } from './report-queries.js';
import { changeReport } from './report-writes.js';

const REQUIRED_VOTE_COUNT = 2;
const VOTE_RATE_LIMIT: RateLimit = { name: 'resolution-votes', maxCount: 120, windowSec: 600 };

/** The votes that count: the author's own, and those newer than the last thank. */
export function listCurrentVotes(
  executor: Executor,
  { id, thankCount }: Pick<ReportRow, 'id' | 'thankCount'>,
): Promise<ResolutionVoteRow[]> {
  const isCurrent = or(
    eq(resolutionVotes.isByAuthor, true),
    eq(resolutionVotes.thankCount, thankCount),
  );
  return executor
    .select()
    .from(resolutionVotes)
    .where(and(eq(resolutionVotes.reportId, id), isCurrent));
}

export async function computeResolvedAt(
  executor: Executor,
  report: ReportRow,
  now: Date,
): Promise<Date | null> {
  const votes = await listCurrentVotes(executor, report);
  const isResolved = votes.length >= REQUIRED_VOTE_COUNT || votes.some((vote) => vote.isByAuthor);
  return isResolved ? (report.resolvedAt ?? now) : null;
}

/** A repeat changes nothing, unless a thank has come since the user's earlier vote. */
export async function voteReportResolved(
  context: CoreContext,
  userId: string,
  reportId: string,
): Promise<void> {
  await enforceRateLimit(context, VOTE_RATE_LIMIT, userId);
  await changeReport(context, { reportId, actorId: userId }, async (tx, report) => {
    const now = context.clock.getNow();
    const votes = await listCurrentVotes(tx, report);
    if (votes.some((vote) => vote.userId === userId)) {
      return undefined;
    }
    assertReportActive(report, now);
    const vote = { thankCount: report.thankCount, createdAt: now };
    await tx
      .insert(resolutionVotes)
      .values({ ...vote, reportId, userId, isByAuthor: report.userId === userId })
      .onDuplicateKeyUpdate({ set: vote });
    return { resolvedAt: await computeResolvedAt(tx, report, now) };
  });
}
