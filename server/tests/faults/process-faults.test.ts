import { expect, it, onTestFinished } from 'vitest';

import { dropDatabase } from '../../dev/dev-database.js';
import { LINE_A, useReportServer } from '../support/report-server.js';
import { openReportStream } from '../support/report-stream.js';
import { buildNewReport, listStoredReportIds } from '../support/reports.js';
import { startServerProcess } from '../support/server-process.js';
import { lockTable } from '../support/table-lock.js';
import { createTestDatabase } from '../support/test-server.js';

// The spawned instances read the system clock, on which the test's sessions must be valid.
const { server, users } = useReportServer({ now: new Date().toISOString() });

/** Sends a report to a new instance, and stops its transaction between the report and its lines. */
async function startBlockedWrite() {
  const { url: databaseUrl } = server.context.database;
  const instance = await startServerProcess(databaseUrl);
  const lock = await lockTable(databaseUrl, 'report_lines');
  const body = buildNewReport({ lineIds: [LINE_A] });
  const request = users.author.connectTo(instance.url).post('/reports', body);
  const status = request.then((response) => response.status).catch(() => 'no response');
  await lock.waitUntilBlocking();
  return { instance, lock, body, status };
}

it('keeps nothing of a write whose instance is killed, and accepts its retry', async () => {
  const { instance, lock, body } = await startBlockedWrite();
  instance.child.kill('SIGKILL');
  await instance.exit;
  await lock.unlock();

  const retry = await users.author.post('/reports', body);

  const storedIds = await listStoredReportIds(server.context, users.author.id);
  expect([retry.status, retry.body.lineIds, storedIds]).toEqual([201, [LINE_A], [body.id]]);
});

it('finishes a write in progress before it exits on SIGTERM', async () => {
  const { instance, lock, status } = await startBlockedWrite();

  instance.child.kill('SIGTERM');
  await lock.unlock();

  expect([await status, (await instance.exit).exitCode]).toEqual([201, 0]);
});

it('ends its streams on SIGTERM', async () => {
  const instance = await startServerProcess(server.context.database.url);
  const stream = await openReportStream(instance.url);

  instance.child.kill('SIGTERM');

  expect(await stream.readChanges()).toBeUndefined();
});

it('starts two instances at once on an empty database', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const instances = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);

  const responses = await Promise.all(instances.map(({ api }) => api.get('/ready')));
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});
