import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/list-row';

import { useFavoriteStrings } from './favorites.i18n';

export function FavoritesLink(): ReactElement {
  const t = useFavoriteStrings();
  return (
    <ListRow icon="star-outline" title={t('title')} onPress={() => router.push('/favorites')} />
  );
}
