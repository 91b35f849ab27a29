import { describe, expect, it } from 'vitest';

import { runConcurrently } from '../support/api-client.js';
import { useReportServer } from '../support/report-server.js';
import { createReport, getReport, thankReport } from '../support/reports.js';

const { server, users } = useReportServer();

function voteResolved(user, reportId) {
  return user.post(`/reports/${reportId}/resolution-votes`);
}

async function createResolvedReport() {
  const report = await createReport(users.author);
  const voters = await server.createUsers(2);
  await runConcurrently(2, (index) => voteResolved(voters[index], report.id));
  return { report, voters };
}

describe('POST /reports/:id/resolution-votes', () => {
  it('resolves a report after two distinct votes, with the same expiry', async () => {
    const { report } = await createResolvedReport();

    const { body } = await server.api.get('/reports?network=lyon');

    expect(body.items).toContainEqual(
      expect.objectContaining({ id: report.id, isResolved: true, expiresAt: report.expiresAt }),
    );
  });

  it('counts repeated votes by one user once', async () => {
    const { id } = await createReport(users.author);

    await runConcurrently(5, () => voteResolved(users.otherUser, id));

    expect(await getReport(users.otherUser, id)).toMatchObject({
      isResolved: false,
      resolutionVoteCount: 1,
      hasVotedResolved: true,
    });
  });

  it("resolves a report after the author's vote, whatever thanks follow", async () => {
    const { id } = await createReport(users.author);
    await voteResolved(users.author, id);

    expect((await thankReport(users.otherUser, id)).body.isResolved).toBe(true);
  });

  it('outdates earlier votes on a new thank', async () => {
    const { report } = await createResolvedReport();

    const { body } = await thankReport(users.otherUser, report.id);

    expect(body).toMatchObject({ isResolved: false, resolutionVoteCount: 0 });
  });

  it('lets the same riders vote again after a thank', async () => {
    const { report, voters } = await createResolvedReport();
    await thankReport(users.otherUser, report.id);

    await runConcurrently(2, (index) => voteResolved(voters[index], report.id));

    expect((await getReport(server.api, report.id)).isResolved).toBe(true);
  });

  it('refuses an expired report', async () => {
    const { id } = await createReport(users.author);
    server.clock.advance({ minutes: 30 });

    expect((await voteResolved(users.otherUser, id)).errorCode).toBe('REPORT_EXPIRED');
  });
});
