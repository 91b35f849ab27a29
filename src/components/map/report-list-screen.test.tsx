import { buildLine, buildReport } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useFilterStore } from '@/stores/filter-store';

import { ReportListScreen } from './report-list-screen';

const LINE_A = 'lyon-metro-a';
const LINE_D = 'lyon-metro-d';

async function renderList() {
  const items = [
    buildReport({ id: 'delay-a', type: 'delay', lineIds: [LINE_A] }),
    buildReport({ id: 'works-a', type: 'works', lineIds: [LINE_A] }),
    buildReport({ id: 'works-d', type: 'works', lineIds: [LINE_D] }),
    buildReport({ id: 'incident', type: 'incident', lineIds: [] }),
  ];
  const lines = [buildLine(), buildLine({ id: LINE_D, shortName: 'D' })];
  return renderScreen(<ReportListScreen />, {
    routes: { 'GET /reports': { version: 1, items }, 'GET /lines': { items: lines } },
  });
}

it.each([
  ['either of two types', { types: ['delay' as const, 'works' as const] }, '3 signalements'],
  ['either of two lines', { lineIdsByNetwork: { lyon: [LINE_A, LINE_D] } }, '3 signalements'],
  [
    'both a type and a line',
    { types: ['works' as const], lineIdsByNetwork: { lyon: [LINE_A] } },
    '1 signalement',
  ],
  ["another network's line filter", { lineIdsByNetwork: { nice: ['nice-1'] } }, '4 signalements'],
])('lists the reports that pass %s', async (_, filters, expectedTitle) => {
  useFilterStore.setState(filters);

  await renderList();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('says how many reports a filter hides and can show them again', async () => {
  useFilterStore.setState({ types: ['crowding'] });
  const { user } = await renderList();
  await screen.findByText('4 masqués par vos filtres');

  await user.press(screen.getByRole('button', { name: 'Tout afficher' }));

  expect(screen.getByText('4 signalements')).toBeOnTheScreen();
});

it('opens a report from a row that reads as one sentence', async () => {
  const { user } = await renderList();

  await user.press(
    await screen.findByRole('button', { name: 'Retard, Métro A, Bellecour, à l’instant' }),
  );

  expect(router.push).toHaveBeenCalledWith('/reports/delay-a');
});

it('never claims that there is no report when the request fails', async () => {
  await renderScreen(<ReportListScreen />, { routes: { 'GET /reports': failWithNetworkError } });

  expect(await screen.findByText('Info indisponible')).toBeOnTheScreen();
  expect(screen.queryByText('Aucun signalement')).toBeNull();
});
