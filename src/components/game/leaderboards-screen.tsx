import { differenceInHours } from 'date-fns';
import type { ReactElement } from 'react';

import { useLeaderboards, useMonthWinners, type MonthWinners } from '@/api/game';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { SectionQueryView } from '@/components/common/section-query-view';
import { PackEmblem } from '@/components/packs/pack-emblem';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';

import { CrownCount } from './crown-count';
import { Leaderboard } from './leaderboard';
import { useRankingStrings } from './rankings.i18n';

const HOURS_PER_DAY = 24;

function MonthWinnerList({ winners }: { winners: MonthWinners }): ReactElement {
  const t = useRankingStrings();
  const month = useFormatters().formatMonth(winners.month);
  return (
    <ListGroup>
      {winners.users.map(({ displayName, mascotId, crowns }, index) => (
        <ListRow
          key={index}
          leading={<MascotAvatar id={mascotId} />}
          title={displayName ?? t('deletedUser')}
          subtitle={month}
          trailing={<CrownCount crowns={crowns} />}
        />
      ))}
      {winners.packs.map(({ name, crowns }) => (
        <ListRow
          key={name}
          leading={<PackEmblem name={name} size={40} />}
          title={name}
          subtitle={month}
          trailing={<CrownCount crowns={crowns} />}
        />
      ))}
    </ListGroup>
  );
}

export function LeaderboardsScreen(): ReactElement {
  const t = useRankingStrings();
  const tCommon = useCommonStrings();
  const now = useNow();
  const query = useLeaderboards();
  const winnersQuery = useMonthWinners();
  const remainingHours = query.data && Math.max(differenceInHours(query.data.endsAt, now), 0);
  const subtitle =
    remainingHours === undefined
      ? undefined
      : t('endsIn', { count: Math.floor(remainingHours / HOURS_PER_DAY) });
  return (
    <Page title={t('leaderboard')} subtitle={subtitle} backLabel={tCommon('back')}>
      <QueryView query={query}>
        {(leaderboards) => <Leaderboard leaderboards={leaderboards} />}
      </QueryView>
      <Section title={t('pastWinners')}>
        <SectionQueryView query={winnersQuery} skeletonHeight={128}>
          {(months) =>
            months.length === 0 ? (
              <Text color="textMuted">{t('noPastWinners')}</Text>
            ) : (
              months.map((winners) => <MonthWinnerList key={winners.month} winners={winners} />)
            )
          }
        </SectionQueryView>
      </Section>
    </Page>
  );
}
