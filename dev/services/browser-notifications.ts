import type {
  LocalNotification,
  LocalNotificationService,
  NotificationPermission,
} from '@/services/local-notifications';
import { showToast } from '@/ui/toast-store';

import {
  NOTIFICATION_OPEN_EVENT,
  NOTIFICATION_PERMISSION_KEY,
  NOTIFICATIONS_KEY,
} from './browser-settings';

const DELIVERY_CHECK_INTERVAL_MS = 1_000;

export interface StoredNotification extends LocalNotification {
  fireAtMs: number;
  isDelivered: boolean;
}

// localStorage plays the OS: it survives a reload, and the end-to-end tests read it.
function readNotifications(): StoredNotification[] {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '[]') as StoredNotification[];
}

function replaceNotification(id: string, replacement?: StoredNotification): Promise<void> {
  const others = readNotifications().filter((notification) => notification.id !== id);
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(others.concat(replacement ?? [])));
  return Promise.resolve();
}

function listPendingNotifications(): StoredNotification[] {
  return readNotifications().filter(({ isDelivered }) => !isDelivered);
}

function present(notification: LocalNotification): Promise<void> {
  showToast(`${notification.title}\n${notification.body}`);
  const delivered = { ...notification, fireAtMs: Date.now(), isDelivered: true };
  return replaceNotification(notification.id, delivered);
}

function deliverDueNotifications(): void {
  for (const notification of listPendingNotifications()) {
    if (notification.fireAtMs <= Date.now()) {
      void present(notification);
    }
  }
}

function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem(NOTIFICATION_PERMISSION_KEY) ?? 'undetermined';
  return Promise.resolve(permission as NotificationPermission);
}

function grantPermission(): Promise<void> {
  localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
  return Promise.resolve();
}

export function createBrowserNotifications(): LocalNotificationService {
  setInterval(deliverDueNotifications, DELIVERY_CHECK_INTERVAL_MS);
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        await grantPermission();
      }
      return getPermission();
    },
    openSettings: grantPermission,
    canScheduleExactly: () => Promise.resolve(true),
    openExactAlarmSettings: () => Promise.resolve(),
    present,
    schedule: (notification, fireAtMs) =>
      replaceNotification(notification.id, { ...notification, fireAtMs, isDelivered: false }),
    listScheduledIds: () => Promise.resolve(listPendingNotifications().map(({ id }) => id)),
    cancel: (id) => replaceNotification(id),
    cancelAll() {
      localStorage.removeItem(NOTIFICATIONS_KEY);
      return Promise.resolve();
    },
    onOpen(listener) {
      const handleOpen = (event: Event): void => listener((event as CustomEvent<string>).detail);
      window.addEventListener(NOTIFICATION_OPEN_EVENT, handleOpen);
      return () => window.removeEventListener(NOTIFICATION_OPEN_EVENT, handleOpen);
    },
  };
}
