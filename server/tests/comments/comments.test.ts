import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { comments } from '../../src/db/schema/comments.js';
import { reports } from '../../src/db/schema/reports.js';
import { countStatuses, runConcurrently } from '../support/api-client.js';
import { createComment, listComments, postComment } from '../support/comments.js';
import { useReportServer } from '../support/report-server.js';
import { createReport, getReport } from '../support/reports.js';

const { server, users } = useReportServer();
const HIDDEN = { hiddenAt: new Date(0) };

let reportId: string;

beforeEach(async () => {
  reportId = (await createReport(users.author)).id;
});

describe('POST /reports/:id/comments', () => {
  it('adds a detail, then a reply, in order', async () => {
    const detail = await createComment(users.otherUser, reportId);
    await createComment(users.author, reportId, { parentId: detail.id });

    expect(await listComments(users.author, reportId)).toMatchObject([
      { kind: 'detail', parentId: null, isOwn: false, author: { kind: 'named' } },
      { kind: 'reply', parentId: detail.id, isOwn: true },
    ]);
  });

  it.each([
    ['emoji', 'Bloqués 🚇👨‍👩‍👧 depuis 8 h'],
    ['quotes', `L'agent dit "patientez" \\ '; DROP TABLE comments; --`],
    ['HTML', '<img src=x onerror="alert(1)"> &amp; <b>gras</b>'],
    ['280 characters', '🚋'.repeat(280)],
  ])('returns a text with %s unchanged', async (_name, text) => {
    await createComment(users.otherUser, reportId, { text });

    expect(await listComments(server.api, reportId)).toMatchObject([{ text }]);
  });

  it.each([
    ['an empty text', { text: '  ' }, 'INVALID_REQUEST'],
    ['281 characters', { text: 'é'.repeat(281) }, 'INVALID_REQUEST'],
    ['an unknown parent', { parentId: 'missing' }, 'UNKNOWN_COMMENT'],
  ])('refuses %s and writes nothing', async (_name, overrides, errorCode) => {
    const response = await postComment(users.otherUser, reportId, overrides);

    expect(response.errorCode).toBe(errorCode);
    expect(await listComments(server.api, reportId)).toEqual([]);
  });

  it('refuses a parent from another report', async () => {
    const otherReport = await createReport(users.otherUser);
    const parent = await createComment(users.otherUser, otherReport.id);

    const response = await postComment(users.author, reportId, { parentId: parent.id });

    expect(response.errorCode).toBe('UNKNOWN_COMMENT');
  });

  it('stores simultaneous retries of one id once', async () => {
    const id = randomUUID();

    const responses = await runConcurrently(8, () => postComment(users.author, reportId, { id }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 200: 7 });
    expect((await getReport(server.api, reportId)).commentCount).toBe(1);
  });

  it("refuses the id of another user's comment", async () => {
    const { id } = await createComment(users.author, reportId);

    expect((await postComment(users.otherUser, reportId, { id })).status).toBe(400);
  });

  it('refuses the 61st comment of a user in 10 min', async () => {
    const responses = await runConcurrently(61, () => postComment(users.otherUser, reportId));

    expect(countStatuses(responses)).toEqual({ 201: 60, 429: 1 });
  });

  it('refuses the 501st comment of a report', async () => {
    const rows = Array.from({ length: 500 }, (_, sequenceNumber) => ({
      id: randomUUID(),
      reportId,
      sequenceNumber,
      createdAt: new Date(0),
    }));
    await server.context.db.insert(comments).values(rows);

    expect((await postComment(users.author, reportId)).errorCode).toBe('COMMENT_LIMIT_REACHED');
  });
});

describe('GET /reports/:id/comments', () => {
  it('shows a hidden comment to its author only', async () => {
    const { id } = await createComment(users.otherUser, reportId, { text: 'Insulte' });
    await server.context.db.update(comments).set(HIDDEN).where(eq(comments.id, id));

    expect(await listComments(users.author, reportId)).toEqual([]);
    expect(await listComments(users.otherUser, reportId)).toMatchObject([
      { status: 'hidden', text: 'Insulte' },
    ]);
  });

  it('refuses the thread of a hidden report', async () => {
    await server.context.db.update(reports).set(HIDDEN).where(eq(reports.id, reportId));

    const response = await users.otherUser.get(`/reports/${reportId}/comments`);

    expect(response.errorCode).toBe('REPORT_HIDDEN');
  });
});

describe('DELETE /comments/:id', () => {
  it('removes the comment from the thread and the count', async () => {
    const { id } = await createComment(users.otherUser, reportId);

    await users.otherUser.delete(`/comments/${id}`);

    expect(await listComments(users.otherUser, reportId)).toEqual([]);
    expect((await getReport(server.api, reportId)).commentCount).toBe(0);
  });

  it('keeps a comment that has a reply, without its text or author', async () => {
    const { id } = await createComment(users.otherUser, reportId);
    await createComment(users.author, reportId, { parentId: id });

    await users.otherUser.delete(`/comments/${id}`);

    expect(await listComments(server.api, reportId)).toMatchObject([
      { status: 'deleted', text: null, author: { kind: 'anonymous' } },
      { status: 'visible' },
    ]);
  });

  it('refuses another user', async () => {
    const { id } = await createComment(users.otherUser, reportId);

    expect((await users.author.delete(`/comments/${id}`)).status).toBe(403);
  });
});
