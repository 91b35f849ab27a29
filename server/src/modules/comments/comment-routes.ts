import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema, IdParamsSchema } from '../../common/schemas.js';
import { NOT_SUSPENDED, OPTIONALLY_SIGNED_IN, SIGNED_IN } from '../auth/access.js';
import { listComments } from './comment-queries.js';
import { CommentSchema, NewCommentSchema } from './comment-schemas.js';
import { createComment, deleteComment } from './comment-service.js';

export const commentRoutes = createRouter();

commentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/reports/{id}/comments',
    ...OPTIONALLY_SIGNED_IN,
    request: { params: IdParamsSchema },
    responses: {
      200: describeJson(createListSchema(CommentSchema), 'The whole thread, oldest first'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    return c.json({ items: await listComments(context, user?.id, c.req.valid('param').id) }, 200);
  },
);

commentRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/reports/{id}/comments',
    ...NOT_SUSPENDED,
    request: { params: IdParamsSchema, body: describeBody(NewCommentSchema) },
    responses: {
      200: describeJson(CommentSchema, 'The comment that this id already created'),
      201: describeJson(CommentSchema, 'The new comment'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    const { comment, isNew } = await createComment(context, user.id, id, c.req.valid('json'));
    return c.json(comment, isNew ? 201 : 200);
  },
);

commentRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/comments/{id}',
    ...SIGNED_IN,
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The comment is deleted' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteComment(c.var.context, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
