import { and, eq, inArray, isNotNull, like } from 'drizzle-orm';

import { computeSha256 } from '../../common/hash.js';
import type { CoreContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { signInCodes } from '../../db/schema/auth.js';
import { comments } from '../../db/schema/comments.js';
import { rateLimits } from '../../db/schema/operations.js';
import { type ReportRow, reports } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import { splitIntoBatches } from '../../db/split-into-batches.js';
import { runTransaction } from '../../db/transaction.js';
import { IS_VISIBLE_COMMENT } from '../comments/comment-queries.js';
import { NETWORK_IDS } from '../networks/network-registry.js';
import { removeUserFromPack } from '../packs/pack-service.js';
import { incrementReportVersion } from '../reports/report-writes.js';
import { lockUser } from '../users/user-service.js';

type LockedReport = Pick<ReportRow, 'id' | 'networkId' | 'expiresAt'>;

async function listWrittenReportIds(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await tx.select({ id: reports.id }).from(reports).where(eq(reports.userId, userId));
  return rows.map((row) => row.id);
}

async function listCommentedReportIds(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await tx
    .selectDistinct({ id: comments.reportId })
    .from(comments)
    .where(and(eq(comments.userId, userId), isNotNull(comments.text)));
  return rows.map((row) => row.id);
}

/** Locks in id order and in batches: past some thousand ids, MySQL scans the whole table. */
async function lockReports(tx: Transaction, reportIds: string[]): Promise<LockedReport[]> {
  const lockedReports: LockedReport[] = [];
  for (const ids of splitIntoBatches(reportIds.toSorted())) {
    const rows = await tx
      .select({ id: reports.id, networkId: reports.networkId, expiresAt: reports.expiresAt })
      .from(reports)
      .where(inArray(reports.id, ids))
      .orderBy(reports.id)
      .for('update');
    lockedReports.push(...rows);
  }
  return lockedReports;
}

async function eraseTexts(tx: Transaction, userId: string, commentedIds: string[]): Promise<void> {
  await tx
    .update(reports)
    .set({ note: null })
    .where(and(eq(reports.userId, userId), eq(reports.type, 'lost_item')));
  await tx.update(comments).set({ text: null }).where(eq(comments.userId, userId));
  const isVisibleInReport = and(eq(comments.reportId, reports.id), IS_VISIBLE_COMMENT);
  for (const ids of splitIntoBatches(commentedIds)) {
    await tx
      .update(reports)
      .set({ commentCount: tx.$count(comments, isVisibleInReport) })
      .where(inArray(reports.id, ids));
  }
}

/** Gives the unexpired reports a new version, so that every instance and stream reads them again. */
async function publishReports(tx: Transaction, locked: LockedReport[], now: Date): Promise<void> {
  const liveReports = locked.filter((report) => report.expiresAt > now);
  for (const networkId of NETWORK_IDS) {
    const ids = liveReports.filter((report) => report.networkId === networkId).map(({ id }) => id);
    if (ids.length > 0) {
      const version = await incrementReportVersion(tx, networkId);
      await tx.update(reports).set({ version }).where(inArray(reports.id, ids));
    }
  }
}

export function deleteAccount({ db, clock }: CoreContext, userId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    await removeUserFromPack(tx, user);
    const writtenIds = await listWrittenReportIds(tx, userId);
    const commentedIds = await listCommentedReportIds(tx, userId);
    const lockedReports = await lockReports(tx, [...writtenIds, ...commentedIds]);
    await eraseTexts(tx, userId, commentedIds);
    // These two tables hold hashes. Foreign keys delete or unlink the rows of all others.
    await tx.delete(signInCodes).where(eq(signInCodes.emailHash, computeSha256(user.email)));
    await tx.delete(rateLimits).where(like(rateLimits.key, `%:${computeSha256(userId)}`));
    await tx.delete(users).where(eq(users.id, userId));
    await publishReports(tx, lockedReports, clock.getNow());
  });
}
