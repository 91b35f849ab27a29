import { buildReport } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import type { FakeApi, RecordedRequest } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { useLiveReports } from '@/api/reports';
import type { ReportChanges } from '@/api/reports';
import { Text } from '@/ui/text';

import { LiveReportsWatcher } from './live-reports-watcher';

const STREAM_ROUTE = 'GET /reports/stream';

function ReportIds() {
  const reportIds = useLiveReports().data?.map(({ id }) => id);
  return <Text>ids: {reportIds?.join()}</Text>;
}

/** The server's end of the latest stream connection. */
function createFakeStream() {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const sendChanges = (changes: Partial<ReportChanges>) => {
    const data = { version: 1, isSnapshot: false, items: [], removedIds: [], ...changes };
    const event = `event: changes\ndata: ${JSON.stringify(data)}\n\n`;
    controller.enqueue(new TextEncoder().encode(event));
  };
  const connect = ({ query, signal }: RecordedRequest) => {
    const body = new ReadableStream<Uint8Array>({ start: (next) => void (controller = next) });
    const ownController = controller;
    signal?.addEventListener('abort', () => ownController.error(new Error('aborted')));
    sendChanges({ version: Number(query.since) });
    return Object.defineProperty(new Response(), 'body', { value: body });
  };
  return { connect, sendChanges, close: () => controller.close() };
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const listRequests = (api: FakeApi, route: string) =>
  api.requests.filter((request) => request.route === route);

async function renderWatcher(connect: (request: RecordedRequest) => object) {
  const snapshot = { version: 1, items: [buildReport({ id: 'first' })] };
  const { api } = await renderScreen(
    <>
      <LiveReportsWatcher />
      <ReportIds />
    </>,
    { routes: { 'GET /reports': snapshot, [STREAM_ROUTE]: connect } },
  );
  await advanceTime(100);
  await advanceTime(100);
  return api;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00:00Z') });
  focusManager.setFocused(true);
});

it.each([
  ['adds a new report first', { items: ['second'] }, 'ids: second,first'],
  ['drops a removed report', { items: [], removedIds: ['first'] }, 'ids:'],
  ['replaces everything with a snapshot', { items: ['other'], isSnapshot: true }, 'ids: other'],
])('%s', async (_, changes, expectedText) => {
  const stream = createFakeStream();
  await renderWatcher(stream.connect);

  stream.sendChanges({ ...changes, items: changes.items.map((id) => buildReport({ id })) });
  await advanceTime(100);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('sends no poll while the stream is connected', async () => {
  const api = await renderWatcher(createFakeStream().connect);

  await advanceTime(10_000);

  expect(listRequests(api, 'GET /reports')).toHaveLength(1);
});

it('polls every 3 seconds while the stream is down', async () => {
  const api = await renderWatcher(failWithNetworkError);

  await advanceTime(9_500);

  expect(listRequests(api, 'GET /reports')).toHaveLength(4);
});

it('reconnects from the last version that it received', async () => {
  const stream = createFakeStream();
  const api = await renderWatcher(stream.connect);
  stream.sendChanges({ version: 7 });

  stream.close();
  await advanceTime(2_000);

  expect(listRequests(api, STREAM_ROUTE).map(({ query }) => query.since)).toEqual(['1', '7']);
});

it('reconnects when a connection stays silent past a heartbeat', async () => {
  const api = await renderWatcher(createFakeStream().connect);

  await advanceTime(22_000);

  expect(listRequests(api, STREAM_ROUTE)).toHaveLength(2);
});

it('closes the stream and sends nothing in the background', async () => {
  const api = await renderWatcher(createFakeStream().connect);

  act(() => focusManager.setFocused(false));
  await advanceTime(60_000);

  expect(listRequests(api, STREAM_ROUTE).map(({ signal }) => signal?.aborted)).toEqual([true]);
  expect(listRequests(api, 'GET /reports')).toHaveLength(1);
});

it('hides a report once its expiresAt has passed', async () => {
  const stream = createFakeStream();
  await renderWatcher(stream.connect);
  stream.sendChanges({ items: [buildReport({ id: 'first', expiresAt: '2027-01-11T08:00:05Z' })] });

  await advanceTime(10_000);

  expect(screen.getByText('ids:')).toBeOnTheScreen();
});
