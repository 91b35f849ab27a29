import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The "catchable only" chip of Nearby. Mode chips depend on the place, and are not saved. */
export const useCatchableFilterStore = create(
  persist(() => ({ isCatchableOnly: false }), {
    name: 'pepin-catchable-filter',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
