import { eq } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import type { ReportRow } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import { PROFILE_COLUMNS, serializeAuthor } from '../users/authors.js';
import type { Author } from '../users/user-schemas.js';
import { getVisibleReport, serializeReport } from './report-queries.js';
import { listCurrentVotes } from './report-resolution.js';
import type { ReportDetail } from './report-schemas.js';
import { findThankedReportIds } from './report-thanks.js';
import { countConfirmingRiders } from './similar-reports.js';

async function getAuthor(db: Db, { userId, isAtStop }: ReportRow): Promise<Author> {
  const profiles =
    userId === null ? [] : await db.select(PROFILE_COLUMNS).from(users).where(eq(users.id, userId));
  return serializeAuthor(profiles.at(0), isAtStop);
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
