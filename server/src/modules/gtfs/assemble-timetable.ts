import { groupBy } from '../../common/collections.js';
import { listLineBranches } from '../lines/line-branches.js';
import { buildLinePaths } from '../lines/line-paths.js';
import { buildTrainTracks } from '../lines/train-tracks.js';
import type { NetworkId } from '../networks/network-registry.js';
import { listLineStationIndexes } from '../timetables/timetable-queries.js';
import type { Line, Pattern, TimetableData } from '../timetables/timetable.js';
import { buildStations, type StationTables } from './build-stations.js';
import { buildTransfers } from './build-transfers.js';
import type { Feed, FeedPattern, FeedStop } from './feed.js';
import { groupPatternsByLine } from './group-routes.js';
import type { ImportSummary } from './import-summary.js';
import { getLineNameKey } from './match-editions.js';
import { getDurationSec, packTrips } from './pack-trips.js';

/** Merges the zips of one import. The ids of stations and lines are left to `assignEntityIds`. */
export function assembleTimetable(
  { networkId, isDemo }: { networkId: NetworkId; isDemo: boolean },
  feeds: Feed[],
  summary: ImportSummary,
): TimetableData {
  const tables = buildStations(feeds);
  const patternsByLine = groupPatternsByLine(
    feeds.flatMap((feed) => feed.patterns),
    (stop) => getStationIndex(tables, stop),
  );
  const feedPatterns = patternsByLine.flat();
  const feedTransfers = feeds.flatMap((feed) => feed.transfers);
  const data: TimetableData = {
    networkId,
    isDemo,
    stations: tables.stations,
    platforms: tables.platforms,
    ...buildLinesAndPatterns(patternsByLine, tables),
    ...packTrips(feedPatterns),
    transfers: buildTransfers(feedTransfers, tables, summary),
    retiredStations: [],
    retiredLines: [],
  };

  const shapes = new Map(feeds.flatMap((feed) => [...feed.shapes]));
  data.lines.forEach((line, lineIndex) => {
    for (const stationIndex of listLineStationIndexes(data, line)) {
      data.stations[stationIndex].lineIndexes.push(lineIndex);
    }
  });
  // After the loop above: the tracks depend on each station's lineIndexes.
  const trainTracks = buildTrainTracks(data);
  data.lines.forEach((line) => {
    const [mainBranch] = listLineBranches(data, line);
    const endIndexes = [mainBranch[0], mainBranch[mainBranch.length - 1]];
    line.termini = endIndexes.map((stationIndex) => data.stations[stationIndex].name);
    if (line.mode !== 'bus') {
      line.paths = buildLinePaths(data, line, trainTracks, (index) =>
        shapes.get(feedPatterns[index]),
      );
    }
  });
  for (const namesakes of groupBy(data.lines, getLineNameKey).values()) {
    for (const line of namesakes) {
      line.hasNamesake = namesakes.length > 1;
    }
  }
  return data;
}

function getPlatformIndex({ platformIndexesByStop }: StationTables, stop: FeedStop): number {
  const platformIndexes = platformIndexesByStop.get(stop);
  if (!platformIndexes) {
    throw new Error(`stop_id ${stop.gtfsId} has calls and no platform`);
  }
  return platformIndexes[0];
}

function getStationIndex(tables: StationTables, stop: FeedStop): number {
  return tables.platforms[getPlatformIndex(tables, stop)].stationIndex;
}

function buildLinesAndPatterns(
  patternsByLine: FeedPattern[][],
  tables: StationTables,
): Pick<TimetableData, 'lines' | 'patterns'> {
  const patterns: Pattern[] = [];
  let firstTripIndex = 0;
  const lines = patternsByLine.map((feedPatterns, lineIndex) => {
    const line = buildLine(feedPatterns, patterns.length);
    for (const feedPattern of feedPatterns) {
      patterns.push(buildPattern(feedPattern, tables, lineIndex, firstTripIndex));
      firstTripIndex += feedPattern.trips.length;
    }
    return line;
  });
  return { lines, patterns };
}

function buildLine(feedPatterns: FeedPattern[], firstPatternIndex: number): Line {
  const { shortName, longName, mode, color, textColor } = feedPatterns[0].route;
  return {
    id: '',
    formerIds: [],
    shortName,
    longName,
    mode,
    color,
    textColor,
    termini: [],
    hasNamesake: false,
    gtfsRouteIds: [...new Set(feedPatterns.map((pattern) => pattern.route.gtfsId))],
    patternIndexes: feedPatterns.map((_, index) => firstPatternIndex + index),
    paths: [],
  };
}

function buildPattern(
  { calls, trips, direction, directionId, missionCode }: FeedPattern,
  tables: StationTables,
  lineIndex: number,
  firstTripIndex: number,
): Pattern {
  const lastStation = tables.stations[getStationIndex(tables, calls[calls.length - 1].stop)];
  return {
    lineIndex,
    directionId,
    direction: direction ?? lastStation.name,
    missionCode,
    platformIndexes: Int32Array.from(calls, (call) => getPlatformIndex(tables, call.stop)),
    canBoard: Uint8Array.from(calls, (call) => Number(call.canBoard)),
    canAlight: Uint8Array.from(calls, (call) => Number(call.canAlight)),
    firstTripIndex,
    tripCount: trips.length,
    maxDurationSec: trips.reduce((max, trip) => Math.max(max, getDurationSec(trip.profile)), 0),
  };
}
