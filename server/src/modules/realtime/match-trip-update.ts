import bindings, { type transit_realtime as GtfsRealtime } from 'gtfs-realtime-bindings';

import type { ScheduledTrip } from './dated-trip.js';
import { findUpdatedTrip } from './find-updated-trip.js';
import { matchAddedTrip } from './match-added-trip.js';
import type { RealtimeStateBuilder } from './realtime-state-builder.js';
import { isPlausibleDelay } from './realtime-state.js';
import { findCallPosition, readCallUpdate, readOptionalNumber } from './stop-time-updates.js';
import type { CallUpdate } from './trip-state.js';

const { ADDED, CANCELED, DUPLICATED } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
/** Values of the GTFS-Realtime reference that are newer than the bindings. */
const DELETED = 7;
const NEW = 8;
const ADDED_RELATIONSHIPS: number[] = [ADDED, NEW];
const CANCELLED_RELATIONSHIPS: number[] = [CANCELED, DELETED];

function readCallUpdates(
  { timetable, counts }: RealtimeStateBuilder,
  trip: ScheduledTrip,
  update: GtfsRealtime.ITripUpdate,
): Map<number, CallUpdate> {
  const callUpdates = new Map<number, CallUpdate>();
  let previousPosition = -1;
  for (const stopTimeUpdate of update.stopTimeUpdate ?? []) {
    const position = findCallPosition(timetable, trip, stopTimeUpdate, previousPosition);
    if (position === undefined) {
      counts.unmatchedStops++;
      continue;
    }
    previousPosition = position;
    const callUpdate = readCallUpdate({ trip, position }, stopTimeUpdate);
    if (callUpdate === 'implausible') {
      counts.implausibleDelays++;
    }
    // A diverted trip can list a stop twice: with its time, and as skipped by the planned route.
    else if (!callUpdates.get(position)?.delays) {
      callUpdates.set(position, callUpdate);
    }
  }

  // The delay of the whole trip holds until the first stop that has its own.
  const tripDelaySec = readOptionalNumber(update, 'delay');
  if (tripDelaySec === undefined || callUpdates.has(0)) {
    return callUpdates;
  }
  if (isPlausibleDelay(tripDelaySec)) {
    callUpdates.set(0, { delays: { arrivalSec: tripDelaySec, departureSec: tripDelaySec } });
  } else {
    counts.implausibleDelays++;
  }
  return callUpdates;
}

export function matchTripUpdate(
  builder: RealtimeStateBuilder,
  update: GtfsRealtime.ITripUpdate,
  entityId: string,
  updatedAt: Date,
): void {
  const { scheduleRelationship, tripId, directionId } = update.trip;
  // A duplicated trip names the trip that it copies, whose own times do not change.
  const isCopy = scheduleRelationship === DUPLICATED;
  const trip = isCopy ? undefined : findUpdatedTrip(builder.timetable, update, updatedAt.getTime());

  if (trip && builder.hasTripUpdate(trip)) {
    builder.counts.repeatedTrips++;
  } else if (trip) {
    Object.assign(builder.openTripUpdate(trip, updatedAt), {
      isCancelled: CANCELLED_RELATIONSHIPS.includes(scheduleRelationship ?? 0),
      callUpdates: readCallUpdates(builder, trip, update),
    });
  } else if (ADDED_RELATIONSHIPS.includes(scheduleRelationship ?? 0)) {
    // One added trip id can cover the outward run and the return run.
    matchAddedTrip(builder, update, `${tripId || entityId}/${directionId}`, updatedAt);
  } else {
    builder.counts.unmatchedUpdates++;
  }
}
