import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUpdateMe } from '@/api/account';
import type { User } from '@/api/schemas';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Card } from '@/ui/card';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { MASCOT_IDS, PREMIUM_MASCOT_IDS } from '@/ui/drawings/mascot-ids';
import type { MascotId } from '@/ui/drawings/mascot-ids';
import { playSelectionHaptic } from '@/ui/haptics';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useProfileStrings } from './profile.i18n';

export function MascotPicker({ user }: { user: User }): ReactElement {
  const t = useProfileStrings();
  const getErrorMessage = useErrorMessage();
  const { mutate: updateMe, isPending, variables } = useUpdateMe();
  const selectedId = isPending ? variables.mascotId : user.mascotId;
  const lockedIds: readonly MascotId[] = user.isPremium ? [] : PREMIUM_MASCOT_IDS;

  function chooseMascot(mascotId: MascotId): void {
    if (lockedIds.includes(mascotId)) {
      router.push('/paywall');
      return;
    }
    playSelectionHaptic();
    updateMe({ mascotId }, { onError: (error) => showToast(getErrorMessage(error), 'danger') });
  }

  return (
    <Section title={t('mascots')}>
      <Card isPadded={false}>
        <View role="radiogroup" aria-label={t('mascots')} style={styles.grid}>
          {MASCOT_IDS.map((id) => {
            const name = t(`mascot.${id}`);
            const isLocked = lockedIds.includes(id);
            const isSelected = id === selectedId;
            return (
              <Touchable
                key={id}
                role="radio"
                aria-checked={isSelected}
                aria-label={isLocked ? t('lockedMascot', { name }) : name}
                onPress={() => chooseMascot(id)}
                style={styles.tile}
              >
                <View style={[styles.ring, isSelected && styles.selectedRing]}>
                  <MascotAvatar id={id} size={52} isLocked={isLocked} />
                </View>
                <Text
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={isSelected ? 'text' : 'textMuted'}
                  maxFontSizeMultiplier={1.3}
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  tile: { width: '25%', alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  ring: { padding: 3, borderRadius: radii.full, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
});
