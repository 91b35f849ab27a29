import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/stores/session-store';

import { callApi } from './client';
import { invalidateInbox } from './inbox';
import { queryClient } from './query-client';
import type { Schemas } from './schemas';

type BlockList = Schemas['BlockList'];

const blocksQuery = queryOptions({
  queryKey: ['blocks'],
  queryFn: () => callApi((client) => client.GET('/me/blocks')),
  meta: { persist: true },
});

export function useBlocks(): UseQueryResult<BlockList> {
  return useQuery({ ...blocksQuery, enabled: useSession() !== null });
}

/** Reads the cache only: BlocksWatcher keeps it current. */
export function useBlockedReportIds(): Set<string> {
  return new Set(useQuery({ ...blocksQuery, enabled: false }).data?.reportIds);
}

async function storeBlocks(blocks: BlockList): Promise<void> {
  // A read that started before the change must not overwrite its result.
  await queryClient.cancelQueries({ queryKey: blocksQuery.queryKey });
  queryClient.setQueryData(blocksQuery.queryKey, blocks);
  void queryClient.invalidateQueries({ queryKey: ['report'] });
  void invalidateInbox();
}

export function useBlockAuthor(
  body: Schemas['ItemReference'],
): UseMutationResult<BlockList, Error, void> {
  return useMutation({
    mutationFn: () => callApi((client) => client.POST('/me/blocks', { body })),
    onSuccess: storeBlocks,
  });
}

export function useDeleteBlock(id: string): UseMutationResult<BlockList, Error, void> {
  return useMutation({
    mutationFn: () =>
      callApi((client) => client.DELETE('/me/blocks/{id}', { params: { path: { id } } })),
    onSuccess: storeBlocks,
  });
}
