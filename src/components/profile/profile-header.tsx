import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/schemas';
import { useFormatters } from '@/hooks/use-formatters';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { IconButton } from '@/ui/icon-button';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useProfileStrings } from './profile.i18n';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const t = useProfileStrings();
  const { formatMonthOf } = useFormatters();
  const isModerator = user.role === 'moderator';
  return (
    <View style={styles.header}>
      <MascotAvatar id={user.mascotId} size={76} />
      <View style={styles.texts}>
        <Text variant="title">{user.displayName}</Text>
        <Text color="textMuted">{t('memberSince', { month: formatMonthOf(user.createdAt) })}</Text>
        {(user.isPremium || isModerator) && (
          <View style={styles.tags}>
            {user.isPremium && <Tag label={t('premium')} tone="gold" icon="star-four-points" />}
            {isModerator && <Tag label={t('moderator')} tone="info" icon="shield-check" />}
          </View>
        )}
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('editName')}
        color={colors.textSecondary}
        onPress={() => router.push('/sheets/edit-name')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
