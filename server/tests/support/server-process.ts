import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { ApiClient } from './api-client.js';
import { logLines } from './test-logger.js';

/** Runs a production entry point with only the given environment, until the end of the test. */
export function spawnEntryPoint(commandArguments: string[], environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandArguments], {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  const errorOutput = text(child.stderr);
  const exit = once(child, 'exit').then(async ([exitCode]) => ({
    exitCode,
    errorOutput: await errorOutput,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, exit };
}

export function spawnServer(environment = {}) {
  return spawnEntryPoint(['src/main.ts'], {
    PORT: '0',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'connexion@pepin.example',
    REQUEST_TIMEOUT_MS: '50000',
    ...environment,
  });
}

export async function startServerProcess(databaseUrl: string) {
  const { child, exit } = spawnServer({ DATABASE_URL: databaseUrl });
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'Listening') {
        resolve(entry.port);
      }
    });
    exit.then(({ errorOutput }) => reject(new Error(`The server exited: ${errorOutput}`)));
  });
  const url = `http://127.0.0.1:${port}`;
  return { child, exit, url, api: new ApiClient(url) };
}
