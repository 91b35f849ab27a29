import { and, desc, eq, isNull, lt } from 'drizzle-orm';

import { createPage, type Page } from '../../common/page.js';
import type { CoreContext } from '../../context.js';
import { reports } from '../../db/schema/reports.js';
import { REPORT_WITH_LINES_COLUMNS, serializeReport } from '../reports/report-queries.js';
import type { Report } from '../reports/report-schemas.js';

const PAGE_SIZE = 30;

/** Newest first. The cursor is a time of receipt, which the cooldown makes unique per user. */
export async function listOwnReports(
  { db, clock }: CoreContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Report>> {
  const isAfterCursor = cursor === undefined ? undefined : lt(reports.receivedAt, new Date(cursor));
  const rows = await db
    .select(REPORT_WITH_LINES_COLUMNS)
    .from(reports)
    .where(and(eq(reports.userId, userId), isNull(reports.deletedAt), isAfterCursor))
    .orderBy(desc(reports.receivedAt))
    .limit(PAGE_SIZE + 1);
  return createPage(
    rows,
    PAGE_SIZE,
    (row) => serializeReport(row, clock.getNow()),
    (row) => row.receivedAt.toISOString(),
  );
}
