import { and, eq, gte, isNull, lt, min, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../db/database.js';
import { reportLines, reports } from '../../db/schema/reports.js';
import { thanks } from '../../db/schema/thanks.js';
import type { NetworkId } from '../networks/network-registry.js';
import { addDaysToDate, getSettlesAt } from './game-calendar.js';
import { compareLineScores, type LineScore, sumLineScores } from './game-rules.js';

function matchScoringReports(
  networkId: NetworkId,
  firstDate: string,
  lastDate: string,
): SQL | undefined {
  return and(
    eq(reports.networkId, networkId),
    gte(reports.receivedAt, getSettlesAt(addDaysToDate(firstDate, -1))),
    lt(reports.receivedAt, getSettlesAt(lastDate)),
    isNull(reports.hiddenAt),
    isNull(reports.deletedAt),
  );
}

/** Returns the score of each line reported on `date`, the highest first. */
export async function computeDayScores(
  executor: Executor,
  networkId: NetworkId,
  date: string,
): Promise<LineScore[]> {
  const thankCount = executor.$count(
    thanks,
    and(eq(thanks.reportId, reports.id), lt(thanks.createdAt, getSettlesAt(date))),
  );
  const lineScores = await executor
    .select({
      lineId: reportLines.lineId,
      score: sql`sum(1 + ${thankCount})`.mapWith(Number),
      // Deleted accounts cannot be told apart, so together they count as one reporter.
      reporterCount: sql`count(distinct coalesce(${reports.userId}, ''))`.mapWith(Number),
      firstReceivedAt: sql`${min(reports.receivedAt)}`.mapWith(reports.receivedAt),
    })
    .from(reports)
    .innerJoin(reportLines, eq(reportLines.reportId, reports.id))
    .where(matchScoringReports(networkId, date, date))
    .groupBy(reportLines.lineId);
  return lineScores.sort(compareLineScores);
}

/** Returns each line's total over `dates`, which are consecutive and ascending. */
export async function computePeriodScores(
  executor: Executor,
  networkId: NetworkId,
  dates: string[],
): Promise<LineScore[]> {
  const [anyReport] = await executor
    .select({ id: reports.id })
    .from(reports)
    .where(matchScoringReports(networkId, dates[0], dates[dates.length - 1]))
    // Without an order, MySQL can pick another index and read every report of the network.
    .orderBy(reports.receivedAt)
    .limit(1);
  if (!anyReport) {
    return [];
  }
  // One query a day applies each day's own cut-off to thanks, and keeps every statement short.
  const dayScores: LineScore[][] = [];
  for (const date of dates) {
    dayScores.push(await computeDayScores(executor, networkId, date));
  }
  return sumLineScores(dayScores.flat());
}
