import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema, IdParamsSchema } from '../../common/schemas.js';
import { NOT_SUSPENDED, SIGNED_IN } from '../auth/access.js';
import { getPack, searchPacks } from './pack-queries.js';
import { NewPackSchema, PackQuerySchema, PackSchema, PackSummarySchema } from './pack-schemas.js';
import { createPack, joinPack, leavePack } from './pack-service.js';

export const packRoutes = createRouter();

packRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/packs',
    request: { query: PackQuerySchema },
    responses: {
      200: describeJson(createListSchema(PackSummarySchema), 'Packs whose name contains q'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { q = '' } = c.req.valid('query');
    return c.json({ items: await searchPacks(c.var.context, q) }, 200);
  },
);

packRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/packs',
    ...NOT_SUSPENDED,
    request: { body: describeBody(NewPackSchema) },
    responses: {
      201: describeJson(PackSchema, 'The pack, with the user as its first member'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { name } = c.req.valid('json');
    return c.json(await createPack(c.var.context, c.var.user.id, name), 201);
  },
);

packRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/packs/{id}',
    request: { params: IdParamsSchema },
    responses: { 200: describeJson(PackSchema, 'The pack and its members'), ...ERROR_RESPONSES },
  }),
  async (c) => c.json(await getPack(c.var.context.db, c.req.valid('param').id), 200),
);

packRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/packs/{id}/join',
    ...NOT_SUSPENDED,
    request: { params: IdParamsSchema },
    responses: { 200: describeJson(PackSchema, 'The joined pack'), ...ERROR_RESPONSES },
  }),
  async (c) => c.json(await joinPack(c.var.context, c.var.user.id, c.req.valid('param').id), 200),
);

packRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/packs/{id}/leave',
    ...SIGNED_IN,
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The user is not a member any more' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await leavePack(c.var.context, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
