import createClient from 'openapi-fetch';
import type { Client } from 'openapi-fetch';

import { recordServerTime } from '@/stores/server-clock-store';
import { useSessionStore } from '@/stores/session-store';

import { ApiError } from './api-error';
import type { paths } from './schema.generated';
import type { ErrorBody } from './schemas';

export const REQUEST_TIMEOUT_MS = 8_000;

interface ApiResult {
  error?: unknown;
  response: Response;
}

type Success<Result> = Extract<Result, { data: unknown }>;

let apiUrl = '';

export function setApiUrl(url: string): void {
  apiUrl = url;
}

/** A client with no session, timeout or error mapping. Only event streams use it directly. */
export function createApiClient(signal: AbortSignal, token?: string): Client<paths> {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    fetch: (request) => fetch(request, { signal }),
  });
}

// A proxy or a captive portal answers with its own body.
function isErrorBody(body: unknown): body is ErrorBody {
  const error = typeof body === 'object' && body !== null && 'error' in body ? body.error : null;
  return typeof error === 'object' && error !== null && 'code' in error;
}

function toApiError(body: unknown, { status, headers }: Response): ApiError {
  if (!isErrorBody(body)) {
    return new ApiError('UNEXPECTED_RESPONSE', `HTTP ${status} has no error body`, { status });
  }
  const retryAfter = headers.get('Retry-After');
  const retryAfterS = retryAfter === null ? undefined : Number(retryAfter);
  return new ApiError(body.error.code, body.error.message, { status, retryAfterS });
}

function isSuccess<Result extends ApiResult>(result: Result): result is Success<Result> {
  return result.response.ok;
}

function rejectSession(token: string | undefined): void {
  // A late 401 for a replaced token must not end the new session.
  if (token !== undefined && useSessionStore.getState().session?.token === token) {
    useSessionStore.setState({ session: null, isRejected: true });
  }
}

async function sendWithTimeout<Result>(
  send: (client: Client<paths>) => Promise<Result>,
  token: string | undefined,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort();
  }, REQUEST_TIMEOUT_MS);
  try {
    return await send(createApiClient(controller.signal, token));
  } catch {
    throw controller.signal.aborted
      ? new ApiError('TIMEOUT', `No complete response within ${REQUEST_TIMEOUT_MS} ms`)
      : new ApiError('NETWORK_ERROR', 'The request failed before a complete response arrived');
  } finally {
    clearTimeout(timer);
  }
}

/** Sends one request with the session's token. Returns its data, or throws an ApiError. */
export async function callApi<Result extends ApiResult>(
  send: (client: Client<paths>) => Promise<Result>,
): Promise<Success<Result>['data']> {
  const token = useSessionStore.getState().session?.token;
  const result = await sendWithTimeout(send, token);

  const serverTime = result.response.headers.get('X-Server-Time');
  if (serverTime !== null) {
    recordServerTime(serverTime);
  }
  if (isSuccess(result)) {
    return result.data;
  }
  if (result.response.status === 401 && isErrorBody(result.error)) {
    rejectSession(token);
  }
  throw toApiError(result.error, result.response);
}
