import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { PickedLocation, StopLocation } from '@/api/locations';
import { useCommonStrings } from '@/components/common/common.i18n';
import { LocationPicker, StopPicker } from '@/components/search/location-picker';
import { ADDRESS_ROLES, updateFavorites, useFavorites } from '@/stores/favorites-store';
import type { AddressRole } from '@/stores/favorites-store';
import { useNetworkId } from '@/stores/preferences-store';
import { Page } from '@/ui/page';

import { useFavoriteStrings } from './favorites.i18n';
import { useFavoriteActions } from './use-favorite-actions';

/** Sets home or work when the `target` parameter names one, and adds a stop otherwise. */
export function PickFavoriteScreen(): ReactElement {
  const t = useFavoriteStrings();
  const tCommon = useCommonStrings();
  const networkId = useNetworkId();
  const { stops } = useFavorites();
  const { toggleStop } = useFavoriteActions();
  const { target } = useLocalSearchParams<{ target?: string }>();
  const addressRole = ADDRESS_ROLES.find((role) => role === target);

  function saveAddress(role: AddressRole, { kind, name, lat, lng }: PickedLocation): void {
    const address = { name: kind === 'position' ? t('savedPosition') : name, lat, lng };
    updateFavorites(networkId, () => ({ [role]: address }));
    router.dismissTo('/favorites');
  }

  function saveStop(stop: StopLocation): void {
    if (!stops.some(({ id }) => id === stop.id)) {
      toggleStop(stop);
    }
    router.dismissTo('/favorites');
  }

  return (
    <Page
      title={t(addressRole ?? 'addStop')}
      backLabel={tCommon('back')}
      isScrollable={false}
      isPadded={false}
    >
      {addressRole ? (
        <LocationPicker
          label={t(addressRole)}
          onSelect={(location) => saveAddress(addressRole, location)}
        />
      ) : (
        <StopPicker onSelect={saveStop} />
      )}
    </Page>
  );
}
