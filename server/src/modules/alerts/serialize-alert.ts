import type { CoreContext } from '../../context.js';
import type { AlertRow } from '../../db/schema/alerts.js';
import { findNextCatchableDeparture } from './alert-departure.js';
import { computeNotifyAt } from './alert-rules.js';
import type { Alert } from './alert-schemas.js';

export function serializeAlert(context: CoreContext, alert: AlertRow): Alert {
  const next = alert.status === 'scheduled' ? null : findNextCatchableDeparture(context, alert);
  return {
    id: alert.id,
    userId: alert.userId,
    networkId: alert.networkId,
    departureKey: alert.departureKey,
    walkMin: alert.walkMin,
    stopId: alert.stopId,
    lineId: alert.lineId,
    notifyAt: computeNotifyAt(alert).toISOString(),
    status: alert.status,
    departure: {
      stopName: alert.stopName,
      line: {
        id: alert.lineId,
        shortName: alert.lineShortName,
        mode: alert.lineMode,
        color: alert.lineColor,
      },
      direction: alert.direction,
      scheduledAt: alert.scheduledAt.toISOString(),
      expectedAt: alert.expectedAt.toISOString(),
      delayMin: alert.delayMin,
      track: alert.track,
      liveUntil: alert.liveUntil?.toISOString() ?? null,
      source: alert.source,
      updatedAt: alert.updatedAt.toISOString(),
    },
    nextDeparture: next ? { departureKey: next.departureKey, expectedAt: next.expectedAt } : null,
  };
}
