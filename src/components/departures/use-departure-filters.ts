import { useState } from 'react';

import type { DepartureFilters } from '@/api/departures';

import { useCatchableFilterStore } from './catchable-filter-store';

/** A stop's board has no catchable chip, so the saved choice applies to Nearby only. */
export function useDepartureFilters(
  isNearby: boolean,
): [DepartureFilters, (filters: DepartureFilters) => void] {
  const [modes, setModes] = useState<DepartureFilters['modes']>([]);
  const isCatchableOnly = useCatchableFilterStore((state) => isNearby && state.isCatchableOnly);

  function setFilters(filters: DepartureFilters): void {
    setModes(filters.modes);
    if (isNearby) {
      useCatchableFilterStore.setState({ isCatchableOnly: filters.isCatchableOnly });
    }
  }

  return [{ modes, isCatchableOnly }, setFilters];
}
