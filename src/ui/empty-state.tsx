import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type LabeledAction } from './button';
import { Mascot } from './drawings/mascot';
import type { MascotMood } from './drawings/mascot-ids';
import { Text } from './text';
import { colors, radii, spacing } from './tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  mascotId?: string;
  mood?: MascotMood;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  /** For one section of a screen: a smaller drawing, and no red button. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  mascotId = 'pigeon',
  mood,
  action,
  secondaryAction,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const hasActions = action !== undefined || secondaryAction !== undefined;
  return (
    <View style={isCompact ? styles.compact : styles.full}>
      <View style={!isCompact && styles.disc}>
        <Mascot id={mascotId} mood={mood} size={isCompact ? 80 : 132} />
      </View>
      <View style={styles.texts}>
        <Text variant={isCompact ? 'headline' : 'title'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {hasActions && (
        <View style={styles.actions}>
          {action && (
            <Button
              {...action}
              variant={isCompact ? 'secondary' : 'primary'}
              size={isCompact ? 'small' : 'medium'}
            />
          )}
          {secondaryAction && <Button {...secondaryAction} variant="ghost" size="small" />}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  full: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  disc: { padding: 20, borderRadius: radii.full, backgroundColor: colors.borderSoft },
  texts: { maxWidth: 300, gap: 6 },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm },
});
