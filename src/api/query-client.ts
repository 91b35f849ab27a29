import { QueryClient } from '@tanstack/react-query';
import type { Query } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns';

import { useSessionStore } from '@/stores/session-store';

import { isTransientError } from './api-error';

interface QueryMeta extends Record<string, unknown> {
  /** Saves the data to the device, for a start without network. */
  persist?: boolean;
  /** Saved before any other query when the saved cache is full. */
  isEssential?: boolean;
  /** The data is the same for every rider, so it survives a sign-out. */
  isPublic?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

const DEFAULT_STALE_TIME_MS = 5_000;

/** Networks, lines and stops change only when the operator imports a timetable. */
export const TIMETABLE_STALE_TIME_MS = hoursToMilliseconds(1);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Waiting stops at the request timeout: a request is never retried or paused while offline.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: DEFAULT_STALE_TIME_MS,
      gcTime: hoursToMilliseconds(24),
    },
    mutations: { networkMode: 'always' },
  },
});

function isPrivateQuery(query: Query): boolean {
  return query.meta?.isPublic !== true;
}

export function clearPrivateQueries(): void {
  queryClient.removeQueries({ predicate: isPrivateQuery, type: 'inactive' });
  for (const query of queryClient.getQueryCache().findAll({ predicate: isPrivateQuery })) {
    query.reset();
  }
}

/** Refetches what depends on the session. Call it after the screens have rendered the change. */
export function refetchPrivateQueries(): void {
  void queryClient.invalidateQueries({ predicate: isPrivateQuery }, { cancelRefetch: false });
}

/** Retries what a mounted screen could not load while the server was unreachable. */
export function refetchFailedQueries(): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => isTransientError(state.error) },
    { cancelRefetch: false },
  );
}

useSessionStore.subscribe(({ session }, previous) => {
  if (previous.session !== null && session?.userId !== previous.session.userId) {
    clearPrivateQueries();
  }
});
