import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from './tokens';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

interface FooterProps {
  children: ReactNode;
  backgroundColor: string;
  /** False above the tab bar, which already clears the home indicator. */
  hasBottomInset?: boolean;
}

export function Footer({
  children,
  backgroundColor,
  hasBottomInset = true,
}: FooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = hasBottomInset && !isKeyboardVisible ? insets.bottom : 0;
  return (
    <View style={[styles.footer, { backgroundColor, paddingBottom: bottomInset + spacing.md }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderSoft,
  },
});
