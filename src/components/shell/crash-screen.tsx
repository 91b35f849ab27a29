import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/query-client';
import { useServices } from '@/services/services-context';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';

import { useShellStrings } from './shell.i18n';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useShellStrings();
  const { crashReporter } = useServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.captureError(error);
  }, [crashReporter, error]);

  function restart(): void {
    // If a cached response caused the crash, keeping it would repeat the crash on every start.
    queryClient.clear();
    void retry();
  }

  return (
    <Page>
      <EmptyState
        mood="sad"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: t('restart'), onPress: restart }}
      />
    </Page>
  );
}
