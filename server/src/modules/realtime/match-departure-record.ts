import { toSlug } from '../../common/names.js';
import type { Timetable } from '../timetables/timetable.js';
import { listBoardingPoints } from './boarding-points.js';
import type { Call, ScheduledTrip } from './dated-trip.js';
import type { DepartureRecord } from './feed-records.js';
import { findCallsScheduledAt } from './find-calls.js';
import type { RealtimeStateBuilder } from './realtime-state-builder.js';
import { isPlausibleDelay } from './realtime-state.js';
import { resolveLineIndexes, resolvePlatformIndexes } from './resolve-feed-ids.js';

/** An exact direction wins; otherwise "Vaulx" stands for "Vaulx-en-Velin La Soie". */
function findRecordCalls(timetable: Timetable, record: DepartureRecord): Call<ScheduledTrip>[] {
  const platformIndexes = resolvePlatformIndexes(timetable, record.stopId);
  const points = resolveLineIndexes(timetable, record.lineId).flatMap((lineIndex) =>
    listBoardingPoints(timetable, platformIndexes, lineIndex),
  );
  const calls = findCallsScheduledAt(timetable, points, Date.parse(record.scheduledAt));
  const exactCalls = calls.filter(({ trip }) => trip.pattern.direction === record.direction);
  if (exactCalls.length > 0) {
    return exactCalls;
  }
  const directionSlug = toSlug(record.direction);
  const partialCalls = calls.filter(({ trip }) =>
    toSlug(trip.pattern.direction).includes(directionSlug),
  );
  const isAmbiguous = new Set(partialCalls.map(({ trip }) => trip.pattern.direction)).size > 1;
  return isAmbiguous ? [] : partialCalls;
}

/** Applies a JSON record to its call. It replaces what earlier records and GTFS-Realtime said. */
export function matchDepartureRecord(
  builder: RealtimeStateBuilder,
  record: DepartureRecord,
  updatedAt: Date,
): void {
  const delaySec = (Date.parse(record.expectedAt) - Date.parse(record.scheduledAt)) / 1000;
  const hasDelay = isPlausibleDelay(delaySec);
  const call = findRecordCalls(builder.timetable, record).at(0);
  if (!call) {
    builder.counts.unmatchedUpdates++;
    return;
  }
  if (!hasDelay) {
    builder.counts.implausibleDelays++;
  }

  const update = builder.openTripUpdate(call.trip, updatedAt);
  update.isShortTrain ||= record.shortTrain;
  update.isAirConditioned = record.airConditioned ?? update.isAirConditioned;
  update.callUpdates.set(call.position, {
    delays: hasDelay ? { arrivalSec: delaySec, departureSec: delaySec } : undefined,
    isSkipped: record.cancelled,
    track: record.track ?? undefined,
  });
  // No record can name the last call, since nothing departs from it: it follows the one before.
  const lastPosition = call.trip.pattern.platformIndexes.length - 1;
  if (call.position === lastPosition - 1 && record.cancelled) {
    update.callUpdates.set(lastPosition, { isSkipped: true });
  }
}
