import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCoordinates, POSITION_ENDPOINT } from '@/api/journeys';
import type { PickedLocation } from '@/api/locations';
import { useCommonStrings } from '@/components/common/common.i18n';
import { LocationPicker } from '@/components/search/location-picker';
import { Page } from '@/ui/page';

import { returnToSearch } from './journey-navigation';
import { parseJourneyParams } from './journey-search';
import type { JourneyEndpoint, JourneyParams } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';

function toEndpoint(location: PickedLocation): JourneyEndpoint {
  if (location.kind === 'position') {
    return { value: POSITION_ENDPOINT, name: '' };
  }
  const value = location.kind === 'stop' ? location.id : formatCoordinates(location);
  return { value, name: location.name };
}

/** Replaces the origin or the destination of the search that its parameters hold. */
export function PickEndpointScreen(): ReactElement {
  const t = useJourneyStrings();
  const tCommon = useCommonStrings();
  const params = useLocalSearchParams<Partial<JourneyParams & { role: string }>>();
  const role = params.role === 'origin' ? 'origin' : 'destination';
  return (
    <Page
      title={t(`${role}.empty`)}
      backLabel={tCommon('back')}
      isScrollable={false}
      isPadded={false}
    >
      <LocationPicker
        label={t(role)}
        onSelect={(location) =>
          returnToSearch({ ...parseJourneyParams(params), [role]: toEndpoint(location) })
        }
      />
    </Page>
  );
}
