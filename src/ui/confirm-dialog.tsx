import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';
import { spacing } from './tokens';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  illustration?: ReactNode;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  illustration,
  children,
}: ConfirmDialogProps): ReactElement {
  function handleClose(): void {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <Dialog isVisible={isVisible} label={title} onClose={handleClose}>
      <View style={styles.texts}>
        {illustration}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onCancel} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  actions: { gap: spacing.sm },
});
