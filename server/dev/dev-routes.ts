import { Hono } from 'hono';
import { z } from 'zod';

import { JOBS, refreshStores } from '../src/background-tasks.js';
import type { AppEnv } from '../src/common/router.js';
import { createSession } from '../src/modules/auth/session-service.js';
import { runJob } from '../src/modules/jobs/job-runner.js';
import { pollTransitFeed } from '../src/modules/realtime/poll-transit-feed.js';
import { EmailSchema } from '../src/modules/users/user-schemas.js';
import { createBillingRoutes } from './billing-routes.js';
import { parseBody } from './parse-body.js';
import { createFeedRoutes } from './stand-in-feed/feed-routes.js';
import type { StandIns } from './stand-ins.js';
import { createOnboardedUser, TEST_LOGINS } from './test-logins.js';

const JOB_LOCK_TIMEOUT_SEC = 60;

export function createDevRoutes(standIns: StandIns): Hono<AppEnv> {
  const routes = new Hono<AppEnv>();

  routes.get('/logins', (c) => c.json({ items: TEST_LOGINS }));

  routes.post('/sessions', async (c) => {
    const { email } = await parseBody(c.req, z.object({ email: EmailSchema }));
    await createOnboardedUser(c.var.context, email);
    return c.json(await createSession(c.var.context, email));
  });

  routes.post('/clock', async (c) => {
    const { now } = await parseBody(c.req, z.object({ now: z.iso.datetime({ offset: true }) }));
    standIns.clock.setNow(new Date(now));
    await refreshStores(c.var.context);
    await pollTransitFeed(c.var.context);
    return c.json({ now });
  });

  routes.post('/jobs/run', async (c) => {
    for (const job of JOBS) {
      await runJob(c.var.context, job, JOB_LOCK_TIMEOUT_SEC);
    }
    await refreshStores(c.var.context);
    return c.json({ items: JOBS.map((job) => job.name) });
  });

  routes.get('/mail', (c) => c.json({ items: standIns.mailCatcher.mails }));
  routes.get('/push', (c) => c.json({ items: standIns.push.records }));

  routes.route('/feed', createFeedRoutes(standIns.transitFeed));
  routes.route('/billing', createBillingRoutes());

  return routes;
}
