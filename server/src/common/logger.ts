import { type DestinationStream, type Logger, pino } from 'pino';

import { getDriverErrorCode, isDatabaseError } from '../db/database-errors.js';

export type { Logger };

interface SerializedError {
  type: string;
  message: string;
  stack?: string;
}

/** Database errors quote the statement's parameters, so only their code and frames are kept. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: 'A value that is not an Error was thrown' };
  }
  if (!isDatabaseError(error)) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  const stackFrames = error.stack?.split(error.message).at(-1);
  const message = getDriverErrorCode(error) ?? 'The query failed';
  return { type: 'DatabaseError', message, stack: stackFrames };
}

/** Log a failure as `logger.error({ error }, 'message')`, so that it is scrubbed. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
