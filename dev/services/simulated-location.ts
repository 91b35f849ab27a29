import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Coordinates } from '@/lib/geo';
import type { LocationService, Position } from '@/services/location';

const SIMULATED_ACCURACY_M = 15;

interface Simulation {
  stop: (Coordinates & { name: string }) | null;
}

export const useSimulationStore = create<Simulation>()(
  persist((): Simulation => ({ stop: null }), {
    name: 'pepin-dev-simulation',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function getSimulatedPosition(): Position | null {
  const { stop } = useSimulationStore.getState();
  if (stop === null) {
    return null;
  }
  return { lat: stop.lat, lng: stop.lng, accuracyM: SIMULATED_ACCURACY_M, timestampMs: Date.now() };
}

/** Answers with the stop chosen in the dev panel, or with the real position when there is none. */
export function createSimulatedLocation(real: LocationService): LocationService {
  const isSimulating = (): boolean => getSimulatedPosition() !== null;
  return {
    openSettings: real.openSettings,
    getPermission: async () => (isSimulating() ? 'granted' : real.getPermission()),
    requestPermission: async () => (isSimulating() ? 'granted' : real.requestPermission()),
    getCurrentPosition: async () => getSimulatedPosition() ?? real.getCurrentPosition(),
    async watchPosition(listener) {
      const position = getSimulatedPosition();
      if (position === null) {
        return real.watchPosition(listener);
      }
      listener(position);
      return () => undefined;
    },
  };
}
