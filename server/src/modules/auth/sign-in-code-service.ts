import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { addHours, addMinutes, addSeconds, max } from 'date-fns';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import { computeSha256 } from '../../common/hash.js';
import type { AppContext, CoreContext } from '../../context.js';
import { isDuplicateKeyError } from '../../db/database-errors.js';
import type { Db } from '../../db/database.js';
import { signInCodes } from '../../db/schema/auth.js';
import type { CodeRequest, CodeSent } from './auth-schemas.js';
import { buildSignInMail } from './sign-in-mail.js';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_AFTER_SEC = 60;
const MAX_CODES_PER_HOUR = 5;

type CodeRow = typeof signInCodes.$inferSelect;
type CodeKey = Pick<CodeRow, 'emailHash' | 'sequenceNumber'>;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** A slow hash, because a fast one of six digits is reversed within the code's lifetime. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, 32)).toString('hex');
}

function matchCode({ emailHash, sequenceNumber }: CodeKey): SQL | undefined {
  return and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.sequenceNumber, sequenceNumber));
}

function listLatestCodes(db: Db, emailHash: string): Promise<CodeRow[]> {
  return db
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, emailHash))
    .orderBy(desc(signInCodes.sequenceNumber))
    .limit(MAX_CODES_PER_HOUR);
}

function computeResendDelayMs(latestCodes: CodeRow[], now: Date): number {
  const newest = latestCodes.at(0);
  const oldestCounted = latestCodes.at(MAX_CODES_PER_HOUR - 1);
  const allowedAt = max([
    newest ? addSeconds(newest.createdAt, RESEND_AFTER_SEC) : now,
    oldestCounted ? addHours(oldestCounted.createdAt, 1) : now,
  ]);
  return allowedAt.getTime() - now.getTime();
}

function createResendError(delayMs: number): ApiError {
  return new ApiError('RATE_LIMITED', `email can get a new code in ${delayMs} ms`, delayMs);
}

async function storeCode(
  { db, clock }: CoreContext,
  email: string,
  code: string,
): Promise<CodeKey> {
  const emailHash = computeSha256(email);
  const latestCodes = await listLatestCodes(db, emailHash);
  const createdAt = clock.getNow();
  const delayMs = computeResendDelayMs(latestCodes, createdAt);
  if (delayMs > 0) {
    throw createResendError(delayMs);
  }
  const key = { emailHash, sequenceNumber: (latestCodes.at(0)?.sequenceNumber ?? 0) + 1 };
  const salt = randomBytes(16).toString('hex');
  const codeHash = await hashCode(code, salt);
  try {
    await db.insert(signInCodes).values({ ...key, salt, codeHash, createdAt });
  } catch (error) {
    throw isDuplicateKeyError(error) ? createResendError(RESEND_AFTER_SEC * 1000) : error;
  }
  return key;
}

export async function sendSignInCode(context: AppContext, request: CodeRequest): Promise<CodeSent> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const key = await storeCode(context, request.email, code);
  try {
    await context.mailer.send(buildSignInMail(request, code, CODE_LIFETIME_MIN));
  } catch (error) {
    // An unsent code counts towards no limit, unless it was tried: guesses would be unlimited.
    const isUntried = and(matchCode(key), eq(signInCodes.attemptCount, 0));
    await context.db.delete(signInCodes).where(isUntried);
    // SMTP errors quote the recipient, so only their error code is kept.
    const cause = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
    throw new ApiError('MAIL_UNAVAILABLE', `The SMTP server did not accept the mail (${cause})`);
  }
  return { resendAfterSec: RESEND_AFTER_SEC, lifetimeMin: CODE_LIFETIME_MIN };
}

/** Conditional updates count the attempt and use the code, so simultaneous requests cannot share one. */
export async function consumeSignInCode(
  { db, clock }: CoreContext,
  email: string,
  code: string,
): Promise<void> {
  const invalidCodeError = new ApiError('CODE_INVALID', 'code is wrong or was already used');
  const [stored] = await listLatestCodes(db, computeSha256(email));
  if (!stored || stored.isUsed) {
    throw invalidCodeError;
  }
  if (clock.getNow() >= addMinutes(stored.createdAt, CODE_LIFETIME_MIN)) {
    throw new ApiError('CODE_EXPIRED', `code is older than ${CODE_LIFETIME_MIN} min`);
  }
  const [attempt] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchCode(stored), lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT)));
  if (attempt.affectedRows === 0) {
    throw new ApiError('CODE_LOCKED', `code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }
  const codeHash = await hashCode(code, stored.salt);
  const [use] = await db
    .update(signInCodes)
    .set({ isUsed: true })
    .where(
      and(matchCode(stored), eq(signInCodes.codeHash, codeHash), eq(signInCodes.isUsed, false)),
    );
  if (use.affectedRows === 0) {
    throw invalidCodeError;
  }
}
