import { dehydrate } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { queryClient } from './query-client';
import { serializeCache } from './query-persistence';

function listSavedQueries() {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  const saved: PersistedClient = JSON.parse(
    serializeCache({ timestamp: 0, buster: '', clientState }),
  );
  return saved.clientState.queries;
}

it('leaves out the oldest query that would pass the row limit', () => {
  queryClient.setQueryData(['small'], 'x', { updatedAt: 1 });
  queryClient.setQueryData(['older'], 'x'.repeat(1_000_000), { updatedAt: 2 });
  queryClient.setQueryData(['newer'], 'x'.repeat(1_000_000), { updatedAt: 3 });

  expect(listSavedQueries().map(({ queryKey }) => queryKey)).toEqual([['newer'], ['small']]);
});

it('keeps an essential query before a newer one', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['lines'],
    queryFn: () => 'x'.repeat(1_000_000),
    meta: { isEssential: true },
  });
  queryClient.setQueryData(['newer'], 'x'.repeat(1_000_000), { updatedAt: Date.now() + 1 });

  expect(listSavedQueries().map(({ queryKey }) => queryKey)).toEqual([['lines']]);
});

it.each([
  ['ASCII', 'x'],
  ['three-byte characters', '’'],
  ['emoji', '🚇'],
])('stays under the 2 MB that Android reads from one row, with %s', (_, character) => {
  const queryKeys = Array.from({ length: 60 }, (__, index) => ['reports', index]);
  queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, character.repeat(50_000)));

  const { byteLength } = new TextEncoder().encode(JSON.stringify(listSavedQueries()));

  expect(byteLength).toBeGreaterThan(1_500_000);
  expect(byteLength).toBeLessThan(2_000_000);
});

it('saves the data and age of a query whose refetch failed', async () => {
  queryClient.setQueryData(['lines'], 'cached', { updatedAt: 1 });

  await queryClient.prefetchQuery({
    queryKey: ['lines'],
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(listSavedQueries()).toMatchObject([
    { state: { status: 'success', data: 'cached', dataUpdatedAt: 1 } },
  ]);
});
