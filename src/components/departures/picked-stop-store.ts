import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { NetworkId, Stop } from '@/api/schemas';
import { usePositionStore } from '@/stores/position-store';

interface PickedStop extends Pick<Stop, 'id' | 'name'> {
  /** Whether it was picked although the position was known, and so comes before the position. */
  isPreferred: boolean;
}

type PickedStops = Partial<Record<NetworkId, PickedStop>>;

export const usePickedStopStore = create<PickedStops>()(
  persist(() => ({}), {
    name: 'pepin-picked-stops',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function pickStop(networkId: NetworkId, { id, name }: Pick<Stop, 'id' | 'name'>): void {
  const isPreferred = usePositionStore.getState().position !== null;
  usePickedStopStore.setState({ [networkId]: { id, name, isPreferred } });
}

/** The picked stop stays, for the times when there is no position. */
export function preferPosition(networkId: NetworkId): void {
  usePickedStopStore.setState(({ [networkId]: stop }) => ({
    [networkId]: stop && { ...stop, isPreferred: false },
  }));
}
