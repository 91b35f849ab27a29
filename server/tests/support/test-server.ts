import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createDevApp } from '../../dev/dev-app.js';
import { buildDatabaseUrl, createDatabase, dropDatabase } from '../../dev/dev-database.js';
import { startMailCatcher } from '../../dev/mail-catcher.js';
import { createDevContext, createStandIns, type StandIns } from '../../dev/stand-ins.js';
import { refreshStores } from '../../src/background-tasks.js';
import type { AppContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/db/migrate-database.js';
import { type UserRow, users } from '../../src/db/schema/users.js';
import { startHttpServer } from '../../src/http-server.js';
import { ApiClient } from './api-client.js';
import { FrozenClock } from './frozen-clock.js';
import { createTestLogger } from './test-logger.js';

/** A Tuesday, 08:00 in Paris. */
const DEFAULT_NOW = '2027-01-12T07:00:00.000Z';

export type TestUser = ApiClient & { id: string; email: string };

/** One server instance on a loopback port. Background tasks run only when a test asks. */
export class TestServer {
  clock = new FrozenClock(DEFAULT_NOW);
  url: string;
  context: AppContext;
  standIns: StandIns;
  /** A signed-out client. */
  api: ApiClient;
  stop: () => Promise<void>;

  async start(databaseUrl: string, environment = {}) {
    const mailCatcher = await startMailCatcher();
    this.standIns = createStandIns(this.clock, mailCatcher);
    this.context = createDevContext(
      this.standIns,
      { DATABASE_URL: databaseUrl, REQUEST_TIMEOUT_MS: '50000', ...environment },
      createTestLogger(),
    );
    await migrateDatabase(this.context.database);
    await refreshStores(this.context);
    const httpServer = await startHttpServer(createDevApp(this.context, this.standIns), 0);
    this.url = `http://127.0.0.1:${httpServer.port}`;
    this.api = new ApiClient(this.url);
    this.stop = async () => {
      await Promise.all([httpServer.close(), mailCatcher.close()]);
      await this.context.database.close();
    };
    return this;
  }

  /** Starts another instance on the same database and clock. The caller stops it. */
  startSibling(environment = {}) {
    const sibling = new TestServer();
    sibling.clock = this.clock;
    return sibling.start(this.context.database.url, environment);
  }

  async createUser(overrides: Partial<UserRow> = {}): Promise<TestUser> {
    const email = overrides.email ?? `${randomUUID()}@pepin.test`;
    const { token, user } = (await this.api.post('/dev/sessions', { email })).body;
    await this.context.db
      .update(users)
      .set({ email, ...overrides })
      .where(eq(users.id, user.id));
    return Object.assign(new ApiClient(this.url, token), { id: user.id, email });
  }

  createUsers(userCount: number) {
    return Promise.all(Array.from({ length: userCount }, () => this.createUser()));
  }

  refreshStores() {
    return refreshStores(this.context);
  }

  runJobs() {
    return this.api.post('/dev/jobs/run');
  }
}

export async function createTestDatabase() {
  const databaseUrl = buildDatabaseUrl(`pepin_test_${randomUUID().slice(0, 8)}`);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

/** Gives a test file its own database and server. The clock is reset to `now` before each test. */
export function useTestServer({ now = DEFAULT_NOW, environment = {} } = {}) {
  const server = new TestServer();
  let databaseUrl: string;
  beforeAll(async () => {
    server.clock.setNow(now);
    databaseUrl = await createTestDatabase();
    await server.start(databaseUrl, environment);
  });
  beforeEach(() => server.clock.setNow(now));
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return server;
}
