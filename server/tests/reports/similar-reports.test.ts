import { beforeEach, describe, expect, it } from 'vitest';

import { LINE_A, LINE_D, useReportServer } from '../support/report-server.js';
import { createReport, getReport, thankReport } from '../support/reports.js';

const { server, users } = useReportServer();

const ON_LINE_A = { lineIds: [LINE_A] };
const OTHER_DISRUPTIONS = [
  { name: 'on another line', overrides: { lineIds: [LINE_D] } },
  { name: '3 km away', overrides: { lat: 45.785 } },
  { name: 'about a lost item', overrides: { type: 'lost_item', note: 'Gant' } },
];

let elapsedDayCount = 0;

// Each test starts after the reports of the earlier ones have expired.
beforeEach(() => server.clock.advance({ days: (elapsedDayCount += 4) }));

async function listSimilarIds(viewer) {
  const query = `network=lyon&lineIds=${LINE_A}&lat=45.7578&lng=4.832`;
  return (await viewer.get(`/similar-reports?${query}`)).body.items.map((report) => report.id);
}

describe('GET /similar-reports', () => {
  it('lists an active report nearby on the line', async () => {
    const { id } = await createReport(users.author, ON_LINE_A);

    expect(await listSimilarIds(server.api)).toEqual([id]);
  });

  it.each(OTHER_DISRUPTIONS)('omits a report $name', async ({ overrides }) => {
    await createReport(users.author, { ...ON_LINE_A, ...overrides });

    expect(await listSimilarIds(users.otherUser)).toEqual([]);
  });

  it('omits a resolved report', async () => {
    const { id } = await createReport(users.author, ON_LINE_A);
    await users.author.post(`/reports/${id}/resolution-votes`);

    expect(await listSimilarIds(users.otherUser)).toEqual([]);
  });

  it('omits the reports that the viewer sent or thanked', async () => {
    const { id } = await createReport(users.author, ON_LINE_A);
    await thankReport(users.otherUser, id);
    await createReport(users.otherUser, ON_LINE_A);

    expect(await listSimilarIds(users.otherUser)).toEqual([]);
  });
});

describe('confirmingRiderCount', () => {
  it('counts each other rider once, across thanks and similar reports', async () => {
    const { id } = await createReport(users.author, ON_LINE_A);
    const similar = await createReport(users.otherUser, ON_LINE_A);
    await thankReport(users.otherUser, id);
    await thankReport(users.author, similar.id);
    await thankReport(await server.createUser(), similar.id);

    expect((await getReport(server.api, id)).confirmingRiderCount).toBe(2);
  });

  it('ignores later reports near an expired one, whose position they would reveal', async () => {
    const { id } = await createReport(users.author, ON_LINE_A);
    server.clock.advance({ minutes: 30 });
    await createReport(users.otherUser, ON_LINE_A);

    expect((await getReport(server.api, id)).confirmingRiderCount).toBe(0);
  });

  it.each([...OTHER_DISRUPTIONS, { name: 'of another type', overrides: { type: 'works' } }])(
    'ignores a report $name',
    async ({ overrides }) => {
      const { id } = await createReport(users.author, ON_LINE_A);
      await createReport(users.otherUser, { ...ON_LINE_A, ...overrides });

      expect((await getReport(server.api, id)).confirmingRiderCount).toBe(0);
    },
  );
});
