import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';

const HealthSchema = z.object({ status: z.string() });

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    responses: { 200: describeJson(HealthSchema, 'The process is alive'), ...ERROR_RESPONSES },
  }),
  (c) => c.json({ status: 'ok' }, 200),
);

healthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/ready',
    responses: {
      200: describeJson(HealthSchema, 'The database and the timetables are usable'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    // An instance listens only after it has loaded the timetables.
    await c.var.context.db.execute(sql`SELECT 1`);
    return c.json({ status: 'ok' }, 200);
  },
);
