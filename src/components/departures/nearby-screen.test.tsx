import { buildReport } from '@jest-support/builders';
import { buildDeparture, buildDepartureList, getInstantIn } from '@jest-support/departure-builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import type { FakeRoutes, RecordedRequest } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Departure } from '@/api/departures';
import { usePositionStore } from '@/stores/position-store';

import { useCatchableFilterStore } from './catchable-filter-store';
import { NearbyScreen } from './nearby-screen';
import { usePickedStopStore } from './picked-stop-store';

const POSITION = { lat: 45.7578, lng: 4.8335 };
const ROW = { name: /^Métro A vers Perrache/ };
const BUS = buildDeparture({
  departureKey: 'bus',
  direction: 'Cusset',
  line: { id: 'lyon-bus-c3', shortName: 'C3', mode: 'bus', color: '#697a84' },
});

function renderNearby(reply: FakeRoutes[string] = buildDepartureList(), routes: FakeRoutes = {}) {
  return renderScreen(<NearbyScreen />, {
    position: POSITION,
    routes: { 'GET /departures': reply, ...routes },
  });
}

function renderRow(overrides: Partial<Departure>) {
  return renderNearby(buildDepartureList({ items: [buildDeparture(overrides)] }));
}

function moveRider(lat: number) {
  const position = { ...POSITION, lat, accuracyM: 10, timestampMs: Date.now() };
  act(() => usePositionStore.setState({ position }));
}

function renderMissedBuses() {
  const missedBuses = ['1', '2', '3', '4'].map((departureKey) => ({
    ...BUS,
    departureKey,
    walkMin: 12,
    catchable: false,
  }));
  return renderNearby(buildDepartureList({ items: [...missedBuses, buildDeparture()] }));
}

beforeEach(() => {
  usePickedStopStore.setState({}, true);
  useCatchableFilterStore.setState({ isCatchableOnly: false });
});

it('starts the list at the first departure that the rider can reach', async () => {
  await renderMissedBuses();

  expect(await screen.findByRole('button', ROW)).toBeOnTheScreen();
  expect(screen.queryByText('Cusset')).toBeNull();
});

it('shows the earlier departures on request', async () => {
  const { user } = await renderMissedBuses();

  await user.press(await screen.findByRole('button', { name: '4 départs trop justes à pied' }));

  expect(await screen.findAllByText('Cusset')).toHaveLength(4);
});

it('says "Sur place" for a walk of 0 min', async () => {
  await renderRow({ walkMin: 0 });

  expect(await screen.findByText('Sur place · À temps')).toBeOnTheScreen();
});

it('reads a row as one sentence', async () => {
  await renderRow({ delayMin: 4, track: '2', shortTrain: true, airConditioned: true });

  expect(await screen.findByRole('button', ROW)).toHaveAccessibleName(
    /Bellecour, dans 10 minutes, en temps réel, Retard 4 min, 3 min à pied, À temps, Voie 2, Train court, Climatisé$/,
  );
});

it('says nothing about air conditioning when it is unknown', async () => {
  await renderRow({ airConditioned: null });

  expect(await screen.findByRole('button', ROW)).not.toHaveAccessibleName(/climatisé/i);
});

it('gives a cancelled departure no bell', async () => {
  await renderRow({ cancelled: true, catchable: false });

  expect(await screen.findByText('Supprimé')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Me prévenir/ })).toBeNull();
});

it('opens the remaining stops of a row', async () => {
  const { user } = await renderNearby();

  await user.press(await screen.findByRole('button', ROW));

  expect(router.push).toHaveBeenCalledWith('/departures/departure-1');
});

it('marks a line that has a report and a blocking message', async () => {
  const message = { id: '1', lineIds: ['lyon-metro-a'], severity: 'blocking', isActive: true };
  await renderNearby(undefined, {
    'GET /reports': { version: 1, items: [buildReport()] },
    'GET /traffic-messages': { items: [message] },
  });

  const name = /Trafic interrompu sur la ligne, 1 signalement sur la ligne$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderNearby(({ query }: RecordedRequest) =>
    buildDepartureList(query.cursor === 'next' ? { items: [BUS] } : { nextCursor: 'next' }),
  );

  fireEvent(await screen.findByRole('button', ROW), 'endReached');

  expect(await screen.findByText('Cusset')).toBeOnTheScreen();
});

it('filters the cached rows by mode while offline', async () => {
  const { api, user } = await renderNearby(buildDepartureList({ items: [buildDeparture(), BUS] }));
  await screen.findByText('Perrache');
  api.setRoutes({ 'GET /departures': failWithNetworkError });

  await user.press(screen.getByRole('checkbox', { name: 'Bus' }));

  expect(await screen.findByText(/^Hors ligne/)).toBeOnTheScreen();
  expect(screen.getByText('Cusset')).toBeOnTheScreen();
  expect(screen.queryByText('Perrache')).toBeNull();
});

it('keeps the last rows with their time when a refresh fails', async () => {
  const { api, user } = await renderNearby();
  await screen.findByText(/^Temps réel ·/);
  api.setRoutes({ 'GET /departures': failWithNetworkError });

  await user.press(screen.getByRole('button', { name: 'Actualiser' }));

  expect(await screen.findByText(/^Dernières données : /)).toBeOnTheScreen();
  expect(screen.getByRole('button', ROW)).toBeOnTheScreen();
});

it('says "Info indisponible" when there is no answer and no cache', async () => {
  await renderNearby(failWithNetworkError);

  expect(await screen.findByText('Info indisponible')).toBeOnTheScreen();
});

it('fetches again when the rider has walked 100 m', async () => {
  const { api } = await renderNearby();
  await screen.findByText(/^3 min/);
  api.setRoutes({
    'GET /departures': buildDepartureList({ items: [buildDeparture({ walkMin: 1 })] }),
  });

  moveRider(45.7587);

  expect(await screen.findByText(/^1 min/)).toBeOnTheScreen();
});

it('hides cached walking times that were measured from elsewhere', async () => {
  const { api } = await renderNearby();
  await screen.findByText(/^3 min/);
  api.setRoutes({ 'GET /departures': failWithNetworkError });

  moveRider(45.77);

  await screen.findByText(/^Hors ligne/);
  expect(screen.getByRole('button', ROW)).not.toHaveAccessibleName(/à pied|À temps/);
});

it.each([
  [{ stopCount: 0 }, 'Aucun arrêt à moins de 800 m'],
  [{ firstDeparture: buildDeparture({ expectedAt: getInstantIn(14_400) }) }, 'Prochain départ'],
  [{}, 'Aucun départ prévu'],
])('explains an empty list (%#)', async (overrides, text) => {
  await renderNearby(buildDepartureList({ items: [], ...overrides }));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('shows the remembered stop without walking times when location is denied', async () => {
  usePickedStopStore.setState({ lyon: { id: 'lyon-foch', name: 'Foch', isPreferred: false } });

  const { api } = await renderScreen(<NearbyScreen />, {
    routes: { 'GET /departures': buildDepartureList() },
  });

  expect(await screen.findByRole('button', ROW)).not.toHaveAccessibleName(/à pied/);
  expect(api.requests).toContainEqual(
    expect.objectContaining({
      route: 'GET /departures',
      query: { network: 'lyon', stopId: 'lyon-foch' },
    }),
  );
});
