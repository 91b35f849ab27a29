import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInbox, useMarkRead } from '@/api/inbox';
import { useCommonStrings } from '@/components/common/common.i18n';
import { PagedList } from '@/components/common/paged-list';
import { StaleDataBanner } from '@/components/common/query-view';
import { SignedInPage } from '@/components/sign-in/signed-in-page';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Page } from '@/ui/page';
import { showToast } from '@/ui/toast-store';
import { spacing } from '@/ui/tokens';

import { useInboxStrings } from './inbox.i18n';
import { NotificationRow } from './notification-row';

function PermissionBanner(): ReactElement | null {
  const t = useInboxStrings();
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const enableNotifications =
    permission === 'denied' ? notifications.openSettings : requestPermission;
  return (
    <View style={styles.permission}>
      <Banner
        tone="info"
        icon="bell-outline"
        message={t('permissionMessage')}
        action={{ label: t('enable'), onPress: () => void enableNotifications() }}
      />
    </View>
  );
}

function InboxPage(): ReactElement {
  const t = useInboxStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const query = useInbox();
  const { mutate: markRead, isPending } = useMarkRead();
  const newestUnread = query.data?.find(({ isRead }) => !isRead);

  function markAllRead(upToId: number): void {
    markRead({ upToId }, { onError: (error) => showToast(getErrorMessage(error), 'danger') });
  }

  return (
    <Page
      title={t('title')}
      backLabel={tCommon('back')}
      action={
        newestUnread && (
          <IconButton
            icon="check-all"
            label={t('markAllRead')}
            isLoading={isPending}
            onPress={() => markAllRead(newestUnread.id)}
          />
        )
      }
      banner={<StaleDataBanner query={query} />}
      isScrollable={false}
      isPadded={false}
    >
      <PermissionBanner />
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            mascotId="sparrow"
            mood="sleepy"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
        renderRow={(item) => <NotificationRow item={item} />}
      />
    </Page>
  );
}

export function InboxScreen(): ReactElement {
  const t = useInboxStrings();
  return (
    <SignedInPage title={t('title')}>
      <InboxPage />
    </SignedInPage>
  );
}

const styles = StyleSheet.create({
  permission: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
