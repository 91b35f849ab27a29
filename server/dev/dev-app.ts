import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../src/app.js';
import { handleError } from '../src/common/error-handler.js';
import type { AppEnv } from '../src/common/router.js';
import type { AppContext } from '../src/context.js';
import { createDevRoutes } from './dev-routes.js';
import type { StandIns } from './stand-ins.js';

/** The production app, plus the /dev routes and the CORS headers that a browser preview needs. */
export function createDevApp(context: AppContext, standIns: StandIns): Hono<AppEnv> {
  const app = createApp(context);
  return new Hono<AppEnv>()
    .use(cors({ exposeHeaders: ['X-Server-Time', 'Retry-After', 'ETag'], maxAge: 3600 }))
    .use('/reports/stream', async (c, next) => {
      // The stream is written to the Node response, which Hono's headers do not reach.
      c.env.outgoing.setHeader('Access-Control-Allow-Origin', '*');
      await next();
    })
    .use('/dev/*', async (c, next) => {
      c.set('context', context);
      await next();
    })
    .route('/dev', createDevRoutes(standIns))
    .all('*', (c) => app.fetch(c.req.raw, c.env))
    .onError(handleError);
}
