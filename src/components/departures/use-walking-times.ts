import { useEffect, useEffectEvent } from 'react';

import type { Departure } from '@/api/departures';
import { usePosition } from '@/hooks/use-position';
import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/geo';

/** Less than a minute's walk. */
const REFETCH_DISTANCE_M = 50;
const MAX_ORIGIN_DISTANCE_M = 200;
/** Nobody walks longer than this to a stop: the rider is looking at it from elsewhere. */
const MAX_WALK_MIN = 30;

/**
 * Refetches when the rider has moved away from `origin`, the position of the last answer. Returns
 * a function that removes a departure's walking fields when they do not apply to the rider.
 */
export function useWalkingTimes(
  origin: Coordinates | null | undefined,
  refetch: () => void,
): (departure: Departure) => Departure {
  const { position } = usePosition();
  const distanceM = position && origin ? computeDistanceM(position, origin) : Infinity;
  const hasMoved = position !== null && origin !== undefined && distanceM > REFETCH_DISTANCE_M;

  const refetchOnMove = useEffectEvent(refetch);
  useEffect(() => {
    if (hasMoved) {
      refetchOnMove();
    }
  }, [hasMoved]);

  return (departure) =>
    distanceM <= MAX_ORIGIN_DISTANCE_M && (departure.walkMin ?? 0) <= MAX_WALK_MIN
      ? departure
      : { ...departure, walkMin: null, catchable: null, catchableUntil: null };
}
