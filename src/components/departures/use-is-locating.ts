import { useEffect, useState } from 'react';

import { usePosition } from '@/hooks/use-position';

const POSITION_TIMEOUT_MS = 8_000;

/** Whether a first position can still be expected. */
export function useIsLocating(): boolean {
  const { permission, position } = usePosition();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaiting = position === null && (permission === null || permission === 'granted');

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), POSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return isWaiting && !hasTimedOut;
}
