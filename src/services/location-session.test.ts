import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { deviceLocationSession } from './location-session';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTICE = { title: 'Alerte de départ active', body: 'Pépin suit les retards.' };
const expo = jest.mocked(Location);

function setDevice({ granted = true, isEnabled = true, appState = 'active' }) {
  expo.getForegroundPermissionsAsync.mockResolvedValue({ granted } as never);
  expo.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Object.assign(AppState, { currentState: appState });
}

afterEach(() => deviceLocationSession.stop());

it('starts one low-power session that also reports a stationary rider', async () => {
  setDevice({});

  await deviceLocationSession.start(NOTICE);
  await deviceLocationSession.start(NOTICE);

  expect(expo.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      'pepin-location-session',
      {
        accuracy: 2,
        timeInterval: 30_000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Alerte de départ active' },
      },
    ],
  ]);
});

it.each([{ granted: false }, { isEnabled: false }, { appState: 'background' }])(
  'does not start with %j',
  async (device) => {
    setDevice(device);

    await deviceLocationSession.start(NOTICE);

    expect(expo.startLocationUpdatesAsync).not.toHaveBeenCalled();
  },
);

it.each([
  [true, 1],
  [false, 0],
])('when the OS reports a session as %s, stops it %i time', async (hasStarted, expectedCount) => {
  expo.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await deviceLocationSession.stop();

  expect(expo.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});
