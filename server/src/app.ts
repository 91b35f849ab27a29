import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { requestId } from 'hono/request-id';
import { timeout } from 'hono/timeout';

import { ApiError } from './common/api-error.js';
import { handleError } from './common/error-handler.js';
import { logRequest } from './common/request-log.js';
import type { AppEnv } from './common/router.js';
import type { AppContext } from './context.js';
import { apiRoutes } from './routes.js';

const MAX_BODY_BYTES = 16 * 1024;

function refuseLargeBody(): never {
  throw new ApiError('BODY_TOO_LARGE', `The body exceeds the maximum of ${MAX_BODY_BYTES} bytes`);
}

export function createApp(context: AppContext): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  app.use(async (c, next) => {
    c.set('context', context);
    c.header('X-Server-Time', context.clock.getNow().toISOString());
    c.header('Cache-Control', 'no-store');
    await next();
  });
  app.use(requestId(), logRequest, compress(), timeout(context.config.REQUEST_TIMEOUT_MS));
  app.on(
    ['POST', 'PUT', 'PATCH'],
    '*',
    bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuseLargeBody }),
  );
  app.route('/', apiRoutes);
  app.notFound((c) => handleError(new ApiError('NOT_FOUND', 'No route matches the path'), c));
  app.onError(handleError);
  return app;
}
