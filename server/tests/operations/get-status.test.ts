import { expect, it } from 'vitest';

import { saveDocument } from '../../src/modules/realtime/document-storage.js';
import { listStatusEntries } from '../../src/modules/status/status-report.js';
import { runCli } from '../support/cli.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { useReportServer } from '../support/report-server.js';
import { createReport } from '../support/reports.js';

const { server, users } = useReportServer();

async function getEntry(subject) {
  const entries = await listStatusEntries(server.context);
  const { detail, needsAttention } = entries.find((entry) => entry.subject === subject);
  return [detail, needsAttention];
}

it.each([
  ['2027-01-18', true],
  ['2027-01-19', false],
])('for a timetable that ends on %s, warns: %s', async (lastDate, isWarned) => {
  const trips = [{ calls: 'Masséna 08:00, Garibaldi 08:03', dates: [lastDate] }];
  await importTestFeed(server.context, { networkId: 'nice', lines: [{ shortName: '1', trips }] });

  expect(await getEntry('timetable nice')).toEqual([`service until ${lastDate}`, isWarned]);
});

it('gives the age of a feed', async () => {
  const timetable = server.context.timetables.get('lyon');
  await saveDocument(server.context, timetable, 'traffic-messages', Buffer.from('[]'));

  server.clock.advance({ minutes: 3 });

  expect(await getEntry('feed lyon traffic-messages')).toEqual(['updated 3 minutes ago', false]);
});

it.each([
  [2, false],
  [6, true],
])('%i minutes after the last settlement run, warns: %s', async (minutes, isWarned) => {
  await server.runJobs();

  server.clock.advance({ minutes });

  expect(await getEntry('job settle-games')).toEqual([
    `succeeded ${minutes} minutes ago`,
    isWarned,
  ]);
});

it('warns of a flag that has waited for more than a day', async () => {
  const report = await createReport(users.author);
  await users.otherUser.post(`/reports/${report.id}/flag`, { reason: 'spam' });

  server.clock.advance({ hours: 48 });

  expect(await getEntry('oldest pending flag')).toEqual(['2 days ago', true]);
});

it('prints one line an entry', async () => {
  const { stdout } = await runCli(server, 'get-status');

  expect(stdout).toContain('ok   timetable lyon: service until 2099-12-31\n');
});
