import type { MatchedTrafficMessage } from '../traffic-messages/traffic-message-schemas.js';
import type { AddedTrip } from './dated-trip.js';

/** A delay outside this range is a feed error: it is ignored and counted. */
export const PLAUSIBLE_DELAY_RANGE: DelayRange = { minSec: -30 * 60, maxSec: 2 * 3600 };

export interface DelayRange {
  minSec: number;
  maxSec: number;
}

/** What the feeds say about one trip on one service day. The arrays are indexed by call position. */
export interface TripState {
  /** Expected time minus scheduled time, already carried downstream. */
  arrivalDelaysSec: Int32Array;
  departureDelaysSec: Int32Array;
  /** 1 where the vehicle does not stop: at every call of a cancelled trip. */
  isSkipped: Uint8Array;
  /** 1 where the delay comes from the feed, 0 where only the timetable is known. */
  hasPrediction: Uint8Array;
  tracks: (string | null)[];
  isCancelled: boolean;
  isShortTrain: boolean;
  isAirConditioned: boolean | null;
  updatedAt: Date;
}

export interface FeedStatus {
  /** When the newest good document was produced. */
  updatedAt: Date;
  /** When a read last failed, unless a later read of the same source succeeded. */
  failedAt: Date | null;
}

/** A network's real-time data, matched to one timetable. Each ingestion yields a new object. */
export interface RealtimeState {
  /** By service day, then by trip index. */
  tripStatesByDay: Map<number, Map<number, TripState>>;
  /** By pattern index, for the patterns that have a trip state. Each range includes 0. */
  delayRangesByPattern: Map<number, DelayRange>;
  /** By the index of each platform at which they call. */
  addedTripsByPlatform: Map<number, AddedTrip[]>;
  trafficMessages: MatchedTrafficMessage[];
  /** Null until a first successful read. */
  departureStatus: FeedStatus | null;
  trafficMessageStatus: FeedStatus | null;
}

export const EMPTY_REALTIME_STATE: RealtimeState = {
  tripStatesByDay: new Map(),
  delayRangesByPattern: new Map(),
  addedTripsByPlatform: new Map(),
  trafficMessages: [],
  departureStatus: null,
  trafficMessageStatus: null,
};

export function isPlausibleDelay(delaySec: number): boolean {
  return delaySec > PLAUSIBLE_DELAY_RANGE.minSec && delaySec < PLAUSIBLE_DELAY_RANGE.maxSec;
}

export function isFeedStale(
  { updatedAt, failedAt }: FeedStatus,
  now: Date,
  maxAgeMs: number,
): boolean {
  // An old failure belongs to a source that is no longer polled.
  const isFailing = failedAt !== null && now.getTime() - failedAt.getTime() <= maxAgeMs;
  return isFailing || now.getTime() - updatedAt.getTime() > maxAgeMs;
}
