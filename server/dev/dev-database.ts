import { createConnection } from 'mysql2/promise';

import { explainConnectionError } from '../src/db/connection-error.js';
import { buildConnectionOptions, getDatabaseName } from '../src/db/database.js';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/pepin_dev';

/** The address of another database on the development server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runDatabaseStatement(statement: string, databaseUrl: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  try {
    const connection = await createConnection(buildConnectionOptions(serverUrl.href));
    await connection
      .query(statement, [getDatabaseName(databaseUrl)])
      .finally(() => connection.end());
  } catch (error) {
    throw explainConnectionError(error, databaseUrl);
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseStatement('CREATE DATABASE IF NOT EXISTS ??', databaseUrl);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseStatement('DROP DATABASE IF EXISTS ??', databaseUrl);
}
