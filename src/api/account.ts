import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { useLanguage } from '@/stores/preferences-store';
import { getServerNow } from '@/stores/server-clock-store';

import { callApi } from './client';
import { endSession, meQuery, startSession, storeMe } from './me';
import { queryClient } from './query-client';
import type { Schemas, User } from './schemas';

export const MAX_DISPLAY_NAME_LENGTH = 20;

export interface SentCode {
  email: string;
  lifetimeMin: number;
  resendAfterS: number;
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
