import { eq, inArray, sql } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { reportLines, type ReportRow, reports, reportVersions } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import type { NetworkId } from '../networks/network-registry.js';
import { lockUser } from '../users/user-service.js';
import { computeExpiresAt } from './report-lifetime.js';
import { assertReportExists } from './report-queries.js';

type ReportValues = Omit<typeof reports.$inferInsert, 'expiresAt' | 'version'>;

interface ReportChangeTarget {
  reportId: string;
  actorId: string;
  /** Another user whom the change refers to, such as the recipient of a notification. */
  otherUserId?: string | null;
}

/**
 * Returns the version that the changed rows must carry. The counter stays locked until the commit,
 * so versions become visible in order and a reader that has seen one has missed none before it.
 */
export async function incrementReportVersion(
  tx: Transaction,
  networkId: NetworkId,
): Promise<number> {
  // LAST_INSERT_ID(value) returns the value with the result, which saves a query under the lock.
  const [{ insertId }] = await tx
    .insert(reportVersions)
    .values({ networkId, version: sql`LAST_INSERT_ID(1)` })
    .onDuplicateKeyUpdate({ set: { version: sql`LAST_INSERT_ID(${reportVersions.version} + 1)` } });
  return insertId;
}

export async function insertReport(
  tx: Transaction,
  values: ReportValues,
  lineIds: string[],
): Promise<void> {
  const expiresAt = computeExpiresAt(values.type, values.createdAt, values.thankCount ?? 0);
  await tx.insert(reports).values({ ...values, expiresAt, version: 0 });
  if (lineIds.length > 0) {
    await tx.insert(reportLines).values(lineIds.map((lineId) => ({ reportId: values.id, lineId })));
  }
  // Last, because the network's other writers wait from here until the commit.
  const version = await incrementReportVersion(tx, values.networkId);
  await tx.update(reports).set({ version }).where(eq(reports.id, values.id));
}

/**
 * Locks the acting user and the report, then stores the columns that `computeChanges` returns and
 * publishes them to the streams. `computeChanges` returns undefined to leave the report as it is.
 * Resolves to whether the report changed.
 */
export function changeReport(
  { db }: CoreContext,
  { reportId, actorId, otherUserId }: ReportChangeTarget,
  computeChanges: (
    tx: Transaction,
    report: ReportRow,
  ) => Promise<Partial<ReportRow> | undefined> | Partial<ReportRow> | undefined,
): Promise<boolean> {
  return runTransaction(db, async (tx) => {
    if (otherUserId) {
      // One statement locks both rows in id order, so mutual replies cannot deadlock.
      const isInvolved = inArray(users.id, [actorId, otherUserId]);
      await tx.select().from(users).where(isInvolved).orderBy(users.id).for('update');
    }
    await lockUser(tx, actorId);
    const hasId = eq(reports.id, reportId);
    const [report] = await tx.select().from(reports).where(hasId).for('update');
    assertReportExists(report, reportId);
    const changes = await computeChanges(tx, report);
    if (changes) {
      const version = await incrementReportVersion(tx, report.networkId);
      await tx
        .update(reports)
        .set({ ...changes, version })
        .where(hasId);
    }
    return changes !== undefined;
  });
}
