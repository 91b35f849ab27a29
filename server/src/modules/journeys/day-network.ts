import { millisecondsInHour } from 'date-fns/constants';

import { runInNextTimeSlice } from '../../common/time-slicing.js';
import type { RealtimeState } from '../realtime/realtime-state.js';
import { getServiceDay, getServiceDayStartMs } from '../timetables/service-days.js';
import type { Timetable } from '../timetables/timetable.js';
import { buildFootpaths, type Footpaths } from './build-footpaths.js';
import { buildSchedule } from './build-schedule.js';
import { reverseGraph } from './raptor/graph.js';
import { buildStationGraph } from './raptor/lower-bounds.js';
import { mirrorSchedule } from './raptor/mirror.js';
import { type BidirectionalNetwork, indexStopRoutes } from './raptor/network.js';
import { SEARCH_HORIZON_SEC } from './raptor/router.js';

const MAX_CACHED_DAY_COUNT = 3;

/** What the router needs for any search whose requested time is on one calendar day. */
export interface DayNetwork extends BidirectionalNetwork {
  timetable: Timetable;
  realtime: RealtimeState;
  /** The instant of the router's time 0. */
  originMs: number;
  /** By trip of `forward`: its index in the timetable, and its service day. */
  tripIndexes: Int32Array;
  serviceDays: Int32Array;
}

interface CacheEntry {
  footpaths: Promise<Footpaths>;
  realtime: RealtimeState;
  /** The least recently used day first. */
  networksByDay: Map<number, Promise<DayNetwork>>;
  /** Builds run one after another, which bounds their memory under a burst of distinct days. */
  lastBuild: Promise<unknown>;
}

const cache = new WeakMap<Timetable, CacheEntry>();

/** Returns the network for searches at `instant`. Concurrent callers share one build. */
export function getDayNetwork(
  timetable: Timetable,
  realtime: RealtimeState,
  instant: Date,
): Promise<DayNetwork> {
  const entry = getCacheEntry(timetable, realtime);
  const { networksByDay } = entry;
  const day = getServiceDay(instant);
  const network = networksByDay.get(day) ?? enqueueBuild(entry, timetable, day);
  networksByDay.delete(day);
  networksByDay.set(day, network);
  const [leastRecentDay] = networksByDay.keys();
  if (networksByDay.size > MAX_CACHED_DAY_COUNT) {
    networksByDay.delete(leastRecentDay);
  }
  return network;
}

function getCacheEntry(timetable: Timetable, realtime: RealtimeState): CacheEntry {
  const previousEntry = cache.get(timetable);
  if (previousEntry?.realtime === realtime) {
    return previousEntry;
  }
  const entry = {
    footpaths: previousEntry?.footpaths ?? buildFootpaths(timetable),
    realtime,
    networksByDay: new Map<number, Promise<DayNetwork>>(),
    lastBuild: previousEntry?.lastBuild ?? Promise.resolve(),
  };
  cache.set(timetable, entry);
  return entry;
}

function enqueueBuild(entry: CacheEntry, timetable: Timetable, day: number): Promise<DayNetwork> {
  const network = entry.lastBuild.then(async () =>
    buildDayNetwork(timetable, entry.realtime, await entry.footpaths, day),
  );
  entry.lastBuild = network.then(
    () => undefined,
    () => entry.networksByDay.delete(day),
  );
  return network;
}

async function buildDayNetwork(
  timetable: Timetable,
  realtime: RealtimeState,
  footpaths: Footpaths,
  day: number,
): Promise<DayNetwork> {
  const originMs = getServiceDayStartMs(day);
  // On a daylight-saving day, the service day starts 1 h before or after midnight.
  const marginMs = SEARCH_HORIZON_SEC * 1000 + millisecondsInHour;
  const { schedule, tripIndexes, serviceDays } = await buildSchedule(timetable, realtime, {
    originMs,
    fromMs: originMs - marginMs,
    toMs: getServiceDayStartMs(day + 1) + marginMs,
  });

  const { stopStations, betweenStations } = footpaths;
  const stationGraph = await runInNextTimeSlice(() =>
    buildStationGraph(schedule, betweenStations, stopStations),
  );
  const mirroredSchedule = await runInNextTimeSlice(() => mirrorSchedule(schedule));
  const forward = await runInNextTimeSlice(() => ({
    ...schedule,
    stopRoutes: indexStopRoutes(schedule, stopStations.length),
    footpaths: footpaths.forward,
    stopStations,
    stationPredecessors: reverseGraph(stationGraph),
  }));
  const backward = await runInNextTimeSlice(() => ({
    ...mirroredSchedule,
    stopRoutes: indexStopRoutes(mirroredSchedule, stopStations.length),
    footpaths: footpaths.backward,
    stopStations,
    stationPredecessors: stationGraph,
  }));
  return { forward, backward, timetable, realtime, originMs, tripIndexes, serviceDays };
}
