import { recordPersonalValues } from './personal-values.js';

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async send(method: string, path: string, body?: unknown, headers = {}) {
    const query = Object.fromEntries(new URL(path, this.baseUrl).searchParams);
    recordPersonalValues({ token: this.token, ...query, ...Object(body) });
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const json = text ? JSON.parse(text) : undefined;
    return {
      status: response.status,
      headers: response.headers,
      body: json,
      errorCode: json?.error?.code,
    };
  }

  get(path: string, headers = {}) {
    return this.send('GET', path, undefined, headers);
  }

  post(path: string, body?: unknown) {
    return this.send('POST', path, body);
  }

  put(path: string, body?: unknown) {
    return this.send('PUT', path, body);
  }

  patch(path: string, body?: unknown) {
    return this.send('PATCH', path, body);
  }

  delete(path: string) {
    return this.send('DELETE', path);
  }

  /** The same user, on another instance. */
  connectTo(baseUrl: string) {
    return new ApiClient(baseUrl, this.token);
  }
}

export function runConcurrently<Result>(
  callCount: number,
  call: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => call(index)));
}

/** For example `{ 201: 1, 429: 19 }`. */
export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
