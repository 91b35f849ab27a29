import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { hoursToMilliseconds } from 'date-fns';

import { queryClient } from './query-client';

// The cache is one AsyncStorage row, which Android cannot read back past about 2 MB.
const MAX_CACHE_LENGTH = 1_400_000;
const MAX_CACHE_AGE_MS = hoursToMilliseconds(7 * 24);
const WRITE_THROTTLE_MS = 2_000;
// Change it when a persisted response changes shape.
const CACHE_VERSION = '1';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// An error does not survive JSON; the data of a failed refetch is restored as stale data.
function removeError(query: PersistedQuery): PersistedQuery {
  const state = { ...query.state, error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, status: 'success', isInvalidated: true } };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(removeError)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'pepin-queries',
  throttleTime: WRITE_THROTTLE_MS,
  serialize: serializeCache,
});

export function restoreQueries(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
  });
}

export function saveQueriesOnChange(): void {
  persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
}
