import { createRoute } from '@hono/zod-openapi';

import { getClientAddress } from '../../common/client-address.js';
import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { getBearerToken, SIGNED_IN } from './access.js';
import {
  CodeRequestSchema,
  CodeSentSchema,
  CodeVerificationSchema,
  SessionSchema,
} from './auth-schemas.js';
import { createSession, deleteSession } from './session-service.js';
import { consumeSignInCode, sendSignInCode } from './sign-in-code-service.js';

/** Per client address, and loose because commuters share their carrier's addresses. */
const SIGN_IN_RATE_LIMIT: RateLimit = { name: 'sign-in', maxCount: 600, windowSec: 600 };

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/code',
    request: { body: describeBody(CodeRequestSchema) },
    responses: { 200: describeJson(CodeSentSchema, 'The code was mailed'), ...ERROR_RESPONSES },
  }),
  async (c) => {
    await enforceRateLimit(c.var.context, SIGN_IN_RATE_LIMIT, getClientAddress(c));
    return c.json(await sendSignInCode(c.var.context, c.req.valid('json')), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/verify',
    request: { body: describeBody(CodeVerificationSchema) },
    responses: { 200: describeJson(SessionSchema, 'A new session'), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { email, code } = c.req.valid('json');
    await enforceRateLimit(c.var.context, SIGN_IN_RATE_LIMIT, getClientAddress(c));
    await consumeSignInCode(c.var.context, email, code);
    return c.json(await createSession(c.var.context, email), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/logout',
    ...SIGNED_IN,
    responses: { 204: { description: 'The token is revoked' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteSession(c.var.context, getBearerToken(c.req));
    return c.body(null, 204);
  },
);
