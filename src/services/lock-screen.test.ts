import { readFileSync } from 'node:fs';

import { liveActivityModule } from '../../modules/live-activity';
import { deviceLockScreen } from './lock-screen';
import type { LockScreenDeparture } from './lock-screen';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `pepin://${path}` }));
jest.mock('../../modules/live-activity', () => ({
  liveActivityModule: { setDepartures: jest.fn() },
}));

const DEPARTURE: LockScreenDeparture = {
  id: '1',
  path: '/departures/key-1',
  lineName: 'A',
  lineMode: 'metro',
  lineColor: '#e8308a',
  lineTextColor: '#000000',
  direction: 'Perrache',
  instructionText: 'Partez à 08:13',
  locationText: 'Bellecour',
  delayText: '',
  updatedText: 'Mis à jour à 08:00',
  staleText: 'Pas d’info depuis 08:00',
  departureAtMs: 2_000,
  staleAtMs: 1_000,
};

it('gives the native module a deep link and a translated channel name', async () => {
  await deviceLockScreen.setDepartures([DEPARTURE]);

  expect(liveActivityModule.setDepartures).toHaveBeenCalledWith(
    [expect.objectContaining({ url: 'pepin:///departures/key-1' })],
    'Départ suivi',
  );
});

it.each([
  'ios/DepartureRecord.swift',
  'android/src/main/java/expo/modules/liveactivity/DepartureRecord.kt',
])('sends exactly the fields that %s declares', async (sourcePath) => {
  const source = readFileSync(`modules/live-activity/${sourcePath}`, 'utf8');
  const declaredFields = source.match(/(?<=@Field va[lr] )\w+/g);

  await deviceLockScreen.setDepartures([DEPARTURE]);

  const record = jest.mocked(liveActivityModule.setDepartures).mock.lastCall?.[0][0];
  expect(Object.keys({ ...record }).sort()).toEqual(declaredFields?.sort());
});
