import { setApiUrl } from '@/api/client';
import { clearPrivateQueries } from '@/api/query-client';
import { connectQueryManagers } from '@/api/query-managers';
import { restoreQueries, saveQueriesOnChange } from '@/api/query-persistence';
import type { Services } from '@/services/services';
import { useFavoritesStore } from '@/stores/favorites-store';
import { useFilterStore } from '@/stores/filter-store';
import { usePreferencesStore } from '@/stores/preferences-store';
import { restoreSession, saveSessionOnChange, useSessionStore } from '@/stores/session-store';

let initialization: Promise<void> | undefined;

async function restoreState({ apiUrl, secureStorage, crashReporter }: Services): Promise<void> {
  setApiUrl(apiUrl);
  connectQueryManagers();
  // Unreadable storage loses that piece of state; it must not keep the app from starting.
  await Promise.all([
    restoreSession(secureStorage).catch(crashReporter.captureError),
    restoreQueries().catch(crashReporter.captureError),
    usePreferencesStore.persist.rehydrate(),
    useFilterStore.persist.rehydrate(),
    useFavoritesStore.persist.rehydrate(),
  ]);
  if (useSessionStore.getState().session === null) {
    // The app may have been closed between a sign-out and the next write of the cache.
    clearPrivateQueries();
  }
  saveSessionOnChange(secureStorage, crashReporter.captureError);
  saveQueriesOnChange();
}

/** Restores the saved state once. Both the first render and background tasks wait for it. */
export function initializeApp(services: Services): Promise<void> {
  initialization ??= restoreState(services);
  return initialization;
}
