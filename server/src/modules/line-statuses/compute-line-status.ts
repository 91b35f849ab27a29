import type { ActiveReport } from '../reports/network-reports.js';
import type { Severity } from '../traffic-messages/traffic-message-schemas.js';
import type { LineStatus } from './line-status-schemas.js';

const MIN_SEVERE_RIDER_COUNT = 3;

/**
 * Returns a lower bound on the distinct riders behind `reports`. A thank confirms a report and
 * never comes from its author, but one rider may thank several reports, so thanks are not summed.
 * Deleted accounts all have a null `userId` and count as one rider.
 */
function countRiders(reports: ActiveReport[]): number {
  const authorCount = new Set(reports.map(({ userId }) => userId)).size;
  return reports.reduce((count, { report }) => Math.max(count, 1 + report.thankCount), authorCount);
}

/** `severities` are those of the current official messages that name the line. */
export function computeLineStatus(
  lineId: string,
  activeReports: ActiveReport[],
  severities: Severity[],
): LineStatus {
  const countedReports = activeReports.filter(
    ({ report }) => report.type !== 'lost_item' && !report.isResolved,
  );
  const serviceReports = countedReports.filter(
    ({ report }) => report.type === 'delay' || report.type === 'incident',
  );
  const hasOfficialMessage = severities.some((severity) => severity !== 'info');
  const details = { lineId, activeReportCount: countedReports.length, hasOfficialMessage };

  if (severities.includes('blocking') || countRiders(serviceReports) >= MIN_SEVERE_RIDER_COUNT) {
    return { ...details, status: 'severe' };
  }
  const isDisrupted = hasOfficialMessage || countedReports.length > 0;
  return { ...details, status: isDisrupted ? 'disrupted' : 'no_reports' };
}
