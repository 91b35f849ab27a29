import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { isDatabaseError } from '../db/database-errors.js';
import { ApiError, STATUS_BY_ERROR_CODE } from './api-error.js';
import type { AppEnv } from './router.js';

const DATABASE_RETRY_AFTER_MS = 2000;

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('INVALID_REQUEST', error.message);
  }
  if (error instanceof HTTPException) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The request timed out', DATABASE_RETRY_AFTER_MS);
  }
  if (isDatabaseError(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database failed', DATABASE_RETRY_AFTER_MS);
  }
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error');
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  const { code, message, retryAfterMs } = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    c.var.context.logger.error({ error, requestId: c.var.requestId }, 'Request failed');
  }
  if (retryAfterMs !== undefined) {
    c.header('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
  }
  return c.json({ error: { code, message } }, status);
}
