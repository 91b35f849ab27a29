import { buildReport, buildStop } from '@jest-support/builders';
import { buildDeparture, buildDepartureList } from '@jest-support/departure-builders';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { StopScreen } from './stop-screen';

function renderStop() {
  const reports = [
    buildReport({ id: 'here' }),
    buildReport({ id: 'on-line', stopId: 'lyon-foch', stopName: 'Foch' }),
    buildReport({
      id: 'elsewhere',
      stopId: 'lyon-cuire',
      stopName: 'Cuire',
      lineIds: ['lyon-metro-c'],
    }),
  ];
  return renderScreen(<StopScreen />, {
    params: { stopId: 'lyon-bellecour' },
    position: { lat: 45.8, lng: 4.9 },
    routes: {
      'GET /stops/lyon-bellecour': buildStop(),
      'GET /departures': buildDepartureList({
        items: [buildDeparture({ walkMin: 113, catchable: false })],
      }),
      'GET /reports': { version: 1, items: reports },
    },
  });
}

it('gives no walking time to a stop across town', async () => {
  await renderStop();

  expect(await screen.findByRole('button', { name: /^Métro A vers/ })).not.toHaveAccessibleName(
    /à pied/,
  );
});

it('offers to switch network for a stop of another network', async () => {
  await renderScreen(<StopScreen />, {
    params: { stopId: 'nice-garibaldi' },
    routes: { 'GET /stops/nice-garibaldi': buildStop({ id: 'nice-garibaldi', networkId: 'nice' }) },
  });

  expect(await screen.findByRole('button', { name: 'Changer de réseau' })).toBeOnTheScreen();
});

it('opens a line of the stop', async () => {
  const { user } = await renderStop();

  await user.press(await screen.findByRole('button', { name: 'Métro A' }));

  expect(router.push).toHaveBeenCalledWith('/lines/lyon-metro-a');
});

it('lists the reports at the stop and on its lines only', async () => {
  const { user } = await renderStop();

  await user.press(await screen.findByRole('tab', { name: 'Signalements · 2' }));

  expect(screen.getByText('Foch')).toBeOnTheScreen();
  expect(screen.queryByText('Cuire')).toBeNull();
});
