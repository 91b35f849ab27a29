// A search too simple to be wrong, over the description of a feed. It shares no code with the router.
import { computeDistanceM, type Point } from '../../src/common/geo.js';
import { computeWalkMin } from '../../src/common/walking.js';

const MAX_RIDE_COUNT = 6;

/** Times are minutes from the start of the test date, delays included. */
export interface ReferenceCall {
  stop: number;
  arrivalMin: number;
  departureMin: number;
  canBoard: boolean;
  canAlight: boolean;
}

export interface ReferenceNetwork {
  stops: Point[];
  runs: { lineName: string; calls: ReferenceCall[] }[];
  feedTransfers: { from: number; to: number; durationMin: number }[];
}

export function computeAccessMin(point: Point, stop: Point) {
  const distanceM = computeDistanceM(point, stop);
  return distanceM <= 1000 ? computeWalkMin(distanceM) : Infinity;
}

export function computeTransferMin(network: ReferenceNetwork, from: number, to: number) {
  const feedTransfer = network.feedTransfers.find((row) => row.from === from && row.to === to);
  if (feedTransfer) {
    return Math.max(feedTransfer.durationMin, 1);
  }
  if (from === to) {
    return 1;
  }
  const distanceM = computeDistanceM(network.stops[from], network.stops[to]);
  return distanceM <= 300 ? Math.max(computeWalkMin(distanceM), 2) : Infinity;
}

/** Tries every pair of calls of every trip, once for each ride. */
export function findEarliestArrivalMin(
  network: ReferenceNetwork,
  origin: Point,
  destination: Point,
  startMin: number,
) {
  const { stops, runs } = network;
  const arrivalsMin = stops.map(() => Infinity);
  let readyTimesMin = stops.map((stop) => startMin + computeAccessMin(origin, stop));
  for (let rideCount = 1; rideCount <= MAX_RIDE_COUNT; rideCount++) {
    for (const { calls } of runs) {
      const boardPosition = calls.findIndex(
        (call) => call.canBoard && call.departureMin >= readyTimesMin[call.stop],
      );
      const laterCalls = boardPosition < 0 ? [] : calls.slice(boardPosition + 1);
      for (const call of laterCalls.filter(({ canAlight }) => canAlight)) {
        arrivalsMin[call.stop] = Math.min(arrivalsMin[call.stop], call.arrivalMin);
      }
    }
    readyTimesMin = readyTimesMin.map((readyMin, to) =>
      Math.min(
        readyMin,
        ...arrivalsMin.map(
          (arrivalMin, from) => arrivalMin + computeTransferMin(network, from, to),
        ),
      ),
    );
  }
  return Math.min(
    ...stops.map((stop, index) => arrivalsMin[index] + computeAccessMin(destination, stop)),
  );
}
