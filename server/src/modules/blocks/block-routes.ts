import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { IdParamsSchema } from '../../common/schemas.js';
import { SIGNED_IN } from '../auth/access.js';
import { ItemReferenceSchema } from '../moderation/moderation-schemas.js';
import { BlockListSchema } from './block-schemas.js';
import { blockAuthor, deleteBlock, listBlocks } from './block-service.js';

const BLOCK_LIST_RESPONSES = {
  200: describeJson(BlockListSchema, "The user's blocks, newest first"),
  ...ERROR_RESPONSES,
};

export const blockRoutes = createRouter();

blockRoutes.openapi(
  createRoute({ method: 'get', path: '/me/blocks', ...SIGNED_IN, responses: BLOCK_LIST_RESPONSES }),
  async (c) => c.json(await listBlocks(c.var.context, c.var.user.id), 200),
);

blockRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/me/blocks',
    ...SIGNED_IN,
    request: { body: describeBody(ItemReferenceSchema) },
    responses: BLOCK_LIST_RESPONSES,
  }),
  async (c) => {
    const { context, user } = c.var;
    await blockAuthor(context, user.id, c.req.valid('json'));
    return c.json(await listBlocks(context, user.id), 200);
  },
);

blockRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/me/blocks/{id}',
    ...SIGNED_IN,
    request: { params: IdParamsSchema },
    responses: BLOCK_LIST_RESPONSES,
  }),
  async (c) => {
    const { context, user } = c.var;
    await deleteBlock(context, user.id, c.req.valid('param').id);
    return c.json(await listBlocks(context, user.id), 200);
  },
);
