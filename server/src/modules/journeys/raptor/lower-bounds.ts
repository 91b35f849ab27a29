import { buildGraph, EdgeList, getNodeCount, simplifyGraph, visitEdges } from './graph.js';
import type { Graph } from './graph.js';
import { UNREACHED_SEC, type Network, type Route, type Schedule } from './network.js';
import type { StopWalk } from './network.js';

const BUCKET_WIDTH_SEC = 60;

/**
 * Returns, by stop, a duration that no journey from that stop to the destination can beat: the
 * shortest path between stations, with the fastest trip of each hop and no waiting. Stations are
 * visited by buckets of duration (Dial's algorithm), and again whenever their bound improves.
 */
export function computeLowerBounds(network: Network, egressWalks: StopWalk[]): Int32Array {
  const { offsets, targets, weights } = network.stationPredecessors;
  const stationCount = getNodeCount(network.stationPredecessors);
  const boundsSec = new Int32Array(stationCount).fill(UNREACHED_SEC);
  const isVisited = new Uint8Array(stationCount);
  const buckets: number[][] = [];
  const relaxStation = (station: number, durationSec: number): void => {
    if (durationSec >= boundsSec[station]) {
      return;
    }
    boundsSec[station] = durationSec;
    isVisited[station] = 0;
    const bucketIndex = Math.floor(durationSec / BUCKET_WIDTH_SEC);
    while (buckets.length <= bucketIndex) {
      buckets.push([]);
    }
    buckets[bucketIndex].push(station);
  };

  for (const walk of egressWalks) {
    relaxStation(network.stopStations[walk.stop], walk.durationSec);
  }
  for (const bucket of buckets) {
    for (const station of bucket) {
      if (isVisited[station]) {
        continue;
      }
      isVisited[station] = 1;
      for (let edge = offsets[station]; edge < offsets[station + 1]; edge++) {
        relaxStation(targets[edge], boundsSec[station] + weights[edge]);
      }
    }
  }
  const stopBoundsSec = new Int32Array(network.stopStations.length);
  for (let stop = 0; stop < stopBoundsSec.length; stop++) {
    stopBoundsSec[stop] = boundsSec[network.stopStations[stop]];
  }
  return stopBoundsSec;
}

/** Links the stations that a hop or a footpath connects, by the shortest duration of any. */
export function buildStationGraph(
  schedule: Schedule,
  stationFootpaths: Graph,
  stopStations: Int32Array,
): Graph {
  const edges = new EdgeList();
  visitEdges(stationFootpaths, (from, to, durationSec) => edges.add(from, to, durationSec));
  for (const route of schedule.routes) {
    computeShortestHops(schedule, route).forEach((durationSec, position) => {
      const call = route.firstCall + position;
      const from = stopStations[schedule.callStops[call]];
      edges.add(from, stopStations[schedule.callStops[call + 1]], durationSec);
    });
  }
  return simplifyGraph(buildGraph(getNodeCount(stationFootpaths), edges));
}

function computeShortestHops(schedule: Schedule, route: Route): number[] {
  const { tripProfiles, arrivalOffsetsSec, departureOffsetsSec } = schedule;
  const hopsSec = new Array<number>(route.callCount - 1).fill(UNREACHED_SEC);
  const profiles = tripProfiles.subarray(route.firstTrip, route.firstTrip + route.tripCount);
  for (const profile of new Set(profiles)) {
    for (let position = 0; position < hopsSec.length; position++) {
      const call = profile + position;
      // Real-time data can put a departure before the arrival at the same call.
      const startSec = Math.max(departureOffsetsSec[call], arrivalOffsetsSec[call]);
      const hopSec = arrivalOffsetsSec[call + 1] - startSec;
      hopsSec[position] = Math.min(hopsSec[position], hopSec);
    }
  }
  return hopsSec;
}
