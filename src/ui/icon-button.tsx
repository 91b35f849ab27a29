import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, MIN_TARGET_SIZE, radii, shadows, spacing } from './tokens';
import { Touchable } from './touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'floating';
  color?: string;
  /** Inverts the colours. The label must name the state too, since a button has no checked state. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = colors.text,
  isSelected = false,
  isDisabled = false,
  isLoading = false,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const contentColor = isSelected ? colors.textOnLight : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback={variant === 'plain' && !isSelected ? 'highlight' : 'fade'}
      onPress={() => {
        onPress();
      }}
      style={[styles.button, styles[variant], isSelected && { backgroundColor: color }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={contentColor} />
      ) : (
        <Icon name={icon} size={24} color={contentColor} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="textOnAccent" maxFontSizeMultiplier={1.3} isTabular>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  plain: { borderRadius: radii.full },
  filled: { backgroundColor: colors.raised },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
