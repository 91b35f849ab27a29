import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Entrance } from './entrance';
import { Icon } from './icon';
import { Text } from './text';
import { hideToast, useToastStore } from './toast-store';
import { colors, shadows, spacing, toneColors } from './tokens';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;
const TONE_ICONS = {
  neutral: 'information',
  success: 'check-circle',
  danger: 'alert-circle',
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timeoutId = setTimeout(hideToast, durationMs);
    return () => {
      clearTimeout(timeoutId);
    };
  }, [toast]);

  if (toast === null) {
    return null;
  }

  const { foreground, background } = toneColors[toast.tone];
  const content = (
    <View style={[styles.container, { top: insets.top + spacing.md }]}>
      <Entrance
        key={toast.message}
        offsetY={-16}
        style={[styles.toast, { backgroundColor: background }]}
      >
        <Icon name={TONE_ICONS[toast.tone]} color={foreground} />
        <Text role="alert" variant="label" style={styles.message}>
          {toast.message}
        </Text>
      </Entrance>
    </View>
  );

  // On iOS a sheet route is presented above the root view, which would cover the toast.
  if (Platform.OS !== 'ios') {
    return content;
  }
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.dialog,
  },
  message: { flexShrink: 1 },
});
