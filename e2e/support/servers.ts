import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import { createConnection } from 'mysql2/promise';
import sirv from 'sirv';

import { BUILD_DIRECTORY, SERVER_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/pepin_dev';
const START_TIMEOUT_MS = 120_000;

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function closeServer(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}

export async function startWebServer(): Promise<RunningServer> {
  const server = createServer(sirv(BUILD_DIRECTORY, { single: true, etag: true, ignores: false }));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => closeServer(server) };
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const connection = await createConnection(getDatabaseUrl(''));
  await connection.query('DROP DATABASE IF EXISTS ??', [databaseName]);
  await connection.end();
}

/** E2E_GTFS is `<network>=<zip path>`. */
async function importRealFeed(url: string, env: NodeJS.ProcessEnv): Promise<void> {
  const [networkId, zipPath] = process.env.E2E_GTFS?.split('=') ?? [];
  if (networkId === undefined || zipPath === undefined) {
    return;
  }
  const cliArguments = ['src/cli.ts', 'import-gtfs', networkId, path.resolve(zipPath)];
  await promisify(execFile)(process.execPath, ['--import', 'tsx', ...cliArguments], {
    cwd: SERVER_DIRECTORY,
    env,
  });
  await expect
    .poll(async () => (await fetch(`${url}/networks`)).json(), { timeout: START_TIMEOUT_MS })
    .toMatchObject({
      items: expect.arrayContaining([expect.objectContaining({ id: networkId, isDemo: false })]),
    });
}

/** Starts the server's dev entry point on a free port and a database of its own. */
export async function startApiServer(hasDemoActivity: boolean): Promise<RunningServer> {
  const portProbe = createServer();
  const port = await listenOnFreePort(portProbe);
  await closeServer(portProbe);

  const url = `http://127.0.0.1:${port}`;
  const databaseName = `pepin_e2e_${randomBytes(6).toString('hex')}`;
  const env = {
    ...process.env,
    PORT: String(port),
    SMTP_PORT: '0',
    DATABASE_URL: getDatabaseUrl(databaseName),
    SEED_DEMO: String(hasDemoActivity),
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', process.env.E2E_SERVER_LOG ? 'inherit' : 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
    await dropDatabase(databaseName);
  }

  async function hasStartedOrExited(): Promise<boolean> {
    const response = await fetch(`${url}/ready`).catch(() => undefined);
    return response?.ok === true || child.exitCode !== null;
  }

  try {
    await expect
      .poll(hasStartedOrExited, { timeout: START_TIMEOUT_MS, intervals: [200] })
      .toBe(true);
    expect(child.exitCode, 'exit code of server/dev/main.ts').toBeNull();
    await importRealFeed(url, env);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
