import { DrizzleQueryError } from 'drizzle-orm';

export function getDriverErrorCode(error: unknown): string | undefined {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof Error && 'code' in driverError
    ? String(driverError.code)
    : undefined;
}

/** mysql2 marks connection errors with `fatal` and server errors with `sqlState`. */
export function isDatabaseError(error: Error): boolean {
  return error instanceof DrizzleQueryError || 'fatal' in error || 'sqlState' in error;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getDriverErrorCode(error) === 'ER_DUP_ENTRY';
}
