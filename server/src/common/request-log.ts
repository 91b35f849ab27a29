import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';

import type { AppEnv } from './router.js';

/** Logs the route pattern and never the URL: query strings hold positions and searches. */
export const logRequest = createMiddleware<AppEnv>(async (c, next) => {
  const startMs = performance.now();
  await next();
  c.var.context.logger.info(
    {
      requestId: c.var.requestId,
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startMs),
    },
    'Request',
  );
});
