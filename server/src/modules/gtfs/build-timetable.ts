import { type NetworkId, NETWORKS } from '../networks/network-registry.js';
import type { TimetableData } from '../timetables/timetable.js';
import { assembleTimetable } from './assemble-timetable.js';
import { assignEntityIds } from './assign-entity-ids.js';
import type { Feed } from './feed.js';
import { type GtfsArchive, openGtfsArchive, type ZipSource } from './gtfs-archive.js';
import type { ImportSummary } from './import-summary.js';
import type { ImportProgress } from './read-csv.js';
import { readFeed } from './read-feed.js';

export interface ImportOptions {
  networkId: NetworkId;
  zips: ZipSource[];
  isDemo: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

export interface BuiltTimetable {
  data: TimetableData;
  summary: ImportSummary;
}

/** Reads GTFS zips into one timetable, with the ids of a first import. Touches no database. */
export async function buildTimetable(options: ImportOptions): Promise<BuiltTimetable> {
  const summary: ImportSummary = { skippedCounts: {}, warnings: [] };
  const data = assembleTimetable(options, await readFeeds(options, summary), summary);
  assignEntityIds(data, undefined);
  return { data, summary };
}

async function readFeeds(
  { networkId, zips, onProgress }: ImportOptions,
  summary: ImportSummary,
): Promise<Feed[]> {
  const archives: GtfsArchive[] = [];
  try {
    // All zips are opened first, so that a bad last zip is refused before the long reads.
    for (const zip of new Set(zips)) {
      archives.push(await openGtfsArchive(zip));
    }
    const feeds: Feed[] = [];
    for (const archive of archives) {
      feeds.push(await readFeed({ archive, network: NETWORKS[networkId], summary, onProgress }));
    }
    return feeds;
  } finally {
    for (const archive of archives) {
      archive.close();
    }
  }
}
