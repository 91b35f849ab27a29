import pRetry from 'p-retry';

import { getDriverErrorCode } from './database-errors.js';
import type { Db, Transaction } from './database.js';

/**
 * Runs `work` in a transaction, and again if MySQL picks it as a deadlock victim.
 * Take row locks in this order: user, then pack or prediction, then report, then report version.
 */
export function runTransaction<Result>(
  db: Db,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return pRetry(() => db.transaction(work), {
    retries: 3,
    minTimeout: 10,
    randomize: true,
    shouldRetry: (error) => getDriverErrorCode(error) === 'ER_LOCK_DEADLOCK',
  });
}
