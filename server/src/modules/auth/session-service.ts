import { randomBytes } from 'node:crypto';

import { differenceInMinutes, subHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';

import { computeSha256 } from '../../common/hash.js';
import type { CoreContext } from '../../context.js';
import { sessions } from '../../db/schema/auth.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { findOrCreateUser, serializeUser } from '../users/user-service.js';
import type { Session } from './auth-schemas.js';

export const SESSION_LIFETIME_HOURS = 90 * 24;
/** `lastUsedAt` is written at most this often, so that most reads cause no write. */
const LAST_USE_PRECISION_MIN = 60;

export async function createSession(context: CoreContext, email: string): Promise<Session> {
  const user = await findOrCreateUser(context, email);
  const token = randomBytes(32).toString('base64url');
  const now = context.clock.getNow();
  await context.db
    .insert(sessions)
    .values({ tokenHash: computeSha256(token), userId: user.id, createdAt: now, lastUsedAt: now });
  return { token, user: serializeUser(user) };
}

export async function findUserByToken(
  { db, clock }: CoreContext,
  token: string,
): Promise<UserRow | undefined> {
  const now = clock.getNow();
  const hasToken = eq(sessions.tokenHash, computeSha256(token));
  const [session] = await db
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(hasToken, gt(sessions.lastUsedAt, subHours(now, SESSION_LIFETIME_HOURS))));
  if (session && differenceInMinutes(now, session.lastUsedAt) >= LAST_USE_PRECISION_MIN) {
    await db.update(sessions).set({ lastUsedAt: now }).where(hasToken);
  }
  return session?.user;
}

export async function deleteSession({ db }: CoreContext, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, computeSha256(token)));
}
