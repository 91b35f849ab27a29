import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Backdrop } from './backdrop';
import { Entrance } from './entrance';
import { colors, radii, shadows, spacing } from './tokens';

interface DialogProps {
  isVisible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
  placement?: 'center' | 'bottom';
}

export function Dialog({
  isVisible,
  label,
  onClose,
  children,
  placement = 'center',
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }

  const content = (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.container,
        styles[placement],
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Backdrop onPress={onClose} />
      <Entrance style={styles.card}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Entrance>
    </View>
  );

  // UIKit refuses to present a Modal while another is being dismissed, as when a menu action opens
  // a confirmation. An overlay has no view controller, and so no such limit.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  bottom: { justifyContent: 'flex-end', paddingHorizontal: spacing.md },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.dialog,
  },
  content: { padding: 20, gap: spacing.lg },
});
