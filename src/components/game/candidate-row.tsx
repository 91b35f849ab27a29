import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Candidate, Prediction } from '@/api/game';
import { useLineLabels } from '@/components/common/use-line-labels';
import { getVisibleColor, withAlpha } from '@/ui/color';
import { Icon } from '@/ui/icon';
import { LineBadge } from '@/ui/line-badge';
import { ProgressBar } from '@/ui/progress-bar';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useGameStrings } from './game.i18n';

interface CandidateRowProps {
  prediction: Prediction;
  candidate: Candidate;
  isSelected: boolean;
  /** Absent when the rider cannot stake. */
  onSelect?: () => void;
}

interface CandidateFigures {
  ratio: number;
  value: string;
  /** Shown under the value. */
  unit?: string;
  spokenValue: string;
  detail: string;
}

/** The bar shows the 7-day score until the first stake, then the pool share, then the day's score. */
function useCandidateFigures(prediction: Prediction, candidate: Candidate): CandidateFigures {
  const t = useGameStrings();
  const { score, poolFleez, recentScore, recentWinCount } = candidate;
  const poolRatio = poolFleez / Math.max(prediction.totalPoolFleez, 1);
  const percent = Math.round(100 * poolRatio);
  const poolShare = t('poolShare', { percent });
  if (score !== null) {
    const topScore = Math.max(prediction.candidates[0]?.score ?? 0, 1);
    const value = t('points', { count: score });
    return { ratio: score / topScore, value, spokenValue: value, detail: poolShare };
  }
  const recentPoints = t('points', { count: recentScore });
  const wins = recentWinCount > 0 ? t('recentWins', { count: recentWinCount }) : undefined;
  if (prediction.totalPoolFleez === 0) {
    const topScore = Math.max(...prediction.candidates.map((item) => item.recentScore), 1);
    return {
      ratio: recentScore / topScore,
      value: recentPoints,
      unit: t('recentUnit'),
      spokenValue: t('recentScore', { points: recentPoints }),
      detail: wins ?? t('noRecentWin'),
    };
  }
  const record = [
    recentScore > 0 ? t('recentScore', { points: recentPoints }) : t('recentCalm'),
    wins,
  ];
  return {
    ratio: poolRatio,
    value: t('share', { percent }),
    unit: t('shareUnit'),
    spokenValue: poolShare,
    detail: record.filter(Boolean).join(' · '),
  };
}

export function CandidateRow(props: CandidateRowProps): ReactElement {
  const { prediction, candidate, isSelected, onSelect } = props;
  const t = useGameStrings();
  const { formatLineName } = useLineLabels();
  const { ratio, value, unit, spokenValue, detail } = useCandidateFigures(prediction, candidate);
  const { line } = candidate;
  const isStaked = prediction.myStake?.lineId === line.id;
  const label = [formatLineName(line), spokenValue, detail, ...(isStaked ? [t('myChoice')] : [])];
  const color = getVisibleColor(line.color);
  const style = [
    styles.row,
    (isSelected || isStaked) && { borderColor: color, backgroundColor: withAlpha(color, 0.12) },
  ];

  const content = (
    <>
      <View style={styles.badge}>
        <LineBadge line={line} size="large" />
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="headline">{formatLineName(line)}</Text>
          {isStaked && <Tag icon="check" label={t('myChoice')} />}
          <Text variant="title" isTabular style={styles.value}>
            {value}
          </Text>
        </View>
        <ProgressBar ratio={ratio} color={line.color} />
        <View style={styles.captions}>
          <Text variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
          {unit !== undefined && (
            <Text variant="caption" color="textSecondary">
              {unit}
            </Text>
          )}
        </View>
      </View>
    </>
  );
  if (onSelect === undefined) {
    return (
      <View accessible role="group" aria-label={label.join(', ')} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.join(', ')}
      onPress={onSelect}
      style={style}
    >
      {content}
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? colors.text : colors.borderStrong}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  badge: { minWidth: 42, alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  captions: { flexDirection: 'row', gap: spacing.xs },
  detail: { flex: 1 },
  value: { marginLeft: 'auto' },
});
