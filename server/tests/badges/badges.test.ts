import { describe, expect, it } from 'vitest';

import { listEarnedBadgeCodes, storeReport, storeReports, useGameServer } from '../support/game.js';
import { createReport } from '../support/reports.js';

const server = useGameServer();

describe('GET /me/badges', () => {
  it('shows the record and the progress to each badge', async () => {
    const user = await server.createUser();
    await storeReports(server, 'AAA', { userId: user.id, thankedAt: ['2027-01-12T07:00Z'] });
    await storeReports(server, 'A');

    const { body } = await user.get('/me/badges');

    expect(body).toMatchObject({ reportCount: 3, receivedThankCount: 3, streakDayCount: 1 });
    expect(body.items.map(({ code, progress, target }) => `${code} ${progress}/${target}`)).toEqual(
      [
        'first_report 1/1',
        'ten_reports 3/10',
        'fifty_thanks 3/50',
        'seven_day_streak 1/7',
        'monthly_winner 0/1',
      ],
    );
  });

  it.each([
    [0, []],
    [9, ['first_report']],
    [10, ['first_report', 'ten_reports']],
  ])('after %i reports the badges are %j', async (reportCount, codes) => {
    const user = await server.createUser();

    await storeReports(server, 'A'.repeat(reportCount), { userId: user.id });

    expect(await listEarnedBadgeCodes(user)).toEqual(codes);
  });

  it.each([
    [49, ['first_report']],
    [50, ['first_report', 'fifty_thanks']],
  ])('after %i thanks the badges are %j', async (thankCount, codes) => {
    const user = await server.createUser();
    const thankedAt = Array(thankCount).fill('2027-01-12T07:00Z');

    await storeReport(server, ['A'], { userId: user.id, thankedAt });

    expect(await listEarnedBadgeCodes(user)).toEqual(codes);
  });

  it('dates a badge from the report that earned it', async () => {
    const user = await server.createUser();
    await createReport(user);
    server.clock.advance({ hours: 5 });

    const { body } = await user.get('/me/badges');

    expect(body.items[0].earnedAt).toBe('2027-01-12T07:00:00.000Z');
  });

  it('keeps a badge after its report is deleted', async () => {
    const user = await server.createUser();
    const report = await createReport(user);

    await user.delete(`/reports/${report.id}`);

    expect(await listEarnedBadgeCodes(user)).toEqual(['first_report']);
  });

  it('keeps an unread badge after its deleted report is erased', async () => {
    const user = await server.createUser();
    const report = await createReport(user);
    await user.delete(`/reports/${report.id}`);
    server.clock.advance({ hours: 49 });

    await server.runJobs();

    expect(await listEarnedBadgeCodes(user)).toEqual(['first_report']);
  });

  it('shows a streak of 0 after a day without an open', async () => {
    const user = await server.createUser();
    server.clock.setNow('2027-01-14T00:00+01:00');

    expect((await user.get('/me/badges')).body.streakDayCount).toBe(0);
  });

  it('marks a badge as new until it is acknowledged', async () => {
    const user = await server.createUser();
    await createReport(user);
    const before = (await user.get('/me/badges')).body.items[0];

    await user.post('/me/badges/first_report/acknowledge');

    const after = (await user.get('/me/badges')).body.items[0];
    expect([before.isNew, after.isNew]).toEqual([true, false]);
  });
});
