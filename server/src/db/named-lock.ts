import { createConnection, type RowDataPacket } from 'mysql2/promise';

import { computeSha256 } from '../common/hash.js';
import { buildConnectionOptions, type Database } from './database.js';

const QUERY_TIMEOUT_MARGIN_MS = 5000;

/**
 * Runs `work` while no other process holds `lockName` on this database. Returns false, without
 * running it, when the lock stays taken for `timeoutSec`. MySQL frees the lock if the process dies.
 */
export async function runWithNamedLock(
  database: Database,
  lockName: string,
  timeoutSec: number,
  work: () => Promise<void>,
): Promise<boolean> {
  // A lock belongs to its connection, so it cannot come from the pool.
  const connection = await createConnection(buildConnectionOptions(database.url));
  try {
    // Lock names are global to the MySQL server and limited to 64 characters.
    const [[lock]] = await connection.query<RowDataPacket[]>({
      sql: 'SELECT GET_LOCK(?, ?) AS isAcquired',
      values: [computeSha256(`${database.name}/${lockName}`), timeoutSec],
      timeout: timeoutSec * 1000 + QUERY_TIMEOUT_MARGIN_MS,
    });
    if (lock.isAcquired !== 1) {
      return false;
    }
    await work();
    return true;
  } finally {
    connection.destroy();
  }
}
