import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { computeDistanceM } from '../../src/common/geo.js';
import type { Mode } from '../../src/modules/networks/network-registry.js';
import {
  getSampleStation,
  listSampleStations,
  type SampleLine,
  type SampleNetwork,
  type SampleStation,
} from './sample-network.js';

const MINUTES_PER_DAY = 24 * 60;
const SERVICE_ID = 'daily';
/** A fixed modification time keeps the zip's bytes identical between runs. */
const ZIP_ENTRY_TIME = '2020-01-01T12:00:00';

interface ModeService {
  routeType: number;
  agencyName: string;
  /** Per branch. */
  headwayMin: number;
  speedKmPerHour: number;
}

const SERVICE_BY_MODE: Record<Mode, ModeService> = {
  metro: { routeType: 1, agencyName: 'Métro', headwayMin: 5, speedKmPerHour: 26 },
  rer: { routeType: 2, agencyName: 'RER', headwayMin: 12, speedKmPerHour: 45 },
  transilien: { routeType: 2, agencyName: 'Transilien', headwayMin: 15, speedKmPerHour: 40 },
  tram: { routeType: 0, agencyName: 'Tram', headwayMin: 8, speedKmPerHour: 17 },
  bus: { routeType: 3, agencyName: 'Bus', headwayMin: 12, speedKmPerHour: 13 },
};

const CALENDAR = {
  service_id: SERVICE_ID,
  monday: 1,
  tuesday: 1,
  wednesday: 1,
  thursday: 1,
  friday: 1,
  saturday: 1,
  sunday: 1,
  start_date: '20200101',
  end_date: '20491231',
};

type GtfsRow = Record<string, string | number>;

/** One direction of one branch, repeated around the clock by `frequencies.txt`. */
interface SampleTrip {
  id: string;
  line: SampleLine;
  directionId: number;
  stations: SampleStation[];
  firstDepartureMin: number;
}

export function buildSampleGtfs(network: SampleNetwork): Buffer {
  const trips = listTrips(network);
  const tables: Record<string, GtfsRow[]> = {
    'agency.txt': Object.entries(SERVICE_BY_MODE).map(([mode, { agencyName }]) => ({
      agency_id: mode,
      agency_name: agencyName,
      agency_url: 'https://transit.example',
      agency_timezone: 'Europe/Paris',
    })),
    'calendar.txt': [CALENDAR],
    'stops.txt': listSampleStations(network).map(({ name, lat, lng }) => ({
      stop_id: name,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lng,
    })),
    'routes.txt': network.lines.map((line) => ({
      route_id: line.shortName,
      agency_id: line.mode,
      route_short_name: line.shortName,
      route_type: SERVICE_BY_MODE[line.mode].routeType,
      route_color: line.color,
    })),
    'trips.txt': trips.map((trip) => ({
      trip_id: trip.id,
      route_id: trip.line.shortName,
      service_id: SERVICE_ID,
      direction_id: trip.directionId,
    })),
    'stop_times.txt': trips.flatMap(listStopTimes),
    'frequencies.txt': trips.map((trip) => ({
      trip_id: trip.id,
      start_time: formatGtfsTime(trip.firstDepartureMin),
      end_time: formatGtfsTime(MINUTES_PER_DAY),
      headway_secs: SERVICE_BY_MODE[trip.line.mode].headwayMin * 60,
      exact_times: 1,
    })),
  };
  const files = Object.entries(tables).map(
    ([fileName, rows]) => [fileName, strToU8(Papa.unparse(rows))] as const,
  );
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0, mtime: ZIP_ENTRY_TIME }));
}

function listTrips(network: SampleNetwork): SampleTrip[] {
  return network.lines.flatMap((line, lineIndex) =>
    line.branches.flatMap((branch, branchIndex) => {
      const { headwayMin } = SERVICE_BY_MODE[line.mode];
      const branchOffsetMin = Math.floor((branchIndex * headwayMin) / line.branches.length);
      const stations = branch.map((call) => getSampleStation(network, call));
      return [stations, [...stations].reverse()].map((orderedStations, directionId) => ({
        id: `${line.shortName}-${branchIndex}-${directionId}`,
        line,
        directionId,
        stations: orderedStations,
        // Staggered, so that the lines of a shared terminus do not all leave in the same minute.
        firstDepartureMin: (lineIndex + branchOffsetMin) % headwayMin,
      }));
    }),
  );
}

function listStopTimes({ id, line, stations }: SampleTrip): GtfsRow[] {
  const speedMPerMin = (SERVICE_BY_MODE[line.mode].speedKmPerHour * 1000) / 60;
  let elapsedMin = 0;
  return stations.map((station, position) => {
    const previous = stations[position - 1] ?? station;
    elapsedMin += Math.ceil(computeDistanceM(previous, station) / speedMPerMin);
    return {
      trip_id: id,
      stop_id: station.name,
      stop_sequence: position + 1,
      arrival_time: formatGtfsTime(elapsedMin),
      departure_time: formatGtfsTime(elapsedMin),
    };
  });
}

function formatGtfsTime(totalMin: number): string {
  const parts = [Math.floor(totalMin / 60), totalMin % 60, 0];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
