import { beforeEach, describe, expect, it } from 'vitest';

import { createComment, listComments } from '../support/comments.js';
import { blockAuthor, flagAsNewUsers, type ItemReference } from '../support/moderation.js';
import { BELLECOUR, useReportServer } from '../support/report-server.js';
import { createReport } from '../support/reports.js';

const { server, users } = useReportServer();

let threadId: string;
let comment: ItemReference;
let namedReport: ItemReference;
let anonymousReport: ItemReference;

beforeEach(async () => {
  const { author, otherUser } = users;
  threadId = (await createReport(otherUser)).id;
  comment = { kind: 'comment', id: (await createComment(author, threadId)).id };
  namedReport = { kind: 'report', id: (await createReport(author, { stopId: BELLECOUR })).id };
  server.clock.advance({ minutes: 2 });
  anonymousReport = { kind: 'report', id: (await createReport(author)).id };
});

describe('a block from a comment', () => {
  it("removes the author's comments for the blocker only", async () => {
    await blockAuthor(users.otherUser, comment);

    expect(await listComments(users.otherUser, threadId)).toEqual([]);
    expect(await listComments(server.api, threadId)).toHaveLength(1);
  });

  it("removes the author's notifications", async () => {
    await blockAuthor(users.otherUser, comment);

    const { body } = await users.otherUser.get('/me/notifications');

    expect(body).toEqual({ items: [], unreadCount: 0 });
  });

  it('stops the push for later comments', async () => {
    await blockAuthor(users.otherUser, comment);

    await createComment(users.author, threadId);

    const records = server.standIns.push.records;
    expect(records.filter(({ userId }) => userId === users.otherUser.id)).toHaveLength(1);
  });

  it('lists the named report and not the anonymous one', async () => {
    const { body } = await blockAuthor(users.otherUser, comment);

    expect(body.reportIds).toEqual([namedReport.id]);
  });

  it('is stored once when repeated', async () => {
    await blockAuthor(users.otherUser, comment);

    expect((await blockAuthor(users.otherUser, namedReport)).body.items).toHaveLength(1);
  });

  it('can be removed', async () => {
    const { body } = await blockAuthor(users.otherUser, comment);

    await users.otherUser.delete(`/me/blocks/${body.items[0].id}`);

    expect(await listComments(users.otherUser, threadId)).toHaveLength(1);
  });

  it('is refused when the comment is hidden, since it would name the author', async () => {
    await flagAsNewUsers(server, comment, 3);

    expect((await blockAuthor(users.otherUser, comment)).errorCode).toBe('NOT_FOUND');
  });
});

describe('a block from an anonymous report', () => {
  it('names nobody and lists no named report', async () => {
    const { body } = await blockAuthor(users.otherUser, anonymousReport);

    expect(body.items.map((block) => block.author)).toEqual([{ kind: 'anonymous' }]);
    expect(body.reportIds).toEqual([anonymousReport.id]);
  });

  it("leaves the author's comments and notifications, whose removal would name them", async () => {
    await blockAuthor(users.otherUser, anonymousReport);

    expect(await listComments(users.otherUser, threadId)).toHaveLength(1);
    expect((await users.otherUser.get('/me/notifications')).body.unreadCount).toBe(1);
  });

  it('is separate from a block of the same author by name', async () => {
    await blockAuthor(users.otherUser, comment);

    expect((await blockAuthor(users.otherUser, anonymousReport)).body.items).toHaveLength(2);
  });
});
