import { expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('stores the display name', async () => {
  const user = await server.createUser();

  await user.patch('/me', { displayName: 'Quai 🚇' });

  expect((await user.get('/me')).body.displayName).toBe('Quai 🚇');
});

it('refuses a name that differs from another only by case and accents', async () => {
  await server.createUser({ displayName: 'Métro Boulot' });
  const user = await server.createUser();

  const response = await user.patch('/me', { displayName: 'metro boulot' });

  expect(response.errorCode).toBe('DISPLAY_NAME_TAKEN');
});

it.each([
  'ab',
  'a'.repeat(21),
  '   ',
  '...',
  'ab\u200bc',
  'ab\ncd',
  '\u3164'.repeat(3),
  'abc\u2800',
])('refuses the name %j', async (displayName) => {
  const user = await server.createUser();

  expect((await user.patch('/me', { displayName })).errorCode).toBe('INVALID_REQUEST');
});

it.each([
  [{ displayName: 'Nouveau Nom' }, 403],
  [{ networkId: 'nice' }, 200],
])('answers the update %j of a suspended user with %i', async (update, expectedStatus) => {
  const user = await server.createUser({ suspendedAt: new Date(0) });

  expect((await user.patch('/me', update)).status).toBe(expectedStatus);
});

it.each([
  [false, 403],
  [true, 200],
])('answers a premium mascot for isPremium %s with %i', async (isPremium, expectedStatus) => {
  const user = await server.createUser({ isPremium });

  expect((await user.patch('/me', { mascotId: 'fox' })).status).toBe(expectedStatus);
});

it.each([{ isPremium: true }, { role: 'moderator' }, { fleezBalance: 9999 }])(
  'refuses the server-owned field %j',
  async (update) => {
    const user = await server.createUser();

    expect((await user.patch('/me', update)).errorCode).toBe('INVALID_REQUEST');
  },
);
