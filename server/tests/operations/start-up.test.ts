import { expect, it } from 'vitest';

import { spawnEntryPoint, spawnServer, startServerProcess } from '../support/server-process.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('refuses to start without its settings, and names each', async () => {
  const result = await spawnEntryPoint(['src/main.ts']).exit;

  expect(result).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/DATABASE_URL.*SMTP_URL.*MAIL_FROM/s),
  });
});

it('says what to do when MySQL is unreachable', async () => {
  const { errorOutput } = await spawnServer({ DATABASE_URL: 'mysql://root@127.0.0.1:1/pepin' })
    .exit;

  expect(errorOutput).toBe(
    'MySQL is unreachable at 127.0.0.1:1. Start it, or set DATABASE_URL to its address.\n',
  );
});

it('says what to do when MySQL refuses the login', async () => {
  const databaseUrl = new URL(server.context.database.url);
  databaseUrl.password = 'wrong-password';

  const { errorOutput } = await spawnServer({ DATABASE_URL: databaseUrl.href }).exit;

  expect(errorOutput).toMatch(/^MySQL at .* refused the user .* set DATABASE_URL\.\n$/);
});

it('says what to do when the port is busy', async () => {
  const environment = { DATABASE_URL: server.context.database.url, PORT: new URL(server.url).port };

  const { errorOutput } = await spawnServer(environment).exit;

  expect(errorOutput).toMatch(/^Cannot listen on port \d+ .* or set PORT\.\n$/);
});

it('has no /dev route in production', async () => {
  const { api } = await startServerProcess(server.context.database.url);

  expect((await api.post('/dev/sessions', { email: 'rider@pepin.test' })).status).toBe(404);
});
