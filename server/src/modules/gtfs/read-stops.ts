import { isWithinBounds } from '../../common/geo.js';
import { cleanName } from '../../common/names.js';
import type { FeedSource, FeedStop, FeedStops } from './feed.js';
import { GtfsError } from './gtfs-error.js';
import { countSkipped } from './import-summary.js';
import { parsePosition } from './parse-fields.js';
import { readCsv } from './read-csv.js';

const LOCATION_TYPE_STATION = 1;

export async function readStops(source: FeedSource): Promise<FeedStops> {
  const stops: FeedStops = { list: [], byId: new Map() };
  const parentIds = new Map<FeedStop, string>();

  await readCsv(source, 'stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (get) => {
    const locationType = Number(get('location_type'));
    // Entrances, generic nodes and boarding areas are never called at.
    if (locationType > LOCATION_TYPE_STATION) {
      return;
    }
    const position = parsePosition(get('stop_lat'), get('stop_lon'));
    if (!position) {
      return countSkipped(source.summary, 'stopWithoutPosition');
    }
    const stop: FeedStop = {
      gtfsId: get('stop_id'),
      name: cleanName(get('stop_name') || get('stop_id')),
      ...position,
      code: get('platform_code') || null,
      parent: undefined,
      isStation: locationType === LOCATION_TYPE_STATION,
      index: stops.list.length,
    };
    stops.list.push(stop);
    parentIds.set(stop, get('parent_station'));
  });

  // Some feeds give a station the id of one of its platforms; stop times mean the platform.
  const stationsById = new Map<string, FeedStop>();
  for (const stop of stops.list) {
    if (stop.isStation) {
      stationsById.set(stop.gtfsId, stop);
    }
    if (!stop.isStation || !stops.byId.has(stop.gtfsId)) {
      stops.byId.set(stop.gtfsId, stop);
    }
  }
  for (const [stop, parentId] of parentIds) {
    stop.parent = stop.isStation ? stop : stationsById.get(parentId);
  }

  assertInsideNetwork(stops.list, source);
  return stops;
}

function assertInsideNetwork(stops: FeedStop[], { archive, network }: FeedSource): void {
  if (stops.length === 0) {
    throw new GtfsError(`stops.txt in ${archive.name} has no stop with a valid position`);
  }
  const outsideCount = stops.filter((stop) => !isWithinBounds(stop, network.bounds)).length;
  if (outsideCount > stops.length / 2) {
    throw new GtfsError(
      `${outsideCount} of the ${stops.length} stops in ${archive.name} lie outside the network ${network.id}`,
    );
  }
}
