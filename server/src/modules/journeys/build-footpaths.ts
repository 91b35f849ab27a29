import { secondsInMinute } from 'date-fns/constants';

import { computeDistanceM } from '../../common/geo.js';
import { forEachInTimeSlices, runInNextTimeSlice } from '../../common/time-slicing.js';
import { computeWalkMin } from '../../common/walking.js';
import { findNearbyPlatforms } from '../timetables/spatial-search.js';
import { type Timetable, TRANSFER_FORBIDDEN } from '../timetables/timetable.js';
import {
  buildGraph,
  EdgeList,
  type Graph,
  reverseGraph,
  simplifyGraph,
  visitEdges,
} from './raptor/graph.js';

const TRANSFER_RADIUS_M = 300;
/** Applies to every change of vehicle, at one platform too, whatever the feed says. */
const MIN_TRANSFER_SEC = 60;
/** Applies between two platforms when the feed gives no duration. */
const MIN_ESTIMATED_TRANSFER_SEC = 120;

/**
 * Feeds give transfers to the second but most calls to the minute, so a walk of 190 s does not rule
 * out a connection of 3 min. Being under 60 s, this changes nothing when all values are in minutes.
 */
const FEED_TRANSFER_TOLERANCE_SEC = 45;

export interface Footpaths {
  stopStations: Int32Array;
  forward: Graph;
  backward: Graph;
  betweenStations: Graph;
}

/** Links each platform to itself, to its station, to close platforms and as the feed says. */
export async function buildFootpaths(timetable: Timetable): Promise<Footpaths> {
  const { platforms, stations } = timetable;
  const stopStations = Int32Array.from(platforms, (platform) => platform.stationIndex);
  const feedTransfers = await runInNextTimeSlice(() => indexFeedTransfers(timetable));
  const edges = new EdgeList();
  await forEachInTimeSlices(platforms.keys(), (from) => {
    for (const [to, durationSec] of listTransfers(timetable, feedTransfers, from)) {
      edges.add(from, to, durationSec);
    }
  });

  const forward = await runInNextTimeSlice(() => buildGraph(platforms.length, edges));
  const backward = await runInNextTimeSlice(() => reverseGraph(forward));
  const betweenStations = await runInNextTimeSlice(() => {
    const stationEdges = new EdgeList();
    visitEdges(forward, (from, to, durationSec) =>
      stationEdges.add(stopStations[from], stopStations[to], durationSec),
    );
    return simplifyGraph(buildGraph(stations.length, stationEdges));
  });
  return { stopStations, forward, backward, betweenStations };
}

function indexFeedTransfers({ platforms, transfers }: Timetable): Graph {
  const edges = new EdgeList();
  transfers.fromPlatformIndexes.forEach((from, index) =>
    edges.add(from, transfers.toPlatformIndexes[index], transfers.durationsSec[index]),
  );
  return buildGraph(platforms.length, edges);
}

/** Returns the transfer duration by target platform. The feed overrides an estimate. */
function listTransfers(
  timetable: Timetable,
  feedTransfers: Graph,
  from: number,
): Map<number, number> {
  const platform = timetable.platforms[from];
  const neighbors = [
    ...timetable.stations[platform.stationIndex].platformIndexes,
    ...findNearbyPlatforms(timetable, platform, TRANSFER_RADIUS_M).map((match) => match.index),
  ];
  const durationsSec = new Map(
    neighbors.map((to) => [to, estimateTransferSec(timetable, from, to)]),
  );

  for (let edge = feedTransfers.offsets[from]; edge < feedTransfers.offsets[from + 1]; edge++) {
    const to = feedTransfers.targets[edge];
    const feedSec = feedTransfers.weights[edge];
    if (feedSec === TRANSFER_FORBIDDEN) {
      durationsSec.delete(to);
    } else if (feedSec >= 0) {
      durationsSec.set(to, applyTolerance(feedSec));
    } else {
      durationsSec.set(to, estimateTransferSec(timetable, from, to));
    }
  }
  return durationsSec;
}

function applyTolerance(feedSec: number): number {
  return Math.max(feedSec - FEED_TRANSFER_TOLERANCE_SEC, MIN_TRANSFER_SEC);
}

function estimateTransferSec({ platforms }: Timetable, from: number, to: number): number {
  if (from === to) {
    return MIN_TRANSFER_SEC;
  }
  const walkMin = computeWalkMin(computeDistanceM(platforms[from], platforms[to]));
  return Math.max(walkMin * secondsInMinute, MIN_ESTIMATED_TRANSFER_SEC);
}
