import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useDepartureStrings } from './departures.i18n';

interface MissedDeparturesToggleProps {
  count: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** Heads the departures that leave before the first one that the rider can reach. */
export function MissedDeparturesToggle({
  count,
  isExpanded,
  onPress,
}: MissedDeparturesToggleProps): ReactElement {
  const t = useDepartureStrings();
  const label = t('missedCount', { count });
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        feedback="highlight"
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.icon}>
          <Icon name="run-fast" color={colors.textMuted} />
        </View>
        <Text color="textSecondary" style={styles.label} isTabular>
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
      </Touchable>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.sunken,
  },
  icon: { width: 40, alignItems: 'center' },
  label: { flex: 1 },
});
