import { buildTimetable } from '../../src/modules/gtfs/build-timetable.js';
import type { ZipSource } from '../../src/modules/gtfs/gtfs-archive.js';
import { buildImportOptions, type TestFeed } from '../support/gtfs-feed.js';

export const TRIP = 'Perrache 08:00, Ampère 08:02, Bellecour 08:04';
export const STOP_TIMES_HEADER = 'trip_id,stop_id,stop_sequence,arrival_time,departure_time';

export function joinRows(...rows: string[]) {
  return rows.join('\n');
}

/** Builds a feed of one line, `A`, whose one trip `A-1` is `TRIP`. */
export function buildFeed(overrides: Partial<TestFeed> = {}): TestFeed {
  return { lines: [{ shortName: 'A', trips: [TRIP] }], ...overrides };
}

export function readTestFeed(overrides: Partial<TestFeed> = {}) {
  return buildTimetable(buildImportOptions(buildFeed(overrides)));
}

export function readZips(...zips: ZipSource[]) {
  return buildTimetable({ networkId: 'lyon', isDemo: false, zips });
}
