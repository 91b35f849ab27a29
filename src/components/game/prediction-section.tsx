import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@/api/game';
import { Banner } from '@/ui/banner';
import { SegmentedControl } from '@/ui/segmented-control';
import { spacing } from '@/ui/tokens';

import { useGameStrings } from './game.i18n';
import { PredictionView } from './prediction-view';
import { ResultCard } from './result-card';
import type { StakeSelection } from './use-stake-selection';

const DAYS = ['today', 'tomorrow'] as const;

interface PredictionSectionProps {
  game: Game;
  selection: StakeSelection;
}

export function PredictionSection({ game, selection }: PredictionSectionProps): ReactElement {
  const t = useGameStrings();
  const { day, prediction, isPlayable, maxAmount, candidate } = selection;
  const resultDay = game.todayPrediction.status === 'settled' ? 'today' : 'yesterday';
  const result = resultDay === 'today' ? game.todayPrediction : game.yesterdayPrediction;
  const resultCard = result?.status === 'settled' && (
    <ResultCard prediction={result} day={resultDay} />
  );
  // A win comes before the question; any other result must not push the question down.
  const hasWon = result?.myStake?.outcome === 'won';
  return (
    <View style={styles.section}>
      {hasWon && resultCard}
      {game.tomorrowPrediction && (
        <SegmentedControl
          label={t('dayChoice')}
          options={DAYS.map((value) => ({ value, label: t(value) }))}
          value={day}
          onChange={selection.selectDay}
        />
      )}
      {isPlayable && maxAmount === 0 && (
        <Banner tone="warning" message={t('noFleez', { value: game.dailyBonusFleez })} />
      )}
      <PredictionView
        prediction={prediction}
        day={day}
        selectedLineId={candidate?.lineId}
        onSelectLine={isPlayable && maxAmount > 0 ? selection.selectLine : undefined}
      />
      {!hasWon && resultCard}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
});
