import { createHash } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import type { Mode } from '../../src/modules/networks/network-registry.js';
import { listBoardingPoints } from '../../src/modules/realtime/boarding-points.js';
import {
  type Call,
  getCallPlatformIndex,
  getScheduledDepartureMs,
  listRemainingCalls,
  type ScheduledTrip,
  type TimeRange,
} from '../../src/modules/realtime/dated-trip.js';
import type { DepartureRecord } from '../../src/modules/realtime/feed-records.js';
import { findExpectedCalls } from '../../src/modules/realtime/find-calls.js';
import { EMPTY_REALTIME_STATE } from '../../src/modules/realtime/realtime-state.js';
import { getPlatformStation } from '../../src/modules/timetables/timetable-queries.js';
import type { Timetable } from '../../src/modules/timetables/timetable.js';

/** The feed covers the trips that start in this range around now. */
const LOOKBACK_MS = 90 * millisecondsInMinute;
const LOOKAHEAD_MS = 75 * millisecondsInMinute;
const BYTE_VALUE_COUNT = 256;
const SHORT_TRAIN_RATIO = 0.25;

interface ModeProfile {
  delayedRatio: number;
  maxDelayMin: number;
  cancelledRatio: number;
  /** Absent when the feed does not say. */
  airConditionedRatio?: number;
  isTrain?: boolean;
}

const TRAIN_PROFILE = { delayedRatio: 0.3, maxDelayMin: 7, cancelledRatio: 0.05, isTrain: true };
const PROFILES: Record<Mode, ModeProfile> = {
  metro: { delayedRatio: 0.1, maxDelayMin: 2, cancelledRatio: 0, airConditionedRatio: 0.4 },
  rer: { ...TRAIN_PROFILE, airConditionedRatio: 0.7 },
  transilien: { ...TRAIN_PROFILE, airConditionedRatio: 0.8 },
  tram: { delayedRatio: 0.2, maxDelayMin: 3, cancelledRatio: 0.02, airConditionedRatio: 1 },
  bus: { delayedRatio: 0.4, maxDelayMin: 5, cancelledRatio: 0.05 },
};

type RecordDetails = Pick<DepartureRecord, 'cancelled' | 'track' | 'shortTrain' | 'airConditioned'>;

export function createDepartureRecord(
  timetable: Timetable,
  call: Call,
  delayMs: number,
  details: RecordDetails,
): DepartureRecord {
  const scheduledMs = getScheduledDepartureMs(call);
  return {
    stopId: getPlatformStation(timetable, getCallPlatformIndex(call)).id,
    lineId: timetable.lines[call.trip.pattern.lineIndex].id,
    direction: call.trip.pattern.direction,
    scheduledAt: new Date(scheduledMs).toISOString(),
    expectedAt: new Date(scheduledMs + delayMs).toISOString(),
    delayMin: Math.round(delayMs / millisecondsInMinute),
    ...details,
  };
}

export function listBoardableCalls(firstCall: Call): Call[] {
  return listRemainingCalls(firstCall).filter(
    ({ trip, position }) => trip.pattern.canBoard[position],
  );
}

function inventTripRecords(timetable: Timetable, firstCall: Call): DepartureRecord[] {
  const { pattern, startMs } = firstCall.trip;
  const line = timetable.lines[pattern.lineIndex];
  const profile = PROFILES[line.mode];
  // The draws come from a digest of the trip, so they are stable across reads and restarts.
  const digest = createHash('sha256').update(`${line.id}/${pattern.direction}/${startMs}`).digest();
  const [delayedDraw, delayDraw, cancelledDraw, lengthDraw, stockDraw] = Array.from(
    digest.subarray(0, 5),
    (byte) => byte / BYTE_VALUE_COUNT,
  );

  const cancelled = cancelledDraw < profile.cancelledRatio;
  const isDelayed = !cancelled && delayedDraw < profile.delayedRatio;
  const delayMin = isDelayed ? 1 + Math.floor(delayDraw * profile.maxDelayMin) : 0;
  const details: RecordDetails = {
    cancelled,
    track: profile.isTrain ? String(pattern.directionId + 1) : null,
    shortTrain: profile.isTrain === true && lengthDraw < SHORT_TRAIN_RATIO,
    airConditioned: profile.airConditionedRatio ? stockDraw < profile.airConditionedRatio : null,
  };
  // A delay carries downstream from the first call; a track or a cancellation does not.
  const calls = cancelled || profile.isTrain ? listBoardableCalls(firstCall) : [firstCall];
  return calls.map((call) =>
    createDepartureRecord(timetable, call, delayMin * millisecondsInMinute, details),
  );
}

/** Returns the first call of each trip that starts in `range`. */
export function listTripStarts(timetable: Timetable, range: TimeRange): Call<ScheduledTrip>[] {
  const points = listBoardingPoints(timetable, [...timetable.platforms.keys()]);
  const origins = points.filter(({ position }) => position === 0);
  return findExpectedCalls(timetable, EMPTY_REALTIME_STATE, origins, range);
}

/** Returns plausible real-time data for a sample network. */
export function inventDepartures(timetable: Timetable, now: Date): DepartureRecord[] {
  const range = { fromMs: now.getTime() - LOOKBACK_MS, toMs: now.getTime() + LOOKAHEAD_MS };
  return listTripStarts(timetable, range).flatMap((firstCall) =>
    inventTripRecords(timetable, firstCall),
  );
}
