import { create } from 'zustand';

import type { LocationPermission, Position } from '@/services/location';

const MAX_PRECISE_ACCURACY_M = 200;

export interface PositionState {
  /** Null until it has been read from the system. */
  permission: LocationPermission | null;
  position: Position | null;
  /** The newest fix precise enough for a report. A coarser one may have followed it. */
  precisePosition: Position | null;
}

export const usePositionStore = create<PositionState>(() => ({
  permission: null,
  position: null,
  precisePosition: null,
}));

export function storePermission(permission: LocationPermission): void {
  usePositionStore.setState(
    permission === 'granted'
      ? { permission }
      : { permission, position: null, precisePosition: null },
  );
}

export function isPrecise({ accuracyM }: Position): boolean {
  return accuracyM <= MAX_PRECISE_ACCURACY_M;
}

export function storePosition(position: Position): void {
  usePositionStore.setState(
    isPrecise(position) ? { position, precisePosition: position } : { position },
  );
}
