import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { Crown } from '@/ui/drawings/crown';
import { Text } from '@/ui/text';
import { spacing, typography } from '@/ui/tokens';

import { useGameLabels } from './use-game-labels';

interface CrownCountProps {
  crowns: number;
  variant?: 'label' | 'headline' | 'figure' | 'display';
  /** Shown in gold, after a plus sign. */
  isGain?: boolean;
}

export function CrownCount({
  crowns,
  variant = 'headline',
  isGain = false,
}: CrownCountProps): ReactElement {
  const { formatNumber } = useFormatters();
  const { formatCrowns } = useGameLabels();
  return (
    <View accessible role="img" aria-label={formatCrowns(crowns)} style={styles.row}>
      <Crown size={typography[variant].lineHeight} />
      <Text variant={variant} color={isGain ? 'gold' : 'text'} isTabular>
        {isGain && '+'}
        {formatNumber(crowns)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
