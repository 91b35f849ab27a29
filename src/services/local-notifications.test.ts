import * as Notifications from 'expo-notifications';

import { createDeviceNotifications } from './local-notifications';
import type { LocalNotification } from './local-notifications';

jest.mock('../../modules/live-activity', () => ({
  liveActivityModule: { canScheduleExactAlarms: async () => false },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION: LocalNotification = {
  id: 'alert-1',
  channel: 'alerts',
  title: 'Partez maintenant',
  body: 'A vers Perrache',
  path: '/departures/key-1',
};

const expo = jest.mocked(Notifications);
const notifications = createDeviceNotifications();

it('schedules a time-sensitive notification on a high-importance channel', async () => {
  const fireAtMs = Date.now() + 600_000;

  await notifications.schedule(NOTIFICATION, fireAtMs);

  expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith('alerts', {
    name: 'Alertes de départ',
    importance: 6,
  });
  expect(expo.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'alert-1',
    content: { data: { path: '/departures/key-1' }, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: fireAtMs, channelId: 'alerts' },
  });
});

it('presents a notification whose time is too near for a trigger, in place of the pending one', async () => {
  await notifications.schedule(NOTIFICATION, Date.now() + 500);

  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
  expect(expo.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    channelId: 'alerts',
  });
});

it('cancels a notification whether it is pending or delivered', async () => {
  await notifications.cancel('alert-1');

  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
  expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('alert-1');
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the status %j as %s', async (status, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await notifications.getPermission()).toBe(expected);
});

it('creates the Android channels before it prompts', async () => {
  expo.requestPermissionsAsync.mockImplementation(
    async () => ({ granted: expo.setNotificationChannelAsync.mock.calls.length === 2 }) as never,
  );

  expect(await notifications.requestPermission()).toBe('granted');
});

it('reports, once, the tap that launched the app', () => {
  const listener = jest.fn();
  const response = { notification: { request: { content: { data: { path: '/departures/x' } } } } };
  expo.getLastNotificationResponse.mockReturnValue(response as never);

  notifications.onOpen(listener);

  expect(listener).toHaveBeenCalledWith('/departures/x');
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reads the exact-alarm grant from the native module', async () => {
  expect(await notifications.canScheduleExactly()).toBe(false);
});
