import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, MIN_TARGET_SIZE, radii, shadows, spacing, toneColors } from './tokens';

const APPEARANCES = {
  primary: { fill: colors.accent, pressedFill: colors.accentPressed, content: 'textOnAccent' },
  secondary: { fill: colors.raised, pressedFill: colors.borderSoft, content: 'text' },
  ghost: { fill: 'transparent', pressedFill: colors.pressedOverlay, content: 'textSecondary' },
  danger: { fill: toneColors.danger.background, pressedFill: colors.borderSoft, content: 'danger' },
} as const;

export interface LabeledAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends LabeledAction {
  variant?: keyof typeof APPEARANCES;
  size?: 'small' | 'medium' | 'large';
  iconPosition?: 'start' | 'end';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  iconPosition = 'start',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { fill, pressedFill, content } =
    APPEARANCES[isDisabled && variant !== 'ghost' ? 'secondary' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        { backgroundColor: pressed ? pressedFill : fill },
        iconPosition === 'end' && styles.reversed,
        variant === 'primary' && !isDisabled && styles.glow,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon !== undefined && (
        <Icon name={icon} size={size === 'large' ? 24 : 20} color={colors[content]} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'headline'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  medium: { minHeight: 48, paddingHorizontal: spacing.lg },
  large: { minHeight: 56, paddingHorizontal: 20 },
  reversed: { flexDirection: 'row-reverse' },
  glow: { boxShadow: shadows.accentGlow },
  pressed: { transform: [{ translateY: 1 }] },
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1 },
});
