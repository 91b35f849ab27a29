import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  lte,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';

import { createPage } from '../../common/page.js';
import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import { comments } from '../../db/schema/comments.js';
import { notifications } from '../../db/schema/notifications.js';
import { reports } from '../../db/schema/reports.js';
import { users } from '../../db/schema/users.js';
import { selectBlockedCommenters } from '../blocks/block-queries.js';
import { getCommentKind, IS_VISIBLE_COMMENT } from '../comments/comment-queries.js';
import { PROFILE_COLUMNS } from '../users/authors.js';
import type { Inbox, InboxQuery, ReadMark } from './notification-schemas.js';

const PAGE_SIZE = 50;

/** Every read of an inbox uses this condition, on `notifications`, `comments` and `reports`. */
function buildInboxCondition(db: Db, userId: string): SQL | undefined {
  return and(
    eq(notifications.userId, userId),
    IS_VISIBLE_COMMENT,
    notInArray(comments.userId, selectBlockedCommenters(db, userId)),
    isNull(reports.hiddenAt),
    isNull(reports.deletedAt),
  );
}

async function countUnread({ db }: CoreContext, userId: string): Promise<number> {
  const [{ unreadCount }] = await db
    .select({ unreadCount: count() })
    .from(notifications)
    .innerJoin(comments, eq(comments.id, notifications.commentId))
    .innerJoin(reports, eq(reports.id, comments.reportId))
    .where(and(buildInboxCondition(db, userId), isNull(notifications.readAt)));
  return unreadCount;
}

export async function getInbox(
  context: CoreContext,
  userId: string,
  { after = 0, cursor = Number.MAX_SAFE_INTEGER }: InboxQuery,
): Promise<Inbox> {
  const isInRange = and(gt(notifications.id, after), lt(notifications.id, cursor));
  const rows = await context.db
    .select({
      id: notifications.id,
      readAt: notifications.readAt,
      reportId: reports.id,
      reportType: reports.type,
      stopName: reports.stopName,
      commentId: comments.id,
      parentId: comments.parentId,
      text: sql<string>`${comments.text}`,
      createdAt: comments.createdAt,
      author: PROFILE_COLUMNS,
    })
    .from(notifications)
    .innerJoin(comments, eq(comments.id, notifications.commentId))
    .innerJoin(reports, eq(reports.id, comments.reportId))
    .innerJoin(users, eq(users.id, comments.userId))
    .where(and(buildInboxCondition(context.db, userId), isInRange))
    .orderBy(desc(notifications.id))
    .limit(PAGE_SIZE + 1);
  const page = createPage(
    rows,
    PAGE_SIZE,
    ({ readAt, parentId, createdAt, ...row }) => ({
      ...row,
      kind: getCommentKind({ parentId }),
      createdAt: createdAt.toISOString(),
      isRead: readAt !== null,
    }),
    (row) => String(row.id),
  );
  return { ...page, unreadCount: await countUnread(context, userId) };
}

export async function markNotificationsRead(
  { db, clock }: CoreContext,
  userId: string,
  { upToId, reportId }: ReadMark,
): Promise<void> {
  const conditions = [
    eq(notifications.userId, userId),
    lte(notifications.id, upToId),
    isNull(notifications.readAt),
  ];
  if (reportId !== undefined) {
    const commentIds = db
      .select({ id: comments.id })
      .from(comments)
      .where(eq(comments.reportId, reportId));
    conditions.push(inArray(notifications.commentId, commentIds));
  }
  await db
    .update(notifications)
    .set({ readAt: clock.getNow() })
    .where(and(...conditions));
}
