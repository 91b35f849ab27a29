import { describe, expect, it } from 'vitest';

import { deleteOldNotificationsJob } from '../../src/modules/notifications/inbox-retention.js';
import { createComment } from '../support/comments.js';
import { flagAsNewUsers } from '../support/moderation.js';
import { useReportServer } from '../support/report-server.js';
import { createReport } from '../support/reports.js';

const { server, users } = useReportServer();

/** Returns the ids, newest first. */
async function createReports(reportCount: number) {
  const ids: string[] = [];
  while (ids.length < reportCount) {
    ids.unshift((await createReport(users.author)).id);
    server.clock.advance({ hours: 1 });
  }
  return ids;
}

describe('GET /me/reports', () => {
  it("has the user's hidden report, and no deleted report or other user's", async () => {
    const [hiddenId, deletedId] = await createReports(2);
    await createReport(users.otherUser);
    await flagAsNewUsers(server, { kind: 'report', id: hiddenId }, 3);
    await users.author.delete(`/reports/${deletedId}`);

    const { body } = await users.author.get('/me/reports');

    expect(body.items).toMatchObject([{ id: hiddenId, status: 'hidden' }]);
  });

  it('lists every report once over two pages, newest first', async () => {
    const ids = await createReports(32);

    const firstPage = (await users.author.get('/me/reports')).body;
    const lastPage = (await users.author.get(`/me/reports?cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(ids);
    expect(lastPage.nextCursor).toBeUndefined();
  });
});

describe('inbox retention', () => {
  it('deletes the notifications older than 90 days', async () => {
    const { id } = await createReport(users.author);
    await createComment(users.otherUser, id, { text: 'Ancien' });
    server.clock.advance({ days: 2 });
    await createComment(users.otherUser, id, { text: 'Récent' });
    await users.author.get('/me');
    server.clock.advance({ days: 89 });

    await deleteOldNotificationsJob.run(server.context);

    expect((await users.author.get('/me/notifications')).body.items).toMatchObject([
      { text: 'Récent' },
    ]);
  });
});
