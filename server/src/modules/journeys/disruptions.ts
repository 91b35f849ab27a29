import type { TimeRange } from '../realtime/dated-trip.js';
import type { Report } from '../reports/report-schemas.js';
import { SEVERITIES, type Severity } from '../traffic-messages/traffic-message-schemas.js';
import type { DayNetwork } from './day-network.js';
import {
  getTripArrivalSec,
  getTripDepartureSec,
  type Journey,
  type Ride,
} from './raptor/network.js';

function getRideTimeRange({ forward, originMs }: DayNetwork, ride: Ride): TimeRange {
  return {
    fromMs: originMs + getTripDepartureSec(forward, ride.trip, ride.boardPosition) * 1000,
    toMs: originMs + getTripArrivalSec(forward, ride.trip, ride.alightPosition) * 1000,
  };
}

function getRideLineIndex(network: DayNetwork, ride: Ride): number {
  return network.forward.routes[ride.routeIndex].lineIndex;
}

function includesRideLine(network: DayNetwork, ride: Ride, lineIds: string[]): boolean {
  const lineIndex = getRideLineIndex(network, ride);
  return lineIds.some((lineId) => network.timetable.lineIndexById.get(lineId) === lineIndex);
}

/** Returns the highest severity of the official messages that apply to the line during `ride`. */
export function findRideSeverity(network: DayNetwork, ride: Ride): Severity | null {
  const { fromMs, toMs } = getRideTimeRange(network, ride);
  const severities = network.realtime.trafficMessages
    .filter(({ lineIds }) => includesRideLine(network, ride, lineIds))
    .filter(({ periods }) =>
      periods.some(({ from, to }) => from.getTime() <= toMs && (!to || to.getTime() > fromMs)),
    )
    .map((message) => message.severity);
  return SEVERITIES.find((severity) => severities.includes(severity)) ?? null;
}

function hasIncident(network: DayNetwork, ride: Ride, reports: Report[]): boolean {
  const { fromMs } = getRideTimeRange(network, ride);
  return reports.some(
    ({ type, isResolved, expiresAt, lineIds }) =>
      type === 'incident' &&
      !isResolved &&
      Date.parse(expiresAt) > fromMs &&
      includesRideLine(network, ride, lineIds),
  );
}

/** Lists the lines that have a blocking message or an incident while `journey` uses them. */
export function listDisruptedLineIndexes(
  network: DayNetwork,
  journey: Journey,
  reports: Report[],
): number[] {
  return journey.rides
    .filter(
      (ride) =>
        findRideSeverity(network, ride) === 'blocking' || hasIncident(network, ride, reports),
    )
    .map((ride) => getRideLineIndex(network, ride));
}
