import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  max,
  min,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import { type CommentRow, comments } from '../../db/schema/comments.js';
import { FLAG_REASONS, type FlagRow, flags } from '../../db/schema/moderation.js';
import { reports } from '../../db/schema/reports.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { type ReportWithLines, selectReports, serializeReport } from '../reports/report-queries.js';
import { serializeAuthor } from '../users/authors.js';
import { type FlaggedItem, type QueueStatus, ReportContextSchema } from './moderation-schemas.js';

const MAX_ITEM_COUNT = 100;
/** The reviewed items are taken from this many flags, so that older history is not read. */
const RECENT_FLAG_COUNT = 1000;

const IS_ITEM_NOT_DELETED = and(
  isNull(reports.deletedAt),
  or(isNull(flags.commentId), isNotNull(comments.text)),
);

type ItemKey = Pick<FlagRow, 'reportId' | 'commentId'>;

interface ItemRows {
  report: ReportWithLines;
  comment: CommentRow | undefined;
  author: UserRow | undefined;
  itemFlags: FlagRow[];
}

async function matchPendingOrRecentFlags(db: Db): Promise<SQL | undefined> {
  const rows = await db
    .select({ reviewedAt: flags.reviewedAt })
    .from(flags)
    .orderBy(desc(flags.reviewedAt))
    .limit(1)
    .offset(RECENT_FLAG_COUNT - 1);
  const cutoff = rows.at(0)?.reviewedAt;
  return cutoff ? or(isNull(flags.reviewedAt), gte(flags.reviewedAt, cutoff)) : undefined;
}

/** Pending: the most flagged first, then the oldest. Reviewed: the latest decision first. */
async function listItemKeys(db: Db, status: QueueStatus): Promise<ItemKey[]> {
  const isPending = status === 'pending';
  const flagFilter = isPending ? isNull(flags.reviewedAt) : await matchPendingOrRecentFlags(db);
  return db
    .select({ reportId: flags.reportId, commentId: flags.commentId })
    .from(flags)
    .innerJoin(reports, eq(reports.id, flags.reportId))
    .leftJoin(comments, eq(comments.id, flags.commentId))
    .where(and(flagFilter, IS_ITEM_NOT_DELETED))
    .groupBy(flags.reportId, flags.commentId)
    .having(isPending ? undefined : sql`${count(flags.reviewedAt)} = ${count()}`)
    .orderBy(isPending ? desc(count()) : desc(max(flags.reviewedAt)), min(flags.id))
    .limit(MAX_ITEM_COUNT);
}

export async function findOldestPendingFlagAt(db: Db): Promise<Date | null> {
  const [{ flaggedAt }] = await db
    .select({ flaggedAt: min(flags.createdAt) })
    .from(flags)
    .innerJoin(reports, eq(reports.id, flags.reportId))
    .leftJoin(comments, eq(comments.id, flags.commentId))
    .where(and(isNull(flags.reviewedAt), IS_ITEM_NOT_DELETED));
  return flaggedAt;
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string | null, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadItemRows(db: Db, keys: ItemKey[]): Promise<ItemRows[]> {
  const reportIds = keys.map((key) => key.reportId);
  const commentIds = keys.flatMap((key) => key.commentId ?? []);
  const reportRows = await selectReports(db, inArray(reports.id, reportIds));
  const commentRows = await db.select().from(comments).where(inArray(comments.id, commentIds));
  const flagRows = await db.select().from(flags).where(inArray(flags.reportId, reportIds));
  const authorIds = [...reportRows, ...commentRows].flatMap((row) => row.userId ?? []);
  const authorsById = indexById(await db.select().from(users).where(inArray(users.id, authorIds)));
  const reportsById = indexById(reportRows);
  const commentsById = indexById(commentRows);
  return keys.flatMap(({ reportId, commentId }) => {
    const report = reportsById.get(reportId);
    if (!report) {
      return [];
    }
    const comment = commentsById.get(commentId);
    const itemFlags = flagRows.filter(
      (flag) => flag.reportId === reportId && flag.commentId === commentId,
    );
    return { report, comment, itemFlags, author: authorsById.get((comment ?? report).userId) };
  });
}

function countReasons(itemFlags: FlagRow[], status: QueueStatus): FlaggedItem['reasons'] {
  const listedFlags = itemFlags.filter((flag) => status === 'reviewed' || flag.reviewedAt === null);
  return FLAG_REASONS.map((reason) => ({
    reason,
    count: listedFlags.filter((flag) => flag.reason === reason).length,
  })).filter((entry) => entry.count > 0);
}

export async function listFlaggedItems(
  { db, clock }: CoreContext,
  moderatorId: string,
  status: QueueStatus,
): Promise<FlaggedItem[]> {
  const items = await loadItemRows(db, await listItemKeys(db, status));
  return items.map(({ report, comment, author, itemFlags }) => {
    const { id, createdAt, hiddenAt, userId } = comment ?? report;
    return {
      kind: comment ? 'comment' : 'report',
      id,
      text: comment ? comment.text : report.note,
      createdAt: createdAt.toISOString(),
      isHidden: hiddenAt !== null,
      isOwn: userId === moderatorId,
      // A moderator sees no more of an author than other riders do.
      author: serializeAuthor(author, comment !== undefined || report.isAtStop),
      isAuthorSuspended: Boolean(author?.suspendedAt),
      reasons: countReasons(itemFlags, status),
      report: ReportContextSchema.parse(serializeReport(report, clock.getNow())),
    };
  });
}
