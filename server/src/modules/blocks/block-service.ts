import { randomUUID } from 'node:crypto';

import { and, desc, eq, gt, isNull } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import type { CoreContext } from '../../context.js';
import { blocks } from '../../db/schema/moderation.js';
import { reports } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import { changeItem } from '../moderation/moderated-items.js';
import type { ItemReference } from '../moderation/moderation-schemas.js';
import { assertReportNotHidden } from '../reports/report-queries.js';
import { PROFILE_COLUMNS, serializeAuthor } from '../users/authors.js';
import type { BlockList } from './block-schemas.js';

const BLOCK_RATE_LIMIT: RateLimit = { name: 'blocks', maxCount: 30, windowSec: 3600 };

export async function listBlocks({ db, clock }: CoreContext, userId: string): Promise<BlockList> {
  const rows = await db
    .select({ block: blocks, profile: PROFILE_COLUMNS })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(eq(blocks.userId, userId))
    .orderBy(desc(blocks.createdAt), blocks.id);
  const isCovered = and(
    eq(reports.userId, blocks.blockedUserId),
    eq(reports.isAtStop, blocks.isNamed),
  );
  const isListed = and(gt(reports.expiresAt, clock.getNow()), isNull(reports.deletedAt));
  const coveredReports = await db
    .select({ id: reports.id })
    .from(blocks)
    .innerJoin(reports, isCovered)
    .where(and(eq(blocks.userId, userId), isListed))
    // Any other order could group the anonymous reports with their author's named ones.
    .orderBy(reports.id);
  return {
    items: rows.map(({ block, profile }) => ({
      id: block.id,
      author: serializeAuthor(profile, block.isNamed),
      createdAt: block.createdAt.toISOString(),
    })),
    reportIds: coveredReports.map((report) => report.id),
  };
}

/** The author is given by one of their items, because responses carry no user id. */
export async function blockAuthor(
  context: CoreContext,
  userId: string,
  reference: ItemReference,
): Promise<void> {
  await enforceRateLimit(context, BLOCK_RATE_LIMIT, userId);
  await changeItem(context, userId, reference, async (tx, item, report) => {
    const { authorId: blockedUserId, isNamed } = item;
    assertReportNotHidden(report);
    // A hidden comment has no visible author, and the list of blocks would name them.
    if (blockedUserId === null || item.hiddenAt !== null) {
      throw new ApiError('NOT_FOUND', `${reference.kind} ${reference.id} has no visible author`);
    }
    const createdAt = context.clock.getNow();
    await tx
      .insert(blocks)
      .values({ id: randomUUID(), userId, blockedUserId, isNamed, createdAt })
      .onDuplicateKeyUpdate({ set: { isNamed } });
    return undefined;
  });
}

export async function deleteBlock({ db }: CoreContext, userId: string, id: string): Promise<void> {
  const [result] = await db.delete(blocks).where(and(eq(blocks.id, id), eq(blocks.userId, userId)));
  if (result.affectedRows === 0) {
    throw new ApiError('NOT_FOUND', `The user has no block with the id ${id}`);
  }
}
