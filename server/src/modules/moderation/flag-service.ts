import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import type { CoreContext } from '../../context.js';
import { flags } from '../../db/schema/moderation.js';
import { assertReportNotHidden } from '../reports/report-queries.js';
import { changeItem, matchItemFlags } from './moderated-items.js';
import { logAction } from './moderation-log.js';
import type { FlagReason, ItemReference } from './moderation-schemas.js';

const HIDING_FLAG_COUNT = 3;
const FLAG_RATE_LIMIT: RateLimit = { name: 'flags', maxCount: 60, windowSec: 600 };

/** A repeated flag changes nothing, nor does a flag on an item that a moderator has hidden. */
export async function flagItem(
  context: CoreContext,
  userId: string,
  reference: ItemReference,
  reason: FlagReason,
): Promise<void> {
  await enforceRateLimit(context, FLAG_RATE_LIMIT, userId);
  await changeItem(context, userId, reference, async (tx, item, report) => {
    const { reportId, commentId } = item;
    if (commentId !== null) {
      assertReportNotHidden(report);
    }
    const itemFlags = await tx.select().from(flags).where(matchItemFlags(item));
    const pendingCount = itemFlags.filter((flag) => flag.reviewedAt === null).length;
    const isHidden = item.hiddenAt !== null;
    if (itemFlags.some((flag) => flag.userId === userId) || (isHidden && pendingCount === 0)) {
      return undefined;
    }
    const now = context.clock.getNow();
    await tx.insert(flags).values({ reportId, commentId, userId, reason, createdAt: now });
    const flagCount = item.flagCount + 1;
    if (isHidden || pendingCount + 1 < HIDING_FLAG_COUNT) {
      return { flagCount };
    }
    await logAction(tx, item, { action: 'auto_hide', createdAt: now });
    return { flagCount, hiddenAt: now };
  });
}
