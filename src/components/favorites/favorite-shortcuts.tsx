import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLinesWithIds } from '@/api/lines';
import type { Location } from '@/api/locations';
import { LocationList } from '@/components/search/location-list';
import type { LocationListProps } from '@/components/search/location-list';
import { ADDRESS_ROLES, useFavorites } from '@/stores/favorites-store';
import type { SavedAddress } from '@/stores/favorites-store';
import { ListGroup } from '@/ui/list-row';
import { Section } from '@/ui/section-header';

import { useFavoriteStrings } from './favorites.i18n';
import { SavedAddressRow } from './saved-address-row';

interface FavoriteShortcutsProps extends Omit<LocationListProps, 'locations'> {
  kinds: Location['kind'][];
}

function toAddressLocation(address: SavedAddress): Location {
  return { ...address, kind: 'address', postcode: '', city: '' };
}

/** The favourites of the given kinds, for a search screen whose field is empty. */
export function FavoriteShortcuts({
  kinds,
  ...listProps
}: FavoriteShortcutsProps): ReactElement | null {
  const t = useFavoriteStrings();
  const favorites = useFavorites();
  const lines = useLinesWithIds(favorites.lineIds).map(
    ({ id, shortName, termini = [] }): Location => ({ kind: 'line', id, name: shortName, termini }),
  );
  const stops = favorites.stops
    .filter(({ lineIds }) => lineIds.length > 0)
    .map((stop): Location => ({ ...stop, kind: 'stop', landmarkName: null }));
  const locations = [...lines, ...stops].filter(({ kind }) => kinds.includes(kind));
  const addresses = ADDRESS_ROLES.flatMap((role) => {
    const address = favorites[role];
    return address && kinds.includes('address') ? { role, address } : [];
  });

  if (locations.length + addresses.length === 0) {
    return null;
  }
  const manageAction = { label: t('manage'), onPress: () => router.push('/favorites') };
  return (
    <Section title={t('section')} action={kinds.includes('line') ? manageAction : undefined}>
      {addresses.length > 0 && (
        <ListGroup>
          {addresses.map(({ role, address }) => (
            <SavedAddressRow
              key={role}
              addressRole={role}
              address={address}
              onPress={() => listProps.onSelect(toAddressLocation(address))}
            />
          ))}
        </ListGroup>
      )}
      {locations.length > 0 && <LocationList locations={locations} {...listProps} />}
    </Section>
  );
}
