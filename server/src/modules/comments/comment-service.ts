import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import type { AppContext, CoreContext } from '../../context.js';
import { isDuplicateKeyError } from '../../db/database-errors.js';
import type { Executor, Transaction } from '../../db/database.js';
import { type CommentRow, comments } from '../../db/schema/comments.js';
import type { ReportRow } from '../../db/schema/reports.js';
import { listBlockedCommenterIds } from '../blocks/block-queries.js';
import { assertReportNotHidden, getVisibleReport } from '../reports/report-queries.js';
import { changeReport } from '../reports/report-writes.js';
import {
  countVisibleComments,
  findComment,
  getCommentKind,
  getCommentStatus,
  readComments,
} from './comment-queries.js';
import type { Comment, NewComment } from './comment-schemas.js';

const MAX_COMMENTS_PER_REPORT = 500;
const COMMENT_RATE_LIMIT: RateLimit = { name: 'comments', maxCount: 60, windowSec: 600 };

type CommentValues = Pick<CommentRow, 'id' | 'reportId' | 'userId' | 'parentId' | 'text'>;

/** Returns the author of what the comment answers: its parent, or else the report. */
async function getAddresseeId(
  executor: Executor,
  report: ReportRow,
  parentId: string | null,
): Promise<string | null> {
  if (parentId === null) {
    return report.userId;
  }
  const parent = await findComment(executor, parentId);
  if (parent?.reportId !== report.id || getCommentStatus(parent) !== 'visible') {
    throw new ApiError('UNKNOWN_COMMENT', `parentId ${parentId} is not in report ${report.id}`);
  }
  return parent.userId;
}

async function insertComment(
  { clock, push }: AppContext,
  tx: Transaction,
  report: ReportRow,
  values: CommentValues,
): Promise<void> {
  assertReportNotHidden(report);
  const addresseeId = await getAddresseeId(tx, report, values.parentId);
  const sequenceNumber = await tx.$count(comments, eq(comments.reportId, report.id));
  if (sequenceNumber >= MAX_COMMENTS_PER_REPORT) {
    const message = `The maximum is ${MAX_COMMENTS_PER_REPORT} comments on one report`;
    throw new ApiError('COMMENT_LIMIT_REACHED', message);
  }
  try {
    await tx.insert(comments).values({ ...values, sequenceNumber, createdAt: clock.getNow() });
  } catch (error) {
    throw isDuplicateKeyError(error)
      ? new ApiError('INVALID_REQUEST', `id ${values.id} belongs to another comment`)
      : error;
  }
  if (addresseeId === null || addresseeId === values.userId) {
    return;
  }
  if (!(await listBlockedCommenterIds(tx, addresseeId)).has(values.userId)) {
    const payload = { kind: getCommentKind(values), reportId: report.id, commentId: values.id };
    await push.send(addresseeId, payload, tx);
  }
}

async function isAlreadyStored(executor: Executor, values: CommentValues): Promise<boolean> {
  const existing = await findComment(executor, values.id);
  return existing?.userId === values.userId && existing.reportId === values.reportId;
}

async function storeComment(
  context: AppContext,
  userId: string,
  values: CommentValues,
): Promise<boolean> {
  const { reportId, parentId } = values;
  await enforceRateLimit(context, COMMENT_RATE_LIMIT, userId);
  const report = await getVisibleReport(context.db, userId, reportId);
  // The recipient is locked with the actor, so one inbox's ids are committed in order.
  const otherUserId = await getAddresseeId(context.db, report, parentId);
  return changeReport(context, { reportId, actorId: userId, otherUserId }, async (tx, locked) => {
    if (await isAlreadyStored(tx, values)) {
      return undefined;
    }
    await insertComment(context, tx, locked, values);
    return { commentCount: await countVisibleComments(tx, reportId) };
  });
}

/** `isNew` is false when the user has already sent this id; nothing is then written. */
export async function createComment(
  context: AppContext,
  userId: string,
  reportId: string,
  { id = randomUUID(), text, parentId = null }: NewComment,
): Promise<{ comment: Comment; isNew: boolean }> {
  const values = { id, reportId, userId, parentId, text };
  const isRepeat = await isAlreadyStored(context.db, values);
  const isNew = !isRepeat && (await storeComment(context, userId, values));
  const [comment] = await readComments(context, userId, eq(comments.id, id));
  return { comment, isNew };
}

/** Erases the text and keeps the row, to which replies refer. */
export async function deleteComment(
  context: CoreContext,
  userId: string,
  commentId: string,
): Promise<void> {
  const comment = await findComment(context.db, commentId);
  if (!comment) {
    throw new ApiError('NOT_FOUND', `No comment has the id ${commentId}`);
  }
  if (comment.userId !== userId) {
    throw new ApiError('FORBIDDEN', `Only the author can delete comment ${commentId}`);
  }
  const { reportId } = comment;
  await changeReport(context, { reportId, actorId: userId }, async (tx) => {
    await tx.update(comments).set({ text: null }).where(eq(comments.id, commentId));
    return { commentCount: await countVisibleComments(tx, reportId) };
  });
}
