import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { callApi } from './client';
import { queryClient } from './query-client';
import type { Schemas } from './schemas';

export type InboxNotification = Schemas['Notification'];

interface InboxSummary {
  unreadCount: number;
  latestId: number;
}

interface ReadMark {
  upToId: number;
  reportId?: string;
}

const EMPTY_SUMMARY: InboxSummary = { unreadCount: 0, latestId: 0 };
const LIST_QUERY_KEY = ['inbox', 'list'];

/** Written by each poll of the inbox, and never fetched by itself. */
const summaryQuery = queryOptions<InboxSummary>({
  queryKey: ['inbox', 'summary'],
  queryFn: skipToken,
  enabled: false,
});

export function useInboxSummary(): InboxSummary {
  return useQuery(summaryQuery).data ?? EMPTY_SUMMARY;
}

export function storeInboxSummary(summary: InboxSummary): void {
  const previous = queryClient.getQueryData(summaryQuery.queryKey);
  if (previous?.unreadCount !== summary.unreadCount || previous.latestId !== summary.latestId) {
    queryClient.setQueryData(summaryQuery.queryKey, summary);
    void invalidateInbox();
  }
}

export function invalidateInbox(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
}

export function fetchInbox(query: { after?: number; cursor?: number }): Promise<Schemas['Inbox']> {
  return callApi((client) => client.GET('/me/notifications', { params: { query } }));
}

/** Newest first. */
export function useInbox(): UseInfiniteQueryResult<InboxNotification[]> {
  return useInfiniteQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchInbox({ cursor: pageParam ? Number(pageParam) : undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

export function useMarkRead(): UseMutationResult<void, Error, ReadMark> {
  return useMutation({
    mutationFn: async (body) => {
      await callApi((client) => client.POST('/me/notifications/read', { body }));
      const { unreadCount } = await fetchInbox({ after: body.upToId });
      const { latestId } = queryClient.getQueryData(summaryQuery.queryKey) ?? EMPTY_SUMMARY;
      storeInboxSummary({ unreadCount, latestId });
    },
  });
}
