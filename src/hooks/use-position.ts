import type { LocationPermission } from '@/services/location';
import { useServices } from '@/services/services-context';
import { storePermission, usePositionStore } from '@/stores/position-store';
import type { PositionState } from '@/stores/position-store';

interface RiderPosition extends Pick<PositionState, 'permission' | 'position'> {
  requestPermission: () => Promise<LocationPermission>;
}

/** The rider's latest position, which PositionWatcher keeps current in the foreground. */
export function usePosition(): RiderPosition {
  const { location } = useServices();
  const { permission, position } = usePositionStore();

  async function requestPermission(): Promise<LocationPermission> {
    const answer = await location.requestPermission();
    storePermission(answer);
    return answer;
  }

  return { permission, position, requestPermission };
}
