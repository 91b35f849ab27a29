import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leaderboards } from '@/api/game';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup, ListRow } from '@/ui/list-row';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { CrownCount } from './crown-count';
import { Podium, PODIUM_SIZE, type LeaderboardEntry } from './podium';
import { useRankingStrings } from './rankings.i18n';
import {
  LEADERBOARD_KINDS,
  useLeaderboardEntries,
  type LeaderboardKind,
} from './use-leaderboard-entries';

function LeaderboardRow({ entry }: { entry: LeaderboardEntry }): ReactElement {
  return (
    <ListRow
      leading={
        <>
          <Text variant="label" color="textMuted" align="center" isTabular style={styles.rank}>
            {entry.rank}
          </Text>
          {entry.renderPicture(false)}
        </>
      }
      title={entry.name}
      titleLineCount={1}
      subtitle={entry.ownerLabel}
      trailing={<CrownCount crowns={entry.crowns} variant="label" />}
      hasChevron={false}
      onPress={entry.onPress}
      accessibilityLabel={entry.accessibilityLabel}
    />
  );
}

interface LeaderboardProps {
  leaderboards: Leaderboards;
  entryCount?: number;
}

export function Leaderboard({
  leaderboards,
  entryCount = Infinity,
}: LeaderboardProps): ReactElement {
  const t = useRankingStrings();
  const [kind, setKind] = useState<LeaderboardKind>('packs');
  const entries = useLeaderboardEntries(leaderboards, kind, entryCount);
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('leaderboard')}
        options={LEADERBOARD_KINDS.map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={setKind}
      />
      {entries.length === 0 ? (
        <Card>
          <EmptyState
            isCompact
            mascotId="cat"
            mood="sleepy"
            title={t('emptyLeaderboard')}
            message={t('emptyLeaderboardHint')}
          />
        </Card>
      ) : (
        <ListGroup>
          <Podium entries={entries} />
          {entries.slice(PODIUM_SIZE).map((entry) => (
            <LeaderboardRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  rank: { minWidth: 18 },
});
