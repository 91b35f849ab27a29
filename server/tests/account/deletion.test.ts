import { describe, expect, it } from 'vitest';

import { computeSha256 } from '../../src/common/hash.js';
import { runConcurrently } from '../support/api-client.js';
import { createComment, listComments, postComment } from '../support/comments.js';
import { BELLECOUR, useReportServer } from '../support/report-server.js';
import { openReportStream } from '../support/report-stream.js';
import { createReport, getReport, thankReport } from '../support/reports.js';
import { createActiveUser, findColumnsContaining, listUserColumns } from './active-user.js';

const { server, users } = useReportServer();

describe('DELETE /me', () => {
  it('is tested on a user who has a row in every user column', async () => {
    const { user } = await createActiveUser(server);

    expect(await findColumnsContaining(server, [user.id])).toEqual(
      [...(await listUserColumns(server)), 'users.id'].sort(),
    );
  });

  it("leaves the user's id, email, name and texts in no table, hashed or not", async () => {
    const { user, displayName, report, comment } = await createActiveUser(server);
    const hashes = [user.id, user.email].map((value) => computeSha256(value));

    await user.delete('/me');

    const values = [user.id, user.email, displayName, report.note, comment.text, ...hashes];
    expect(await findColumnsContaining(server, values)).toEqual([]);
  });

  it('keeps a report and its note, without the name', async () => {
    const { id } = await createReport(users.author, { stopId: BELLECOUR, note: 'Portes bloquées' });

    await users.author.delete('/me');

    expect(await getReport(server.api, id)).toMatchObject({
      status: 'active',
      note: 'Portes bloquées',
      author: { kind: 'deleted' },
    });
  });

  it("keeps the user's thank and flag, and the replies to their comment", async () => {
    const { user, otherReport, suffix } = await createActiveUser(server);

    await user.delete('/me');

    expect(await getReport(server.api, otherReport.id)).toMatchObject({
      thankCount: 1,
      flagCount: 1,
      commentCount: 1,
    });
    expect(await listComments(server.api, otherReport.id)).toMatchObject([
      { text: null, author: { kind: 'deleted' } },
      { text: `Other reply ${suffix}` },
    ]);
  });

  it('sends the erased note and the new comment count to an open stream', async () => {
    const { user, report, otherReport } = await createActiveUser(server);
    await server.refreshStores();
    const stream = await openReportStream(server.url);

    await user.delete('/me');
    await server.refreshStores();

    expect((await stream.readChanges()).items).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: report.id, note: null }),
        expect.objectContaining({ id: otherReport.id, commentCount: 1 }),
      ]),
    );
  });

  it('revokes the token', async () => {
    await users.author.delete('/me');

    expect((await users.author.get('/me')).status).toBe(401);
  });

  it('leaves no comment and causes no server error during simultaneous writes', async () => {
    const { author, otherUser } = users;
    const { id } = await createReport(otherUser);
    const parent = await createComment(author, id);

    const responses = await Promise.all([
      runConcurrently(4, () => postComment(author, id)),
      author.delete('/me'),
      runConcurrently(4, () => postComment(otherUser, id, { parentId: parent.id })),
      thankReport(author, id),
      author.delete('/me'),
    ]);

    const thread = await listComments(otherUser, id);
    expect(responses.flat().filter(({ status }) => status >= 500)).toEqual([]);
    expect(thread.filter(({ text, isOwn }) => text !== null && !isOwn)).toEqual([]);
  });
});
