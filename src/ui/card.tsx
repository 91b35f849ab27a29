import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from './tokens';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  variant?: 'surface' | 'sunken' | 'floating';
  isPadded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const cardStyle = [styles[variant], isPadded ? styles.padded : styles.clipped, style];
  if (onPress !== undefined) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  const hasLabel = accessibilityLabel !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.lg, backgroundColor: colors.surface },
  sunken: { borderRadius: radii.md, backgroundColor: colors.background },
  floating: {
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
});
