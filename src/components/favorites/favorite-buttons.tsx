import type { ReactElement } from 'react';

import type { Line } from '@/api/schemas';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useFavorites } from '@/stores/favorites-store';
import type { FavoriteStop } from '@/stores/favorites-store';
import { IconButton } from '@/ui/icon-button';
import { colors } from '@/ui/tokens';

import { useFavoriteStrings } from './favorites.i18n';
import { useFavoriteActions } from './use-favorite-actions';

interface StarButtonProps {
  name: string;
  isFavorite: boolean;
  onPress: () => void;
}

export function StarButton({ name, isFavorite, onPress }: StarButtonProps): ReactElement {
  const t = useFavoriteStrings();
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? colors.gold : colors.textMuted}
      label={t(isFavorite ? 'remove' : 'add', { name })}
      onPress={onPress}
    />
  );
}

export function FavoriteLineButton({ line }: { line: Line }): ReactElement {
  const { formatLineName } = useLineLabels();
  const { toggleLine } = useFavoriteActions();
  return (
    <StarButton
      name={formatLineName(line)}
      isFavorite={useFavorites().lineIds.includes(line.id)}
      onPress={() => toggleLine(line)}
    />
  );
}

export function FavoriteStopButton({ stop }: { stop: FavoriteStop }): ReactElement {
  const { toggleStop } = useFavoriteActions();
  return (
    <StarButton
      name={stop.name}
      isFavorite={useFavorites().stops.some(({ id }) => id === stop.id)}
      onPress={() => toggleStop(stop)}
    />
  );
}
