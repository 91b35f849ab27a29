import { secondsToMilliseconds } from 'date-fns';
import { useEffect, useState } from 'react';

import { ApiError } from '@/api/api-error';

const TICK_INTERVAL_MS = 1_000;

/** The seconds left of the error's Retry-After, or null when it has none. */
export function useRetryCountdown(error: Error | null): number | null {
  const retryAfterS = error instanceof ApiError ? error.retryAfterS : undefined;
  const [tick, setTick] = useState<{ error: Error | null; remainingS: number }>();

  useEffect(() => {
    if (retryAfterS === undefined) {
      return undefined;
    }
    // Timers stop in the background, so each tick reads the clock.
    const retryAtMs = Date.now() + secondsToMilliseconds(retryAfterS);
    const timer = setInterval(() => {
      const remainingS = Math.max(Math.ceil((retryAtMs - Date.now()) / TICK_INTERVAL_MS), 0);
      setTick({ error, remainingS });
      if (remainingS === 0) {
        clearInterval(timer);
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [error, retryAfterS]);

  return tick?.error === error ? tick.remainingS : (retryAfterS ?? null);
}
