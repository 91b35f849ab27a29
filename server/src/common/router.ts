import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, z } from '@hono/zod-openapi';
import type { RequestIdVariables } from 'hono/request-id';

import type { AppContext } from '../context.js';
import { ApiError, STATUS_BY_ERROR_CODE } from './api-error.js';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: RequestIdVariables & { context: AppContext };
}

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

const ErrorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).openapi('ErrorCode'),
      message: z.string(),
    }),
  })
  .openapi('ErrorResponse');

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        const [issue] = result.error.issues;
        const parameter = issue.path.join('.') || result.target;
        throw new ApiError('INVALID_REQUEST', `${parameter}: ${issue.message}`);
      }
    },
  });
}

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** Without `required`, a request that has no body skips validation. */
export function describeBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { ...describeJson(schema, 'Request body'), required: true };
}

export const ERROR_RESPONSES = { default: describeJson(ErrorResponseSchema, 'Error') };
