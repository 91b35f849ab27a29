import { buildUser } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, meQuery, useMe } from '@/api/me';
import { queryClient } from '@/api/query-client';
import { Text } from '@/ui/text';

import { QueryView } from './query-view';

function DisplayName() {
  return <QueryView query={useQuery(meQuery)}>{(me) => <Text>{me.displayName}</Text>}</QueryView>;
}

function SessionName() {
  return <Text>{useMe().data?.displayName ?? 'signed out'}</Text>;
}

it('shows the data after a retry of a failed request', async () => {
  const routes = { 'GET /me': failWithNetworkError };
  const { api, user } = await renderScreen(<DisplayName />, { routes });
  await screen.findByText('Pas de connexion. Vérifiez votre réseau, puis réessayez.');
  api.setRoutes({ 'GET /me': buildUser() });

  await user.press(screen.getByRole('button', { name: 'Réessayer' }));

  expect(await screen.findByText('Strapontin')).toBeOnTheScreen();
});

it('shows cached data with its age when the refetch fails', async () => {
  queryClient.setQueryData(meQuery.queryKey, buildUser(), { updatedAt: Date.now() - 185_000 });

  await renderScreen(<DisplayName />, { routes: { 'GET /me': failWithNetworkError } });

  expect(await screen.findByText('Hors ligne · mis à jour il y a 3 min')).toBeOnTheScreen();
  expect(screen.getByText('Strapontin')).toBeOnTheScreen();
});

it('removes private data from a mounted screen on sign-out', async () => {
  await renderScreen(<SessionName />, { isSignedIn: true });

  act(endSession);

  await waitFor(() => expect(screen.getByText('signed out')).toBeOnTheScreen());
});
