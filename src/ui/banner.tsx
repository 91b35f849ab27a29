import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabeledAction } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TARGET_SIZE, radii, shadows, spacing, toneColors, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-octagon',
  gold: 'star-four-points',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  isActionLoading?: boolean;
  dismiss?: LabeledAction;
  isFloating?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  isActionLoading = false,
  dismiss,
  isFloating = false,
}: BannerProps): ReactElement {
  const { foreground, background } = toneColors[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: background }, isFloating && styles.floating]}>
      <View style={styles.icon}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      </View>
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.texts}
        >
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text color={title === undefined ? 'text' : 'textSecondary'}>{message}</Text>
        </View>
        {action !== undefined && (
          <Touchable
            aria-busy={isActionLoading}
            disabled={isActionLoading}
            onPress={() => {
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" style={[styles.actionLabel, { color: foreground }]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {dismiss !== undefined && (
        <IconButton
          icon="close"
          label={dismiss.label}
          color={foreground}
          onPress={dismiss.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.md,
  },
  floating: { boxShadow: shadows.floating },
  icon: { padding: spacing.md, paddingRight: 10 },
  // The action sits beside a short message and wraps under it when the row is too narrow.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    gap: spacing.xxs,
    paddingBottom: spacing.md,
  },
  action: { maxWidth: '100%', justifyContent: 'center', marginTop: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
