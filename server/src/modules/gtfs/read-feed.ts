import { appendToGroup } from '../../common/collections.js';
import { TRANSFER_DURATION_UNSPECIFIED, TRANSFER_FORBIDDEN } from '../timetables/timetable.js';
import type { Feed, FeedPattern, FeedSource, FeedStops, FeedTransfer } from './feed.js';
import type { GtfsArchive } from './gtfs-archive.js';
import { GtfsError } from './gtfs-error.js';
import { countSkipped, formatSkippedCounts } from './import-summary.js';
import { parseNumber, parsePosition } from './parse-fields.js';
import { PatternCollector } from './pattern-collector.js';
import { readCsv } from './read-csv.js';
import { readRoutes } from './read-routes.js';
import { readServices } from './read-services.js';
import { readStopTimes } from './read-stop-times.js';
import { readStops } from './read-stops.js';
import { readFrequencies, readTrips } from './read-trips.js';

const REQUIRED_FILES = ['stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];
const TRANSFER_CONDITION_COLUMNS = ['from_route_id', 'to_route_id', 'from_trip_id', 'to_trip_id'];
const TRANSFER_TYPE_FORBIDDEN = 3;
const MAX_TRANSFER_SEC = 86_400;

export async function readFeed(source: FeedSource): Promise<Feed> {
  assertRequiredFiles(source.archive);
  const stops = await readStops(source);
  const patterns = await readPatterns(source, stops);
  if (patterns.length === 0) {
    const causes = formatSkippedCounts(source.summary).join('; ') || 'trips.txt has no rows';
    throw new GtfsError(`${source.archive.name} has no trip that ever runs (${causes})`);
  }
  return {
    stops: stops.list,
    patterns,
    transfers: await readTransfers(source, stops),
    shapes: await readShapes(source, patterns),
  };
}

function assertRequiredFiles(archive: GtfsArchive): void {
  const missingFiles = REQUIRED_FILES.filter(
    (fileName) => archive.getFileSize(fileName) === undefined,
  );
  if (missingFiles.length > 0) {
    throw new GtfsError(`${archive.name} has no ${missingFiles.join(' and no ')}`);
  }
}

async function readPatterns(source: FeedSource, stops: FeedStops): Promise<FeedPattern[]> {
  const trips = await readTrips(source, await readRoutes(source), await readServices(source));
  const frequenciesByTripId = await readFrequencies(source);
  const collector = new PatternCollector();
  await readStopTimes(source, trips, stops, (trip, calls) => {
    collector.addTrip(trip, calls, frequenciesByTripId.get(trip.gtfsId));
  });
  return collector.listPatterns();
}

async function readTransfers(source: FeedSource, stops: FeedStops): Promise<FeedTransfer[]> {
  const transfers: FeedTransfer[] = [];
  await readCsv(source, 'transfers.txt', ['transfer_type'], (get) => {
    if (TRANSFER_CONDITION_COLUMNS.some((column) => get(column) !== '')) {
      return countSkipped(source.summary, 'conditionalTransfer');
    }
    const from = stops.byId.get(get('from_stop_id'));
    const to = stops.byId.get(get('to_stop_id'));
    if (!from || !to) {
      return countSkipped(source.summary, 'transferWithUnknownStop');
    }
    const durationSec = getTransferDurationSec(
      Number(get('transfer_type')),
      parseNumber(get('min_transfer_time')),
    );
    transfers.push({ from, to, durationSec });
  });
  return transfers;
}

function getTransferDurationSec(transferType: number, minTransferSec: number): number {
  if (transferType === TRANSFER_TYPE_FORBIDDEN) {
    return TRANSFER_FORBIDDEN;
  }
  const isSpecified = minTransferSec >= 0 && minTransferSec <= MAX_TRANSFER_SEC;
  return isSpecified ? Math.ceil(minTransferSec) : TRANSFER_DURATION_UNSPECIFIED;
}

/** Keeps only the shapes that the map draws: those of rail and tram patterns. */
async function readShapes(source: FeedSource, patterns: FeedPattern[]): Promise<Feed['shapes']> {
  const drawnPatterns = patterns.filter(({ route, shapeId }) => route.mode !== 'bus' && shapeId);
  if (drawnPatterns.length === 0) {
    return new Map();
  }

  const shapeIds = new Set(drawnPatterns.map((pattern) => pattern.shapeId));
  const pointsByShapeId = new Map<string, { lat: number; lng: number; sequence: number }[]>();
  const columns = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];
  await readCsv(source, 'shapes.txt', columns, (get) => {
    if (!shapeIds.has(get('shape_id'))) {
      return;
    }
    const position = parsePosition(get('shape_pt_lat'), get('shape_pt_lon'));
    const sequence = Number(get('shape_pt_sequence'));
    if (position) {
      appendToGroup(pointsByShapeId, get('shape_id'), { ...position, sequence });
    }
  });

  const shapes: Feed['shapes'] = new Map();
  for (const pattern of drawnPatterns) {
    const points = pointsByShapeId.get(pattern.shapeId) ?? [];
    if (points.length < 2) {
      continue;
    }
    points.sort((first, second) => first.sequence - second.sequence);
    shapes.set(
      pattern,
      points.map(({ lng, lat }) => [lng, lat]),
    );
  }
  return shapes;
}
