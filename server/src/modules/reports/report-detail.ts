import { eq } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import { type ReportRow, reports } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import {
  assertReportExists,
  assertReportNotHidden,
  selectReports,
  serializeReport,
} from './report-queries.js';
import type { Author, ReportDetail } from './report-schemas.js';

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
  { db, clock }: CoreContext,
  viewerId: string | undefined,
  reportId: string,
): Promise<ReportDetail> {
  const [row] = await selectReports(db, eq(reports.id, reportId));
  assertReportExists(row, reportId);
  const isOwn = row.userId === viewerId;
  if (!isOwn) {
    assertReportNotHidden(row);
  }
  const report = serializeReport(row, clock.getNow());
  const isPositionVisible = isOwn || report.status === 'active';
  return {
    ...report,
    lat: isPositionVisible ? report.lat : null,
    lng: isPositionVisible ? report.lng : null,
    author: await getAuthor(db, row),
    isOwn,
  };
}
