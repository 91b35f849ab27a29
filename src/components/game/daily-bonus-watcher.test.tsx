import { screen } from '@testing-library/react-native';

import { renderScreen } from '@jest-support/render-screen';

import { DailyBonusWatcher } from './daily-bonus-watcher';

const routes = {
  'POST /game/daily-bonus': { grantedFleez: 100, fleezBalance: 1100, streakDayCount: 2 },
};

it('claims the bonus once on a signed-in open and announces it', async () => {
  const { api } = await renderScreen(<DailyBonusWatcher />, { routes, isSignedIn: true });

  expect(await screen.findByText(/\+100 Fleez/)).toBeOnTheScreen();
  expect(api.requests.map(({ route }) => route)).toEqual(['POST /game/daily-bonus']);
});

it('claims nothing while signed out', async () => {
  const { api } = await renderScreen(<DailyBonusWatcher />, { routes });

  expect(api.requests).toEqual([]);
});
