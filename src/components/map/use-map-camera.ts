import { useState } from 'react';

import type { Network } from '@/api/schemas';
import { isWithinBounds } from '@/lib/geo';
import type { Coordinates } from '@/lib/geo';
import { usePositionStore } from '@/stores/position-store';

import type { MapTarget } from './viewport';

const NETWORK_ZOOM = 12.4;
const RIDER_ZOOM = 13.8;

export interface MapCamera {
  target: MapTarget;
  /** Moves to a target and stops following the rider. */
  moveTo: (target: MapTarget) => void;
  stopFollowing: () => void;
  /** Centres on the rider, or on the network when the rider is not known to be in it. */
  recenter: () => void;
}

function buildFollowTarget(network: Network, position: Coordinates | null): MapTarget {
  return position === null
    ? { center: network.center, zoom: NETWORK_ZOOM }
    : { center: position, zoom: RIDER_ZOOM };
}

/** The camera follows the rider until they move the map. */
export function useMapCamera(network: Network): MapCamera {
  const position = usePositionStore((state) =>
    state.position && isWithinBounds(state.position, network.bounds) ? state.position : null,
  );
  const [camera, setCamera] = useState(() => ({
    target: buildFollowTarget(network, position),
    followedPosition: position,
    isFollowing: true,
  }));

  function recenter(): void {
    const target = buildFollowTarget(network, position);
    setCamera({ target, followedPosition: position, isFollowing: true });
  }

  if (camera.isFollowing && camera.followedPosition !== position) {
    recenter();
  }

  return {
    target: camera.target,
    recenter,
    moveTo: (target) => setCamera((current) => ({ ...current, target, isFollowing: false })),
    stopFollowing: () =>
      setCamera((current) => (current.isFollowing ? { ...current, isFollowing: false } : current)),
  };
}
