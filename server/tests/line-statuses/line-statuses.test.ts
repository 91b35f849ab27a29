import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { importTestFeed } from '../support/gtfs-feed.js';
import { importRecords } from '../support/realtime.js';
import { createReport, thankReport } from '../support/reports.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const LINE_ID = 'lyon-metro-a';

beforeAll(async () => {
  await importTestFeed(server.context, {
    lines: [
      { shortName: 'A', trips: ['Perrache 08:00, Bellecour 08:02'] },
      { shortName: 'B', trips: ['Debourg 08:00, Gerland 08:02'] },
    ],
  });
});

let elapsedDayCount = 0;

// Each test starts after the reports and messages of the previous one have expired.
beforeEach(() => {
  elapsedDayCount += 4;
  server.clock.advance({ days: elapsedDayCount });
});

async function getStatus() {
  return (await server.api.get('/line-statuses?network=lyon')).body.items[0].status;
}

async function reportAsNewRider(type = 'delay') {
  const author = await server.createUser();
  const report = await createReport(author, { type, lineIds: [LINE_ID], note: 'Quai nord' });
  return { author, report };
}

function importMessage(overrides: object) {
  const nowMs = server.context.clock.getNow().getTime();
  const period = { from: new Date(nowMs), to: new Date(nowMs + 3_600_000) };
  const message = { id: 'm1', lineIds: [LINE_ID], title: 'Travaux', body: '', ...period };
  return importRecords(server, 'traffic-messages', [{ ...message, ...overrides }]);
}

describe('GET /line-statuses', () => {
  it('lists every line', async () => {
    await reportAsNewRider();

    const { body } = await server.api.get('/line-statuses?network=lyon');

    expect(body.items).toEqual([
      {
        lineId: 'lyon-metro-a',
        status: 'disrupted',
        activeReportCount: 1,
        hasOfficialMessage: false,
      },
      {
        lineId: 'lyon-metro-b',
        status: 'no_reports',
        activeReportCount: 0,
        hasOfficialMessage: false,
      },
    ]);
  });

  it('leaves out the lines with no report when disruptedOnly is true', async () => {
    await reportAsNewRider();

    const { body } = await server.api.get('/line-statuses?network=lyon&disruptedOnly=true');

    expect(body.items).toMatchObject([{ lineId: 'lyon-metro-a' }]);
  });

  it('refuses an unknown network', async () => {
    expect((await server.api.get('/line-statuses?network=berlin')).status).toBe(400);
  });
});

describe('status from reports', () => {
  it.each([
    [['lost_item', 'lost_item', 'lost_item'], 'no_reports'],
    [['works'], 'disrupted'],
    [['incident', 'incident'], 'disrupted'],
    [['crowding', 'anomaly', 'works', 'delay'], 'disrupted'],
    [['delay', 'delay', 'incident'], 'severe'],
  ])('turns the reports %j of distinct riders into %s', async (types, expectedStatus) => {
    await Promise.all(types.map((type) => reportAsNewRider(type)));

    expect(await getStatus()).toBe(expectedStatus);
  });

  it('stays disrupted after three incidents from one rider', async () => {
    const { author } = await reportAsNewRider('incident');
    server.clock.advance({ minutes: 3 });
    await createReport(author, { type: 'incident', lineIds: [LINE_ID] });
    server.clock.advance({ minutes: 3 });
    await createReport(author, { type: 'incident', lineIds: [LINE_ID] });

    expect(await getStatus()).toBe('disrupted');
  });

  it('becomes severe when two riders confirm a delay', async () => {
    const { report } = await reportAsNewRider();

    await thankReport(await server.createUser(), report.id);
    await thankReport(await server.createUser(), report.id);

    expect(await getStatus()).toBe('severe');
  });

  it('counts two riders who thank each other as two', async () => {
    const [first, second] = [await reportAsNewRider(), await reportAsNewRider()];

    await thankReport(first.author, second.report.id);
    await thankReport(second.author, first.report.id);

    expect(await getStatus()).toBe('disrupted');
  });

  it('stops counting a report that two riders say is resolved', async () => {
    const { report } = await reportAsNewRider();
    await (await server.createUser()).post(`/reports/${report.id}/resolution-votes`);
    const statusAfterOneVote = await getStatus();

    await (await server.createUser()).post(`/reports/${report.id}/resolution-votes`);

    expect([statusAfterOneVote, await getStatus()]).toEqual(['disrupted', 'no_reports']);
  });

  it('stops counting a report when it expires', async () => {
    await reportAsNewRider();
    const statusBefore = await getStatus();

    server.clock.advance({ minutes: 30 });

    expect([statusBefore, await getStatus()]).toEqual(['disrupted', 'no_reports']);
  });
});

describe('status from official messages', () => {
  it.each([
    [{ severity: 'info' }, 'no_reports'],
    [{ severity: 'warning' }, 'disrupted'],
    [{ severity: 'blocking' }, 'severe'],
    [{ severity: 'blocking', lineIds: [] }, 'no_reports'],
    [{ severity: 'blocking', from: '2090-01-01T00:00:00Z', to: null }, 'no_reports'],
  ])('turns the message %j into %s', async (overrides, expectedStatus) => {
    await importMessage(overrides);

    expect(await getStatus()).toBe(expectedStatus);
  });

  it('stops counting a message when its period ends', async () => {
    await importMessage({ severity: 'blocking' });
    const statusBefore = await getStatus();

    server.clock.advance({ minutes: 60 });

    expect([statusBefore, await getStatus()]).toEqual(['severe', 'no_reports']);
  });
});
