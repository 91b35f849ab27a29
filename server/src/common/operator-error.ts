import { serializeError } from './logger.js';

/** A failure whose message tells the operator what to change; printed without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : serializeError(error));
  process.exit(1);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
