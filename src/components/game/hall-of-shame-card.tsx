import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HallOfShame } from '@/api/game';
import { useLineLabels } from '@/components/common/use-line-labels';
import { Card } from '@/ui/card';
import { Mascot } from '@/ui/drawings/mascot';
import { EmptyState } from '@/ui/empty-state';
import { LineBadge } from '@/ui/line-badge';
import { RankingRow } from '@/ui/ranking-row';
import { Text } from '@/ui/text';
import { spacing, toneColors } from '@/ui/tokens';

import { useGameStrings } from './game.i18n';
import { useRankingStrings } from './rankings.i18n';

export function HallOfShameCard({ entries }: { entries: HallOfShame['items'] }): ReactElement {
  const t = useRankingStrings();
  const tGame = useGameStrings();
  const { formatLineName } = useLineLabels();
  const [worstEntry] = entries;

  if (worstEntry === undefined) {
    return (
      <Card>
        <EmptyState
          isCompact
          mascotId="hedgehog"
          mood="sleepy"
          title={t('emptyHall')}
          message={t('emptyHallHint')}
        />
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="overline" color="danger">
            {t('worstLine')}
          </Text>
          <Text variant="display">{formatLineName(worstEntry.line)}</Text>
        </View>
        <Mascot id="pigeon" mood="sad" size={72} />
      </View>
      <View style={styles.rows}>
        {entries.map(({ line, rank, score }) => {
          const points = tGame('points', { count: score });
          return (
            <RankingRow
              key={rank}
              rank={rank}
              leading={<LineBadge line={line} />}
              color={line.color}
              ratio={score / worstEntry.score}
              value={points}
              accessibilityLabel={[t('rank', { rank }), formatLineName(line), points].join(', ')}
              onPress={() => router.push(`/lines/${line.id}`)}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: toneColors.danger.background,
  },
  texts: { flex: 1 },
  rows: { paddingVertical: spacing.xs },
});
