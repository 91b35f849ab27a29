import type { UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns';

import { toServerTime } from '@/stores/server-clock-store';

import { useFormatters } from './use-formatters';
import { useNow } from './use-now';

const MAX_FRESH_AGE_MS = minutesToMilliseconds(2);

/** "il y a 3 min" for data that is old or whose refetch failed, and null otherwise. */
export function useDataAge(query: Pick<UseQueryResult, 'dataUpdatedAt' | 'error'>): string | null {
  const { formatAge } = useFormatters();
  const now = useNow();
  const updatedAt = toServerTime(query.dataUpdatedAt);
  const isStale = query.error !== null || now.getTime() - updatedAt.getTime() > MAX_FRESH_AGE_MS;
  return query.dataUpdatedAt > 0 && isStale ? formatAge(updatedAt, now) : null;
}
