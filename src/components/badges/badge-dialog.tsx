import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BadgeProgress } from '@/api/badges';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useFormatters } from '@/hooks/use-formatters';
import { Button } from '@/ui/button';
import { Confetti } from '@/ui/confetti';
import { Dialog } from '@/ui/dialog';
import { AchievementBadge } from '@/ui/drawings/achievement-badge';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useBadgeStrings } from './badges.i18n';

interface BadgeDialogProps {
  badge: BadgeProgress;
  onClose: () => void;
}

export function BadgeDialog({ badge, onClose }: BadgeDialogProps): ReactElement {
  const t = useBadgeStrings();
  const tCommon = useCommonStrings();
  const { formatDay } = useFormatters();
  const { code, earnedAt, progress, target } = badge;
  return (
    <Dialog isVisible label={t(`name.${code}`)} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.picture}>
          {earnedAt !== null && <Confetti radius={84} />}
          <AchievementBadge code={code} isEarned={earnedAt !== null} size={128} />
        </View>
        <Text role="heading" variant="figure" align="center">
          {t(`name.${code}`)}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t(`goal.${code}`)}
        </Text>
        {earnedAt === null && <ProgressBar ratio={progress / target} color={colors.gold} />}
        <Text variant="label" color={earnedAt === null ? 'textMuted' : 'gold'} align="center">
          {earnedAt === null
            ? t('progress', { progress, target })
            : t('earnedOn', { day: formatDay(earnedAt) })}
        </Text>
      </View>
      <Button variant="secondary" label={tCommon('close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm },
  picture: { marginVertical: spacing.lg },
});
