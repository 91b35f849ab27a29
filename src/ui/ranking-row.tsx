import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from './progress-bar';
import { Text } from './text';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface RankingRowProps {
  leading: ReactNode;
  color: string;
  ratio: number;
  value: string;
  accessibilityLabel: string;
  rank?: number;
  title?: string;
  onPress?: () => void;
}

export function RankingRow({
  leading,
  color,
  ratio,
  value,
  accessibilityLabel,
  rank,
  title,
  onPress,
}: RankingRowProps): ReactElement {
  const content = (
    <>
      {rank !== undefined && (
        <Text
          variant="label"
          color={rank === 1 ? 'gold' : 'textMuted'}
          isTabular
          style={styles.rank}
        >
          {rank}
        </Text>
      )}
      <View style={styles.leading}>{leading}</View>
      <View style={styles.bar}>
        {title !== undefined && (
          <Text color="textSecondary" numberOfLines={1}>
            {title}
          </Text>
        )}
        <ProgressBar ratio={ratio} color={color} height={10} />
      </View>
      <Text variant="headline" align="right" isTabular style={styles.value}>
        {value}
      </Text>
    </>
  );
  if (onPress === undefined) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 12 },
  leading: { minWidth: 42, alignItems: 'center' },
  bar: { flex: 1, gap: spacing.xs },
  value: { minWidth: 48 },
});
