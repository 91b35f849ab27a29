import { buildUser } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MascotPicker } from './mascot-picker';

it('opens the Paywall for a locked mascot', async () => {
  const { user } = await renderScreen(<MascotPicker user={buildUser({ isPremium: false })} />);

  await user.press(screen.getByRole('radio', { name: 'Renard, réservé à Premium' }));

  expect(router.push).toHaveBeenCalledWith('/paywall');
});

it('returns to the saved mascot when the change fails', async () => {
  const me = buildUser({ isPremium: true, mascotId: 'cat' });
  const routes = { 'PATCH /me': failWithNetworkError };
  const { user } = await renderScreen(<MascotPicker user={me} />, { me, routes });

  await user.press(screen.getByRole('radio', { name: 'Renard' }));

  expect(await screen.findByText(/^Pas de connexion/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Chat' })).toBeChecked();
});
