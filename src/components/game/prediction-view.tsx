import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prediction } from '@/api/game';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { CandidateRow } from './candidate-row';
import { useGameStrings } from './game.i18n';
import { MyStakeCard } from './my-stake-card';
import type { GameDay } from './use-stake-selection';

const URGENT_REMAINING_MIN = 60;

function StatusTag({ prediction }: { prediction: Prediction }): ReactElement {
  const t = useGameStrings();
  const { formatDuration } = useFormatters();
  const now = useNow();
  const remainingMin = differenceInMinutes(prediction.closesAt, now, { roundingMethod: 'ceil' });
  if (prediction.status === 'settled') {
    return <Tag icon="flag-checkered" label={t('final')} />;
  }
  if (prediction.status === 'closed' || remainingMin <= 0) {
    const time = formatTimeOfDay(prediction.settlesAt);
    return <Tag tone="success" icon="access-point" label={t('live', { time })} />;
  }
  return (
    <Tag
      tone={remainingMin <= URGENT_REMAINING_MIN ? 'warning' : 'info'}
      icon="timer-sand"
      label={t('closesIn', { duration: formatDuration(remainingMin) })}
    />
  );
}

interface PredictionViewProps {
  prediction: Prediction;
  day: GameDay;
  selectedLineId: string | undefined;
  /** Absent when the rider cannot stake. */
  onSelectLine?: (lineId: string) => void;
}

export function PredictionView({
  prediction,
  day,
  selectedLineId,
  onSelectLine,
}: PredictionViewProps): ReactElement {
  const t = useGameStrings();
  const { formatNumber } = useFormatters();
  const { status, stakeCount, totalPoolFleez, candidates } = prediction;
  const question = status === 'open' ? t(`question.${day}`) : t('standings');
  return (
    <View style={styles.container}>
      <Text role="heading" variant="figure">
        {question}
      </Text>
      <View style={styles.facts}>
        <StatusTag prediction={prediction} />
        <Text variant="caption" color="textMuted" isTabular>
          {t('pool', { count: stakeCount, value: formatNumber(totalPoolFleez) })}
        </Text>
      </View>
      <MyStakeCard prediction={prediction} />
      <View role={onSelectLine ? 'radiogroup' : 'group'} aria-label={question} style={styles.rows}>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.lineId}
            prediction={prediction}
            candidate={candidate}
            isSelected={candidate.lineId === selectedLineId}
            onSelect={onSelectLine && (() => onSelectLine(candidate.lineId))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  rows: { gap: spacing.sm },
});
