import { useEffect } from 'react';

import { useSessionStore } from '@/stores/session-store';

import { clearJourneyHistory } from './journey-history-store';

/** Past searches show where a rider goes, so they leave the device with the session. */
export function JourneyHistoryWatcher(): null {
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }, previous) => {
        if (previous.session !== null && session === null) {
          clearJourneyHistory();
        }
      }),
    [],
  );
  return null;
}
