import * as Location from 'expo-location';
import { AppState } from 'react-native';

export const LOCATION_SESSION_TASK = 'pepin-location-session';

const UPDATE_INTERVAL_MS = 30_000;

/** Android shows this text for as long as the session runs. */
interface SessionNotice {
  title: string;
  body: string;
}

/** Keeps the app running while the screen is locked. The positions are never read. */
export interface LocationSessionService {
  /** Does nothing in the background, or without the location permission. */
  start: (notice: SessionNotice) => Promise<void>;
  stop: () => Promise<void>;
}

// The OS restores a registered task after a restart, but not its foreground service.
let isStartedInProcess = false;

async function canStart(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return (
    granted && (await Location.hasServicesEnabledAsync()) && AppState.currentState === 'active'
  );
}

export const deviceLocationSession: LocationSessionService = {
  async start({ title, body }) {
    if (isStartedInProcess || !(await canStart())) {
      return;
    }
    await Location.startLocationUpdatesAsync(LOCATION_SESSION_TASK, {
      accuracy: Location.Accuracy.Low,
      timeInterval: UPDATE_INTERVAL_MS,
      // A rider who waits at home does not move, and must still get updates.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      // Without the indicator, iOS suspends a low-accuracy session in the background.
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
    isStartedInProcess = true;
  },
  async stop() {
    isStartedInProcess = false;
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_SESSION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_SESSION_TASK);
    }
  },
};
