import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a checkbox, or a radio button with `role="radio"`. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  isFloating?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'checkbox',
  icon,
  iconColor = colors.textSecondary,
  leading,
  isFloating = false,
  isDisabled = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const isFilled = isSelected === true;

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.pill, isFloating && styles.floating, isFilled && styles.selected]}>
        {leading}
        {icon !== undefined && (
          <Icon name={icon} size={18} color={isFilled ? colors.textOnLight : iconColor} />
        )}
        <Text
          variant="label"
          color={isFilled ? 'textOnLight' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  isWrapping?: boolean;
  /** Horizontal padding of the scrolling row. */
  gutter?: number;
}

export function ChipRow({
  children,
  isWrapping = false,
  gutter = spacing.lg,
}: ChipRowProps): ReactElement {
  if (isWrapping) {
    return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 280 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  floating: { backgroundColor: colors.surface, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)' },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
