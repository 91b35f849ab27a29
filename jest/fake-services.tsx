import { Pressable, View } from 'react-native';

import { createInboxPush } from '@/api/inbox-push';
import type { BillingService, BillingStatus } from '@/services/billing';
import type {
  LocalNotificationService,
  NotificationPermission,
} from '@/services/local-notifications';
import type { LocationPermission, LocationService, Position } from '@/services/location';
import type { MapService } from '@/services/map';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';

import { FAKE_API_URL } from './fake-api';

const fakeMap: MapService = {
  MapView: (props) => <View {...(props as object)} testID="map" />,
  Marker: ({ accessibilityLabel, onPress, testID }) => (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={onPress as () => void}
    />
  ),
  Polyline: () => <View testID="polyline" />,
  Circle: () => null,
};

function createFakeLocation(
  permission: LocationPermission,
  position: Position | null,
): LocationService {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    getCurrentPosition: jest.fn(async () => position ?? Promise.reject(new Error('No position'))),
    watchPosition: jest.fn(async () => () => undefined),
    openSettings: jest.fn(async () => undefined),
  };
}

function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeNotifications(
  permission: NotificationPermission = 'granted',
): LocalNotificationService {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    openSettings: jest.fn(async () => undefined),
    canScheduleExactly: jest.fn(async () => true),
    openExactAlarmSettings: jest.fn(async () => undefined),
    present: jest.fn(async () => undefined),
    schedule: jest.fn(async () => undefined),
    listScheduledIds: jest.fn(async () => []),
    cancel: jest.fn(async () => undefined),
    cancelAll: jest.fn(async () => undefined),
    onOpen: jest.fn(() => () => undefined),
  };
}

export function createFakeBilling(overrides: Partial<BillingStatus> = {}): BillingService {
  const status = { isPremium: false, isStoreAvailable: true, priceLabel: null, ...overrides };
  return {
    getStatus: jest.fn(async () => status),
    purchase: jest.fn(async () => ({ ...status, isPremium: true })),
    restore: jest.fn(async () => status),
    onStatusChange: jest.fn(() => () => undefined),
  };
}

export function createFakeServices(
  permission: LocationPermission,
  position: Position | null,
): Services {
  return {
    apiUrl: FAKE_API_URL,
    contactEmail: 'contact@pepin.test',
    map: fakeMap,
    location: createFakeLocation(permission, position),
    secureStorage: createFakeSecureStorage(),
    fileSharing: { shareJson: jest.fn(async () => undefined), deleteSharedFiles: jest.fn() },
    crashReporter: { captureError: jest.fn() },
    notifications: createFakeNotifications(),
    lockScreen: { setDepartures: jest.fn(async () => undefined) },
    locationSession: {
      start: jest.fn(async () => undefined),
      stop: jest.fn(async () => undefined),
    },
    billing: createFakeBilling(),
    push: createInboxPush(),
  };
}
