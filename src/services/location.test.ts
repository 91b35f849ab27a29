import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expected) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await deviceLocation.getPermission()).toBe(expected);
});

it('treats a fix with no accuracy as imprecise', async () => {
  const fix = { coords: { latitude: 45.75, longitude: 4.83, accuracy: null }, timestamp: 1 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(fix as Location.LocationObject);

  expect(await deviceLocation.getCurrentPosition()).toEqual({
    lat: 45.75,
    lng: 4.83,
    accuracyM: Infinity,
    timestampMs: 1,
  });
});
