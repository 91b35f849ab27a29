import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useNetworkId } from '@/stores/preferences-store';
import { useSession } from '@/stores/session-store';

import { callApi } from './client';
import { meQuery } from './me';
import { queryClient } from './query-client';
import type { Schemas } from './schemas';

export type Game = Schemas['Game'];
export type Prediction = Schemas['Prediction'];
export type Candidate = Schemas['Candidate'];
export type Stake = Schemas['Stake'];
export type PastStake = Schemas['PastStake'];
export type Leaderboards = Schemas['Leaderboards'];
export type MonthWinners = Schemas['MonthWinners'];
export type HallOfShame = Schemas['HallOfShame'];

/** The prefix of every query that a stake, a settlement or a change of pack can affect. */
export const GAME_QUERY_KEY = 'game';
const DAILY_BONUS_QUERY_KEY = 'daily-bonus';

/** Refetches the game and the user, who holds the balance, the crowns and the pack. */
export async function refreshGame(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [GAME_QUERY_KEY] }),
    queryClient.invalidateQueries({ queryKey: meQuery.queryKey, exact: true }),
  ]);
}

export function useGame(): UseQueryResult<Game> {
  const network = useNetworkId();
  return useQuery({
    queryKey: [GAME_QUERY_KEY, 'predictions', network],
    queryFn: () => callApi((client) => client.GET('/game', { params: { query: { network } } })),
    meta: { persist: true },
  });
}

export function usePlaceStake(): UseMutationResult<Stake, Error, Schemas['NewStake']> {
  return useMutation({
    mutationFn: (body) => callApi((client) => client.POST('/game/stakes', { body })),
    onSuccess: refreshGame,
    // A stake whose answer timed out may have been placed.
    onError: () => void refreshGame(),
  });
}

export function usePastStakes(): UseQueryResult<PastStake[]> {
  const query = { network: useNetworkId() };
  return useQuery({
    queryKey: [GAME_QUERY_KEY, 'stakes', query],
    queryFn: async () =>
      (await callApi((client) => client.GET('/game/stakes', { params: { query } }))).items,
    enabled: useSession() !== null,
  });
}

export function useLeaderboards(): UseQueryResult<Leaderboards> {
  return useQuery({
    queryKey: [GAME_QUERY_KEY, 'leaderboards'],
    queryFn: () => callApi((client) => client.GET('/game/leaderboards')),
    meta: { persist: true },
  });
}

export function useMonthWinners(): UseQueryResult<MonthWinners[]> {
  return useQuery({
    queryKey: [GAME_QUERY_KEY, 'winners'],
    queryFn: async () => (await callApi((client) => client.GET('/game/winners'))).items,
    meta: { isPublic: true },
  });
}

/** Without `month`, the latest published one. */
export function useHallOfShame(month?: string): UseQueryResult<HallOfShame> {
  const network = useNetworkId();
  const query = { network, month };
  return useQuery({
    queryKey: [GAME_QUERY_KEY, 'hall-of-shame', query],
    queryFn: () => callApi((client) => client.GET('/game/hall-of-shame', { params: { query } })),
    meta: { persist: month === undefined, isPublic: true },
  });
}

/** The call is idempotent, so a query can repeat it on each return to the foreground. */
export function useDailyBonus(isEnabled: boolean): UseQueryResult<Schemas['DailyBonus']> {
  const userId = useSession()?.userId;
  return useQuery({
    queryKey: [DAILY_BONUS_QUERY_KEY, userId],
    queryFn: () => callApi((client) => client.POST('/game/daily-bonus')),
    enabled: isEnabled && userId !== undefined,
  });
}

/** A claim in flight is kept: only its answer says that the bonus was granted. */
export function refreshDailyBonus(): Promise<void> {
  return queryClient.invalidateQueries(
    { queryKey: [DAILY_BONUS_QUERY_KEY] },
    { cancelRefetch: false },
  );
}
