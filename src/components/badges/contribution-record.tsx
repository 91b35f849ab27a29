import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAchievements } from '@/api/badges';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useFormatters } from '@/hooks/use-formatters';
import { Card } from '@/ui/card';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { radii, spacing } from '@/ui/tokens';

import { useBadgeStrings } from './badges.i18n';

const CARD_HEIGHT = 78;

/** Renders nothing after a failure without cached data: the badge grid shows that error. */
export function ContributionRecord(): ReactElement | null {
  const t = useBadgeStrings();
  const tCommon = useCommonStrings();
  const { formatNumber } = useFormatters();
  const { data, error } = useAchievements(useIsFocused());

  if (data === undefined) {
    return error ? null : (
      <SkeletonGroup label={tCommon('loading')}>
        <Skeleton height={CARD_HEIGHT} radius={radii.lg} />
      </SkeletonGroup>
    );
  }
  const figures = [
    { key: 'reports', count: data.reportCount },
    { key: 'thanks', count: data.receivedThankCount },
    { key: 'streak', count: data.streakDayCount },
  ] as const;
  return (
    <Card style={styles.card}>
      {figures.map(({ key, count }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${count} ${t(key, { count })}`}
          style={styles.figure}
        >
          <Text variant="figure" align="center" isTabular>
            {formatNumber(count)}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {t(key, { count })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '30%' },
});
