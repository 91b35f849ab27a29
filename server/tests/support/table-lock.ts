import { createConnection } from 'mysql2/promise';
import { expect, onTestFinished, vi } from 'vitest';

import { buildConnectionOptions } from '../../src/db/database.js';

const WAIT_TIMEOUT_MS = 45_000;

/** Blocks writes to a table, which stops another process at a known point of its transaction. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const connection = await createConnection(buildConnectionOptions(databaseUrl));
  onTestFinished(() => connection.end());
  await connection.query('LOCK TABLES ?? READ', [tableName]);

  async function countBlockedStatements() {
    const [rows] = await connection.query(
      `SELECT 1 FROM information_schema.processlist
       WHERE db = DATABASE() AND state LIKE 'Waiting for table%'`,
    );
    return rows.length;
  }

  return {
    waitUntilBlocking: () =>
      vi.waitFor(
        async () => expect(await countBlockedStatements()).toBeGreaterThan(0),
        WAIT_TIMEOUT_MS,
      ),
    unlock: () => connection.query('UNLOCK TABLES'),
  };
}
