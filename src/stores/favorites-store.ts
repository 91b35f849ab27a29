import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { NetworkId, Stop } from '@/api/schemas';
import type { Coordinates } from '@/lib/geo';

import { useNetworkId } from './preferences-store';

export const ADDRESS_ROLES = ['home', 'work'] as const;
export type AddressRole = (typeof ADDRESS_ROLES)[number];

/** Coordinates instead of a stop id, so that no timetable edition can invalidate it. */
export type SavedAddress = Coordinates & { name: string };

export type FavoriteStop = Pick<Stop, 'id' | 'name' | 'lat' | 'lng' | 'lineIds'>;

export interface Favorites extends Record<AddressRole, SavedAddress | null> {
  lineIds: string[];
  stops: FavoriteStop[];
}

interface FavoritesState {
  byNetwork: Partial<Record<NetworkId, Favorites>>;
}

const NO_FAVORITES: Favorites = { lineIds: [], stops: [], home: null, work: null };

/** Favourites belong to the device: no account holds them, and a sign-out keeps them. */
export const useFavoritesStore = create<FavoritesState>()(
  persist((): FavoritesState => ({ byNetwork: {} }), {
    name: 'pepin-favorites',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useFavorites(): Favorites {
  const networkId = useNetworkId();
  return useFavoritesStore(({ byNetwork }) => byNetwork[networkId] ?? NO_FAVORITES);
}

export function updateFavorites(
  networkId: NetworkId,
  getChanges: (favorites: Favorites) => Partial<Favorites>,
): void {
  useFavoritesStore.setState(({ byNetwork }) => {
    const favorites = byNetwork[networkId] ?? NO_FAVORITES;
    return { byNetwork: { ...byNetwork, [networkId]: { ...favorites, ...getChanges(favorites) } } };
  });
}

export function toFavoriteStop({ id, name, lat, lng, lineIds }: FavoriteStop): FavoriteStop {
  return { id, name, lat, lng, lineIds };
}
