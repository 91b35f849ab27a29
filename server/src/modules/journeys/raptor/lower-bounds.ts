import FlatQueue from 'flatqueue';

import { buildGraph, EdgeList, getNodeCount, simplifyGraph, visitEdges } from './graph.js';
import type { Graph } from './graph.js';
import { UNREACHED_SEC, type Network, type Route, type Schedule } from './network.js';
import type { StopWalk } from './network.js';

/**
 * Returns, by stop, a duration that no journey from that stop to the destination can beat:
 * Dijkstra's algorithm over stations, with the fastest trip of each hop and no waiting.
 */
export function computeLowerBounds(network: Network, egressWalks: StopWalk[]): Int32Array {
  const { offsets, targets, weights } = network.stationPredecessors;
  const boundsSec = new Int32Array(getNodeCount(network.stationPredecessors)).fill(UNREACHED_SEC);
  const queue = new FlatQueue<number>();
  const relaxStation = (station: number, durationSec: number): void => {
    if (durationSec >= boundsSec[station]) return;
    boundsSec[station] = durationSec;
    queue.push(station, durationSec);
  };

  for (const walk of egressWalks) relaxStation(network.stopStations[walk.stop], walk.durationSec);
  for (let station = queue.pop(); station !== undefined; station = queue.pop()) {
    for (let edge = offsets[station]; edge < offsets[station + 1]; edge++) {
      relaxStation(targets[edge], boundsSec[station] + weights[edge]);
    }
  }
  return network.stopStations.map((station) => boundsSec[station]);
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
      const hopSec = arrivalOffsetsSec[call + 1] - departureOffsetsSec[call];
      hopsSec[position] = Math.min(hopsSec[position], hopSec);
    }
  }
  return hopsSec;
}
