import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { useReportServer } from '../support/report-server.js';
import {
  buildNewReport,
  createReport,
  listStoredReportIds,
  postReport,
} from '../support/reports.js';
import { startTcpProxy } from '../support/tcp-proxy.js';
import { logLines } from '../support/test-logger.js';

const RECOVERY_TIMEOUT_MS = 45_000;

const { server, users } = useReportServer();
let proxy;
let instance;
let author;

beforeEach(async () => {
  proxy = await startTcpProxy(server.context.database.url);
  // An undefined REQUEST_TIMEOUT_MS selects the production default.
  instance = await server.startSibling({ DATABASE_URL: proxy.url, REQUEST_TIMEOUT_MS: undefined });
  author = users.author.connectTo(instance.url);
});

afterEach(async () => {
  await proxy.close();
  await instance.stop();
});

const listReportIdsOf = (user) => listStoredReportIds(server.context, user.id);

const waitUntilAccepted = (body) =>
  vi.waitFor(
    async () => expect((await author.post('/reports', body)).status).toBeLessThan(300),
    RECOVERY_TIMEOUT_MS,
  );

describe.each(['drop', 'stall'])('when the connections to MySQL %s', (mode) => {
  it('answers 503, and never 401, on each route that needs the database', async () => {
    proxy.setMode(mode);

    const responses = await Promise.all([
      author.get('/me'),
      postReport(author),
      instance.api.get('/reports?network=lyon'),
      instance.api.get('/reports/stream?network=lyon'),
      instance.api.get('/ready'),
      instance.api.post('/auth/code', { email: 'rider@pepin.test' }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([503, 503, 503, 503, 503, 503]);
  });

  it.each([
    '/journeys?network=lyon&from=lyon-bellecour&to=lyon-foch',
    '/departures?network=lyon&stopId=lyon-bellecour',
    '/locations?network=lyon&q=foch',
    '/lines?network=lyon',
  ])('answers %s from memory', async (path) => {
    const healthyResponse = await instance.api.get(path);
    proxy.setMode(mode);

    const { status, body } = await instance.api.get(path);

    expect({ status, body }).toEqual({ status: 200, body: healthyResponse.body });
  });

  it('stays alive', async () => {
    proxy.setMode(mode);

    expect((await instance.api.get('/health')).status).toBe(200);
  });

  it('recovers by itself, with each acknowledged report stored once', async () => {
    const earlier = await createReport(users.otherUser.connectTo(instance.url));
    const retried = buildNewReport();
    proxy.setMode(mode);
    await author.post('/reports', retried);

    proxy.setMode('forward');
    await waitUntilAccepted(retried);

    expect([await listReportIdsOf(users.otherUser), await listReportIdsOf(users.author)]).toEqual([
      [earlier.id],
      [retried.id],
    ]);
  });
});

it('logs a failed query without its parameters', async () => {
  const { db } = server.context;
  await db.execute('RENAME TABLE reports TO unavailable_reports');

  await server.api.get('/reports/parameter-of-the-query');

  await db.execute('RENAME TABLE unavailable_reports TO reports');
  const failure = logLines.findLast((line) => line.includes('ER_NO_SUCH_TABLE'));
  expect(failure).not.toContain('parameter-of-the-query');
});
