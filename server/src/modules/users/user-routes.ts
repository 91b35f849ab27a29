import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { refuseSuspendedUser, SIGNED_IN } from '../auth/access.js';
import { UserSchema, UserUpdateSchema } from './user-schemas.js';
import { serializeUser, updateUser } from './user-service.js';

export const userRoutes = createRouter();

userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    ...SIGNED_IN,
    responses: { 200: describeJson(UserSchema, 'The signed-in user'), ...ERROR_RESPONSES },
  }),
  (c) => c.json(serializeUser(c.var.user), 200),
);

userRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/me',
    ...SIGNED_IN,
    request: { body: describeBody(UserUpdateSchema) },
    responses: { 200: describeJson(UserSchema, 'The updated user'), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const update = c.req.valid('json');
    // Other riders see the name on earlier comments and in the leaderboards.
    if (update.displayName !== undefined && update.displayName !== c.var.user.displayName) {
      refuseSuspendedUser(c.var.user);
    }
    const user = await updateUser(c.var.context, c.var.user.id, update);
    return c.json(serializeUser(user), 200);
  },
);
