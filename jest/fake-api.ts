import type { ServerErrorCode } from '@/api/schemas';

export const FAKE_API_URL = 'https://api.pepin.test';

export interface RecordedRequest {
  /** For example `GET /lines`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
  signal: AbortSignal | null | undefined;
}

/** A JSON body, a Response, or a function that returns either. */
type Reply = object | ((request: RecordedRequest) => object | Promise<object>);

export type FakeRoutes = Record<string, Reply>;

export interface FakeApi {
  requests: RecordedRequest[];
  setRoutes: (routes: FakeRoutes) => void;
}

export function replyWithError(status: number, code: ServerErrorCode, retryAfterS?: number) {
  const headers = retryAfterS === undefined ? undefined : { 'Retry-After': String(retryAfterS) };
  return new Response(JSON.stringify({ error: { code, message: code } }), { status, headers });
}

export function failWithNetworkError(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Replaces fetch. A route with no reply answers 404. */
export function installFakeApi(initialRoutes: FakeRoutes = {}): FakeApi {
  const routes = { ...initialRoutes };
  const requests: RecordedRequest[] = [];

  globalThis.fetch = async (input, init) => {
    const request = input as Request;
    const url = new URL(request.url);
    const text = await request.text();
    const recorded = {
      route: `${request.method} ${decodeURIComponent(url.pathname)}`,
      query: Object.fromEntries(url.searchParams),
      body: text === '' ? undefined : JSON.parse(text),
      headers: request.headers,
      signal: init?.signal,
    };
    requests.push(recorded);

    const reply = routes[recorded.route] ?? replyWithError(404, 'NOT_FOUND');
    if (reply instanceof Response) {
      return reply.clone();
    }
    const result = typeof reply === 'function' ? await reply(recorded) : reply;
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  };

  return { requests, setRoutes: (newRoutes) => Object.assign(routes, newRoutes) };
}
