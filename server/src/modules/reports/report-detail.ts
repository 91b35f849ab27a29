import { eq } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import type { ReportRow } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import { getVisibleReport, serializeReport } from './report-queries.js';
import { listCurrentVotes } from './report-resolution.js';
import type { Author, ReportDetail } from './report-schemas.js';
import { findThankedReportIds } from './report-thanks.js';
import { countConfirmingRiders } from './similar-reports.js';

async function getAuthor(db: Db, report: ReportRow): Promise<Author> {
  if (report.userId === null) {
    return { kind: 'deleted' };
  }
  if (!report.isAtStop) {
    return { kind: 'anonymous' };
  }
  const [author] = await db
    .select({ displayName: users.displayName, mascotId: users.mascotId })
    .from(users)
    .where(eq(users.id, report.userId));
  return author ? { kind: 'named', ...author } : { kind: 'deleted' };
}

/** `viewerId` is undefined for a signed-out rider. */
export async function getReportDetail(
  context: CoreContext,
  viewerId: string | undefined,
  reportId: string,
): Promise<ReportDetail> {
  const { db, clock } = context;
  const row = await getVisibleReport(db, viewerId, reportId);
  const isOwn = row.userId === viewerId;
  const report = serializeReport(row, clock.getNow());
  const isPositionVisible = isOwn || report.status === 'active';
  const votes = await listCurrentVotes(db, row);
  return {
    ...report,
    lat: isPositionVisible ? report.lat : null,
    lng: isPositionVisible ? report.lng : null,
    author: await getAuthor(db, row),
    isOwn,
    hasThanked:
      viewerId !== undefined &&
      (await findThankedReportIds(db, viewerId, [reportId])).has(reportId),
    hasVotedResolved: votes.some((vote) => vote.userId === viewerId),
    resolutionVoteCount: votes.length,
    confirmingRiderCount: await countConfirmingRiders(context, row),
  };
}
