import { create } from 'zustand';

import type { LocationPermission, Position } from '@/services/location';

export interface PositionState {
  /** Null until it has been read from the system. */
  permission: LocationPermission | null;
  position: Position | null;
}

export const usePositionStore = create<PositionState>(() => ({ permission: null, position: null }));

export function storePermission(permission: LocationPermission): void {
  usePositionStore.setState(
    permission === 'granted' ? { permission } : { permission, position: null },
  );
}
