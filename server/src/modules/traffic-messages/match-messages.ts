import bindings, { type transit_realtime as GtfsRealtime } from 'gtfs-realtime-bindings';

import type { TrafficMessageRecord } from '../realtime/feed-records.js';
import { toInstantMs } from '../realtime/gtfs-realtime.js';
import type { RealtimeStateBuilder } from '../realtime/realtime-state-builder.js';
import { resolveLineIndexes, resolvePlatformIndexes } from '../realtime/resolve-feed-ids.js';
import type { Timetable } from '../timetables/timetable.js';
import { readAlertText } from './message-text.js';
import type { ActivePeriod, MatchedTrafficMessage, Severity } from './traffic-message-schemas.js';

const { Effect, SeverityLevel } = bindings.transit_realtime.Alert;
/** The last instant that has a four-digit year. Feeds use larger values for "no end". */
const MAX_INSTANT_MS = Date.parse('9999-12-31T23:59:59Z');

const SEVERITY_BY_EFFECT = new Map<unknown, Severity>([
  [Effect.NO_SERVICE, 'blocking'],
  [Effect.REDUCED_SERVICE, 'warning'],
  [Effect.SIGNIFICANT_DELAYS, 'warning'],
  [Effect.DETOUR, 'warning'],
  [Effect.MODIFIED_SERVICE, 'warning'],
  [Effect.STOP_MOVED, 'warning'],
]);

const SEVERITY_BY_LEVEL = new Map<unknown, Severity>([
  [SeverityLevel.SEVERE, 'blocking'],
  [SeverityLevel.WARNING, 'warning'],
]);

function getSeverity({ effect, severityLevel, informedEntity }: GtfsRealtime.IAlert): Severity {
  const severity = SEVERITY_BY_EFFECT.get(effect) ?? SEVERITY_BY_LEVEL.get(severityLevel) ?? 'info';
  // A few cancelled trips do not block their line.
  const isAboutTrips = informedEntity?.length && informedEntity.every(({ trip }) => trip?.tripId);
  return isAboutTrips && severity === 'blocking' ? 'warning' : severity;
}

/** Returns the lines of a selector, or undefined if it names no route, trip or stop. */
function listSelectedLineIndexes(
  timetable: Timetable,
  { routeId, trip, stopId }: GtfsRealtime.IEntitySelector,
): number[] | undefined {
  const { patterns, trips, platformCalls, tripIndexesByGtfsId } = timetable;
  const selectedRouteId = routeId || trip?.routeId;
  if (selectedRouteId) {
    return resolveLineIndexes(timetable, selectedRouteId);
  }
  if (trip?.tripId) {
    const tripIndexes = tripIndexesByGtfsId.get(trip.tripId) ?? [];
    return tripIndexes.map((tripIndex) => patterns[trips.patternIndexes[tripIndex]].lineIndex);
  }
  if (!stopId) {
    return undefined;
  }
  const { offsets, patternIndexes } = platformCalls;
  return resolvePlatformIndexes(timetable, stopId)
    .flatMap((index) => [...patternIndexes.subarray(offsets[index], offsets[index + 1])])
    .map((patternIndex) => patterns[patternIndex].lineIndex);
}

function readPeriods({ activePeriod }: GtfsRealtime.IAlert, updatedAt: Date): ActivePeriod[] {
  const ranges: GtfsRealtime.ITimeRange[] = activePeriod?.length ? activePeriod : [{}];
  return ranges
    .map(({ start, end }) => {
      const fromMs = Math.min(toInstantMs(start) ?? updatedAt.getTime(), MAX_INSTANT_MS);
      const toMs = toInstantMs(end) ?? Infinity;
      return { from: new Date(fromMs), to: toMs > MAX_INSTANT_MS ? null : new Date(toMs) };
    })
    .sort((first, second) => first.from.getTime() - second.from.getTime());
}

/** A message with no selection is about the network. One about unknown lines only is dropped. */
function addMessage(
  builder: RealtimeStateBuilder,
  message: Omit<MatchedTrafficMessage, 'lineIds'>,
  selections: number[][],
): void {
  const lineIndexes = [...new Set(selections.flat())].sort((first, second) => first - second);
  if (message.title === '' || (selections.length > 0 && lineIndexes.length === 0)) {
    builder.counts.unmatchedUpdates++;
    return;
  }
  const lineIds = lineIndexes.map((lineIndex) => builder.timetable.lines[lineIndex].id);
  builder.addTrafficMessage({ ...message, lineIds });
}

export function matchAlert(
  builder: RealtimeStateBuilder,
  alert: GtfsRealtime.IAlert,
  id: string,
  updatedAt: Date,
): void {
  const selections = (alert.informedEntity ?? [])
    .map((selector) => listSelectedLineIndexes(builder.timetable, selector))
    .filter((lineIndexes) => lineIndexes !== undefined);
  const periods = readPeriods(alert, updatedAt);
  const message = { id, ...readAlertText(alert), severity: getSeverity(alert), periods };
  addMessage(builder, message, selections);
}

export function matchTrafficMessageRecord(
  builder: RealtimeStateBuilder,
  { lineIds, from, to, ...message }: TrafficMessageRecord,
): void {
  const periods = [{ from: new Date(from), to: to === null ? null : new Date(to) }];
  const selections = lineIds.map((lineId) => resolveLineIndexes(builder.timetable, lineId));
  addMessage(builder, { ...message, periods }, selections);
}
