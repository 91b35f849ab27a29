import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { SIGNED_IN } from '../auth/access.js';
import { getInbox, markNotificationsRead } from './inbox-service.js';
import { InboxQuerySchema, InboxSchema, ReadMarkSchema } from './notification-schemas.js';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/notifications',
    ...SIGNED_IN,
    request: { query: InboxQuerySchema },
    responses: { 200: describeJson(InboxSchema, 'One page, newest first'), ...ERROR_RESPONSES },
  }),
  async (c) => c.json(await getInbox(c.var.context, c.var.user.id, c.req.valid('query')), 200),
);

notificationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/me/notifications/read',
    ...SIGNED_IN,
    request: { body: describeBody(ReadMarkSchema) },
    responses: { 204: { description: 'The notifications are read' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await markNotificationsRead(c.var.context, c.var.user.id, c.req.valid('json'));
    return c.body(null, 204);
  },
);
