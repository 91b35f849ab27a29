import { buildLine, buildNetwork, buildStop } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { LocationPicker, StopPicker } from './location-picker';
import { useRecentLocationsStore } from './recent-locations-store';
import { SearchScreen } from './search-screen';

const STOP = { ...buildStop(), kind: 'stop', landmarkName: 'Ampère' };
const LINE = { kind: 'line', id: 'lyon-metro-a', name: 'A', termini: ['Perrache', 'Foch'] };
const ADDRESS = {
  kind: 'address',
  name: '5 Rue Mercière',
  postcode: '69002',
  city: 'Lyon',
  lat: 45.763,
  lng: 4.832,
};
const ROUTES = {
  'GET /networks': { items: [buildNetwork()] },
  'GET /lines': { items: [buildLine()] },
  'GET /stops': { items: [buildStop()] },
  'GET /locations': { items: [LINE, STOP, ADDRESS] },
};

beforeEach(() => useRecentLocationsStore.setState({ locationsByNetwork: {} }));

async function renderSearch(text: string, routes = {}) {
  const view = await renderScreen(<SearchScreen />, { routes: { ...ROUTES, ...routes } });
  await view.user.paste(screen.getByLabelText('Ligne, arrêt ou adresse'), text);
  return view;
}

it.each([
  ['Métro A, Perrache ↔ Foch', '/lines/lyon-metro-a'],
  ['Bellecour, Secteur Ampère, Métro A', '/stops/lyon-bellecour'],
  [
    /5 Rue Mercière/,
    { pathname: '/journeys', params: { to: '45.763,4.832', toName: '5 Rue Mercière' } },
  ],
  [
    'Itinéraire vers Bellecour',
    { pathname: '/journeys', params: { to: 'lyon-bellecour', toName: 'Bellecour' } },
  ],
])('opens from the result %s the route %j', async (name, expectedHref) => {
  const { user } = await renderSearch('be');

  await user.press(await screen.findByRole('button', { name }));

  expect(router.push).toHaveBeenCalledWith(expectedHref);
});

it('repeats the query when nothing matches', async () => {
  await renderSearch('zzz', { 'GET /locations': { items: [] } });

  expect(await screen.findByText(/Aucun résultat pour .*zzz/)).toBeOnTheScreen();
});

it('searches the same text again after a failure', async () => {
  const { api, user } = await renderSearch('be', { 'GET /locations': failWithNetworkError });
  const retryButton = await screen.findByRole('button', { name: 'Réessayer' });
  api.setRoutes(ROUTES);

  await user.press(retryButton);

  expect(await screen.findByText('5 Rue Mercière')).toBeOnTheScreen();
});

it('lists a result once among the recent searches after two selections', async () => {
  const { user } = await renderSearch('be');
  await user.press(await screen.findByText('5 Rue Mercière'));
  await user.press(screen.getByText('5 Rue Mercière'));

  await user.press(screen.getByRole('button', { name: 'Effacer la recherche' }));

  expect(screen.getByText('Recherches récentes')).toBeOnTheScreen();
  expect(screen.getAllByText('5 Rue Mercière')).toHaveLength(1);
});

it('suggests central stops to a rider with no position', async () => {
  const onSelect = jest.fn();
  const { user } = await renderScreen(<StopPicker onSelect={onSelect} />, { routes: ROUTES });

  await user.press(await screen.findByRole('button', { name: /^Bellecour/ }));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: 'lyon-bellecour' }));
});

it("picks the rider's position", async () => {
  const onSelect = jest.fn();
  const { user } = await renderScreen(<LocationPicker label="Départ" onSelect={onSelect} />, {
    routes: ROUTES,
    position: { lat: 45.75, lng: 4.83 },
  });

  await user.press(screen.getByRole('button', { name: /Ma position/ }));

  expect(onSelect).toHaveBeenCalledWith({
    kind: 'position',
    name: 'Ma position',
    lat: 45.75,
    lng: 4.83,
  });
});

it('points to the settings when the location permission is denied', async () => {
  await renderScreen(<LocationPicker label="Départ" onSelect={jest.fn()} />, { routes: ROUTES });

  expect(screen.getByText('Autorisez la localisation dans les réglages')).toBeOnTheScreen();
});
