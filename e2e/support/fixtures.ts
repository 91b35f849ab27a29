import { test as baseTest, expect } from '@playwright/test';

import { ApiClient } from './api-client';
import { Rider } from './rider';
import type { RiderOptions } from './rider';
import { startApiServer, startWebServer } from './servers';
import type { RunningServer } from './servers';

// Long enough to import a real feed first.
const SERVER_FIXTURE_TIMEOUT_MS = 600_000;

export interface HarnessOptions {
  hasDemoActivity: boolean;
  /** Gives each test a fresh server and database. Otherwise a worker's tests share them. */
  hasOwnServer: boolean;
}

interface TestFixtures extends HarnessOptions {
  api: ApiClient;
  openRider: (options?: RiderOptions) => Promise<Rider>;
}

interface WorkerFixtures {
  webUrl: string;
  /** Keyed by hasDemoActivity. */
  sharedServers: Map<boolean, RunningServer>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  hasDemoActivity: [false, { option: true }],
  hasOwnServer: [false, { option: true }],

  webUrl: [
    async ({}, provide) => {
      const server = await startWebServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  sharedServers: [
    async ({}, provide) => {
      const servers = new Map<boolean, RunningServer>();
      await provide(servers);
      await Promise.all([...servers.values()].map((server) => server.stop()));
    },
    { scope: 'worker' },
  ],

  api: [
    async ({ sharedServers, hasDemoActivity, hasOwnServer }, provide) => {
      const sharedServer = hasOwnServer ? undefined : sharedServers.get(hasDemoActivity);
      const server = sharedServer ?? (await startApiServer(hasDemoActivity));
      if (!hasOwnServer) {
        sharedServers.set(hasDemoActivity, server);
      }
      let hasClockChanged = false;

      await provide(new ApiClient(server.url, () => (hasClockChanged = true)));

      // A moved clock, and the rows written under it, would disturb later tests.
      if (hasClockChanged && !hasOwnServer) {
        sharedServers.delete(hasDemoActivity);
      }
      if (hasClockChanged || hasOwnServer) {
        await server.stop();
      }
    },
    { timeout: SERVER_FIXTURE_TIMEOUT_MS },
  ],

  openRider: async ({ browser, webUrl, api }, provide) => {
    const riders: Rider[] = [];

    await provide(async (options = {}) => {
      const rider = await Rider.create(browser, webUrl, api, options);
      riders.push(rider);
      await rider.goto(options.path ?? '/');
      return rider;
    });

    const consoleMessages = await Promise.all(riders.map((rider) => rider.close()));
    expect(consoleMessages.flat(), 'console errors and warnings').toEqual([]);
  },
});

export { createEmail } from './api-client';
export { expect };
