import { randomInt, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import pRetry from 'p-retry';

import { ApiError } from '../../common/api-error.js';
import type { CoreContext } from '../../context.js';
import { isDuplicateKeyError } from '../../db/database-errors.js';
import type { Transaction } from '../../db/database.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { NETWORK_IDS } from '../networks/network-registry.js';
import { DEFAULT_MASCOT_ID, isPremiumMascot } from './mascots.js';
import type { User, UserUpdate } from './user-schemas.js';

const INITIAL_FLEEZ_BALANCE = 1000;

export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    networkId: user.networkId,
    mascotId: user.mascotId,
    role: user.role,
    isPremium: user.isPremium,
    fleezBalance: user.fleezBalance,
    crownsMonth: user.crownsMonth,
    crownsTotal: user.crownsTotal,
    packId: user.packId,
    hasAcceptedTerms: user.termsAcceptedAt !== null,
    isSuspended: user.suspendedAt !== null,
    createdAt: user.createdAt.toISOString(),
  };
}

/** Serializes the writes of one user, and returns the row as it is under the lock. */
export async function lockUser(tx: Transaction, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', 'The account was deleted');
  }
  return user;
}

export async function findUserByEmail(
  { db }: CoreContext,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

async function insertUser({ db, clock }: CoreContext, email: string): Promise<UserRow> {
  const id = randomUUID();
  await db.insert(users).values({
    id,
    email,
    // Replaced by the name that the first sign-in asks for.
    displayName: `Voyageur ${randomInt(10_000_000, 100_000_000)}`,
    networkId: NETWORK_IDS[0],
    mascotId: DEFAULT_MASCOT_ID,
    fleezBalance: INITIAL_FLEEZ_BALANCE,
    createdAt: clock.getNow(),
  });
  const [user] = await db.select().from(users).where(eq(users.id, id));
  return user;
}

export function findOrCreateUser(context: CoreContext, email: string): Promise<UserRow> {
  // A duplicate key means a simultaneous sign-up with this email, or a generated name in use.
  return pRetry(async () => (await findUserByEmail(context, email)) ?? insertUser(context, email), {
    retries: 3,
    minTimeout: 0,
    shouldRetry: isDuplicateKeyError,
  });
}

export function updateUser(
  { db, clock }: CoreContext,
  userId: string,
  update: UserUpdate,
): Promise<UserRow> {
  return runTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    if (update.mascotId && isPremiumMascot(update.mascotId) && !user.isPremium) {
      throw new ApiError('PREMIUM_REQUIRED', `mascotId ${update.mascotId} requires premium`);
    }
    if (update.displayName !== undefined && user.suspendedAt !== null) {
      throw new ApiError('ACCOUNT_SUSPENDED', 'A suspended account cannot change displayName');
    }
    const changes = {
      displayName: update.displayName ?? user.displayName,
      networkId: update.networkId ?? user.networkId,
      mascotId: update.mascotId ?? user.mascotId,
      termsAcceptedAt: user.termsAcceptedAt ?? (update.hasAcceptedTerms ? clock.getNow() : null),
    };
    try {
      await tx.update(users).set(changes).where(eq(users.id, userId));
    } catch (error) {
      throw isDuplicateKeyError(error)
        ? new ApiError('DISPLAY_NAME_TAKEN', 'displayName belongs to another user')
        : error;
    }
    return { ...user, ...changes };
  });
}
