import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { timetableChunks, timetables } from '../../src/db/schema/timetables.js';
import { importGtfs } from '../../src/modules/gtfs/import-gtfs.js';
import {
  loadTimetable,
  lockTimetable,
  saveTimetable,
} from '../../src/modules/timetables/timetable-storage.js';
import { runConcurrently } from '../support/api-client.js';
import { runCli } from '../support/cli.js';
import { buildImportOptions, importTestFeed, type TestFeed } from '../support/gtfs-feed.js';
import { spawnEntryPoint } from '../support/server-process.js';
import { lockTable } from '../support/table-lock.js';
import { useTestServer } from '../support/test-server.js';
import { buildFeed, readTestFeed, TRIP } from './fixtures.js';

const server = useTestServer();

beforeEach(async () => {
  await server.context.db.delete(timetableChunks);
  await server.context.db.delete(timetables);
});

function importLine(shortName: string, overrides: Partial<TestFeed> = {}) {
  const feed = { lines: [{ shortName, trips: [TRIP] }], ...overrides };
  return importGtfs(server.context.db, buildImportOptions(feed));
}

async function loadLineNames() {
  const stored = await loadTimetable(server.context.db, 'lyon');
  return stored?.data.lines.map((line) => line.shortName);
}

async function writeFeedZip(feed: TestFeed) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pepin-gtfs-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const zipPath = path.join(directory, 'feed.zip');
  await writeFile(zipPath, buildImportOptions(feed).zips[0]);
  return zipPath;
}

async function runImportCommand(feed: TestFeed) {
  return runCli(server, 'import-gtfs', 'lyon', await writeFeedZip(feed));
}

describe('importGtfs', () => {
  it('is picked up by another running instance', async () => {
    await importLine('A');
    const sibling = await server.startSibling();
    onTestFinished(sibling.stop);

    await importLine('B');
    await sibling.refreshStores();

    expect((await sibling.api.get('/lines?network=lyon')).body.items).toMatchObject([
      { shortName: 'B' },
    ]);
  });

  it('keeps the previous timetable when a feed is refused', async () => {
    await importLine('A');

    await expect(importLine('B', { files: { 'stop_times.txt': null } })).rejects.toThrow();

    expect(await loadLineNames()).toEqual(['A']);
  });

  it('keeps the previous timetable when the connection dies before the commit', async () => {
    await importLine('A');
    const { data } = await readTestFeed({ lines: [{ shortName: 'B', trips: [TRIP] }] });

    const transaction = server.context.db.transaction(async (tx) => {
      await lockTimetable(tx, 'lyon');
      await saveTimetable(tx, data, new Date());
      await tx.execute(sql`KILL CONNECTION CONNECTION_ID()`);
    });

    await expect(transaction).rejects.toThrow();
    expect(await loadLineNames()).toEqual(['A']);
  });

  it('applies concurrent imports one after the other', async () => {
    await runConcurrently(4, (index) => importLine(`L${index}`));

    const stored = await loadTimetable(server.context.db, 'lyon');
    expect(stored?.data.lines).toHaveLength(1);
    expect(stored?.data.retiredLines).toHaveLength(3);
  });

  it('replaces a sample network with a real feed', async () => {
    await importLine('A', { isDemo: true });

    await importLine('B');

    expect(await loadLineNames()).toEqual(['B']);
  });

  it('never replaces a real feed with a sample network', async () => {
    await importLine('A');

    const { isSaved } = await importLine('B', { isDemo: true });

    expect(isSaved).toBe(false);
    expect(await loadLineNames()).toEqual(['A']);
  });

  it('restores a timetable that spans several chunks', async () => {
    const tripIds = [1, 2, 3].map(() => randomBytes(300_000).toString('hex'));
    const trips = tripIds.map((id) => ({ id, calls: TRIP }));

    const timetable = await importTestFeed(server.context, { lines: [{ shortName: 'A', trips }] });

    expect(await server.context.db.$count(timetableChunks)).toBeGreaterThan(1);
    expect(timetable.trips.gtfsIds).toEqual(tripIds);
  });
});

describe('the import-gtfs command', () => {
  it('prints progress, a summary, and a warning for past dates', async () => {
    const trips = [{ calls: TRIP, dates: ['2012-04-21', '2012-05-20'] }, 'Perrache 09:00'];

    const { stdout, stderr } = await runImportCommand({ lines: [{ shortName: 'A', trips }] });

    expect(stderr).toContain('feed.zip: stop_times.txt 100%');
    expect(stdout).toContain('Service dates: 2012-04-21 to 2012-05-20');
    expect(stdout).toContain('Skipped trips with fewer than two stops: 1');
    expect(stdout).toContain('Warning: service ended on 2012-05-20');
  });

  it('exits with code 1 and the cause of a refusal', async () => {
    const feed = buildFeed({ files: { 'stop_times.txt': null } });

    await expect(runImportCommand(feed)).rejects.toMatchObject({
      code: 1,
      stderr: 'feed.zip has no stop_times.txt\n',
    });
  });
});

it('refuses to replace a timetable stored in a newer format', async () => {
  await importLine('A');
  await server.context.db.update(timetables).set({ formatVersion: 2 });

  await expect(importLine('B')).rejects.toThrow('has format 2; this release reads format 1');
});

it('keeps the previous timetable when the import is killed while it saves', async () => {
  await importLine('A');
  const databaseUrl = server.context.database.url;
  const lock = await lockTable(databaseUrl, 'timetable_chunks');
  const zipPath = await writeFeedZip({ lines: [{ shortName: 'B', trips: [TRIP] }] });
  const command = ['src/cli.ts', 'import-gtfs', 'lyon', zipPath];
  const { child, exit } = spawnEntryPoint(command, { DATABASE_URL: databaseUrl });
  await lock.waitUntilBlocking();

  child.kill('SIGKILL');
  await exit;
  await lock.unlock();

  expect(await loadLineNames()).toEqual(['A']);
});
