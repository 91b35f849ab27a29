import { addMinutes } from 'date-fns';

import type { CoreContext } from '../../context.js';
import type { AlertRow } from '../../db/schema/alerts.js';
import type { Departure } from '../departures/departure-schemas.js';
import {
  findDeparture,
  findNextDeparture,
  getDepartureStatus,
} from '../departures/departure-service.js';
import type { NetworkId } from '../networks/network-registry.js';
import { computeStatus, isFinished } from './alert-rules.js';

const MAX_SKIPPED_DEPARTURE_COUNT = 30;

type DepartureColumns = Omit<
  AlertRow,
  'id' | 'userId' | 'networkId' | 'departureKey' | 'walkMin' | 'status' | 'createdAt'
>;

export function buildDepartureColumns(
  context: CoreContext,
  networkId: NetworkId,
  departure: Departure,
): DepartureColumns {
  const { source, updatedAt } = getDepartureStatus(context, networkId);
  return {
    stopId: departure.stopId,
    stopName: departure.stopName,
    lineId: departure.lineId,
    lineShortName: departure.line.shortName,
    lineMode: departure.line.mode,
    lineColor: departure.line.color,
    direction: departure.direction,
    scheduledAt: new Date(departure.scheduledAt),
    expectedAt: new Date(departure.expectedAt),
    delayMin: departure.delayMin,
    track: departure.track,
    source,
    updatedAt: new Date(updatedAt),
    liveUntil: departure.liveUntil === null ? null : new Date(departure.liveUntil),
  };
}

/** A trip that leaves the feed falls back to its timetable, which would erase a known delay. */
function hasLeftFeed(alert: AlertRow, departure: Departure): boolean {
  return alert.liveUntil !== null && departure.liveUntil === null && !departure.cancelled;
}

/** Returns the alert with its departure's current times and the status that follows from them. */
export function applyCurrentDeparture(context: CoreContext, alert: AlertRow): AlertRow {
  if (isFinished(alert)) {
    return alert;
  }
  const departure = findDeparture(context, alert.networkId, alert.departureKey);
  const current =
    departure && !hasLeftFeed(alert, departure)
      ? { ...alert, ...buildDepartureColumns(context, alert.networkId, departure) }
      : alert;
  const status = departure?.cancelled
    ? 'cancelled'
    : computeStatus(alert, current.expectedAt, context.clock.getNow());
  return { ...current, status };
}

export function findNextCatchableDeparture(
  context: CoreContext,
  { networkId, departureKey, walkMin }: AlertRow,
): Departure | undefined {
  const arrivalAt = addMinutes(context.clock.getNow(), walkMin);
  let previousKey = departureKey;
  for (let skippedCount = 0; skippedCount <= MAX_SKIPPED_DEPARTURE_COUNT; skippedCount += 1) {
    const next = findNextDeparture(context, networkId, previousKey);
    if (!next || new Date(next.expectedAt) >= arrivalAt) {
      return next;
    }
    previousKey = next.departureKey;
  }
  return undefined;
}
