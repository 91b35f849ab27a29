import { ApiError } from '../../common/api-error.js';
import type { Point } from '../../common/geo.js';
import type { CoreContext } from '../../context.js';
import { findNetworkIdByEntityId, type NetworkId } from '../networks/network-registry.js';
import {
  type Call,
  getCallPlatformIndex,
  getExpectedDepartureMs,
  isCallSkipped,
  listRemainingCalls,
} from '../realtime/dated-trip.js';
import { getPlatformStation } from '../timetables/timetable-queries.js';
import { filterAreaByLine, findFirstAreaCall, getStationArea } from './departure-area.js';
import { findCallByKey } from './departure-key.js';
import type { Departure, DepartureDetail, DepartureStatus } from './departure-schemas.js';
import { type DepartureSnapshot, getDepartureSnapshot } from './departure-snapshot.js';
import {
  serializeDeparture,
  serializeDepartureCall,
  serializeDepartureStatus,
} from './serialize-departure.js';

function findNextCall(snapshot: DepartureSnapshot, call: Call): Call | undefined {
  const { lineIndex, direction } = call.trip.pattern;
  const station = getPlatformStation(snapshot.timetable, getCallPlatformIndex(call));
  const stationArea = getStationArea(snapshot, station);
  const area = filterAreaByLine(stationArea, (index) => index === lineIndex);
  const fromMs = Math.max(getExpectedDepartureMs(call) + 1, snapshot.now.getTime());
  return findFirstAreaCall(
    snapshot,
    area,
    fromMs,
    (other) => other.trip.pattern.direction === direction && !isCallSkipped(other),
  );
}

/** Returns the current state of a departure, also after it has left. */
export function findDeparture(
  context: CoreContext,
  networkId: NetworkId,
  departureKey: string,
): Departure | undefined {
  const snapshot = getDepartureSnapshot(context, networkId);
  const call = findCallByKey(snapshot.timetable, snapshot.realtime, departureKey);
  return call && serializeDeparture(snapshot, call);
}

/** Returns the next departure that runs from the same stop, on the same line and direction. */
export function findNextDeparture(
  context: CoreContext,
  networkId: NetworkId,
  departureKey: string,
): Departure | undefined {
  const snapshot = getDepartureSnapshot(context, networkId);
  const call = findCallByKey(snapshot.timetable, snapshot.realtime, departureKey);
  const nextCall = call && findNextCall(snapshot, call);
  return nextCall && serializeDeparture(snapshot, nextCall);
}

export function getDepartureStatus(context: CoreContext, networkId: NetworkId): DepartureStatus {
  return serializeDepartureStatus(getDepartureSnapshot(context, networkId));
}

export function getDepartureDetail(
  context: CoreContext,
  departureKey: string,
  origin?: Point,
): DepartureDetail {
  // A departure key starts with a stop id.
  const networkId = findNetworkIdByEntityId(departureKey);
  const snapshot = networkId && getDepartureSnapshot(context, networkId);
  const call = snapshot && findCallByKey(snapshot.timetable, snapshot.realtime, departureKey);
  if (!snapshot || !call) {
    throw new ApiError('NOT_FOUND', `no departure has the departureKey ${departureKey}`);
  }
  const nextCall = findNextCall(snapshot, call);
  const [, ...laterCalls] = listRemainingCalls(call);
  return {
    departure: serializeDeparture(snapshot, call, origin),
    calls: laterCalls.map((laterCall) => serializeDepartureCall(snapshot.timetable, laterCall)),
    nextDeparture: nextCall ? serializeDeparture(snapshot, nextCall, origin) : null,
    ...serializeDepartureStatus(snapshot),
  };
}
