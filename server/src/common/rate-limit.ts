import { getTableName } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterMySQL,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { CoreContext } from '../context.js';
import { rateLimits } from '../db/schema/operations.js';
import { ApiError } from './api-error.js';
import { getClientAddress } from './client-address.js';
import { computeSha256 } from './hash.js';
import type { AppEnv } from './router.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

async function consumePoint(
  limiter: RateLimiterAbstract,
  { name, maxCount, windowSec }: RateLimit,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const message = `The ${name} limit is ${maxCount} requests in ${windowSec} s`;
      throw new ApiError('RATE_LIMITED', message, rejection.msBeforeNext);
    }
    throw rejection;
  }
}

/** Counts one use by `subject` across all instances. Call it outside a transaction. */
export async function enforceRateLimit(
  { database }: CoreContext,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterMySQL({
    storeClient: database.pool.pool,
    storeType: 'pool',
    dbName: database.name,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxCount,
    duration: rateLimit.windowSec,
  });
  await consumePoint(limiter, rateLimit, computeSha256(subject));
}

/** Protects the CPU of one instance, so it counts in memory, per client address. */
export function limitRequestRate(rateLimit: RateLimit): MiddlewareHandler<AppEnv> {
  const limiter = new RateLimiterMemory({
    points: rateLimit.maxCount,
    duration: rateLimit.windowSec,
  });
  return async (c, next) => {
    await consumePoint(limiter, rateLimit, getClientAddress(c));
    await next();
  };
}
