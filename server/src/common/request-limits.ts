import type { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './api-error.js';
import { limitRequestRate } from './rate-limit.js';
import type { AppEnv } from './router.js';

const MAX_BODY_BYTES = 16 * 1024;
const MAX_URL_LENGTH = 2048;

/** Per client address. Loose, because commuters share their carrier's addresses. */
const MAX_REQUESTS_PER_MIN_BY_PATH = {
  '/journeys': 600,
  '/locations': 12_000,
  '/departures': 12_000,
};

function refuseLargeBody(): never {
  throw new ApiError('BODY_TOO_LARGE', `The body exceeds the maximum of ${MAX_BODY_BYTES} bytes`);
}

export function applyRequestLimits(app: Hono<AppEnv>): void {
  app.use(async (c, next) => {
    if (c.req.url.length > MAX_URL_LENGTH) {
      const message = `The URL has ${c.req.url.length} characters; the maximum is ${MAX_URL_LENGTH}`;
      throw new ApiError('INVALID_REQUEST', message);
    }
    await next();
  });
  const limitBodySize = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuseLargeBody });
  app.on(['POST', 'PUT', 'PATCH'], '*', limitBodySize);
  for (const [path, maxCount] of Object.entries(MAX_REQUESTS_PER_MIN_BY_PATH)) {
    app.use(path, limitRequestRate({ name: path, maxCount, windowSec: 60 }));
  }
}
