import { randomBytes } from 'node:crypto';

import type { NetworkId, Stop, User } from '@/api/schemas';

export interface Credentials {
  token: string;
  user: User;
}

export function createEmail(): string {
  return `rider-${randomBytes(4).toString('hex')}@pepin.test`;
}

export class ApiClient {
  constructor(
    readonly url: string,
    private readonly onClockChange: () => void,
    private readonly credentials?: Credentials,
  ) {}

  get session(): Credentials {
    if (this.credentials === undefined) {
      throw new Error('This ApiClient is signed out; call signIn(email) first');
    }
    return this.credentials;
  }

  get user(): User {
    return this.session.user;
  }

  get<Body>(path: string): Promise<Body> {
    return this.sendRequest('GET', path);
  }

  post<Body>(path: string, body?: object): Promise<Body> {
    return this.sendRequest('POST', path, body);
  }

  patch<Body>(path: string, body: object): Promise<Body> {
    return this.sendRequest('PATCH', path, body);
  }

  delete<Body>(path: string): Promise<Body> {
    return this.sendRequest('DELETE', path);
  }

  async signIn(email: string = createEmail()): Promise<ApiClient> {
    const credentials = await this.post<Credentials>('/dev/sessions', { email });
    return new ApiClient(this.url, this.onClockChange, credentials);
  }

  async setClock(now: string): Promise<void> {
    await this.post('/dev/clock', { now });
  }

  async findStop(networkId: NetworkId, name: string): Promise<Stop> {
    const query = new URLSearchParams({ network: networkId, q: name });
    const { items } = await this.get<{ items: { id: string; kind: string }[] }>(
      `/locations?${query}`,
    );
    const stopId = items.find(({ kind }) => kind === 'stop')?.id;
    if (stopId === undefined) {
      throw new Error(`No stop matches name "${name}" in network ${networkId}`);
    }
    return this.get<Stop>(`/stops/${stopId}`);
  }

  private async sendRequest<Body>(method: string, path: string, body?: object): Promise<Body> {
    if (path === '/dev/clock') {
      this.onClockChange();
    }
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(this.credentials && { Authorization: `Bearer ${this.credentials.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return (text === '' ? undefined : JSON.parse(text)) as Body;
  }
}
