import type { Alert } from '@/api/alerts';
import { formatTimeOfDay } from '@/lib/paris-time';
import type { LocalNotification } from '@/services/local-notifications';
import type { LockScreenDeparture } from '@/services/lock-screen';
import { toDeviceTimestampMs } from '@/stores/server-clock-store';
import { getReadableTextColor } from '@/ui/color';

import { translateAlert as t } from './alerts.i18n';
import { describeAlert, getAlertPhase, getDeparturePath } from './describe-alert';

export const NOTIFICATION_ID_PREFIX = 'alert-';

export function getNotificationId(alert: Alert): string {
  return NOTIFICATION_ID_PREFIX + alert.id;
}

function buildNotification(alert: Alert, title: string, body: string): LocalNotification {
  const path = getDeparturePath(alert);
  return { id: getNotificationId(alert), channel: 'alerts', title, body, path };
}

export function buildLeaveNotification(alert: Alert): LocalNotification {
  const { summary, delay, location, updated } = describeAlert(alert, t);
  const walk = t('walk', { count: alert.walkMin });
  const body = [summary, delay, location, walk, updated].filter(Boolean).join(' · ');
  return buildNotification(alert, t('leaveNow'), body);
}

export function buildCancellationNotification(alert: Alert): LocalNotification {
  const sentences = [t('cancelledBody', { summary: describeAlert(alert, t).summary })];
  if (alert.nextDeparture !== null) {
    sentences.push(t('nextBody', { time: formatTimeOfDay(alert.nextDeparture.expectedAt) }));
  }
  return buildNotification(alert, t('cancelled'), sentences.join(' '));
}

export function buildLockScreenDeparture(alert: Alert, now: Date): LockScreenDeparture {
  const { line, direction, expectedAt, liveUntil } = alert.departure;
  const texts = describeAlert(alert, t);
  const leaveAtText = t('leaveAt', { time: formatTimeOfDay(alert.notifyAt) });
  return {
    id: alert.id,
    path: getDeparturePath(alert),
    lineName: line.shortName,
    lineMode: line.mode,
    lineColor: line.color,
    lineTextColor: getReadableTextColor(line.color),
    direction,
    instructionText: getAlertPhase(alert, now) === 'leaveNow' ? t('leaveNow') : leaveAtText,
    locationText: texts.location,
    delayText: texts.delay,
    updatedText: texts.updated,
    staleText: texts.stale,
    departureAtMs: toDeviceTimestampMs(expectedAt),
    staleAtMs: toDeviceTimestampMs(liveUntil ?? expectedAt),
  };
}
