import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { MAX_WALK_MIN } from './alert-request';
import { useAlertStrings } from './alerts.i18n';

const PRESET_WALK_MINUTES = [2, 5, 10, 15];

interface WalkTimePickerProps {
  walkMin: number;
  onChange: (walkMin: number) => void;
}

export function WalkTimePicker({ walkMin, onChange }: WalkTimePickerProps): ReactElement {
  const t = useAlertStrings();
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          variant="filled"
          label={t('walk.decrease')}
          isDisabled={walkMin === 0}
          onPress={() => onChange(walkMin - 1)}
        />
        <Text variant="hero" align="center" isTabular aria-live="polite" style={styles.value}>
          {t('walk.value', { count: walkMin })}
        </Text>
        <IconButton
          icon="plus"
          variant="filled"
          label={t('walk.increase')}
          isDisabled={walkMin === MAX_WALK_MIN}
          onPress={() => onChange(walkMin + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('walk.title')} style={styles.presets}>
        {PRESET_WALK_MINUTES.map((presetMin) => (
          <Chip
            key={presetMin}
            role="radio"
            label={t('walk.value', { count: presetMin })}
            isSelected={presetMin === walkMin}
            onPress={() => onChange(presetMin)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  value: { flexBasis: 170, flexShrink: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
