import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useSession } from '@/stores/session-store';

import { pollAlerts, synchronizeAlerts } from './synchronize-alerts';

const POLL_INTERVAL_MS = 30_000;

export function AlertWatcher(): null {
  const services = useServices();
  const userId = useSession()?.userId;

  useEffect(() => {
    void synchronizeAlerts(services, true);
    // On iOS this timer keeps running under the location session. Android suspends it, and the
    // session's location updates call pollAlerts instead.
    const timer = setInterval(() => void pollAlerts(services), POLL_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        void synchronizeAlerts(services);
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [services, userId]);

  useEffect(() => services.notifications.onOpen((path) => router.push(path)), [services]);

  return null;
}
