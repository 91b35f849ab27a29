import { expect, it } from 'vitest';

import { flags } from '../../src/db/schema/moderation.js';
import { useReportServer } from '../support/report-server.js';
import { createReport } from '../support/reports.js';

const { server, users } = useReportServer();

async function storeReviewedFlags(reportId: string, flagCount: number) {
  const now = server.clock.getNow();
  const flag = { reportId, reason: 'spam', createdAt: now, reviewedAt: now } as const;
  await server.context.db.insert(flags).values(Array(flagCount).fill(flag));
}

it('leaves out of the reviewed list an item that is older than the last 1,000 flags', async () => {
  const moderator = await server.createUser({ role: 'moderator' });
  const olderReport = await createReport(users.author);
  const newerReport = await createReport(users.otherUser);
  await storeReviewedFlags(olderReport.id, 1);
  server.clock.advance({ minutes: 1 });
  await storeReviewedFlags(newerReport.id, 1000);

  const { items } = (await moderator.get('/moderation/queue?status=reviewed')).body;

  expect(items.map((item) => item.id)).toEqual([newerReport.id]);
});
