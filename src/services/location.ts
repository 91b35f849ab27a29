import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { Coordinates } from '@/lib/geo';

const WATCH_DISTANCE_INTERVAL_M = 10;

/** `denied` means that only the system settings can grant the permission. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Position extends Coordinates {
  /** Infinity when the device gives no accuracy. */
  accuracyM: number;
  /** On the device's clock. */
  timestampMs: number;
}

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  getCurrentPosition: () => Promise<Position>;
  /** Resolves with the function that stops the watch. */
  watchPosition: (listener: (position: Position) => void) => Promise<() => void>;
  openSettings: () => Promise<void>;
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? Infinity,
    timestampMs: timestamp,
  };
}

export const deviceLocation: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getCurrentPosition: async () =>
    toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: WATCH_DISTANCE_INTERVAL_M,
        // The watch restarts on each return to the foreground, so the dialog would loop.
        mayShowUserSettingsDialog: false,
      },
      (location) => {
        listener(toPosition(location));
      },
    );
    return () => {
      subscription.remove();
    };
  },
  openSettings,
};
