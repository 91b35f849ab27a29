import type { ReactElement } from 'react';

import { usePastStakes, type PastStake } from '@/api/game';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { useLineLabels } from '@/components/common/use-line-labels';
import { SignedInPage } from '@/components/sign-in/signed-in-page';
import { useFormatters } from '@/hooks/use-formatters';
import { EmptyState } from '@/ui/empty-state';
import { LineBadge } from '@/ui/line-badge';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { Tag } from '@/ui/tag';

import { CrownCount } from './crown-count';
import { useGameStrings } from './game.i18n';
import { useGameLabels } from './use-game-labels';

const OUTCOME_TONES = { pending: 'info', lost: 'neutral', refunded: 'success' } as const;

function PastStakeRow({ stake }: { stake: PastStake }): ReactElement {
  const t = useGameStrings();
  const { formatDay } = useFormatters();
  const { formatFleez } = useGameLabels();
  const { formatLineName } = useLineLabels();
  const { line, amount, date, outcome, payoutCrowns } = stake;
  return (
    <ListRow
      leading={<LineBadge line={line} />}
      title={t('myStake', { amount: formatFleez(amount), line: formatLineName(line) })}
      subtitle={formatDay(`${date}T12:00:00Z`)}
      trailing={
        outcome === 'won' ? (
          <CrownCount crowns={payoutCrowns ?? 0} isGain />
        ) : (
          <Tag tone={OUTCOME_TONES[outcome]} label={t(`outcome.${outcome}`)} />
        )
      }
    />
  );
}

export function PastStakesScreen(): ReactElement {
  const t = useGameStrings();
  const tCommon = useCommonStrings();
  const query = usePastStakes();
  return (
    <SignedInPage title={t('pastStakes')}>
      <Page title={t('pastStakes')} backLabel={tCommon('back')}>
        <QueryView query={query}>
          {(stakes) =>
            stakes.length === 0 ? (
              <EmptyState mood="sleepy" title={t('noPastStakes')} message={t('noPastStakesHint')} />
            ) : (
              <ListGroup>
                {stakes.map((stake) => (
                  <PastStakeRow key={stake.id} stake={stake} />
                ))}
              </ListGroup>
            )
          }
        </QueryView>
      </Page>
    </SignedInPage>
  );
}
