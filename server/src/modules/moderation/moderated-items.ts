import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import type { CoreContext } from '../../context.js';
import type { Executor, Transaction } from '../../db/database.js';
import { comments } from '../../db/schema/comments.js';
import { flags } from '../../db/schema/moderation.js';
import { type ReportRow, reports } from '../../db/schema/reports.js';
import { countVisibleComments, findComment } from '../comments/comment-queries.js';
import { assertReportExists } from '../reports/report-queries.js';
import { changeReport } from '../reports/report-writes.js';
import type { ItemReference } from './moderation-schemas.js';

/** What a report and a comment have in common for flags, decisions and blocks. */
export interface Item {
  reportId: string;
  commentId: string | null;
  authorId: string | null;
  /** Whether other riders see the author's name on it. */
  isNamed: boolean;
  flagCount: number;
  hiddenAt: Date | null;
}

export type ItemChanges = Partial<Pick<Item, 'flagCount' | 'hiddenAt'>>;

async function getItem(executor: Executor, { kind, id }: ItemReference): Promise<Item> {
  if (kind === 'report') {
    const [report] = await executor.select().from(reports).where(eq(reports.id, id));
    assertReportExists(report, id);
    const { userId: authorId, isAtStop: isNamed, flagCount, hiddenAt } = report;
    return { reportId: id, commentId: null, authorId, isNamed, flagCount, hiddenAt };
  }
  const comment = await findComment(executor, id);
  if (!comment || comment.text === null) {
    throw new ApiError('NOT_FOUND', `No comment has the id ${id}`);
  }
  const { reportId, userId: authorId, flagCount, hiddenAt } = comment;
  return { reportId, commentId: id, authorId, isNamed: true, flagCount, hiddenAt };
}

function assertNotAuthor(item: Item, userId: string): void {
  if (item.authorId === userId) {
    throw new ApiError('OWN_CONTENT', `The user wrote ${item.commentId ?? item.reportId}`);
  }
}

export function matchItemFlags({ reportId, commentId }: Item): SQL | undefined {
  return and(
    eq(flags.reportId, reportId),
    commentId === null ? isNull(flags.commentId) : eq(flags.commentId, commentId),
  );
}

/** The counterpart of `changeReport` for an item. The actor must not be its author. */
export async function changeItem(
  context: CoreContext,
  actorId: string,
  reference: ItemReference,
  computeChanges: (
    tx: Transaction,
    item: Item,
    report: ReportRow,
  ) => Promise<ItemChanges | undefined>,
): Promise<void> {
  const { reportId, authorId: otherUserId } = await getItem(context.db, reference);
  await changeReport(context, { reportId, actorId, otherUserId }, async (tx, report) => {
    const item = await getItem(tx, reference);
    assertNotAuthor(item, actorId);
    const changes = await computeChanges(tx, item, report);
    if (changes === undefined || item.commentId === null) {
      return changes;
    }
    await tx.update(comments).set(changes).where(eq(comments.id, item.commentId));
    return { commentCount: await countVisibleComments(tx, reportId) };
  });
}
