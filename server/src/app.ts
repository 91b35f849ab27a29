import { Hono } from 'hono';
import { requestId } from 'hono/request-id';
import { timeout } from 'hono/timeout';

import { ApiError } from './common/api-error.js';
import { compressJson } from './common/compression.js';
import { handleError } from './common/error-handler.js';
import { applyRequestLimits } from './common/request-limits.js';
import { logRequest } from './common/request-log.js';
import type { AppEnv } from './common/router.js';
import type { AppContext } from './context.js';
import { apiRoutes } from './routes.js';

export function createApp(context: AppContext): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  app.use(async (c, next) => {
    c.set('context', context);
    c.header('X-Server-Time', context.clock.getNow().toISOString());
    c.header('Cache-Control', 'no-store');
    await next();
  });
  app.use(requestId(), logRequest, compressJson, timeout(context.config.REQUEST_TIMEOUT_MS));
  applyRequestLimits(app);
  app.route('/', apiRoutes);
  app.notFound((c) => handleError(new ApiError('NOT_FOUND', 'No route matches the path'), c));
  app.onError(handleError);
  return app;
}
