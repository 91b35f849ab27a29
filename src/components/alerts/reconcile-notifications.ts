import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

import { isActiveAlert } from '@/api/alerts';
import type { Alert } from '@/api/alerts';
import type { LocalNotificationService } from '@/services/local-notifications';
import { getServerNow, toDeviceTimestampMs } from '@/stores/server-clock-store';

import {
  buildCancellationNotification,
  buildLeaveNotification,
  getNotificationId,
  NOTIFICATION_ID_PREFIX,
} from './device-content';

const STORAGE_KEY = 'pepin-alert-notifications';
const RESCHEDULE_THRESHOLD_MS = 60_000;

/** What the OS was last given for one alert. It is saved, so that no restart notifies twice. */
type Submission =
  | { state: 'pending'; notifyAt: string; fireAtMs: number; signature: string }
  | { state: 'delivered' | 'cancellationDelivered' };

/** By notification id. */
type Submissions = Record<string, Submission>;

const storage = createJSONStorage<Submissions>(() => AsyncStorage);

async function announceCancellation(
  notifications: LocalNotificationService,
  alert: Alert,
  previous: Submission | undefined,
): Promise<Submission> {
  // With no earlier submission, this device never followed the departure.
  if (previous !== undefined && previous.state !== 'cancellationDelivered') {
    await notifications.present(buildCancellationNotification(alert));
  }
  return { state: 'cancellationDelivered' };
}

async function scheduleLeaveNotification(
  notifications: LocalNotificationService,
  alert: Alert,
  previous: Submission | undefined,
  isForced: boolean,
): Promise<Submission> {
  if (previous && (previous.state !== 'pending' || previous.fireAtMs <= Date.now())) {
    return { state: 'delivered' };
  }
  const notification = buildLeaveNotification(alert);
  if (getServerNow() >= new Date(alert.notifyAt)) {
    await notifications.present(notification);
    return { state: 'delivered' };
  }

  const isWithinThreshold =
    previous !== undefined &&
    Math.abs(Date.parse(alert.notifyAt) - Date.parse(previous.notifyAt)) <= RESCHEDULE_THRESHOLD_MS;
  const notifyAt = isWithinThreshold ? previous.notifyAt : alert.notifyAt;
  const fireAtMs = toDeviceTimestampMs(notifyAt);
  // A new text, or a new exact-alarm grant, is submitted again with an unchanged time.
  const isExact = await notifications.canScheduleExactly();
  const signature = JSON.stringify([notification, fireAtMs, isExact]);
  if (isForced || signature !== previous?.signature) {
    await notifications.schedule(notification, fireAtMs);
  }
  return { state: 'pending', notifyAt, fireAtMs, signature };
}

/**
 * Makes the OS hold one notification for each of `alerts`, and none for any other alert.
 * `isForced` submits pending notifications again: Android drops the alarms of a force-stopped app.
 */
export async function reconcileNotifications(
  notifications: LocalNotificationService,
  alerts: Alert[],
  isForced: boolean,
): Promise<void> {
  const submissions = (await storage?.getItem(STORAGE_KEY))?.state ?? {};
  const isGranted = (await notifications.getPermission()) === 'granted';
  const keptAlerts = isGranted ? alerts.filter(({ status }) => status !== 'departed') : [];
  const keptIds = keptAlerts.map(getNotificationId);

  const knownIds = new Set([
    ...Object.keys(submissions),
    ...(await notifications.listScheduledIds()),
  ]);
  for (const id of knownIds) {
    if (id.startsWith(NOTIFICATION_ID_PREFIX) && !keptIds.includes(id)) {
      await notifications.cancel(id);
    }
  }

  const state = Object.fromEntries(
    Object.entries(submissions).filter(([id]) => keptIds.includes(id)),
  );
  try {
    for (const alert of keptAlerts) {
      const id = getNotificationId(alert);
      state[id] = isActiveAlert(alert)
        ? await scheduleLeaveNotification(notifications, alert, state[id], isForced)
        : await announceCancellation(notifications, alert, state[id]);
    }
  } finally {
    await storage?.setItem(STORAGE_KEY, { state });
  }
}

export async function clearNotifications(notifications: LocalNotificationService): Promise<void> {
  await notifications.cancelAll();
  await storage?.removeItem(STORAGE_KEY);
}
