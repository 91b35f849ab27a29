import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { countStatuses, runConcurrently } from '../support/api-client.js';
import { runCli } from '../support/cli.js';
import { createComment, postComment } from '../support/comments.js';
import { flagAsNewUsers, flagItem, type ItemReference, postAction } from '../support/moderation.js';
import { useReportServer } from '../support/report-server.js';
import { openReportStream } from '../support/report-stream.js';
import { createReport, getReport, postReport } from '../support/reports.js';
import type { TestUser } from '../support/test-server.js';

const { server, users } = useReportServer();

let moderator: TestUser;
let item: ItemReference;
let reportId: string;
let flaggedText: string;

async function createFlaggableItem(kind: ItemReference['kind']) {
  flaggedText = `Billets à vendre ${randomUUID()}`;
  moderator = await server.createUser({ role: 'moderator' });
  if (kind === 'report') {
    reportId = (await createReport(users.author, { note: flaggedText })).id;
    item = { kind, id: reportId };
  } else {
    reportId = (await createReport(users.otherUser)).id;
    item = { kind, id: (await createComment(users.author, reportId, { text: flaggedText })).id };
  }
}

async function findQueueEntry(status = 'pending') {
  const { items } = (await moderator.get(`/moderation/queue?status=${status}`)).body;
  return items.find((entry) => entry.id === item.id);
}

/** Oldest first. */
async function listLoggedActions() {
  const { items } = (await moderator.get('/moderation/actions')).body;
  return items
    .filter((entry) => entry.reportId === reportId)
    .map((entry) => entry.action)
    .reverse();
}

async function canReadText(viewer: TestUser) {
  const detail = await viewer.get(`/reports/${reportId}`);
  const thread = await viewer.get(`/reports/${reportId}/comments`);
  return JSON.stringify([detail.body, thread.body]).includes(flaggedText);
}

describe.each(['report', 'comment'] as const)('a flagged %s', (kind) => {
  beforeEach(() => createFlaggableItem(kind));

  it.each([
    [2, true],
    [3, false],
  ])('after %i flags is readable by others: %s', async (flagCount, expected) => {
    await flagAsNewUsers(server, item, flagCount);

    expect(await canReadText(users.otherUser)).toBe(expected);
  });

  it('stays readable by its author once hidden', async () => {
    await flagAsNewUsers(server, item, 3);

    expect(await canReadText(users.author)).toBe(true);
  });

  it('is hidden once by ten simultaneous flags', async () => {
    const { responses } = await flagAsNewUsers(server, item, 10);

    expect(countStatuses(responses)).toEqual({ 204: 10 });
    expect(await listLoggedActions()).toEqual(['auto_hide']);
    expect((await findQueueEntry()).reasons).toEqual([{ reason: 'spam', count: 10 }]);
  });

  it('counts the simultaneous flags of one user once', async () => {
    await runConcurrently(5, () => flagItem(users.otherUser, item));

    expect(await findQueueEntry()).toMatchObject({ isHidden: false, reasons: [{ count: 1 }] });
  });

  it('refuses a flag by its author', async () => {
    expect((await flagItem(users.author, item)).errorCode).toBe('OWN_CONTENT');
  });

  it('refuses an unknown reason', async () => {
    expect((await flagItem(users.otherUser, item, 'boring')).errorCode).toBe('INVALID_REQUEST');
  });

  it('stays visible after a restore when its flaggers repeat and two new users flag', async () => {
    const { users: flaggers } = await flagAsNewUsers(server, item, 3);
    await postAction(moderator, item, 'restore');

    await Promise.all(flaggers.map((flagger) => flagItem(flagger, item)));
    await flagAsNewUsers(server, item, 2);

    expect(await canReadText(users.otherUser)).toBe(true);
  });

  it('is hidden again after a restore by three new users', async () => {
    await flagAsNewUsers(server, item, 3);
    await postAction(moderator, item, 'restore');

    await flagAsNewUsers(server, item, 3);

    expect(await listLoggedActions()).toEqual(['auto_hide', 'restore', 'auto_hide']);
  });

  it('moves to the reviewed list when a moderator hides it', async () => {
    await flagItem(users.otherUser, item);

    await postAction(moderator, item, 'hide');

    expect(await findQueueEntry()).toBeUndefined();
    expect(await findQueueEntry('reviewed')).toMatchObject({ isHidden: true, text: flaggedText });
  });

  it('takes one of two simultaneous decisions', async () => {
    await flagAsNewUsers(server, item, 3);
    const otherModerator = await server.createUser({ role: 'moderator' });

    const responses = await Promise.all([
      postAction(moderator, item, 'hide'),
      postAction(otherModerator, item, 'restore'),
    ]);

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
    expect(await listLoggedActions()).toHaveLength(2);
  });

  it('is readable again when a moderator reverses a hide', async () => {
    await flagItem(users.otherUser, item);
    await postAction(moderator, item, 'hide');

    await postAction(moderator, item, 'restore', { isReversal: true });

    expect(await canReadText(users.otherUser)).toBe(true);
  });

  it('leaves the queue when its author deletes it', async () => {
    await flagItem(users.otherUser, item);

    await users.author.delete(`/${kind}s/${item.id}`);

    expect(await findQueueEntry()).toBeUndefined();
  });
});

