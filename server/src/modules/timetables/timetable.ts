import type KDBush from 'kdbush';

import type { Mode, NetworkId } from '../networks/network-registry.js';

/** A group of platforms under one name; the API calls it a Stop. */
export interface Station {
  id: string;
  /** Ids from earlier feed editions whose stations were merged into this one. */
  formerIds: string[];
  name: string;
  lat: number;
  lng: number;
  /** The `stop_id` of each GTFS parent station. */
  gtfsIds: string[];
  platformIndexes: number[];
  /** Ascending, which is display order. */
  lineIndexes: number[];
}

/** A GTFS stop at which vehicles call. */
export interface Platform {
  gtfsId: string;
  stationIndex: number;
  lat: number;
  lng: number;
  /** The GTFS `platform_code`. */
  code: string | null;
}

export interface Line {
  id: string;
  /** Ids from earlier feed editions whose lines were merged into this one. */
  formerIds: string[];
  shortName: string;
  longName: string;
  mode: Mode;
  /** `#RRGGBB`. `textColor` has a contrast of at least 4.5 on it. */
  color: string;
  textColor: string;
  /** The names of the end stations of the main pattern. */
  termini: string[];
  /** Whether another line of the network has the same mode and short name. */
  hasNamesake: boolean;
  gtfsRouteIds: string[];
  /** The most used pattern first. */
  patternIndexes: number[];
  /** Simplified map geometry as `[lng, lat]` points. Empty for buses. */
  paths: [number, number][][];
}

/** The trips of one line that make the same calls. Its typed arrays are indexed by call position. */
export interface Pattern {
  lineIndex: number;
  directionId: number;
  /** The destination shown to riders. */
  direction: string;
  missionCode: string | null;
  platformIndexes: Int32Array;
  /** 0 at the last call and where `pickup_type` is 1. */
  canBoard: Uint8Array;
  /** 0 at the first call and where `drop_off_type` is 1. */
  canAlight: Uint8Array;
  /** The trips are contiguous in `Trips` and sorted by start time. One may overtake another. */
  firstTripIndex: number;
  tripCount: number;
  /** The largest time offset in the profiles of the pattern's trips. */
  maxDurationSec: number;
}

/** Parallel arrays indexed by trip index. */
export interface Trips {
  /** The trips expanded from one row of `frequencies.txt` share their id. */
  gtfsIds: string[];
  patternIndexes: Int32Array;
  serviceIndexes: Int32Array;
  /** The first departure, in seconds from the start of the service day. It can exceed 24 h. */
  startTimesSec: Int32Array;
  /** The index in `Profiles` of the trip's first call. */
  profileOffsets: Int32Array;
}

/** Times relative to a trip's start, shared by trips. Indexed by profile offset + call position. */
interface Profiles {
  arrivalOffsetsSec: Int32Array;
  departureOffsetsSec: Int32Array;
  stopSequences: Int32Array;
}

/** A set of service days. A service day is a calendar date, counted in days from 1970-01-01. */
export interface Service {
  /** Bit 0 is Sunday. Applies from `startDay` to `endDay` inclusive. */
  weekdayMask: number;
  startDay: number;
  endDay: number;
  addedDays: number[];
  removedDays: number[];
}

export const TRANSFER_DURATION_UNSPECIFIED = -1;
export const TRANSFER_FORBIDDEN = -2;

/** The feed's transfers between platforms, as parallel arrays sorted by origin. */
export interface Transfers {
  fromPlatformIndexes: Int32Array;
  toPlatformIndexes: Int32Array;
  /** `min_transfer_time`, `TRANSFER_DURATION_UNSPECIFIED` or `TRANSFER_FORBIDDEN`. */
  durationsSec: Int32Array;
}

/** The part of a timetable that an import produces and the database stores. */
export interface TimetableData {
  networkId: NetworkId;
  isDemo: boolean;
  stations: Station[];
  platforms: Platform[];
  /** In display order: by mode, then by short name. */
  lines: Line[];
  patterns: Pattern[];
  trips: Trips;
  profiles: Profiles;
  services: Service[];
  firstServiceDay: number;
  lastServiceDay: number;
  /** The latest time of any call, in seconds from the start of its service day. */
  maxTimeSec: number;
  transfers: Transfers;
  /** Stations and lines of earlier editions, kept without platforms or patterns so that ids resolve. */
  retiredStations: Station[];
  retiredLines: Line[];
}

/** The calls at platform `p` are the entries from `offsets[p]` to `offsets[p + 1]` exclusive. */
export interface PlatformCalls {
  offsets: Int32Array;
  patternIndexes: Int32Array;
  positions: Int32Array;
}

/** An immutable timetable with its indexes. Each import yields a new object. */
export interface Timetable extends TimetableData {
  version: string;
  importedAt: Date;
  platformCalls: PlatformCalls;
  /** Both maps include former ids and exclude retired entities. */
  stationIndexById: Map<string, number>;
  lineIndexById: Map<string, number>;
  /** GTFS ids map to lists, since the zips of one import may reuse an id. */
  tripIndexesByGtfsId: Map<string, number[]>;
  lineIndexesByGtfsId: Map<string, number[]>;
  /** A parent station's id maps to all of its platforms. */
  platformIndexesByGtfsId: Map<string, number[]>;
  stationSpatialIndex: KDBush;
  platformSpatialIndex: KDBush;
}
