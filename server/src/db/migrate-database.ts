import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/mysql2/migrator';

import { OperatorError } from '../common/operator-error.js';
import { explainConnectionError } from './connection-error.js';
import type { Database } from './database.js';
import { runWithNamedLock } from './named-lock.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));
const LOCK_TIMEOUT_SEC = 300;

export async function migrateDatabase(database: Database): Promise<void> {
  const hasRun = await runWithNamedLock(database, 'migration', LOCK_TIMEOUT_SEC, () =>
    migrate(database.db, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  ).catch((error: unknown) => {
    throw explainConnectionError(error, database.url);
  });
  if (!hasRun) {
    throw new OperatorError(`Another process held the migration lock for ${LOCK_TIMEOUT_SEC} s.`);
  }
}
