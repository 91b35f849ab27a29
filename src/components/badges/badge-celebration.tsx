import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAchievements, useAcknowledgeBadge, type BadgeProgress } from '@/api/badges';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { Confetti } from '@/ui/confetti';
import { AchievementBadge } from '@/ui/drawings/achievement-badge';
import { Entrance } from '@/ui/entrance';
import { playSuccessHaptic } from '@/ui/haptics';
import { Text } from '@/ui/text';
import { colors, radii, shadows, spacing, toneColors } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useBadgeStrings } from './badges.i18n';

const VISIBLE_DURATION_MS = 5_000;
/** Leaves room for the toast that confirms the report. */
const TOP_OFFSET = 72;

interface CelebrationCardProps {
  code: BadgeProgress['code'];
  onDismiss: () => void;
}

function CelebrationCard({ code, onDismiss }: CelebrationCardProps): ReactElement {
  const t = useBadgeStrings();
  const insets = useSafeAreaInsets();
  const label = `${t('newBadge')}, ${t(`name.${code}`)}`;
  const dismissCard = useEffectEvent(onDismiss);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(label);
    const timer = setTimeout(() => dismissCard(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [label]);

  return (
    <View style={[styles.overlay, { top: insets.top + TOP_OFFSET }]}>
      <Entrance offsetY={-spacing.xl} style={styles.entrance}>
        <Touchable aria-label={label} onPress={onDismiss} style={styles.card}>
          <View>
            <Confetti radius={54} />
            <AchievementBadge code={code} isEarned size={72} />
          </View>
          <View style={styles.texts}>
            <Text variant="overline" color="gold">
              {t('newBadge')}
            </Text>
            <Text variant="title">{t(`name.${code}`)}</Text>
            <Text color="textSecondary">{t(`goal.${code}`)}</Text>
          </View>
        </Touchable>
      </Entrance>
    </View>
  );
}

/** Shows each new badge once, without blocking the screen: a rider may be in a hurry. */
export function BadgeCelebration(): ReactElement | null {
  // Closing a sheet enables the query again, which finds the badge that a report just earned.
  const isUnderSheet = usePathname().startsWith('/sheets/');
  const canShow = useIsForeground() && !isUnderSheet;
  const { data } = useAchievements(canShow);
  const { mutate: acknowledgeBadge } = useAcknowledgeBadge();
  // Holds a badge back while its acknowledgement is in flight, or failed offline.
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const buildKey = ({ code, earnedAt }: BadgeProgress): string => [code, earnedAt].join();
  const badge = data?.items.find((item) => item.isNew && !dismissedKeys.includes(buildKey(item)));

  if (badge === undefined || !canShow) {
    return null;
  }
  return (
    <CelebrationCard
      key={badge.code}
      code={badge.code}
      onDismiss={() => {
        setDismissedKeys([...dismissedKeys, buildKey(badge)]);
        acknowledgeBadge(badge.code);
      }}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  entrance: { width: '100%', maxWidth: 420 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    paddingLeft: spacing.xl,
    borderRadius: radii.lg,
    borderWidth: 1,
    overflow: 'hidden',
    borderColor: colors.gold,
    backgroundColor: toneColors.gold.background,
    boxShadow: shadows.dialog,
  },
  texts: { flex: 1 },
});
