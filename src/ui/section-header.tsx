import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabeledAction } from './button';
import { Text } from './text';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  hint?: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, hint, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      {action !== undefined && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  // The negative margin keeps a full-size target without making the header taller.
  action: { maxWidth: '50%', justifyContent: 'center', marginVertical: -spacing.md },
});
