import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createStatusLookup, STATUS_LEVELS, useLineStatuses } from '@/api/line-statuses';
import type { StatusLevel } from '@/api/line-statuses';
import type { Line } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { LineBadgeList } from '@/components/common/line-badge-list';
import { useLineLabels } from '@/components/common/use-line-labels';
import { StatusLabel } from '@/components/traffic/status-label';
import { useTrafficStrings } from '@/components/traffic/traffic.i18n';
import { useDataAge } from '@/hooks/use-data-age';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useFavoriteStrings } from './favorites.i18n';

const MAX_BADGE_COUNT = 3;
// On a shorter screen the groups share a row, only the worst is named, and `no_reports` lines give
// way to disrupted ones.
const MIN_STACKED_WINDOW_HEIGHT = 700;

interface StatusGroup {
  /** Null while the statuses are unknown. */
  level: StatusLevel | null;
  lines: Line[];
}

/** The rider's lines, one row for each status and worst first. It opens the traffic board. */
export function FavoriteStatuses({ lines }: { lines: Line[] }): ReactElement {
  const t = useFavoriteStrings();
  const tTraffic = useTrafficStrings();
  const tCommon = useCommonStrings();
  const { formatLineName } = useLineLabels();
  const query = useLineStatuses();
  const isCompact = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;
  const age = useDataAge(query);
  const unknownLabel = query.errorUpdateCount > 0 ? t('unavailable') : tCommon('loading');

  const getStatus = query.data && createStatusLookup(query.data);
  const groups: StatusGroup[] = getStatus
    ? STATUS_LEVELS.map((level) => ({
        level,
        lines: lines.filter(({ id }) => getStatus(id).status === level),
      })).filter((group) => group.lines.length > 0)
    : [{ level: null, lines }];
  const groupLabels = groups.map((group) => {
    const status = group.level ? tTraffic(`status.${group.level}`) : unknownLabel;
    return [...group.lines.map(formatLineName), status].join(', ');
  });
  const visibleGroups = groups.filter(
    ({ level }, index) => !isCompact || index === 0 || level !== 'no_reports',
  );
  const updated = age && t('updated', { age });

  return (
    <Touchable
      aria-label={[t('myLines'), ...groupLabels, updated].filter(Boolean).join('. ')}
      feedback="highlight"
      onPress={() => router.push('/traffic')}
      style={[styles.statuses, isCompact && styles.compact]}
    >
      {visibleGroups.map((group, index) => (
        <View key={group.level} style={styles.group}>
          <LineBadgeList lines={group.lines} maxCount={MAX_BADGE_COUNT} />
          {group.level ? (
            <StatusLabel level={group.level} isIconOnly={isCompact && index > 0} />
          ) : (
            <Text color="textMuted">{unknownLabel}</Text>
          )}
        </View>
      ))}
      {updated && (
        <Text variant="caption" color="warning">
          {updated}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  statuses: {
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
