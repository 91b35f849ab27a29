import { failWithNetworkError, replyWithError } from '@jest-support/fake-api';
import type { FakeRoutes } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session-store';

import { SettingsScreen } from './settings-screen';

function renderSettings(routes: FakeRoutes) {
  return renderScreen(<SettingsScreen />, { isSignedIn: true, routes });
}

it('offers the terms and the contact, and no account action, when signed out', async () => {
  await renderScreen(<SettingsScreen />);

  expect(screen.getByText('Conditions d’utilisation')).toBeOnTheScreen();
  expect(screen.getByText('contact@pepin.test')).toBeOnTheScreen();
  expect(screen.queryByText('Supprimer mon compte')).toBeNull();
});

it('shares nothing and says so when the export fails', async () => {
  const { user, services } = await renderSettings({ 'GET /me/export': failWithNetworkError });

  await user.press(screen.getByText('Exporter mes données'));

  expect(await screen.findByText('L’export a échoué')).toBeOnTheScreen();
  expect(services.fileSharing.shareJson).not.toHaveBeenCalled();
});

it('keeps the session and shows the error when the deletion fails', async () => {
  const { user } = await renderSettings({
    'DELETE /me': replyWithError(503, 'SERVICE_UNAVAILABLE'),
  });
  await user.press(screen.getByText('Supprimer mon compte'));

  await user.press(screen.getByRole('button', { name: 'Supprimer définitivement' }));

  expect(await screen.findByText(/^Le service est indisponible/)).toBeOnTheScreen();
  expect(useSessionStore.getState().session).not.toBeNull();
});

it('signs out offline, and sends the token to revoke', async () => {
  const { api, user } = await renderSettings({ 'POST /auth/logout': failWithNetworkError });
  await user.press(screen.getByText('Se déconnecter'));

  await user.press(screen.getAllByRole('button', { name: 'Se déconnecter' }).reverse()[0]);

  const request = api.requests.find(({ route }) => route === 'POST /auth/logout');
  expect(useSessionStore.getState().session).toBeNull();
  expect(request?.headers.get('Authorization')).toBe('Bearer test-token');
});
