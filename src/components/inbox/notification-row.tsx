import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InboxNotification } from '@/api/inbox';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useInboxStrings } from './inbox.i18n';

export function NotificationRow({ item }: { item: InboxNotification }): ReactElement {
  const t = useInboxStrings();
  const tCommon = useCommonStrings();
  const { formatAge } = useFormatters();
  const now = useNow();
  const { kind, author, text, reportId, reportType, stopName, createdAt, isRead } = item;
  const title = t(`kind.${kind}`, { name: author.displayName });
  const context = [stopName ?? tCommon(`reportType.${reportType}`), formatAge(createdAt, now)];
  return (
    <Touchable
      aria-label={[!isRead && t('unread'), title, text, ...context].filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={() => router.push(`/reports/${reportId}`)}
      style={[styles.row, !isRead && styles.unreadRow]}
    >
      <MascotAvatar id={author.mascotId} />
      <View style={styles.texts}>
        <Text variant="label" color={isRead ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        <Text variant="bodyLarge" color={isRead ? 'textSecondary' : 'text'} numberOfLines={3}>
          {text}
        </Text>
        <View style={styles.context}>
          <ReportTypeIcon type={reportType} size={18} />
          <Text variant="caption" color="textMuted" style={styles.contextText}>
            {context.join(' · ')}
          </Text>
        </View>
      </View>
      {!isRead && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  unreadRow: { backgroundColor: colors.surface },
  texts: { flex: 1, gap: spacing.xxs },
  context: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
  contextText: { flex: 1 },
  dot: {
    width: 10,
    height: 10,
    marginTop: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
});
