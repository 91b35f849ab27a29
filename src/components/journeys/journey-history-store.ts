import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Journey } from '@/api/journeys';
import type { NetworkId } from '@/api/schemas';
import { useNetworkId } from '@/stores/preferences-store';

import type { CompleteSearch, JourneyEndpoint } from './journey-search';

const MAX_RECENT_COUNT = 5;

export interface RecentSearch {
  origin: JourneyEndpoint;
  destination: JourneyEndpoint;
}

export interface OpenedJourney {
  search: CompleteSearch;
  journey: Journey;
  /** On the device's clock, like a query's `dataUpdatedAt`. */
  fetchedAtMs: number;
}

interface JourneyHistory {
  /** The latest first. */
  recentSearches: RecentSearch[];
  lastJourney: OpenedJourney | null;
}

const EMPTY_HISTORY: JourneyHistory = { recentSearches: [], lastJourney: null };

const useJourneyHistoryStore = create<{ byNetwork: Partial<Record<NetworkId, JourneyHistory>> }>()(
  persist(() => ({ byNetwork: {} }), {
    name: 'pepin-journey-history',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function updateHistory(
  networkId: NetworkId,
  getChanges: (history: JourneyHistory) => Partial<JourneyHistory>,
): void {
  useJourneyHistoryStore.setState(({ byNetwork }) => {
    const history = byNetwork[networkId] ?? EMPTY_HISTORY;
    return { byNetwork: { ...byNetwork, [networkId]: { ...history, ...getChanges(history) } } };
  });
}

export function getRecentSearchKey({ origin, destination }: RecentSearch): string {
  return `${origin.value} ${destination.value}`;
}

export function useJourneyHistory(): JourneyHistory {
  const networkId = useNetworkId();
  return useJourneyHistoryStore((state) => state.byNetwork[networkId] ?? EMPTY_HISTORY);
}

export function addRecentSearch(networkId: NetworkId, { origin, destination }: RecentSearch): void {
  const search = { origin, destination };
  updateHistory(networkId, ({ recentSearches }) => {
    const otherSearches = recentSearches.filter(
      (recent) => getRecentSearchKey(recent) !== getRecentSearchKey(search),
    );
    return { recentSearches: [search, ...otherSearches].slice(0, MAX_RECENT_COUNT) };
  });
}

export function storeLastJourney(networkId: NetworkId, lastJourney: OpenedJourney): void {
  updateHistory(networkId, () => ({ lastJourney }));
}

export function clearJourneyHistory(): void {
  useJourneyHistoryStore.setState({ byNetwork: {} });
}
