import { readDatabaseUrl } from '../config.js';
import { type CoreContext, createCoreContext } from '../context.js';
import { openDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrate-database.js';
import { systemClock } from './clock.js';
import { createLogger } from './logger.js';

/** Imports hold a connection through long statements. */
const SOCKET_TIMEOUT_MS = 600_000;

/** Runs the body of a CLI command on the migrated database at DATABASE_URL. */
export async function runCommand(work: (context: CoreContext) => Promise<void>): Promise<void> {
  const database = openDatabase(readDatabaseUrl(process.env), SOCKET_TIMEOUT_MS);
  try {
    await migrateDatabase(database);
    await work(createCoreContext({ database, clock: systemClock, logger: createLogger('warn') }));
  } finally {
    await database.close();
  }
}
