import type { ReactElement } from 'react';

import type { Prediction } from '@/api/game';
import { useLineLabels } from '@/components/common/use-line-labels';
import { FleezToken } from '@/ui/drawings/fleez-token';
import { ListGroup, ListRow } from '@/ui/list-row';

import { CrownCount } from './crown-count';
import { useGameStrings } from './game.i18n';
import { estimatePayoutCrowns } from './payout';
import { useGameLabels } from './use-game-labels';

/** The rider's stake while its result is pending. */
export function MyStakeCard({ prediction }: { prediction: Prediction }): ReactElement | null {
  const t = useGameStrings();
  const { formatFleez, formatCrowns } = useGameLabels();
  const { formatLineName } = useLineLabels();
  const { myStake, candidates } = prediction;
  const candidate = candidates.find(({ lineId }) => lineId === myStake?.lineId);
  if (myStake?.outcome !== 'pending' || candidate === undefined) {
    return null;
  }

  const line = formatLineName(candidate.line);
  const title = t('myStake', { amount: formatFleez(myStake.amount), line });
  const isLeading = candidate === candidates[0] && (candidate.score ?? 0) > 0;
  const subtitle = t(isLeading ? 'payoutIfLeading' : 'payoutIfRight');
  const crowns = estimatePayoutCrowns(prediction, candidate, myStake.amount);
  return (
    <ListGroup>
      <ListRow
        leading={<FleezToken size={38} />}
        title={title}
        subtitle={subtitle}
        trailing={<CrownCount crowns={crowns} isGain />}
        accessibilityLabel={[title, subtitle, formatCrowns(crowns)].join(', ')}
      />
    </ListGroup>
  );
}
