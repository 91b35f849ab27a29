import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useActiveAlertCount } from '@/api/alerts';
import { useInboxSummary } from '@/api/inbox';
import type { User } from '@/api/schemas';
import { FavoritesLink } from '@/components/favorites/favorites-link';
import { useInboxStrings } from '@/components/inbox/inbox.i18n';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Tag } from '@/ui/tag';

import { useProfileStrings } from './profile.i18n';

export function ActivityLinks({ user }: { user: User }): ReactElement {
  const t = useProfileStrings();
  const tInbox = useInboxStrings();
  const { unreadCount } = useInboxSummary();
  const alertCount = useActiveAlertCount();
  const hasUnread = unreadCount > 0;
  return (
    <ListGroup>
      <ListRow
        icon="message-reply-text-outline"
        title={tInbox('title')}
        trailing={hasUnread && <Tag label={String(unreadCount)} tone="danger" />}
        accessibilityLabel={hasUnread ? tInbox('unreadCount', { count: unreadCount }) : undefined}
        onPress={() => router.push('/notifications')}
      />
      <ListRow
        icon="bullhorn-outline"
        title={t('myReports')}
        onPress={() => router.push('/my-reports')}
      />
      <ListRow
        icon="bell-outline"
        title={t('alerts')}
        value={alertCount > 0 ? t('activeAlertCount', { count: alertCount }) : undefined}
        onPress={() => router.push('/alerts')}
      />
      <FavoritesLink />
      {user.role === 'moderator' && (
        <ListRow
          icon="shield-check-outline"
          title={t('moderation')}
          onPress={() => router.push('/moderation')}
        />
      )}
    </ListGroup>
  );
}
