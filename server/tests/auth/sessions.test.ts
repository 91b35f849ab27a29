import { expect, it } from 'vitest';

import { sessions } from '../../src/db/schema/auth.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('revokes the token on sign-out', async () => {
  const user = await server.createUser();

  await user.post('/auth/logout');

  expect((await user.get('/me')).status).toBe(401);
});

it('expires a token after 90 days without use', async () => {
  const user = await server.createUser();

  server.clock.advance({ hours: 90 * 24 });

  expect((await user.get('/me')).status).toBe(401);
});

it('counts the 90 days from the last use', async () => {
  const user = await server.createUser();
  server.clock.advance({ hours: 89 * 24 });
  await user.get('/me');

  server.clock.advance({ hours: 89 * 24 });

  expect((await user.get('/me')).status).toBe(200);
});

it('does not store the token in clear', async () => {
  const user = await server.createUser();

  const rows = await server.context.db.select().from(sessions);

  expect(JSON.stringify(rows)).not.toContain(user.token);
});

it('deletes expired sessions in a job', async () => {
  await server.createUser();
  server.clock.advance({ hours: 365 * 24 });

  await server.runJobs();

  expect(await server.context.db.$count(sessions)).toBe(0);
});
