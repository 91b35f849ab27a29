import { CachedBody } from '../../common/cached-body.js';
import { appendToGroup } from '../../common/collections.js';
import type { CoreContext } from '../../context.js';
import type { ActiveReport } from '../reports/network-reports.js';
import { cacheByTimetable } from '../timetables/cache-by-timetable.js';
import { findLine } from '../timetables/timetable-queries.js';
import type { Timetable } from '../timetables/timetable.js';
import type { Severity, TrafficMessage } from '../traffic-messages/traffic-message-schemas.js';
import { listTrafficMessages } from '../traffic-messages/traffic-message-service.js';
import { computeLineStatus } from './compute-line-status.js';
import type { LineStatus, LineStatusQuery } from './line-status-schemas.js';

interface CacheEntry {
  inputKey: string;
  body: CachedBody;
}

/** The latest body for each value of `disruptedOnly`. */
const getBodyCache = cacheByTimetable(() => new Map<boolean, CacheEntry>());

function listLineStatuses(
  timetable: Timetable,
  activeReports: ActiveReport[],
  messages: TrafficMessage[],
): LineStatus[] {
  const reportsByLineId = new Map<string, ActiveReport[]>();
  for (const activeReport of activeReports) {
    // A report may predate a feed edition that merged its lines.
    const lineIds = activeReport.report.lineIds.map((id) => findLine(timetable, id)?.id ?? id);
    for (const lineId of new Set(lineIds)) {
      appendToGroup(reportsByLineId, lineId, activeReport);
    }
  }
  const severitiesByLineId = new Map<string, Severity[]>();
  for (const { lineIds, severity } of messages) {
    for (const lineId of lineIds) {
      appendToGroup(severitiesByLineId, lineId, severity);
    }
  }
  return timetable.lines.map(({ id }) =>
    computeLineStatus(id, reportsByLineId.get(id) ?? [], severitiesByLineId.get(id) ?? []),
  );
}

/** The body is rebuilt only when a report, a current message or the timetable has changed. */
export async function getLineStatusesBody(
  context: CoreContext,
  { network, disruptedOnly }: LineStatusQuery,
): Promise<CachedBody> {
  const timetable = context.timetables.get(network);
  await context.liveReports.refresh();
  const networkReports = context.liveReports.getNetworkReports(network);
  const activeReports = networkReports.listActive();
  const messages = listTrafficMessages(context, network).filter(({ isActive }) => isActive);
  // Within one version, reports change only by expiring, which lowers their count.
  const inputKey = JSON.stringify([
    networkReports.version,
    activeReports.length,
    messages.map(({ severity, lineIds }) => [severity, lineIds]),
  ]);

  const cache = getBodyCache(timetable);
  const cached = cache.get(disruptedOnly);
  if (cached?.inputKey === inputKey) {
    return cached.body;
  }

  const items = listLineStatuses(timetable, activeReports, messages).filter(
    ({ status }) => !disruptedOnly || status !== 'no_reports',
  );
  const body = new CachedBody({ items });
  cache.set(disruptedOnly, { inputKey, body });
  return body;
}
