import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { useLanguage } from '@/stores/preferences-store';
import { getServerNow } from '@/stores/server-clock-store';

import { callApi } from './client';
import { endSession, meQuery, startSession, storeMe } from './me';
import { queryClient } from './query-client';
import type { Report, Schemas, User } from './schemas';

export const MAX_DISPLAY_NAME_LENGTH = 20;

export interface SentCode {
  email: string;
  lifetimeMin: number;
  resendAfterSec: number;
  /** On the server's clock. */
  sentAt: Date;
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const language = useLanguage();
  return useMutation({
    mutationFn: async (email) => {
      const body = { email, language };
      const limits = await callApi((client) => client.POST('/auth/code', { body }));
      return { ...limits, email, sentAt: getServerNow() };
    },
    gcTime: 0,
  });
}

export function useVerifyCode(email: string): UseMutationResult<User, Error, string> {
  return useMutation({
    mutationFn: async (code) => {
      const body = { email, code };
      const session = await callApi((client) => client.POST('/auth/verify', { body }));
      startSession(session);
      return session.user;
    },
    gcTime: 0,
  });
}

export function useUpdateMe(): UseMutationResult<User, Error, Schemas['UserUpdate']> {
  return useMutation({
    mutationFn: (body) => callApi((client) => client.PATCH('/me', { body })),
    onSuccess: async (user) => {
      // A read that started before the change must not overwrite its result.
      await queryClient.cancelQueries({ queryKey: meQuery.queryKey });
      storeMe(user);
    },
  });
}

/** Ends the session at once, even offline. The token is revoked if the server is reachable. */
export function signOut(): void {
  callApi((client) => client.POST('/auth/logout')).catch(() => undefined);
  endSession();
}

/** Newest first. */
export function useMyReports(): UseInfiniteQueryResult<Report[]> {
  return useInfiniteQuery({
    queryKey: ['my-reports'],
    queryFn: ({ pageParam }) =>
      callApi((client) =>
        client.GET('/me/reports', { params: { query: { cursor: pageParam || undefined } } }),
      ),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

export function fetchAccountExport(): Promise<Schemas['AccountExport']> {
  return callApi((client) => client.GET('/me/export'));
}

export async function deleteAccount(): Promise<void> {
  await callApi((client) => client.DELETE('/me'));
  endSession();
}
