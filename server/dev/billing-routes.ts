import { Hono } from 'hono';
import { z } from 'zod';

import type { AppEnv } from '../src/common/router.js';
import { SIGNED_IN } from '../src/modules/auth/access.js';
import { setPremium } from '../src/modules/premium/premium-service.js';
import { parseBody } from './parse-body.js';

const BehaviorSchema = z.enum(['granted', 'refused', 'timeout', 'unavailable']);
type Behavior = z.infer<typeof BehaviorSchema>;

/** A fake app store for the signed-in user. The app's fake BillingService calls it. */
export function createBillingRoutes(): Hono<AppEnv> {
  const behaviorsByUserId = new Map<string, Behavior>();
  const subscriberIds = new Set<string>();
  const getBehavior = (userId: string): Behavior => behaviorsByUserId.get(userId) ?? 'granted';
  const routes = new Hono<AppEnv>();

  routes.get('/behavior', SIGNED_IN.middleware, (c) =>
    c.json({ behavior: getBehavior(c.var.user.id) }),
  );

  routes.post('/behavior', SIGNED_IN.middleware, async (c) => {
    const { behavior } = await parseBody(c.req, z.object({ behavior: BehaviorSchema }));
    behaviorsByUserId.set(c.var.user.id, behavior);
    return c.json({ behavior });
  });

  routes.post('/:operation{purchase|restore}', SIGNED_IN.middleware, async (c) => {
    const userId = c.var.user.id;
    const behavior = getBehavior(userId);
    const isEntitled = c.req.param('operation') === 'purchase' || subscriberIds.has(userId);
    if (behavior === 'granted' && isEntitled) {
      subscriberIds.add(userId);
      await setPremium(c.var.context.db, userId, true);
    }
    return c.json({ behavior });
  });

  routes.post('/revoke', SIGNED_IN.middleware, async (c) => {
    subscriberIds.delete(c.var.user.id);
    await setPremium(c.var.context.db, c.var.user.id, false);
    return c.json({ behavior: getBehavior(c.var.user.id) });
  });

  return routes;
}
