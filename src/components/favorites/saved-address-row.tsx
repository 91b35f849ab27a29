import type { ReactElement, ReactNode } from 'react';

import { LocationIcon } from '@/components/search/location-icon';
import type { AddressRole, SavedAddress } from '@/stores/favorites-store';
import type { IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

import { useFavoriteStrings } from './favorites.i18n';

const ADDRESS_ICONS: Record<AddressRole, IconName> = { home: 'home', work: 'briefcase' };

interface SavedAddressRowProps {
  addressRole: AddressRole;
  address: SavedAddress | null;
  action?: ReactNode;
  onPress: () => void;
}

export function SavedAddressRow({
  addressRole,
  address,
  ...rowProps
}: SavedAddressRowProps): ReactElement {
  const t = useFavoriteStrings();
  const subtitle = address?.name ?? t('chooseAddress');
  return (
    <ListRow
      leading={<LocationIcon name={ADDRESS_ICONS[addressRole]} />}
      title={t(addressRole)}
      subtitle={subtitle}
      accessibilityLabel={`${t(addressRole)}, ${subtitle}`}
      {...rowProps}
    />
  );
}
