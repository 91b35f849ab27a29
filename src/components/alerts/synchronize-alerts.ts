import { alertsQuery, getCachedAlerts } from '@/api/alerts';
import { queryClient } from '@/api/query-client';
import type { Services } from '@/services/services';
import { getServerNow } from '@/stores/server-clock-store';
import { useSessionStore } from '@/stores/session-store';

import { translateAlert as t } from './alerts.i18n';
import { isUpcomingAlert } from './describe-alert';
import { buildLockScreenDeparture } from './device-content';
import { clearNotifications, reconcileNotifications } from './reconcile-notifications';

// Under the 30 s of the timer and of the location session, so that neither skips a refresh.
const MIN_POLL_INTERVAL_MS = 20_000;

// iOS limits the number of Live Activities of an app, and more would fill the lock screen.
const MAX_LOCK_SCREEN_COUNT = 3;

let deviceQueue = Promise.resolve();

/** Device updates run one at a time; two at once could present one notification twice. */
function enqueueDeviceUpdate(services: Services, update: () => Promise<void>): Promise<void> {
  deviceQueue = deviceQueue.then(update).catch(services.crashReporter.captureError);
  return deviceQueue;
}

function isSignedIn(): boolean {
  return useSessionStore.getState().session !== null;
}

function updateNotifications(services: Services, isForced: boolean): Promise<void> {
  return enqueueDeviceUpdate(services, async () => {
    const alerts = getCachedAlerts();
    if (!isSignedIn()) {
      await clearNotifications(services.notifications);
    } else if (alerts !== undefined) {
      await reconcileNotifications(services.notifications, alerts, isForced);
    }
  });
}

function updateTracking(services: Services): Promise<void> {
  const { lockScreen, locationSession } = services;
  return enqueueDeviceUpdate(services, async () => {
    const now = getServerNow();
    const alerts = (getCachedAlerts() ?? []).filter((alert) => isUpcomingAlert(alert, now));
    const departures = alerts
      .slice(0, MAX_LOCK_SCREEN_COUNT)
      .map((alert) => buildLockScreenDeparture(alert, now));
    await lockScreen.setDepartures(departures).catch(services.crashReporter.captureError);
    if (alerts.length === 0) {
      await locationSession.stop();
    } else {
      await locationSession.start({ title: t('session.title'), body: t('session.body') });
    }
  });
}

/** Passes the cached alerts to the OS. Call it after a response has changed the cache. */
export async function applyCachedAlerts(services: Services): Promise<void> {
  await updateNotifications(services, false);
  await updateTracking(services);
}

function refetchAlerts(): Promise<boolean> {
  return queryClient.query({ ...alertsQuery, staleTime: 0 }).then(
    () => true,
    () => false,
  );
}

/**
 * Reads the alerts from the server, then updates the notifications, the lock screen and the
 * location session; while signed out, clears them. It never rejects, and it runs outside React.
 */
export async function synchronizeAlerts(services: Services, isLaunch = false): Promise<void> {
  const isFetched = isSignedIn() && (await refetchAlerts());
  // Without a response the clock offset may be unknown, so the OS keeps what it was given.
  if (isFetched || !isSignedIn()) {
    await updateNotifications(services, isLaunch);
  }
  await updateTracking(services);
}

/** For recurring triggers: sends no request without an alert, or right after another request. */
export async function pollAlerts(services: Services): Promise<void> {
  const state = queryClient.getQueryState(alertsQuery.queryKey);
  const lastResponseMs = Math.max(state?.dataUpdatedAt ?? 0, state?.errorUpdatedAt ?? 0);
  const isRecent = Math.abs(Date.now() - lastResponseMs) < MIN_POLL_INTERVAL_MS;
  const hasNoAlert = state?.status === 'success' && state.data?.items.length === 0;
  if (isRecent || hasNoAlert || !isSignedIn()) {
    await updateTracking(services);
    return;
  }
  await synchronizeAlerts(services);
}
