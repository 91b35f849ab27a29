import { createRoute, z } from '@hono/zod-openapi';

import { createRouter, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { SIGNED_IN } from '../auth/access.js';
import { AchievementsSchema, BadgeCodeSchema } from './badge-schemas.js';
import { acknowledgeBadge, getAchievements } from './badge-service.js';

export const badgeRoutes = createRouter();

badgeRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/badges',
    ...SIGNED_IN,
    responses: {
      200: describeJson(AchievementsSchema, 'The contribution record and progress to each badge'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json(await getAchievements(c.var.context, c.var.user), 200),
);

badgeRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/me/badges/{code}/acknowledge',
    ...SIGNED_IN,
    request: { params: z.object({ code: BadgeCodeSchema }) },
    responses: { 204: { description: 'The badge is not new any more' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await acknowledgeBadge(c.var.context, c.var.user.id, c.req.valid('param').code);
    return c.body(null, 204);
  },
);
