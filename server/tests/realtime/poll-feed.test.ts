import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { FeedSettingsSchema } from '../../src/modules/realtime/http-transit-feed.js';
import { pollTransitFeed } from '../../src/modules/realtime/poll-transit-feed.js';
import { getDepartures } from '../support/departures.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { deleteDocuments, encodeGtfsRealtime } from '../support/realtime.js';
import { logLines } from '../support/test-logger.js';
import { useTestServer } from '../support/test-server.js';

const CAPTURE = encodeGtfsRealtime([{ tripUpdate: { trip: { tripId: 'A-1' }, delay: 120 } }]);
const SHORT_TIMEOUT_MS = 200;

const sendCapture: RequestListener = (_, response) => response.end(CAPTURE);
let handleRequest = sendCapture;

const feedServer = createServer((request, response) => handleRequest(request, response));
await once(feedServer.listen(0, '127.0.0.1'), 'listening');
const SETTING = {
  network: 'lyon',
  kind: 'trip-updates',
  url: `http://127.0.0.1:${(feedServer.address() as AddressInfo).port}/trips?key=secret-key`,
  headers: { apikey: 'secret-header' },
};
const server = useTestServer({ environment: { REALTIME_FEEDS: JSON.stringify([SETTING]) } });

function pollFeed(handler: RequestListener, timeoutMs = server.context.config.REALTIME_TIMEOUT_MS) {
  handleRequest = handler;
  const config = { ...server.context.config, REALTIME_TIMEOUT_MS: timeoutMs };
  return pollTransitFeed({ ...server.context, config });
}

function getBellecourDepartures() {
  return getDepartures(server, 'stopId=lyon-bellecour');
}

beforeAll(() =>
  importTestFeed(server.context, {
    lines: [{ shortName: 'A', trips: ['Bellecour 08:10, Foch 08:15'] }],
  }),
);
beforeEach(() => deleteDocuments(server));
afterAll(() => {
  feedServer.closeAllConnections();
  feedServer.close();
});

it('reads the configured URL with its headers when the jobs run', async () => {
  handleRequest = ({ headers }, response) =>
    response.writeHead(headers.apikey ? 200 : 401).end(CAPTURE);

  await server.runJobs();

  expect(await getBellecourDepartures()).toMatchObject({
    source: 'realtime',
    isStale: false,
    items: [{ delayMin: 2 }],
  });
});

it.each<[string, RequestListener, number?]>([
  ['no answer', () => undefined, SHORT_TIMEOUT_MS],
  ['a body that never ends', (_, response) => response.write(CAPTURE), SHORT_TIMEOUT_MS],
  ['an error status', (_, response) => response.writeHead(503).end(encodeGtfsRealtime([]))],
  ['HTML', (_, response) => response.end('<html><body>Maintenance</body></html>')],
  ['an empty body', (_, response) => response.end()],
  ['truncated bytes', (_, response) => response.end(CAPTURE.subarray(0, -3))],
  ['a body past the size limit', (_, response) => response.end(Buffer.alloc(15_000_001))],
  ['a closed connection', (request) => request.destroy()],
])('keeps the last good data with its age after %s', async (_, handler, timeoutMs) => {
  await pollFeed(sendCapture);
  server.clock.advance({ minutes: 1 });

  await pollFeed(handler, timeoutMs);

  expect(await getBellecourDepartures()).toMatchObject({
    updatedAt: '2027-01-12T07:00:00.000Z',
    isStale: true,
    items: [{ delayMin: 2, liveUntil: '2027-01-12T07:02:00.000Z' }],
  });
});

it('serves the timetable as scheduled when the feed has never answered', async () => {
  await pollFeed((_, response) => response.writeHead(500).end());

  expect(await getBellecourDepartures()).toMatchObject({
    source: 'scheduled',
    items: [{ liveUntil: null }],
  });
});

it('is fresh again after the next good read', async () => {
  await pollFeed(sendCapture);
  await pollFeed((_, response) => response.writeHead(500).end());

  await pollFeed(sendCapture);

  expect((await getBellecourDepartures()).isStale).toBe(false);
});

it("logs a failure without the feed's key", async () => {
  await pollFeed((_, response) => response.writeHead(403).end());

  expect(logLines.join('')).toContain('the HTTP status is 403');
  expect(logLines.join('')).not.toContain('secret');
});

it.each([
  ['text that is not JSON', 'lyon=trips'],
  ['an unknown kind', JSON.stringify([{ ...SETTING, kind: 'vehicles' }])],
  [
    'a URL with a password',
    JSON.stringify([{ ...SETTING, url: 'https://user:password@feed.example' }]),
  ],
  ['two URLs of one kind', JSON.stringify([SETTING, SETTING])],
])('refuses a REALTIME_FEEDS setting with %s', (_, setting) => {
  expect(FeedSettingsSchema.safeParse(setting).success).toBe(false);
});
