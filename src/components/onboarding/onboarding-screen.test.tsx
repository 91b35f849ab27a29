import { buildNetwork } from '@jest-support/builders';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences-store';

import { OnboardingScreen } from './onboarding-screen';

function renderOnboarding(params?: { networkId: string }) {
  const items = [buildNetwork(), buildNetwork({ id: 'nice', name: 'Nice', isAvailable: false })];
  return renderScreen(<OnboardingScreen />, {
    networkId: null,
    params,
    routes: { 'GET /networks': { items } },
  });
}

it('saves the network without asking for the location when the rider skips', async () => {
  const { user, services } = await renderOnboarding({ networkId: 'lyon' });

  await user.press(await screen.findByRole('button', { name: 'Plus tard' }));

  expect(usePreferencesStore.getState().networkId).toBe('lyon');
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('disables a network that has no timetable', async () => {
  await renderOnboarding();

  expect(await screen.findByRole('button', { name: /Bientôt disponible/ })).toBeDisabled();
});

it('switches to English', async () => {
  const { user } = await renderOnboarding();

  await user.press(screen.getByRole('button', { name: 'English' }));

  expect(await screen.findByText('Welcome to Pépin')).toBeOnTheScreen();
});
