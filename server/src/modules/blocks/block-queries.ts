import { and, eq, type SQLWrapper } from 'drizzle-orm';

import type { Executor } from '../../db/database.js';
import { blocks } from '../../db/schema/moderation.js';

/** The authors whose comments `userId` does not see. Await it, or use it as a subquery. */
export function selectBlockedCommenters(
  executor: Executor,
  userId: string,
): SQLWrapper & Promise<{ id: string }[]> {
  return executor
    .select({ id: blocks.blockedUserId })
    .from(blocks)
    .where(and(eq(blocks.userId, userId), eq(blocks.isNamed, true)));
}

/** `viewerId` is undefined for a signed-out rider. */
export async function listBlockedCommenterIds(
  executor: Executor,
  viewerId: string | undefined,
): Promise<Set<string | null>> {
  const rows = viewerId === undefined ? [] : await selectBlockedCommenters(executor, viewerId);
  return new Set(rows.map((row) => row.id));
}
