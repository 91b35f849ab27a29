import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAchievements, type BadgeProgress } from '@/api/badges';
import { SectionQueryView } from '@/components/common/section-query-view';
import { Card } from '@/ui/card';
import { AchievementBadge } from '@/ui/drawings/achievement-badge';
import { ProgressBar } from '@/ui/progress-bar';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { BadgeDialog } from './badge-dialog';
import { useBadgeStrings } from './badges.i18n';

const TILE_WIDTH = 88;
const GRID_HEIGHT = 280;

function BadgeTile({
  badge,
  onPress,
}: {
  badge: BadgeProgress;
  onPress: () => void;
}): ReactElement {
  const t = useBadgeStrings();
  const { fontScale } = useWindowDimensions();
  const { code, progress, target } = badge;
  const isEarned = badge.earnedAt !== null;
  const status = isEarned ? t('earned') : t('progress', { progress, target });
  return (
    <Touchable
      aria-label={[t(`name.${code}`), t(`goal.${code}`), status].join(', ')}
      onPress={onPress}
      style={[styles.tile, { minWidth: TILE_WIDTH * fontScale }]}
    >
      <AchievementBadge code={code} isEarned={isEarned} size={64} />
      <Text variant="captionStrong" color={isEarned ? 'text' : 'textSecondary'} align="center">
        {t(`name.${code}`)}
      </Text>
      <View style={styles.progress}>
        <ProgressBar ratio={progress / target} color={colors.gold} height={4} />
      </View>
      <Text variant="caption" color={isEarned ? 'gold' : 'textMuted'} align="center" isTabular>
        {status}
      </Text>
    </Touchable>
  );
}

export function BadgeGrid(): ReactElement {
  const t = useBadgeStrings();
  const query = useAchievements(useIsFocused());
  const [selectedBadge, setSelectedBadge] = useState<BadgeProgress | null>(null);
  const badges = query.data?.items ?? [];
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt !== null).length;
  const hint = query.data && t('earnedCount', { earnedCount, totalCount: badges.length });
  return (
    <Section title={t('title')} hint={hint}>
      <SectionQueryView query={query} skeletonHeight={GRID_HEIGHT}>
        {({ items }) => (
          <Card style={styles.grid}>
            {items.map((badge) => (
              <BadgeTile key={badge.code} badge={badge} onPress={() => setSelectedBadge(badge)} />
            ))}
          </Card>
        )}
      </SectionQueryView>
      {selectedBadge && (
        <BadgeDialog badge={selectedBadge} onClose={() => setSelectedBadge(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    columnGap: 0,
    rowGap: spacing.lg,
  },
  tile: { width: '33%', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  progress: { width: 56, marginTop: 'auto' },
});
