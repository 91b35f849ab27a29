import type { HonoRequest } from 'hono';
import { z } from 'zod';

import { ApiError } from '../src/common/api-error.js';

/** Validates the JSON body of a /dev route; these routes stay out of the OpenAPI file. */
export async function parseBody<Body>(
  request: HonoRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const result = schema.safeParse(await request.json().catch(() => undefined));
  if (!result.success) {
    throw new ApiError('INVALID_REQUEST', z.prettifyError(result.error));
  }
  return result.data;
}
