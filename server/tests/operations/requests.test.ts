import { describe, expect, it, onTestFinished } from 'vitest';

import { runConcurrently } from '../support/api-client.js';
import { logLines } from '../support/test-logger.js';
import { useTestServer } from '../support/test-server.js';

const JOURNEYS_PER_MIN = 600;

const server = useTestServer();

async function startInstance(environment) {
  const instance = await server.startSibling(environment);
  onTestFinished(() => instance.stop());
  return instance;
}

async function exhaustJourneyLimit(api, forwardedFor) {
  await runConcurrently(10, async () => {
    for (let index = 0; index < JOURNEYS_PER_MIN / 10; index += 1) {
      await api.get('/journeys', { 'X-Forwarded-For': forwardedFor });
    }
  });
}

it('sends the server time', async () => {
  const { headers } = await server.api.get('/health');

  expect(headers.get('X-Server-Time')).toBe('2027-01-12T07:00:00.000Z');
});

it('logs one line per request, with its id and route pattern', async () => {
  const { headers } = await server.api.get('/reports/unknown');

  const lines = logLines.filter((line) => line.includes(headers.get('X-Request-Id')));

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'GET', route: '/reports/:id', status: 404 },
  ]);
});

it.each([
  ['a small response', '/health', 'gzip'],
  ['a response to a client that does not accept gzip', '/networks', 'identity'],
])('does not compress %s', async (_, path, encoding) => {
  const { status, headers } = await server.api.get(path, { 'Accept-Encoding': encoding });

  expect([status, headers.get('Content-Encoding')]).toEqual([200, null]);
});

it('compresses a large response', async () => {
  const { headers } = await server.api.get('/networks', { 'Accept-Encoding': 'gzip' });

  expect(headers.get('Content-Encoding')).toBe('gzip');
});

describe('limits', () => {
  it('refuses a body above 16 KiB', async () => {
    const response = await server.api.post('/auth/code', { padding: 'a'.repeat(16_384) });

    expect([response.status, response.errorCode]).toEqual([413, 'BODY_TOO_LARGE']);
  });

  it('refuses a URL above 2,048 characters', async () => {
    const response = await server.api.get(`/networks?padding=${'a'.repeat(2048)}`);

    expect(response.errorCode).toBe('INVALID_REQUEST');
  });

  it('ignores X-Forwarded-For by default', async () => {
    const { api } = await startInstance({});
    await exhaustJourneyLimit(api, '192.0.2.1');

    const response = await api.get('/journeys', { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.errorCode).toBe('RATE_LIMITED');
  });

  it.each([
    ['192.0.2.2', 'INVALID_REQUEST'],
    ['192.0.2.2, 192.0.2.1', 'RATE_LIMITED'],
  ])('behind one proxy, answers the addresses %s with %s', async (forwardedFor, expectedCode) => {
    const { api } = await startInstance({ TRUSTED_PROXY_COUNT: '1' });
    await exhaustJourneyLimit(api, '192.0.2.1');

    const response = await api.get('/journeys', { 'X-Forwarded-For': forwardedFor });

    expect(response.errorCode).toBe(expectedCode);
  });
});
