import type { ReactElement } from 'react';

import { clearFilters } from '@/stores/filter-store';
import { useNetworkId } from '@/stores/preferences-store';
import { Banner } from '@/ui/banner';

import { useMapStrings } from './map.i18n';

/** Says how many reports the filters leave out of a list, and offers to clear them. */
export function HiddenReportsBanner({ count }: { count: number }): ReactElement | null {
  const t = useMapStrings();
  const networkId = useNetworkId();
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      icon="filter-outline"
      message={t('hiddenCount', { count })}
      action={{ label: t('showAll'), onPress: () => clearFilters(networkId) }}
    />
  );
}
