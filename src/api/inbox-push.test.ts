import { buildUser } from '@jest-support/builders';
import { failWithNetworkError, installFakeApi } from '@jest-support/fake-api';
import type { RecordedRequest } from '@jest-support/fake-api';

import { createInboxPush } from './inbox-push';
import { endSession, startSession } from './me';

function replyWithInbox(ids: number[], isRead = false) {
  return ({ query }: RecordedRequest) => ({
    items: ids.filter((id) => id > Number(query.after)).map((id) => ({ id, isRead })),
    unreadCount: ids.length,
  });
}

function installInbox(reply: (request: RecordedRequest) => object) {
  installFakeApi({ 'GET /me/notifications': reply });
}

function startPush() {
  const push = createInboxPush();
  const deliveredIds: number[] = [];
  push.onReceive(async ({ id }) => void deliveredIds.push(id));
  return { push, deliveredIds };
}

beforeEach(() => startSession({ token: 'test-token', user: buildUser() }));

it('delivers each message once, oldest first, when polls overlap and repeat', async () => {
  installInbox(replyWithInbox([2, 1]));
  const { push, deliveredIds } = startPush();

  await Promise.all([push.fetchPending(), push.fetchPending()]);
  await push.fetchPending();

  expect(deliveredIds).toEqual([1, 2]);
});

it('delivers only newer messages after a restart', async () => {
  installInbox(replyWithInbox([1]));
  await startPush().push.fetchPending();
  installInbox(replyWithInbox([2, 1]));
  const { push, deliveredIds } = startPush();

  await push.fetchPending();

  expect(deliveredIds).toEqual([2]);
});

it('delivers the newest five of a backlog', async () => {
  installInbox(replyWithInbox([7, 6, 5, 4, 3, 2, 1]));
  const { push, deliveredIds } = startPush();

  await push.fetchPending();

  expect(deliveredIds).toEqual([3, 4, 5, 6, 7]);
});

it('skips a message that was read on another device', async () => {
  installInbox(replyWithInbox([1], true));
  const { push, deliveredIds } = startPush();

  await push.fetchPending();

  expect(deliveredIds).toEqual([]);
});

it('delivers a message on the poll after a network error', async () => {
  installInbox(failWithNetworkError);
  const { push, deliveredIds } = startPush();
  await push.fetchPending();
  installInbox(replyWithInbox([1]));

  await push.fetchPending();

  expect(deliveredIds).toEqual([1]);
});

it('delivers nothing when the rider signs out during the request', async () => {
  installInbox((request) => {
    endSession();
    return replyWithInbox([1])(request);
  });
  const { push, deliveredIds } = startPush();

  await push.fetchPending();

  expect(deliveredIds).toEqual([]);
});
