import { DrizzleQueryError } from 'drizzle-orm';

export function getDriverErrorCode(error: unknown): string | undefined {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof Error && 'code' in driverError
    ? String(driverError.code)
    : undefined;
}

/** mysql2 marks connection errors with `fatal`, server errors with `sqlState`, a full pool with neither. */
export function isDatabaseError(error: Error): boolean {
  return (
    error instanceof DrizzleQueryError ||
    'fatal' in error ||
    'sqlState' in error ||
    error.message === 'Queue limit reached.'
  );
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getDriverErrorCode(error) === 'ER_DUP_ENTRY';
}
