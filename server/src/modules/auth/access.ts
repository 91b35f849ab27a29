import type { HonoRequest, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';

import { ApiError } from '../../common/api-error.js';
import type { AppEnv } from '../../common/router.js';
import type { CoreContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { findUserByToken } from './session-service.js';

type UserEnv<User> = AppEnv & { Variables: { user: User } };

/** Spread into `createRoute`: enforces the rule, documents it, and sets `c.var.user`. */
interface AccessRule<User> {
  middleware: MiddlewareHandler<UserEnv<User>>;
  security: Record<string, string[]>[];
}

export function getBearerToken(request: HonoRequest): string {
  const token = request.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError('UNAUTHENTICATED', 'The Authorization header has no bearer token');
  }
  return token;
}

async function authenticateUser(context: CoreContext, request: HonoRequest): Promise<UserRow> {
  const user = await findUserByToken(context, getBearerToken(request));
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', 'The bearer token is unknown or expired');
  }
  return user;
}

function createAccessRule(authorizeUser?: (user: UserRow) => void): AccessRule<UserRow> {
  return {
    security: [{ bearerAuth: [] }],
    middleware: createMiddleware<UserEnv<UserRow>>(async (c, next) => {
      const user = await authenticateUser(c.var.context, c.req);
      authorizeUser?.(user);
      c.set('user', user);
      await next();
    }),
  };
}

export function refuseSuspendedUser(user: UserRow): void {
  if (user.suspendedAt !== null) {
    throw new ApiError('ACCOUNT_SUSPENDED', 'A moderator suspended this account');
  }
}

export const SIGNED_IN = createAccessRule();

/** For actions that other riders see. */
export const NOT_SUSPENDED = createAccessRule(refuseSuspendedUser);

export const MODERATOR_ONLY = createAccessRule((user) => {
  refuseSuspendedUser(user);
  if (user.role !== 'moderator') {
    throw new ApiError('FORBIDDEN', `role is ${user.role}; the route requires moderator`);
  }
});

export const OPTIONALLY_SIGNED_IN: AccessRule<UserRow | undefined> = {
  security: [{}, { bearerAuth: [] }],
  middleware: createMiddleware<UserEnv<UserRow | undefined>>(async (c, next) => {
    if (c.req.header('Authorization') !== undefined) {
      c.set('user', await authenticateUser(c.var.context, c.req));
    }
    await next();
  }),
};
