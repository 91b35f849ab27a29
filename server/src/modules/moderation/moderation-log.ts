import { desc, eq, lt } from 'drizzle-orm';

import { createPage, type Page } from '../../common/page.js';
import type { CoreContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { moderationActions } from '../../db/schema/moderation.js';
import { users } from '../../db/schema/users.js';
import type { Item } from './moderated-items.js';
import type { LogEntry } from './moderation-schemas.js';

const PAGE_SIZE = 100;

type ActionValues = Pick<
  typeof moderationActions.$inferInsert,
  'action' | 'moderatorId' | 'createdAt'
>;

export async function logAction(
  tx: Transaction,
  { reportId, commentId, authorId }: Item,
  values: ActionValues,
): Promise<void> {
  await tx.insert(moderationActions).values({ ...values, reportId, commentId, authorId });
}

/** Newest first. */
export async function listLogEntries(
  { db }: CoreContext,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<LogEntry>> {
  const { id, action, reportId, commentId, createdAt } = moderationActions;
  const rows = await db
    .select({ id, action, reportId, commentId, createdAt, moderatorName: users.displayName })
    .from(moderationActions)
    .leftJoin(users, eq(users.id, moderationActions.moderatorId))
    .where(lt(id, cursor))
    .orderBy(desc(id))
    .limit(PAGE_SIZE + 1);
  return createPage(
    rows,
    PAGE_SIZE,
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    (row) => String(row.id),
  );
}
