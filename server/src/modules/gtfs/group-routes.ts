import { groupBy } from '../../common/collections.js';
import { MODES } from '../networks/network-registry.js';
import { clusterItems, countShared } from './cluster.js';
import type { FeedPattern, FeedRoute, FeedStop } from './feed.js';

const nameCollator = new Intl.Collator('fr', { numeric: true, sensitivity: 'base' });

interface RouteCoverage {
  route: FeedRoute;
  patterns: FeedPattern[];
  stationIndexes: Set<number>;
}

/** Returns the patterns of each line, most used first. The lines come in display order. */
export function groupPatternsByLine(
  allPatterns: FeedPattern[],
  getStationIndex: (stop: FeedStop) => number,
): FeedPattern[][] {
  const coverages = [...groupBy(allPatterns, (pattern) => pattern.route)].map(
    ([route, patterns]) => {
      const stops = patterns.flatMap(({ calls }) => calls.map((call) => call.stop));
      return { route, patterns, stationIndexes: new Set(stops.map(getStationIndex)) };
    },
  );
  const namesakeGroups = groupBy(coverages, ({ route }) =>
    JSON.stringify([route.agencyName, route.mode, route.shortName]),
  );
  return [...namesakeGroups.values()]
    .flatMap((namesakes) => clusterItems(namesakes, sharesMostStations))
    .map((cluster) =>
      cluster
        .flatMap((coverage) => coverage.patterns)
        .sort((first, second) => second.trips.length - first.trips.length),
    )
    .sort(([first], [second]) => compareRoutes(first.route, second.route));
}

function sharesMostStations(first: RouteCoverage, second: RouteCoverage): boolean {
  const smallerCount = Math.min(first.stationIndexes.size, second.stationIndexes.size);
  return countShared(first.stationIndexes, second.stationIndexes) > smallerCount / 2;
}

function compareRoutes(first: FeedRoute, second: FeedRoute): number {
  return (
    MODES.indexOf(first.mode) - MODES.indexOf(second.mode) ||
    nameCollator.compare(first.shortName, second.shortName) ||
    nameCollator.compare(first.gtfsId, second.gtfsId)
  );
}
