import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';

import { useShellStrings } from './shell.i18n';

export function NotFoundScreen(): ReactElement {
  const t = useShellStrings();
  return (
    <Page>
      <EmptyState
        mood="sleepy"
        title={t('notFoundTitle')}
        message={t('notFoundMessage')}
        action={{ label: t('backToMap'), onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
