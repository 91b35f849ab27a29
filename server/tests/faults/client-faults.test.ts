import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';

import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';

import { reports } from '../../src/db/schema/reports.js';
import { incrementReportVersion } from '../../src/modules/reports/report-writes.js';
import { useReportServer } from '../support/report-server.js';
import { buildNewReport, createReport, listStoredReportIds } from '../support/reports.js';
import { startTcpProxy } from '../support/tcp-proxy.js';

const { server, users } = useReportServer();

async function insertLongReports(reportCount) {
  await createReport(users.author, { note: '🚇'.repeat(280) });
  const [row] = await server.context.db
    .select()
    .from(reports)
    .where(eq(reports.userId, users.author.id));
  const copies = Array.from({ length: reportCount }, () => ({ ...row, id: randomUUID() }));
  await server.context.db.insert(reports).values(copies);
}

async function broadcastAllReports() {
  await server.context.db.transaction(async (tx) => {
    await tx.update(reports).set({ version: await incrementReportVersion(tx, 'lyon') });
  });
  await server.refreshStores();
}

it('stores a report once when its response is lost and the app retries', async () => {
  const proxy = await startTcpProxy(server.url);
  onTestFinished(() => proxy.close());
  proxy.setMode('drop-response');
  const body = buildNewReport();
  await expect(users.author.connectTo(proxy.url).post('/reports', body)).rejects.toThrow();

  const retry = await users.author.post('/reports', body);

  const storedIds = await listStoredReportIds(server.context, users.author.id);
  expect([retry.status, storedIds]).toEqual([200, [body.id]]);
});

it('disconnects a stream client that stops reading', async () => {
  const request = get(`${server.url}/reports/stream?network=lyon`);
  onTestFinished(() => request.destroy());
  await once(request, 'response');
  await insertLongReports(1000);

  await vi.waitFor(async () => {
    await broadcastAllReports();
    expect(server.context.reportStreams.getStreamCount()).toBe(0);
  }, 45_000);
});

it('keeps a slow stream client whose snapshot exceeds the limit of unsent data', async () => {
  await insertLongReports(5000);
  await broadcastAllReports();
  const request = get(`${server.url}/reports/stream?network=lyon`);
  onTestFinished(() => request.destroy());
  await once(request, 'response');

  await createReport(users.otherUser);
  await server.refreshStores();

  expect(server.context.reportStreams.getStreamCount()).toBe(1);
});
