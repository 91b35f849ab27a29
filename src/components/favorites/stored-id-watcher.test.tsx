import { waitFor } from '@testing-library/react-native';

import { buildLine, buildStop } from '@jest-support/builders';
import { failWithNetworkError } from '@jest-support/fake-api';
import type { FakeRoutes } from '@jest-support/fake-api';
import { renderScreen } from '@jest-support/render-screen';

import { queryClient } from '@/api/query-client';
import { updateFavorites, useFavoritesStore } from '@/stores/favorites-store';
import { toggleLineFilter, useFilterStore } from '@/stores/filter-store';

import { StoredIdWatcher } from './stored-id-watcher';

const OLD_LINE_ID = 'lyon-metro-old';

function getStoredLineIds() {
  return {
    favorites: useFavoritesStore.getState().byNetwork.lyon?.lineIds,
    filters: useFilterStore.getState().lineIdsByNetwork.lyon,
  };
}

function renderWithOldLine(reply: FakeRoutes[string]) {
  updateFavorites('lyon', () => ({ lineIds: [OLD_LINE_ID, 'lyon-metro-a'] }));
  toggleLineFilter('lyon', OLD_LINE_ID);
  return renderScreen(<StoredIdWatcher />, { routes: { [`GET /lines/${OLD_LINE_ID}`]: reply } });
}

it('replaces a merged line by the line that absorbed it', async () => {
  await renderWithOldLine({ ...buildLine(), stops: [buildStop()] });

  await waitFor(() =>
    expect(getStoredLineIds()).toEqual({ favorites: ['lyon-metro-a'], filters: ['lyon-metro-a'] }),
  );
});

it('keeps a retired line as a favourite and removes its filter', async () => {
  await renderWithOldLine({ ...buildLine({ id: OLD_LINE_ID }), stops: [] });

  await waitFor(() =>
    expect(getStoredLineIds()).toEqual({ favorites: [OLD_LINE_ID, 'lyon-metro-a'], filters: [] }),
  );
});

it('changes nothing when the server is unreachable', async () => {
  await renderWithOldLine(failWithNetworkError);

  await waitFor(() =>
    expect(queryClient.getQueryState(['line', OLD_LINE_ID])?.status).toBe('error'),
  );

  expect(getStoredLineIds()).toEqual({
    favorites: [OLD_LINE_ID, 'lyon-metro-a'],
    filters: [OLD_LINE_ID],
  });
});

it('keeps one favourite when two stops were merged', async () => {
  const stops = [buildStop({ id: 'lyon-old', name: 'Place Bellecour' }), buildStop()];
  updateFavorites('lyon', () => ({ stops }));

  await renderScreen(<StoredIdWatcher />, {
    routes: { 'GET /stops/lyon-old': buildStop(), 'GET /stops/lyon-bellecour': buildStop() },
  });

  await waitFor(() =>
    expect(useFavoritesStore.getState().byNetwork.lyon?.stops).toMatchObject([
      { id: 'lyon-bellecour', name: 'Bellecour' },
    ]),
  );
});
