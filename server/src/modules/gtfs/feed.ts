import type { Mode, Network } from '../networks/network-registry.js';
import type { Service } from '../timetables/timetable.js';
import type { CsvSource } from './read-csv.js';

/** What the readers of one zip share. GTFS ids are scoped to their zip. */
export interface FeedSource extends CsvSource {
  network: Network;
}

export interface FeedStop {
  gtfsId: string;
  name: string;
  lat: number;
  lng: number;
  code: string | null;
  parent: FeedStop | undefined;
  isStation: boolean;
  /** The index in `FeedStops.list`. */
  index: number;
}

export interface FeedStops {
  list: FeedStop[];
  byId: Map<string, FeedStop>;
}

export interface FeedRoute {
  gtfsId: string;
  agencyName: string;
  shortName: string;
  longName: string;
  mode: Mode;
  color: string;
  textColor: string;
}

export interface FeedTrip {
  gtfsId: string;
  route: FeedRoute;
  service: Service;
  directionId: number;
  headsign: string;
  shapeId: string;
  /** The end of the trip's list in the `StopTimeBuffer`. */
  lastRowIndex: number;
}

export interface FeedCall {
  stop: FeedStop;
  stopSequence: number;
  arrivalSec: number;
  departureSec: number;
  canBoard: boolean;
  canAlight: boolean;
}

/** Times relative to a trip's first departure, by call position. */
export interface FeedProfile {
  arrivalOffsetsSec: Int32Array;
  departureOffsetsSec: Int32Array;
  stopSequences: Int32Array;
}

export interface FeedPattern {
  route: FeedRoute;
  directionId: number;
  /** Null when the last stop's name applies. */
  direction: string | null;
  missionCode: string | null;
  shapeId: string;
  calls: FeedCall[];
  trips: { gtfsId: string; service: Service; startTimeSec: number; profile: FeedProfile }[];
}

export interface FeedTransfer {
  from: FeedStop;
  to: FeedStop;
  durationSec: number;
}

/** The usable content of one zip. */
export interface Feed {
  stops: FeedStop[];
  patterns: FeedPattern[];
  transfers: FeedTransfer[];
  shapes: Map<FeedPattern, [number, number][]>;
}
