import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLeaderboards } from '@/api/game';
import { SectionQueryView } from '@/components/common/section-query-view';
import { Section } from '@/ui/section-header';

import { Leaderboard } from './leaderboard';
import { useRankingStrings } from './rankings.i18n';

const ENTRY_COUNT = 5;

export function LeaderboardSection(): ReactElement {
  const t = useRankingStrings();
  const query = useLeaderboards();
  return (
    <Section
      title={t('leaderboard')}
      action={{ label: t('seeAll'), onPress: () => router.push('/leaderboards') }}
    >
      <SectionQueryView query={query} skeletonHeight={300}>
        {(leaderboards) => <Leaderboard leaderboards={leaderboards} entryCount={ENTRY_COUNT} />}
      </SectionQueryView>
    </Section>
  );
}
