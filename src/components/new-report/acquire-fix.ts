import { ApiError } from '@/api/api-error';
import type { LocationService, Position } from '@/services/location';
import { isPrecise, storePosition, usePositionStore } from '@/stores/position-store';
import type { PositionState } from '@/stores/position-store';

const MAX_FIX_AGE_MS = 60_000;
const FIX_TIMEOUT_MS = 8_000;
// The watch is silent while the rider stands still, so a coarse answer is asked for again.
const REQUEST_INTERVAL_MS = 2_000;

/** The newest precise fix, if it is at most MAX_FIX_AGE_MS old. */
export function findUsableFix({ position, precisePosition }: PositionState): Position | null {
  const fix = position !== null && isPrecise(position) ? position : precisePosition;
  return fix !== null && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS ? fix : null;
}

/** Rejects with POSITION_IMPRECISE when no usable fix arrives within FIX_TIMEOUT_MS. */
export function acquireFix(location: LocationService): Promise<Position> {
  const knownFix = findUsableFix(usePositionStore.getState());
  if (knownFix !== null) {
    return Promise.resolve(knownFix);
  }
  return new Promise((resolve, reject) => {
    function requestPosition(): void {
      // A failed request is not final: the next one, or the watch, may still answer in time.
      location.getCurrentPosition().then(storePosition, () => undefined);
    }

    function stopWaiting(): void {
      unsubscribe();
      clearInterval(requestTimer);
      clearTimeout(timeoutTimer);
    }

    const unsubscribe = usePositionStore.subscribe((state) => {
      const fix = findUsableFix(state);
      if (fix !== null) {
        stopWaiting();
        resolve(fix);
      }
    });
    const requestTimer = setInterval(requestPosition, REQUEST_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => {
      stopWaiting();
      reject(new ApiError('POSITION_IMPRECISE', `No usable fix within ${FIX_TIMEOUT_MS} ms`));
    }, FIX_TIMEOUT_MS);
    requestPosition();
  });
}
