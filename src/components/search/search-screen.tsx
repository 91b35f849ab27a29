import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Location } from '@/api/locations';
import { useCommonStrings } from '@/components/common/common.i18n';
import { IconButton } from '@/ui/icon-button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { colors } from '@/ui/tokens';

import { LocationIcon } from './location-icon';
import { LocationSearch } from './location-search';
import { MainLines } from './main-lines';
import { useSearchStrings } from './search.i18n';
import { SuggestedStops } from './suggested-stops';

function openLine(lineId: string): void {
  router.push(`/lines/${lineId}`);
}

function openJourneys(to: string, toName: string): void {
  router.push({ pathname: '/journeys', params: { to, toName } });
}

function openLocation(location: Location): void {
  if (location.kind === 'line') {
    openLine(location.id);
  } else if (location.kind === 'stop') {
    router.push(`/stops/${location.id}`);
  } else {
    openJourneys(`${location.lat},${location.lng}`, location.name);
  }
}

export function SearchScreen(): ReactElement {
  const t = useSearchStrings();
  const tCommon = useCommonStrings();
  return (
    <Page title={t('title')} backLabel={tCommon('back')} isScrollable={false} isPadded={false}>
      <LocationSearch
        label={t('searchLabel')}
        kinds={['line', 'stop', 'address']}
        onSelect={openLocation}
        shortcuts={
          <ListGroup>
            <ListRow
              leading={<LocationIcon name="directions" color={colors.info} />}
              title={t('planJourney')}
              subtitle={t('planJourneyHint')}
              onPress={() => {
                router.push('/journeys');
              }}
            />
          </ListGroup>
        }
        suggestions={
          <>
            <MainLines onSelect={openLine} />
            <SuggestedStops onSelect={openLocation} />
          </>
        }
        renderAction={(stop) => (
          <IconButton
            icon="directions"
            color={colors.info}
            label={t('journeyTo', { name: stop.name })}
            onPress={() => {
              openJourneys(stop.id, stop.name);
            }}
          />
        )}
      />
    </Page>
  );
}
