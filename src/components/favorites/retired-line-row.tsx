import type { ReactElement } from 'react';

import { useLineDetail } from '@/api/lines';
import { useLineLabels } from '@/components/common/use-line-labels';
import { toggleItem } from '@/lib/toggle-item';
import { updateFavorites } from '@/stores/favorites-store';
import { useNetworkId } from '@/stores/preferences-store';
import { LineBadge } from '@/ui/line-badge';
import { ListRow } from '@/ui/list-row';

import { StarButton } from './favorite-buttons';
import { useFavoriteStrings } from './favorites.i18n';

/** A favourite that the current timetable lacks. It is kept, since a seasonal line comes back. */
export function RetiredLineRow({ lineId }: { lineId: string }): ReactElement {
  const t = useFavoriteStrings();
  const networkId = useNetworkId();
  const { formatLineName } = useLineLabels();
  const { data: line } = useLineDetail(lineId);
  const name = line ? formatLineName(line) : t('unknownLine');

  function removeLine(): void {
    updateFavorites(networkId, ({ lineIds }) => ({ lineIds: toggleItem(lineIds, lineId) }));
  }

  return (
    <ListRow
      leading={line && <LineBadge line={line} />}
      title={name}
      subtitle={line && t('retiredLine')}
      action={<StarButton name={name} isFavorite onPress={removeLine} />}
    />
  );
}
