import type { transit_realtime as GtfsRealtime } from 'gtfs-realtime-bindings';

import { getPlatformStation } from '../timetables/timetable-queries.js';
import type { RealtimeStateBuilder } from './realtime-state-builder.js';
import { isPlausibleDelay } from './realtime-state.js';
import { getPredictedMs, readOptionalNumber } from './stop-time-updates.js';
import { buildTripState, createTripUpdate } from './trip-state.js';

interface AddedCall {
  platformIndex: number;
  scheduledMs: number;
  delaySec: number;
}

function listTimedCalls(
  { timetable, counts }: RealtimeStateBuilder,
  update: GtfsRealtime.ITripUpdate,
): AddedCall[] {
  const calls: AddedCall[] = [];
  for (const stopTimeUpdate of update.stopTimeUpdate ?? []) {
    const predictedMs = getPredictedMs(stopTimeUpdate);
    if (predictedMs === undefined) {
      continue;
    }
    const { stopId, departure, arrival } = stopTimeUpdate;
    const platformIndex = timetable.platformIndexesByGtfsId.get(stopId ?? '')?.[0];
    if (platformIndex === undefined) {
      counts.unmatchedStops++;
      continue;
    }
    // The absolute time holds even when the delay that comes with it does not.
    const givenDelaySec = readOptionalNumber(departure ?? arrival, 'delay') ?? 0;
    const delaySec = isPlausibleDelay(givenDelaySec) ? givenDelaySec : 0;
    if (delaySec !== givenDelaySec) {
      counts.implausibleDelays++;
    }
    calls.push({ platformIndex, delaySec, scheduledMs: predictedMs - delaySec * 1000 });
  }
  return calls;
}

/** Builds a trip that the timetable lacks from its stop time updates alone. */
export function matchAddedTrip(
  builder: RealtimeStateBuilder,
  update: GtfsRealtime.ITripUpdate,
  addedTripId: string,
  updatedAt: Date,
): void {
  const { timetable, counts } = builder;
  const lineIndex = timetable.lineIndexesByGtfsId.get(update.trip.routeId ?? '')?.[0];
  const calls = listTimedCalls(builder, update);
  if (lineIndex === undefined || calls.length < 2) {
    counts.unmatchedUpdates++;
    return;
  }

  const lastPosition = calls.length - 1;
  const startMs = calls[0].scheduledMs;
  const offsetsSec = Int32Array.from(calls, (call) => (call.scheduledMs - startMs) / 1000);
  const offsets = { arrivalOffsetsSec: offsetsSec, departureOffsetsSec: offsetsSec };
  const tripUpdate = createTripUpdate(updatedAt);
  calls.forEach(({ delaySec }, position) => {
    tripUpdate.callUpdates.set(position, {
      delays: { arrivalSec: delaySec, departureSec: delaySec },
    });
  });
  builder.addTrip({
    ...offsets,
    addedTripId,
    startMs,
    state: buildTripState(offsets, tripUpdate),
    pattern: {
      lineIndex,
      directionId: update.trip.directionId ?? 0,
      direction: getPlatformStation(timetable, calls[lastPosition].platformIndex).name,
      missionCode: null,
      platformIndexes: Int32Array.from(calls, (call) => call.platformIndex),
      canBoard: Uint8Array.from(calls, (_, position) => Number(position < lastPosition)),
      canAlight: Uint8Array.from(calls, (_, position) => Number(position > 0)),
    },
  });
}
