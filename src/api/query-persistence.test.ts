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
  queryClient.setQueryData(['older'], 'x'.repeat(800_000), { updatedAt: 2 });
  queryClient.setQueryData(['newer'], 'x'.repeat(800_000), { updatedAt: 3 });

  expect(listSavedQueries().map(({ queryKey }) => queryKey)).toEqual([['newer'], ['small']]);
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
