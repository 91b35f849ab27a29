import { isActiveAlert } from '@/api/alerts';
import type { Alert } from '@/api/alerts';
import { formatTimeOfDay } from '@/lib/paris-time';

import type { translateAlert } from './alerts.i18n';

type AlertPhase = 'waiting' | 'leaveNow' | 'cancelled' | 'departed';

interface AlertTexts {
  /** "Ligne A vers Perrache, 08:20" */
  summary: string;
  location: string;
  /** Empty when the departure is on time. */
  delay: string;
  updated: string;
  /** Replaces `updated` once `liveUntil` has passed. */
  stale: string;
}

/** Derived from the clock as well as the status, so that it stays right without a network. */
export function getAlertPhase(alert: Alert, now: Date): AlertPhase {
  if (alert.status === 'cancelled') {
    return 'cancelled';
  }
  if (!isActiveAlert(alert) || now > new Date(alert.departure.expectedAt)) {
    return 'departed';
  }
  return now >= new Date(alert.notifyAt) ? 'leaveNow' : 'waiting';
}

export function isUpcomingAlert(alert: Alert, now: Date): boolean {
  return ['waiting', 'leaveNow'].includes(getAlertPhase(alert, now));
}

export function getDeparturePath({ departureKey }: Alert): `/departures/${string}` {
  return `/departures/${encodeURIComponent(departureKey)}`;
}

export function describeAlert({ departure }: Alert, t: typeof translateAlert): AlertTexts {
  const { line, direction, stopName, track, delayMin, liveUntil, source } = departure;

  function describeData(key: 'liveData' | 'staleData'): string {
    const time = formatTimeOfDay(departure.updatedAt);
    const text = liveUntil === null ? t('scheduledData') : t(key, { time });
    return source === 'demo' ? t('demoData', { text }) : text;
  }

  const time = formatTimeOfDay(departure.expectedAt);
  return {
    summary: t('summary', { line: line.shortName, direction, time }),
    location: track === null ? stopName : t('stopAndTrack', { stop: stopName, track }),
    delay: delayMin === 0 ? '' : t(delayMin > 0 ? 'late' : 'early', { count: Math.abs(delayMin) }),
    updated: describeData('liveData'),
    stale: describeData('staleData'),
  };
}
