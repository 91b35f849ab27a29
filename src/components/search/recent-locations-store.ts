import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Location } from '@/api/locations';
import { useNetworkId } from '@/stores/preferences-store';

import { getLocationKey } from './location-key';

const MAX_RECENT_COUNT = 6;

interface RecentLocationsState {
  locationsByNetwork: Partial<Record<string, Location[]>>;
}

interface RecentLocations {
  /** The latest first. */
  recentLocations: Location[];
  addRecentLocation: (location: Location) => void;
  clearRecentLocations: () => void;
}

export const useRecentLocationsStore = create<RecentLocationsState>()(
  persist(() => ({ locationsByNetwork: {} }), {
    name: 'pepin-recent-locations',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useRecentLocations(): RecentLocations {
  const networkId = useNetworkId();
  const { locationsByNetwork } = useRecentLocationsStore();
  const recentLocations = locationsByNetwork[networkId] ?? [];

  function storeLocations(locations: Location[]): void {
    useRecentLocationsStore.setState({
      locationsByNetwork: { ...locationsByNetwork, [networkId]: locations },
    });
  }

  return {
    recentLocations,
    addRecentLocation(location) {
      const key = getLocationKey(location);
      const otherLocations = recentLocations.filter((recent) => getLocationKey(recent) !== key);
      storeLocations([location, ...otherLocations].slice(0, MAX_RECENT_COUNT));
    },
    clearRecentLocations() {
      storeLocations([]);
    },
  };
}
