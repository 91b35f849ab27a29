import { startSession } from '@/api/me';
import type { NewReport } from '@/api/report-detail';
import { applyReportChanges } from '@/api/reports';
import { useSessionStore } from '@/stores/session-store';
import { buildReport, buildReportDetail, buildUser } from '@jest-support/builders';
import { failWithNetworkError, installFakeApi, replyWithError } from '@jest-support/fake-api';

import { deliverReport, flushReportQueue } from './report-delivery';
import { useReportQueueStore } from './report-queue-store';

const REPORT: NewReport = {
  id: 'report-1',
  networkId: 'lyon',
  type: 'delay',
  lineIds: [],
  lat: 45.7578,
  lng: 4.8335,
  accuracyM: 15,
};

function installServer(reply: object = buildReportDetail()) {
  return installFakeApi({ 'POST /reports': reply });
}

beforeEach(async () => {
  jest.useFakeTimers();
  useReportQueueStore.setState({ queued: [], dropped: [] });
  startSession({ token: 'token', user: buildUser() });
  installServer(failWithNetworkError);
  await deliverReport(REPORT);
});

afterEach(() => jest.useRealTimers());

it('sends a queued report with its id and its age', async () => {
  jest.advanceTimersByTime(90_000);
  const api = installServer();

  await flushReportQueue();

  expect(api.requests).toMatchObject([{ body: { id: 'report-1', ageMs: 90_000 } }]);
  expect(useReportQueueStore.getState()).toEqual({ queued: [], dropped: [] });
});

it('sends once when two flushes overlap', async () => {
  const api = installServer();

  await Promise.all([flushReportQueue(), flushReportQueue()]);

  expect(api.requests).toHaveLength(1);
});

it('drops a report after 10 minutes, with a notice', async () => {
  jest.advanceTimersByTime(600_001);
  const api = installServer();

  await flushReportQueue();

  expect(api.requests).toEqual([]);
  expect(useReportQueueStore.getState().dropped).toMatchObject([{ errorCode: null }]);
});

it('gives no notice for a report whose response was lost', async () => {
  const items = [buildReport()];
  applyReportChanges('lyon', { version: 1, isSnapshot: true, items, removedIds: [] });
  jest.advanceTimersByTime(600_001);

  await flushReportQueue();

  expect(useReportQueueStore.getState()).toEqual({ queued: [], dropped: [] });
});

it.each([
  [59_000, 0],
  [60_000, 1],
])('%d ms after a Retry-After of 60 s, sends %d request', async (elapsedMs, requestCount) => {
  installServer(replyWithError(429, 'REPORT_COOLDOWN', 60));
  await flushReportQueue();
  jest.advanceTimersByTime(elapsedMs);
  const api = installServer();

  await flushReportQueue();

  expect(api.requests).toHaveLength(requestCount);
});

it.each([
  ['REPORT_DAILY_LIMIT', 429, 7_200],
  ['UNKNOWN_LINE', 400, undefined],
] as const)('drops a report refused with %s', async (errorCode, status, retryAfterS) => {
  installServer(replyWithError(status, errorCode, retryAfterS));

  await flushReportQueue();

  expect(useReportQueueStore.getState()).toMatchObject({ queued: [], dropped: [{ errorCode }] });
});

it.each([
  ['the same account', 'user-1', 1],
  ['another account', 'user-2', 0],
])('after a 401, sends for %s only if it queued the report', async (_name, id, requestCount) => {
  installServer(replyWithError(401, 'UNAUTHENTICATED'));
  await flushReportQueue();
  startSession({ token: 'new-token', user: buildUser({ id }) });
  const api = installServer();

  await flushReportQueue();

  expect(api.requests).toHaveLength(requestCount);
});

it('empties the queue on sign-out', () => {
  useSessionStore.setState({ session: null });

  expect(useReportQueueStore.getState().queued).toEqual([]);
});
