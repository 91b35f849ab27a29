import { and, eq, isNull } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import type { CoreContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { flags } from '../../db/schema/moderation.js';
import { users } from '../../db/schema/users.js';
import { lockUser } from '../users/user-service.js';
import { changeItem, type Item, type ItemChanges, matchItemFlags } from './moderated-items.js';
import { logAction } from './moderation-log.js';
import type { NewModerationAction } from './moderation-schemas.js';

/** Of two moderators who decide on the same pending flags, the second gets ALREADY_MODERATED. */
async function reviewItem(
  tx: Transaction,
  item: Item,
  { kind, id, action, isReversal = false }: NewModerationAction,
  now: Date,
): Promise<ItemChanges> {
  const [{ affectedRows: pendingCount }] = await tx
    .update(flags)
    .set({ reviewedAt: now })
    .where(and(matchItemFlags(item), isNull(flags.reviewedAt)));
  const shouldHide = action === 'hide';
  const isReversible = item.flagCount > 0 && shouldHide !== (item.hiddenAt !== null);
  if (pendingCount === 0 && !(isReversal && isReversible)) {
    throw new ApiError('ALREADY_MODERATED', `${kind} ${id} has no pending flag`);
  }
  return { hiddenAt: shouldHide ? (item.hiddenAt ?? now) : null };
}

async function setSuspension(
  tx: Transaction,
  { authorId }: Item,
  suspendedAt: Date | null,
): Promise<void> {
  if (authorId === null) {
    throw new ApiError('NOT_FOUND', 'The author has deleted their account');
  }
  const author = await lockUser(tx, authorId);
  if (author.role === 'moderator' && suspendedAt !== null) {
    throw new ApiError('FORBIDDEN', "The author's role is moderator; change it with set-role");
  }
  if ((author.suspendedAt === null) === (suspendedAt === null)) {
    throw new ApiError('ALREADY_MODERATED', "The author's suspension is already as requested");
  }
  await tx.update(users).set({ suspendedAt }).where(eq(users.id, authorId));
}

export function applyModeratorAction(
  context: CoreContext,
  moderatorId: string,
  request: NewModerationAction,
): Promise<void> {
  const { action } = request;
  return changeItem(context, moderatorId, request, async (tx, item) => {
    const now = context.clock.getNow();
    await logAction(tx, item, { action, moderatorId, createdAt: now });
    if (action === 'hide' || action === 'restore') {
      return reviewItem(tx, item, request, now);
    }
    await setSuspension(tx, item, action === 'suspend' ? now : null);
    return undefined;
  });
}
