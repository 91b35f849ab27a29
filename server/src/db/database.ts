import { connect, type Socket } from 'node:net';
import { urlToHttpOptions } from 'node:url';

import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { type ConnectionOptions, createPool, type Pool } from 'mysql2/promise';

const POOL_SIZE = 10;
/** Bounds the backlog that builds up during an outage; further queries fail at once. */
const MAX_QUEUED_QUERY_COUNT = 2000;
const CONNECT_TIMEOUT_MS = 3000;
const DEFAULT_SOCKET_TIMEOUT_MS = 15_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const SESSION_STATEMENTS = [
  "SET time_zone = '+00:00', sql_mode = 'TRADITIONAL,ONLY_FULL_GROUP_BY'",
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
];

export type Db = MySql2Database;
export type Transaction = Parameters<Parameters<Db['transaction']>[0]>[0];
/** What a query runs on, inside or outside a transaction. */
export type Executor = Db | Transaction;

export interface Database {
  url: string;
  name: string;
  pool: Pool;
  db: Db;
  close(): Promise<void>;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/**
 * Without TLS, a MySQL 8 password login fetches the server's public key, which an attacker on the
 * network path could replace. Loopback has no such path.
 */
export function buildConnectionOptions(databaseUrl: string): ConnectionOptions {
  const isLoopback = LOOPBACK_HOSTNAMES.includes(new URL(databaseUrl).hostname);
  return { uri: databaseUrl, allowPublicKeyRetrieval: isLoopback };
}

/** mysql2 has no default query timeout: a stalled server would hold each connection forever. */
function openSocket(databaseUrl: string, timeoutMs: number): Socket {
  const { hostname, port } = urlToHttpOptions(new URL(databaseUrl));
  const socket = connect({
    host: hostname ?? undefined,
    port: Number(port || 3306),
    noDelay: true,
  });
  return socket.setTimeout(timeoutMs, () => {
    socket.destroy(new Error(`The MySQL connection was inactive for ${timeoutMs} ms`));
  });
}

export function openDatabase(url: string, socketTimeoutMs = DEFAULT_SOCKET_TIMEOUT_MS): Database {
  const pool = createPool({
    ...buildConnectionOptions(url),
    timezone: 'Z',
    charset: 'utf8mb4',
    connectionLimit: POOL_SIZE,
    queueLimit: MAX_QUEUED_QUERY_COUNT,
    connectTimeout: CONNECT_TIMEOUT_MS,
    stream: () => openSocket(url, socketTimeoutMs),
  });
  // MySQL rolls back the transaction of a vanished instance, and frees its row locks, after this.
  const waitTimeoutSec = Math.ceil((2 * socketTimeoutMs) / 1000);
  pool.pool.on('connection', (connection) => {
    for (const statement of [...SESSION_STATEMENTS, `SET wait_timeout = ${waitTimeoutSec}`]) {
      connection.query(statement, (error) => error && connection.destroy());
    }
  });
  const db = drizzle({ client: pool, casing: 'snake_case' });
  // `end` rejects when a connection is already lost, which is no reason to fail a shutdown.
  const close = (): Promise<void> => pool.end().catch(() => undefined);
  return { url, name: getDatabaseName(url), pool, db, close };
}