describe('hidden text', () => {
  it.each(['report', 'comment'] as const)(
    "of a %s is in no other user's response, stream or inbox",
    async (kind) => {
      await createFlaggableItem(kind);
      await flagAsNewUsers(server, item, 3);
      await server.refreshStores();

      const responses = await Promise.all(
        [
          '/reports?network=lyon',
          '/reports?network=lyon&bbox=4,45,5,46',
          `/reports/${reportId}`,
          `/reports/${reportId}/comments`,
          '/me/notifications',
          '/me/reports',
          '/me/export',
        ].map(async (path) => (await users.otherUser.get(path)).body),
      );
      const { firstChanges } = await openReportStream(server.url, 'network=lyon&since=0');

      expect(JSON.stringify([responses, firstChanges])).not.toContain(flaggedText);
    },
  );
});

describe('the queue', () => {
  it('names neither a flagger nor an anonymous author, and has no position', async () => {
    await createFlaggableItem('report');
    await flagItem(users.otherUser, item);

    const entry = await findQueueEntry();

    expect(entry.author).toEqual({ kind: 'anonymous' });
    expect(JSON.stringify(entry)).not.toMatch(new RegExp(`${users.otherUser.id}|Voyageur|"lat"`));
  });
});

describe('a hidden comment', () => {
  it('is left out of commentCount', async () => {
    await createFlaggableItem('comment');

    await flagAsNewUsers(server, item, 3);

    expect((await getReport(server.api, reportId)).commentCount).toBe(0);
  });
});

describe('a suspension', () => {
  beforeEach(() => createFlaggableItem('comment'));

  it("refuses the author's next report", async () => {
    await postAction(moderator, item, 'suspend');

    expect((await postReport(users.author)).errorCode).toBe('ACCOUNT_SUSPENDED');
  });

  it('refuses a new display name, which other riders would see', async () => {
    await postAction(moderator, item, 'suspend');

    const { errorCode } = await users.author.patch('/me', { displayName: 'Billets ici' });

    expect(errorCode).toBe('ACCOUNT_SUSPENDED');
  });

  it('ends when a moderator reinstates the author', async () => {
    await postAction(moderator, item, 'suspend');

    await postAction(moderator, item, 'reinstate');

    expect((await postComment(users.author, reportId)).status).toBe(201);
    expect(await listLoggedActions()).toEqual(['suspend', 'reinstate']);
  });

  it('is refused for a moderator', async () => {
    const otherModerator = await server.createUser({ role: 'moderator' });
    const { id } = await createComment(otherModerator, reportId);

    expect((await postAction(moderator, { kind: 'comment', id }, 'suspend')).status).toBe(403);
  });
});

describe('operator commands', () => {
  it('set-role opens the queue to an existing session', async () => {
    await runCli(server, 'set-role', users.author.email, 'moderator');

    expect((await users.author.get('/moderation/queue')).status).toBe(200);
  });

  it('set-suspension reinstates a suspended user', async () => {
    const user = await server.createUser({ suspendedAt: server.clock.getNow() });

    await runCli(server, 'set-suspension', user.email, 'false');

    expect((await postReport(user)).status).toBe(201);
  });
});
