import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlaceStake, type Candidate, type Prediction } from '@/api/game';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { playSuccessHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/icon-button';
import { LineBadge } from '@/ui/line-badge';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { showToast } from '@/ui/toast-store';
import { fontFamilies, spacing, typography } from '@/ui/tokens';
import { useIsKeyboardVisible } from '@/ui/use-is-keyboard-visible';

import { CrownCount } from './crown-count';
import { useGameStrings } from './game.i18n';
import { estimatePayoutCrowns, parseStakeAmount } from './payout';
import { useGameLabels } from './use-game-labels';

const DEFAULT_AMOUNT_FLEEZ = 100;
const STEP_FLEEZ = 10;
const PRESET_AMOUNTS_FLEEZ = [10, 50, 100, 250];
/** Under this window height, divided by the font scale, the presets would hide the candidates. */
const MIN_HEIGHT_FOR_PRESETS = 700;

interface StakeFormProps {
  prediction: Prediction;
  candidate: Candidate;
  maxAmount: number;
  onClose: () => void;
}

export function StakeForm(props: StakeFormProps): ReactElement {
  const { prediction, candidate, maxAmount, onClose } = props;
  const t = useGameStrings();
  const tCommon = useCommonStrings();
  const { formatLineName } = useLineLabels();
  const { formatFleez } = useGameLabels();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const { mutateAsync: placeStake, isPending } = usePlaceStake();
  const { height, fontScale } = useWindowDimensions();
  const hasPresets = !useIsKeyboardVisible() && height / fontScale >= MIN_HEIGHT_FOR_PRESETS;
  const [text, setText] = useState(String(Math.min(DEFAULT_AMOUNT_FLEEZ, maxAmount)));
  const amount = parseStakeAmount(text, maxAmount);
  const crowns = amount === null ? 0 : estimatePayoutCrowns(prediction, candidate, amount);
  const presets = [...PRESET_AMOUNTS_FLEEZ.filter((preset) => preset < maxAmount), maxAmount];

  function stepAmount(direction: 1 | -1): void {
    const roundStep = direction === 1 ? Math.floor : Math.ceil;
    const stepped = (roundStep((Number(text) || 0) / STEP_FLEEZ) + direction) * STEP_FLEEZ;
    setText(String(Math.min(Math.max(stepped, 1), maxAmount)));
  }

  // The result is a toast because the form is gone once the game has been refetched.
  async function submitStake(validAmount: number): Promise<void> {
    try {
      await placeStake({
        predictionId: prediction.id,
        lineId: candidate.lineId,
        amount: validAmount,
      });
      playSuccessHaptic();
      showToast(t('stakePlaced'), 'success');
      onClose();
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <LineBadge line={candidate.line} />
        <View style={styles.title}>
          <Text variant="label">{t('stakeOn', { line: formatLineName(candidate.line) })}</Text>
          <Text variant="caption" color="textMuted">
            {t('stakeIsFinal')}
          </Text>
        </View>
        <IconButton icon="close" label={tCommon('cancel')} onPress={onClose} />
      </View>
      <View style={styles.row}>
        <IconButton
          variant="filled"
          icon="minus"
          label={t('decrease')}
          isDisabled={amount === 1}
          onPress={() => stepAmount(-1)}
        />
        <View style={styles.field}>
          <TextField
            label={t('amount')}
            isLabelHidden
            value={text}
            onChangeText={setText}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={styles.input}
          />
        </View>
        <IconButton
          variant="filled"
          icon="plus"
          label={t('increase')}
          isDisabled={amount === maxAmount}
          onPress={() => stepAmount(1)}
        />
        <View style={styles.payout}>
          <Text variant="caption" color="textMuted">
            {t('possiblePayout')}
          </Text>
          <CrownCount crowns={crowns} variant="figure" isGain />
        </View>
      </View>
      {amount === null && (
        <Text role="alert" color="danger">
          {t('amountRange', { max: maxAmount })}
        </Text>
      )}
      {hasPresets && (
        <ChipRow isWrapping>
          {presets.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={preset === maxAmount ? t('maximum') : String(preset)}
              accessibilityLabel={formatFleez(preset)}
              isSelected={preset === amount}
              onPress={() => setText(String(preset))}
            />
          ))}
        </ChipRow>
      )}
      <Button
        label={amount === null ? t('submitEmpty') : t('submit', { value: amount })}
        isDisabled={amount === null}
        isLoading={isPending}
        onPress={() => {
          if (amount !== null) {
            requireSignIn(() => void submitStake(amount));
          }
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  field: { flex: 1 },
  input: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    textAlign: 'center',
    fontFamily: fontFamilies.semibold,
    fontSize: typography.figure.fontSize,
  },
  payout: { minWidth: 104, alignItems: 'flex-end' },
});
