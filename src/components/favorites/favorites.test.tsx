import { screen } from '@testing-library/react-native';

import { buildLine, buildStop } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';

import { NewReportSheet } from '@/components/new-report/new-report-sheet';
import { SearchScreen } from '@/components/search/search-screen';
import { updateFavorites } from '@/stores/favorites-store';

import { CommuteCard } from './commute-card';
import { FavoriteLineButton } from './favorite-buttons';

const LINES = ['A', 'B', 'D'].map((shortName) =>
  buildLine({ id: `lyon-metro-${shortName.toLowerCase()}`, shortName }),
);
const INTERCHANGE = buildStop({ lineIds: ['lyon-metro-a', 'lyon-metro-d'] });
const ROUTES = { 'GET /lines': { items: LINES }, 'GET /similar-reports': { items: [] } };

function setFavoriteLines(lineIds: string[]) {
  updateFavorites('lyon', () => ({ lineIds }));
}

function listLineToggles(options: { checked?: boolean } = {}) {
  return screen
    .queryAllByRole('checkbox', options)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

describe('report sheet', () => {
  it.each([
    ['the only favourite at the stop', ['lyon-metro-b', 'lyon-metro-d'], ['Métro D']],
    ['no line when two favourites serve the stop', ['lyon-metro-a', 'lyon-metro-d'], []],
  ])('selects %s', async (_, favoriteLineIds, expectedNames) => {
    setFavoriteLines(favoriteLineIds);
    const routes = { ...ROUTES, 'GET /stops': { items: [INTERCHANGE] } };

    await renderScreen(<NewReportSheet />, { position: INTERCHANGE, routes });

    await screen.findByRole('checkbox', { name: 'Métro A' });
    expect(listLineToggles({ checked: true })).toEqual(expectedNames);
  });

  it("offers a favourite bus line's saved stop when the nearby stops cannot load", async () => {
    setFavoriteLines(['lyon-bus-c3']);
    const bus = buildLine({ id: 'lyon-bus-c3', shortName: 'C3', mode: 'bus' });
    const stop = { id: 'lyon-cusset', name: 'Cusset', lat: 45.7, lng: 4.9 };
    const routes = {
      ...ROUTES,
      'GET /lines': { items: [...LINES, bus] },
      'GET /lines/lyon-bus-c3': {
        ...bus,
        stops: [{ ...stop, connectionLineIds: ['lyon-metro-a'] }],
      },
      'GET /stops': failWithNetworkError,
    };

    await renderScreen(<NewReportSheet />, { position: stop, routes });

    await screen.findByRole('radio', { name: /^Cusset/, checked: true });
    expect(listLineToggles({ checked: true })).toEqual(['Bus C3']);
  });
});

it('lists a favourite before a better match in search', async () => {
  updateFavorites('lyon', () => ({ stops: [buildStop({ id: 'lyon-belges' })] }));
  const items = [buildStop(), buildStop({ id: 'lyon-belges', name: 'Belges' })].map((stop) => ({
    ...stop,
    kind: 'stop',
    landmarkName: null,
  }));
  const { user } = await renderScreen(<SearchScreen />, {
    routes: { 'GET /locations': { items } },
  });

  await user.paste(screen.getByRole('searchbox'), 'bel');

  await screen.findByText('Belges');
  expect(screen.getAllByText(/^Bel/).map(({ props }) => props.children)).toEqual([
    'Belges',
    'Bellecour',
  ]);
});

it('refuses a thirteenth favourite line', async () => {
  setFavoriteLines(Array.from({ length: 12 }, (_, index) => `lyon-bus-${index}`));
  const { user } = await renderScreen(<FavoriteLineButton line={buildLine()} />);

  await user.press(screen.getByRole('button', { name: 'Ajouter Métro A aux favoris' }));

  expect(screen.getByText('12 au maximum : retirez d’abord un favori.')).toBeOnTheScreen();
});

describe("the map's card", () => {
  it('groups the lines by status, worst first', async () => {
    setFavoriteLines(['lyon-metro-a', 'lyon-metro-b', 'lyon-metro-d']);
    const items = [{ lineId: 'lyon-metro-d', status: 'severe' }];

    await renderScreen(<CommuteCard />, { routes: { ...ROUTES, 'GET /line-statuses': { items } } });

    expect(
      await screen.findByLabelText(
        'Mes lignes. Métro D, Très perturbé. Métro A, Métro B, Aucun signalement',
      ),
    ).toBeOnTheScreen();
  });

  it('does not say "Aucun signalement" when the statuses cannot load', async () => {
    setFavoriteLines(['lyon-metro-a']);

    await renderScreen(<CommuteCard />, { routes: { 'GET /line-statuses': failWithNetworkError } });

    expect(
      await screen.findByLabelText('Mes lignes. Métro A, Info indisponible'),
    ).toBeOnTheScreen();
  });
});
