import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { NetworkId } from '@/api/schemas';
import type { Favorites } from '@/stores/favorites-store';

import type { Rider } from './rider';

export const COMMUTE = {
  home: { name: 'Bellecour', lat: 45.7578, lng: 4.8335 },
  work: { name: 'Charpennes', lat: 45.7703, lng: 4.8633 },
};

/** Writes favourites to the device and restarts the app on the map. */
export async function startWithFavorites(
  rider: Rider,
  favorites: Partial<Favorites>,
  networkId: NetworkId = 'lyon',
): Promise<void> {
  const byNetwork = {
    [networkId]: { lineIds: [], stops: [], home: null, work: null, ...favorites },
  };
  await rider.page.evaluate(
    (json) => localStorage.setItem('pepin-favorites', json),
    JSON.stringify({ state: { byNetwork }, version: 0 }),
  );
  await rider.goto('/');
}

export function findFavoriteStatuses(page: Page): Locator {
  return page.getByRole('button', { name: /^Mes lignes/ });
}

export async function waitUntilSaved({ page }: Rider, queryNames: string[]): Promise<void> {
  const listSavedQueryNames = () =>
    page.evaluate(() => {
      const cache = JSON.parse(localStorage.getItem('pepin-queries') ?? '{}');
      return cache.clientState?.queries.map(({ queryKey }: { queryKey: string[] }) => queryKey[0]);
    });
  await expect.poll(listSavedQueryNames).toEqual(expect.arrayContaining(queryNames));
}

/** Blocks only the API, since the browser must still load the bundle that a phone has installed. */
export async function restartWithoutNetwork(rider: Rider): Promise<void> {
  await rider.page.route(`${rider.api.url}/**`, (route) => route.abort('internetdisconnected'));
  await rider.goto('/');
}
