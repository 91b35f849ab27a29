import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { DEFAULT_MASCOT_ID, isPremiumMascot } from '../users/mascots.js';
import { lockUser } from '../users/user-service.js';

/** The only writer of `isPremium`. No production route calls it. */
export function setPremium(db: Db, userId: string, isPremium: boolean): Promise<void> {
  return runTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    const canKeepMascot = isPremium || !isPremiumMascot(user.mascotId);
    const mascotId = canKeepMascot ? user.mascotId : DEFAULT_MASCOT_ID;
    await tx.update(users).set({ isPremium, mascotId }).where(eq(users.id, userId));
  });
}
