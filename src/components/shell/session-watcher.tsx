import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useErrorStrings } from '@/api/errors.i18n';
import { useMe } from '@/api/me';
import { refetchPrivateQueries } from '@/api/query-client';
import { useServices } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';
import { showToast } from '@/ui/toast-store';

/** Refetches or erases private data when the session changes, and opens Sign-in after a 401. */
export function SessionWatcher(): null {
  const t = useErrorStrings();
  const { fileSharing } = useServices();
  const { session, isRejected } = useSessionStore();
  const previousSession = useRef(session);
  // Observing the user revalidates the session on each start and return to the foreground.
  useMe();

  useEffect(() => {
    if (previousSession.current !== session) {
      previousSession.current = session;
      refetchPrivateQueries();
    }
  }, [session]);

  useEffect(() => {
    if (session === null) {
      fileSharing.deleteSharedFiles();
    }
  }, [session, fileSharing]);

  useEffect(() => {
    if (isRejected) {
      useSessionStore.setState({ isRejected: false });
      showToast(t('UNAUTHENTICATED'));
      router.navigate('/sign-in');
    }
  }, [isRejected, t]);

  return null;
}
