import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { GAME_QUERY_KEY, refreshGame } from './game';
import type { Schemas } from './schemas';

export type Pack = Schemas['Pack'];
export type PackSummary = Schemas['PackSummary'];

export const MAX_PACK_NAME_LENGTH = 24;

export function usePackSearch(q: string): UseQueryResult<PackSummary[]> {
  return useQuery({
    queryKey: [GAME_QUERY_KEY, 'pack-search', q],
    queryFn: async () =>
      (await callApi((client) => client.GET('/packs', { params: { query: { q } } }))).items,
    placeholderData: keepPreviousData,
    meta: { isPublic: true },
  });
}

export function usePack(id: string): UseQueryResult<Pack> {
  return useQuery({
    queryKey: [GAME_QUERY_KEY, 'pack', id],
    queryFn: () => callApi((client) => client.GET('/packs/{id}', { params: { path: { id } } })),
  });
}

export function useCreatePack(): UseMutationResult<Pack, Error, string> {
  return useMutation({
    mutationFn: (name) => callApi((client) => client.POST('/packs', { body: { name } })),
    onSuccess: refreshGame,
    onError: () => void refreshGame(),
  });
}

export function useJoinPack(id: string): UseMutationResult<Pack, Error, void> {
  return useMutation({
    mutationFn: () =>
      callApi((client) => client.POST('/packs/{id}/join', { params: { path: { id } } })),
    onSuccess: refreshGame,
    onError: () => void refreshGame(),
  });
}

export function useLeavePack(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await callApi((client) => client.POST('/packs/{id}/leave', { params: { path: { id } } }));
    },
    onSettled: () => void refreshGame(),
  });
}
