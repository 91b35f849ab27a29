import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import type { Executor } from '../../db/database.js';
import { reportLines, type ReportRow, reports } from '../../db/schema/reports.js';
import { getReportStatus } from './report-lifetime.js';
import type { Report } from './report-schemas.js';

export type ReportWithLines = ReportRow & { lineIds: string[] };

/** Select these from `reports` to get a ReportWithLines. Line ids contain no comma. */
export const REPORT_WITH_LINES_COLUMNS = {
  ...getTableColumns(reports),
  lineIds: sql`(
    SELECT COALESCE(GROUP_CONCAT(${reportLines.lineId} ORDER BY ${reportLines.lineId}), '')
    FROM ${reportLines} WHERE ${eq(reportLines.reportId, reports.id)}
  )`.mapWith((lineIds: string) => lineIds.split(',').filter(Boolean)),
};

export function selectReports(
  executor: Executor,
  condition: SQL | undefined,
): Promise<ReportWithLines[]> {
  return executor.select(REPORT_WITH_LINES_COLUMNS).from(reports).where(condition);
}

export function assertReportExists(
  report: ReportRow | undefined,
  reportId: string,
): asserts report is ReportRow {
  if (!report) {
    throw new ApiError('NOT_FOUND', `No report has the id ${reportId}`);
  }
  if (report.deletedAt !== null) {
    throw new ApiError('REPORT_DELETED', `The author deleted report ${reportId}`);
  }
}

export function assertReportNotHidden(report: ReportRow): void {
  if (report.hiddenAt !== null) {
    throw new ApiError('REPORT_HIDDEN', `Report ${report.id} is hidden by moderation`);
  }
}

export function assertReportActive(report: ReportRow, now: Date): void {
  assertReportNotHidden(report);
  if (getReportStatus(report, now) === 'expired') {
    const message = `Report ${report.id} expired at ${report.expiresAt.toISOString()}`;
    throw new ApiError('REPORT_EXPIRED', message);
  }
}

/** A hidden report is visible to its author only. `viewerId` is undefined when signed out. */
export async function getVisibleReport(
  executor: Executor,
  viewerId: string | undefined,
  reportId: string,
): Promise<ReportWithLines> {
  const [report] = await selectReports(executor, eq(reports.id, reportId));
  assertReportExists(report, reportId);
  if (report.userId !== viewerId) {
    assertReportNotHidden(report);
  }
  return report;
}

/** The public form of a report, which has no author. */
export function serializeReport(report: ReportWithLines, now: Date): Report {
  return {
    id: report.id,
    networkId: report.networkId,
    type: report.type,
    lineIds: report.lineIds,
    stopId: report.stopId,
    stopName: report.stopName,
    lat: report.lat,
    lng: report.lng,
    note: report.note,
    status: getReportStatus(report, now),
    createdAt: report.createdAt.toISOString(),
    expiresAt: report.expiresAt.toISOString(),
    thankCount: report.thankCount,
    commentCount: report.commentCount,
    flagCount: report.flagCount,
    isResolved: report.resolvedAt !== null,
  };
}
