import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prediction, Stake } from '@/api/game';
import { useMyMascotId } from '@/api/me';
import { useLineLabels } from '@/components/common/use-line-labels';
import { Card } from '@/ui/card';
import { Confetti } from '@/ui/confetti';
import { Mascot } from '@/ui/drawings/mascot';
import { LineBadge } from '@/ui/line-badge';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { spacing, toneColors } from '@/ui/tokens';

import { CrownCount } from './crown-count';
import { useGameStrings } from './game.i18n';
import { useGameLabels } from './use-game-labels';

const MOODS = { won: 'celebrating', lost: 'sad', refunded: 'sleepy' } as const;

interface ResultCardProps {
  /** A settled prediction. */
  prediction: Prediction;
  day: 'today' | 'yesterday';
}

function useStakeSummary({ candidates }: Prediction, stake: Stake | null): string | undefined {
  const t = useGameStrings();
  const { formatFleez } = useGameLabels();
  const { formatLineName } = useLineLabels();
  const line = candidates.find(({ lineId }) => lineId === stake?.lineId)?.line;
  if (stake === null || line === undefined || stake.outcome === 'won') {
    return undefined;
  }
  const values = { amount: formatFleez(stake.amount), line: formatLineName(line) };
  return t(stake.outcome === 'refunded' ? 'refundedStake' : 'lostStake', values);
}

export function ResultCard({ prediction, day }: ResultCardProps): ReactElement {
  const t = useGameStrings();
  const { formatLineName } = useLineLabels();
  const mascotId = useMyMascotId();
  const { myStake, candidates, winningLineId } = prediction;
  const stakeSummary = useStakeSummary(prediction, myStake);
  const winningLine = candidates.find(({ lineId }) => lineId === winningLineId)?.line;
  const verdict = winningLine
    ? t('verdict', { line: formatLineName(winningLine) })
    : t('noVerdict');

  if (myStake === null || myStake.outcome === 'pending') {
    return (
      <ListGroup>
        <ListRow
          leading={winningLine && <LineBadge line={winningLine} />}
          icon={winningLine ? undefined : 'weather-sunny'}
          title={verdict}
          value={t(day)}
        />
      </ListGroup>
    );
  }
  const hasWon = myStake.outcome === 'won';
  return (
    <Card style={[styles.card, hasWon && styles.wonCard]}>
      <View>
        {hasWon && <Confetti radius={44} />}
        <Mascot id={mascotId} mood={MOODS[myStake.outcome]} size={68} />
      </View>
      <View style={styles.texts}>
        <Text variant="overline" color={hasWon ? 'gold' : 'textMuted'}>
          {t(day)}
        </Text>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {t(`result.${myStake.outcome}`)}
          </Text>
          {hasWon && <CrownCount crowns={myStake.payoutCrowns ?? 0} variant="figure" isGain />}
        </View>
        <Text color="textSecondary">{[verdict, stakeSummary].join(' ').trim()}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  wonCard: { overflow: 'hidden', backgroundColor: toneColors.gold.background },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
