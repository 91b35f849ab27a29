import type { Timetable } from '../timetables/timetable.js';

export const GTFS_REALTIME_KINDS = ['trip-updates', 'alerts'] as const;
/** JSON arrays of the records in `feed-records.ts`. */
export const JSON_KINDS = ['departures', 'traffic-messages'] as const;
export const FEED_KINDS = [...GTFS_REALTIME_KINDS, ...JSON_KINDS] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

export const MAX_DOCUMENT_BYTES = 15_000_000;

export interface FeedSource {
  kind: FeedKind;
  /** Resolves to the whole current document. `signal` aborts at the timeout. */
  read(now: Date, signal: AbortSignal): Promise<Uint8Array>;
}

/** Where a running server gets its real-time data from. */
export interface TransitFeed {
  /** Returns at most one source of each kind. */
  listSources(timetable: Timetable): FeedSource[];
}
