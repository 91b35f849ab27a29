import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createStatusLookup, useLineStatuses } from '@/api/line-statuses';
import { useLinesById } from '@/api/lines';
import { useCurrentNetwork } from '@/api/networks';
import { useCommonStrings } from '@/components/common/common.i18n';
import { StaleDataBanner } from '@/components/common/query-view';
import { StopRow } from '@/components/search/stop-row';
import { LineStatusRow } from '@/components/traffic/line-status-row';
import { ADDRESS_ROLES, updateFavorites, useFavorites } from '@/stores/favorites-store';
import type { AddressRole } from '@/stores/favorites-store';
import { useNetworkId } from '@/stores/preferences-store';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';

import { FavoriteStopButton, StarButton } from './favorite-buttons';
import { useFavoriteStrings } from './favorites.i18n';
import { RetiredLineRow } from './retired-line-row';
import { SavedAddressRow } from './saved-address-row';

function openPicker(target: AddressRole | 'stop'): void {
  router.push({ pathname: '/favorites/pick', params: { target } });
}

function CommuteSection(): ReactElement {
  const t = useFavoriteStrings();
  const networkId = useNetworkId();
  const favorites = useFavorites();
  return (
    <Section title={t('commute')}>
      <ListGroup>
        {ADDRESS_ROLES.map((role) => (
          <SavedAddressRow
            key={role}
            addressRole={role}
            address={favorites[role]}
            action={
              favorites[role] ? (
                <StarButton
                  name={t(role)}
                  isFavorite
                  onPress={() => updateFavorites(networkId, () => ({ [role]: null }))}
                />
              ) : undefined
            }
            onPress={() => openPicker(role)}
          />
        ))}
      </ListGroup>
      {!(favorites.home && favorites.work) && <Text color="textMuted">{t('commuteHint')}</Text>}
    </Section>
  );
}

function LinesSection(): ReactElement {
  const t = useFavoriteStrings();
  const linesById = useLinesById();
  const { data: statuses } = useLineStatuses();
  const getStatus = statuses && createStatusLookup(statuses);
  return (
    <Section title={t('lines')}>
      <ListGroup>
        {useFavorites().lineIds.map((lineId) => {
          const line = linesById.get(lineId);
          return line ? (
            <LineStatusRow key={lineId} line={line} lineStatus={getStatus?.(lineId)} />
          ) : (
            <RetiredLineRow key={lineId} lineId={lineId} />
          );
        })}
        <ListRow icon="plus" title={t('addLine')} onPress={() => router.navigate('/traffic')} />
      </ListGroup>
    </Section>
  );
}

function StopsSection(): ReactElement {
  const t = useFavoriteStrings();
  return (
    <Section title={t('stops')}>
      <ListGroup>
        {useFavorites().stops.map((stop) => {
          const action = <FavoriteStopButton stop={stop} />;
          return stop.lineIds.length === 0 ? (
            <ListRow key={stop.id} title={stop.name} subtitle={t('retiredStop')} action={action} />
          ) : (
            <StopRow
              key={stop.id}
              stop={{ ...stop, kind: 'stop', landmarkName: null }}
              action={action}
              onPress={() => router.push(`/stops/${stop.id}`)}
            />
          );
        })}
        <ListRow icon="plus" title={t('addStop')} onPress={() => openPicker('stop')} />
      </ListGroup>
    </Section>
  );
}

export function FavoritesScreen(): ReactElement {
  const t = useFavoriteStrings();
  const tCommon = useCommonStrings();
  return (
    <Page title={t('title')} subtitle={useCurrentNetwork()?.name} backLabel={tCommon('back')}>
      <StaleDataBanner query={useLineStatuses()} />
      <CommuteSection />
      <LinesSection />
      <StopsSection />
      <Text variant="caption" color="textMuted" align="center">
        {t('privacy')}
      </Text>
    </Page>
  );
}
