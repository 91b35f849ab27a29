import type { Line } from '@/api/schemas';
import { useLineLabels } from '@/components/common/use-line-labels';
import { toggleItem } from '@/lib/toggle-item';
import { toFavoriteStop, updateFavorites, useFavorites } from '@/stores/favorites-store';
import type { FavoriteStop } from '@/stores/favorites-store';
import { useNetworkId } from '@/stores/preferences-store';
import { playSelectionHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast-store';

import { useFavoriteStrings } from './favorites.i18n';

// For lines and for stops. Each favourite is refreshed in the background and saved to the device.
const MAX_FAVORITE_COUNT = 12;

interface FavoriteActions {
  toggleLine: (line: Line) => void;
  toggleStop: (stop: FavoriteStop) => void;
}

export function useFavoriteActions(): FavoriteActions {
  const t = useFavoriteStrings();
  const { formatLineName } = useLineLabels();
  const networkId = useNetworkId();
  const { lineIds, stops } = useFavorites();

  function applyChange(name: string, count: number, isAdding: boolean, save: () => void): void {
    if (isAdding && count >= MAX_FAVORITE_COUNT) {
      showToast(t('limitReached', { max: MAX_FAVORITE_COUNT }));
      return;
    }
    save();
    playSelectionHaptic();
    showToast(t(isAdding ? 'added' : 'removed', { name }));
  }

  return {
    toggleLine(line) {
      applyChange(formatLineName(line), lineIds.length, !lineIds.includes(line.id), () =>
        updateFavorites(networkId, () => ({ lineIds: toggleItem(lineIds, line.id) })),
      );
    },
    toggleStop(stop) {
      const otherStops = stops.filter(({ id }) => id !== stop.id);
      const isAdding = otherStops.length === stops.length;
      applyChange(stop.name, stops.length, isAdding, () =>
        updateFavorites(networkId, () => ({
          stops: isAdding ? [...stops, toFavoriteStop(stop)] : otherStops,
        })),
      );
    },
  };
}
