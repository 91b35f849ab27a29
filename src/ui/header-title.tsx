import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { spacing } from './tokens';

export interface HeaderTitleProps {
  title?: string;
  subtitle?: string;
  titleLeading?: ReactNode;
  action?: ReactNode;
}

/** The part of a header row that pages and sheets share. */
export function HeaderTitle({
  title,
  subtitle,
  titleLeading,
  action,
  isLarge = false,
}: HeaderTitleProps & { isLarge?: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      {titleLeading}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isLarge ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {action !== undefined && <View style={styles.actions}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
