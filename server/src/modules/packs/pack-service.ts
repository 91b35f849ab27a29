import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import type { CoreContext } from '../../context.js';
import { isDuplicateKeyError } from '../../db/database-errors.js';
import type { Transaction } from '../../db/database.js';
import { packs } from '../../db/schema/packs.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { lockUser } from '../users/user-service.js';
import { getPack, MAX_PACK_MEMBER_COUNT } from './pack-queries.js';
import type { Pack } from './pack-schemas.js';

const PACK_CREATION_RATE_LIMIT: RateLimit = {
  name: 'pack-creation',
  maxCount: 30,
  windowSec: 3600,
};

/** Serializes the membership changes of one pack, and returns its member count under the lock. */
async function lockPack(tx: Transaction, packId: string): Promise<number> {
  const [pack] = await tx.select().from(packs).where(eq(packs.id, packId)).for('update');
  if (!pack) {
    throw new ApiError('NOT_FOUND', `No pack has the id ${packId}`);
  }
  return tx.$count(users, eq(users.packId, packId));
}

async function setUserPack(tx: Transaction, userId: string, packId: string | null): Promise<void> {
  await tx.update(users).set({ packId }).where(eq(users.id, userId));
}

function refusePackMember(user: UserRow): void {
  if (user.packId !== null) {
    throw new ApiError('ALREADY_IN_PACK', `The user is a member of pack ${user.packId}`);
  }
}

export async function createPack(
  context: CoreContext,
  userId: string,
  name: string,
): Promise<Pack> {
  await enforceRateLimit(context, PACK_CREATION_RATE_LIMIT, userId);
  return runTransaction(context.db, async (tx) => {
    refusePackMember(await lockUser(tx, userId));
    const packId = randomUUID();
    try {
      await tx.insert(packs).values({ id: packId, name, createdAt: context.clock.getNow() });
    } catch (error) {
      throw isDuplicateKeyError(error)
        ? new ApiError('PACK_NAME_TAKEN', 'name belongs to another pack')
        : error;
    }
    await setUserPack(tx, userId, packId);
    return getPack(tx, packId);
  });
}

export function joinPack({ db }: CoreContext, userId: string, packId: string): Promise<Pack> {
  return runTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    if (user.packId !== packId) {
      refusePackMember(user);
      if ((await lockPack(tx, packId)) >= MAX_PACK_MEMBER_COUNT) {
        throw new ApiError('PACK_FULL', `Pack ${packId} has ${MAX_PACK_MEMBER_COUNT} members`);
      }
      await setUserPack(tx, userId, packId);
    }
    return getPack(tx, packId);
  });
}

/** `user` must come from `lockUser`. The pack is deleted when `user` was its last member. */
export async function removeUserFromPack(tx: Transaction, user: UserRow): Promise<void> {
  if (user.packId === null) {
    return;
  }
  const memberCount = await lockPack(tx, user.packId);
  await setUserPack(tx, user.id, null);
  if (memberCount === 1) {
    await tx.delete(packs).where(eq(packs.id, user.packId));
  }
}

export function leavePack({ db }: CoreContext, userId: string, packId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    if (user.packId === packId) {
      await removeUserFromPack(tx, user);
    }
  });
}
