import { and, eq, gt, inArray, isNotNull, like } from 'drizzle-orm';

import { computeSha256 } from '../../common/hash.js';
import type { CoreContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { signInCodes } from '../../db/schema/auth.js';
import { comments } from '../../db/schema/comments.js';
import { rateLimits } from '../../db/schema/operations.js';
import { reports } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { IS_VISIBLE_COMMENT } from '../comments/comment-queries.js';
import { removeUserFromPack } from '../packs/pack-service.js';
import { incrementReportVersion } from '../reports/report-writes.js';
import { lockUser } from '../users/user-service.js';

/** Locks the reports that the user wrote or commented on, and returns their ids. */
async function lockAffectedReports(tx: Transaction, userId: string): Promise<string[]> {
  const written = await tx
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.userId, userId));
  const commented = await tx
    .selectDistinct({ id: comments.reportId })
    .from(comments)
    .where(and(eq(comments.userId, userId), isNotNull(comments.text)));
  const reportIds = [...written, ...commented].map((row) => row.id);
  await tx
    .select({ id: reports.id })
    .from(reports)
    .where(inArray(reports.id, reportIds))
    .orderBy(reports.id)
    .for('update');
  return reportIds;
}

async function eraseTexts(tx: Transaction, userId: string, reportIds: string[]): Promise<void> {
  await tx
    .update(reports)
    .set({ note: null })
    .where(and(eq(reports.userId, userId), eq(reports.type, 'lost_item')));
  await tx.update(comments).set({ text: null }).where(eq(comments.userId, userId));
  const isVisibleInReport = and(eq(comments.reportId, reports.id), IS_VISIBLE_COMMENT);
  await tx
    .update(reports)
    .set({ commentCount: tx.$count(comments, isVisibleInReport) })
    .where(inArray(reports.id, reportIds));
}

/** Gives the unexpired reports a new version, so that every instance and stream reads them again. */
async function publishReports(tx: Transaction, reportIds: string[], now: Date): Promise<void> {
  const isLive = and(inArray(reports.id, reportIds), gt(reports.expiresAt, now));
  const networks = await tx
    .selectDistinct({ networkId: reports.networkId })
    .from(reports)
    .where(isLive)
    .orderBy(reports.networkId);
  for (const { networkId } of networks) {
    const version = await incrementReportVersion(tx, networkId);
    await tx
      .update(reports)
      .set({ version })
      .where(and(isLive, eq(reports.networkId, networkId)));
  }
}

export function deleteAccount({ db, clock }: CoreContext, userId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    await removeUserFromPack(tx, user);
    const reportIds = await lockAffectedReports(tx, userId);
    await eraseTexts(tx, userId, reportIds);
    // These two tables hold hashes. Foreign keys delete or unlink the rows of all others.
    await tx.delete(signInCodes).where(eq(signInCodes.emailHash, computeSha256(user.email)));
    await tx.delete(rateLimits).where(like(rateLimits.key, `%:${computeSha256(userId)}`));
    await tx.delete(users).where(eq(users.id, userId));
    await publishReports(tx, reportIds, clock.getNow());
  });
}
