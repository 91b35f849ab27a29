import { Pressable, View } from 'react-native';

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

export function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeServices(
  permission: LocationPermission,
  position: Position | null,
): Services {
  return {
    apiUrl: FAKE_API_URL,
    map: fakeMap,
    location: createFakeLocation(permission, position),
    secureStorage: createFakeSecureStorage(),
    fileSharing: { shareJson: jest.fn(async () => undefined) },
    crashReporter: { captureError: jest.fn() },
  };
}
