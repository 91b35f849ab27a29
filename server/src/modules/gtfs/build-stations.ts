import { groupBy } from '../../common/collections.js';
import { computeDistanceM } from '../../common/geo.js';
import { toSlug } from '../../common/names.js';
import type { Platform, Station } from '../timetables/timetable.js';
import { clusterItems } from './cluster.js';
import type { Feed, FeedStop } from './feed.js';

const MAX_NAMESAKE_DISTANCE_M = 300;
const COORDINATE_DECIMAL_COUNT = 6;

/** A parent station with its platforms, or a platform that has no parent. */
interface StopGroup {
  feed: Feed;
  root: FeedStop;
  platforms: FeedStop[];
}

export interface StationTables {
  stations: Station[];
  platforms: Platform[];
  /** A parent station maps to all of its platforms. */
  platformIndexesByStop: Map<FeedStop, number[]>;
}

/** Builds the stations at which some trip calls. Their ids and lines are filled in later. */
export function buildStations(feeds: Feed[]): StationTables {
  const servedStops = new Set(
    feeds.flatMap((feed) => feed.patterns.flatMap(({ calls }) => calls.map((call) => call.stop))),
  );
  const groups = feeds.flatMap((feed) => listStopGroups(feed, servedStops));
  const clusters = [...groupBy(groups, (group) => toSlug(group.root.name)).values()]
    .flatMap((namesakes) => clusterItems(namesakes, isSameStation))
    .filter((cluster) =>
      cluster.some((group) => group.platforms.some((stop) => servedStops.has(stop))),
    );

  const tables: StationTables = { stations: [], platforms: [], platformIndexesByStop: new Map() };
  for (const cluster of clusters) {
    appendStation(tables, cluster);
  }
  return tables;
}

function listStopGroups(feed: Feed, servedStops: Set<FeedStop>): StopGroup[] {
  const allPlatforms = feed.stops.filter((stop) => !stop.isStation || servedStops.has(stop));
  const platformsByRoot = groupBy(allPlatforms, (stop) => stop.parent ?? stop);
  return [...platformsByRoot].map(([root, platforms]) => ({ feed, root, platforms }));
}

/** Compares two groups of the same name. A zip that declares two parent stations means two. */
function isSameStation(first: StopGroup, second: StopGroup): boolean {
  if (first.feed === second.feed && first.root.isStation && second.root.isStation) {
    return false;
  }
  return computeDistanceM(first.root, second.root) <= MAX_NAMESAKE_DISTANCE_M;
}

function appendStation(tables: StationTables, cluster: StopGroup[]): void {
  const stationIndex = tables.stations.length;
  const platformIndexes: number[] = [];
  const roots = cluster.map((group) => group.root);
  const parents = roots.filter((root) => root.isStation);
  for (const parent of parents) {
    tables.platformIndexesByStop.set(parent, platformIndexes);
  }

  for (const stop of cluster.flatMap((group) => group.platforms)) {
    const { gtfsId, lat, lng, code } = stop;
    platformIndexes.push(tables.platforms.length);
    tables.platformIndexesByStop.set(stop, [tables.platforms.length]);
    tables.platforms.push({ gtfsId, stationIndex, lat, lng, code });
  }

  const referenceStops = parents.length > 0 ? parents : roots;
  tables.stations.push({
    id: '',
    formerIds: [],
    name: referenceStops[0].name,
    lat: computeMeanCoordinate(referenceStops.map((stop) => stop.lat)),
    lng: computeMeanCoordinate(referenceStops.map((stop) => stop.lng)),
    gtfsIds: [...new Set(parents.map((parent) => parent.gtfsId))],
    platformIndexes,
    lineIndexes: [],
  });
}

function computeMeanCoordinate(coordinates: number[]): number {
  const mean = coordinates.reduce((sum, coordinate) => sum + coordinate, 0) / coordinates.length;
  return Number(mean.toFixed(COORDINATE_DECIMAL_COUNT));
}
