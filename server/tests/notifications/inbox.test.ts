import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { comments } from '../../src/db/schema/comments.js';
import { reports } from '../../src/db/schema/reports.js';
import { countStatuses, runConcurrently } from '../support/api-client.js';
import { createComment, listComments, postComment } from '../support/comments.js';
import { useReportServer } from '../support/report-server.js';
import { createReport } from '../support/reports.js';

const { server, users } = useReportServer();
const HIDDEN = { hiddenAt: new Date(0) };

let reportId: string;

beforeEach(async () => {
  reportId = (await createReport(users.author)).id;
});

async function getInbox(user, query = '') {
  return (await user.get(`/me/notifications?${query}`)).body;
}

async function listRecipientIds(commentId: string) {
  const { items } = (await server.api.get('/dev/push')).body;
  return items.filter((item) => item.payload.commentId === commentId).map((item) => item.userId);
}

describe('recipients', () => {
  it("notifies the report's author of a detail", async () => {
    const { id } = await createComment(users.otherUser, reportId, { text: 'Ça repart' });

    expect(await getInbox(users.author)).toMatchObject({
      items: [{ kind: 'detail', reportId, commentId: id, text: 'Ça repart', isRead: false }],
      unreadCount: 1,
    });
  });

  it("notifies only the parent's author of a reply", async () => {
    const parent = await createComment(users.otherUser, reportId);

    const reply = await createComment(await server.createUser(), reportId, { parentId: parent.id });

    expect(await listRecipientIds(reply.id)).toEqual([users.otherUser.id]);
  });

  it("notifies nobody of a reply to one's own comment", async () => {
    const parent = await createComment(users.otherUser, reportId);

    const reply = await createComment(users.otherUser, reportId, { parentId: parent.id });

    expect(await listRecipientIds(reply.id)).toEqual([]);
  });

  it('notifies once when a comment is retried', async () => {
    const id = randomUUID();

    await runConcurrently(4, () => postComment(users.otherUser, reportId, { id }));

    expect(await listRecipientIds(id)).toEqual([users.author.id]);
  });

  it('accepts simultaneous comments by two users who notify each other', async () => {
    const otherReport = await createReport(users.otherUser);

    const responses = await runConcurrently(15, () =>
      Promise.all([
        postComment(users.otherUser, reportId),
        postComment(users.author, otherReport.id),
      ]),
    );

    expect(countStatuses(responses.flat())).toEqual({ 201: 30 });
  });

  it('stores no comment when its notification cannot be stored', async () => {
    vi.spyOn(server.standIns.push, 'send').mockRejectedValueOnce(new Error('Inbox write failed'));

    await postComment(users.otherUser, reportId);

    expect(await listComments(server.api, reportId)).toEqual([]);
  });
});

describe('GET /me/notifications', () => {
  it.each([
    ['deleted comment', (id) => users.otherUser.delete(`/comments/${id}`)],
    ['deleted report', () => users.author.delete(`/reports/${reportId}`)],
    [
      'hidden comment',
      (id) => server.context.db.update(comments).set(HIDDEN).where(eq(comments.id, id)),
    ],
    [
      'hidden report',
      () => server.context.db.update(reports).set(HIDDEN).where(eq(reports.id, reportId)),
    ],
  ])('omits the notification of a %s', async (_name, removeContent) => {
    const { id } = await createComment(users.otherUser, reportId);

    await removeContent(id);

    expect(await getInbox(users.author)).toEqual({ items: [], unreadCount: 0 });
  });

  it('returns only what is newer than `after`', async () => {
    await createComment(users.otherUser, reportId, { text: 'Premier' });
    const [first] = (await getInbox(users.author)).items;
    await createComment(users.otherUser, reportId, { text: 'Second' });

    const { items } = await getInbox(users.author, `after=${first.id}`);

    expect(items).toMatchObject([{ text: 'Second' }]);
  });

  it('continues after 50 notifications on a second page', async () => {
    await runConcurrently(51, () => createComment(users.otherUser, reportId));
    const { nextCursor } = await getInbox(users.author);

    const secondPage = await getInbox(users.author, `cursor=${nextCursor}`);

    expect(secondPage).toEqual({ items: [expect.anything()], unreadCount: 51 });
  });
});

describe('POST /me/notifications/read', () => {
  it('leaves later notifications unread', async () => {
    await runConcurrently(2, () => createComment(users.otherUser, reportId));
    const [, older] = (await getInbox(users.author)).items;

    await users.author.post('/me/notifications/read', { upToId: older.id, reportId });

    expect(await getInbox(users.author)).toMatchObject({
      items: [{ isRead: false }, { isRead: true }],
      unreadCount: 1,
    });
  });

  it("leaves other users' notifications unread", async () => {
    await createComment(users.otherUser, reportId);

    await users.otherUser.post('/me/notifications/read', { upToId: 1_000_000 });

    expect((await getInbox(users.author)).unreadCount).toBe(1);
  });
});
