import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema, IdParamsSchema } from '../../common/schemas.js';
import { MODERATOR_ONLY, NOT_SUSPENDED } from '../auth/access.js';
import { flagItem } from './flag-service.js';
import { listLogEntries } from './moderation-log.js';
import { listFlaggedItems } from './moderation-queue.js';
import {
  FlaggedItemSchema,
  ItemReferenceSchema,
  LogEntrySchema,
  LogQuerySchema,
  NewFlagSchema,
  NewModerationActionSchema,
  QueueQuerySchema,
} from './moderation-schemas.js';
import { applyModeratorAction } from './moderator-actions.js';

export const moderationRoutes = createRouter();

for (const kind of ItemReferenceSchema.shape.kind.options) {
  moderationRoutes.openapi(
    createRoute({
      method: 'post',
      path: `/${kind}s/{id}/flag`,
      ...NOT_SUSPENDED,
      request: { params: IdParamsSchema, body: describeBody(NewFlagSchema) },
      responses: { 204: { description: `The ${kind} is flagged` }, ...ERROR_RESPONSES },
    }),
    async (c) => {
      const { context, user } = c.var;
      const { id } = c.req.valid('param');
      await flagItem(context, user.id, { kind, id }, c.req.valid('json').reason);
      return c.body(null, 204);
    },
  );
}

moderationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/moderation/queue',
    ...MODERATOR_ONLY,
    request: { query: QueueQuerySchema },
    responses: {
      200: describeJson(createListSchema(FlaggedItemSchema), 'The first 100 flagged items'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    const items = await listFlaggedItems(context, user.id, c.req.valid('query').status);
    return c.json({ items }, 200);
  },
);

moderationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/moderation/actions',
    ...MODERATOR_ONLY,
    request: { body: describeBody(NewModerationActionSchema) },
    responses: { 204: { description: 'The action is applied and logged' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await applyModeratorAction(c.var.context, c.var.user.id, c.req.valid('json'));
    return c.body(null, 204);
  },
);

moderationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/moderation/actions',
    ...MODERATOR_ONLY,
    request: { query: LogQuerySchema },
    responses: {
      200: describeJson(createListSchema(LogEntrySchema), 'One page of the log, newest first'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json(await listLogEntries(c.var.context, c.req.valid('query').cursor), 200),
);
