import { callApi } from '@/api/client';
import { useNetworks } from '@/api/networks';
import type { Network } from '@/api/schemas';
import { useServices } from '@/services/services-context';
import { usePositionStore } from '@/stores/position-store';
import { usePreferencesStore } from '@/stores/preferences-store';
import type { LabeledAction } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { showToast } from '@/ui/toast-store';

import { useSimulationStore } from '../services/simulated-location';

const CENTRAL_RADIUS_M = 1_000;

/** Of the stops around the network's centre, picks the one with the most modes, then lines. */
async function simulateCentralStop({ id, center }: Network): Promise<void> {
  const query = { network: id, ...center, radiusM: CENTRAL_RADIUS_M };
  const { items } = await callApi((client) => client.GET('/stops', { params: { query } }));
  const [stop] = items.sort(
    (left, right) =>
      right.modes.length - left.modes.length || right.lineIds.length - left.lineIds.length,
  );
  if (stop === undefined) {
    throw new Error(`No stop within ${CENTRAL_RADIUS_M} m of the centre of ${id}`);
  }
  useSimulationStore.setState({ stop: { name: stop.name, lat: stop.lat, lng: stop.lng } });
  showToast(`Simulated position: ${stop.name}`, 'success');
}

export function usePositionActions(): (LabeledAction & { icon: IconName })[] {
  const { location } = useServices();
  const networkId = usePreferencesStore((state) => state.networkId);
  const network = useNetworks().data?.find(({ id }) => id === networkId);
  const isSimulating = useSimulationStore((state) => state.stop !== null);

  // Going through a null permission restarts the position watch on the new source.
  async function restartWatch(): Promise<void> {
    usePositionStore.setState({ permission: null, position: null });
    await new Promise(requestAnimationFrame);
    usePositionStore.setState({ permission: await location.getPermission() });
  }

  function placeRider(target: Network): void {
    simulateCentralStop(target).then(restartWatch, (error: unknown) =>
      showToast(String(error), 'danger'),
    );
  }

  function stopSimulation(): void {
    useSimulationStore.setState({ stop: null });
    void restartWatch();
  }

  const placeAction = network && {
    label: `Place me at a central stop of ${network.name}`,
    icon: 'map-marker' as const,
    onPress: () => placeRider(network),
  };
  const resetAction = {
    label: 'Use my real position',
    icon: 'crosshairs-gps' as const,
    onPress: stopSimulation,
  };
  return [...(placeAction ? [placeAction] : []), ...(isSimulating ? [resetAction] : [])];
}
