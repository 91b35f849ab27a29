import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { hoursToMilliseconds } from 'date-fns';

import { queryClient } from './query-client';

// The cache is one AsyncStorage row, which Android cannot read back past 2 MB of UTF-8.
const MAX_CACHE_BYTES = 1_800_000;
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

function compareByPriority(left: PersistedQuery, right: PersistedQuery): number {
  return (
    Number(right.meta?.isEssential === true) - Number(left.meta?.isEssential === true) ||
    right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

/** Serializes the queries that fit in MAX_CACHE_BYTES: the essential ones, then the newest. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(removeError).sort(compareByPriority);
  const encoder = new TextEncoder();
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const { byteLength } = encoder.encode(JSON.stringify(query));
    if (byteLength <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteLength;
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
