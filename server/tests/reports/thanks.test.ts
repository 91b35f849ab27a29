import { differenceInMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { countStatuses, runConcurrently } from '../support/api-client.js';
import { useReportServer } from '../support/report-server.js';
import { createReport, getReport, thankReport } from '../support/reports.js';

const { server, users } = useReportServer();

describe('POST /reports/:id/thank', () => {
  it.each([
    { minutes: 39, status: 'active' },
    { minutes: 40, status: 'expired' },
  ])('leaves a crowding report $status after $minutes min', async ({ minutes, status }) => {
    const { id } = await createReport(users.author, { type: 'crowding' });
    await thankReport(users.otherUser, id);

    server.clock.advance({ minutes });

    expect((await getReport(server.api, id)).status).toBe(status);
  });

  it('refuses a crowding report that got no thank in 30 min', async () => {
    const { id } = await createReport(users.author, { type: 'crowding' });
    server.clock.advance({ minutes: 30 });

    expect((await thankReport(users.otherUser, id)).errorCode).toBe('REPORT_EXPIRED');
  });

  it('counts 100 simultaneous thanks exactly, and doubles the lifetime', async () => {
    const { id } = await createReport(users.author, { type: 'crowding' });
    const riders = await server.createUsers(100);

    const responses = await runConcurrently(100, (index) => thankReport(riders[index], id));

    const { thankCount, expiresAt, createdAt } = await getReport(server.api, id);
    expect(countStatuses(responses)).toEqual({ 200: 100 });
    expect(thankCount).toBe(100);
    expect(differenceInMinutes(expiresAt, createdAt)).toBe(60);
  });

  it('counts simultaneous thanks by one user once', async () => {
    const { id } = await createReport(users.author);

    await runConcurrently(10, () => thankReport(users.otherUser, id));

    expect(await getReport(users.otherUser, id)).toMatchObject({ thankCount: 1, hasThanked: true });
  });

  it('refuses the author', async () => {
    const { id } = await createReport(users.author);

    expect((await thankReport(users.author, id)).errorCode).toBe('OWN_CONTENT');
  });

  it('refuses a deleted report', async () => {
    const { id } = await createReport(users.author);
    await users.author.delete(`/reports/${id}`);

    expect((await thankReport(users.otherUser, id)).errorCode).toBe('REPORT_DELETED');
  });
});
