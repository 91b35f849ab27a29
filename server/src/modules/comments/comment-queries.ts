import { and, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { type CommentRow, comments } from '../../db/schema/comments.js';
import { users } from '../../db/schema/users.js';
import { listBlockedCommenterIds } from '../blocks/block-queries.js';
import { getVisibleReport } from '../reports/report-queries.js';
import { type Profile, PROFILE_COLUMNS, serializeAuthor } from '../users/authors.js';
import type { Comment } from './comment-schemas.js';

type CommentWithProfile = CommentRow & { profile: Profile | null };

export const IS_VISIBLE_COMMENT = and(isNotNull(comments.text), isNull(comments.hiddenAt));

export function getCommentKind({ parentId }: Pick<CommentRow, 'parentId'>): Comment['kind'] {
  return parentId === null ? 'detail' : 'reply';
}

export function getCommentStatus(comment: CommentRow): Comment['status'] {
  if (comment.text === null) {
    return 'deleted';
  }
  return comment.hiddenAt === null ? 'visible' : 'hidden';
}

export async function findComment(
  executor: Executor,
  commentId: string,
): Promise<CommentRow | undefined> {
  const [comment] = await executor.select().from(comments).where(eq(comments.id, commentId));
  return comment;
}

/** The value of `reports.commentCount`. */
export function countVisibleComments(executor: Executor, reportId: string): Promise<number> {
  return executor.$count(comments, and(eq(comments.reportId, reportId), IS_VISIBLE_COMMENT));
}

function serializeComment(
  comment: CommentWithProfile,
  viewerId: string | undefined,
  isBlocked: boolean,
): Comment {
  const status = isBlocked ? 'hidden' : getCommentStatus(comment);
  const isOwn = comment.userId === viewerId;
  const isReadable = status === 'visible' || (status === 'hidden' && isOwn);
  return {
    id: comment.id,
    reportId: comment.reportId,
    parentId: comment.parentId,
    kind: getCommentKind(comment),
    status,
    text: isReadable ? comment.text : null,
    author: serializeAuthor(comment.profile, isReadable),
    isOwn,
    createdAt: comment.createdAt.toISOString(),
  };
}

/** Every response that carries a comment of a thread reads it here. Oldest first. */
export async function readComments(
  { db }: CoreContext,
  viewerId: string | undefined,
  condition: SQL,
): Promise<Comment[]> {
  const rows = await db
    .select({
      ...getTableColumns(comments),
      profile: PROFILE_COLUMNS,
    })
    .from(comments)
    .leftJoin(users, eq(users.id, comments.userId))
    .where(condition)
    .orderBy(comments.sequenceNumber);
  const blockedIds = await listBlockedCommenterIds(db, viewerId);
  return rows.map((row) => serializeComment(row, viewerId, blockedIds.has(row.userId)));
}

/** A comment with no text stays only as the ancestor of one that has text. */
function removeUnreadableLeaves(thread: Comment[]): Comment[] {
  const keptIds = new Set<string | null>();
  for (const comment of thread.toReversed()) {
    if (comment.text !== null || keptIds.has(comment.id)) {
      keptIds.add(comment.id).add(comment.parentId);
    }
  }
  return thread.filter((comment) => keptIds.has(comment.id));
}

export async function listComments(
  context: CoreContext,
  viewerId: string | undefined,
  reportId: string,
): Promise<Comment[]> {
  await getVisibleReport(context.db, viewerId, reportId);
  const thread = await readComments(context, viewerId, eq(comments.reportId, reportId));
  return removeUnreadableLeaves(thread);
}
