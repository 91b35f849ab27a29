import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { useReportServer } from '../support/report-server.js';
import { openReportStream } from '../support/report-stream.js';
import { createReport } from '../support/reports.js';

const { server, users } = useReportServer();
let sibling;

beforeAll(async () => {
  sibling = await server.startSibling();
});
afterAll(() => sibling.stop());

const getVersion = async () => (await server.api.get('/reports?network=lyon')).body.version;
const getIds = (changes) => changes.items.map((report) => report.id);

async function readNextChanges(stream) {
  await sibling.refreshStores();
  return stream.readChanges();
}

async function openSiblingStream() {
  await sibling.refreshStores();
  return openReportStream(sibling.url);
}

it('starts with a snapshot of the active reports', async () => {
  const report = await createReport(users.author);

  const { firstChanges } = await openSiblingStream();

  expect([firstChanges.isSnapshot, getIds(firstChanges)]).toEqual([
    true,
    expect.arrayContaining([report.id]),
  ]);
});

it('sends a report made on another instance', async () => {
  const stream = await openSiblingStream();

  const report = await createReport(users.author);

  expect(getIds(await readNextChanges(stream))).toEqual([report.id]);
});

it('sends an edited note', async () => {
  const { id } = await createReport(users.author);
  const stream = await openSiblingStream();

  await users.author.patch(`/reports/${id}`, { note: 'Ligne 1\n\nevent: x' });

  expect((await readNextChanges(stream)).items).toMatchObject([{ note: 'Ligne 1\n\nevent: x' }]);
});

it('announces a deletion', async () => {
  const { id } = await createReport(users.author);
  const stream = await openSiblingStream();

  await users.author.delete(`/reports/${id}`);

  expect(await readNextChanges(stream)).toMatchObject({ items: [], removedIds: [id] });
});

it('does not send the position of an expired report that is edited', async () => {
  const { id } = await createReport(users.author, { ageMs: 600_000 });
  server.clock.advance({ minutes: 20 });
  const stream = await openSiblingStream();

  await users.author.patch(`/reports/${id}`, { note: 'Terminé' });

  expect((await readNextChanges(stream)).items).toEqual([]);
});

it('sends what a client missed, from an instance that started since', async () => {
  const deleted = await createReport(users.author);
  const version = await getVersion();
  await users.author.delete(`/reports/${deleted.id}`);
  const added = await createReport(users.otherUser);
  const restarted = await server.startSibling();
  onTestFinished(() => restarted.stop());

  const { firstChanges } = await openReportStream(restarted.url, `network=lyon&since=${version}`);

  expect(firstChanges).toMatchObject({ items: [{ id: added.id }], removedIds: [deleted.id] });
});

it('sends a snapshot to a client whose version is ahead of the database', async () => {
  const { firstChanges } = await openReportStream(sibling.url, 'network=lyon&since=999999');

  expect(firstChanges.isSnapshot).toBe(true);
});

it('loses none of 30 simultaneous reports', async () => {
  const authors = await server.createUsers(30);
  const stream = await openSiblingStream();

  const createdIds = await Promise.all(
    authors.map(async (author) => {
      const report = await createReport(author);
      await sibling.context.liveReports.refresh();
      return report.id;
    }),
  );

  expect(getIds(await readNextChanges(stream)).sort()).toEqual(createdIds.sort());
});

it('forgets a client that disconnects', async () => {
  const stream = await openSiblingStream();

  stream.close();

  await vi.waitFor(() => expect(sibling.context.reportStreams.getStreamCount()).toBe(0), 10_000);
});

it('refuses a stream past the limit of the instance', async () => {
  const limited = await server.startSibling({ MAX_STREAM_COUNT: '1' });
  onTestFinished(() => limited.stop());
  await openReportStream(limited.url);

  const response = await limited.api.get('/reports/stream?network=lyon');

  expect(response.errorCode).toBe('RATE_LIMITED');
});
