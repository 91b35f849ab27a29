import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import type { CoreContext } from '../../src/context.js';
import { buildTimetable } from '../../src/modules/gtfs/build-timetable.js';
import { importGtfs } from '../../src/modules/gtfs/import-gtfs.js';
import {
  type Mode,
  type NetworkId,
  NETWORKS,
} from '../../src/modules/networks/network-registry.js';
import { indexTimetable } from '../../src/modules/timetables/index-timetable.js';

const ROUTE_TYPES = { tram: 0, metro: 1, rer: 2, transilien: 2, bus: 3 };
/** About 1 km. */
const STOP_SPACING_DEG = 0.009;
const CALL_PATTERN = /^(.+) ([\d:]+)(?:-([\d:]+))?(?: \((no pickup|no drop-off)\))?$/;
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

export interface TestTrip {
  /** `'Perrache 08:00, Bellecour 08:02-08:03 (no pickup), Foch 08:06:30'` */
  calls: string;
  /** Defaults to `<route id>-<number from 1>`. */
  id?: string;
  headsign?: string;
  /** `YYYY-MM-DD`. Defaults to every day. */
  dates?: string[];
}

export interface TestLine {
  shortName: string;
  /** Defaults to metro. `rer` and `transilien` need the network `ile-de-france`. */
  mode?: Mode;
  /** The `route_id`. Defaults to `shortName`. */
  id?: string;
  color?: string;
  trips: (string | TestTrip)[];
}

/** The key of a stop is its `stop_id`, and its name unless `name` is given. */
type TestStop = [number, number] | { lat: number; lng: number; name?: string; code?: string };

export interface TestFeed {
  networkId?: NetworkId;
  isDemo?: boolean;
  /** Unlisted stops lie 1 km apart, northwards from the network's centre, in order of appearance. */
  stops?: Record<string, TestStop>;
  lines: TestLine[];
  /** `[from stop, to stop, min_transfer_time]` */
  transfers?: [string, string, number][];
  /** Files to add or replace; null removes one. */
  files?: Record<string, string | null>;
}

function parseCalls(tripId: string, calls: string) {
  const addSeconds = (time: string) => (time.split(':').length === 2 ? `${time}:00` : time);
  return calls.split(', ').map((call, position) => {
    const match = CALL_PATTERN.exec(call);
    if (!match) {
      throw new Error(`call is "${call}"; expected "<stop> <HH:MM>"`);
    }
    const [, stopId, arrival, departure = arrival, restriction] = match;
    return {
      trip_id: tripId,
      stop_id: stopId,
      stop_sequence: position + 1,
      arrival_time: addSeconds(arrival),
      departure_time: addSeconds(departure),
      pickup_type: Number(restriction === 'no pickup'),
      drop_off_type: Number(restriction === 'no drop-off'),
    };
  });
}

function listStopRows({ networkId = 'lyon', stops = {} }: TestFeed, calledStopIds: string[]) {
  const { center } = NETWORKS[networkId];
  return [...new Set([...calledStopIds, ...Object.keys(stops)])].map((stopId, index) => {
    const stop = stops[stopId] ?? [center.lat + index * STOP_SPACING_DEG, center.lng];
    const { lat, lng, name, code } = Array.isArray(stop) ? { lat: stop[0], lng: stop[1] } : stop;
    return {
      stop_id: stopId,
      stop_name: name ?? stopId,
      stop_lat: lat,
      stop_lon: lng,
      platform_code: code,
    };
  });
}

export function buildGtfsFiles(feed: TestFeed): Record<string, string> {
  const trips = feed.lines.flatMap(({ shortName, id: routeId = shortName, trips }) =>
    trips.map((trip, index) => ({
      routeId,
      id: `${routeId}-${index + 1}`,
      ...(typeof trip === 'string' ? { calls: trip } : trip),
    })),
  );
  const stopTimes = trips.flatMap((trip) => parseCalls(trip.id, trip.calls));
  const tables = {
    'agency.txt': ['Operator', 'RER'].map((name) => ({
      agency_id: name,
      agency_name: name,
      agency_timezone: 'Europe/Paris',
    })),
    'stops.txt': listStopRows(
      feed,
      stopTimes.map((row) => row.stop_id),
    ),
    'routes.txt': feed.lines.map(({ shortName, id = shortName, mode = 'metro', color }) => ({
      route_id: id,
      agency_id: mode === 'rer' ? 'RER' : 'Operator',
      route_short_name: shortName,
      route_type: ROUTE_TYPES[mode],
      route_color: color,
    })),
    'trips.txt': trips.map((trip) => ({
      route_id: trip.routeId,
      service_id: trip.dates ? trip.id : 'daily',
      trip_id: trip.id,
      trip_headsign: trip.headsign,
    })),
    'stop_times.txt': stopTimes,
    'calendar.txt': [
      {
        service_id: 'daily',
        ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
        start_date: '20200101',
        end_date: '20991231',
      },
    ],
    'calendar_dates.txt': trips.flatMap(({ id, dates = [] }) =>
      dates.map((date) => ({ service_id: id, date: date.replaceAll('-', ''), exception_type: 1 })),
    ),
    'transfers.txt': (feed.transfers ?? []).map(([from, to, durationSec]) => ({
      from_stop_id: from,
      to_stop_id: to,
      transfer_type: 2,
      min_transfer_time: durationSec,
    })),
  };
  const generatedFiles = Object.entries(tables)
    .filter(([, rows]) => rows.length > 0)
    .map(([fileName, rows]) => [fileName, Papa.unparse<object>(rows, { newline: '\n' })]);
  const files = { ...Object.fromEntries(generatedFiles), ...feed.files };
  return Object.fromEntries(Object.entries<string>(files).filter(([, text]) => text !== null));
}

export function zipFiles(files: Record<string, string>): Buffer {
  const entries = Object.entries(files).map(([fileName, text]) => [fileName, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

export function buildImportOptions(feed: TestFeed) {
  const { networkId = 'lyon', isDemo = false } = feed;
  return { networkId, isDemo, zips: [zipFiles(buildGtfsFiles(feed))] };
}

/** Runs the importer without a database. */
export async function buildTestTimetable(feed: TestFeed) {
  const { data } = await buildTimetable(buildImportOptions(feed));
  return indexTimetable(data, 'test', new Date(0));
}

/** Imports the feed and loads it, as a running instance would. */
export async function importTestFeed(context: CoreContext, feed: TestFeed) {
  const options = buildImportOptions(feed);
  await importGtfs(context.db, options, context.clock.getNow());
  await context.timetables.refresh();
  return context.timetables.get(options.networkId);
}
