import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@/api/schemas';
import { useNow } from '@/hooks/use-now';
import { Icon } from '@/ui/icon';
import type { IconName } from '@/ui/icon';
import { LineBadge } from '@/ui/line-badge';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useMapStrings } from './map.i18n';
import { useReportSummary } from './use-report-summary';

const MAX_BADGE_COUNT = 3;

function Counter({ icon, count }: { icon: IconName; count: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.counter}>
      <Icon name={icon} size={14} color={colors.textMuted} />
      <Text variant="caption" color="textMuted" isTabular>
        {count}
      </Text>
    </View>
  );
}

/** It has its own horizontal padding, and opens the report's detail. */
export function ReportRow({ report }: { report: Omit<Report, 'lat' | 'lng'> }): ReactElement {
  const t = useMapStrings();
  const { typeName, lines, stopName, age, label } = useReportSummary(report, useNow());
  const { note, thankCount, commentCount, isResolved } = report;
  const labelParts = [
    label,
    isResolved && t('resolved'),
    note,
    thankCount > 0 && t('thankCount', { count: thankCount }),
    commentCount > 0 && t('commentCount', { count: commentCount }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={() => router.push(`/reports/${report.id}`)}
      style={styles.row}
    >
      <View style={isResolved && styles.dimmed}>
        <ReportTypeIcon type={report.type} size={36} />
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.title}>
            <Text variant="headline" color={isResolved ? 'textMuted' : 'text'}>
              {typeName}
            </Text>
            {lines.slice(0, MAX_BADGE_COUNT).map((line) => (
              <LineBadge key={line.id} line={line} size="small" />
            ))}
            {lines.length > MAX_BADGE_COUNT && (
              <Text color="textMuted">+{lines.length - MAX_BADGE_COUNT}</Text>
            )}
          </View>
          <Text color="textMuted" isTabular>
            {age}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color="textSecondary" numberOfLines={1} style={styles.stopName}>
            {stopName}
          </Text>
          <Counter icon="heart" count={thankCount} />
          <Counter icon="comment" count={commentCount} />
        </View>
        {note !== null && (
          <Text color="textMuted" numberOfLines={2}>
            {note}
          </Text>
        )}
        {isResolved && <Tag label={t('resolved')} tone="success" icon="check" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dimmed: { opacity: 0.4 },
  body: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  stopName: { flex: 1 },
  counter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
