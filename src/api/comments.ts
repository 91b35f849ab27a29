import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { queryClient } from './query-client';
import { DETAIL_REFETCH_INTERVAL_MS, invalidateReport } from './report-detail';
import type { Schemas } from './schemas';

export type Comment = Schemas['Comment'];

/** Oldest first. */
export function useComments(id: string): UseQueryResult<Comment[]> {
  return useQuery({
    queryKey: ['report', id, 'comments'],
    queryFn: async () => {
      const params = { path: { id } };
      return (await callApi((client) => client.GET('/reports/{id}/comments', { params }))).items;
    },
    refetchInterval: DETAIL_REFETCH_INTERVAL_MS,
    staleTime: 0,
  });
}

function storeComment(comment: Comment): void {
  queryClient.setQueryData<Comment[]>(
    ['report', comment.reportId, 'comments'],
    (thread) => thread && [...thread.filter(({ id }) => id !== comment.id), comment],
  );
  void invalidateReport(comment.reportId);
}

export function useCreateComment(
  id: string,
): UseMutationResult<Comment, Error, Schemas['NewComment']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((client) =>
        client.POST('/reports/{id}/comments', { params: { path: { id } }, body }),
      ),
    onSuccess: storeComment,
  });
}

export function useDeleteComment({
  id,
  reportId,
}: Comment): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      callApi((client) => client.DELETE('/comments/{id}', { params: { path: { id } } })),
    onSuccess: () => invalidateReport(reportId),
  });
}
