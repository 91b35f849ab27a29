import { describe, expect, it } from 'vitest';

import { createApp } from '../../src/app.js';
import { startHttpServer } from '../../src/http-server.js';
import { runCli } from '../support/cli.js';
import { type TestUser, useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function getIsPremium(user: TestUser) {
  return (await user.get('/me')).body.isPremium;
}

describe('the production app', () => {
  it.for([
    ['PATCH', '/me', { isPremium: true }],
    ['PATCH', '/me', { mascotId: 'cat', isPremium: true, is_premium: 1 }],
    ['POST', '/dev/billing/purchase', {}],
    ['POST', '/dev/billing/restore', {}],
  ] as const)('leaves the user free after %s %s %j', async ([method, path, body], context) => {
    const production = await startHttpServer(createApp(server.context), 0);
    context.onTestFinished(() => production.close());
    const user = await server.createUser();

    await user.connectTo(`http://127.0.0.1:${production.port}`).send(method, path, body);

    expect(await getIsPremium(user)).toBe(false);
  });
});

describe('set-premium', () => {
  it('grants premium to the account with that email, in any case', async () => {
    const user = await server.createUser();

    await runCli(server, 'set-premium', user.email.toUpperCase(), 'true');

    expect(await getIsPremium(user)).toBe(true);
  });

  it('fails for an unknown email', async () => {
    await expect(runCli(server, 'set-premium', 'nobody@pepin.test', 'true')).rejects.toThrow(
      'No account has the email nobody@pepin.test',
    );
  });
});

describe('the fake store', () => {
  it.each([
    ['granted', true],
    ['refused', false],
    ['timeout', false],
  ])('with behavior %s, a purchase sets isPremium to %s', async (behavior, expected) => {
    const user = await server.createUser();
    await user.post('/dev/billing/behavior', { behavior });

    await user.post('/dev/billing/purchase');

    expect(await getIsPremium(user)).toBe(expected);
  });

  it('restores nothing for a user who never bought', async () => {
    const user = await server.createUser();

    await user.post('/dev/billing/restore');

    expect(await getIsPremium(user)).toBe(false);
  });

  it.each([
    ['fox', 'pigeon'],
    ['cat', 'cat'],
  ] as const)('turns the mascot %s into %s when premium ends', async (mascotId, expected) => {
    const user = await server.createUser({ isPremium: true, mascotId });

    await user.post('/dev/billing/revoke');

    expect((await user.get('/me')).body).toMatchObject({ isPremium: false, mascotId: expected });
  });
});
