import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { StopPicker } from '@/components/search/location-picker';
import { useNetworkId } from '@/stores/preferences-store';
import { Page } from '@/ui/page';

import { useDepartureStrings } from './departures.i18n';
import { pickStop } from './picked-stop-store';

/** Chooses the stop that the Nearby tab shows. */
export function PickStopScreen(): ReactElement {
  const t = useDepartureStrings();
  const tCommon = useCommonStrings();
  const networkId = useNetworkId();
  return (
    <Page title={t('pickStop')} backLabel={tCommon('back')} isScrollable={false} isPadded={false}>
      <StopPicker
        onSelect={(stop) => {
          pickStop(networkId, stop);
          router.dismissTo('/nearby');
        }}
      />
    </Page>
  );
}
