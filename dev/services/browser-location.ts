import type { LocationPermission, LocationService, Position } from '@/services/location';

import { LOCATION_DENIED_KEY } from './browser-settings';

function toPosition({ coords }: GeolocationPosition): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: Date.now(),
  };
}

let watchedPosition: Position | null = null;

function getCurrentPosition(): Promise<Position> {
  // While a watch runs, Chromium answers a one-off request only once the device has moved.
  if (watchedPosition !== null) {
    return Promise.resolve({ ...watchedPosition, timestampMs: Date.now() });
  }
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toPosition(position)),
      (error) => reject(new Error(`Geolocation failed with code ${error.code}`)),
    );
  });
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') {
    return state;
  }
  return sessionStorage.getItem(LOCATION_DENIED_KEY) === null ? 'undetermined' : 'denied';
}

export const browserLocation: LocationService = {
  getPermission,
  getCurrentPosition,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      await getCurrentPosition().catch(() => sessionStorage.setItem(LOCATION_DENIED_KEY, 'true'));
    }
    return getPermission();
  },
  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((position) => {
      watchedPosition = toPosition(position);
      listener(watchedPosition);
    });
    return Promise.resolve(() => {
      watchedPosition = null;
      navigator.geolocation.clearWatch(watchId);
    });
  },
  openSettings() {
    window.alert('Autorisez la position dans les réglages du site, puis rechargez la page.');
    return Promise.resolve();
  },
};
