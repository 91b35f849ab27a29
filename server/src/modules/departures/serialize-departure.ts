import { millisecondsInMinute } from 'date-fns/constants';

import { computeDistanceM, type Point } from '../../common/geo.js';
import { computeWalkMin } from '../../common/walking.js';
import { isTrainMode } from '../networks/network-registry.js';
import {
  type Call,
  getCallPlatformIndex,
  getExpectedArrivalMs,
  getExpectedDepartureMs,
  getScheduledArrivalMs,
  getScheduledDepartureMs,
  isCallSkipped,
} from '../realtime/dated-trip.js';
import { isFeedStale } from '../realtime/realtime-state.js';
import { getPlatformStation } from '../timetables/timetable-queries.js';
import type { Timetable } from '../timetables/timetable.js';
import { createDepartureKey } from './departure-key.js';
import type { Departure, DepartureCall, DepartureStatus } from './departure-schemas.js';
import { type DepartureSnapshot, MAX_LIVE_AGE_MS } from './departure-snapshot.js';

type CallTimes = Pick<Departure, 'scheduledAt' | 'expectedAt' | 'delayMin'>;

function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

function serializeCallTimes(scheduledMs: number, expectedMs: number): CallTimes {
  return {
    scheduledAt: formatInstant(scheduledMs),
    expectedAt: formatInstant(expectedMs),
    delayMin: Math.round((expectedMs - scheduledMs) / millisecondsInMinute),
  };
}

function computeCallWalkMin(timetable: Timetable, call: Call, origin: Point): number {
  return computeWalkMin(computeDistanceM(origin, timetable.platforms[getCallPlatformIndex(call)]));
}

function computeCatchableUntilMs(call: Call, walkMin: number): number {
  return getExpectedDepartureMs(call) - walkMin * millisecondsInMinute;
}

/** Compared in whole seconds, and equality is catchable. */
export function isCatchable(
  { timetable, now }: DepartureSnapshot,
  call: Call,
  origin: Point,
): boolean {
  const catchableUntilMs = computeCatchableUntilMs(
    call,
    computeCallWalkMin(timetable, call, origin),
  );
  return !isCallSkipped(call) && catchableUntilMs >= now.getTime() - now.getUTCMilliseconds();
}

function getLiveUntil(call: Call): string | null {
  const { state } = call.trip;
  if (!state || !(state.hasPrediction[call.position] || isCallSkipped(call))) {
    return null;
  }
  return formatInstant(state.updatedAt.getTime() + MAX_LIVE_AGE_MS);
}

/** `origin` is the rider's position. Without it the walking fields are null. */
export function serializeDeparture(
  snapshot: DepartureSnapshot,
  call: Call,
  origin?: Point,
): Departure {
  const { timetable, airConditioning } = snapshot;
  const { pattern, state } = call.trip;
  const platform = timetable.platforms[getCallPlatformIndex(call)];
  const station = timetable.stations[platform.stationIndex];
  const { id: lineId, shortName, mode, color } = timetable.lines[pattern.lineIndex];
  const walkMin = origin ? computeCallWalkMin(timetable, call, origin) : null;
  return {
    departureKey: createDepartureKey(timetable, call),
    networkId: timetable.networkId,
    stopId: station.id,
    stopName: station.name,
    lineId,
    line: { id: lineId, shortName, mode, color },
    direction: pattern.direction,
    missionCode: pattern.missionCode,
    ...serializeCallTimes(getScheduledDepartureMs(call), getExpectedDepartureMs(call)),
    cancelled: isCallSkipped(call),
    // Only for trains is the GTFS `platform_code` a track number.
    track: state?.tracks[call.position] ?? (isTrainMode(mode) ? platform.code : null),
    shortTrain: state?.isShortTrain ?? false,
    airConditioned: state?.isAirConditioned ?? airConditioning.get(lineId),
    liveUntil: getLiveUntil(call),
    walkMin,
    catchable: origin ? isCatchable(snapshot, call, origin) : null,
    catchableUntil: walkMin === null ? null : formatInstant(computeCatchableUntilMs(call, walkMin)),
  };
}

export function serializeDepartureCall(timetable: Timetable, call: Call): DepartureCall {
  const station = getPlatformStation(timetable, getCallPlatformIndex(call));
  return {
    stopId: station.id,
    stopName: station.name,
    ...serializeCallTimes(getScheduledArrivalMs(call), getExpectedArrivalMs(call)),
    cancelled: isCallSkipped(call),
    canAlight: call.trip.pattern.canAlight[call.position] === 1,
  };
}

export function serializeDepartureStatus({
  timetable,
  realtime,
  now,
}: DepartureSnapshot): DepartureStatus {
  const status = realtime.departureStatus;
  const realSource = status ? 'realtime' : 'scheduled';
  return {
    source: timetable.isDemo ? 'demo' : realSource,
    updatedAt: (status?.updatedAt ?? timetable.importedAt).toISOString(),
    isStale: status !== null && isFeedStale(status, now, MAX_LIVE_AGE_MS),
  };
}
