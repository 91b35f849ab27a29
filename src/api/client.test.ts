import { buildUser } from '@jest-support/builders';
import { failWithNetworkError, installFakeApi, replyWithError } from '@jest-support/fake-api';
import type { RecordedRequest } from '@jest-support/fake-api';

import { getServerNow } from '@/stores/server-clock-store';
import { useSessionStore } from '@/stores/session-store';

import { callApi } from './client';
import { startSession } from './me';

const getMe = () => callApi((client) => client.GET('/me'));

const failOnAbort = ({ signal }: RecordedRequest) =>
  new Promise<never>((_, reject) => signal?.addEventListener('abort', reject));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00:00Z') });
  startSession({ token: 'first-token', user: buildUser() });
});

it('sends the session token as a bearer header', async () => {
  const api = installFakeApi({ 'GET /me': buildUser() });

  await getMe();

  expect(api.requests[0]?.headers.get('Authorization')).toBe('Bearer first-token');
});

it('throws the code, status and Retry-After of a refusal', async () => {
  installFakeApi({ 'GET /me': replyWithError(429, 'RATE_LIMITED', 90) });

  await expect(getMe()).rejects.toMatchObject({
    code: 'RATE_LIMITED',
    status: 429,
    retryAfterS: 90,
  });
});

it('throws NETWORK_ERROR when fetch fails', async () => {
  installFakeApi({ 'GET /me': failWithNetworkError });

  await expect(getMe()).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});

it('throws TIMEOUT after 8 seconds without a response', async () => {
  installFakeApi({ 'GET /me': failOnAbort });
  const error = getMe().catch((reason: unknown) => reason);

  await jest.advanceTimersByTimeAsync(8_000);

  expect(await error).toMatchObject({ code: 'TIMEOUT' });
});

it('ends the session on a 401 from the API', async () => {
  installFakeApi({ 'GET /me': replyWithError(401, 'UNAUTHENTICATED') });

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState()).toEqual({ session: null, isRejected: true });
});

it.each([
  ['a 503', replyWithError(503, 'SERVICE_UNAVAILABLE')],
  ['a 401 from a captive portal', new Response('<html></html>', { status: 401 })],
])('keeps the session on %s', async (_, response) => {
  installFakeApi({ 'GET /me': response });

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState().session?.token).toBe('first-token');
});

it('keeps a new session when a 401 arrives for the previous token', async () => {
  installFakeApi({ 'GET /me': replyWithError(401, 'UNAUTHENTICATED') });
  const request = getMe();

  startSession({ token: 'second-token', user: buildUser() });

  await expect(request).rejects.toThrow();
  expect(useSessionStore.getState().session?.token).toBe('second-token');
});

it('counts from the server time when the device clock is 5 minutes behind', async () => {
  const headers = { 'X-Server-Time': '2027-01-11T08:05:00.000Z' };
  installFakeApi({ 'GET /me': new Response('{}', { headers }) });
  await getMe();

  jest.advanceTimersByTime(10_000);

  expect(getServerNow().toISOString()).toBe('2027-01-11T08:05:10.000Z');
});
