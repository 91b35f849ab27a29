import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSession, useSessionStore } from '@/stores/session-store';

import { callApi } from './client';
import { queryClient } from './query-client';
import type { User } from './schemas';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => callApi((client) => client.GET('/me')),
  meta: { persist: true },
});

/** The signed-in user. The query is disabled and has no data while signed out. */
export function useMe(): UseQueryResult<User> {
  const session = useSession();
  return useQuery({ ...meQuery, enabled: session !== null });
}

/** The rider's mascot, or the default one while signed out. */
export function useMyMascotId(): User['mascotId'] {
  return useMe().data?.mascotId ?? 'pigeon';
}

export function storeMe(user: User): void {
  queryClient.setQueryData(meQuery.queryKey, user);
}

export function startSession({ token, user }: { token: string; user: User }): void {
  useSessionStore.setState({ session: { token, userId: user.id }, isRejected: false });
  storeMe(user);
}

/** Forgets the session on this device, which also clears private queries. */
export function endSession(): void {
  useSessionStore.setState({ session: null });
}
