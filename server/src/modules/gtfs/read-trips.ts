import { appendToGroup } from '../../common/collections.js';
import type { Service } from '../timetables/timetable.js';
import type { FeedRoute, FeedSource, FeedTrip } from './feed.js';
import { countSkipped } from './import-summary.js';
import { parseNumber, parseTimeSec } from './parse-fields.js';
import { readCsv } from './read-csv.js';
import { NO_ROW } from './stop-time-buffer.js';

export interface Frequency {
  startSec: number;
  endSec: number;
  headwaySec: number;
}

/** Maps each trip id to its trip, or to null if the trip was skipped. */
export async function readTrips(
  source: FeedSource,
  routes: Map<string, FeedRoute>,
  services: Map<string, Service>,
): Promise<Map<string, FeedTrip | null>> {
  const trips = new Map<string, FeedTrip | null>();
  const internString = createStringPool();
  await readCsv(source, 'trips.txt', ['route_id', 'service_id', 'trip_id'], (get) => {
    const gtfsId = copyString(get('trip_id'));
    if (trips.has(gtfsId)) {
      return countSkipped(source.summary, 'tripWithRepeatedId');
    }
    const route = routes.get(get('route_id'));
    const service = services.get(get('service_id'));
    if (!route || !service) {
      trips.set(gtfsId, null);
      return countSkipped(source.summary, route ? 'tripWithoutService' : 'tripWithUnknownRoute');
    }
    trips.set(gtfsId, {
      gtfsId,
      route,
      service,
      directionId: Number(get('direction_id')) === 1 ? 1 : 0,
      headsign: internString(get('trip_headsign')),
      shapeId: internString(get('shape_id')),
      lastRowIndex: NO_ROW,
    });
  });
  return trips;
}

/** V8 keeps a field as a slice of its CSV chunk, so holding fields would retain the whole file. */
function copyString(text: string): string {
  return Buffer.from(text).toString();
}

function createStringPool(): (text: string) => string {
  const copies = new Map<string, string>();
  return (text) => {
    const copy = copies.get(text) ?? copyString(text);
    copies.set(copy, copy);
    return copy;
  };
}

export async function readFrequencies(source: FeedSource): Promise<Map<string, Frequency[]>> {
  const frequenciesByTripId = new Map<string, Frequency[]>();
  const columns = ['trip_id', 'start_time', 'end_time', 'headway_secs'];
  await readCsv(source, 'frequencies.txt', columns, (get) => {
    const startSec = parseTimeSec(get('start_time'));
    const endSec = parseTimeSec(get('end_time'));
    const headwaySec = parseNumber(get('headway_secs'));
    if (startSec <= endSec && Number.isInteger(headwaySec) && headwaySec > 0) {
      appendToGroup(frequenciesByTripId, get('trip_id'), { startSec, endSec, headwaySec });
      return;
    }
    countSkipped(source.summary, 'invalidFrequency');
    // The trip's stop times are a template: with no valid frequency it has no departure.
    frequenciesByTripId.set(get('trip_id'), frequenciesByTripId.get(get('trip_id')) ?? []);
  });
  return frequenciesByTripId;
}
