import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useServices } from '@/services/services-context';
import { storePermission, storePosition, usePositionStore } from '@/stores/position-store';

/** Keeps the position store current while the app is in the foreground. */
export function PositionWatcher(): null {
  const { location, crashReporter } = useServices();
  const isForeground = useIsForeground();
  const permission = usePositionStore((state) => state.permission);

  useEffect(() => {
    // The rider may have changed the permission in the system settings.
    if (isForeground) {
      location.getPermission().then(storePermission, crashReporter.captureError);
    }
  }, [isForeground, location, crashReporter]);

  useEffect(() => {
    if (!isForeground || permission !== 'granted') {
      return undefined;
    }
    const watch = location
      .watchPosition(storePosition)
      // Location services are off: screens show their state without a position.
      .catch(() => undefined);
    return () => void watch.then((stopWatch) => stopWatch?.());
  }, [isForeground, permission, location]);

  return null;
}
