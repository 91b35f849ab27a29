import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { spacing, toneColors, type Tone } from './tokens';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { foreground, background } = toneColors[tone];
  // The outer row keeps the tag at its content width in a column, and centred in a row.
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: background }]}>
        {icon !== undefined && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="captionStrong" isTabular style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
});
