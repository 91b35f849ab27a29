import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { NetworkId, Report } from '@/api/schemas';
import { toggleItem } from '@/lib/toggle-item';

import { useNetworkId } from './preferences-store';

const NO_LINE_IDS: string[] = [];

interface FilterState {
  types: Report['type'][];
  lineIdsByNetwork: Partial<Record<NetworkId, string[]>>;
}

/** An empty list filters nothing out. */
export interface ReportFilters {
  types: Report['type'][];
  lineIds: string[];
}

export const useFilterStore = create<FilterState>()(
  persist((): FilterState => ({ types: [], lineIdsByNetwork: {} }), {
    name: 'pepin-filters',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useReportFilters(): ReportFilters {
  const networkId = useNetworkId();
  const { types, lineIdsByNetwork } = useFilterStore();
  return { types, lineIds: lineIdsByNetwork[networkId] ?? NO_LINE_IDS };
}

/** OR within types, OR within lines, AND between the two. */
export function matchesFilters(report: Report, { types, lineIds }: ReportFilters): boolean {
  const matchesType = types.length === 0 || types.includes(report.type);
  const matchesLine = lineIds.length === 0 || report.lineIds.some((id) => lineIds.includes(id));
  return matchesType && matchesLine;
}

export function toggleTypeFilter(type: Report['type']): void {
  useFilterStore.setState(({ types }) => ({ types: toggleItem(types, type) }));
}

export function toggleLineFilter(networkId: NetworkId, lineId: string): void {
  useFilterStore.setState(({ lineIdsByNetwork }) => ({
    lineIdsByNetwork: {
      ...lineIdsByNetwork,
      [networkId]: toggleItem(lineIdsByNetwork[networkId] ?? [], lineId),
    },
  }));
}

/** A null `newLineId` removes the filter on `lineId`. */
export function replaceLineFilter(
  networkId: NetworkId,
  lineId: string,
  newLineId: string | null,
): void {
  useFilterStore.setState(({ lineIdsByNetwork }) => {
    const lineIds = (lineIdsByNetwork[networkId] ?? []).flatMap((id) =>
      id === lineId ? (newLineId ?? []) : id,
    );
    return { lineIdsByNetwork: { ...lineIdsByNetwork, [networkId]: [...new Set(lineIds)] } };
  });
}

export function clearFilters(networkId: NetworkId): void {
  useFilterStore.setState(({ lineIdsByNetwork }) => ({
    types: [],
    lineIdsByNetwork: { ...lineIdsByNetwork, [networkId]: [] },
  }));
}
