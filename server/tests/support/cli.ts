import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { TestServer } from './test-server.js';

/** Runs an operator command on the server's database. Rejects if its exit code is not 0. */
export function runCli(server: TestServer, ...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli.ts', ...commandArguments],
    { env: { DATABASE_URL: server.context.database.url } },
  );
}
