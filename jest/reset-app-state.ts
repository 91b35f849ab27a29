import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { setApiUrl } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { useFavoritesStore } from '@/stores/favorites-store';
import { useFilterStore } from '@/stores/filter-store';
import { usePreferencesStore } from '@/stores/preferences-store';
import { useServerClockStore } from '@/stores/server-clock-store';
import { useSessionStore } from '@/stores/session-store';

import { FAKE_API_URL } from './fake-api';

configure({ asyncUtilTimeout: 15_000 });
setApiUrl(FAKE_API_URL);
notifyManager.setNotifyFunction((notify) => act(notify));

// A finite gcTime starts a timer that keeps Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  jest.clearAllMocks();
  queryClient.clear();
  useFavoritesStore.setState(useFavoritesStore.getInitialState());
  useFilterStore.setState(useFilterStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useServerClockStore.setState(useServerClockStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.clear();
});

// Stops the timers of the queries that set their own gcTime.
afterAll(() => queryClient.clear());
