import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Line } from '@/api/schemas';
import { LineBadge } from '@/ui/line-badge';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

interface LineBadgeListProps {
  lines: Line[];
  /** Further lines are counted instead of drawn. */
  maxCount: number;
}

export function LineBadgeList({ lines, maxCount }: LineBadgeListProps): ReactElement | null {
  if (lines.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {lines.slice(0, maxCount).map((line) => (
        <LineBadge key={line.id} line={line} size="small" />
      ))}
      {lines.length > maxCount && (
        <Text variant="captionStrong" color="textMuted">
          +{lines.length - maxCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
