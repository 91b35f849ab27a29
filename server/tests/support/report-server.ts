import { beforeAll, beforeEach } from 'vitest';

import { importTestFeed } from './gtfs-feed.js';
import { useTestServer } from './test-server.js';

export const LINE_A = 'lyon-metro-a';
export const LINE_D = 'lyon-metro-d';
export const BELLECOUR = 'lyon-bellecour';

const LYON_FEED = {
  stops: { Bellecour: [45.7578, 4.832], Foch: [45.7688, 4.8442], Guillotière: [45.7553, 4.8426] },
  lines: [
    { shortName: 'A', mode: 'metro', trips: ['Bellecour 08:02, Foch 08:06'] },
    { shortName: 'D', mode: 'metro', trips: ['Bellecour 08:03, Guillotière 08:05'] },
  ],
};

/** A server with two Lyon lines, and two new users for each test. */
export function useReportServer(options = {}) {
  const server = useTestServer(options);
  const users = { author: undefined, otherUser: undefined };
  beforeAll(() => importTestFeed(server.context, LYON_FEED));
  beforeEach(async () => {
    [users.author, users.otherUser] = await server.createUsers(2);
  });
  return { server, users };
}
