import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStatusLookup, useLineStatuses } from '@/api/line-statuses';
import type { LineStatus } from '@/api/line-statuses';
import { useLineGeometries } from '@/api/lines';

interface StatusLayerState {
  isEnabled: boolean;
}

export const useStatusLayerStore = create<StatusLayerState>()(
  persist((): StatusLayerState => ({ isEnabled: true }), {
    name: 'pepin-status-layer',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

interface StatusLayer {
  /** A drawn line is disrupted. Otherwise the layer would only turn the whole map grey. */
  isAvailable: boolean;
  isVisible: boolean;
  getStatus: (lineId: string) => LineStatus;
}

export function useStatusLayer(): StatusLayer {
  const { isEnabled } = useStatusLayerStore();
  const getStatus = createStatusLookup(useLineStatuses().data ?? []);
  const geometries = useLineGeometries().data ?? [];
  const isAvailable = geometries.some(({ lineId }) => getStatus(lineId).status !== 'no_reports');
  return { isAvailable, isVisible: isAvailable && isEnabled, getStatus };
}
