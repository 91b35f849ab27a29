import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { queryClient } from './query-client';
import type { Schemas } from './schemas';

export type FlaggedItem = Schemas['FlaggedItem'];
export type FlagReason = Schemas['FlagReason'];
export type ItemReference = Schemas['ItemReference'];
export type ModeratorAction = Schemas['NewModerationAction']['action'];
export type QueueStatus = 'pending' | 'reviewed';

const QUEUE_REFETCH_INTERVAL_MS = 30_000;

export function useFlagItem({
  kind,
  id,
}: ItemReference): UseMutationResult<unknown, Error, FlagReason> {
  return useMutation({
    mutationFn: (reason) =>
      callApi((client) =>
        client.POST(`/${kind}s/{id}/flag`, { params: { path: { id } }, body: { reason } }),
      ),
  });
}

export function useModerationQueue(status: QueueStatus): UseQueryResult<FlaggedItem[]> {
  return useQuery({
    queryKey: ['moderation-queue', status],
    queryFn: async () => {
      const params = { query: { status } };
      return (await callApi((client) => client.GET('/moderation/queue', { params }))).items;
    },
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
    staleTime: 0,
  });
}

export function useModeratorAction(
  { kind, id }: ItemReference,
  status: QueueStatus,
): UseMutationResult<unknown, Error, ModeratorAction> {
  const isReversal = status === 'reviewed';
  return useMutation({
    mutationFn: (action) =>
      callApi((client) =>
        client.POST('/moderation/actions', { body: { kind, id, action, isReversal } }),
      ),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['moderation-queue'] }),
  });
}
