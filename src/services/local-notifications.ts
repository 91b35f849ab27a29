import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { liveActivityModule } from '../../modules/live-activity';
import { translateChannelName } from './notification-channels.i18n';

const CHANNELS = ['alerts', 'replies'] as const;

// iOS truncates a trigger to the second and rejects a past one; Android drops it silently.
const MIN_SCHEDULE_DELAY_MS = 2_000;

/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces any pending or delivered one with the same id. */
  id: string;
  channel: (typeof CHANNELS)[number];
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface LocalNotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** False when Android may deliver a scheduled notification several minutes late. */
  canScheduleExactly: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
  present: (notification: LocalNotification) => Promise<void>;
  /** `fireAtMs` is on the device's clock. */
  schedule: (notification: LocalNotification, fireAtMs: number) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Removes the notification, pending or delivered. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  onOpen: (listener: (path: string) => void) => () => void;
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(channel: LocalNotification['channel']): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(channel, {
    name: translateChannelName(channel),
    importance: channel === 'alerts' ? HIGH : DEFAULT,
  });
}

async function submitNotification(
  { id, channel, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel(channel);
  const interruptionLevel = channel === 'alerts' ? 'timeSensitive' : 'active';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true, interruptionLevel },
    trigger,
  });
}

async function present(notification: LocalNotification): Promise<void> {
  // On Android, an immediate notification leaves the alarm with the same id pending.
  await Notifications.cancelScheduledNotificationAsync(notification.id);
  await submitNotification(notification, { channelId: notification.channel });
}

function schedule(notification: LocalNotification, fireAtMs: number): Promise<void> {
  if (fireAtMs - Date.now() < MIN_SCHEDULE_DELAY_MS) {
    return present(notification);
  }
  return submitNotification(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: fireAtMs,
    channelId: notification.channel,
  });
}

function onOpen(listener: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path === 'string') {
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => {
    subscription.remove();
  };
}

export function createDeviceNotifications(): LocalNotificationService {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await Promise.all(CHANNELS.map(createChannel));
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings,
    canScheduleExactly: () => liveActivityModule.canScheduleExactAlarms(),
    openExactAlarmSettings: () => liveActivityModule.openExactAlarmSettings(),
    present,
    schedule,
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onOpen,
  };
}
