import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/schemas';
import { useMascotSize } from '@/components/common/use-mascot-size';
import { useFormatters } from '@/hooks/use-formatters';
import { Card } from '@/ui/card';
import { Mascot } from '@/ui/drawings/mascot';
import { IconButton } from '@/ui/icon-button';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useProfileStrings } from './profile.i18n';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const t = useProfileStrings();
  const { formatMonthOf } = useFormatters();
  const mascotSize = useMascotSize();
  const isModerator = user.role === 'moderator';
  return (
    <Card style={styles.header}>
      <Mascot id={user.mascotId} size={mascotSize} />
      <View style={styles.texts}>
        <Text variant="title">{user.displayName}</Text>
        <Text variant="caption" color="textSecondary">
          {t('memberSince', { month: formatMonthOf(user.createdAt) })}
        </Text>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.mapLand,
  },
  texts: { flex: 1, gap: spacing.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
