import { buildDeparture, getInstantIn } from '@jest-support/departure-builders';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';

import type { Departure } from '@/api/departures';

import { DepartureScreen } from './departure-screen';

const PARAMS = { departureKey: 'departure-1' };

function buildCall(stopName: string, cancelled: boolean) {
  const expectedAt = '2027-01-12T07:15:00Z';
  return {
    stopId: stopName,
    stopName,
    scheduledAt: expectedAt,
    expectedAt,
    delayMin: 0,
    cancelled,
    canAlight: true,
  };
}

function renderDeparture(overrides: Partial<Departure> = {}) {
  const detail = {
    departure: buildDeparture(overrides),
    calls: [buildCall('Ampère', true), buildCall('Perrache', false)],
    nextDeparture: buildDeparture({ departureKey: 'departure-2' }),
    source: 'realtime',
    updatedAt: getInstantIn(0),
    isStale: false,
  };
  return renderScreen(<DepartureScreen />, {
    params: PARAMS,
    routes: { 'GET /departures/departure-1': detail },
  });
}

it('tells the served stops from the skipped ones', async () => {
  await renderDeparture();

  expect(await screen.findByRole('button', { name: 'Perrache, 08:15' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ampère, Non desservi' })).toBeOnTheScreen();
});

it.each([
  ['Supprimé', { cancelled: true }],
  ['Parti', { expectedAt: getInstantIn(-120) }],
])('offers the next departure instead of the bell when it is "%s"', async (status, overrides) => {
  await renderDeparture(overrides);

  expect(await screen.findByText(status)).toBeOnTheScreen();
  expect(screen.getByText('Départ suivant')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Me dire quand partir' })).toBeNull();
});

it('says when a departure is no longer known', async () => {
  await renderScreen(<DepartureScreen />, { params: PARAMS });

  expect(await screen.findByText('Ce départ n’est plus annoncé')).toBeOnTheScreen();
});
