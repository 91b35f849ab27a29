import { forEachInTimeSlices } from '../../common/time-slicing.js';
import { listServiceDays, type TimeRange } from '../realtime/dated-trip.js';
import {
  PLAUSIBLE_DELAY_RANGE,
  type RealtimeState,
  type TripState,
} from '../realtime/realtime-state.js';
import { getActiveServiceFlags, getServiceDayStartMs } from '../timetables/service-days.js';
import type { Pattern, Timetable } from '../timetables/timetable.js';
import type { Route, Schedule } from './raptor/network.js';
import { TripProfiles } from './trip-profiles.js';

/** The trips to include, and the instant from which their times count. */
export interface SchedulePeriod extends TimeRange {
  originMs: number;
}

/** A schedule, with the trip of the timetable and the service day behind each of its trips. */
export interface DatedSchedule {
  schedule: Schedule;
  tripIndexes: Int32Array;
  serviceDays: Int32Array;
}

interface ServiceDay {
  serviceDay: number;
  startSec: number;
  serviceFlags: Uint8Array;
  tripStates: Map<number, TripState> | undefined;
}

/** A trip of the timetable on one service day. */
interface TripRun {
  tripIndex: number;
  serviceDay: number;
  startSec: number;
  profile: number;
  /** Set only if the trip skips a call. */
  isSkipped: Uint8Array | undefined;
}

/** Lists the trips that run in `period`, with real-time data applied, as RAPTOR routes. */
export async function buildSchedule(
  timetable: Timetable,
  realtime: RealtimeState,
  period: SchedulePeriod,
): Promise<DatedSchedule> {
  const profiles = new TripProfiles(timetable, realtime);
  const convertToSec = (instantMs: number): number =>
    Math.round((instantMs - period.originMs) / 1000);
  const fromMs = period.fromMs - PLAUSIBLE_DELAY_RANGE.maxSec * 1000;
  const days = listServiceDays(timetable, { fromMs, toMs: period.toMs }).map((serviceDay) => ({
    serviceDay,
    startSec: convertToSec(getServiceDayStartMs(serviceDay)),
    serviceFlags: getActiveServiceFlags(timetable, serviceDay),
    tripStates: realtime.tripStatesByDay.get(serviceDay),
  }));

  const [fromSec, toSec] = [fromMs, period.toMs].map(convertToSec);
  const table = new RouteTable();
  await forEachInTimeSlices(timetable.patterns, (pattern) => {
    const runs = listTripRuns(timetable, pattern, days, profiles).filter(
      ({ startSec }) => startSec + pattern.maxDurationSec >= fromSec && startSec <= toSec,
    );
    for (const routeRuns of splitIntoRoutes(pattern, runs, profiles)) {
      table.add(pattern, routeRuns);
    }
  });
  return table.toDatedSchedule(profiles);
}

function listTripRuns(
  { trips }: Timetable,
  { firstTripIndex, tripCount }: Pattern,
  days: ServiceDay[],
  profiles: TripProfiles,
): TripRun[] {
  const runs: TripRun[] = [];
  for (const { serviceDay, startSec, serviceFlags, tripStates } of days) {
    for (let tripIndex = firstTripIndex; tripIndex < firstTripIndex + tripCount; tripIndex++) {
      if (!serviceFlags[trips.serviceIndexes[tripIndex]]) {
        continue;
      }
      const state = tripStates?.get(tripIndex);
      if (state?.isCancelled) {
        continue;
      }
      const scheduledProfile = trips.profileOffsets[tripIndex];
      runs.push({
        tripIndex,
        serviceDay,
        startSec: startSec + trips.startTimesSec[tripIndex],
        profile: state ? profiles.appendDelayed(scheduledProfile, state) : scheduledProfile,
        isSkipped: state?.isSkipped.includes(1) ? state.isSkipped : undefined,
      });
    }
  }
  return runs;
}

/** A trip that overtakes another, or that skips other calls, starts a route of its own. */
function splitIntoRoutes(pattern: Pattern, runs: TripRun[], profiles: TripProfiles): TripRun[][] {
  const callCount = pattern.platformIndexes.length;
  const routes: TripRun[][] = [];
  for (const run of runs) {
    const route = routes.find((routeRuns) => {
      const lastRun = routeRuns[routeRuns.length - 1];
      const hasSameCalls = lastRun.isSkipped?.join() === run.isSkipped?.join();
      return hasSameCalls && isAlwaysBehind(run, lastRun, callCount, profiles);
    });
    if (route) {
      route.push(run);
    } else {
      routes.push([run]);
    }
  }
  return routes;
}

function isAlwaysBehind(
  run: TripRun,
  leadingRun: TripRun,
  callCount: number,
  { arrivalOffsetsSec, departureOffsetsSec }: TripProfiles,
): boolean {
  const headwaySec = run.startSec - leadingRun.startSec;
  if (run.profile === leadingRun.profile) {
    return headwaySec >= 0;
  }
  for (let position = 0; position < callCount; position++) {
    const call = run.profile + position;
    const leadingCall = leadingRun.profile + position;
    if (arrivalOffsetsSec[leadingCall] - arrivalOffsetsSec[call] > headwaySec) {
      return false;
    }
    if (departureOffsetsSec[leadingCall] - departureOffsetsSec[call] > headwaySec) {
      return false;
    }
  }
  return true;
}

/** Accumulates routes in the flat layout of `Schedule`. */
class RouteTable {
  private readonly routes: Route[] = [];
  private readonly callStops: number[] = [];
  private readonly canBoard: number[] = [];
  private readonly canAlight: number[] = [];
  private readonly tripStartsSec: number[] = [];
  private readonly tripProfiles: number[] = [];
  private readonly tripIndexes: number[] = [];
  private readonly serviceDays: number[] = [];

  add(pattern: Pattern, runs: TripRun[]): void {
    this.routes.push({
      lineIndex: pattern.lineIndex,
      firstCall: this.callStops.length,
      callCount: pattern.platformIndexes.length,
      firstTrip: this.tripIndexes.length,
      tripCount: runs.length,
    });
    pattern.platformIndexes.forEach((platformIndex, position) => {
      const isSkipped = runs[0].isSkipped?.[position];
      this.callStops.push(platformIndex);
      this.canBoard.push(isSkipped ? 0 : pattern.canBoard[position]);
      this.canAlight.push(isSkipped ? 0 : pattern.canAlight[position]);
    });
    for (const run of runs) {
      this.tripStartsSec.push(run.startSec);
      this.tripProfiles.push(run.profile);
      this.tripIndexes.push(run.tripIndex);
      this.serviceDays.push(run.serviceDay);
    }
  }

  toDatedSchedule({ arrivalOffsetsSec, departureOffsetsSec }: TripProfiles): DatedSchedule {
    return {
      schedule: {
        routes: this.routes,
        callStops: new Int32Array(this.callStops),
        canBoard: new Uint8Array(this.canBoard),
        canAlight: new Uint8Array(this.canAlight),
        tripStartsSec: new Int32Array(this.tripStartsSec),
        tripProfiles: new Int32Array(this.tripProfiles),
        arrivalOffsetsSec,
        departureOffsetsSec,
      },
      tripIndexes: new Int32Array(this.tripIndexes),
      serviceDays: new Int32Array(this.serviceDays),
    };
  }
}
