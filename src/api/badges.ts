import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/stores/session-store';

import { callApi } from './client';
import { queryClient } from './query-client';
import type { Schemas } from './schemas';

export type Achievements = Schemas['Achievements'];
export type BadgeProgress = Schemas['BadgeProgress'];

const achievementsQuery = queryOptions({
  queryKey: ['achievements'],
  queryFn: () => callApi((client) => client.GET('/me/badges')),
  // The server awards badges on this read, so enabling the query must always repeat it.
  staleTime: 0,
  meta: { persist: true },
});

export function useAchievements(isEnabled = true): UseQueryResult<Achievements> {
  const isSignedIn = useSession() !== null;
  return useQuery({ ...achievementsQuery, enabled: isEnabled && isSignedIn });
}

export function refreshAchievements(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: achievementsQuery.queryKey });
}

export function useAcknowledgeBadge(): UseMutationResult<void, Error, BadgeProgress['code']> {
  return useMutation({
    mutationFn: async (code) => {
      await callApi((client) =>
        client.POST('/me/badges/{code}/acknowledge', { params: { path: { code } } }),
      );
    },
    onSuccess: refreshAchievements,
  });
}
