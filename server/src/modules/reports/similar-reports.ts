import { inArray } from 'drizzle-orm';

import { computeDistanceM } from '../../common/geo.js';
import type { CoreContext } from '../../context.js';
import { thanks } from '../../db/schema/thanks.js';
import type { ActiveReport } from './network-reports.js';
import type { ReportWithLines } from './report-queries.js';
import type { Report, SimilarReportsQuery } from './report-schemas.js';
import { findThankedReportIds } from './report-thanks.js';

/** About three metro stations, or one on a suburban line. */
const SIMILARITY_RADIUS_M = 2000;

type ReportLocation = Pick<Report, 'networkId' | 'lineIds' | 'lat' | 'lng'>;

/** Newest first. Two lost items are two different objects, so that type never matches. */
async function listNearbyDisruptions(
  { liveReports }: CoreContext,
  location: ReportLocation,
): Promise<ActiveReport[]> {
  const activeReports = await liveReports.listActive(location.networkId);
  return activeReports.filter(
    ({ report }) =>
      report.type !== 'lost_item' &&
      !report.isResolved &&
      report.lineIds.some((lineId) => location.lineIds.includes(lineId)) &&
      computeDistanceM(report, location) <= SIMILARITY_RADIUS_M,
  );
}

/** The reports that the viewer could thank instead of sending one, newest first. */
export async function listSimilarReports(
  context: CoreContext,
  viewerId: string | undefined,
  { network, ...query }: SimilarReportsQuery,
): Promise<Report[]> {
  const disruptions = await listNearbyDisruptions(context, { ...query, networkId: network });
  const candidates = disruptions
    .filter(({ userId }) => userId !== viewerId)
    .map(({ report }) => report);
  if (viewerId === undefined) {
    return candidates;
  }
  const candidateIds = candidates.map((report) => report.id);
  const thankedIds = await findThankedReportIds(context.db, viewerId, candidateIds);
  return candidates.filter((report) => !thankedIds.has(report.id));
}

/** Counts the riders other than the author who sent or thanked this report or a similar one. */
export async function countConfirmingRiders(
  context: CoreContext,
  report: ReportWithLines,
): Promise<number> {
  if (report.type === 'lost_item') {
    return 0;
  }
  // Later reports say nothing about an expired one, and would reveal its position.
  const isExpired = report.expiresAt <= context.clock.getNow();
  const disruptions = isExpired ? [] : await listNearbyDisruptions(context, report);
  const similar = disruptions.filter((disruption) => disruption.report.type === report.type);
  const thankers = await context.db
    .selectDistinct({ userId: thanks.userId })
    .from(thanks)
    .where(inArray(thanks.reportId, [report.id, ...similar.map((entry) => entry.report.id)]));
  const riderIds = new Set([...similar, ...thankers].map(({ userId }) => userId));
  riderIds.delete(report.userId);
  return riderIds.size;
}
